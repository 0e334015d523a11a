import { useTranslation } from 'react-i18next';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useCommit } from './useCommit';
import { useAisles } from './useShoppingList';

/** Each action resolves true once it is stored, and offers Undo. */
export function useAisleActions() {
  const commit = useCommit();
  const { householdId } = useHouseholdSession();
  const { t } = useTranslation();
  const aisles = useAisles();

  function saveAisles(newAisles: string[], renamed?: { from: string; to: string }) {
    const payload = { id: householdId, aisles: newAisles, renamed };
    return commit([{ table: 'aisle_orders', op: 'update', payload }], t('shopping.toast.aislesSaved'));
  }

  function moveAisle(aisle: string, newIndex: number) {
    const others = aisles.filter((other) => other !== aisle);
    return saveAisles([...others.slice(0, newIndex), aisle, ...others.slice(newIndex)]);
  }

  return {
    moveAisle,
    addAisle: (aisle: string) => moveAisle(aisle, aisles.indexOf('Other')),
    removeAisle: (aisle: string) => saveAisles(aisles.filter((other) => other !== aisle)),
    renameAisle: (from: string, to: string) =>
      saveAisles(
        aisles.map((aisle) => (aisle === from ? to : aisle)),
        { from, to },
      ),
  };
}
