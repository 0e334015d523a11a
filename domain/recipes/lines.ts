import { normalizeLine } from '../input/text';
import type { Ingredient } from './types';

export type IngredientLine = Omit<Ingredient, 'aisle'>;

const BULLET_PATTERN = /^(?:[-–—*] |[•·◦▪●▢□☐✓✔] ?)/;
const STEP_NUMBER_PATTERN = /^(?:(?:step|étape|schritt|paso|passo|stap) \d+(?: ?[.:)–-])?|\d+[.)])(?: |$)/i;
const MAX_HEADING_LENGTH = 80;

function stripBullet(line: string): string {
  return normalizeLine(line).replace(BULLET_PATTERN, '');
}

/** Drops blank lines, and the bullets and numbers that the app draws itself. */
export function parseStepLines(lines: string[]): string[] {
  return lines.map((line) => stripBullet(line).replace(STEP_NUMBER_PATTERN, '')).filter(Boolean);
}

export function isGroupHeading(line: string): boolean {
  return line.length <= MAX_HEADING_LENGTH && /^\p{L}.*:$/u.test(line);
}

/** Drops blank lines and bullets. A line such as "For the sauce:" becomes the heading of the next ingredient. */
export function parseIngredientLines(lines: string[]): IngredientLine[] {
  const texts = lines.map(stripBullet).filter(Boolean);
  const ingredients: IngredientLine[] = [];
  for (const text of texts) {
    const previous = ingredients.at(-1);
    if (previous && isGroupHeading(previous.text) && !isGroupHeading(text)) {
      ingredients.splice(-1, 1, { text, heading: previous.text.slice(0, -1).trim() });
    } else {
      ingredients.push({ text });
    }
  }
  return ingredients;
}

/** The inverse of `parseIngredientLines`. */
export function formatIngredientLines(ingredients: IngredientLine[]): string[] {
  return ingredients.flatMap(({ text, heading }) => (heading ? [`${heading}:`, text] : text));
}

/** The first number in text such as "Serves 4-6". Zero when there is none, or when it is a fraction. */
export function findServingCount(text: string): number {
  const [, whole = '0', fraction] =
    /(^-\d+|\d+)([.,](?:\d?[1-9]|\d{3})|(?: \d)?[/⁄])?/.exec(normalizeLine(text).normalize('NFKC')) ?? [];
  return fraction ? 0 : Number(whole);
}
