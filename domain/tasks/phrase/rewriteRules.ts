import type { Language } from '../../languages';
import type { RewriteRule } from './rewriteText';

/** Replaces a word of the title that chrono would join to the date beside it: "movie night friday". */
const TITLE_WORD = 'x';
const GERMAN_MONTHS = 'Januar Februar März April Mai Juni Juli August September Oktober November Dezember'.split(' ');

const ENGLISH: RewriteRule[] = [
  [/first(?: day)?(?= of (?:every|each|the) month)/, () => '1st'],
  [/(?:on )?(?:the )?(\d\d?(?:st|nd|rd|th)) (?:of )?(?:every|each) month/, (day) => `every month on ${day}`],
  [/every (\d\d?(?:st|nd|rd|th)) of the month/, (day) => `every month on ${day}`],
  [/tomm?orr?ow|2morr?ow?/, () => 'tomorrow'],
  [/night(?= (?:on )?(?:\w+day|tomorrow|tonight|fri|sat|sun)\b)/, () => TITLE_WORD],
  [/tonite/, () => 'tonight'],
  [/(tonight |night )?(?:at |by )?midnight/, (night = 'night ') => `${night}at 12`],
  [/half past (\d\d?)/, (hour) => `${hour}:30`],
  [/around (\d\d?(?:[ap]m)?)(?=:|\s*$)/, (time) => `at ${time}`],
];

const FRENCH: RewriteRule[] = [
  [/(?:le )?(\d\d?)(?:er)? de chaque mois/, (day) => `chaque mois le ${day}`],
  [/(?:tous les|chaque) (\d\d?)(?:er)? du mois/, (day) => `chaque mois le ${day}`],
  [/auj(?:ourd ?hui)?/, () => "aujourd'hui"],
  [/apr[eèé]s[ -]?demain/, () => 'dans 2 jours'],
  [/(dans \d+ (?:jours?|semaines?))(?= \d\d?h)/, (duration) => `${duration} à`],
  [/dem|2main/, () => 'demain'],
  [/(?:sam|mer|jeu)(?= (?:demain|aujourd'hui|ce soir))/, () => TITLE_WORD],
  [/(?<=demain |aujourd'hui )\d+(?:(?= (?!(?:h|heures?|et|ou)\b)[a-zéœ])|h(?= de (?!l'a)))/, () => TITLE_WORD],
  [/apr[eèé]s[ -]?midi|apr[eè]m/, () => 'après-midi'],
  [/([aà] \d\d?) heures?(?: (\d\d))?/, (hour, minutes = '') => `${hour}h${minutes}`],
  [/(\d\d?h\d*) (?:du |de l')(matin|soir|apr[eè]s[ -]midi)/, (time, partOfDay) => `${partOfDay} ${time}`],
  [/(?:ce )?midi/, () => '12h'],
  [/(?:soir )?(?:[aà] )?minuit/, () => 'soir à 12h'],
];

const GERMAN: RewriteRule[] = [
  [/(?:am |zum )?(\d\d?)\.? jede[ns] monats?/, (day) => `jeden Monat am ${day}`],
  [/jeden (\d\d?)\.? (?:im monat|des monats)/, (day) => `jeden Monat am ${day}`],
  // "Jeden 2. Freitag" is an interval, so the ordinals 2 to 9 count only at the end of the text.
  [/jeden (1|\d\d|\d(?=\.\s*$))\./, (day) => `jeden Monat am ${day}`],
  [/am (\d\d?\.\d\d?)(?!\.)/, (date) => `am ${date}.`],
  [/(\d\d?\.\d\d?\.)(?= \d\d?(?::| ?uhr))/, (date) => `${date} um`],
  [/(\d\d?)\.(0?[1-9]|1[0-2])\./, (day, month) => `${day}. ${GERMAN_MONTHS[Number(month) - 1]}`],
  [/naechste([ns]?)/, (ending) => `nächste${ending}`],
  [/((?:mon|diens|donners|frei|sams|sonn)tag|mittwoch)(morgen|\w*mittag|abend)/, (day, part) => `${day} ${part}`],
  // "Morgen" alone is tomorrow.
  [/(jeden|heute|(?:mon|diens|donners|frei|sams|sonn)tag|mittwoch) morgen/, (day) => `${day} Vormittag`],
  [/(?<=heute |morgen )\d+(?= (?!(?:uhr|h|bis|und|oder|morgens|abends)\b)[a-zäöü])/, () => TITLE_WORD],
  [/uhr fr(?:ü|ue?)h/, () => 'Uhr morgens'],
  [/fr(?:ü|ue?)h/, () => 'Vormittag'],
  [/(?:abend |nacht )?(?:um )?mitternacht/, () => 'Abend um 12'],
  [/gegen (\d\d?)/, (hour) => `um ${hour}`],
  [/(?:um )?halb ([1-9]|1[0-2])/, (hour) => `um ${Number(hour) - 1 || 12}h30`],
  [/(\d\d?)\.(\d\d) uhr/, (hour, minutes) => `${hour}:${minutes} Uhr`],
];

/** Rules from the forms that people type to the forms that chrono and the repeat reader accept. */
export const REWRITE_RULES: Record<Language, RewriteRule[]> = { en: ENGLISH, fr: FRENCH, de: GERMAN };
