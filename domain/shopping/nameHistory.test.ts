import { range } from 'es-toolkit';
import { test as baseTest, describe, expect } from 'vitest';

import { buildInsert } from '../../test/support/ops';
import { buildItem, buildItemDelete, buildItemUpdate, buildTick, createMemoryList } from '../../test/support/shopping';
import { listSuggestions, rankNames } from './suggestions';

const test = baseTest.extend({ list: ({}, provide) => provide(createMemoryList()) });

function buyItem(list, name, count = 1, changes = {}) {
  for (const add of range(count).map(() => buildItem(name))) {
    list.applyAll(add, buildItemUpdate(add, changes), buildTick(add), buildItemDelete(add));
  }
}

function readSuggestions({ store }, typedName = '') {
  return listSuggestions(rankNames(store.find('shopping_names', {})), store.find('shopping_items', {}), typedName);
}

function addFromRecipe(list, name, aisle) {
  const recipe = list.apply(buildInsert('recipes', { title: 'Stir fry' })).row;
  return list.apply(buildItem(name, null, { aisle, recipe_id: recipe.id }));
}

describe("a new item's aisle", () => {
  test("is the household's last choice, which outlives the item", ({ list }) => {
    buyItem(list, 'Tofu', 1, { aisle: 'Dairy' });

    expect(list.apply(buildItem('tofu')).row.aisle).toBe('Dairy');
  });

  test("is the household's choice rather than the recipe's mapping", ({ list }) => {
    buyItem(list, 'Tofu', 1, { aisle: 'Dairy' });

    expect(addFromRecipe(list, 'tofu', 'Pantry').row.aisle).toBe('Dairy');
  });

  test("is the recipe's mapping rather than the keyword table's", ({ list }) => {
    expect(addFromRecipe(list, 'tofu', 'Pantry').row.aisle).toBe('Pantry');
  });

  test("ignores an earlier recipe's mapping", ({ list }) => {
    list.apply(addFromRecipe(list, 'tofu', 'Pantry').undoOp);

    expect(list.apply(buildItem('tofu')).row.aisle).toBe('Produce');
  });

  test("comes from the keyword table of the op's language", ({ list }) => {
    expect(list.apply(buildItem('raisins', null, { language: 'fr' })).row.aisle).toBe('Produce');
  });
});

describe('suggestions', () => {
  test('are the five most added names that are not on the list', ({ list }) => {
    ['jam', 'tea', 'rice', 'oats', 'bread', 'eggs', 'milk'].forEach((name, index) => buyItem(list, name, index + 1));
    list.apply(buildItem('Egg'));

    expect(readSuggestions(list)).toEqual(['milk', 'bread', 'oats', 'rice', 'tea']);
  });

  test('narrow to names with a word that starts as typed, whatever the case and accents', ({ list }) => {
    for (const name of ['Crème fraîche', 'Ice cream', 'Screws']) buyItem(list, name);

    expect(readSuggestions(list, 'CRE')).toEqual(['Ice cream', 'Crème fraîche']);
  });

  test('find a name whose ligature is typed as two letters', ({ list }) => {
    buyItem(list, 'Œufs');

    expect(readSuggestions(list, 'oeu')).toEqual(['Œufs']);
  });

  test.for([
    ['', []],
    ['mi', ['milk']],
  ])('with milk ticked and "%s" typed are %j', ([typedName, expected], { list }) => {
    list.apply(buildItem('milk', null, { done: true }));

    expect(readSuggestions(list, typedName)).toEqual(expected);
  });

  test('count a German singular and its plural as one name', ({ list }) => {
    for (const name of ['Apfel', 'Äpfel']) buyItem(list, name);

    expect(readSuggestions(list)).toEqual(['Äpfel']);
  });

  test('leave out a name whose German plural is on the list', ({ list }) => {
    list.applyAll(buildItem('Tomaten'), buildItem('Tomate'));

    expect(readSuggestions(list)).toEqual([]);
  });

  test('leave out an add that was undone', ({ list }) => {
    list.apply(list.apply(buildItem('mlik')).undoOp);

    expect(readSuggestions(list)).toEqual([]);
  });

  test('follow a corrected name', ({ list }) => {
    buyItem(list, 'mlik', 1, { name: 'milk' });

    expect(readSuggestions(list)).toEqual(['milk']);
  });
});
