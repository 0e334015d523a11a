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
  isDisabled?: boolean;
}

/** Picks exactly one of a few choices. */
export function ChoiceField<Value>({
  choices,
  value,
  onChange,
  isDisabled,
  ...fieldProps
}: ChoiceFieldProps<Value, Value>) {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={layout.wrappingRow}>
        {choices.map(({ value: choiceValue, ...chipProps }) => (
          <Chip
            key={String(choiceValue)}
            {...chipProps}
            role="radio"
            isSelected={choiceValue === value}
            isDisabled={isDisabled}
            onPress={() => onChange(choiceValue)}
          />
        ))}
      </View>
    </Field>
  );
}

/** Picks any number of choices. `value` keeps the order in which they were picked. */
export function MultiChoiceField<Value>({
  choices,
  value,
  onChange,
  isDisabled,
  ...fieldProps
}: ChoiceFieldProps<Value, Value[]>) {
  function toggleChoice(choiceValue: Value) {
    onChange(
      value.includes(choiceValue) ? value.filter((selected) => selected !== choiceValue) : [...value, choiceValue],
    );
  }

  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={layout.wrappingRow}>
        {choices.map(({ value: choiceValue, ...chipProps }) => (
          <Chip
            key={String(choiceValue)}
            {...chipProps}
            role="checkbox"
            isSelected={value.includes(choiceValue)}
            isDisabled={isDisabled}
            onPress={() => toggleChoice(choiceValue)}
          />
        ))}
      </View>
    </Field>
  );
}
