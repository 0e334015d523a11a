import { Text } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';

/** A decorative emoji, hidden from screen readers. */
export function Emoji({ symbol, size = 20 }: { symbol: string; size?: number }) {
  // Android's default text color is translucent, which would fade the emoji.
  const { colors } = useTheme();
  return (
    <Text aria-hidden allowFontScaling={false} style={{ fontSize: size, color: colors.text }}>
      {symbol}
    </Text>
  );
}
