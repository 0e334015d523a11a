import { randomUUID } from 'node:crypto';

import { countBy, range } from 'es-toolkit';
import sharp from 'sharp';
import { afterAll, expect } from 'vitest';

import { startLoopbackSite } from '../../test/support/loopbackSite';
import { buildImports, buildJsonLdScript, buildRecipe, SOUP_JSON_LD } from '../../test/support/recipes';
import { createServerTest } from '../../test/support/serverFixture';
import { startTestServer } from '../../test/support/testServer';
import { MAX_RESOURCE_BYTES } from '../fetcher/resourceFetcher';
import { MAX_CONCURRENT_IMPORT_COUNT } from './routes';

const site = await startLoopbackSite();
const test = createServerTest(() => startTestServer({ dependencies: { fetchPublicResource: site.fetchResource } }));
afterAll(site.stop);
// A stopped clock keeps each test within one month.
test.beforeEach(({ server }) => server.clock.set(server.clock.getNow()));

const addPage = (body, contentType = 'text/html') => site.addFile(`/${randomUUID()}`, contentType, body);
const addSoupPage = (fields) => addPage(buildJsonLdScript({ ...SOUP_JSON_LD, ...fields }));
const importPage = (user, url) => user.api.request('POST', '/recipes/import', { body: { url } });

async function readCounts(user) {
  const { recipes = [], import_quotas: quotas = [] } = (await user.pull()).rows;
  return { recipeCount: recipes.length, importCounts: quotas.map(({ count }) => count) };
}

test('an import returns a preview', async ({ family: { adult } }) => {
  const url = addSoupPage({ recipeYield: 'Serves 4', recipeIngredient: ['1 cup milk'] });

  expect(await importPage(adult, ` Try ${url} tonight`)).toEqual({
    title: 'Leek soup',
    source_url: url,
    servings: 4,
    ingredients: [{ text: '1 cup milk', aisle: 'Dairy' }],
    steps: SOUP_JSON_LD.recipeInstructions,
    image: null,
  });
});

test('a preview saves nothing and costs nothing', async ({ family: { adult } }) => {
  await importPage(adult, addSoupPage());

  expect(await readCounts(adult)).toEqual({ recipeCount: 0, importCounts: [] });
});

test("a preview holds the page's image, shrunk", async ({ family: { adult } }) => {
  const png = await sharp({ create: { width: 2048, height: 1024, channels: 3, background: 'green' } })
    .png()
    .toBuffer();
  const { image } = await importPage(adult, addSoupPage({ image: addPage(png, 'image/png') }));

  expect(await sharp(Buffer.from(image, 'base64')).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1024,
    height: 512,
  });
});

test.for([
  ['is missing', () => `${site.url}/missing.jpg`],
  ['is not an image', () => addPage('<html>', 'image/jpeg')],
])('an import succeeds when its image %s', async ([, getImageUrl], { family: { adult } }) => {
  expect(await importPage(adult, addSoupPage({ image: getImageUrl() }))).toMatchObject({
    title: 'Leek soup',
    image: null,
  });
});

test.for([
  ['no_recipe', () => addPage('<h1>About us</h1>')],
  ['no_recipe', () => addPage('<h1>About us</h1>', 'text/html; charset=iso-2022-jp')],
  ['fetch_wrong_type', () => addPage('%PDF-1.7', 'application/pdf')],
  ['fetch_too_large', () => addPage(Buffer.alloc(MAX_RESOURCE_BYTES + 1))],
  ['document_too_complex', () => addPage('<b>'.repeat(1_000_000))],
  ['invalid_input', () => 'leek soup'],
])('an unreadable page gives 422 %s', async ([code, getUrl], { family: { adult } }) => {
  await expect(importPage(adult, getUrl())).rejects.toMatchObject({ status: 422, code });
});

test('a child cannot import', async ({ family: { child } }) => {
  await expect(importPage(child, addSoupPage())).rejects.toMatchObject({ status: 403 });
});

test('stalled imports limit their own household and no other', async ({ server, family: { adult } }) => {
  const heldResponses = [];
  const stalledUrl = site.addRoute('/stalled', (_request, response) => heldResponses.push(response));
  const { adult: neighbor } = await server.createFamily();
  const stalledImports = Promise.allSettled(
    range(MAX_CONCURRENT_IMPORT_COUNT).map(() => importPage(adult, stalledUrl)),
  );
  await expect.poll(() => heldResponses.length).toBe(MAX_CONCURRENT_IMPORT_COUNT);

  await expect(importPage(adult, addSoupPage())).rejects.toMatchObject({ status: 429 });
  expect(await importPage(neighbor, addSoupPage())).toMatchObject({ title: 'Leek soup' });
  for (const response of heldResponses) response.destroy();
  await stalledImports;
});

test('a spent quota is refused before the fetch', async ({ family: { adult } }) => {
  await adult.applyOps(buildImports(5));

  await expect(importPage(adult, `${site.url}/sixth`)).rejects.toMatchObject({ status: 402 });
  expect(site.requestedPaths).not.toContain('/sixth');
});

test('the fifth import, sent again after a lost reply, is saved and counted once', async ({ family: { adult } }) => {
  await adult.applyOps(buildImports(4));
  const fifthImport = { ...buildRecipe({ imported: true }), id: randomUUID() };
  await adult.applyOps([fifthImport]);
  await adult.applyOps([fifthImport]);

  expect(await readCounts(adult)).toEqual({ recipeCount: 5, importCounts: [5] });
});

test('two phones that save at once share five imports', async ({ family: { owner, adult } }) => {
  const results = await Promise.all(buildImports(12).map((op, index) => [owner, adult][index % 2].sendOps([op])));

  expect(countBy(results.flat(), ({ status }) => status)).toEqual({ 200: 5, 402: 7 });
  expect(await readCounts(adult)).toEqual({ recipeCount: 5, importCounts: [5] });
});

test('a backdated op counts in the current month', async ({ family: { adult } }) => {
  await adult.applyOps(buildImports(5));
  const backdatedImport = { ...buildRecipe({ imported: true }), created_at: '2020-01-15T00:00:00.000Z' };

  expect(await adult.sendOps([backdatedImport])).toMatchObject([{ status: 402 }]);
});

test('text that looks like SQL or array syntax is stored as it is', async ({ family: { adult, child } }) => {
  const steps = ['NULL', '{"a", b}\\', "'); drop table recipes; --"];
  await adult.applyOps([buildRecipe({ steps })]);

  expect((await child.pull()).rows.recipes).toMatchObject([{ steps }]);
});
