import { RANGE_SOURCE } from './numbers';
import { findUnit, isLengthUnit, isMeasureUnit, type Unit } from './units';

/** A quantity read from the start of a line. */
export interface LeadingQuantity {
  quantity: string;
  unit: Unit | undefined;
  /** The rest of the line, untrimmed. */
  rest: string;
}

const LEADING_RANGE = new RegExp(`^${RANGE_SOURCE}`, 'i');
const NUMBER_WORDS = [
  'one two three four five six seven eight nine ten eleven twelve',
  'une? deux trois quatre cinq six sept huit neuf dix onze douze',
  'ein(?:en?)? zwei drei vier fünf sechs sieben acht neun zehn elf zwölf',
].flatMap((words) => words.split(' ').map((word, index) => ({ word, digits: String(index + 1) })));
const SPELLED_NUMBERS = [
  ...NUMBER_WORDS,
  { word: 'half (?:of )?an?|one[- ]half|une? demie?|eine? halbe[rs]?', digits: '½' },
]
  .map(({ word, digits }) => ({ pattern: new RegExp(`^(?:${word})(?= )`, 'i'), digits }))
  .reverse();

/** Products whose names start with a number. */
const NUMBERED_NAME =
  /^(?:00|7[ -]?up\b|5[ -]spice|7[ -]spice|4[ -][ée]pices|4[ -]quarts$|[345][ -](?:cheese (?:pizza|blend|sauce)|fromages$|bean |baies)|1000 island|3 musketeers|5 alive|1664\b|\d+[ -](?:in[ -]1\b|en[ -]1\b|grain\b|korn|volts?\b|v\b|watts?\b|w\b|ply\b|hour\b|minute\b|percent\b|prozent)|[\d.,]+ ?%|\d\d\/\d\d )/i;
const UNIT_ADJECTIVE =
  /^ (?:(?:very|extra) )?(?:large|medium|small|big|little|heaped|heaping|level|rounded|scant|generous|good|packed|thin|thick|fat|whole|full|petite?s?|grande?s?|gros(?:ses?)?|belles?|bonnes?|kleine[rs]?|gro(?:ß|ss)e[rs]?|gehäufter?|gestrichener?|geh\.|gestr\.)(?:[- ]sized?)?(?= )/i;
/** Names that start with the spelling of a unit. */
const UNIT_LIKE_NAME =
  /^ (?:rib[ -](?:eye|roast)|t[ -](?:bone|shirt)|(?:can|bottle|tin) (?:opener|brush|foil)|pound cake$|pot (?:roast|noodle|pie)|cube steak|cup noodle|glass (?:cleaner|noodle)|leaf (?:lettuce|tea)|gram flour$|head (?:and|&) )/i;
const MAX_UNIT_WORD_COUNT = 3;

/** Reads the longest unit that `text` starts with. */
export function readUnit(text: string): { unit: Unit; label: string; rest: string } | undefined {
  if (UNIT_LIKE_NAME.test(text)) return undefined;
  const phrase = /^[ -]?\p{L}(?:[\p{L}. -]|\(s\)){0,30}/u.exec(text)?.[0] ?? '';
  const words = [...phrase.matchAll(/\p{L}[\p{L}-]*(?:\.|\(s\))?/gu)].slice(0, MAX_UNIT_WORD_COUNT);
  for (const word of words.reverse()) {
    const endIndex = word.index + word[0].length;
    const label = text.slice(0, endIndex).replace(/^[ -]/, '');
    const unit = findUnit(label);
    const rest = text.slice(endIndex);
    if (unit && !/^['’\d]/.test(rest)) return { unit, label, rest };
  }
  return undefined;
}

/** Reads a container and its size, as in "(14 ounce) can", "400g tins" and "x 400g". */
function readPackage(text: string): { unit: Unit | undefined; label: string; rest: string } | undefined {
  const [opening = '', bracket] = /^ ?(?:[x×] ?)?(\()?/i.exec(text) ?? [];
  const number = LEADING_RANGE.exec(text.slice(opening.length))?.[0];
  const size = number && readUnit(text.slice(opening.length + number.length));
  if (!opening || !size || !(isMeasureUnit(size.unit) || isLengthUnit(size.unit))) return undefined;

  const afterSize = size.rest.replace(bracket ? /^[^()]{0,40}\)/ : /^(?:\/[^ ]{1,12}(?: oz)?| \([^()]{1,20}\))/, '');
  const container = readUnit(afterSize.replace(UNIT_ADJECTIVE, ''));
  const sizeText = `${number} ${size.label}`;
  if (container) return { ...container, label: `(${sizeText}) ${container.label}` };
  return isLengthUnit(size.unit) ? undefined : { unit: undefined, label: `(${sizeText})`, rest: afterSize };
}

function replaceNumberWord(text: string): string {
  const spelled = SPELLED_NUMBERS.find(({ pattern }) => pattern.test(text));
  if (spelled) return text.replace(spelled.pattern, spelled.digits);
  const afterArticle = /^an?( .*)$/i.exec(text)?.[1];
  return afterArticle && readUnit(afterArticle.replace(UNIT_ADJECTIVE, '')) ? `1${afterArticle}` : text;
}

/** Reads the quantity that `text` starts with: "2", "2x", "500g", "1 ½ cups", "a dozen", "2 (14 oz) cans". */
export function readLeadingQuantity(text: string): LeadingQuantity | undefined {
  const line = replaceNumberWord(text);
  const number = LEADING_RANGE.exec(line)?.[0];
  if (!number || NUMBERED_NAME.test(line)) return undefined;
  const afterNumber = line.slice(number.length);

  // "400g tin tomatoes" is one tin.
  const singlePackage = readPackage(` ${line}`);
  if (
    singlePackage?.unit &&
    /^(?:can|jar|bottle|pack|package|packet|bag|box|carton|tub)$/.test(singlePackage.unit.id)
  ) {
    return { ...singlePackage, quantity: `1 ${singlePackage.label}` };
  }

  const afterMultiplier = afterNumber.replace(/^ ?[x×](?= |$)/i, '');
  const measure = readPackage(afterNumber) ?? readUnit(afterMultiplier.replace(UNIT_ADJECTIVE, ''));
  if (measure?.unit && isLengthUnit(measure.unit)) return undefined;
  if (measure) return { ...measure, quantity: `${number} ${measure.label}` };
  return /^(?: |$)/.test(afterMultiplier) ? { quantity: number, unit: undefined, rest: afterMultiplier } : undefined;
}
