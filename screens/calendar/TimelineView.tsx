import { range } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type ScrollView } from 'react-native';

import { AppText } from '../../components/AppText';
import { MIN_TOUCH_SIZE, spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { formatHour } from '../../lib/calendars/formatEvents';
import { getDayStartingHour, getWeekStartingHour } from '../../lib/calendars/startingHour';
import { AllDayRow } from './AllDayRow';
import { DateGrid } from './DateGrid';
import { DayColumn } from './DayColumn';
import {
  HOUR_GUTTER_WIDTH,
  MAX_GRID_FONT_SCALE,
  TIMELINE_RIGHT_MARGIN,
  useColumnWidth,
  useIsShortWindow,
} from './gridMetrics';
import type { CalendarViewProps } from './viewProps';

const HOURS = range(24);
/** In the day view half an hour is a full touch target. */
const HOUR_HEIGHTS = { day: 2 * MIN_TOUCH_SIZE, week: MIN_TOUCH_SIZE };

/** The hours of one day or of a week. */
export function TimelineView({ view, ...viewProps }: CalendarViewProps & { view: 'day' | 'week' }) {
  const { selectedDate, entries, now, onCreate } = viewProps;
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const isShortWindow = useIsShortWindow();
  const dates = view === 'day' ? [selectedDate] : viewProps.dates;
  const hourHeight = HOUR_HEIGHTS[view];
  const columnWidth = useColumnWidth(dates.length);

  function scrollToStartingHour() {
    const hour = view === 'day' ? getDayStartingHour(entries, selectedDate, now) : getWeekStartingHour(dates, now);
    scrollViewRef.current?.scrollTo({ y: Math.max(0, hour * hourHeight - spacing.md), animated: false });
  }

  const handleDayChange = useEffectEvent(scrollToStartingHour);
  useEffect(() => {
    if (view === 'day') handleDayChange();
  }, [view, selectedDate]);

  return (
    <View style={styles.timeline}>
      <View style={styles.header}>
        {view === 'day' && !isShortWindow && <DateGrid {...viewProps} showsMarks />}
        <View style={styles.besideGutter}>
          {view === 'week' && <DateGrid {...viewProps} selectedDate={undefined} />}
          <AllDayRow dates={dates} entries={entries} now={now} />
        </View>
      </View>
      <Animated.ScrollView
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], { useNativeDriver: true })}
        scrollEventThrottle={16}
        ref={scrollViewRef}
        role="region"
        aria-label={t('calendar.hours')}
        tabIndex={0}
        onContentSizeChange={scrollToStartingHour}
      >
        <View aria-hidden>
          {HOURS.map((hour) => (
            <View key={hour} style={[styles.hour, { height: hourHeight }]}>
              {hour > 0 && (
                <AppText
                  color="secondaryText"
                  align="right"
                  maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                  style={styles.hourLabel}
                >
                  {formatHour(hour)}
                </AppText>
              )}
            </View>
          ))}
        </View>
        <View style={styles.columns}>
          {dates.map((date) => (
            <DayColumn
              key={date}
              date={date}
              entries={entries}
              now={now}
              onCreate={onCreate}
              columnWidth={columnWidth}
              hourHeight={hourHeight}
              isCompact={view === 'week'}
              scrollOffset={scrollOffset}
            />
          ))}
        </View>
      </Animated.ScrollView>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    timeline: { flex: 1, backgroundColor: colors.card },
    header: { paddingTop: spacing.sm, borderBottomWidth: 1, borderColor: colors.border },
    besideGutter: { marginLeft: HOUR_GUTTER_WIDTH, marginRight: TIMELINE_RIGHT_MARGIN },
    hour: { marginLeft: HOUR_GUTTER_WIDTH, borderBottomWidth: 1, borderColor: colors.border },
    hourLabel: {
      position: 'absolute',
      top: -8,
      left: -HOUR_GUTTER_WIDTH,
      width: HOUR_GUTTER_WIDTH - 5,
      fontSize: 11,
      lineHeight: 14,
    },
    columns: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: HOUR_GUTTER_WIDTH,
      right: TIMELINE_RIGHT_MARGIN,
      flexDirection: 'row',
    },
  });
}
