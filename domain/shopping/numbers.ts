import { numericQuantity } from 'numeric-quantity';

const FRACTION = String.raw`(?:[¼-¾⅐-⅞]|\d{1,2}[/⁄][1-9]\d?(?!\d))`;
const DECIMAL = String.raw`(?:[1-9]\d{0,2}(?:,\d{3}){1,2}(?:\.\d{1,6})?(?!\d)|\d{1,2} 000(?= ?(?:g|ml)\b)|\d{1,9}(?:[.,]\d{1,9})?|\.\d{1,6})`;
const NUMBER = String.raw`(?:\d{1,4}(?: and |[ -])${FRACTION}|\d{0,4}[¼-¾⅐-⅞]|${FRACTION}|${DECIMAL})`;

/** The source of a pattern for a number or a range. It captures the two ends. */
export const RANGE_SOURCE = String.raw`(${NUMBER})(?:(?: ?[-–—] ?|-? (?:to|or|à|ou|bis|oder) )(${NUMBER}))?`;

const FRACTION_GLYPHS = [...'½⅓⅔¼¾⅛⅜⅝⅞⅙⅚'];

/**
 * A separator before exactly three digits is ambiguous, so the unit decides: nobody buys 1,250 kilograms
 * or weighs 1.250 grams. With any other unit, a comma groups thousands and a point does not.
 */
function hasThousandsSeparator(text: string, unitId = ''): boolean {
  if (!/^[1-9]\d{0,2}(?:[. ]\d{3}|(?:,\d{3})+(?:\.\d+)?)$/.test(text)) return false;
  if (['kilogram', 'liter'].includes(unitId)) return false;
  return ['gram', 'milliliter'].includes(unitId) || text.includes(',');
}

/** Reads one end of a `RANGE_SOURCE` match. */
export function parseNumber(text: string, unitId?: string): number {
  const plainText = hasThousandsSeparator(text, unitId)
    ? text.replace(text.includes(',') ? /,/g : /[. ]/, '')
    : text.replace(',', '.').replace(/ and |-/i, ' ');
  return numericQuantity(plainText, { round: false });
}

export function hasFraction(text: string): boolean {
  return /[¼-¾⅐-⅞/⁄]/.test(text);
}

export function formatDecimal(value: number, maxDecimalCount: number): string {
  return String(Number(value.toFixed(maxDecimalCount)) || Number(value.toPrecision(1)));
}

/** Writes 1.5 as "1 ½". Returns undefined for a value that is no kitchen fraction. */
export function formatFraction(value: number): string | undefined {
  const wholePart = Math.floor(value);
  const glyph = FRACTION_GLYPHS.find((candidate) => Math.abs(wholePart + parseNumber(candidate) - value) < 0.002);
  return glyph && wholePart > 0 ? `${wholePart} ${glyph}` : glyph;
}
