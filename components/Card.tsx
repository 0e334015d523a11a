import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';

interface CardProps extends ViewProps {
  /** Drops the padding and gap, for content that reaches the edges. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...viewProps }: CardProps) {
  const styles = useStyles(createStyles);
  return <View {...viewProps} style={[styles.card, !isFlush && styles.padded, style]} />;
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: radii.card,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: `0 3px 8px ${colors.shadow}`,
    },
    padded: { padding: spacing.lg, gap: spacing.md },
  });
}
