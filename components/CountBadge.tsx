import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';

/** A count over an icon's corner. The control around it must state the count in its own label. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles(createStyles);
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText variant="tag" color="onBrand" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    badge: {
      position: 'absolute',
      top: 2,
      right: 2,
      minWidth: 18,
      height: 18,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.round,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.danger,
    },
  });
}
