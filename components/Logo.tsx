import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LOGO_PATHS, LOGO_SIZE } from '../constants/logo';
import { useTheme } from '../contexts/ThemeContext';

/** The white mark, for the violet page. */
export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
        {LOGO_PATHS.map((path) => (
          <Path key={path} d={path} fill={colors.onBrand} />
        ))}
      </Svg>
    </View>
  );
}
