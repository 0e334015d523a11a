import { once } from 'node:events';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';

import { startLoopbackSite } from '../../test/support/loopbackSite';
import { createResourceFetcher, MAX_RESOURCE_BYTES } from './resourceFetcher';

let site;
beforeEach(async () => void (site = await startLoopbackSite()));
afterEach(() => site.stop());

function addRedirect(path, location) {
  return site.addRoute(path, (_request, response) => response.writeHead(302, { Location: location }).end());
}

function addRedirectChain(redirectCount) {
  site.addFile('/0', 'text/plain', 'arrived');
  for (let index = 1; index <= redirectCount; index += 1) addRedirect(`/${index}`, `/${index - 1}`);
  return `${site.url}/${redirectCount}`;
}

function addCompressedFile(encoding, body) {
  return site.addRoute('/', (_request, response) => response.setHeader('Content-Encoding', encoding).end(body));
}

const expectRefusal = (request, code) => expect(request).rejects.toMatchObject({ status: 422, code });

test('follows five redirects and reports the final URL', async () => {
  expect(await site.fetchResource(addRedirectChain(5))).toEqual({
    body: Buffer.from('arrived'),
    contentType: 'text/plain',
    url: `${site.url}/0`,
  });
});

test('refuses a sixth redirect', async () => {
  await expectRefusal(site.fetchResource(addRedirectChain(6)), 'fetch_too_many_redirects');
});

test.each([
  ['gzip', gzipSync],
  ['br', brotliCompressSync],
])('decompresses %s', async (encoding, compress) => {
  const { body } = await site.fetchResource(addCompressedFile(encoding, compress('soup')));
  expect(body.toString()).toBe('soup');
});

test('applies the size limit after decompression', async () => {
  const url = addCompressedFile('gzip', gzipSync(Buffer.alloc(MAX_RESOURCE_BYTES + 1)));
  await expectRefusal(site.fetchResource(url), 'fetch_too_large');
});

test.each([
  ['never answers', () => {}],
  ['never ends its body', (_request, response) => response.write('<html>')],
])('times out when the site %s', async (_name, handler) => {
  await expectRefusal(site.fetchResource(site.addRoute('/', handler), { timeoutMs: 300 }), 'fetch_timeout');
});

test('refuses an unexpected content type and closes the connection without reading the body', async () => {
  let connectionClosed;
  const url = site.addRoute('/', (_request, response) => {
    connectionClosed = once(response, 'close');
    response.setHeader('Content-Type', 'video/mp4').write('frame');
  });
  await expectRefusal(site.fetchResource(url, { contentTypePattern: /html/ }), 'fetch_wrong_type');
  await connectionClosed;
});

test('names the status of an error reply', async () => {
  await expect(site.fetchResource(`${site.url}/missing`)).rejects.toThrow('HTTP status 404');
});

test('refuses a body that is cut short', async () => {
  const url = site.addRoute('/', (_request, response) => {
    response.writeHead(200, { 'Content-Length': 100 }).write('half', () => response.destroy());
  });
  await expectRefusal(site.fetchResource(url), 'fetch_unreachable');
});

test.each(['data:text/html,hello', 'not a link'])('refuses the URL %s', async (url) => {
  await expectRefusal(site.fetchResource(url), 'fetch_invalid_url');
});

// Each host is a spelling of the address that this test's own site listens on.
test.each(['127.0.0.1', 'localhost', '2130706433', '0x7f.1', '0177.0.0.1', '[::ffff:127.0.0.1]'])(
  'the default address rules make no request to %s',
  async (host) => {
    const fetchResource = createResourceFetcher({ family: 4 });
    await expectRefusal(fetchResource(`http://${host}:${site.port}/`), 'fetch_private_address');
    expect(site.requestedPaths).toEqual([]);
  },
);

test('checks the address of a redirect target', async () => {
  const otherSite = await startLoopbackSite({ host: '127.0.0.2', port: site.port });
  onTestFinished(otherSite.stop);
  await expectRefusal(site.fetchResource(addRedirect('/', otherSite.url)), 'fetch_private_address');
  expect(otherSite.requestedPaths).toEqual([]);
});
