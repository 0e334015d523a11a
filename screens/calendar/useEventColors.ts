import { mix } from 'color2k';

import { useTheme } from '../../contexts/ThemeContext';

/** `solid` is for strips and dots. `fill` is a tint that the theme's text stays readable on. */
export function useEventColors(color: string | null) {
  const { colors, isDark } = useTheme();
  const baseColor = color ?? colors.brand;
  return {
    solid: isDark ? mix(baseColor, colors.text, 0.3) : baseColor,
    fill: mix(colors.card, baseColor, isDark ? 0.3 : 0.16),
  };
}
