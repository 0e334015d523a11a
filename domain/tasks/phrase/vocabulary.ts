import type { Chrono } from 'chrono-node';
import { casual as germanParser } from 'chrono-node/de';
import { casual as englishParser } from 'chrono-node/en';
import { casual as frenchParser } from 'chrono-node/fr';

import type { Language } from '../../languages';
import type { Frequency, Weekday } from '../recurrenceRule';

export type DayGroup = Weekday | 'workdays' | 'weekend';
export type PartOfDay = 'morning' | 'afternoon' | 'evening';

/** The words that fast entry knows in one language, each as `foldText` returns it. */
export interface Vocabulary {
  dateParser: Chrono;
  /** Whether "at 5" means the afternoon. */
  has12HourClock: boolean;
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
  has12HourClock: true,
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
  prepositions: ['by', 'due', 'for', 'at', 'from', 'starting'],
  calendarPrepositions: ['on'],
  relativeMarkers: ['in', 'next', 'within'],
  falseDates: ['the sun', 'in sun', 'the weekend', 'a weekend', 'the sat'],
  delegationWords: ['to'],
  wordNames: 'april bill chase chip dawn frank grant jack june mark max may pat rob rose sue summer will'.split(' '),
};

const FRENCH: Vocabulary = {
  dateParser: frenchParser,
  has12HourClock: false,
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
  prepositions: ['pour', 'vers', "d'ici"],
  calendarPrepositions: ['le'],
  relativeMarkers: ['dans', 'prochain', 'prochaine'],
  falseDates: ['jeu', 'mer', 'sam'],
  delegationWords: ['doit'],
  wordNames: ['avril', 'olive', 'pierre', 'prune', 'rose'],
};

const GERMAN: Vocabulary = {
  dateParser: germanParser,
  has12HourClock: false,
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
  partsOfDay: indexWords({ morning: 'morgen vormittag', afternoon: 'nachmittag', evening: 'abend abends' }),
  connectors: ['und', 'am'],
  prepositions: ['bis', 'fur', 'gegen'],
  calendarPrepositions: ['am', 'ab', 'zum'],
  relativeMarkers: ['in', 'nachste', 'nachsten', 'nachstes'],
  falseDates: ['so'],
  delegationWords: ['soll'],
  wordNames: ['august', 'ernst', 'mark', 'rose'],
};

export const VOCABULARIES: Record<Language, Vocabulary> = { en: ENGLISH, fr: FRENCH, de: GERMAN };
