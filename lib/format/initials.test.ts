import { expect, test } from 'vitest';

import { assignInitials } from './initials';

test.for([
  { names: ['Olive', 'émile', '🦊 Fox'], expected: ['O', 'É', '🦊'] },
  { names: ['Maya', 'Sam', 'mia'], expected: ['Ma', 'S', 'Mi'] },
  { names: ['Maya', 'Max', 'Mia', 'Mila'], expected: ['Ma', 'Mx', 'Mi', 'Ml'] },
  { names: ['Jo', 'Jo B', 'J'], expected: ['Jo', 'JB', 'J'] },
])('$names have the initials $expected', ({ names, expected }) => {
  expect([...assignInitials(names).values()]).toEqual(expected);
});
