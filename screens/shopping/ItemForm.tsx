import { useRef, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/ChoiceField';
import { FormTextField } from '../../components/FormTextField';
import { getDisplayAisle } from '../../domain/shopping/grouping';
import { itemFieldsSchema } from '../../domain/shopping/schemas';
import type { ShoppingItem } from '../../domain/shopping/types';
import { pickChangedFields } from '../../domain/sync/changedFields';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useShoppingActions } from '../../hooks/useShoppingActions';
import { useAisles } from '../../hooks/useShoppingList';
import { getLanguage } from '../../lib/format/language';
import { formatAisle, formatQuantity } from '../../lib/format/shopping';
import { FormSheet } from '../frame/FormSheet';
import { AisleEmoji } from './AisleEmoji';

export function ItemForm({ item }: { item: ShoppingItem }) {
  const { t } = useTranslation();
  const aisles = useAisles();
  const { editItem, deleteItem, predictAisle } = useShoppingActions();
  const [initialFields] = useState(() => ({
    name: item.name,
    quantity: item.quantity && formatQuantity(item.quantity),
    aisle: getDisplayAisle(item, aisles, getLanguage()),
  }));
  const { control, formState, setValue, submitForm } = useSchemaForm(itemFieldsSchema, {
    ...initialFields,
    quantity: initialFields.quantity ?? '',
  });
  const isAisleUnknown = useRef(initialFields.aisle === 'Other');

  /** Correcting "mlik" to "milk" also moves it out of Other. */
  function updateUnknownAisle(name: string) {
    if (isAisleUnknown.current) setValue('aisle', predictAisle(name));
  }

  return (
    <FormSheet
      title={t('shopping.editor.title')}
      isDirty={formState.isDirty}
      onSave={() => submitForm((fields) => editItem(item, pickChangedFields(initialFields, fields)))}
      onDelete={() => deleteItem(item)}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('shopping.editor.name')}
        onChange={({ nativeEvent }) => updateUnknownAisle(nativeEvent.text)}
      />
      <FormTextField
        control={control}
        name="quantity"
        label={t('shopping.editor.quantity')}
        placeholder={t('shopping.editor.quantityPlaceholder')}
        autoCapitalize="none"
      />
      <Controller
        control={control}
        name="aisle"
        render={({ field }) => (
          <ChoiceField
            label={t('shopping.editor.aisle')}
            hint={t('shopping.editor.aisleHint')}
            choices={aisles.map((aisle) => ({
              value: aisle,
              label: formatAisle(aisle),
              leading: <AisleEmoji aisle={aisle} size={16} />,
            }))}
            value={field.value}
            onChange={(aisle) => {
              isAisleUnknown.current = false;
              field.onChange(aisle);
            }}
          />
        )}
      />
    </FormSheet>
  );
}
