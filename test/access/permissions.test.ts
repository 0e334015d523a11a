import { uniq } from 'es-toolkit';
import { expect } from 'vitest';

import { completeOp } from '../../dev/server/apiUser';
import { TABLE_NAMES } from '../../domain/sync/tables';
import { createApp } from '../../server/app';
import { createPopulatedFamily, startServerWithFeed } from '../support/populatedHousehold';
import { createServerTest } from '../support/serverFixture';
import { OP_CASES, OP_TYPES } from './opCases';
import { ROUTE_CASES } from './routeCases';

const MEMBER_ROLES = ['owner', 'adult', 'child'];

const test = createServerTest(startServerWithFeed).extend({
  callers: async ({ server }, provide) => {
    const [family, removed, stranger] = await Promise.all([server.createFamily(), server.signIn(), server.signIn()]);
    await stranger.createHousehold('Oak House', 'Stan', 'UTC');
    await removed.joinHousehold(family.owner, 'adult', 'Remy');
    // Fills the server's session cache, which must grant nothing after the removal.
    await removed.sendOps([]);
    await family.owner.api.request('DELETE', `/members/${removed.memberId}`);
    await provide({ ...family, removed, stranger, nobody: {} });
  },
});

function sendRequest(server, { token }, method, path, body) {
  const isBinary = body instanceof ArrayBuffer;
  const headers = { 'Content-Type': isBinary ? 'image/jpeg' : 'application/json' };
  if (token) headers.Authorization = `Bearer ${token}`;
  return fetch(server.url + path, {
    method,
    headers,
    body: isBinary ? body : JSON.stringify(body),
    redirect: 'manual',
  });
}

/** Makes a fresh attempt as each caller. Only a member's accepted attempt may change the family's rows. */
async function expectStatuses(callers, expectedStatuses, prepareAttempt, sendAttempt) {
  for (const [role, expectedStatus] of Object.entries(expectedStatuses)) {
    const attempt = await prepareAttempt();
    const { rows: rowsBefore } = await callers.owner.pull();

    expect(await sendAttempt(callers[role], attempt), role).toBe(expectedStatus);
    if (expectedStatus !== 200 || !MEMBER_ROLES.includes(role)) {
      expect((await callers.owner.pull()).rows, role).toEqual(rowsBefore);
    }
  }
}

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack ? listRoutes(handle) : [];
  });
}

function listCoveredNames(cases) {
  return uniq(Object.keys(cases).map((name) => name.split(' ', 2).join(' '))).sort();
}

test('routeCases.ts has a case for every route', ({ server }) => {
  expect(listCoveredNames(ROUTE_CASES)).toEqual(listRoutes(createApp(server.context).router).sort());
});

test('opCases.ts has a case for every op on every synced table', () => {
  const opNames = TABLE_NAMES.flatMap((table) => OP_TYPES.map((op) => `${op} ${table}`));

  expect(listCoveredNames(OP_CASES)).toEqual(opNames.sort());
});

test.for(Object.entries(ROUTE_CASES))('%s', async ([name, [expectedStatuses, buildRequest]], { server, callers }) => {
  const [method, pattern] = name.split(' ');

  await expectStatuses(
    callers,
    expectedStatuses,
    () => buildRequest?.(callers, server) ?? {},
    async (caller, { id, query, body }) => {
      const path = `${pattern.replace(/:\w+/, id)}?${new URLSearchParams(query)}`;
      const response = await sendRequest(server, caller, method, path, body);
      await response.arrayBuffer();
      return response.status;
    },
  );
});

test.for(Object.entries(OP_CASES))('%s', async ([, [expectedStatuses, buildOp]], { server, callers }) => {
  await expectStatuses(
    callers,
    expectedStatuses,
    () => buildOp(callers),
    async (caller, op) => {
      const response = await sendRequest(server, caller, 'POST', '/ops', { ops: [completeOp(op)] });
      return (await response.json()).results?.[0].status ?? response.status;
    },
  );
});

test('each member receives only the tables that are meant for them', async ({ server }) => {
  const family = await createPopulatedFamily(server);
  const hiddenTablesByRole = {};
  for (const role of MEMBER_ROLES) {
    const { rows } = await family[role].pull();
    hiddenTablesByRole[role] = TABLE_NAMES.filter((table) => !rows[table]).sort();
  }

  expect(hiddenTablesByRole).toEqual({
    owner: ['google_accounts'],
    adult: ['inbox_notices'],
    child: ['google_accounts', 'inbox_notices', 'invites'],
  });
});
