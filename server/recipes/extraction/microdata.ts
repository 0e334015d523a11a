import { isTag, type Element } from 'domhandler';

import { listTexts, splitMarkupText } from './textLines';
import type { PageRecipe } from './types';

/** The outermost elements that carry one of `names`, leaving out the properties of nested items. */
function findProperties(scope: Element, ...names: string[]): Element[] {
  return scope.children.filter(isTag).flatMap((child) => {
    if (child.attribs.itemprop?.split(/\s+/).some((name) => names.includes(name))) return [child];
    return 'itemscope' in child.attribs ? [] : findProperties(child, ...names);
  });
}

function readLines(element: Element): string[] {
  const { content } = element.attribs;
  return content ? splitMarkupText(content) : listTexts(element);
}

function readText(element: Element | undefined): string {
  return element ? readLines(element).join(' ') : '';
}

function readSteps(element: Element): string[] {
  const parts = findProperties(element, 'itemListElement', 'text');
  return parts.length > 0 ? parts.flatMap(readSteps) : readLines(element);
}

function readImageUrl(element: Element | undefined): string {
  if (!element) return '';
  const { content, href, src, 'data-src': lazySource } = element.attribs;
  return content ?? href ?? lazySource ?? src ?? readImageUrl(findProperties(element, 'url', 'contentUrl')[0]);
}

function readRecipeScope(scope: Element): PageRecipe {
  const ingredients = findProperties(scope, 'recipeIngredient', 'ingredients');
  return {
    title: readText(findProperties(scope, 'name')[0]),
    yieldText: readText(findProperties(scope, 'recipeYield')[0]),
    ingredients: ingredients.length === 1 ? ingredients.flatMap(readLines) : ingredients.map(readText).filter(Boolean),
    steps: findProperties(scope, 'recipeInstructions').flatMap(readSteps),
    imageUrl: readImageUrl(findProperties(scope, 'image')[0]),
  };
}

export function readMicrodataRecipes(elements: Element[]): PageRecipe[] {
  return elements.filter(({ attribs }) => /\/recipe\b/i.test(attribs.itemtype ?? '')).map(readRecipeScope);
}
