import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/FormTextField';
import { createAisleFormSchema } from '../../domain/shopping/schemas';
import { useAisleActions } from '../../hooks/useAisleActions';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAisles } from '../../hooks/useShoppingList';
import { formatAisle } from '../../lib/format/shopping';
import { FormSheet } from '../frame/FormSheet';

/** Adds a custom aisle, or renames or deletes the one in the route. */
export default function AisleEditorScreen({ route }: StaticScreenProps<{ aisle?: string }>) {
  const { aisle } = route.params;
  const { t } = useTranslation();
  const { addAisle, renameAisle, removeAisle } = useAisleActions();
  const otherAisles = useAisles().filter((other) => other !== aisle);
  const schema = createAisleFormSchema([...otherAisles, ...otherAisles.map(formatAisle)]);
  const { control, formState, submitForm } = useSchemaForm(schema, { name: aisle ?? '' });

  return (
    <FormSheet
      title={t(aisle ? 'shopping.aisleOrder.editTitle' : 'shopping.aisleOrder.newTitle')}
      isDirty={formState.isDirty}
      onSave={() => submitForm(({ name }) => (aisle ? renameAisle(aisle, name) : addAisle(name)))}
      onDelete={aisle ? () => removeAisle(aisle) : undefined}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('shopping.aisleOrder.name')}
        placeholder={t('shopping.aisleOrder.namePlaceholder')}
        hint={aisle && t('shopping.aisleOrder.deleteHint')}
        autoFocus={!aisle}
      />
    </FormSheet>
  );
}
