import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../constants/layout';
import { radii, spacing } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { TONES, type Tone } from './Tag';

interface SectionBandProps {
  title: string;
  count: number;
  leading?: ReactNode;
  tone?: Tone;
}

/** The tinted heading above a group of cards. */
export function SectionBand({ title, count, leading, tone = 'neutral' }: SectionBandProps) {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.band, { backgroundColor: colors[fill] }]}>
      {leading}
      <AppText role="heading" aria-level={2} variant="label" color={text} style={layout.fill}>
        {title}
      </AppText>
      <AppText variant="label" color={text}>
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    ...layout.row,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.band,
  },
});
