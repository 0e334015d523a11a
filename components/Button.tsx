import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from '../constants/layout';
import { DISABLED_OPACITY, radii, spacing, type ColorName, type Colors } from '../constants/theme';
import { useStyles, useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onBrand',
  tinted: 'accent',
  outlined: 'text',
  danger: 'dangerText',
  link: 'accent',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Replaces `label` for screen readers, when several buttons share one label. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isBusy,
  isDisabled,
  style,
}: ButtonProps) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {/* Hidden rather than removed, so that the button keeps its size. */}
      <View style={[layout.row, layout.shrink, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={20} color={labelColor} />}
        <AppText variant="button" color={labelColor} align="center" style={layout.shrink}>
          {label}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    button: {
      ...layout.row,
      minHeight: 48,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.button,
    },
    primary: { backgroundColor: colors.brand },
    tinted: { backgroundColor: colors.accentFill },
    outlined: { borderWidth: 1.5, borderColor: colors.outline },
    danger: { borderWidth: 1.5, borderColor: colors.danger },
    link: {},
    hidden: { opacity: 0 },
    disabled: { opacity: DISABLED_OPACITY },
  });
}
