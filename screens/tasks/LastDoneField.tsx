import { isToday } from 'date-fns/isToday';
import { min } from 'date-fns/min';
import { startOfHour } from 'date-fns/startOfHour';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { DateTimeField } from '../../components/DateTimeField';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../constants/layout';
import { useHousehold } from '../../hooks/useHousehold';
import { formatDayInSentence } from '../../lib/format/dates';
import { getDueAtAfter, getDueAtInDays, type TaskFormControl } from './taskFormValues';

/** When a new job was last done. That starts its history, and makes it due one interval later. */
export function LastDoneField({ control }: { control: TaskFormControl }) {
  const { t } = useTranslation();
  const { time_zone: timeZone } = useHousehold();
  const rule = useWatch({ control, name: 'recurrence_rule' });
  const { value: dueAt, onChange: setDueAt } = useController({ control, name: 'due_at' }).field;
  const {
    field: { value: lastDoneAt, onChange: setLastDoneAt },
    fieldState,
  } = useController({ control, name: 'last_done_at' });
  const label = t('maintenance.lastDone');

  function handleChange(doneAt: string) {
    setLastDoneAt(doneAt);
    const nextDueAt = getDueAtAfter(doneAt, rule, timeZone);
    if (nextDueAt) setDueAt(nextDueAt);
  }

  if (lastDoneAt === null) {
    return (
      <Field label={label}>
        <View style={layout.wrappingRow}>
          <Chip label={t('maintenance.addLastDone')} onPress={() => handleChange(getDueAtInDays(-1))} />
        </View>
      </Field>
    );
  }
  return (
    <DateTimeField
      isDateOnly
      label={label}
      hint={dueAt ? t('maintenance.nextDueOn', { day: formatDayInSentence(dueAt, new Date()) }) : undefined}
      error={fieldState.error?.message}
      value={new Date(lastDoneAt)}
      // The field has no time, so today must not mean a time that is still to come.
      onChange={(date) => handleChange((isToday(date) ? min([date, startOfHour(new Date())]) : date).toISOString())}
      trailing={
        <IconButton
          icon="close-circle"
          color="secondaryText"
          label={t('maintenance.removeLastDone')}
          onPress={() => setLastDoneAt(null)}
        />
      }
    />
  );
}
