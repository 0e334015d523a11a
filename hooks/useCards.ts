import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import type { LoyaltyCard } from '../domain/cards/types';
import { foldText } from '../domain/input/text';
import { isLive } from '../domain/sync/row';
import { useRow, useRows } from './useRows';

/** Sorted by store name, so that a card is always in the same place. */
export function useCards(): LoyaltyCard[] {
  const cards = useRows('loyalty_cards');
  return useMemo(() => {
    const entries = cards.filter(isLive).map((card) => ({ card, name: foldText(card.store_name), id: card.id }));
    return sortBy(entries, ['name', 'id']).map(({ card }) => card);
  }, [cards]);
}

/** Undefined once the card is deleted. */
export function useCard(cardId: string | undefined): LoyaltyCard | undefined {
  const card = useRow('loyalty_cards', cardId);
  return card && isLive(card) ? card : undefined;
}
