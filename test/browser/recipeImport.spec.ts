import { SAMPLE_SITE_URL } from '../../dev/samples/sampleSite';
import { buildInsert } from '../support/ops';
import { buildImports } from '../support/recipes';
import { expect, test } from './support/fixtures';
import { signIn } from './support/flows';
import { importLink, SOUP_URL, startNewRecipe } from './support/recipeFlows';

const PROMPT_TITLE = "You've used this month's free imports";

async function readImports(user) {
  const { recipes = [], import_quotas: quotas } = (await user.pull()).rows;
  return { soups: recipes.filter((recipe) => recipe.source_url !== null), importCount: quotas?.[0].count ?? 0 };
}

test('acceptance 7: a sixth import shows the premium prompt and saves nothing', async ({ family, openPhone }) => {
  await family.owner.applyOps(buildImports(5));
  const phone = await openPhone({ user: family.owner });
  await startNewRecipe(phone, 'Import from link');

  await expect(phone.getText(PROMPT_TITLE)).toBeVisible();
  expect(await readImports(family.owner)).toEqual({ soups: [], importCount: 5 });
});

test('an edited preview is saved with its photo, and the phone talks only to our server', async ({
  family,
  openPhone,
}) => {
  const phone = await openPhone({ user: family.adult });
  const origins = new Set();
  phone.page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await importLink(phone, ' Tonight? kitchen.example/lentil-soup ');
  await expect(phone.getField('Title')).toHaveValue('Red lentil soup');
  await phone.getField('Title').fill('Monday soup');
  await phone.getButton('Save').click();

  await expect(phone.getButton('Monday soup').locator('img')).toHaveJSProperty('naturalWidth', 960);
  expect(await readImports(family.owner)).toMatchObject({ soups: [{ servings: 4, imported: true }], importCount: 1 });
  expect([...origins]).toEqual([phone.network.url]);
});

test('the preview of a link that is already saved says so', async ({ family, openPhone }) => {
  await family.owner.applyOps([buildInsert('recipes', { title: 'Monday soup', source_url: SOUP_URL })]);
  const phone = await openPhone({ user: family.owner });
  await importLink(phone, SOUP_URL);

  await expect(phone.getText(/^You already saved this link as “Monday soup”/)).toBeVisible();
});

test('the recipe saves without its image when the upload fails', async ({ family, openPhone }) => {
  const phone = await openPhone({ user: family.adult });
  await phone.page.route('**/media', (route) => route.abort());
  await importLink(phone);
  await phone.getButton('Save').click();

  await expect(phone.getButton('Red lentil soup')).toBeVisible();
  expect(await readImports(family.owner)).toMatchObject({ soups: [{ image_id: null }] });
});

test('an unreadable page leads to the manual form, which holds the link and costs nothing', async ({
  family,
  openPhone,
}) => {
  const url = `${SAMPLE_SITE_URL}/about`;
  const phone = await openPhone({ user: family.adult });
  await importLink(phone, url);
  await expect(phone.getText("Couldn't read this page")).toBeVisible();
  await phone.getField('Title').fill('Market stew');
  await phone.getButton('Save').click();

  await expect.poll(() => readImports(family.owner)).toMatchObject({ soups: [{ source_url: url }], importCount: 0 });
});

test('retrying the fifth import after a lost reply saves one recipe, with the latest edits', async ({
  family,
  openPhone,
}) => {
  await family.owner.applyOps(buildImports(4));
  const phone = await openPhone({ user: family.adult });
  await phone.page.route('**/ops', (route) => route.fetch().then(() => route.abort()));
  await importLink(phone);
  await phone.getButton('Save').click();
  await expect(phone.getText(/^Can't reach the server/)).toBeVisible();
  await phone.page.unrouteAll();
  await phone.getField('Title').fill('Monday soup');
  await phone.getButton('Save').click();

  await expect(phone.getText('Recipe saved')).toBeVisible();
  await expect(phone.getText(PROMPT_TITLE)).toBeHidden();
  expect(await readImports(family.owner)).toMatchObject({ soups: [{ title: 'Monday soup' }], importCount: 5 });
});

test('a preview outlives a 402 and saves after the upgrade', async ({ family, openPhone }) => {
  const phone = await openPhone({ user: family.owner });
  await importLink(phone);
  await phone.getField('Title').fill('Monday soup');
  await family.adult.applyOps(buildImports(5));
  await phone.getButton('Save').click();
  await phone.getButton('See Premium').click();
  await phone.getButton('Get Premium').click();
  await expect(phone.getText(/^Active until/)).toBeVisible();
  await phone.getButton('Back').click();
  await phone.getButton('Save').click();

  await expect.poll(() => readImports(family.adult)).toMatchObject({ soups: [{ title: 'Monday soup' }] });
});

test('a recipe link survives a restart and sign-in, and opens once', async ({ family, openPhone }) => {
  const phone = await openPhone({ path: `/import?url=${encodeURIComponent(SOUP_URL)}` });
  await phone.getField('Email address').waitFor();
  await phone.restartApp();
  await signIn(phone, family.adult.email);
  await expect(phone.getField('Recipe link')).toHaveValue(SOUP_URL);

  await phone.restartApp();
  await phone.openTab('Recipes');
  await expect(phone.getText('No recipes yet')).toBeVisible();
});
