import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/DateTimeField';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { isAdult } from '../../domain/households/roles';
import { isRotating } from '../../domain/tasks/rotation';
import { findNextDueAt } from '../../domain/tasks/schedule';
import { isSnoozed, listSnoozeOptions } from '../../domain/tasks/snooze';
import type { Task } from '../../domain/tasks/types';
import { useCurrentMember, useHousehold } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useLiveTask } from '../../hooks/useTasks';
import { getDeviceTimeZone } from '../../lib/device/locale';
import { formatDayAndTimeInSentence, formatTime } from '../../lib/format/dates';
import { MissingTaskSheet } from './MissingTaskSheet';

const OPTION_EMOJIS = { hour: '⏳', tonight: '🌙', tomorrow: '🌅' };

function SnoozeSheet({ task }: { task: Task }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { snoozeTask, skipTask } = useTaskActions();
  const now = useNow();
  const canSkip = isAdult(useCurrentMember());
  const nextDueAt = findNextDueAt(task, now, useHousehold().time_zone);
  const [customDate, setCustomDate] = useState<Date | null>(null);
  const isCustomDatePast = customDate !== null && customDate.toISOString() <= now;

  function closeAndRun(action: () => Promise<boolean>) {
    navigation.goBack();
    void action();
  }

  const snoozeUntil = (until: string | null) => closeAndRun(() => snoozeTask(task, until));

  return (
    <Sheet
      title={t('tasks.snooze.title')}
      onClose={navigation.goBack}
      footer={
        customDate && (
          <Button
            label={t('tasks.snooze.title')}
            isDisabled={isCustomDatePast}
            onPress={() => snoozeUntil(customDate.toISOString())}
          />
        )
      }
    >
      <AppText color="secondaryText">{task.title}</AppText>
      {customDate ? (
        <DateTimeField
          label={t('tasks.snooze.until')}
          error={isCustomDatePast ? t('tasks.snooze.pastTime') : undefined}
          value={customDate}
          onChange={setCustomDate}
        />
      ) : (
        <ListGroup>
          {listSnoozeOptions(now, getDeviceTimeZone()).map(({ kind, until }) => (
            <ListRow
              key={kind}
              emoji={OPTION_EMOJIS[kind]}
              title={t(`tasks.snooze.${kind}`)}
              trailing={<AppText color="secondaryText">{formatTime(until)}</AppText>}
              onPress={() => snoozeUntil(until)}
            />
          ))}
          <ListRow emoji="🗓️" title={t('tasks.pickDate')} onPress={() => setCustomDate(addDays(startOfHour(now), 2))} />
          {isSnoozed(task, now) && (
            <ListRow emoji="⏰" title={t('tasks.snooze.end')} onPress={() => snoozeUntil(null)} />
          )}
        </ListGroup>
      )}
      {!customDate && canSkip && nextDueAt && (
        <ListGroup>
          <ListRow
            emoji="⏭️"
            title={t('tasks.skip.title')}
            subtitle={t(isRotating(task) ? 'tasks.skip.hintWithTurn' : 'tasks.skip.hint', {
              when: formatDayAndTimeInSentence(nextDueAt, now),
            })}
            onPress={() => closeAndRun(() => skipTask(task))}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}

export default function SnoozeScreen({ route }: StaticScreenProps<{ taskId: string }>) {
  // The occurrence as it was opened: if someone completes it meanwhile, a snooze or skip does nothing.
  const [task] = useState(useLiveTask(route.params.taskId));
  return task ? <SnoozeSheet task={task} /> : <MissingTaskSheet />;
}
