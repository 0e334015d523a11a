import sharp from 'sharp';
import { expect } from 'vitest';

import { addMs } from '../../domain/time/timestamps';
import { buildDelete } from '../../test/support/ops';
import { buildRecipe } from '../../test/support/recipes';
import { test } from '../../test/support/serverFixture';
import { MAX_RESOURCE_BYTES } from '../fetcher/resourceFetcher';
import { deleteUnusedMedia, UNUSED_MEDIA_RETENTION_MS } from './deleteUnusedMedia';

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect width="9" height="9"/></svg>';

function createImage({ format = 'png', background = 'green', side = 32 } = {}) {
  return sharp({ create: { width: side, height: side, channels: 3, background } })
    .toFormat(format)
    .toBuffer();
}

function buildForm(content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'photo.png');
  return form;
}

function upload(server, user, body, headers = {}) {
  return fetch(`${server.url}/media`, { method: 'POST', headers: { ...user.api.buildHeaders(), ...headers }, body });
}

async function uploadImage(server, user, options) {
  return (await (await upload(server, user, await createImage(options))).json()).id;
}

function download(server, user, id) {
  return fetch(`${server.url}/media/${id}`, { headers: user?.api.buildHeaders() });
}

test.for(['jpeg', 'png', 'webp', 'gif', 'avif'])(
  'a %s upload is served to members as a JPEG',
  async (format, { server, family }) => {
    const response = await download(server, family.child, await uploadImage(server, family.adult, { format }));

    expect(response.headers.get('content-type')).toBe('image/jpeg');
    expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ format: 'jpeg', width: 32 });
  },
);

test('the same image gets the same id, as a body or in a form', async ({ server, family: { adult } }) => {
  const response = await upload(server, adult, buildForm(await createImage()));

  expect(await response.json()).toEqual({ id: await uploadImage(server, adult) });
});

test('an image is not served without a session', async ({ server, family: { adult } }) => {
  expect((await download(server, undefined, await uploadImage(server, adult))).status).toBe(401);
});

test('an image is not served to another household', async ({ server, family: { adult } }) => {
  const { owner: neighbor } = await server.createFamily();

  expect((await download(server, neighbor, await uploadImage(server, adult))).status).toBe(404);
});

test('a malformed id is not found', async ({ server, family: { adult } }) => {
  expect((await download(server, adult, 'photo.jpg')).status).toBe(404);
});

test('a child cannot upload', async ({ server, family: { child } }) => {
  expect((await upload(server, child, await createImage())).status).toBe(403);
});

test.for([
  ['an SVG', 422, () => SVG],
  ['HTML', 422, () => '<script>alert(1)</script>'],
  ['nothing', 422, () => undefined],
  ['a form with no file', 422, () => new FormData()],
  ['too many pixels', 422, () => createImage({ side: 5100 })],
  ['too many bytes', 413, () => Buffer.alloc(MAX_RESOURCE_BYTES + 1)],
  ['too many bytes in a form', 413, () => buildForm(Buffer.alloc(MAX_RESOURCE_BYTES + 1))],
])('an upload of %s gives %i', async ([, status, createBody], { server, family: { adult } }) => {
  expect((await upload(server, adult, await createBody())).status).toBe(status);
});

test('a broken multipart body gives 400', async ({ server, family: { adult } }) => {
  const headers = { 'Content-Type': 'multipart/form-data; boundary=x' };

  expect((await upload(server, adult, '--x\r\nhalf', headers)).status).toBe(400);
});

test('cleanup keeps only the images that are new, in use or restorable', async ({ server, family: { adult } }) => {
  async function addRecipeWithImage(background) {
    const recipe = buildRecipe({ image_id: await uploadImage(server, adult, { background }) });
    await adult.applyOps([recipe]);
    return recipe.payload;
  }
  const [live, longDeleted, justDeleted] = await Promise.all(['red', 'blue', 'black'].map(addRecipeWithImage));
  await uploadImage(server, adult, { background: 'white' });
  await adult.applyOps([buildDelete('recipes', longDeleted.id)]);
  server.clock.set(addMs(server.clock.getNow(), UNUSED_MEDIA_RETENTION_MS + 1));
  await adult.applyOps([buildDelete('recipes', justDeleted.id)]);
  const newImageId = await uploadImage(server, adult, { background: 'yellow' });

  await deleteUnusedMedia(server.context);

  const { rows } = await server.context.pool.query('select id from media where household_id = $1', [adult.householdId]);
  expect(new Set(rows.map(({ id }) => id))).toEqual(new Set([live.image_id, justDeleted.image_id, newImageId]));
});
