import { buildInsert, buildUpdate } from '../support/ops';
import { buildRecipe } from '../support/recipes';
import { expect, test } from './support/fixtures';
import { openRecipe, startNewRecipe } from './support/recipeFlows';

const LINES = ['2 cups flour, sifted', '3 eggs', '1 cup milk', '2 bananas, sliced'];

async function readList(user) {
  const items = (await user.readRows()).find('shopping_items', {}).filter((item) => item.deleted_at === null);
  return items.map(({ name, quantity }) => `${name}: ${quantity}`).sort();
}

const readRecipes = async (user) => (await user.pull()).rows.recipes;

async function openPancakes(openPhone, { owner }, user = owner) {
  const recipe = buildRecipe({ lines: LINES, servings: 4, steps: ['Whisk.', 'Fry.'] });
  await owner.applyOps([recipe, buildInsert('shopping_items', { name: 'Eggs', quantity: '6' })]);
  const phone = await openPhone({ user });
  await openRecipe(phone, 'Pancakes');
  return { phone, recipeId: recipe.payload.id };
}

test('acceptance 8: four ingredients add three items and merge into the fourth', async ({ family, openPhone }) => {
  const { phone } = await openPancakes(openPhone, family);
  await phone.getButton('Add to shopping list').dblclick();

  await expect(phone.getText('On the list')).toHaveCount(4);
  await expect.poll(() => readList(family.adult)).toEqual(['Eggs: 9', 'bananas: 2', 'flour: 2 cups', 'milk: 1 cup']);
});

test('one Undo takes the whole recipe off the list', async ({ family, openPhone }) => {
  const { phone } = await openPancakes(openPhone, family);
  await phone.getButton('Add to shopping list').click();
  await phone.getButton('Undo').click();

  await expect(phone.getText('On the list')).toHaveCount(1);
  await expect.poll(() => readList(family.adult)).toEqual(['Eggs: 6']);
});

test('only the ticked ingredients are added, at the chosen servings', async ({ family, openPhone }) => {
  const { phone } = await openPancakes(openPhone, family);
  await phone.getButton('Decrease amount').click();
  await phone.getButton('Decrease amount').click();
  await phone.getButton('Select none').click();
  await phone.page.getByRole('checkbox', { name: '1 cup flour, sifted' }).click();
  await phone.getButton('Add to shopping list').click();

  await expect.poll(() => readList(family.adult)).toEqual(['Eggs: 6', 'flour: 1 cup']);
});

test('a child can add ingredients to the list, and has no way to edit', async ({ family, openPhone }) => {
  const { phone } = await openPancakes(openPhone, family, family.child);
  await phone.getButton('Add to shopping list').click();

  await expect.poll(() => readList(family.adult)).toHaveLength(4);
  await expect(phone.page.getByLabel(/^(Edit|New) recipe$/)).toHaveCount(0);
});

test('a recipe typed offline reaches the household', async ({ family, openPhone }) => {
  const phone = await openPhone({ user: family.owner });
  await startNewRecipe(phone, 'Manual');
  phone.network.setMode('offline');
  await phone.getField('Title').fill('Toast');
  await phone.getField('Ingredients').fill('- 2 slices bread\n\n- butter');
  await phone.getButton('Save').click();
  await expect(phone.getButton('Toast')).toBeVisible();
  phone.network.setMode('online');

  await expect
    .poll(() => readRecipes(family.adult))
    .toMatchObject([
      { title: 'Toast', imported: false, ingredients: [{ text: '2 slices bread' }, { text: 'butter' }] },
    ]);
});

test("an edit keeps another phone's change to a different field", async ({ family, openPhone }) => {
  const { phone, recipeId } = await openPancakes(openPhone, family);
  await phone.getButton('Edit recipe').click();
  await phone.getField('Title').fill('Crêpes');
  await family.adult.applyOps([buildUpdate('recipes', recipeId, { ingredients: [{ text: '1 egg' }] })]);
  await phone.getButton('Save').click();

  await expect
    .poll(() => readRecipes(family.adult))
    .toMatchObject([{ title: 'Crêpes', ingredients: [{ text: '1 egg' }] }]);
});

test('deleting returns to the list, where Undo brings the recipe back', async ({ family, openPhone }) => {
  const { phone } = await openPancakes(openPhone, family);
  await phone.getButton('Edit recipe').click();
  await phone.getButton('Delete').click();
  await phone.page.getByRole('dialog', { name: 'Delete this recipe?' }).getByRole('button', { name: 'Delete' }).click();
  await expect(phone.getText('No recipes yet')).toBeVisible();
  await phone.getButton('Undo').click();

  await expect(phone.getButton('Pancakes')).toBeVisible();
});

test('search finds a recipe by an ingredient, ignoring accents', async ({ family, openPhone }) => {
  await family.owner.applyOps([buildRecipe(), buildRecipe({ title: 'Nachos', lines: ['2 jalapeños'] })]);
  const phone = await openPhone({ user: family.owner });
  await phone.openTab('Recipes');
  await phone.getField('Search recipes').fill(' JALAPENO');

  await expect(phone.getButton('Pancakes')).toBeHidden();
  await expect(phone.getButton('Nachos')).toBeVisible();
});

test('the screen stays awake only while a recipe is open', async ({ family, openPhone }) => {
  await family.owner.applyOps([buildRecipe()]);
  const phone = await openPhone({ user: family.owner });
  await phone.page.evaluate(() => {
    navigator.wakeLock.request = async () => {
      window.isAwake = true;
      return { release: () => (window.isAwake = false) };
    };
  });
  const readIsAwake = () => phone.page.evaluate(() => window.isAwake);

  await openRecipe(phone, 'Pancakes');
  await expect.poll(readIsAwake).toBe(true);
  await phone.getButton('Back').click();
  await expect.poll(readIsAwake).toBe(false);
});
