import { StyleSheet } from 'react-native';

import { DISABLED_OPACITY, radii, type ColorName, type Colors } from '../constants/theme';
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
  isDisabled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  isFilled,
  isDisabled,
  badgeCount = 0,
}: IconButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={isFilled ? 26 : 22} color={isFilled ? 'onBrand' : color} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    button: { alignItems: 'center', borderRadius: radii.round },
    filled: { backgroundColor: colors.brand },
    disabled: { opacity: DISABLED_OPACITY },
  });
}
