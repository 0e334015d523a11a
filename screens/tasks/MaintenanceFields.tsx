import { uniq } from 'es-toolkit';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/ChoiceField';
import { Emoji } from '../../components/Emoji';
import { SwitchRow } from '../../components/SwitchRow';
import { MAINTENANCE_CATEGORIES } from '../../domain/tasks/maintenance';
import type { TaskFields } from '../../domain/tasks/schemas';
import { describeCategory } from '../maintenance/categories';

export function MaintenanceFields({ control }: { control: Control<TaskFields> }) {
  const { t } = useTranslation();
  const { value: isMaintenance, onChange: setIsMaintenance } = useController({ control, name: 'is_maintenance' }).field;
  const { value: category, onChange: setCategory } = useController({ control, name: 'category' }).field;
  const selectedCategory = category ?? 'other';
  const choices = uniq([...MAINTENANCE_CATEGORIES, selectedCategory]).map((value) => {
    const { emoji, label } = describeCategory(value, t);
    return { value, label, leading: <Emoji symbol={emoji} size={16} /> };
  });

  return (
    <>
      <SwitchRow
        label={t('tasks.editor.maintenance')}
        hint={t('tasks.editor.maintenanceHint')}
        value={isMaintenance}
        onChange={setIsMaintenance}
      />
      {isMaintenance && (
        <ChoiceField
          label={t('tasks.editor.category')}
          choices={choices}
          value={selectedCategory}
          onChange={setCategory}
        />
      )}
    </>
  );
}
