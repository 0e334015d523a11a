import { randomUUID } from 'node:crypto';

import type { CardFields } from '../../domain/cards/schemas';
import type { DemoFamily } from './family';

const CARDS: CardFields[] = [
  { store_name: 'Greenway Market', number: '2001234567893', format: 'EAN13', color: '#047857' },
  { store_name: 'Corner Pharmacy', number: '412345678903', format: 'UPC_A', color: '#dc2626' },
  { store_name: 'Hilltop Hardware', number: 'HH20481177', format: 'CODE128', color: '#c2410c' },
  { store_name: 'Café Marmotte', number: 'https://marmotte.example/m/58213', format: 'QR', color: '#a16207' },
  { store_name: 'Town Library', number: '29001004417356', format: 'other', color: '#4f46e5' },
  { store_name: 'Paws & Whiskers', number: '6340041298765520', format: 'CODE128', color: '#0e7490' },
];

export async function seedDemoCards({ owner }: DemoFamily): Promise<void> {
  await owner.applyOps(
    CARDS.map((card) => ({ table: 'loyalty_cards', op: 'insert', payload: { ...card, id: randomUUID() } })),
  );
}
