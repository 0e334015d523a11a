import { StyleSheet, Switch, View } from 'react-native';

import { layout } from '../constants/layout';
import { spacing } from '../constants/theme';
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

/** The platform's switch. The whole row is one control, for fingers and for screen readers. */
export function SwitchRow({ label, hint, value, onChange, isDisabled }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={layout.fill}>
        <AppText variant="rowTitle">{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        ) : null}
      </View>
      <View aria-hidden>
        <Switch
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={colors.onBrand}
          trackColor={{ false: colors.controlOutline, true: colors.brand }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { ...layout.row, gap: spacing.md, paddingVertical: spacing.xs } });
