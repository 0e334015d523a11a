import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing } from '../../constants/theme';

const DUE_SOON_DAY_COUNT = 7;
const DUE_SOON_FRACTION = 1 / 3;
const AVERAGE_DAYS_IN_MONTH = 30.44;

function describeDaysUntilDue(dayCount: number, t: TFunction): string {
  if (dayCount < 0) return t('maintenance.due.overdue', { count: -dayCount });
  if (dayCount === 0) return t('maintenance.due.today');
  if (dayCount < 2 * AVERAGE_DAYS_IN_MONTH) return t('maintenance.due.inDays', { count: dayCount });
  return t('maintenance.due.inMonths', { count: Math.round(dayCount / AVERAGE_DAYS_IN_MONTH) });
}

/** How much of the time from `startAt` to `dueAt` has passed. */
export function DueProgress({ startAt, dueAt, now }: { startAt: string; dueAt: string; now: string }) {
  const { t } = useTranslation();
  const remainingDayCount = differenceInCalendarDays(dueAt, now);
  const totalDayCount = Math.max(1, differenceInCalendarDays(dueAt, startAt));
  const label = describeDaysUntilDue(remainingDayCount, t);
  const isDueSoon = remainingDayCount <= Math.min(DUE_SOON_DAY_COUNT, totalDayCount * DUE_SOON_FRACTION);
  const color = isDueSoon ? 'warningText' : 'successText';
  return (
    <View style={styles.progress}>
      <AppText aria-hidden variant="tag" color={color}>
        {label}
      </AppText>
      <ProgressBar label={label} value={totalDayCount - remainingDayCount} total={totalDayCount} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.xs } });
