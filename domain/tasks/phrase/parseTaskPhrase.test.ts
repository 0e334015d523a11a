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
  ['post the parcel today', 'post the parcel', '03-01 19:00'],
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
  ['pay rent 1st of every month', 'pay rent', '04-01 09:00', 'MONTHLY'],
  ['first of every month pay rent', 'pay rent', '04-01 09:00', 'MONTHLY'],
  ['piano mon wed fri 4pm', 'piano', '03-01 16:00', 'WEEKLY;BYDAY=MO,WE,FR'],
  ['daily 8am meds', 'meds', '03-02 08:00', 'DAILY'],
  ['zoe soccer pickup thursday 5pm', 'zoe soccer pickup', '03-04 17:00'],
  ['zoe feed cat 5pm', 'feed cat', '03-01 17:00', undefined, 'Zoë Hart'],
  ['zoe pick up milk 5pm', 'pick up milk', '03-01 17:00', undefined, 'Zoë Hart'],
  ['bins every friday night at 12', 'bins', '03-06 00:00', 'WEEKLY;BYDAY=SA'],
  ['bins every wed and sun at midnight', 'bins', '03-04 00:00', 'WEEKLY;BYDAY=MO,TH'],
  ['meds tonite at 2', 'meds', '03-02 02:00'],
  ['ballet wed half past 4', 'ballet', '03-03 16:30'],
  ['plumber tomorow around 5', 'plumber', '03-02 17:00'],
  ['movie night friday 7pm', 'movie night', '03-05 19:00'],
  ['read chapter 3 tomorrow', 'read chapter 3', '03-02 09:00'],
  ['buy sun cream tomorrow', 'buy sun cream', '03-02 09:00'],
  ['call the vet tomorrow to confirm', 'call the vet to confirm', '03-02 09:00'],
])('reads %j', (row) => expectPhrase('en', row));

test.for([
  ['poubelles tous les lundis et jeudis à 20h Sam', 'poubelles', '03-01 20:00', 'WEEKLY;BYDAY=MO,TH', 'Sam'],
  ['draps toutes les deux semaines', 'draps', '03-02 09:00', 'WEEKLY;INTERVAL=2'],
  ['dentiste le 3 mai à 14h30', 'dentiste', '05-03 14:30'],
  ['courses aujourd’hui', 'courses', '03-01 19:00'],
  ['vaisselle ce soir pour Zoé', 'vaisselle', '03-01 19:00', undefined, 'Zoë Hart'],
  ['ranger le jeu', 'ranger le jeu'],
  ['appeler Sam', 'appeler Sam'],
  ['appeler Sam demain', 'appeler Sam', '03-02 09:00'],
  ['loyer le 1er de chaque mois', 'loyer', '04-01 09:00', 'MONTHLY'],
  ['loyer tous les 5 du mois', 'loyer', '03-05 09:00', 'MONTHLY'],
  ['apres demain essence', 'essence', '03-03 09:00'],
  ['essence après-demain 18h', 'essence', '03-03 18:00'],
  ['poubelles ce soir à minuit', 'poubelles', '03-02 00:00'],
  ['piscine mercredi aprem', 'piscine', '03-03 15:00'],
  ['cantine demain midi', 'cantine', '03-02 12:00'],
  ['cinéma vendredi à 8 heures du soir', 'cinéma', '03-05 20:00'],
  ['goûter auj 4h', 'goûter', '03-01 16:00'],
  ['train dem 5h30', 'train', '03-02 05:30'],
  ['demain 3 baguettes', '3 baguettes', '03-02 09:00'],
  ['demain 2h de piano', '2h de piano', '03-02 09:00'],
])('reads French %j', (row) => expectPhrase('fr', row));

test.for([
  ['Müll jeden Montag und Donnerstag um 20 Uhr Sam', 'Müll', '03-01 20:00', 'WEEKLY;BYDAY=MO,TH', 'Sam'],
  ['Bad putzen samstags', 'Bad putzen', '03-06 09:00', 'WEEKLY;BYDAY=SA'],
  ['Filter wechseln alle 3 Monate', 'Filter wechseln', '03-02 09:00', 'MONTHLY;INTERVAL=3'],
  ['Katze füttern täglich 18:00', 'Katze füttern', '03-01 18:00', 'DAILY'],
  ['Einkaufen morgen Abend', 'Einkaufen', '03-02 19:00'],
  ['miete am 1. jedes Monats', 'miete', '04-01 09:00', 'MONTHLY'],
  ['miete jeden 1.', 'miete', '04-01 09:00', 'MONTHLY'],
  ['papier jeden 2. freitag', 'papier', '03-05 09:00', 'WEEKLY;INTERVAL=2;BYDAY=FR'],
  ['zahnarzt am 18.3. um 9', 'zahnarzt', '03-18 09:00'],
  ['zahnarzt 18.3. 10 uhr', 'zahnarzt', '03-18 10:00'],
  ['zahnarzt am 18.10 um 9', 'zahnarzt', '10-18 09:00'],
  ['zoe abholen um 3', 'zoe abholen', '03-01 15:00'],
  ['zoe zimmer aufräumen morgen um 3', 'zimmer aufräumen', '03-02 15:00', undefined, 'Zoë Hart'],
  ['morgen früh brote', 'brote', '03-02 09:00'],
  ['brote jeden morgen um 5', 'brote', '03-02 05:00', 'DAILY'],
  ['morgen 2 brote kaufen', '2 brote kaufen', '03-02 09:00'],
  ['müll heute Abend um Mitternacht', 'müll', '03-02 00:00'],
  ['arzt morgen halb 4', 'arzt', '03-02 15:30'],
  ['elternabend do 19.30 uhr', 'elternabend', '03-04 19:30'],
  ['schwimmen freitagabend', 'schwimmen', '03-05 19:00'],
  ['flug morgen 5:30', 'flug', '03-02 05:30'],
  ['flug morgen 5 uhr früh', 'flug', '03-02 05:00'],
])('reads German %j', (row) => expectPhrase('de', row));

test.each([
  ['en', 'meds 8am and 8pm daily'],
  ['en', 'meds twice daily'],
  ['en', 'meds every day for 10 days'],
  ['en', 'meds every 8 hours starting tomorrow'],
  ['en', 'teeth every morning and night'],
  ['en', 'antibiotics every day until friday'],
  ['en', 'gym every day except sunday'],
  ['en', 'haircut sat or sun'],
  ['en', 'tournament sat and sun 9am'],
  ['en', 'vet on the 15th at 4pm'],
  ['en', 'friday pizza order 6pm'],
  ['en', 'lunch mon-fri pack 7am'],
  ['en', 'costume next week tuesday'],
  ['en', 'mortgage last day of every month'],
  ['en', 'tomorrow party 2-4pm'],
  ['en', 'pickup tomorrow 5'],
  ['en', 'bins the night before friday'],
  ['fr', 'médocs 8h et 20h tous les jours'],
  ['fr', 'sirop matin et soir tous les jours'],
  ['fr', 'sirop tous les jours jusqu’à vendredi'],
  ['fr', 'sirop tous les jours pendant 5 jours'],
  ['fr', 'bus demain 8h moins le quart'],
  ['fr', 'dossier mardi de la semaine prochaine'],
  ['de', 'tabletten täglich 8 und 20 uhr'],
  ['de', 'saft täglich bis freitag'],
  ['de', 'arzt am 18. um 9'],
  ['de', 'arzt morgen 8 bis 10'],
  ['de', 'arzt am 31.2. um 9'],
  ['de', 'arzt morgen um drei'],
  ['de', 'arzt morgen viertel nach 3'],
  ['de', 'treffen jeden 1. montag'],
  ['de', 'treffen jeden 2. freitag im monat'],
])('sets no part of a schedule that it cannot read whole: %s %j', (language, text) => {
  expect(parse(text, language)).toEqual({ title: text, parts: [] });
});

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
  expect(parse('party 31 December 2999 every evening').title).toBe('party 31 December 2999 every evening');
});

test('a date beyond the calendar stays in the title', () => {
  expect(parse('relax in 999999 years').parts).toEqual([]);
});
