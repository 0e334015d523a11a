import '../hermes/support/removeMissingBuiltIns';

import { beforeAll, expect, test } from '@jest/globals';

import { loadReleaseApp } from './support/releaseApp';

beforeAll(loadReleaseApp);

test('the release entry installs plural rules', () => {
  expect(new Intl.PluralRules('en', { type: 'ordinal' }).select(22)).toBe('two');
});

test("the release entry replaces the engine's DateTimeFormat", () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});

test('the release entry loads the data of every time zone', () => {
  const formatter = new Intl.DateTimeFormat('en-US', { timeZone: 'Australia/Eucla', timeZoneName: 'longOffset' });

  expect(formatter.format(new Date('2027-01-15'))).toContain('GMT+08:45');
});
