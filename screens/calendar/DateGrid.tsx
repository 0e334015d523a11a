import { daysInWeek } from 'date-fns/constants';
import { chunk } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/layout';
import { radii, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { formatDate } from '../../lib/calendars/formatEvents';
import { getLocalDate, includesDate } from '../../lib/calendars/localDates';
import { isBar, placeBars } from '../../lib/calendars/timelineLayout';
import { ColorMark } from './ColorMark';
import { MAX_GRID_FONT_SCALE } from './gridMetrics';
import type { CalendarViewProps } from './viewProps';

const MAX_DOT_COUNT = 4;
const MAX_BAR_LANE_COUNT = 2;

interface DateGridProps extends Omit<CalendarViewProps, 'selectedDate' | 'onCreate'> {
  selectedDate?: string;
  /** Draws a dot for each event, and a bar under the days of a longer one. */
  showsMarks?: boolean;
}

/** Weekday names over one or more weeks of dates. */
export function DateGrid({ dates, selectedDate, entries, now, onSelectDate, showsMarks }: DateGridProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const today = getLocalDate(now);
  const weeks = chunk(dates, daysInWeek);
  const longEntries = entries.filter((entry) => entry.firstDate < entry.lastDate && isBar(entry));

  function renderDate(date: string) {
    const dayEntries = entries.filter((entry) => includesDate(entry, date));
    const dotEntries = dayEntries.filter((entry) => !longEntries.includes(entry)).slice(0, MAX_DOT_COUNT);
    const isSelected = date === selectedDate;
    const isOtherMonth = weeks.length > 1 && !selectedDate?.startsWith(date.slice(0, 7));
    const restingColor = isOtherMonth ? 'secondaryText' : 'text';
    const day = formatDate(date, t('common.formats.longDay'));
    const label = t('calendar.dayLabel', { day, count: dayEntries.length });
    return (
      <Touchable
        key={date}
        aria-label={isSelected ? t('calendar.selectedDayLabel', { label }) : label}
        onPress={() => onSelectDate(date)}
        style={styles.cell}
      >
        <View style={[styles.disc, date === today && styles.today, isSelected && styles.selected]}>
          <AppText
            variant={isOtherMonth ? 'caption' : 'rowTitle'}
            color={isSelected ? 'onBrand' : restingColor}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {formatDate(date, 'd')}
          </AppText>
        </View>
        {showsMarks && (
          <View style={styles.dots}>
            {dotEntries.map((entry) => (
              <ColorMark key={entry.key} color={entry.color} size={5} />
            ))}
          </View>
        )}
      </Touchable>
    );
  }

  function renderBars(week: string[]) {
    return placeBars(longEntries, week)
      .filter(({ laneIndex }) => laneIndex < MAX_BAR_LANE_COUNT)
      .map(({ entry, start, end, laneIndex }) => (
        <ColorMark
          key={entry.key}
          color={entry.color}
          style={[
            styles.bar,
            {
              left: `${(start / daysInWeek) * 100}%`,
              right: `${(1 - end / daysInWeek) * 100}%`,
              bottom: 4 - laneIndex * 4,
            },
          ]}
        />
      ));
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <AppText
            key={date}
            variant="tag"
            color={date === today && weeks.length === 1 ? 'accent' : 'secondaryText'}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={layout.fill}
          >
            {formatDate(date, t('common.formats.weekday'))}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDate)}
          {showsMarks && renderBars(week)}
        </View>
      ))}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    week: { flexDirection: 'row' },
    cell: { flex: 1, minWidth: 0, alignItems: 'center' },
    disc: {
      width: 32,
      height: 32,
      marginTop: 2,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
    },
    today: { borderWidth: 2, borderColor: colors.danger },
    selected: { borderWidth: 0, backgroundColor: colors.brand },
    dots: { flexDirection: 'row', gap: 2, height: 16, paddingTop: 2 },
    bar: { position: 'absolute', height: 3, marginHorizontal: 8, pointerEvents: 'none' },
  });
}
