import { normalizeLine } from '../input/text';
import { isKnownProduct } from './aisles';
import { removeBracketedNotes, removePreparation } from './ingredientName';
import { readLeadingQuantity, readUnit, removeUnitAdjective } from './leadingQuantity';
import { scaleAmount, TERM_SEPARATOR } from './quantity';
import { isMeasureUnit } from './units';

export interface ItemLine {
  name: string;
  quantity: string | null;
}

/** Longer text is prose rather than an item, and is not parsed. */
const MAX_PARSED_LENGTH = 500;
const MAX_BARE_TRAILING_COUNT = 48;

const LIST_MARKER = /^(?:(?:[-–—*+>•◦▪▫■□▢●○‣⁃·☐☑☒✓✔✅]\ufe0f?|\[[ x]?\]|\d{1,3}[.)](?= )) ?){1,3}/i;
const APPROXIMATION =
  /^(?:about|approx\.?|approximately|around|roughly|scant|heaping|generous|environ|ca\.|etwa|~) ?(?=[\d¼-¾⅐-⅞])/i;
/** A comma before a digit may be a decimal separator. */
const ITEM_SEPARATOR = /,(?!\d)(?: (?:and|et|und) )?|;/;
const PARTITIVE = /^(?:of (?:an? |the )?|de |d['’])/i;
const TRAILING_SEPARATOR = /[,:] | [-–—] | \(| [x×] ?(?=\d)|×| /gi;
/** What joins an amount to the same amount in other units, as in "150g/5oz". */
const EQUIVALENT_JOINER = /^ ?\/ ?/;
/** What joins an amount to a further one, as in "1 cup plus 2 tbsp" and "1 lb 2 oz". */
const ADDITION_JOINER = /^,? (?:(?:plus|and|\+) )?(?=[\d¼-¾⅐-⅞])/i;
const FRUIT_PART =
  /^(?:(?:finely|freshly|grated|pared|the|le) ){0,3}(?:juice|zest|rind|peel|skin|seeds|leaves|jus|zeste|saft|abrieb)(?: (?:and|&|et|und) (?:\w+ ){0,2}?\w+)? (?:of |from |de |d['’]|von )/i;
const UNCOUNTED_UNIT =
  /^(?:(?:small|large|big|good|generous|(?:a )?few|several|(?:a )?couple(?: of)?) )?(?=(?:pinch|dash|handful|bunch|splash|knob|sprig|wedge|drizzle|drop|pincée|prise)(?:e?s)? )/i;
const TRAILING_UNIT = /^(.+) (cloves?|sprigs?|stalks?|ribs?|sticks?|slices?|rashers?|bulbs?|wedges?|spears?)$/i;
const NAME_ENDING_IN_UNIT =
  /(?:whole|ground) cloves?$|(?:short|back|spare|pork|beef|prime) ribs?$|(?:fish|crab|bread) sticks?$|potato wedges$/i;

function readJoinedMeasure(text: string, joiner: RegExp) {
  const joinerText = joiner.exec(text)?.[0];
  const measure = joinerText ? readLeadingQuantity(text.slice(joinerText.length)) : undefined;
  return measure?.unit ? { ...measure, joinerText } : undefined;
}

function splitLeadingQuantity(line: string): ItemLine | undefined {
  const first = readLeadingQuantity(line.replace(APPROXIMATION, '').replace(/^[x×](?=\d+ )/i, ''));
  if (!first) return undefined;
  const terms = [first.quantity];
  let { rest } = first;
  let isEquivalent = false;
  while (first.unit) {
    const equivalent = readJoinedMeasure(rest, EQUIVALENT_JOINER);
    const next = equivalent ?? readJoinedMeasure(rest, ADDITION_JOINER);
    if (!next) break;
    isEquivalent ||= equivalent !== undefined;
    if (!isEquivalent) terms.push(next.quantity);
    rest = next.rest;
  }
  const bracketed = first.unit && readJoinedMeasure(rest, /^ \(/);
  if (bracketed?.rest.startsWith(')')) rest = bracketed.rest.slice(1);

  // In "6 rolls" and "4 cloves, ground", the word that looks like a unit is the item.
  const isUnitTheItem = first.unit && !isMeasureUnit(first.unit) && /^(?:,|$)/.test(rest);
  const [, count, words] = /^([\d¼-¾⅐-⅞/-]+) (\D+)$/.exec(line) ?? [];
  if (isUnitTheItem && count && words) return { name: words, quantity: count };

  const name = rest.replace(/^[,:]? (?:[-–—] )?/, '');
  return name
    ? { name: first.unit ? name.replace(PARTITIVE, '') : name, quantity: terms.join(TERM_SEPARATOR) }
    : undefined;
}

/** A bare number after a name, as in "omega 3" and "nappies size 4", is a count only after a known product. */
function splitTrailingQuantity(line: string): ItemLine | undefined {
  for (const { 0: separator, index } of line.matchAll(TRAILING_SEPARATOR)) {
    const name = line.slice(0, index);
    const tail = line.slice(index + separator.length);
    const trailing = readLeadingQuantity(separator === ' (' ? tail.replace(/\)$/, '') : tail);
    if (!name || trailing?.rest !== '') continue;
    const isBareNumber = separator === ' ' && !trailing.unit && !/[x×]/i.test(tail);
    const isCount = !isBareNumber || (Number(tail) <= MAX_BARE_TRAILING_COUNT && isKnownProduct(name));
    if (isCount) return { name, quantity: trailing.quantity };
  }
  return undefined;
}

function splitQuantity(line: string): ItemLine {
  const item = line.length <= MAX_PARSED_LENGTH && (splitLeadingQuantity(line) ?? splitTrailingQuantity(line));
  return item || { name: line, quantity: null };
}

function removeListMarker(text: string): string {
  return normalizeLine(text).replace(LIST_MARKER, '');
}

/** Splits a typed line into name and quantity. The name keeps every other word. */
export function parseItemLine(text: string): ItemLine {
  return splitQuantity(removeListMarker(text));
}

/** Commas separate items only in a line that names two known products, so "milk, the blue one" stays whole. */
function parseSeparatedItems(line: string): ItemLine[] {
  const items = line.length <= MAX_PARSED_LENGTH ? line.split(ITEM_SEPARATOR).map(parseItemLine) : [];
  const isList =
    items.length > 1 &&
    items.filter(({ name }) => isKnownProduct(name)).length > 1 &&
    items.every(({ name }) => readLeadingQuantity(name)?.rest !== '');
  return isList ? items : [parseItemLine(line)];
}

/** Parses pasted text, with items on their own lines or between commas. Blank lines and bare bullets are skipped. */
export function parseItemLines(text: string): ItemLine[] {
  return text
    .split(/[\n\r\u2028\u2029]/)
    .flatMap(parseSeparatedItems)
    .filter(({ name }) => name !== '');
}

/** Moves a unit that has no number before it into the quantity: "pinch of salt", "2 garlic cloves". */
function extractUnit({ name, quantity }: ItemLine): ItemLine {
  const leading = quantity === null && UNCOUNTED_UNIT.test(name) && readUnit(name.replace(UNCOUNTED_UNIT, ''));
  if (leading) {
    return {
      name: removePreparation(leading.rest.trim().replace(PARTITIVE, '')),
      quantity: leading.label.toLowerCase(),
    };
  }
  const [, product, label] = TRAILING_UNIT.exec(name) ?? [];
  const isPlainCount = quantity !== null && /[\d¼-¾⅐-⅞]$/.test(quantity);
  return product && isPlainCount && !NAME_ENDING_IN_UNIT.test(name)
    ? { name: product, quantity: `${quantity} ${label}` }
    : { name, quantity };
}

/** Turns a recipe line into what one buys, without its preparation. A line that cannot be parsed comes back whole. */
export function parseIngredientLine(text: string): ItemLine {
  const line = removeListMarker(text);
  const wholeLine = { name: line || normalizeLine(text), quantity: null };
  if (line.length > MAX_PARSED_LENGTH) return wholeLine;
  const ingredient = line
    .replace(/^optional:? /i, '')
    .replace(FRUIT_PART, '')
    .replace(/ or (?:more|so|less)(?= )/i, '');
  const { name, quantity } = splitQuantity(ingredient);
  const words = removeBracketedNotes(name).trim();
  const item = extractUnit({
    name: removePreparation(quantity ? words.replace(PARTITIVE, '') : words),
    quantity: quantity && removeUnitAdjective(quantity),
  });
  return item.name ? item : wholeLine;
}

function scaleLeadingQuantity(line: string, factor: number): string | undefined {
  const first = readLeadingQuantity(line);
  if (!first) return undefined;
  let scaledText = scaleAmount(first.quantity, factor);
  let { rest } = first;
  while (first.unit) {
    const next =
      readJoinedMeasure(rest, EQUIVALENT_JOINER) ??
      readJoinedMeasure(rest, ADDITION_JOINER) ??
      // A bracket after a weight or a volume repeats the total. After a container it gives the size of one.
      (isMeasureUnit(first.unit) && !/\beach\b/i.test(rest) && readJoinedMeasure(rest, /^[^(]*\((?:about )?/i));
    if (!next) break;
    scaledText += next.joinerText + scaleAmount(next.quantity, factor);
    rest = next.rest;
  }
  return scaledText + rest;
}

/** Multiplies the amounts in a recipe line. Can sizes, percentages and the other words stay as they are. */
export function scaleItemLine(text: string, factor: number): string {
  const line = removeListMarker(text);
  if (factor === 1 || line.length > MAX_PARSED_LENGTH) return text;
  const prefix = (APPROXIMATION.exec(line) ?? FRUIT_PART.exec(line))?.[0] ?? '';
  const scaledText = scaleLeadingQuantity(line.slice(prefix.length), factor);
  if (scaledText) return prefix + scaledText;
  const trailing = splitTrailingQuantity(line);
  return trailing?.quantity ? `${trailing.name}, ${scaleAmount(trailing.quantity, factor)}` : text;
}
