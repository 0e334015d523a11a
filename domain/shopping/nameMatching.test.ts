import { expect, test } from 'vitest';

import { isSameItemName } from './nameMatching';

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
  ['Tomate', 'tomaten'],
  ['rote Zwiebel', 'Rote Zwiebeln'],
  ['Granatapfel', 'Granatäpfel'],
  ['Vollkornbrot', 'Vollkornbrote'],
  ['Walnuss', 'Walnüsse'],
  ['Kürbis', 'Kürbisse'],
  ['Bio-Ei', 'Bio-Eier'],
])('"%s" and "%s" are one item', ([first, second]) => {
  expect([isSameItemName(first, second), isSameItemName(second, first)]).toEqual([true, true]);
});

test.for([
  ['oat milk', 'milk'],
  ['pâté', 'pâtes'],
  ['pepper', 'peppers'],
  ['2% milk', '1% milk'],
  ['🍎', '🍐'],
  ['Eis', 'Ei'],
  ['Eis', 'Eier'],
  ['Schokoeis', 'Schokoeier'],
  ['Kirsch', 'Kirschen'],
  ['toast', 'toaster'],
  ['rames', 'ramen'],
])('"%s" and "%s" are different items', ([first, second]) => {
  expect([isSameItemName(first, second), isSameItemName(second, first)]).toEqual([false, false]);
});
