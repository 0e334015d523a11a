import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useCalendarRows } from '../../hooks/useCalendarRows';
import { useNow } from '../../hooks/useNow';
import { listUpcomingEntries } from '../../lib/calendars/displayEntries';
import { EventRow } from './EventRow';

const UPCOMING_EVENT_COUNT = 3;

/** Home's card of the next events. */
export function UpcomingEvents() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const rows = useCalendarRows();
  const now = useNow();
  const entries = useMemo(() => listUpcomingEntries(rows, now, UPCOMING_EVENT_COUNT), [rows, now]);

  return (
    <ListGroup title={t('calendar.upcoming.title')}>
      {entries.map((entry) => (
        <EventRow key={entry.key} entry={entry} now={now} />
      ))}
      {entries.length === 0 && (
        <ListRow
          emoji="📅"
          title={t('calendar.upcoming.empty')}
          subtitle={t('calendar.upcoming.open')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' })}
        />
      )}
    </ListGroup>
  );
}
