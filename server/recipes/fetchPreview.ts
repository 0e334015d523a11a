import path from 'node:path';

import { DomainError } from '../../domain/errors';
import { assignAisles } from '../../domain/recipes/ingredients';
import type { RecipePreview } from '../../domain/recipes/types';
import type { ResourceFetcher } from '../fetcher/resourceFetcher';
import { shrinkImage } from '../media/shrinkImage';
import { createWorkerFunction } from '../workers/workerFunction';
import type { extractRecipe } from './extraction/extractRecipe';

const PAGE_OPTIONS = {
  accept: 'text/html,application/xhtml+xml,*/*;q=0.1',
  contentTypePattern: /^(text\/html|application\/xhtml)/i,
};
const IMAGE_ACCEPT_HEADER = 'image/jpeg,image/webp,image/png,image/*;q=0.5';
const IMAGE_TIMEOUT_MS = 4000;
// The app stops waiting after 15 s, and a recipe without its image is better than none.
const PREVIEW_DEADLINE_MS = 12_000;

const extractRecipeInWorker = createWorkerFunction<typeof extractRecipe>({
  modulePath: path.join(__dirname, 'extraction', 'extractRecipe.ts'),
  exportName: 'extractRecipe',
});

async function fetchImage(fetchResource: ResourceFetcher, url: string, timeoutMs: number): Promise<string | null> {
  try {
    const { body } = await fetchResource(url, { accept: IMAGE_ACCEPT_HEADER, timeoutMs });
    return (await shrinkImage(body)).toString('base64');
  } catch (error) {
    if (error instanceof DomainError) return null;
    throw error;
  }
}

export async function fetchPreview(fetchResource: ResourceFetcher, url: string): Promise<RecipePreview> {
  const deadlineMs = Date.now() + PREVIEW_DEADLINE_MS;
  const { imageUrl, ingredients, ...recipe } = await extractRecipeInWorker(await fetchResource(url, PAGE_OPTIONS));
  const imageTimeoutMs = Math.min(IMAGE_TIMEOUT_MS, deadlineMs - Date.now());
  const image = imageUrl && imageTimeoutMs > 0 ? await fetchImage(fetchResource, imageUrl, imageTimeoutMs) : null;
  return { ...recipe, ingredients: assignAisles(ingredients), source_url: url, image };
}
