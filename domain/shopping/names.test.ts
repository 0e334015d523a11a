import { expect, test } from 'vitest';

import { getNameKey } from './names';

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
