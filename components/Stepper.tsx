import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../constants/layout';
import { radii, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';

interface StepperProps {
  /** What is being counted, for the buttons' accessible names. */
  label: string;
  /** The value in words, such as "Every 2 weeks". */
  valueText: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({ label, valueText, value, min, max, onChange }: StepperProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <LiveText variant="rowTitle" align="center" style={layout.fill}>
        {valueText}
      </LiveText>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    stepper: { ...layout.row, borderRadius: radii.button, backgroundColor: colors.mutedFill },
  });
}
