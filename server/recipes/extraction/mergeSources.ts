import { isGroupHeading } from '../../../domain/recipes/lines';
import { hasAmount, startsWithAmount } from './amounts';
import type { PageRecipe } from './types';

function listWords(line: string): string[] {
  return line.toLowerCase().match(/\p{L}+/gu) ?? [];
}

function listLineKeys(lines: string[]): string[] {
  return lines.filter((line) => !isGroupHeading(line)).map((line) => listWords(line).join(''));
}

/** The lines that `visible` has after repeating all of `markup`. */
function listExtraLines(markup: string[], visible: string[]): string[] {
  const visibleKeys = listLineKeys(visible);
  const markupKeys = listLineKeys(markup);
  const isPrefix = markupKeys.every((key, index) => key === visibleKeys[index]);
  return isPrefix ? visible.filter((line) => !isGroupHeading(line)).slice(markupKeys.length) : [];
}

/** Whether the markup holds only the first of several groups of ingredients. */
function isTruncated(markup: string[], visible: string[]): boolean {
  const extraLines = listExtraLines(markup, visible);
  // A page may repeat the whole list in other units, or for another screen size.
  const knownNames = new Set(markup.map((line) => listWords(line).at(-1)));
  const newLines = extraLines.filter((line) => startsWithAmount(line) && !knownNames.has(listWords(line).at(-1)));
  return newLines.length >= Math.max(2, extraLines.length / 3);
}

/** Whether the markup names the ingredients and leaves their amounts to the page. */
function lacksAmounts(markup: string[], visible: string[]): boolean {
  const amountCount = markup.filter(hasAmount).length;
  return amountCount <= markup.length / 4 && visible.filter(hasAmount).length >= 2 * amountCount + 2;
}

/** Whether the markup lists each amount and its name as two entries. */
function hasSplitLines(markup: string[], visible: string[]): boolean {
  const hasSameText = listLineKeys(markup).join('') === listLineKeys(visible).join('');
  return hasSameText && markup.filter(startsWithAmount).length <= visible.length && visible.length < markup.length;
}

export function fillMissingParts(recipe: PageRecipe, fallback: PageRecipe): PageRecipe {
  return {
    title: recipe.title || fallback.title,
    yieldText: recipe.yieldText || fallback.yieldText,
    ingredients: recipe.ingredients.length > 0 ? recipe.ingredients : fallback.ingredients,
    steps: recipe.steps.length > 0 ? recipe.steps : fallback.steps,
    imageUrl: recipe.imageUrl || fallback.imageUrl,
  };
}

/** Trusts the markup, except where the visible text shows it to be incomplete. */
export function mergeSources(markup: PageRecipe, visible: PageRecipe): PageRecipe {
  const recipe = fillMissingParts(markup, visible);
  const checks = [isTruncated, lacksAmounts, hasSplitLines];
  if (!checks.some((isIncomplete) => isIncomplete(markup.ingredients, visible.ingredients))) return recipe;
  const hasMoreSteps = listExtraLines(markup.steps, visible.steps).length > 0;
  return { ...recipe, ingredients: visible.ingredients, steps: hasMoreSteps ? visible.steps : recipe.steps };
}
