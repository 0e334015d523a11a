import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { useState } from 'react';

import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { DateTimeInputProps } from '../../lib/services';

export function BrowserDateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const { colors, isDark } = useTheme();
  // While a date is half typed, the input's text is not a valid date yet.
  const [partialText, setPartialText] = useState<string | null>(null);

  function handleChange(text: string) {
    const date = new Date(mode === 'date' ? `${text}T12:00` : `2000-01-01T${text}`);
    const isComplete = text !== '' && isValid(date) && date.getFullYear() >= 1900;
    setPartialText(isComplete ? null : text);
    if (isComplete) onChange(date);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={partialText ?? format(value, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')}
      onChange={(event) => handleChange(event.target.value)}
      onBlur={() => setPartialText(null)}
      style={{
        minHeight: 46,
        padding: `0 ${spacing.sm}px`,
        border: `1px solid ${colors.outline}`,
        borderRadius: radii.field,
        background: colors.fieldFill,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: '16px Roboto, system-ui, sans-serif',
      }}
    />
  );
}
