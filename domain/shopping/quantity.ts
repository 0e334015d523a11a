import { memoize, sortBy, sumBy } from 'es-toolkit';

import { replaceNumberWord } from './leadingQuantity';
import { getNameKey } from './names';
import { formatDecimal, formatFraction, hasFraction, parseNumber, RANGE_SOURCE } from './numbers';
import { findUnit, getConversion, type Unit } from './units';

/** A number or a range, and what it counts. */
interface Amount {
  min: number;
  max: number;
  /** The text after the number, as in "cups" or "(14 ounce) cans". Empty for a plain count. */
  label: string;
  unit: Unit | undefined;
  usesFractions: boolean;
}

/** The stored term for an add with no quantity, once it is merged with one that has. Screens translate it. */
export const UNSPECIFIED_TERM = 'some';
export const TERM_SEPARATOR = ' + ';

const AMOUNT_PATTERN = new RegExp(String.raw`^(?:[x×] ?)?${RANGE_SOURCE}(?![\d.,/%-])(?: ?[x×]$)? ?(.*)$`, 'i');

/** The units that a metric total may be written in, besides those that people used. */
const METRIC_LABELS_BY_BASE_ID = new Map([
  ['gram', ['kg', 'g']],
  ['milliliter', ['l', 'ml']],
]);

/** Returns undefined for text that does not start with a number, such as "to taste". */
export function parseAmount(text: string): Amount | undefined {
  const [, minText, maxText = minText, label = ''] = AMOUNT_PATTERN.exec(text) ?? [];
  if (!minText || !maxText) return undefined;
  const unit = label ? findUnit(label) : undefined;
  const [min, max] = [parseNumber(minText, unit?.id), parseNumber(maxText, unit?.id)];
  return min <= max ? { min, max, label, unit, usesFractions: hasFraction(minText + maxText) } : undefined;
}

function listMetricLabels(unit: Unit | undefined): string[] {
  return (unit && METRIC_LABELS_BY_BASE_ID.get(getConversion(unit).baseId)) ?? [];
}

function inflectLabel(label: string, value: number): string {
  const unitText = findUnit(label) ? label : label.slice(label.lastIndexOf(' ') + 1);
  const unit = findUnit(unitText);
  if (!unit || unit.singular === unit.plural) return label;
  return label.slice(0, -unitText.length) + (value > 1.001 ? unit.plural : unit.singular);
}

function formatAmount({ min, max, label, unit, usesFractions }: Amount): string {
  const isMetric = listMetricLabels(unit).length > 0;
  // Three decimals of a gram or a milliliter would read back as thousands.
  const maxDecimalCount = isMetric && getFactor(unit) === 1 ? 2 : 3;
  const formatValue = (value: number) =>
    (usesFractions && !isMetric && formatFraction(value)) || formatDecimal(value, maxDecimalCount);
  const range = min === max ? formatValue(min) : `${formatValue(min)}-${formatValue(max)}`;
  return label ? `${range} ${inflectLabel(label, max)}` : range;
}

function getFactor(unit: Unit | undefined): number {
  return unit ? getConversion(unit).factor : 1;
}

/** Adds like amounts, in the largest unit that gives at least 1 and needs no rounding. */
function sumAmounts(amounts: Amount[]): Amount | undefined {
  const baseMin = sumBy(amounts, ({ min, unit }) => min * getFactor(unit));
  const baseMax = sumBy(amounts, ({ max, unit }) => max * getFactor(unit));
  const usesFractions = amounts.some((amount) => amount.usesFractions);
  const labels = new Set([...amounts.map(({ label }) => label), ...listMetricLabels(amounts[0]?.unit)]);
  const candidates = [...labels].map((label) => {
    const unit = findUnit(label);
    return { min: baseMin / getFactor(unit), max: baseMax / getFactor(unit), label, unit, usesFractions };
  });
  const isExact = (value: number) => Math.abs(value - Number(value.toFixed(2))) < 1e-9;
  const totals = sortBy(candidates, ['max']);
  return totals.find(({ min, max }) => min >= 1 && isExact(min) && isExact(max)) ?? totals.at(-1);
}

/** Terms with equal keys are alike: amounts that add up, or the same words. */
function getTermKey(text: string, amount: Amount | undefined): string {
  if (!amount) return `text ${getNameKey(text)}`;
  if (amount.unit) return `unit ${getConversion(amount.unit).baseId}`;
  const words = amount.label.match(/\d+|[^\d\s().-]+/g) ?? [];
  return `count ${words.map((word) => findUnit(word)?.id ?? getNameKey(word)).join(' ')}`;
}

/** Like units add up, and unlike ones stay side by side. Null stands for an add with no quantity. */
export function mergeQuantities(quantities: (string | null)[]): string | null {
  if (quantities.length <= 1) return quantities[0] ?? null;
  const groups = new Map<string, { text: string; amounts: Amount[] }>();
  const texts = quantities.flatMap((quantity) => (quantity ?? UNSPECIFIED_TERM).split(TERM_SEPARATOR));
  const parseTerm = memoize((text: string) => {
    // "bunch" and "a bunch" are one bunch each, and must not collapse as the same words would.
    const amount = parseAmount(text) ?? parseAmount(findUnit(text) ? `1 ${text}` : replaceNumberWord(text));
    return { amount, key: getTermKey(text, amount) };
  });
  for (const text of texts.filter((term) => term !== UNSPECIFIED_TERM)) {
    const { amount, key } = parseTerm(text);
    const group = groups.get(key) ?? { text, amounts: [] };
    if (amount) group.amounts.push(amount);
    groups.set(key, group);
  }
  if (groups.size === 0) return null;

  const terms = [...groups.values()].map(({ text, amounts }) => {
    const total = amounts.length > 1 ? sumAmounts(amounts) : undefined;
    return total ? formatAmount(total) : text;
  });
  if (texts.includes(UNSPECIFIED_TERM)) terms.push(UNSPECIFIED_TERM);
  return terms.join(TERM_SEPARATOR);
}

/** Multiplies one amount, such as "2 ½ cups". Any other text comes back as it is. */
export function scaleAmount(text: string, factor: number): string {
  const amount = parseAmount(text);
  if (!amount || factor === 1) return text;
  return formatAmount({ ...amount, min: amount.min * factor, max: amount.max * factor, usesFractions: true });
}
