import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ScrollBody } from '../../components/ScrollBody';
import { isAdult } from '../../domain/households/roles';
import { listActivityWeekStarts } from '../../domain/tasks/activity';
import { useMembers } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { useRows } from '../../hooks/useRows';
import { getDeviceTimeZone } from '../../lib/device/locale';
import { Screen } from '../frame/Screen';
import { ActivityChart } from './ActivityChart';

export default function ActivityScreen() {
  const { t } = useTranslation();
  const [adults, children] = partition(useMembers(), isAdult);
  const weekStarts = listActivityWeekStarts(useNow(), getDeviceTimeZone());
  const hasActivity = useRows('task_completions').some((completion) =>
    weekStarts.some((weekStart) => completion.completed_at >= weekStart),
  );

  return (
    <Screen emoji="📊" title={t('tasks.activity.title')}>
      <ScrollBody>
        {hasActivity ? (
          <>
            <AppText color="secondaryText">{t('tasks.activity.introduction')}</AppText>
            <ActivityChart title={t('tasks.activity.adults')} members={adults} weekStarts={weekStarts} />
            <ActivityChart title={t('tasks.activity.children')} members={children} weekStarts={weekStarts} />
          </>
        ) : (
          <EmptyState emoji="🌱" title={t('tasks.activity.emptyTitle')} message={t('tasks.activity.emptyMessage')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
