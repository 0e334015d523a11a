import { StyleSheet, View } from 'react-native';

import { radii, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { Icon } from './Icon';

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
      <View style={!isChecked && styles.hidden}>
        <Icon name="checkmark" size={size - 8} color="onBrand" />
      </View>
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
    hidden: { opacity: 0 },
    selected: { borderColor: colors.brand, backgroundColor: colors.brand },
    done: { borderColor: colors.success, backgroundColor: colors.success },
  });
}
