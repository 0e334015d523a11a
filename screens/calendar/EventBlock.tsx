import { useNavigation } from '@react-navigation/native';
import { Animated, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { radii, spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import type { DisplayEntry } from '../../lib/calendars/displayEntries';
import { describeEntry, formatEntryCaption, formatEntryTitle } from '../../lib/calendars/formatEvents';
import { useEventColors } from './useEventColors';
import { MAX_GRID_FONT_SCALE, useGridFontScale } from './viewProps';

const COMPACT_LINE_HEIGHT = 13;
const LINE_HEIGHT = 18;
const PINNED_TEXT_HEIGHT = 44;

interface EventBlockProps {
  entry: DisplayEntry;
  now: string;
  /** `left` and `width` are fractions of the parent's width. */
  frame: { top: number; height: number; left: number; width: number };
  /** Adds a line with the event's times on this date. Without it the block is compact, for narrow columns. */
  captionDate?: string;
  /** The height that other blocks leave uncovered. */
  textHeight?: number;
  /** Keeps the text in view while the top of the block is scrolled away. */
  scrollOffset?: Animated.Value;
}

/** An event on the timeline, or in the all-day row above it. */
export function EventBlock({
  entry,
  now,
  frame,
  captionDate,
  textHeight = frame.height,
  scrollOffset,
}: EventBlockProps) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { solid, fill } = useEventColors(entry.color);
  const fontScale = useGridFontScale();
  const caption = captionDate && formatEntryCaption(entry, captionDate);
  const position: ViewStyle = { ...frame, left: `${frame.left * 100}%`, width: `${frame.width * 100}%` };
  const titleLineCount = caption
    ? (textHeight - spacing.sm) / (LINE_HEIGHT * fontScale) - 1
    : (textHeight - spacing.xs) / (COMPACT_LINE_HEIGHT * fontScale);
  const translateY = scrollOffset?.interpolate({
    inputRange: [frame.top, frame.top + Math.max(1, textHeight - PINNED_TEXT_HEIGHT)],
    outputRange: [0, Math.max(0, textHeight - PINNED_TEXT_HEIGHT)],
    extrapolate: 'clamp',
  });

  return (
    <Touchable
      aria-label={describeEntry(entry, now)}
      onPress={() => navigation.navigate('EventDetail', { entryKey: entry.key })}
      style={[styles.block, caption ? styles.roomy : null, position, { backgroundColor: fill, borderLeftColor: solid }]}
    >
      <Animated.View style={translateY && { transform: [{ translateY }] }}>
        <AppText
          variant="label"
          numberOfLines={Math.max(1, Math.floor(titleLineCount))}
          ellipsizeMode={caption ? 'tail' : 'clip'}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={caption ? styles.title : styles.compactTitle}
        >
          {formatEntryTitle(entry)}
        </AppText>
        {caption ? (
          <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
            {caption}
          </AppText>
        ) : null}
      </Animated.View>
    </Touchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    block: {
      position: 'absolute',
      minWidth: 0,
      minHeight: 0,
      justifyContent: 'flex-start',
      overflow: 'hidden',
      paddingLeft: 2,
      paddingTop: 2,
      borderLeftWidth: 2,
      borderRadius: spacing.xs,
      boxShadow: `0 0 0 1px ${colors.card}`,
    },
    roomy: {
      paddingHorizontal: spacing.sm,
      paddingLeft: spacing.sm,
      paddingTop: 3,
      borderLeftWidth: 4,
      borderRadius: radii.tag,
    },
    title: { lineHeight: LINE_HEIGHT },
    compactTitle: { fontSize: 11, lineHeight: COMPACT_LINE_HEIGHT, fontWeight: '500', letterSpacing: -0.2 },
  });
}
