import { expect, test } from 'vitest';

import { parseNewYorkTime, TIME_ZONE } from '../../test/support/time';
import { toWallClock } from '../time/wallClock';
import { getDefaultDueAt } from './defaultDueAt';

test.each([
  ['03-01 07:30', '03-01 19:00'],
  ['03-01 19:00', '03-01 20:00'],
  ['03-01 23:10', '03-01 23:59'],
  ['02-28 20:00', '03-01 09:00'],
])('at %s, a task for 1 March is due at %s', (now, expected) => {
  const day = toWallClock(parseNewYorkTime('03-01 00:00'), TIME_ZONE);

  expect(getDefaultDueAt(day, parseNewYorkTime(now), TIME_ZONE)).toBe(parseNewYorkTime(expected));
});
