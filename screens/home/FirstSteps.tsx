import { useNavigation } from '@react-navigation/native';
import { millisecondsInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { isAdult } from '../../domain/households/roles';
import { addMs } from '../../domain/time/timestamps';
import { useCurrentMember, useHousehold } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { useRows, useRowSelector } from '../../hooks/useRows';
import { useStoredValue } from '../../hooks/useStoredValue';

const NEW_HOUSEHOLD_DURATION_MS = 4 * millisecondsInWeek;

function useSteps() {
  const navigation = useNavigation();
  const tasks = useRows('tasks');
  const hasFamily = useRowSelector((rows) => rows.getTable('members').size > 1);
  const hasItem = useRowSelector((rows) => rows.getTable('shopping_items').size > 0);
  const hasCalendar = useRowSelector((rows) => rows.getTable('calendar_sources').size > 0);
  return [
    { name: 'family', emoji: '👥', isDone: hasFamily, open: () => navigation.navigate('Members') },
    { name: 'task', emoji: '✅', isDone: tasks.length > 0, open: () => navigation.navigate('TaskEditor', {}) },
    { name: 'shopping', emoji: '🛒', isDone: hasItem, open: () => navigation.navigate('Tabs', { screen: 'Shopping' }) },
    {
      name: 'calendar',
      emoji: '🗓️',
      isDone: hasCalendar,
      open: () => navigation.navigate('CalendarSources'),
    },
    {
      name: 'upkeep',
      emoji: '🔧',
      isDone: tasks.some((task) => task.is_maintenance),
      open: () => navigation.navigate('MaintenanceIdeas'),
    },
  ] as const;
}

/** What a new household's adults can do next. It goes away when all is done, when hidden, or after four weeks. */
export function FirstSteps() {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const isNew = addMs(useHousehold().created_at, NEW_HOUSEHOLD_DURATION_MS) > useNow();
  const [isHidden = true, setIsHidden] = useStoredValue('areFirstStepsHidden', z.boolean(), false);
  const steps = useSteps();
  const openSteps = steps.filter(({ isDone }) => !isDone);
  const doneCount = steps.length - openSteps.length;
  const progress = t('tasks.progress', { done: doneCount, total: steps.length });

  if (!isAdult(member) || !isNew || isHidden || openSteps.length === 0) return null;
  return (
    <ListGroup>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <View style={layout.fill}>
            <AppText role="heading" aria-level={2} variant="title">
              {t('home.firstSteps.title')}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {progress}
            </AppText>
          </View>
          <IconButton
            icon="close"
            color="secondaryText"
            label={t('home.firstSteps.hide')}
            onPress={() => setIsHidden(true)}
          />
        </View>
        <ProgressBar label={progress} value={doneCount} total={steps.length} />
      </View>
      {openSteps.map(({ name, emoji, open }) => (
        <ListRow
          key={name}
          emoji={emoji}
          title={t(`home.firstSteps.${name}.title`)}
          subtitle={t(`home.firstSteps.${name}.hint`)}
          onPress={open}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: { ...layout.column, padding: spacing.lg },
  titleRow: { ...layout.row, marginRight: -spacing.md },
});
