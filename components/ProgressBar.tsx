import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { radii, type ColorName } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

interface ProgressBarProps {
  label: string;
  value: number;
  total: number;
  color?: ColorName;
}

export function ProgressBar({ label, value, total, color = 'successText' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = total > 0 ? Math.round(clamp(value / total, 0, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.progressTrack }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radii.round } });
