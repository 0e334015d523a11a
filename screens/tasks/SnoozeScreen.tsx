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
import { isSnoozed, listSnoozeOptions } from '../../domain/tasks/snooze';
import { useNow } from '../../hooks/useNow';
import { useRow } from '../../hooks/useRows';
import { useTaskActions } from '../../hooks/useTaskActions';
import { getDeviceTimeZone } from '../../lib/device/locale';
import { formatTime } from '../../lib/format/dates';

const OPTION_EMOJIS = { hour: '⏳', tonight: '🌙', tomorrow: '🌅' };

export default function SnoozeScreen({ route }: StaticScreenProps<{ taskId: string }>) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { snoozeTask } = useTaskActions();
  const now = useNow();
  // The occurrence as it was opened: if someone completes it meanwhile, the snooze does nothing.
  const [task] = useState(useRow('tasks', route.params.taskId));
  const [customDate, setCustomDate] = useState<Date | null>(null);
  const isCustomDatePast = customDate !== null && customDate.toISOString() <= now;

  function snoozeUntil(until: string | null) {
    navigation.goBack();
    if (task) void snoozeTask(task, until);
  }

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
      <AppText color="secondaryText">{task?.title ?? t('tasks.editor.missing')}</AppText>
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
          {task && isSnoozed(task, now) && (
            <ListRow emoji="⏰" title={t('tasks.snooze.end')} onPress={() => snoozeUntil(null)} />
          )}
        </ListGroup>
      )}
    </Sheet>
  );
}
