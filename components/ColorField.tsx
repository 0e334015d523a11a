import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../constants/layout';
import { radii } from '../constants/theme';
import { PALETTE } from '../domain/colors';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ColorFieldProps extends FieldProps {
  value: string | null;
  onChange(color: string): void;
  /** Adds a choice before the swatches, which is checked while `value` is null. */
  defaultChoice?: { label: string; onSelect(): void };
}

/** Picks one color of the palette. */
export function ColorField({ value, onChange, defaultChoice, ...fieldProps }: ColorFieldProps) {
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={layout.wrappingRow}>
        {defaultChoice && (
          <Chip role="radio" label={defaultChoice.label} isSelected={value === null} onPress={defaultChoice.onSelect} />
        )}
        {PALETTE.map(({ name, color }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`common.colors.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}
          >
            {color === value && <Icon name="checkmark" size={24} color="onBrand" />}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ swatch: { alignItems: 'center', borderRadius: radii.round } });
