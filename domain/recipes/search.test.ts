import { expect, test } from 'vitest';

import { searchRecipes, sortRecipes } from './search';

const RECIPES = sortRecipes(
  Object.entries({
    'Leek soup': ['2 leeks', '100 ml crème fraîche'],
    'Grandma’s pie': ['6 apples', '2 Œufs'],
    Éclairs: ['250 ml milk'],
    'Crème brûlée': ['500 ml cream'],
    'Baked potatoes': ['Crème fraîche (light)'],
  }).map(([title, lines]) => ({ id: title, title, ingredients: lines.map((text) => ({ text })) })),
);

const searchTitles = (query) => searchRecipes(RECIPES, query).map(({ title }) => title);

test('a blank query lists every recipe by title, ignoring accents', () => {
  expect(searchTitles('  ')).toEqual(['Baked potatoes', 'Crème brûlée', 'Éclairs', 'Grandma’s pie', 'Leek soup']);
});

test('title matches come before ingredient matches', () => {
  expect(searchTitles('CREME')).toEqual(['Crème brûlée', 'Baked potatoes', 'Leek soup']);
});

test.each([
  ['fraiche, soup', ['Leek soup']],
  ["grandma's", ['Grandma’s pie']],
  ['oeuf', ['Grandma’s pie']],
  ['(light', ['Baked potatoes']],
  ['.*', []],
])('%j finds %j', (query, expected) => {
  expect(searchTitles(query)).toEqual(expected);
});
