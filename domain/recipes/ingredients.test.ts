import { expect, test } from 'vitest';

import { newItemSchema } from '../shopping/schemas';
import { listIndexesOnList, toShoppingItem } from './ingredients';

const FLOUR = { text: '2 ½ cups flour, sifted', aisle: 'Pantry' };

test('an ingredient becomes what one buys, at the chosen size', () => {
  expect(toShoppingItem(FLOUR, 2)).toEqual({ name: 'flour', quantity: '5 cups', aisle: 'Pantry' });
});

test('a line that cannot be parsed goes on whole, with its aisle left to the list', () => {
  const text = 'Whatever looks good at the market';
  expect(toShoppingItem({ text, aisle: 'Other' }, 1)).toEqual({ name: text, quantity: null });
});

test('a line that is too long for an item is shortened rather than refused', () => {
  const item = toShoppingItem({ text: '🌶'.repeat(400), aisle: 'Other' }, 1);
  expect(newItemSchema.parse(item).name).toBe(`${'🌶'.repeat(39)}…`);
});

test('only open items count as on the list', () => {
  const ingredients = ['2 eggs', '1 cup milk', '1 lemon'].map((text) => ({ text, aisle: 'Other' }));
  const items = [
    { name: 'Egg', done: false, deleted_at: null },
    { name: 'Milk', done: true, deleted_at: null },
    { name: 'Lemon', done: false, deleted_at: '2027-03-01T00:00:00.000Z' },
  ];
  expect(listIndexesOnList(ingredients, items)).toEqual([0]);
});
