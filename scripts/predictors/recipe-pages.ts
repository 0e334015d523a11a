import { extractRecipe } from '../../server/recipes/extraction/extractRecipe';

export function predictAnswer({ url, html }: { url: string; html: string }) {
  const { title, ingredients, steps } = extractRecipe({
    url,
    body: Buffer.from(html),
    contentType: 'text/html; charset=utf-8',
  });
  return { title, ingredients: ingredients.map(({ text }) => text), steps };
}
