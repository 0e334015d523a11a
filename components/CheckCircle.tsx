import { StyleSheet, View } from 'react-native';

import { radii, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';

interface CheckCircleProps {
  isChecked: boolean;
  size?: number;
  /** Violet instead of green, for a choice rather than something done. */
  isSelection?: boolean;
}

/** The drawing alone. The Touchable around it carries the checkbox role and state. */
export function CheckCircle({ isChecked, size = 26, isSelection }: CheckCircleProps) {
  const styles = useStyles(createStyles);
  const checkedStyle = isSelection ? styles.selected : styles.done;
  return (
    <View style={[styles.circle, isChecked && checkedStyle, { width: size, height: size }]}>
      {/* Always mounted, so that a tick needs no layout pass. */}
      <View style={[styles.mark, !isChecked && styles.hidden]} />
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderRadius: radii.round,
      borderColor: colors.accent,
    },
    mark: {
      width: '30%',
      height: '56%',
      marginBottom: '12%',
      borderRightWidth: 2,
      borderBottomWidth: 2,
      borderColor: colors.onBrand,
      transform: [{ rotate: '45deg' }],
    },
    hidden: { opacity: 0 },
    selected: { borderColor: colors.brand, backgroundColor: colors.brand },
    done: { borderColor: colors.success, backgroundColor: colors.success },
  });
}
