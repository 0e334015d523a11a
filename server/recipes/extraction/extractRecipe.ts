import { decodeBuffer } from 'encoding-sniffer';
import { maxBy } from 'es-toolkit';
import { DomUtils } from 'htmlparser2';

import { DomainError } from '../../../domain/errors';
import { normalizeLine } from '../../../domain/input/text';
import {
  findServingCount,
  parseIngredientLines,
  parseStepLines,
  type IngredientLine,
} from '../../../domain/recipes/lines';
import {
  isWithinIngredientsLength,
  isWithinStepsLength,
  MAX_LINE_COUNT,
  MAX_SERVINGS,
  MAX_TITLE_LENGTH,
} from '../../../domain/recipes/limits';
import { readJsonLdRecipes } from './jsonLd';
import { fillMissingParts, mergeSources } from './mergeSources';
import { readMicrodataRecipes } from './microdata';
import { parseHtml } from './parseHtml';
import type { PageRecipe } from './types';
import { isCompleteFoodRecipe, readVisibleRecipe } from './visibleRecipe';

interface FetchedPage {
  body: Uint8Array;
  contentType: string;
  url: string;
}

interface ExtractedRecipe {
  title: string;
  servings: number | null;
  ingredients: IngredientLine[];
  steps: string[];
  imageUrl: string | null;
}

// Browsers honor a charset declared anywhere in the head, though the standard asks for the first kilobyte.
const CHARSET_SEARCH_BYTES = 16_384;

function decodePage({ body, contentType }: FetchedPage): string {
  try {
    return decodeBuffer(Buffer.from(body.buffer, body.byteOffset, body.byteLength), {
      transportLayerEncodingLabel: /charset=["']?([\w-]+)/i.exec(contentType)?.[1],
      defaultEncoding: 'utf-8',
      maxBytes: CHARSET_SEARCH_BYTES,
    });
  } catch {
    throw new DomainError(422, 'no_recipe', "The page's character encoding is not supported");
  }
}

/** The first of the most complete recipes, since a page also marks up the recipes that it links to. */
function pickMainRecipe(recipes: PageRecipe[]): PageRecipe | undefined {
  return maxBy(
    recipes,
    ({ title, ingredients, steps }) => [title, ingredients, steps].filter((part) => part.length > 0).length,
  );
}

function findRecipe(html: string): PageRecipe | undefined {
  const document = parseHtml(html);
  const elements = DomUtils.findAll(() => true, document);
  const visible = readVisibleRecipe(document, elements);
  const markupSources = [readJsonLdRecipes, readMicrodataRecipes].flatMap(
    (read) => pickMainRecipe(read(elements)) ?? [],
  );
  const hasMarkupContent = markupSources.some(({ ingredients, steps }) => ingredients.length + steps.length > 0);
  if (!hasMarkupContent && !isCompleteFoodRecipe(visible)) return undefined;
  return markupSources.length > 0 ? mergeSources(markupSources.reduce(fillMissingParts), visible) : visible;
}

/** Reads the recipe on a page, or throws a 422. The server runs it in a worker thread. */
export function extractRecipe(page: FetchedPage): ExtractedRecipe {
  const recipe = findRecipe(decodePage(page));
  if (!recipe) throw new DomainError(422, 'no_recipe', 'The page has no Recipe markup, and no ingredients and method');

  const ingredients = parseIngredientLines(recipe.ingredients);
  const steps = parseStepLines(recipe.steps);
  if (Math.max(ingredients.length, steps.length) > MAX_LINE_COUNT) {
    throw new DomainError(422, 'recipe_too_long', `The recipe has more than ${MAX_LINE_COUNT} ingredients or steps`);
  }
  if (!isWithinIngredientsLength(ingredients) || !isWithinStepsLength(steps)) {
    throw new DomainError(
      422,
      'recipe_text_too_long',
      "The recipe's ingredients or steps are over their total length limit",
    );
  }
  const servings = findServingCount(recipe.yieldText);
  const hasImage = recipe.imageUrl !== '' && URL.canParse(recipe.imageUrl, page.url);
  return {
    title: normalizeLine(recipe.title.slice(0, MAX_TITLE_LENGTH)),
    servings: servings >= 1 && servings <= MAX_SERVINGS ? servings : null,
    ingredients,
    steps,
    imageUrl: hasImage ? new URL(recipe.imageUrl, page.url).href : null,
  };
}
