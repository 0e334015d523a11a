import { getDeletedRowExpiry } from '../sync/row';
import type { RulesByTable } from '../sync/tableRules';
import { deleteCard, insertCard, updateCard } from './cardOps';
import type { LoyaltyCard } from './types';

export interface CardTables {
  loyalty_cards: LoyaltyCard;
}

export const cardRules: RulesByTable<CardTables> = {
  loyalty_cards: { insert: insertCard, update: updateCard, delete: deleteCard, getExpiry: getDeletedRowExpiry },
};
