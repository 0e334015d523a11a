import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { Sheet } from '../../components/Sheet';
import { useCalendarRows } from '../../hooks/useCalendarRows';
import { useNow } from '../../hooks/useNow';
import { findDisplayEntry } from '../../lib/calendars/displayEntries';
import { EventRow } from './EventRow';
import { MissingEvent } from './MissingEvent';

/** Lists events that are too close together on the timeline to be tapped apart. */
export default function EventChoiceScreen({ route }: StaticScreenProps<{ entryKeys: string[] }>) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const rows = useCalendarRows();
  const now = useNow();
  const { entryKeys } = route.params;
  const entries = useMemo(() => entryKeys.flatMap((key) => findDisplayEntry(rows, key) ?? []), [rows, entryKeys]);
  if (entries.length === 0) return <MissingEvent />;

  return (
    <Sheet title={t('calendar.chooseEvent')} onClose={navigation.goBack}>
      <ListGroup>
        {entries.map((entry) => (
          <EventRow key={entry.key} entry={entry} now={now} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
