import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii } from '../../constants/theme';
import { useEventColors } from './useEventColors';

interface ColorMarkProps {
  color: string | null;
  /** The diameter of a dot. Without it, `style` gives the shape. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A dot or strip in the color of an event or a calendar. */
export function ColorMark({ color, size, style }: ColorMarkProps) {
  const { solid } = useEventColors(color);
  return <View style={[{ width: size, height: size, borderRadius: radii.round, backgroundColor: solid }, style]} />;
}
