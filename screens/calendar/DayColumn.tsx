import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type Animated } from 'react-native';

import { MIN_TOUCH_SIZE, radii, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { getLocalDate } from '../../lib/calendars/localDates';
import {
  getBlockFrame,
  getMinuteOfDay,
  placeBlocks,
  placeTargets,
  type TargetArea,
} from '../../lib/calendars/timelineLayout';
import { formatTime } from '../../lib/format/dates';
import { EventBlock } from './EventBlock';
import { EventTarget } from './EventTarget';
import type { Frame } from './blockFrame';
import type { CalendarViewProps } from './viewProps';

interface DayColumnProps extends Pick<CalendarViewProps, 'entries' | 'now' | 'onCreate'> {
  date: string;
  columnWidth: number;
  hourHeight: number;
  isCompact: boolean;
  scrollOffset: Animated.Value;
}

export function DayColumn({
  date,
  entries,
  now,
  onCreate,
  columnWidth,
  hourHeight,
  isCompact,
  scrollOffset,
}: DayColumnProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const minuteHeight = hourHeight / minutesInHour;
  const blocks = placeBlocks(entries, date);
  const minTargetSize = { minutes: (MIN_TOUCH_SIZE / hourHeight) * minutesInHour, width: MIN_TOUCH_SIZE / columnWidth };

  function getFrame({ start, end, left, width }: Omit<TargetArea, 'entries'>): Frame {
    return { top: start * minuteHeight, height: (end - start) * minuteHeight, left, width };
  }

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
      {blocks.map((block) => {
        const { left, width, textEnd } = getBlockFrame(block, blocks, isCompact);
        return (
          <EventBlock
            key={block.entry.key}
            entry={block.entry}
            frame={getFrame({ ...block, left, width })}
            textHeight={(textEnd - block.start) * minuteHeight}
            captionDate={isCompact ? undefined : date}
            scrollOffset={scrollOffset}
          />
        );
      })}
      {placeTargets(blocks, isCompact, minTargetSize).map((target) => (
        <EventTarget key={target.entries[0]?.key} entries={target.entries} now={now} frame={getFrame(target)} />
      ))}
      {date === getLocalDate(now) && (
        <View
          accessible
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
