import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { ROUTE_CASES } from '../access/routeCases';
import { buildTask } from '../support/ops';
import { startServerWithFeed } from '../support/populatedHousehold';
import { createServerTest } from '../support/serverFixture';
import { runFuzzCases } from './support/fuzzRun';
import { mutateJson } from './support/mutate';

// This server's fetcher answers from memory, so no mutated link is ever requested.
const test = createServerTest(startServerWithFeed);

const REQUEST_COUNT = 25;

/** The inputs that the routes' minimal requests leave out. */
const OPTIONAL_INPUTS = {
  'POST /auth/code': () => ({ body: { email: null, phone: '+1 201 555 0123' } }),
  'POST /auth/google': () => ({ body: { code: '123456' } }),
  'POST /delete-account': () => ({ body: { code: '123456' } }),
  'GET /tasks/:id/completions': () => ({ query: { offset: 100 } }),
  'GET /google-calendar/callback': () => ({ query: { code: 'code', state: 'state' } }),
  'POST /google-calendar/consents': ({ adult }) => ({ body: { can_write: true, email: adult.email } }),
  'POST /calendar-feeds': ({ child }) => ({
    body: { id: child.memberId, name: 'School', shared: true, busy_only: true, member_ids: [child.memberId] },
  }),
  'GET /sync': async ({ owner }) => {
    const { cursor } = await owner.pull();
    // With a change to report, no value of `wait` holds the request.
    await owner.applyOps([buildTask(owner)]);
    return { query: { since: cursor, wait: 0 } };
  },
};

const ODD_HEADERS = [
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=latin1' },
  { 'Content-Type': 'application/json; charset=utf-16' },
  { 'Content-Type': 'application/json; =;' },
  { 'Content-Type': 'application/x-www-form-urlencoded' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Encoding': 'gzip' },
  { 'Content-Encoding': 'br' },
  { 'Content-Encoding': 'constructor' },
  { 'Accept-Language': '__proto__;q=x, *, de-' },
];

function encodeUrlValue(value) {
  return encodeURIComponent((typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed());
}

function corruptBytes(random, buffer) {
  const bytes = new Uint8Array(buffer.slice(0, random.pickInteger(0, buffer.byteLength * 2)));
  range(3).forEach(() => (bytes[random.pickInteger(0, 700)] = random.pickInteger(0, 255)));
  return bytes;
}

/** Mutates one of the request's id, query and body, and sometimes adds an odd header. */
function buildMutatedRequest(random, pattern, inputs, ids) {
  const part = random.pickItem(['id', 'query', 'body'].filter((name) => inputs[name])) ?? 'query';
  const mutatePart = inputs[part] instanceof ArrayBuffer ? corruptBytes : mutateJson;
  const { id, query, body } = { ...inputs, [part]: mutatePart(random, inputs[part], ids) };
  const parameters = Object.entries({ ...query })
    .slice(0, 10)
    .flatMap(([name, values]) => [values].flat().map((value) => `${encodeUrlValue(name)}=${encodeUrlValue(value)}`));
  const pathId = random.pickBoolean(0.05) ? '%ff' : encodeUrlValue(id);
  return {
    // Node refuses a longer URL before the app sees it.
    path: `${pattern.replace(/:\w+/, () => pathId)}?${parameters.join('&')}`.slice(0, 15_000),
    headers: {
      'Content-Type': body instanceof Uint8Array ? 'image/jpeg' : 'application/json',
      ...(random.pickBoolean(0.15) && random.pickItem(ODD_HEADERS)),
    },
    body: body instanceof Uint8Array ? body : JSON.stringify(body),
  };
}

async function createCallers(server) {
  await server.context.pool.query('delete from rate_limits');
  const [family, removed] = await Promise.all([server.createFamily(), server.signIn()]);
  return { ...family, removed, stranger: family.owner };
}

// A route without a request builder takes no input.
const routesWithInput = Object.entries(ROUTE_CASES).filter(
  ([name, [, buildInputs]]) => buildInputs ?? OPTIONAL_INPUTS[name],
);

test.for(routesWithInput)('%s never answers mutated input with a 5xx', ([name, [statuses, buildInputs]], { server }) =>
  runFuzzCases(1, async (random) => {
    const [method, pattern] = name.split(' ');
    const callers = await createCallers(server);
    const { token } = callers[['owner', 'adult', 'removed'].find((role) => statuses[role] < 400) ?? 'owner'];
    const minimal = { ...(await buildInputs?.(callers, server)) };
    const optional = Object.entries((await OPTIONAL_INPUTS[name]?.(callers)) ?? {});
    const full = {
      ...minimal,
      ...Object.fromEntries(optional.map(([part, values]) => [part, { ...minimal[part], ...values }])),
    };
    const ids = [callers.owner.householdId, callers.owner.memberId, callers.child.memberId];

    for (let index = 0; index < REQUEST_COUNT; index += 1) {
      const { path, headers, body } = buildMutatedRequest(random, pattern, random.pickItem([minimal, full]), ids);
      const response = await fetch(server.url + path, {
        method,
        headers: { ...headers, Authorization: `Bearer ${token}` },
        body,
        redirect: 'manual',
      });

      expect(response.status, JSON.stringify([path, headers, body, await response.text()]).slice(0, 1000)).toBeLessThan(
        500,
      );
    }
  }),
);
