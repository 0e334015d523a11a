import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ColorField } from '../../components/ColorField';
import { FormTextField } from '../../components/FormTextField';
import { useConfirmDelete } from '../../contexts/DialogContext';
import { cardDraftSchema, type CardDraft, type CardFields } from '../../domain/cards/schemas';
import type { CardCode, LoyaltyCard } from '../../domain/cards/types';
import { pickLeastUsedColor } from '../../domain/colors';
import { useCardActions } from '../../hooks/useCardActions';
import { useCard, useCards } from '../../hooks/useCards';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormSheet } from '../frame/FormSheet';
import { CardCodeFields } from './CardCodeFields';
import { ScanPanel } from './ScanPanel';

function buildDraft(card: LoyaltyCard | undefined, otherCards: LoyaltyCard[]): CardDraft {
  return {
    store_name: card?.store_name ?? '',
    number: card?.number ?? '',
    exactNumber: card?.number ?? null,
    format: card?.format ?? null,
    color: card?.color ?? pickLeastUsedColor(otherCards.map(({ color }) => color)),
  };
}

export default function CardEditorScreen({ route }: StaticScreenProps<{ cardId?: string }>) {
  const { cardId } = route.params;
  const { t } = useTranslation();
  const confirmDelete = useConfirmDelete();
  const { createCard, editCard, deleteCard } = useCardActions();
  // The form keeps the cards as they were when it opened, so that a sync never replaces typed text.
  const [card] = useState(useCard(cardId));
  const [otherCards] = useState(useCards().filter(({ id }) => id !== cardId));
  const [initialDraft] = useState(() => buildDraft(card, otherCards));
  const { control, formState, getValues, setFocus, setValue, submitForm } = useSchemaForm(
    cardDraftSchema,
    initialDraft,
  );

  function applyScannedCode({ number, format }: CardCode) {
    setValue('exactNumber', number);
    setValue('format', format);
    setValue('number', number, { shouldDirty: true, shouldValidate: true });
    if (getValues('store_name') === '') setFocus('store_name');
  }

  function saveCard(fields: CardFields) {
    return card ? editCard(card, fields) : createCard(fields);
  }

  async function confirmAndDelete(existingCard: LoyaltyCard) {
    const isConfirmed = await confirmDelete({
      title: t('cards.editor.deleteTitle'),
      message: t('cards.editor.deleteMessage', { store: existingCard.store_name }),
    });
    return isConfirmed && deleteCard(existingCard);
  }

  return (
    <FormSheet
      title={t(card ? 'cards.edit' : 'cards.new')}
      isDirty={formState.isDirty}
      onSave={() => submitForm(saveCard)}
      onDelete={card && (() => confirmAndDelete(card))}
    >
      <ScanPanel onScan={applyScannedCode} />
      <FormTextField
        control={control}
        name="store_name"
        label={t('cards.editor.store')}
        placeholder={t('cards.editor.storePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('number')}
      />
      <CardCodeFields control={control} otherCards={otherCards} />
      <Controller
        control={control}
        name="color"
        render={({ field }) => (
          <ColorField label={t('cards.editor.color')} value={field.value} onChange={field.onChange} />
        )}
      />
    </FormSheet>
  );
}
