import { StyleSheet, View } from 'react-native';

import { layout } from '../constants/layout';
import { radii, spacing } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { TONES, type Tone } from './Tag';
import { useAnnouncement } from './useAnnouncement';

const ICONS = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
} as const;

interface NoticeProps {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

/** An explanation, warning or error within a screen, with what to do about it. */
export function Notice({ message, tone = 'accent', action }: NoticeProps) {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  const isProblem = tone === 'warning' || tone === 'danger';
  useAnnouncement(isProblem || tone === 'success' ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <View style={layout.row}>
        <Icon name={ICONS[tone]} color={text} />
        <AppText role={isProblem ? 'alert' : undefined} color={text} style={layout.fill}>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} variant="outlined" style={{ backgroundColor: colors.card }} />}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: spacing.md, padding: spacing.md, borderRadius: radii.button } });
