import { Text, type TextProps } from 'react-native';

import { typography, type ColorName } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  return <Text {...textProps} style={[typography[variant], { color: colors[color], textAlign: align }, style]} />;
}
