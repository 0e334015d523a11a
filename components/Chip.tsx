import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from '../constants/layout';
import { radii, spacing, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  leading?: ReactNode;
  isSelected?: boolean;
  /** A square for a short label, so that seven fit in a row. */
  isCompact?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  accessibilityLabel,
  leading,
  isSelected = false,
  isCompact,
}: ChipProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isCompact && styles.compact, isSelected && styles.selected]}
    >
      {leading}
      <AppText variant="label" color={isSelected ? 'onBrand' : 'text'} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    chip: {
      ...layout.row,
      gap: 6,
      maxWidth: '100%',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.button,
      backgroundColor: colors.mutedFill,
    },
    compact: { paddingHorizontal: spacing.xs },
    selected: { backgroundColor: colors.brand },
  });
}
