import { Animated, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { radii, spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import type { DisplayEntry } from '../../lib/calendars/displayEntries';
import { formatEntryCaption, formatEntryTitle } from '../../lib/calendars/formatEvents';
import { getFrameStyle, type Frame } from './blockFrame';
import { MAX_GRID_FONT_SCALE, useGridFontScale } from './gridMetrics';
import { useEventColors } from './useEventColors';

const COMPACT_LINE_HEIGHT = 13;
const LINE_HEIGHT = 18;
const PINNED_TEXT_HEIGHT = 44;

interface EventBlockProps {
  entry: DisplayEntry;
  frame: Frame;
  /** Adds a line with the event's times on this date. Without it the block is compact, for narrow columns. */
  captionDate?: string;
  /** The height that other blocks leave uncovered. */
  textHeight?: number;
  /** Keeps the text in view while the top of the block is scrolled away. */
  scrollOffset?: Animated.Value;
}

/** The drawing of an event on the timeline, or in the all-day row. An EventTarget is its control. */
export function EventBlock({ entry, frame, captionDate, textHeight = frame.height, scrollOffset }: EventBlockProps) {
  const styles = useStyles(createStyles);
  const { solid, fill } = useEventColors(entry.color);
  const fontScale = useGridFontScale();
  const caption = captionDate && formatEntryCaption(entry, captionDate);
  const lineCount = (textHeight - spacing.sm) / (LINE_HEIGHT * fontScale);
  const captionLineCount = lineCount >= 3 ? 2 : 1;
  const titleLineCount = caption
    ? lineCount - captionLineCount
    : (textHeight - spacing.xs) / (COMPACT_LINE_HEIGHT * fontScale);
  const translateY = scrollOffset?.interpolate({
    inputRange: [frame.top, frame.top + Math.max(1, textHeight - PINNED_TEXT_HEIGHT)],
    outputRange: [0, Math.max(0, textHeight - PINNED_TEXT_HEIGHT)],
    extrapolate: 'clamp',
  });

  return (
    <View
      aria-hidden
      style={[
        styles.block,
        caption ? styles.withCaption : null,
        getFrameStyle(frame),
        { backgroundColor: fill, borderLeftColor: solid },
      ]}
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
          <AppText variant="caption" numberOfLines={captionLineCount} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
            {caption}
          </AppText>
        ) : null}
      </Animated.View>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    block: {
      pointerEvents: 'none',
      overflow: 'hidden',
      paddingLeft: 2,
      paddingTop: 2,
      borderLeftWidth: 2,
      borderRadius: spacing.xs,
      boxShadow: `0 0 0 1px ${colors.card}`,
    },
    withCaption: {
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
