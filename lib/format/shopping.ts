import { t } from 'i18next';

import { isDefaultAisle } from '../../domain/shopping/aisleOrder';
import { TERM_SEPARATOR, UNSPECIFIED_TERM } from '../../domain/shopping/quantity';

export function formatAisle(aisle: string): string {
  return isDefaultAisle(aisle) ? t(`shopping.aisles.${aisle}`) : aisle;
}

// Before exactly three digits a point may group thousands, except after a lone zero or in kilograms and liters.
const DECIMAL_POINT = /\b0\.(?=\d)|\d\.(?=\d{1,2}(?!\d)|\d{3} ?(?:kg|l)\b)/gi;

export function localizeDecimals(text: string): string {
  return text.replace(DECIMAL_POINT, (match) => match.replace('.', t('shopping.decimalSeparator')));
}

/** A sum is stored the same way for every member, and shown in each one's language. */
export function formatQuantity(quantity: string): string {
  return localizeDecimals(quantity)
    .split(TERM_SEPARATOR)
    .map((term) => (term === UNSPECIFIED_TERM ? t('shopping.unspecifiedQuantity') : term))
    .join(TERM_SEPARATOR);
}
