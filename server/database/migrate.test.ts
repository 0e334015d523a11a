import { mapValues, sortBy } from 'es-toolkit';
import { runner as runMigrationFiles } from 'node-pg-migrate';
import pg from 'pg';
import { expect } from 'vitest';

import { TABLE_NAMES } from '../../domain/sync/tables';
import fixture from '../../test/support/databaseAtMigration9.json';
import { listRowsWithWrongJson } from '../../test/support/rowJson';
import { createServerTest } from '../../test/support/serverFixture';
import { startTestServer } from '../../test/support/testServer';
import { MIGRATION_OPTIONS } from './migrate';

async function replaceDatabaseWithFixture(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('drop schema public cascade; create schema public');
  await runMigrationFiles({ ...MIGRATION_OPTIONS, dbClient: client, count: 9, log: () => {} });
  for (const [table, rows] of Object.entries(fixture.storedRows)) {
    const insert = `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`;
    await client.query(insert, [JSON.stringify(rows)]);
  }
  await client.end();
}

async function startUpgradedServer() {
  const server = await startTestServer({ dependencies: { getNow: () => fixture.now } });
  await server.restart(() => replaceDatabaseWithFixture(server.database.url));
  return server;
}

const test = createServerTest(startUpgradedServer);

const sortRows = (rowsByTable) => mapValues(rowsByTable, (rows) => sortBy(rows, ['id']));

test('a first sync gives the same rows after an upgrade', async ({ server }) => {
  const { rows } = await (await server.signIn(fixture.email)).pull();

  expect(sortRows(rows)).toMatchObject(sortRows(fixture.syncedRows));
});

test('a cursor stays valid across an upgrade', async ({ server }) => {
  const user = await server.signIn(fixture.email);

  expect(await user.pull({ since: fixture.cursor })).toMatchObject({ reset: false });
});

test("an upgrade leaves each row's JSON equal to its columns", async ({ server }) => {
  expect(await listRowsWithWrongJson(server.context.pool)).toEqual([]);
});

test("an UPDATE from outside the server rebuilds the row's JSON in every synced table", async ({ server }) => {
  const client = await server.context.pool.connect();
  await client.query('begin');
  for (const table of TABLE_NAMES) await client.query(`update ${table} set updated_at = '2030-01-01'`);
  const wrongRows = await listRowsWithWrongJson(client);
  client.release(true);

  expect(wrongRows).toEqual([]);
});
