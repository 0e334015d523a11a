import type { Chrono } from 'chrono-node';
import { casual as germanParser } from 'chrono-node/de';
import { casual as englishParser } from 'chrono-node/en';
import { casual as frenchParser } from 'chrono-node/fr';

import type { Language } from '../../languages';
import type { Frequency, Weekday } from '../recurrenceRule';

export type DayGroup = Weekday | 'workdays' | 'weekend';
export type PartOfDay = 'morning' | 'noon' | 'afternoon' | 'evening';

/** The words that fast entry knows in one language, each as `foldText` returns it. */
export interface Vocabulary {
  dateParser: Chrono;
  /** The last hour that means the afternoon when nothing else says so: "at 5". */
  lastAfternoonHour: number;
  /** Matches a time that only a 24-hour clock writes: "06:30". */
  time24HourPattern: RegExp;
  /** The phrases that start a repeat. */
  every: string[];
  intervals: Map<string, string>;
  units: Map<string, Frequency>;
  /** Single words that name a frequency: "daily". */
  adverbs: Map<string, Frequency>;
  days: Map<string, DayGroup>;
  /** Day names that repeat without an `every` phrase: "mondays". */
  habitualDays: Map<string, DayGroup>;
  partsOfDay: Map<string, PartOfDay>;
  /** Words that join the parts of a repeat: "every week on mon and thu". */
  connectors: string[];
  /** Other short words that can stand inside a schedule: "monday of the month". */
  particles: string[];
  /** Words that change an adjacent schedule in a way that fast entry cannot read: "except sunday". */
  qualifiers: string[];
  /** Words that belong to the date or name after them: "by friday". */
  prepositions: string[];
  /** Like `prepositions`, but only before a month or weekday: "on May 3", and not "heating on tomorrow". */
  calendarPrepositions: string[];
  /** A duration is a date only beside one of these: "in 3 days", and not "3 days off". */
  relativeMarkers: string[];
  /** Phrases that look like a weekday and rarely are. */
  falseDates: string[];
  /** Words that turn a leading name into an instruction: "Sam to mow". */
  delegationWords: string[];
  /** Words that make a leading name the task's object: "Zoe soccer pickup". */
  objectWords: string[];
  /** Given names that can also start a title: "mark the essays". */
  wordNames: string[];
}

/** Inverts `{ value: 'word word' }` into a map from each word to its value. */
function indexWords<Value extends string>(wordsByValue: Partial<Record<Value, string>>): Map<string, Value> {
  const entries = Object.entries(wordsByValue) as [Value, string][];
  return new Map(entries.flatMap(([value, words]) => words.split(' ').map((word) => [word, value] as const)));
}

const ENGLISH: Vocabulary = {
  dateParser: englishParser,
  lastAfternoonHour: 6,
  time24HourPattern: /\b0\d:/,
  every: ['every', 'each', 'once a'],
  intervals: indexWords({ 2: 'two other', 3: 'three', 4: 'four', 5: 'five', 6: 'six', 8: 'eight', 10: 'ten' }),
  units: indexWords({ DAILY: 'day days', WEEKLY: 'week weeks', MONTHLY: 'month months', YEARLY: 'year years' }),
  adverbs: indexWords({ DAILY: 'daily everyday', WEEKLY: 'weekly', MONTHLY: 'monthly', YEARLY: 'yearly annually' }),
  days: indexWords({
    MO: 'monday mon',
    TU: 'tuesday tue tues',
    WE: 'wednesday wed weds',
    TH: 'thursday thu thur thurs',
    FR: 'friday fri',
    SA: 'saturday sat',
    SU: 'sunday sun',
    workdays: 'weekday',
    weekend: 'weekend',
  }),
  habitualDays: indexWords({
    MO: 'mondays',
    TU: 'tuesdays',
    WE: 'wednesdays',
    TH: 'thursdays',
    FR: 'fridays',
    SA: 'saturdays',
    SU: 'sundays',
    workdays: 'weekdays',
    weekend: 'weekends',
  }),
  partsOfDay: indexWords({ morning: 'morning', afternoon: 'afternoon', evening: 'evening night tonight' }),
  connectors: ['and', 'on', 'the'],
  particles: ['a', 'at', 'in', 'of', 'to', 'next', 'this', 'around'],
  qualifiers: 'or before after until till til through thru except not past quarter twice times 2x 3x'.split(' '),
  prepositions: ['by', 'due', 'for', 'at', 'from', 'starting'],
  calendarPrepositions: ['on'],
  relativeMarkers: ['in', 'next', 'within'],
  falseDates: ['the sun', 'in sun', 'the weekend', 'a weekend', 'the sat'],
  delegationWords: ['to'],
  objectWords: ['pickup', 'pick-up', 'dropoff', 'drop-off', 'carpool'],
  wordNames: 'april bill chase chip dawn frank grant jack june mark max may pat rob rose sue summer will'.split(' '),
};

const FRENCH: Vocabulary = {
  dateParser: frenchParser,
  lastAfternoonHour: 4,
  time24HourPattern: /\b0\dh|\d:\d/i,
  every: ['chaque', 'tous les', 'toutes les', 'une fois par'],
  intervals: indexWords({ 2: 'deux', 3: 'trois', 4: 'quatre', 5: 'cinq', 6: 'six', 8: 'huit', 10: 'dix' }),
  units: indexWords({ DAILY: 'jour jours', WEEKLY: 'semaine semaines', MONTHLY: 'mois', YEARLY: 'an ans annee' }),
  adverbs: indexWords({ DAILY: 'quotidiennement', MONTHLY: 'mensuellement', YEARLY: 'annuellement' }),
  days: indexWords({
    MO: 'lundi lundis lun',
    TU: 'mardi mardis mar',
    WE: 'mercredi mercredis mer',
    TH: 'jeudi jeudis jeu',
    FR: 'vendredi vendredis ven',
    SA: 'samedi samedis sam',
    SU: 'dimanche dimanches dim',
    weekend: 'week-end week-ends weekend weekends',
  }),
  habitualDays: new Map(),
  partsOfDay: indexWords({ morning: 'matin matins', afternoon: 'apres-midi', evening: 'soir soirs' }),
  connectors: ['et', 'le', 'les'],
  particles: ['a', 'au', 'de', 'du', 'en', 'la', 'sur', 'vers'],
  qualifiers: "ou avant apres jusqu'a jusqu'au jusqua sauf heures moins quart demi demie fois 2x 3x".split(' '),
  prepositions: ['pour', 'vers', "d'ici"],
  calendarPrepositions: ['le'],
  relativeMarkers: ['dans', 'prochain', 'prochaine'],
  falseDates: ['jeu', 'mer', 'sam'],
  delegationWords: ['doit'],
  objectWords: ['recuperer', 'deposer', 'emmener'],
  wordNames: ['avril', 'olive', 'pierre', 'prune', 'rose'],
};

const GERMAN: Vocabulary = {
  dateParser: germanParser,
  lastAfternoonHour: 5,
  time24HourPattern: /\d:\d/,
  every: ['jeden', 'jede', 'jedes', 'alle', 'einmal pro', 'einmal im'],
  intervals: indexWords({ 2: 'zwei zweite zweiten zweites', 3: 'drei', 4: 'vier', 5: 'funf', 6: 'sechs', 8: 'acht' }),
  units: indexWords({ DAILY: 'tag tage', WEEKLY: 'woche wochen', MONTHLY: 'monat monate', YEARLY: 'jahr jahre' }),
  adverbs: indexWords({ DAILY: 'taglich', WEEKLY: 'wochentlich', MONTHLY: 'monatlich', YEARLY: 'jahrlich' }),
  days: indexWords({
    MO: 'montag mo',
    TU: 'dienstag di',
    WE: 'mittwoch mi',
    TH: 'donnerstag do',
    FR: 'freitag fr',
    SA: 'samstag sa',
    SU: 'sonntag so',
    workdays: 'werktag wochentag',
    weekend: 'wochenende',
  }),
  habitualDays: indexWords({
    MO: 'montags',
    TU: 'dienstags',
    WE: 'mittwochs',
    TH: 'donnerstags',
    FR: 'freitags',
    SA: 'samstags',
    SU: 'sonntags',
    workdays: 'werktags wochentags',
  }),
  partsOfDay: indexWords({
    morning: 'morgens vormittag vormittags',
    noon: 'mittag mittags',
    afternoon: 'nachmittag nachmittags',
    evening: 'abend abends nacht nachts',
  }),
  connectors: ['und', 'am'],
  particles: ['der', 'des', 'im', 'in', 'um', 'gegen', 'nachste', 'nachsten'],
  qualifiers: 'oder vor nach bis ausser nicht halb viertel dreiviertel zweimal dreimal 2x 3x'.split(' '),
  prepositions: ['bis', 'fur', 'gegen'],
  calendarPrepositions: ['am', 'ab', 'zum'],
  relativeMarkers: ['in', 'nachste', 'nachsten', 'nachstes'],
  falseDates: ['so'],
  delegationWords: ['soll'],
  objectWords: ['abholen', 'bringen', 'hinbringen', 'fahren', 'anrufen', 'wecken', 'anmelden', 'abmelden'],
  wordNames: ['august', 'ernst', 'mark', 'rose'],
};

export const VOCABULARIES: Record<Language, Vocabulary> = { en: ENGLISH, fr: FRENCH, de: GERMAN };
