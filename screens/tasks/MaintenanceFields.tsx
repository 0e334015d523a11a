import { uniq } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/ChoiceField';
import { Emoji } from '../../components/Emoji';
import { SwitchRow } from '../../components/SwitchRow';
import { MAINTENANCE_CATEGORIES } from '../../domain/tasks/maintenance';
import { describeCategory } from '../maintenance/categories';
import { LastDoneField } from './LastDoneField';
import type { TaskFormControl } from './taskFormValues';

export function MaintenanceFields({ control, isNew }: { control: TaskFormControl; isNew: boolean }) {
  const { t } = useTranslation();
  const { value: isMaintenance, onChange: setIsMaintenance } = useController({ control, name: 'is_maintenance' }).field;
  const { value: category, onChange: setCategory } = useController({ control, name: 'category' }).field;
  const { onChange: setLastDoneAt } = useController({ control, name: 'last_done_at' }).field;
  const selectedCategory = category ?? 'other';
  const choices = uniq([...MAINTENANCE_CATEGORIES, selectedCategory]).map((value) => {
    const { emoji, label } = describeCategory(value, t);
    return { value, label, leading: <Emoji symbol={emoji} size={16} /> };
  });

  function handleMaintenanceChange(isOn: boolean) {
    setIsMaintenance(isOn);
    if (!isOn) setLastDoneAt(null);
  }

  return (
    <>
      <SwitchRow
        label={t('tasks.editor.maintenance')}
        hint={t('tasks.editor.maintenanceHint')}
        value={isMaintenance}
        onChange={handleMaintenanceChange}
      />
      {isMaintenance && (
        <ChoiceField
          label={t('tasks.editor.category')}
          choices={choices}
          value={selectedCategory}
          onChange={setCategory}
        />
      )}
      {isMaintenance && isNew && <LastDoneField control={control} />}
    </>
  );
}
