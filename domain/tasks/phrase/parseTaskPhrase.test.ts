import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseNewYorkTime, TIME_ZONE } from '../../../test/support/time';
import { parseTaskPhrase } from './parseTaskPhrase';

const MEMBERS = ['Sam', 'May', 'Will', 'Mark', 'Zoë Hart'].map((name) => ({ id: name, display_name: name }));
const MONDAY_NOON = parseNewYorkTime('03-01 12:10');

function parse(text, language = 'en', rejectedParts = []) {
  return parseTaskPhrase(text, { language, members: MEMBERS, now: MONDAY_NOON, timeZone: TIME_ZONE }, rejectedParts);
}

function expectPhrase(language, [text, title, dueTime, rule, assigneeId]) {
  const { parts: _parts, ...fields } = parse(text, language);

  expect(fields).toEqual({
    title,
    assigneeId,
    dueAt: dueTime && parseNewYorkTime(dueTime),
    recurrenceRule: rule && `FREQ=${rule}`,
  });
}

test.for([
  ['bins every mon and thu 8pm Sam', 'bins', '03-01 20:00', 'WEEKLY;BYDAY=MO,TH', 'Sam'],
  ['  Bins, EVERY Mon & Thurs at 8 p.m., sam ', 'Bins', '03-01 20:00', 'WEEKLY;BYDAY=MO,TH', 'Sam'],
  ['Sam bins every tue/fri 20:00', 'bins', '03-02 20:00', 'WEEKLY;BYDAY=TU,FR', 'Sam'],
  ['bins every thu 8pm for zoe', 'bins', '03-04 20:00', 'WEEKLY;BYDAY=TH', 'Zoë Hart'],
  ['@will mow the lawn every other sat', 'mow the lawn', '03-06 09:00', 'WEEKLY;INTERVAL=2;BYDAY=SA', 'Will'],
  ['dishes tomorrow May', 'dishes', '03-02 09:00', undefined, 'May'],
  ['Mark: mark the essays', 'mark the essays', undefined, undefined, 'Mark'],
  ['Sam to wash the car', 'wash the car', undefined, undefined, 'Sam'],
  ['dentist 3 May', 'dentist', '05-03 09:00'],
  ['dentist on May 3 at 4', 'dentist', '05-03 16:00'],
  ['mark the essays by friday', 'mark the essays', '03-05 09:00'],
  ['call Sam tomorrow', 'call Sam', '03-02 09:00'],
  ['tomorrow call the plumber at 8am', 'call the plumber', '03-02 08:00'],
  ['turn the heating on tonight', 'turn the heating on', '03-01 19:00'],
  ['post the parcel today', 'post the parcel', '03-01 13:00'],
  ['taxi tomorrow at 06:30', 'taxi', '03-02 06:30'],
  ['lock up tonight at 12', 'lock up', '03-02 00:00'],
  ['vitamins 8am', 'vitamins', '03-02 08:00'],
  ['check the oven in 20 minutes', 'check the oven', '03-01 12:30'],
  ['feed the cat every evening at 7', 'feed the cat', '03-01 19:00', 'DAILY'],
  ['walk the dog every morning at 6', 'walk the dog', '03-02 06:00', 'DAILY'],
  ['piano for 20 minutes daily 5pm', 'piano for 20 minutes', '03-01 17:00', 'DAILY'],
  ['pack lunches on weekdays 7:30am', 'pack lunches', '03-02 07:30', 'WEEKLY;BYDAY=MO,TU,WE,TH,FR'],
  ['weekly shop every saturday', 'weekly shop', '03-06 09:00', 'WEEKLY;BYDAY=SA'],
  ['rent every month on the 15th', 'rent', '03-15 09:00', 'MONTHLY'],
  ['filter every three months starting March 20', 'filter', '03-20 09:00', 'MONTHLY;INTERVAL=3'],
])('reads %j', (row) => expectPhrase('en', row));

test.for([
  ['poubelles tous les lundis et jeudis à 20h Sam', 'poubelles', '03-01 20:00', 'WEEKLY;BYDAY=MO,TH', 'Sam'],
  ['draps toutes les deux semaines', 'draps', '03-02 09:00', 'WEEKLY;INTERVAL=2'],
  ['dentiste le 3 mai à 14h30', 'dentiste', '05-03 14:30'],
  ['courses aujourd’hui', 'courses', '03-01 13:00'],
  ['vaisselle ce soir pour Zoé', 'vaisselle', '03-01 19:00', undefined, 'Zoë Hart'],
  ['ranger le jeu', 'ranger le jeu'],
  ['appeler Sam', 'appeler Sam'],
])('reads French %j', (row) => expectPhrase('fr', row));

test.for([
  ['Müll jeden Montag und Donnerstag um 20 Uhr Sam', 'Müll', '03-01 20:00', 'WEEKLY;BYDAY=MO,TH', 'Sam'],
  ['Bad putzen samstags', 'Bad putzen', '03-06 09:00', 'WEEKLY;BYDAY=SA'],
  ['Filter wechseln alle 3 Monate', 'Filter wechseln', '03-02 09:00', 'MONTHLY;INTERVAL=3'],
  ['Katze füttern täglich 18:00', 'Katze füttern', '03-01 18:00', 'DAILY'],
  ['Einkaufen morgen Abend', 'Einkaufen', '03-02 19:00'],
])('reads German %j', (row) => expectPhrase('de', row));

test.each([
  'mark the essays',
  'update my will',
  'Will paperwork',
  'buy a present for Sam',
  'plan the holiday in May',
  'buy sun cream',
  'dry the towels in the sun',
  'fix the sat nav',
  'book the Sunday lunch',
  'buy a 1/2 inch pipe',
  'buy 2m cable',
  'book 3 days off',
  'read pages 2-3',
  'replace the night light',
  'sort today’s post',
  'return the parcel from yesterday',
  'pay the monthly bill',
  'book club every first monday',
  'check every window',
  'clean every 5000 days',
  'mail sam@example.com',
  'tomorrow',
  'constructor every constructor',
])('leaves %j as typed', (text) => {
  expect(parse(text)).toEqual({ title: text, parts: [] });
});

test('a rejected part stays in the title', () => {
  expect(parse('buy a cake tomorrow for Sam', 'en', ['name'])).toEqual({
    title: 'buy a cake for Sam',
    parts: ['date'],
    dueAt: parseNewYorkTime('03-02 09:00'),
  });
});

test('a word that is not understood always stays in the title', () => {
  const words =
    'every other mon and 8pm at Sam May @will , - on the 31st month daily in 999999 years tomorrow for'.split(' ');
  const wordLists = fc.array(fc.constantFrom(...words), { maxLength: 6 });
  fc.assert(
    fc.property(wordLists, wordLists, (before, after) => {
      expect(parse([...before, 'xylophone', ...after].join(' ')).title).toContain('xylophone');
    }),
    { numRuns: 500 },
  );
});

test("a date that a repeat's time of day would take past the year 2999 stays in the title", () => {
  expect(parse('party 31 December 2999 every evening').title).toBe('party 31 December 2999');
});

test('a date beyond the calendar stays in the title', () => {
  expect(parse('relax in 999999 years').parts).toEqual([]);
});
