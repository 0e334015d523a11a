import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { uniq } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChoiceField } from '../../components/ChoiceField';
import { DateTimeField } from '../../components/DateTimeField';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { RecurrenceField } from '../../components/RecurrenceField';
import { layout } from '../../constants/layout';
import { startSchedule } from '../../domain/tasks/schedule';
import { useHousehold } from '../../hooks/useHousehold';
import { formatDayAndTimeInSentence, formatHomeTime } from '../../lib/format/dates';
import { getDueAtAfter, getDueAtInDays, type TaskFormControl } from './taskFormValues';

const REMIND_OFFSETS_MIN = [null, 0, 5, 30, minutesInHour, minutesInDay];
const DAY_OFFSETS = { today: 0, tomorrow: 1, nextWeek: 7 };

function describeRemindOffset(minutes: number | null, t: TFunction): string {
  if (minutes === null) return t('tasks.editor.reminder.none');
  if (minutes === 0) return t('tasks.editor.reminder.atDueTime');
  if (minutes % minutesInDay === 0) return t('tasks.editor.reminder.days', { count: minutes / minutesInDay });
  if (minutes % minutesInHour === 0) return t('tasks.editor.reminder.hours', { count: minutes / minutesInHour });
  return t('tasks.editor.reminder.minutes', { count: minutes });
}

/** Says where the chosen weekdays move the first date to, or else what the time is at home. */
function buildDueHint(dueAt: string, rule: string | null, homeTimeZone: string, t: TFunction): string | undefined {
  const firstDueAt = startSchedule(dueAt, rule, homeTimeZone).due_at;
  if (firstDueAt && firstDueAt !== dueAt)
    return t('tasks.editor.firstDue', { when: formatDayAndTimeInSentence(firstDueAt, new Date()) });
  const homeTime = formatHomeTime(dueAt, homeTimeZone);
  return homeTime === null ? undefined : t('tasks.homeTime', { time: homeTime });
}

export function ScheduleFields({ control }: { control: TaskFormControl }) {
  const { t } = useTranslation();
  const { time_zone: homeTimeZone } = useHousehold();
  const { value: dueAt, onChange: setDueAt } = useController({ control, name: 'due_at' }).field;
  const { value: remindOffset, onChange: setRemindOffset } = useController({
    control,
    name: 'remind_offset_min',
  }).field;
  const { value: rule, onChange: setRule } = useController({ control, name: 'recurrence_rule' }).field;
  const lastDoneAt = useWatch({ control, name: 'last_done_at' });

  function addDueDate(dayOffset: number) {
    setDueAt(getDueAtInDays(dayOffset));
    setRemindOffset(0);
  }

  function removeDueDate() {
    for (const setField of [setDueAt, setRemindOffset, setRule]) setField(null);
  }

  function handleRuleChange(newRule: string | null) {
    if (newRule !== null && dueAt === null) addDueDate(DAY_OFFSETS.today);
    setRule(newRule);
    const nextDueAt = lastDoneAt && getDueAtAfter(lastDoneAt, newRule, homeTimeZone);
    if (nextDueAt) setDueAt(nextDueAt);
  }

  return (
    <>
      {dueAt === null ? (
        <Field label={t('tasks.editor.due')}>
          <View style={layout.wrappingRow}>
            <Chip label={t('common.today')} onPress={() => addDueDate(DAY_OFFSETS.today)} />
            <Chip label={t('common.tomorrow')} onPress={() => addDueDate(DAY_OFFSETS.tomorrow)} />
            <Chip label={t('tasks.pickDate')} onPress={() => addDueDate(DAY_OFFSETS.nextWeek)} />
          </View>
        </Field>
      ) : (
        <>
          <DateTimeField
            label={t('tasks.editor.due')}
            hint={buildDueHint(dueAt, rule, homeTimeZone, t)}
            value={new Date(dueAt)}
            onChange={(date) => setDueAt(date.toISOString())}
            trailing={
              <IconButton
                icon="close-circle"
                color="secondaryText"
                label={t('tasks.editor.removeDue')}
                onPress={removeDueDate}
              />
            }
          />
          <ChoiceField
            label={t('tasks.editor.reminder.label')}
            choices={uniq([...REMIND_OFFSETS_MIN, remindOffset]).map((value) => ({
              value,
              label: describeRemindOffset(value, t),
            }))}
            value={remindOffset}
            onChange={setRemindOffset}
          />
        </>
      )}
      <RecurrenceField value={rule} onChange={handleRuleChange} />
    </>
  );
}
