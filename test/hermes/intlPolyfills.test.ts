import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { beforeAll, expect, test } from 'vitest';

import { TIME_ZONES } from './support/timeZones';

const DEVICE_TIME_ZONE = 'Australia/Adelaide';

let serverResults, phoneResults;

/** A process of its own, because @date-fns/tz keeps the formatters of whichever Intl it met first. */
async function computeResults(preloadPaths) {
  const importArgs = ['tsx', ...preloadPaths].flatMap((preloadPath) => ['--import', preloadPath]);
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [...importArgs, 'test/hermes/support/printIntlResults.ts'],
    { env: { ...process.env, TZ: DEVICE_TIME_ZONE }, maxBuffer: Infinity },
  );
  return JSON.parse(stdout);
}

beforeAll(async () => {
  [serverResults, phoneResults] = await Promise.all([
    computeResults(['./test/hermes/support/installServerRules.ts']),
    computeResults(['./test/hermes/support/removeMissingBuiltIns.js', './lib/device/intlPolyfills.ts']),
  ]);
}, 300_000);

test('only the phone side runs on the polyfill', () => {
  expect([serverResults.isPolyfilled, phoneResults.isPolyfilled]).toEqual([false, true]);
});

test("the polyfill's default time zone is the device's", () => {
  expect(phoneResults.defaultTimeZone).toBe(DEVICE_TIME_ZONE);
});

test('plural rules work where the engine has none', () => {
  expect(phoneResults.pluralCategories).toEqual(['other', 'one', 'other', 'other']);
});

test('phone and server accept IANA zone names and no others', () => {
  expect([phoneResults.validNames, serverResults.validNames]).toEqual([TIME_ZONES, TIME_ZONES]);
});

test.each(TIME_ZONES)('recurrence and DST arithmetic in %s match on phone and server', (timeZone) => {
  expect(phoneResults.zones[timeZone]).toEqual(serverResults.zones[timeZone]);
});
