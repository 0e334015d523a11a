import { StyleSheet, View } from 'react-native';

import { radii, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { Icon } from './Icon';

/** The drawing alone. The Touchable around it carries the checkbox role and state. */
export function CheckCircle({ isChecked, size = 26 }: { isChecked: boolean; size?: number }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.circle, isChecked && styles.checked, { width: size, height: size }]}>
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
    checked: { borderColor: colors.success, backgroundColor: colors.success },
  });
}
