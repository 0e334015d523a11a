import { range } from 'es-toolkit';
import { beforeAll, expect, onTestFinished, vi } from 'vitest';

import { rulesByTable } from '../../domain/sync/tables';
import { createMemoryHousehold } from '../support/memoryHousehold';
import { SeededRandom } from '../support/seededRandom';
import { test } from '../support/serverFixture';
import { createActionBuilders } from './randomActions';
import { runSchedule } from './runSchedule';

const SCHEDULE_COUNT = 40;

// The app reports each injected fault that it recovers from.
beforeAll(() => void vi.spyOn(console, 'warn').mockImplementation(() => {}));

test.for(range(SCHEDULE_COUNT))(
  'schedule %i loses nothing, doubles nothing and leaks nothing',
  async (seed, { server }) => {
    await expect(runSchedule(server, seed)).resolves.toBeUndefined();
  },
);

test('the actions cover every kind of op that a table accepts', () => {
  const { store, owner } = createMemoryHousehold();
  const builders = createActionBuilders({
    random: new SeededRandom(0),
    rows: store,
    memberId: owner.memberId,
    now: new Date().toISOString(),
  });
  const coveredKinds = builders
    .flatMap(([, , build]) => build({ log: [], aisles: [] }))
    .map(({ table, op }) => `${op} ${table}`);
  const acceptedKinds = Object.entries(rulesByTable).flatMap(([table, rules]) =>
    ['insert', 'update', 'delete'].filter((op) => rules[op]).map((op) => `${op} ${table}`),
  );

  expect(new Set(coveredKinds)).toEqual(new Set(acceptedKinds));
});

test('the simulation fails when the op ledger records nothing', async ({ server }) => {
  const { pool } = server.context;
  await pool.query(`
    create function discard_row() returns trigger language plpgsql as 'begin return null; end';
    create trigger discard_entry before insert on op_ledger for each row execute function discard_row()`);
  onTestFinished(() => pool.query('drop function discard_row cascade'));

  async function runSchedules() {
    for (const seed of range(SCHEDULE_COUNT)) await runSchedule(server, seed);
  }

  await expect(runSchedules()).rejects.toMatchObject({ code: 'ERR_ASSERTION' });
});
