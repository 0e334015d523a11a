import { sumBy } from 'es-toolkit';

export const MAX_TITLE_LENGTH = 200;
export const MAX_SERVINGS = 999;
/** Of ingredients, and of steps. */
export const MAX_LINE_COUNT = 200;
/** Totals in characters, which keep the largest recipe well within one entry of a phone's storage. */
export const MAX_INGREDIENTS_LENGTH = 50_000;
export const MAX_STEPS_LENGTH = 100_000;

export function isWithinIngredientsLength(ingredients: { text: string; heading?: string }[]): boolean {
  return sumBy(ingredients, ({ text, heading = '' }) => text.length + heading.length) <= MAX_INGREDIENTS_LENGTH;
}

export function isWithinStepsLength(steps: string[]): boolean {
  return sumBy(steps, (step) => step.length) <= MAX_STEPS_LENGTH;
}
