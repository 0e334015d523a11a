import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing, TOAST_MIN_HEIGHT } from './theme';

/** The few layouts that nearly every screen needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** Takes a wrapping row's free width, and never more than the row. */
  grow: { flexGrow: 1, maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.sm },
  /** Keeps content readable on a tablet. */
  centered: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  /** The last row can scroll clear of the toast and the home bar. */
  listContent: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: TOAST_MIN_HEIGHT + 2 * spacing.xxl,
  },
});
