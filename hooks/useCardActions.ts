import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import type { CardFields } from '../domain/cards/schemas';
import type { LoyaltyCard } from '../domain/cards/types';
import { pickChangedFields } from '../domain/sync/changedFields';
import { useCommit } from './useCommit';

/** Each action resolves true once it is stored, and offers Undo. */
export function useCardActions() {
  const commit = useCommit();
  const { createId } = useServices();
  const { t } = useTranslation();

  return {
    createCard(fields: CardFields) {
      const payload = { ...fields, id: createId() };
      return commit([{ table: 'loyalty_cards', op: 'insert', payload }], t('cards.toast.added'));
    },

    editCard(card: LoyaltyCard, fields: CardFields) {
      const changes = pickChangedFields(card, fields);
      // Both are sent, since another phone may have changed the one that this edit kept.
      const code = changes.number || changes.format ? { number: fields.number, format: fields.format } : {};
      const payload = { ...changes, ...code, id: card.id };
      return commit([{ table: 'loyalty_cards', op: 'update', payload }], t('cards.toast.saved'));
    },

    deleteCard({ id }: LoyaltyCard) {
      return commit([{ table: 'loyalty_cards', op: 'delete', payload: { id } }], t('cards.toast.deleted'));
    },
  };
}
