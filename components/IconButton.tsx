import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, radii, spacing, type ColorName, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** A violet disc, for a screen's main action. */
  isFilled?: boolean;
  /** Draws the disc smaller than its target, to fit the title band. */
  isCompact?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  isFilled,
  isCompact,
  isDisabled,
  badgeCount = 0,
}: IconButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      {isFilled && <View style={[styles.disc, { inset: isCompact ? spacing.xs : 0 }]} />}
      <Icon name={icon} size={isFilled && !isCompact ? 26 : 22} color={isFilled ? 'onBrand' : color} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    button: { alignItems: 'center', borderRadius: radii.round },
    disc: { position: 'absolute', borderRadius: radii.round, backgroundColor: colors.brand },
    disabled: { opacity: DISABLED_OPACITY },
  });
}
