import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/FormTextField';
import { householdSettingsSchema } from '../../domain/households/schemas';
import { pickChangedFields } from '../../domain/sync/changedFields';
import { useCommit } from '../../hooks/useCommit';
import { useHousehold } from '../../hooks/useHousehold';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormSheet } from '../frame/FormSheet';
import { TimeZoneField } from './TimeZoneField';

export default function HouseholdSettingsScreen() {
  const { t } = useTranslation();
  const commit = useCommit();
  const { id, name, time_zone } = useHousehold();
  const [initialSettings] = useState({ name, time_zone });
  const { control, formState, submitForm } = useSchemaForm(householdSettingsSchema, initialSettings);

  function saveSettings(settings: typeof initialSettings) {
    const payload = { id, ...pickChangedFields(initialSettings, settings) };
    return commit([{ table: 'households', op: 'update', payload }], t('members.household.saved'));
  }

  return (
    <FormSheet title={t('members.household.title')} isDirty={formState.isDirty} onSave={() => submitForm(saveSettings)}>
      <FormTextField control={control} name="name" label={t('members.household.name')} autoCapitalize="words" />
      <Controller
        control={control}
        name="time_zone"
        render={({ field }) => <TimeZoneField value={field.value} onChange={field.onChange} />}
      />
    </FormSheet>
  );
}
