import { expect, test } from 'vitest';

import { searchTimeZones } from './timeZoneSearch';

test.each([
  ['paris', 'Europe/Paris'],
  ['  sao PAULO ', 'America/Sao_Paulo'],
  ['San Fran', 'America/Los_Angeles'],
  ['Germany', 'Europe/Berlin'],
  ['America/New_York', 'America/New_York'],
  ['india', 'Asia/Kolkata'],
  ['Calcutta', 'Asia/Kolkata'],
])('%j finds %s first', (query, expectedName) => {
  expect(searchTimeZones(query)[0].name).toBe(expectedName);
});

test.each(['', ' / ', 'Atlantis'])('%j finds nothing', (query) => {
  expect(searchTimeZones(query)).toEqual([]);
});
