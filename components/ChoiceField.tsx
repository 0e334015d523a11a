import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../constants/layout';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';

export interface Choice<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  leading?: ReactNode;
  isCompact?: boolean;
}

interface ChoiceFieldProps<Value, Selection> extends FieldProps {
  choices: Choice<Value>[];
  value: Selection;
  onChange(value: Selection): void;
}

/** Picks exactly one of a few choices. */
export function ChoiceField<Value>({ choices, value, onChange, ...fieldProps }: ChoiceFieldProps<Value, Value>) {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={layout.wrappingRow}>
        {choices.map(({ value: choiceValue, ...chipProps }) => (
          <Chip
            key={String(choiceValue)}
            {...chipProps}
            role="radio"
            isSelected={choiceValue === value}
            onPress={() => onChange(choiceValue)}
          />
        ))}
      </View>
    </Field>
  );
}

/** Picks any number of choices. `value` keeps the order in which they were picked. */
export function MultiChoiceField<Value>({ choices, value, onChange, ...fieldProps }: ChoiceFieldProps<Value, Value[]>) {
  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={layout.wrappingRow}>
        {choices.map(({ value: choiceValue, ...chipProps }) => (
          <Chip
            key={String(choiceValue)}
            {...chipProps}
            role="checkbox"
            isSelected={value.includes(choiceValue)}
            onPress={() => onChange(xor(value, [choiceValue]))}
          />
        ))}
      </View>
    </Field>
  );
}
