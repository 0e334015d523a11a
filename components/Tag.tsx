import { StyleSheet, View } from 'react-native';

import { layout } from '../constants/layout';
import { radii, spacing, type ColorName } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export const TONES = {
  neutral: { fill: 'mutedFill', text: 'secondaryText' },
  accent: { fill: 'accentFill', text: 'accent' },
  success: { fill: 'successTagFill', text: 'successText' },
  warning: { fill: 'warningFill', text: 'warningText' },
  danger: { fill: 'dangerFill', text: 'dangerText' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

export type Tone = keyof typeof TONES;

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  numberOfLines?: number;
}

export function Tag({ label, icon, tone = 'neutral', numberOfLines }: TagProps) {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="tag" color={text} numberOfLines={numberOfLines} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    ...layout.row,
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.tag,
  },
});
