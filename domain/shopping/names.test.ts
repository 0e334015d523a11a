import { expect, test } from 'vitest';

import { getNameKey } from './names';

test.for([
  ['Lemons', ' lemon '],
  ['tomato', 'TOMATOES'],
  ['berry', 'berries'],
  ['cookie', 'cookies'],
  ['peach', 'peaches'],
  ['bay leaf', 'bay  leaves'],
  ['cheese', 'cheeses'],
  ['glass', 'glasses'],
  ['cre\u0300me', 'crème'],
  ['œuf', 'oeufs'],
  ['poireau', 'poireaux'],
  ['Grieß', 'GRIESS'],
  ['goat’s milk', "goat's milk"],
])('"%s" and "%s" are one item', ([first, second]) => {
  expect(getNameKey(first)).toBe(getNameKey(second));
});

test.for([
  ['oat milk', 'milk'],
  ['pâté', 'pâtes'],
  ['pepper', 'peppers'],
  ['2% milk', '1% milk'],
  ['🍎', '🍐'],
  ['Eis', 'Ei'],
  ['toast', 'toaster'],
])('"%s" and "%s" are different items', ([first, second]) => {
  expect(getNameKey(first)).not.toBe(getNameKey(second));
});

test.for([
  ['Berries', 'berri'],
  ['Bay leaves', 'bai leaf'],
  ['Œufs', 'oeuf'],
  ['Tomate', 'tomate'],
  ['Tomaten', 'tomaten'],
  ['Eier', 'eier'],
])('"%s" has the key that stored rows hold, "%s"', ([name, expectedKey]) => {
  expect(getNameKey(name)).toBe(expectedKey);
});
