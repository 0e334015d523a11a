import { useNavigation } from '@react-navigation/native';
import { StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { radii, spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import type { DisplayEntry } from '../../lib/calendars/displayEntries';
import { describeEntry, formatEntryCaption, formatEntryTitle } from '../../lib/calendars/formatEvents';
import { useEventColors } from './useEventColors';
import { MAX_GRID_FONT_SCALE } from './viewProps';

const COMPACT_LINE_HEIGHT = 13;
const LINE_HEIGHT = 18;

interface EventBlockProps {
  entry: DisplayEntry;
  now: string;
  /** `left` and `width` are fractions of the parent's width. */
  frame: { top: number; height: number; left: number; width: number };
  /** Adds a line with the event's times on this date. Without it the block is compact, for narrow columns. */
  captionDate?: string;
}

/** An event on the timeline, or in the all-day row above it. */
export function EventBlock({ entry, now, frame, captionDate }: EventBlockProps) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { solid, fill } = useEventColors(entry.color);
  const caption = captionDate && formatEntryCaption(entry, captionDate);
  const position: ViewStyle = { ...frame, left: `${frame.left * 100}%`, width: `${frame.width * 100}%` };
  const titleLineCount = caption
    ? (frame.height - spacing.sm) / LINE_HEIGHT - 1
    : (frame.height - spacing.xs) / COMPACT_LINE_HEIGHT;

  return (
    <Touchable
      aria-label={describeEntry(entry, now)}
      onPress={() => navigation.navigate('EventDetail', { entryKey: entry.key })}
      style={[styles.block, caption ? styles.roomy : null, position, { backgroundColor: fill, borderLeftColor: solid }]}
    >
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
