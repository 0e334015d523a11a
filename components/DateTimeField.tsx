import { set } from 'date-fns/set';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../constants/layout';
import { useServices } from '../contexts/ServicesContext';
import { Field, type FieldProps } from './Field';

interface DateTimeFieldProps extends FieldProps {
  value: Date;
  onChange(value: Date): void;
  isDateOnly?: boolean;
  trailing?: ReactNode;
}

function combineDayAndTime(day: Date, time: Date): Date {
  return set(day, { hours: time.getHours(), minutes: time.getMinutes(), seconds: 0, milliseconds: 0 });
}

/** A date and a time in the phone's zone. Changing either one keeps the other. */
export function DateTimeField({ value, onChange, isDateOnly, trailing, ...fieldProps }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const { label } = fieldProps;
  return (
    <Field {...fieldProps}>
      <View style={layout.wrappingRow}>
        <DateTimeInput
          mode="date"
          label={t('common.dateOf', { label })}
          value={value}
          onChange={(day) => onChange(combineDayAndTime(day, value))}
        />
        {!isDateOnly && (
          <DateTimeInput
            mode="time"
            label={t('common.timeOf', { label })}
            value={value}
            onChange={(time) => onChange(combineDayAndTime(value, time))}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}
