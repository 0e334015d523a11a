import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../constants/layout';
import { radii, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useAnnouncement } from './useAnnouncement';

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
  const [hasChanged, setHasChanged] = useState(false);

  useAnnouncement(hasChanged ? valueText : undefined);

  function changeValue(newValue: number) {
    setHasChanged(true);
    onChange(newValue);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <AppText variant="rowTitle" align="center" style={layout.fill}>
        {valueText}
      </AppText>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    stepper: { ...layout.row, borderRadius: radii.button, backgroundColor: colors.mutedFill },
  });
}
