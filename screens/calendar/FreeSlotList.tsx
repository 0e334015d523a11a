import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { getUtcDate } from '../../domain/calendars/dates';
import { involvesAnyMember } from '../../domain/calendars/entries';
import {
  DAY_END_TIME,
  DAY_START_TIME,
  findFreeSlots,
  listConflictingEvents,
  type SlotSearch,
} from '../../domain/calendars/freeSlots';
import { isSourceStale } from '../../domain/calendars/syncStatus';
import { getSyncWindow } from '../../domain/calendars/timeWindow';
import type { EventTimes } from '../../domain/calendars/types';
import { useCalendarRows } from '../../hooks/useCalendarRows';
import { describeHomeTime, formatPeople, formatTimeRange } from '../../lib/calendars/formatEvents';
import { formatDay, formatTime } from '../../lib/format/dates';
import { formatList } from '../../lib/format/lists';

export function FreeSlotList({ search, now }: { search: SlotSearch; now: string }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const rows = useCalendarRows();
  const { slots, ignoredMemberIds } = useMemo(() => findFreeSlots(search, { ...rows, now }), [search, rows, now]);
  const ignoredMembers = rows.members.filter(({ id }) => ignoredMemberIds.includes(id));
  const staleNames = rows.sources
    .filter((source) => isSourceStale(source, now) && involvesAnyMember(source.member_ids, search.memberIds))
    .map((source) => source.name);
  const isTooFarAhead = search.firstDate >= getUtcDate(getSyncWindow(now).to);
  const [start, end] = [DAY_START_TIME, DAY_END_TIME].map((time) => formatTime(`${search.firstDate}T${time}`));

  function describeSlot(slot: EventTimes): string {
    const titles = listConflictingEvents(slot, ignoredMemberIds, rows).map(({ title }) => title || t('calendar.busy'));
    const conflict = titles.length > 0 && t('calendar.findTime.clash', { titles: formatList(titles) });
    return [formatDay(slot.start_at, now), describeHomeTime(slot, rows.timeZone), conflict].filter(Boolean).join(' · ');
  }

  return (
    <>
      {ignoredMembers.length > 0 && (
        <Notice
          tone="warning"
          message={t('calendar.findTime.ignored', {
            count: ignoredMembers.length,
            names: formatPeople(ignoredMembers),
          })}
        />
      )}
      {staleNames.length > 0 && (
        <Notice
          tone="warning"
          message={t('calendar.findTime.stale', { count: staleNames.length, names: formatList(staleNames) })}
        />
      )}
      <ListGroup title={t('calendar.findTime.results')}>
        {slots.map((slot) => (
          <ListRow
            key={slot.start_at}
            title={formatTimeRange(slot)}
            subtitle={describeSlot(slot)}
            onPress={() => navigation.navigate('EventEditor', { draft: { ...slot, member_ids: search.memberIds } })}
          />
        ))}
        {slots.length === 0 && (
          <ListRow
            emoji="🧩"
            title={t('calendar.findTime.none')}
            subtitle={t(isTooFarAhead ? 'calendar.findTime.tooFarAhead' : 'calendar.findTime.noneHint')}
          />
        )}
      </ListGroup>
      <AppText variant="caption" color="secondaryText" align="center">
        {t('calendar.findTime.rules', { start, end })}
      </AppText>
    </>
  );
}
