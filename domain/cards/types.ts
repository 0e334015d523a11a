import type { SoftDeletableRow } from '../sync/row';

/** `other` is never drawn: the card shows its number alone. */
export const CARD_FORMATS = ['EAN13', 'UPC_A', 'CODE128', 'QR', 'other'] as const;

export type CardFormat = (typeof CARD_FORMATS)[number];

/** What a till reads from a card. */
export interface CardCode {
  /** The exact content of the barcode, which may hold letters. */
  number: string;
  format: CardFormat;
}

export interface LoyaltyCard extends SoftDeletableRow, CardCode {
  store_name: string;
  color: string;
}
