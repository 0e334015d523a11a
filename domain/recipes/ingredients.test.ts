import { expect, test } from 'vitest';

import { buildItem, createMemoryList } from '../../test/support/shopping';
import { newItemSchema } from '../shopping/schemas';
import { listIndexesOnList, listIndexesToBuy, toShoppingItem } from './ingredients';

const FLOUR = { text: '2 ½ cups flour, sifted', aisle: 'Pantry' };
const LONG_LINE = 'Whichever seasonal vegetables look best at the Saturday market that morning but never';

function addLinesToList(texts) {
  const list = createMemoryList();
  for (const text of texts) list.apply(buildItem(toShoppingItem({ text, aisle: 'Other' }, 1).name));
  return list.listItems();
}

test('an ingredient becomes what one buys, at the chosen size', () => {
  expect(toShoppingItem(FLOUR, 2)).toEqual({ name: 'flour', quantity: '5 cups', aisle: 'Pantry' });
});

test('a line that cannot be parsed goes on whole, with its aisle left to the list', () => {
  const text = 'Whatever looks good at the market';
  expect(toShoppingItem({ text, aisle: 'Other' }, 1)).toEqual({ name: text, quantity: null });
});

test('a name that is too long for an item is cut at a word and marked with an ellipsis', () => {
  const [item] = addLinesToList([LONG_LINE]);
  expect(item.name).toBe('Whichever seasonal vegetables look best at the Saturday… that morning but never');
});

test('long lines that differ only at the end stay separate items', () => {
  expect(addLinesToList([`${LONG_LINE} turnips`, `${LONG_LINE} leeks`])).toHaveLength(2);
});

test('the same long line merges with itself, whatever its case', () => {
  expect(addLinesToList([LONG_LINE, LONG_LINE.toUpperCase()])).toHaveLength(1);
});

test('a long name without spaces is cut between characters', () => {
  const item = toShoppingItem({ text: '🌶'.repeat(400), aisle: 'Other' }, 1);
  expect(newItemSchema.parse(item).name).toMatch(/^🌶{39}…$/u);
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

test('tap water is not among the ingredients to buy', () => {
  const texts = [
    '300 ml warm water',
    "20 cl d'eau tiède",
    '1 l heißes Wasser',
    '1 tsp rose water',
    '1 cup sparkling water',
  ];
  expect(listIndexesToBuy(texts.map((text) => ({ text, aisle: 'Other' })))).toEqual([3, 4]);
});
