import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Emoji } from '../../components/Emoji';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionBand } from '../../components/SectionBand';
import { Tag } from '../../components/Tag';
import { layout } from '../../constants/layout';
import { foldText } from '../../domain/input/text';
import { LANGUAGES } from '../../domain/languages';
import { MAINTENANCE_CATEGORIES, type MaintenanceCategory } from '../../domain/tasks/maintenance';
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
    const { recurrence_rule: rule } = getTemplateFields(templateId);
    const title = t(`maintenance.templates.${templateId}`);
    // Another member may have added it in their own language.
    const taskId = LANGUAGES.map((lng) =>
      jobIdsByTitle.get(foldText(t(`maintenance.templates.${templateId}`, { lng }))),
    ).find(Boolean);
    return (
      <ListRow
        key={templateId}
        title={title}
        subtitle={describeRecurrence(rule) ?? undefined}
        trailing={taskId ? <Tag tone="success" icon="checkmark" label={t('maintenance.ideas.added')} /> : null}
        onPress={() =>
          taskId ? navigation.navigate('TaskHistory', { taskId }) : navigation.navigate('TaskEditor', { templateId })
        }
      />
    );
  }

  function renderCategory(category: MaintenanceCategory) {
    const { emoji, label } = describeCategory(category, t);
    const templateIds = TEMPLATE_IDS.filter((id) => getTemplateFields(id).category === category);
    return (
      <View key={category} style={layout.column}>
        <SectionBand
          tone="accent"
          title={label}
          count={templateIds.length}
          leading={<Emoji symbol={emoji} size={16} />}
        />
        <ListGroup>{templateIds.map(renderTemplate)}</ListGroup>
      </View>
    );
  }

  return (
    <Screen emoji="💡" title={t('maintenance.ideas.title')}>
      <ScrollBody>
        <AppText color="secondaryText">{t('maintenance.ideas.introduction')}</AppText>
        {MAINTENANCE_CATEGORIES.map(renderCategory)}
      </ScrollBody>
    </Screen>
  );
}
