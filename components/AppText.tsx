import { createContext, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import { typography, type ColorName } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Caps the growth of all text inside it, for a bar that never scrolls away. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
