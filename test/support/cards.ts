import { buildInsert } from './ops';

export const EAN13_NUMBER = '2001234567893';

export function buildCard(fields = {}) {
  return buildInsert('loyalty_cards', { store_name: 'Greenway', number: EAN13_NUMBER, format: 'EAN13', ...fields });
}
