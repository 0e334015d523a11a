import { randomUUID } from 'node:crypto';

import { parseIngredientLines } from '../../domain/recipes/lines';
import { saveImportedRecipe } from '../../lib/recipes/saveImportedRecipe';
import { extractRecipe } from '../../server/recipes/extraction/extractRecipe';
import { fetchSample, SAMPLE_SITE_URL } from '../samples/sampleSite';
import type { DemoFamily } from './family';

const IMPORTED_PAGES = ['tomato-salad', 'berry-porridge'];

const MANUAL_RECIPES = [
  {
    title: 'Sunday pancakes',
    servings: 4,
    lines: [
      '2 ½ cups flour, sifted',
      '2 tsp baking powder',
      '2 eggs',
      '2 cups milk',
      'To serve:',
      '2 bananas, sliced',
      'Maple syrup',
    ],
    steps: [
      'Whisk the flour and baking powder with the eggs and milk, then let the batter rest for 10 minutes.',
      'Cook a ladleful at a time in a hot pan. Flip each pancake when its bubbles stay open.',
      'Stack them up with the bananas and syrup.',
    ],
  },
  {
    title: 'Lemon chicken with crispy potatoes',
    servings: 4,
    lines: [
      '8 chicken thighs',
      '750 g potatoes, quartered',
      '2 lemons',
      '4 cloves garlic, crushed',
      '3 tbsp olive oil',
    ],
    steps: [
      'Heat the oven to 200 °C.',
      'Toss everything in a roasting tin, and turn the chicken skin side up.',
      'Roast for 45 minutes, shaking the tin once.',
    ],
  },
  {
    title: 'Black bean tacos',
    servings: 3,
    lines: ['1 (14 ounce) can black beans, drained', '6 tortillas', '1 avocado', '1 lime', '100 g cheddar, grated'],
    steps: ['Warm the beans, and mash the avocado with the lime juice.', 'Let everyone fill their own tortillas.'],
  },
  {
    title: "Grandma's apple crumble",
    servings: null,
    lines: [
      '6 apples, peeled and sliced',
      'For the topping:',
      '200 g flour',
      '125 g butter, cold',
      '100 g brown sugar',
    ],
    steps: [
      'Rub the butter into the flour and sugar.',
      'Scatter it over the apples, and bake at 180 °C for 40 minutes.',
    ],
  },
];

export async function seedDemoRecipes({ owner }: DemoFamily): Promise<void> {
  await owner.applyOps(
    MANUAL_RECIPES.map(({ lines, ...recipe }) => ({
      table: 'recipes',
      op: 'insert',
      payload: { ...recipe, id: randomUUID(), ingredients: parseIngredientLines(lines) },
    })),
  );
  for (const pageName of IMPORTED_PAGES) {
    const url = `${SAMPLE_SITE_URL}/${pageName}`;
    const { imageUrl, ...fields } = extractRecipe(await fetchSample(url));
    const image = imageUrl && (await fetchSample(imageUrl)).body.toString('base64');
    await saveImportedRecipe(
      { api: owner.api, householdId: owner.householdId, createId: randomUUID },
      { id: randomUUID(), fields: { ...fields, source_url: url }, image },
    );
  }
}
