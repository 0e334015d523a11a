import { test as baseTest, expect } from 'vitest';

import { createGoogleIdToken } from '../../dev/server/googleSignIn';
import { createPopulatedFamily, startServerWithFeed } from '../support/populatedHousehold';

const TABLES_WITHOUT_USER_DATA = ['rate_limits', 'schema_migrations', 'synced_table_template'];
const ACCOUNT_TABLES = ['google_identities', 'sessions', 'sign_in_codes', 'users'];

// Each test has a database of its own, so that every row in it is this family's.
const test = baseTest.extend({
  server: async ({}, provide) => {
    const server = await startServerWithFeed();
    await provide(server);
    await server.stop();
  },
  family: async ({ server }, provide) => {
    const family = await createPopulatedFamily(server);
    const { api, email } = family.adult;
    const idToken = await createGoogleIdToken({ email, hd: 'example.com' });
    await api.request('POST', '/auth/google', { body: { id_token: idToken } });
    await api.request('POST', '/auth/code', { body: { email } });
    await provide(family);
  },
});

/** Every table of every schema, with its rows as text. */
async function readTables({ context: { pool } }) {
  const { rows: tables } = await pool.query(
    `select schemaname as schema, tablename as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by tablename`,
  );
  for (const table of tables) {
    const { rows } = await pool.query(`select stored::text from ${table.schema}.${table.name} stored`);
    table.rows = rows.map((row) => row.stored);
  }
  return tables;
}

async function listUserDataTables(server, { isEmpty }) {
  return (await readTables(server))
    .filter(({ schema, name }) => schema === 'public' && !TABLES_WITHOUT_USER_DATA.includes(name))
    .filter(({ rows }) => (rows.length === 0) === isEmpty)
    .map(({ name }) => name);
}

async function listTablesMatching(server, pattern) {
  return (await readTables(server)).filter(({ rows }) => rows.some((row) => pattern.test(row))).map(({ name }) => name);
}

function deleteHousehold({ api, householdId }) {
  return api.request('DELETE', `/households/${householdId}`, { body: { name: 'Maple House' } });
}

test('populatedHousehold.ts fills every table, so that the tests below cover it', async ({
  server,
  family: _family,
}) => {
  expect(await listUserDataTables(server, { isEmpty: true })).toEqual([]);
});

test("deleting a household leaves only its members' accounts", async ({ server, family }) => {
  await deleteHousehold(family.owner);

  expect(await listUserDataTables(server, { isEmpty: false })).toEqual(ACCOUNT_TABLES);
  expect(await listTablesMatching(server, /\b(Maple|Olive|Adam|Cleo|bins|picnic|milk|Grocer|Lentil)\b/)).toEqual([]);
});

test('deleting the household and then every account leaves nothing', async ({ server, family }) => {
  await deleteHousehold(family.owner);
  for (const { api } of [family.owner, family.adult, family.child]) await api.request('DELETE', '/me');

  expect(await listUserDataTables(server, { isEmpty: false })).toEqual([]);
});

test("no table holds a deleted account's id, address, name or calendars", async ({ server, family: { adult } }) => {
  const personalData = new RegExp(`${(await adult.readAccount()).user_id}|${adult.email}|\\bAdam\\b`);
  expect(await listTablesMatching(server, personalData)).toContain('events');
  await adult.api.request('DELETE', '/me');

  expect(await listTablesMatching(server, personalData)).toEqual([]);
});

test("a deleted account's hashed and encrypted secrets are erased too", async ({ server, family: { adult } }) => {
  await adult.api.request('DELETE', '/me');

  expect(await listUserDataTables(server, { isEmpty: true })).toEqual(
    expect.arrayContaining(['calendar_feeds', 'google_connections', 'google_identities', 'sign_in_codes']),
  );
});
