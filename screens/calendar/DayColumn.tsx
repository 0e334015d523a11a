import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { radii, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { getLocalDate } from '../../lib/calendars/localDates';
import { getMinuteOfDay, placeBlocks } from '../../lib/calendars/timelineLayout';
import { formatTime } from '../../lib/format/dates';
import { EventBlock } from './EventBlock';
import type { CalendarViewProps } from './viewProps';

/** In a narrow column, overlapping blocks cascade within this share of the width instead of dividing all of it. */
const CASCADE_WIDTH = 0.4;

interface DayColumnProps extends Pick<CalendarViewProps, 'entries' | 'now' | 'onCreate'> {
  date: string;
  hourHeight: number;
  isCompact: boolean;
}

export function DayColumn({ date, entries, now, onCreate, hourHeight, isCompact }: DayColumnProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const minuteHeight = hourHeight / minutesInHour;

  return (
    <View style={styles.column}>
      {onCreate && (
        // A shortcut for touch alone. The add button does the same for everyone.
        <Pressable
          aria-hidden
          tabIndex={-1}
          onLongPress={({ nativeEvent }) => onCreate(date, Math.floor(nativeEvent.locationY / hourHeight))}
          style={StyleSheet.absoluteFill}
        />
      )}
      {placeBlocks(entries, date).map(({ entry, start, end, laneIndex, laneCount }) => {
        const left = (laneIndex / laneCount) * (isCompact ? CASCADE_WIDTH : 1);
        const width = isCompact ? 1 - left : 1 / laneCount;
        const frame = { top: start * minuteHeight, height: (end - start) * minuteHeight, left, width };
        return (
          <EventBlock
            key={entry.key}
            entry={entry}
            now={now}
            frame={frame}
            captionDate={isCompact ? undefined : date}
          />
        );
      })}
      {date === getLocalDate(now) && (
        <View
          role="img"
          aria-label={t('calendar.nowLabel', { time: formatTime(now) })}
          style={[styles.nowLine, { top: getMinuteOfDay(now) * minuteHeight }]}
        >
          <View style={styles.nowDot} />
        </View>
      )}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    column: { flex: 1, borderLeftWidth: 1, borderColor: colors.border },
    nowLine: {
      position: 'absolute',
      left: 0,
      right: 0,
      height: 2,
      backgroundColor: colors.danger,
      pointerEvents: 'none',
    },
    nowDot: {
      width: 10,
      height: 10,
      marginTop: -4,
      marginLeft: -5,
      borderRadius: radii.round,
      backgroundColor: colors.danger,
    },
  });
}
