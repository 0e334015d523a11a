import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startLoopbackSite } from '../support/loopbackSite';
import { buildJsonLdScript, SOUP_JSON_LD } from '../support/recipes';
import { GZIP_BOMB, HEAP_LIMIT, MEGABYTE, sendRawBody } from './support/cappedServer';
import { startCluster } from './support/cluster';

let site, cluster;

beforeAll(async () => {
  site = await startLoopbackSite();
  cluster = await startCluster(1, {
    entryPath: 'test/faults/support/loopbackFetcherServer.ts',
    environment: { ...HEAP_LIMIT, SITE_PORT: String(site.port) },
  });
});

afterAll(() => Promise.all([cluster.stop(), site.stop()]));

async function submitLink(path, url) {
  return sendRawBody(await cluster.createOwner(), 'POST', path, JSON.stringify({ url }));
}

describe.for([
  ['/recipes/import', 'text/html', buildJsonLdScript(SOUP_JSON_LD)],
  ['/calendar-feeds', 'text/calendar', 'BEGIN:VCALENDAR\nEND:VCALENDAR'],
])('POST %s', ([path, contentType, document]) => {
  test('reads a document of exactly 5 MB', async () => {
    const url = site.addFile('/largest', contentType, document.padEnd(5 * MEGABYTE));

    expect(await submitLink(path, url)).toEqual({ status: 200 });
  });

  test('refuses one byte more', async () => {
    const url = site.addFile('/too-large', contentType, document.padEnd(5 * MEGABYTE + 1));

    expect(await submitLink(path, url)).toEqual({ status: 422, code: 'fetch_too_large' });
  });

  test('refuses a compression bomb', async () => {
    const url = site.addRoute('/bomb', (_request, response) =>
      response.writeHead(200, { 'Content-Type': contentType, 'Content-Encoding': 'gzip' }).end(GZIP_BOMB),
    );

    expect(await submitLink(path, url)).toEqual({ status: 422, code: 'fetch_too_large' });
  });
});

test('a small page whose references expand exponentially is refused', async () => {
  const section = { '@id': '#steps', itemListElement: ['Stir.', ...Array(200).fill({ '@id': '#steps' })] };
  const url = site.addFile(
    '/references',
    'text/html',
    buildJsonLdScript({ ...SOUP_JSON_LD, recipeInstructions: section }),
  );

  expect(await submitLink('/recipes/import', url)).toEqual({ status: 422, code: 'document_too_complex' });
});
