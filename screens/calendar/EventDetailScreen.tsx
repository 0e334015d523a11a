import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { isAdult } from '../../domain/households/roles';
import { useDisplayEntry } from '../../hooks/useCalendarRows';
import { useEventActions } from '../../hooks/useEventActions';
import { useCurrentMember, useHousehold } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import type { DisplayEntry } from '../../lib/calendars/displayEntries';
import {
  describeHomeTime,
  describeLastSync,
  formatDate,
  formatEntryTitle,
  formatEventTimes,
  formatPeople,
} from '../../lib/calendars/formatEvents';
import { describeRecurrence } from '../../lib/format/recurrence';
import { ColorMark } from './ColorMark';
import { MissingEvent } from './MissingEvent';

function DetailRow({ icon, text, caption }: { icon: IconName; text: string; caption?: string | null }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="secondaryText" />
      <View style={layout.fill}>
        <AppText>{text}</AppText>
        {caption ? (
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

export default function EventDetailScreen({ route }: StaticScreenProps<{ entryKey: string }>) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const canEdit = isAdult(useCurrentMember());
  const { time_zone: homeTimeZone } = useHousehold();
  const now = useNow();
  const { deleteEvent } = useEventActions();
  // Stays on screen while the sheet closes.
  const [deletedEntry, setDeletedEntry] = useState<DisplayEntry>();
  const entry = useDisplayEntry(route.params.entryKey) ?? deletedEntry;
  if (!entry) return <MissingEvent />;

  async function deleteAndClose(entryToDelete: DisplayEntry) {
    setDeletedEntry(entryToDelete);
    if (await deleteEvent(entryToDelete)) navigation.goBack();
    else setDeletedEntry(undefined);
  }

  const { source_id: sourceId, recurrence_rule: rule, repeat_until: repeatUntil, title } = entry.event;
  const recurrence = describeRecurrence(rule);
  const footer = canEdit && (
    <View style={layout.wrappingRow}>
      {sourceId === null && (
        <Button variant="danger" label={t('common.delete')} onPress={() => deleteAndClose(entry)} style={layout.grow} />
      )}
      <Button
        label={t(sourceId === null ? 'calendar.detail.edit' : 'calendar.detail.editImported')}
        onPress={() => navigation.dispatch(StackActions.replace('EventEditor', route.params))}
        style={layout.grow}
      />
    </View>
  );

  return (
    <Sheet title={t('calendar.detail.title')} onClose={navigation.goBack} footer={footer}>
      <View style={styles.row}>
        <ColorMark color={entry.color} size={16} style={styles.mark} />
        <AppText role="heading" aria-level={2} variant="pageTitle" selectable style={layout.fill}>
          {formatEntryTitle(entry)}
        </AppText>
      </View>
      <DetailRow
        icon="time-outline"
        text={formatEventTimes(entry, now)}
        caption={describeHomeTime(entry, homeTimeZone)}
      />
      {recurrence !== null && (
        <DetailRow
          icon="repeat"
          text={recurrence}
          caption={
            repeatUntil && t('calendar.detail.until', { day: formatDate(repeatUntil, t('common.formats.dayWithYear')) })
          }
        />
      )}
      <DetailRow icon="people-outline" text={formatPeople(entry.members)} />
      {sourceId === null && <DetailRow icon="home-outline" text={t('calendar.detail.householdCalendar')} />}
      {entry.sources.map((source) => (
        <DetailRow key={source.id} icon="calendar-outline" text={source.name} caption={describeLastSync(source, now)} />
      ))}
      {title === '' && <DetailRow icon="lock-closed-outline" text={t('calendar.detail.titleWithheld')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.md },
  mark: { marginHorizontal: 3 },
});
