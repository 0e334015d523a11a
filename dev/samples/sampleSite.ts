import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { memoize } from 'es-toolkit';

import { DomainError } from '../../domain/errors';
import type { FetchedResource, ResourceFetcher } from '../../server/fetcher/resourceFetcher';
import { drawDish, type DishColors } from './drawDish';

export const SAMPLE_SITE_URL = 'https://kitchen.example';

const PAGES_DIRECTORY = path.join(__dirname, 'pages');
const DISHES_BY_PATH = new Map<string, DishColors>([
  ['/lentil-soup.jpg', { table: '#2f6f73', food: '#e08a2b', toppings: ['#f4b34c', '#4f8a3c', '#fff4dc'] }],
  ['/tomato-salad.jpg', { table: '#f0d9a8', food: '#7fb04f', toppings: ['#dc3d2a', '#fffaf0', '#3d2b3a'] }],
  ['/berry-porridge.jpg', { table: '#e9b8b0', food: '#f0dfbd', toppings: ['#c8324f', '#454a8f', '#b9834a'] }],
]);

const getDishImage = memoize(drawDish);

export async function fetchSample(url: string): Promise<FetchedResource> {
  const { pathname } = new URL(url);
  const dish = DISHES_BY_PATH.get(pathname);
  if (dish) return { url, contentType: 'image/jpeg', body: await getDishImage(dish) };
  const fileName = (await readdir(PAGES_DIRECTORY)).find((name) => name === `${path.basename(pathname)}.html`);
  if (!fileName) throw new DomainError(422, 'fetch_bad_status', `The sample site has no page ${pathname}`);
  return { url, contentType: 'text/html', body: await readFile(path.join(PAGES_DIRECTORY, fileName)) };
}

/** Answers for the sample site, so that import can be tried with no internet. Other links go to `fetchResource`. */
export function addSampleSite(fetchResource: ResourceFetcher): ResourceFetcher {
  return (url, options) => (url.startsWith(`${SAMPLE_SITE_URL}/`) ? fetchSample(url) : fetchResource(url, options));
}
