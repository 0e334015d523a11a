import { t } from 'i18next';

import { isDefaultAisle } from '../../domain/shopping/aisleOrder';
import { TERM_SEPARATOR, UNSPECIFIED_TERM } from '../../domain/shopping/quantity';

export function formatAisle(aisle: string): string {
  return isDefaultAisle(aisle) ? t(`shopping.aisles.${aisle}`) : aisle;
}

/** A sum is stored the same way for every member, and shown in each one's language. */
export function formatQuantity(quantity: string): string {
  return quantity
    .replace(/(\d)\.(?=\d{1,2}(?!\d))/g, `$1${t('shopping.decimalSeparator')}`)
    .split(TERM_SEPARATOR)
    .map((term) => (term === UNSPECIFIED_TERM ? t('shopping.unspecifiedQuantity') : term))
    .join(TERM_SEPARATOR);
}
