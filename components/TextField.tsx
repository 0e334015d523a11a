import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type StyleProp, type TextInputProps, type TextStyle } from 'react-native';

import { radii, spacing, type Colors } from '../constants/theme';
import { useStyles, useTheme } from '../contexts/ThemeContext';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  inputStyle?: StyleProp<TextStyle>;
}

const INPUT_HEIGHT = 48;

export function TextField({ label, isLabelHidden, hint, error, style, inputStyle, ...inputProps }: TextFieldProps) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <TextInput
        {...inputProps}
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          inputProps.readOnly && styles.readOnly,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          inputStyle,
        ]}
      />
    </Field>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    input: {
      minHeight: INPUT_HEIGHT,
      padding: spacing.md,
      borderWidth: 1,
      borderRadius: radii.field,
      borderColor: colors.outline,
      backgroundColor: colors.fieldFill,
      color: colors.text,
      fontSize: 16,
    },
    multiline: { minHeight: 84, textAlignVertical: 'top' },
    readOnly: { minHeight: INPUT_HEIGHT, backgroundColor: colors.card, borderColor: colors.border },
    focused: { borderColor: colors.accent, outlineStyle: 'solid', outlineWidth: 1, outlineColor: colors.accent },
    invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  });
}
