import { useNavigation } from '@react-navigation/native';
import { daysInWeek } from 'date-fns/constants';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MaxFontScaleContext } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Segments } from '../../components/Segments';
import { Toolbar } from '../../components/Toolbar';
import { layout } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { involvesAnyMember } from '../../domain/calendars/entries';
import { isAdult } from '../../domain/households/roles';
import { useCalendarRows } from '../../hooks/useCalendarRows';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { listDisplayEntries } from '../../lib/calendars/displayEntries';
import {
  addPeriods,
  CALENDAR_VIEWS,
  createHourTimes,
  DEFAULT_EVENT_HOUR,
  getLocalDate,
  getVisibleSpan,
  listDates,
  type CalendarView,
} from '../../lib/calendars/localDates';
import { Screen } from '../frame/Screen';
import { MAX_GRID_FONT_SCALE, useColumnWidth, useIsShortWindow } from './gridMetrics';
import { MonthView } from './MonthView';
import { PeopleFilter } from './PeopleFilter';
import { PeriodBar } from './PeriodBar';
import { SourcesButton } from './SourcesButton';
import { TimelineView } from './TimelineView';
import { WeekList } from './WeekList';

const SWIPE_DISTANCE = 30;

export default function CalendarScreen() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const canEdit = isAdult(useCurrentMember());
  const rows = useCalendarRows();
  const now = useNow();
  const isShortWindow = useIsShortWindow();
  const { fontScale } = useWindowDimensions();
  const hasRoomForWeekColumns =
    useColumnWidth(daysInWeek) >= MIN_TOUCH_SIZE * Math.max(1, fontScale / MAX_GRID_FONT_SCALE);
  const [view, setView] = useState<CalendarView>('month');
  // Null follows today, so that an app left open overnight does not show yesterday.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const [pickedMemberIds, setPickedMemberIds] = useState<string[]>([]);

  const today = getLocalDate(now);
  const selectedDate = pickedDate ?? today;
  const selectDate = (date: string) => setPickedDate(date === today ? null : date);
  const filterIds = pickedMemberIds.filter((memberId) => rows.members.some(({ id }) => id === memberId));
  const { firstDate, lastDate } = getVisibleSpan(selectedDate, view);
  const entries = useMemo(() => listDisplayEntries(rows, { firstDate, lastDate }), [rows, firstDate, lastDate]);

  function openNewEvent(date: string, hour?: number) {
    const defaultHour = date === today ? Math.min(new Date(now).getHours() + 1, 23) : DEFAULT_EVENT_HOUR;
    navigation.navigate('EventEditor', {
      draft: { ...createHourTimes(date, hour ?? defaultHour), member_ids: filterIds },
    });
  }

  const viewProps = {
    dates: listDates({ firstDate, lastDate }),
    selectedDate,
    entries: filterIds.length > 0 ? entries.filter((entry) => involvesAnyMember(entry.memberIds, filterIds)) : entries,
    now,
    onCreate: canEdit ? openNewEvent : undefined,
    onSelectDate(date: string) {
      selectDate(date);
      if (view === 'week' || isShortWindow) setView('day');
    },
  };
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE / 2, SWIPE_DISTANCE / 2])
    .onEnd(({ translationX }, isComplete) => {
      if (isComplete) selectDate(addPeriods(selectedDate, view, -Math.sign(translationX)));
    });

  function renderView() {
    if (view === 'month') return <MonthView {...viewProps} />;
    if (view === 'week' && !hasRoomForWeekColumns) return <WeekList key={firstDate} startDate={today} {...viewProps} />;
    return <TimelineView key={view} view={view} {...viewProps} />;
  }

  return (
    <Screen emoji="📅" title={t('calendar.title')} action={canEdit && <SourcesButton now={now} />}>
      <Toolbar>
        <Segments
          label={t('calendar.views.label')}
          segments={CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
          value={view}
          onChange={setView}
          style={layout.fill}
        />
        {canEdit && (
          <IconButton
            isFilled
            icon="add"
            label={t('calendar.editor.newTitle')}
            onPress={() => openNewEvent(selectedDate)}
          />
        )}
      </Toolbar>
      <View style={styles.peopleRow}>
        <PeopleFilter members={rows.members} selectedIds={filterIds} onChange={setPickedMemberIds} />
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          <Button
            variant="tinted"
            icon="time-outline"
            label={t('calendar.findTime.title')}
            onPress={() => navigation.navigate('FindTime', { memberIds: filterIds })}
            style={styles.findButton}
          />
        </MaxFontScaleContext>
      </View>
      <PeriodBar view={view} date={selectedDate} today={today} onChange={selectDate} />
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={layout.fill}>
          {renderView()}
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({
  peopleRow: {
    ...layout.row,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  findButton: { minHeight: MIN_TOUCH_SIZE, maxWidth: '70%' },
});
