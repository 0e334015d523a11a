import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../constants/layout';
import {
  formatRecurrenceRule,
  FREQUENCIES,
  MAX_INTERVAL,
  parseRecurrenceRule,
  type Frequency,
} from '../domain/tasks/recurrenceRule';
import { formatWeekday, listLocalWeekdays } from '../lib/format/recurrence';
import { ChoiceField, MultiChoiceField } from './ChoiceField';
import { Stepper } from './Stepper';

interface RecurrenceFieldProps {
  /** An RRULE, or null for no repeat. */
  value: string | null;
  onChange(value: string | null): void;
}

export function RecurrenceField({ value, onChange }: RecurrenceFieldProps) {
  const { t } = useTranslation();
  const rule = value === null ? null : parseRecurrenceRule(value);

  function handleFrequencyChange(frequency: Frequency | null) {
    if (frequency !== rule?.frequency)
      onChange(frequency && formatRecurrenceRule({ frequency, interval: 1, weekdays: [] }));
  }

  return (
    <View style={layout.column}>
      <ChoiceField
        label={t('common.repeat.label')}
        choices={[null, ...FREQUENCIES].map((frequency) => ({
          value: frequency,
          label: t(`common.repeat.frequency.${frequency ?? 'NEVER'}`),
        }))}
        value={rule?.frequency ?? null}
        onChange={handleFrequencyChange}
      />
      {rule && (
        <Stepper
          label={t('common.repeat.interval')}
          valueText={t(`common.repeat.every.${rule.frequency}`, { count: rule.interval })}
          value={rule.interval}
          min={1}
          max={MAX_INTERVAL}
          onChange={(interval) => onChange(formatRecurrenceRule({ ...rule, interval }))}
        />
      )}
      {rule?.frequency === 'WEEKLY' && (
        <MultiChoiceField
          label={t('common.repeat.weekdays')}
          hint={rule.weekdays.length === 0 ? t('common.repeat.weekdaysHint') : undefined}
          choices={listLocalWeekdays().map((weekday) => ({
            value: weekday,
            label: formatWeekday(weekday),
            accessibilityLabel: formatWeekday(weekday, 'long'),
            isCompact: true,
          }))}
          value={rule.weekdays}
          onChange={(weekdays) => onChange(formatRecurrenceRule({ ...rule, weekdays }))}
        />
      )}
    </View>
  );
}
