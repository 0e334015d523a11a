import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/ScrollBody';
import { Tag } from '../../components/Tag';
import { foldText } from '../../domain/input/text';
import { MAINTENANCE_CATEGORIES } from '../../domain/tasks/maintenance';
import { getTemplateFields, TEMPLATE_IDS, type TemplateId } from '../../domain/tasks/templates';
import { useTasks } from '../../hooks/useTasks';
import { describeRecurrence } from '../../lib/format/recurrence';
import { Screen } from '../frame/Screen';
import { describeCategory } from './categories';

/** A template only fills in the editor. Nothing is added until the user saves. */
export default function MaintenanceIdeasScreen() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const jobs = useTasks().filter((task) => task.is_maintenance);
  const jobIdsByTitle = new Map(jobs.map((job) => [foldText(job.title), job.id]));

  function renderTemplate(templateId: TemplateId) {
    const { category, recurrence_rule: rule } = getTemplateFields(templateId);
    const title = t(`maintenance.templates.${templateId}`);
    const taskId = jobIdsByTitle.get(foldText(title));
    return (
      <ListRow
        key={templateId}
        emoji={describeCategory(category, t).emoji}
        title={title}
        subtitle={describeRecurrence(rule) ?? undefined}
        trailing={taskId ? <Tag tone="success" icon="checkmark" label={t('maintenance.ideas.added')} /> : null}
        onPress={() =>
          taskId ? navigation.navigate('TaskHistory', { taskId }) : navigation.navigate('TaskEditor', { templateId })
        }
      />
    );
  }

  return (
    <Screen emoji="💡" title={t('maintenance.ideas.title')}>
      <ScrollBody>
        <AppText color="secondaryText">{t('maintenance.ideas.introduction')}</AppText>
        {MAINTENANCE_CATEGORIES.map((category) => (
          <ListGroup key={category} title={describeCategory(category, t).label}>
            {TEMPLATE_IDS.filter((id) => getTemplateFields(id).category === category).map(renderTemplate)}
          </ListGroup>
        ))}
      </ScrollBody>
    </Screen>
  );
}
