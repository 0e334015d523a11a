import { StyleSheet, Switch, View } from 'react-native';

import { layout } from '../constants/layout';
import { MIN_TOUCH_SIZE, spacing } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The platform's switch. Its label toggles it too, which makes the whole row the touch target. */
export function SwitchRow({ label, hint, value, onChange, isDisabled }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={layout.fill}
      >
        <AppText variant="rowTitle">{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        ) : null}
      </Touchable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        thumbColor={colors.onBrand}
        trackColor={{ false: colors.controlOutline, true: colors.brand }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { ...layout.row, gap: spacing.md, minHeight: MIN_TOUCH_SIZE } });
