import { RANGE_SOURCE } from './numbers';
import { findUnit, isLengthUnit, isMeasureUnit, type Unit } from './units';

/** A quantity read from the start of a line. */
interface LeadingQuantity {
  quantity: string;
  unit: Unit | undefined;
  /** The rest of the line, untrimmed. */
  rest: string;
}

interface UnitMatch {
  unit: Unit;
  label: string;
  rest: string;
}

const PACKAGE_UNIT_IDS = ['bag', 'bottle', 'box', 'can', 'carton', 'jar', 'pack', 'package', 'packet', 'piece', 'tub'];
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
  /^(?:00|7[ -]?up\b|5[ -]spice|7[ -]spice|4[ -][ée]pices|4[ -]quarts$|[345][ -](?:cheese (?:pizza|blend|sauce)|fromages$|bean |baies)|1000 island|3 musketeers|5 alive|1664\b|(?:[468]|\d\d)[ -]pack\b|\d+[ -](?:in[ -]1\b|en[ -]1\b|grain\b|korn|volts?\b|v\b|watts?\b|w\b|ply\b|hour\b|minute\b|percent\b|prozent)|[\d.,]+ ?%|\d\d\/\d\d )/i;
const UNIT_ADJECTIVE =
  / (?:(?:very|extra|loosely|lightly|firmly|tightly) )?(?:large|medium|small|lg|med|sm|big|little|heaped|heaping|level|rounded|scant|generous|good|packed|thin|thick|fat|full|petite?s?|grande?s?|gros(?:ses?)?|belles?|bonnes?|kleine[rs]?|gro(?:ß|ss)e[rs]?|gehäufter?|gestrichener?|geh\.|gestr\.)(?:[- ]sized?)?(?= )/i;
/** Names that start with the spelling of a unit. */
const UNIT_LIKE_NAME =
  /^ (?:rib[ -](?:eye|roast)|t[ -](?:bone|shirt)|c batter|(?:can|bottle|tin) (?:opener|brush|foil)|pound cake$|pot (?:roast|noodle|pie)|cube steak|cup noodle|glass (?:cleaner|noodle)|leaf (?:lettuce|tea)|gram flour$|head (?:and|&) )/i;
/** The first unit in "100g-150g". */
const REPEATED_RANGE_UNIT = /^([\d.,]{1,9}) ?([a-z]{1,4})(?=(?: ?[-–] ?| to )[\d.,]{1,9} ?\2\b)/i;
const MAX_UNIT_WORD_COUNT = 3;

/** Reads the longest unit that `text` starts with. */
export function readUnit(text: string): UnitMatch | undefined {
  if (UNIT_LIKE_NAME.test(text)) return undefined;
  const phrase = /^[ -]?\p{L}(?:[\p{L}. -]|\([sne]{1,2}\)){0,30}/u.exec(text)?.[0] ?? '';
  const words = [...phrase.matchAll(/\p{L}[\p{L}-]*(?:\.|\([sne]{1,2}\))?/gu)].slice(0, MAX_UNIT_WORD_COUNT);
  for (const word of words.reverse()) {
    const endIndex = word.index + word[0].length;
    const label = text.slice(0, endIndex).replace(/^[ -]/, '');
    const unit = findUnit(label);
    const rest = text.slice(endIndex);
    if (unit && !/^['’&\d]/.test(rest)) return { unit, label, rest };
  }
  return undefined;
}

/** Also reads an adjective before the unit, as in "large bags". */
function readDescribedUnit(text: string): UnitMatch | undefined {
  const match = UNIT_ADJECTIVE.exec(text);
  const adjective = match?.index === 0 ? match[0] : '';
  const unitMatch = readUnit(text.slice(adjective.length));
  return unitMatch && { ...unitMatch, label: `${adjective} ${unitMatch.label}`.trim() };
}

export function removeUnitAdjective(quantity: string): string {
  return quantity.replace(UNIT_ADJECTIVE, '');
}

/** Reads the size of a package, as in "(14 ounce)", "400g/14oz" and "x 400g". */
function readSize(text: string): UnitMatch | undefined {
  const [opening = '', bracket] = /^ ?(?:[x×] ?)?(\()?/i.exec(text) ?? [];
  const number = opening && LEADING_RANGE.exec(text.slice(opening.length))?.[0];
  const size = number && readUnit(text.slice(opening.length + number.length));
  if (!size || !(isMeasureUnit(size.unit) || isLengthUnit(size.unit))) return undefined;
  const closing = (bracket ? /^(?: each| ?\/[^()]{1,15})?\)/ : /^(?:\/\S{1,12}(?: oz)?| \(\d[^()]{1,12}\))?/).exec(
    size.rest,
  );
  return closing
    ? { ...size, label: `(${number} ${size.label})`, rest: size.rest.slice(closing[0].length) }
    : undefined;
}

/** Reads a container and its size, in either order. The label puts the size first: "(14 ounce) cans". */
function readPackage(text: string): UnitMatch | undefined {
  const leadingSize = readSize(text);
  const container = readDescribedUnit(leadingSize?.rest ?? text);
  const size = leadingSize ?? (container?.rest.startsWith(' (') ? readSize(container.rest) : undefined);
  if (!size || !container || isMeasureUnit(container.unit)) return undefined;
  return { ...container, label: `${size.label} ${container.label}`, rest: (leadingSize ? container : size).rest };
}

export function replaceNumberWord(text: string): string {
  const spelled = SPELLED_NUMBERS.find(({ pattern }) => pattern.test(text));
  if (spelled) return text.replace(spelled.pattern, spelled.digits);
  const afterArticle = /^an?( .*)$/i.exec(text)?.[1];
  return afterArticle && readDescribedUnit(afterArticle) ? `1${afterArticle}` : text;
}

/** Reads the quantity that `text` starts with: "2", "2x", "500g", "1 ½ cups", "a dozen", "2 (14 oz) cans". */
export function readLeadingQuantity(text: string): LeadingQuantity | undefined {
  const line = replaceNumberWord(text).replace(REPEATED_RANGE_UNIT, '$1');
  const number = LEADING_RANGE.exec(line)?.[0];
  if (!number || NUMBERED_NAME.test(line)) return undefined;
  const afterNumber = line.slice(number.length);

  // "400g tin tomatoes" is one tin.
  const singlePackage = readPackage(` ${line}`);
  if (singlePackage && PACKAGE_UNIT_IDS.includes(singlePackage.unit.id)) {
    return { ...singlePackage, quantity: `1 ${singlePackage.label}` };
  }

  const afterMultiplier = afterNumber.replace(/^ ?[x×](?= |$)/i, '');
  const measure = readPackage(afterNumber) ?? readDescribedUnit(afterMultiplier);
  if (measure) return isLengthUnit(measure.unit) ? undefined : { ...measure, quantity: `${number} ${measure.label}` };

  const size = readSize(afterNumber);
  if (size && isMeasureUnit(size.unit))
    return { quantity: `${number} ${size.label}`, unit: undefined, rest: size.rest };
  return /^(?: |$)/.test(afterMultiplier) ? { quantity: number, unit: undefined, rest: afterMultiplier } : undefined;
}
