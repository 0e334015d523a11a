import { t } from 'i18next';
import { expect, test, vi } from 'vitest';

import { MemoryStorage } from '../test/support/memoryStorage';
import { formatDay, formatDayAndTime, formatDayAndTimeInSentence } from './format/dates';
import { getLanguage } from './format/language';
import { describeRecurrence } from './format/recurrence';
import { formatQuantity } from './format/shopping';
import { PreferenceStore } from './preferences';

const NOW = '2027-03-01T09:00';
const THURSDAY_EVENING = '2027-03-04T18:30';

async function openStore(localeFields = {}) {
  const deviceLocale = {
    languageTags: ['en-US'],
    regionCode: 'US',
    datePreferences: { uses24HourClock: true, weekStartsOn: 1 },
    ...localeFields,
  };
  const services = {
    storage: new MemoryStorage(),
    getDeviceLocale: () => deviceLocale,
    setAppearance: vi.fn(),
  };
  const store = new PreferenceStore(services);
  await store.refresh();
  return { store, services, deviceLocale };
}

test.each([
  [['fr-CA', 'en-US'], 'fr'],
  [['it-CH', 'de-CH'], 'de'],
  [['ja-JP'], 'en'],
])('a phone set to %j gets %s', async (languageTags, expected) => {
  await openStore({ languageTags });
  expect(getLanguage()).toBe(expected);
});

test("a saved language overrides the phone's after a restart", async () => {
  const { store, services } = await openStore({ languageTags: ['fr-FR'] });
  await store.save({ language: 'de' });
  await new PreferenceStore(services).refresh();
  expect(getLanguage()).toBe('de');
});

test('a saved appearance reaches the system after a restart', async () => {
  const { store, services } = await openStore();
  await store.save({ appearance: 'dark' });
  services.setAppearance.mockClear();
  await new PreferenceStore(services).refresh();
  expect(services.setAppearance).toHaveBeenCalledExactlyOnceWith('dark');
});

test('a choice that cannot be stored is not applied', async () => {
  const { store, services } = await openStore();
  services.storage.setItem = () => Promise.reject(new Error('Disk full'));
  await expect(store.save({ language: 'de' })).rejects.toThrow('Disk full');
  expect(getLanguage()).toBe('en');
});

test.each([
  ['en', 'US', 'Thu, Mar 4'],
  ['en', null, 'Thu, Mar 4'],
  ['en', 'AU', 'Thu 4 Mar'],
  ['fr', 'US', 'jeu. 4 mars'],
  ['de', 'DE', 'Do., 4. März'],
])('%s in region %s writes %s', async (language, regionCode, expected) => {
  await openStore({ languageTags: [language], regionCode });
  expect(formatDay(THURSDAY_EVENING, NOW)).toBe(expected);
});

test("a refresh picks up a change of the phone's clock format", async () => {
  const { store, deviceLocale } = await openStore();
  deviceLocale.datePreferences = { uses24HourClock: false, weekStartsOn: 1 };
  await store.refresh();
  expect(formatDayAndTime(NOW, NOW)).toBe('Today, 9:00 AM');
});

test.each([
  ['en', 'Snoozed until today, 09:00'],
  ['fr', 'Reportée à aujourd’hui, 09:00'],
  ['de', 'Verschoben auf heute, 09:00'],
])('%s lowercases a day inside a sentence', async (language, expected) => {
  await openStore({ languageTags: [language] });
  expect(t('tasks.snoozedUntil', { when: formatDayAndTimeInSentence(NOW, NOW) })).toBe(expected);
});

test('German joins a list with its own conjunction', async () => {
  await openStore({ languageTags: ['de'] });
  expect(describeRecurrence('FREQ=WEEKLY;BYDAY=MO,WE,FR')).toBe('Jede Woche am Mo., Mi. und Fr.');
});

test.each([
  ['1.5 l', '1,5 l'],
  ['1.125 kg', '1,125 kg'],
  ['0.125 oz', '0,125 oz'],
  ['1.000 g', '1.000 g'],
])('German shows the quantity %s as %s', async (quantity, expected) => {
  await openStore({ languageTags: ['de'] });
  expect(formatQuantity(quantity)).toBe(expected);
});
