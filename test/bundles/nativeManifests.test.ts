import { beforeAll, expect, test } from 'vitest';

import { runExpoCommand } from '../../dev/webBuild';
import { LANGUAGES } from '../../domain/languages';

let manifest, infoPlist, locales;

beforeAll(async () => {
  const output = await runExpoCommand(['config', '--type', 'introspect', '--json'], {
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
  });
  const { android, ios } = JSON.parse(output)._internal.modResults;
  manifest = android.manifest.manifest;
  infoPlist = ios.infoPlist;
  locales = JSON.parse(output).locales;
});

/** A removed entry makes the manifest merger drop that name from every library's manifest too. */
function listNames(entries, { isRemoved }) {
  return entries
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].split('.').at(-1))
    .sort();
}

test('the Android manifest asks only for what a feature needs', () => {
  expect(listNames(manifest['uses-permission'], { isRemoved: false })).toEqual([
    'CAMERA',
    'INTERNET',
    'READ_CALENDAR',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});

test('no library can add location, microphone or advertising id permissions', () => {
  expect(listNames(manifest['uses-permission'], { isRemoved: true })).toEqual(
    expect.arrayContaining([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'AD_ID',
      'RECORD_AUDIO',
    ]),
  );
});

test("ML Kit's telemetry uploaders are removed", () => {
  const [{ service, receiver }] = manifest.application;

  expect(listNames([...service, ...receiver], { isRemoved: true })).toEqual([
    'AlarmManagerSchedulerBroadcastReceiver',
    'JobInfoSchedulerService',
    'TransportBackendDiscovery',
  ]);
});

test('Info.plist describes only the camera, calendars and the development launcher', () => {
  expect(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    // A build phase of expo-dev-client strips this from release builds.
    'NSLocalNetworkUsageDescription',
  ]);
});

test("an iOS client id registers Google's URL scheme", () => {
  expect(infoPlist.CFBundleURLTypes).toContainEqual({ CFBundleURLSchemes: ['com.googleusercontent.apps.123-abc'] });
});

test('both systems offer a language for this app alone', () => {
  expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  expect(manifest.application[0].$['android:localeConfig']).toBe('@xml/locales_config');
});

test.each(LANGUAGES)('every iOS permission text exists in %s', (language) => {
  // Only the development launcher asks for the local network.
  const permissionKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  expect(Object.keys(locales[language].ios).sort()).toEqual(permissionKeys.sort());
});
