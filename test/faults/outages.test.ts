import { without } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { runAdminQuery } from '../../dev/server/database';
import { describeList } from '../support/shopping';
import { startCluster } from './support/cluster';
import { startLoad } from './support/load';

const FAULT_SCALE = Number(process.env.FAULT_SCALE ?? 1);
const RETRYABLE_CODES = ['unreachable', 'timeout', 'database_unavailable'];

function summarizeRows(rows) {
  return {
    taskIds: rows
      .find('tasks', {})
      .map(({ id }) => id)
      .sort(),
    list: describeList(rows),
  };
}

describe.for([1, 2])('with %d server(s), each op counts once and reaches every phone', (serverCount) => {
  const options = { timeout: 120_000 * FAULT_SCALE };
  let cluster;
  beforeAll(async () => void (cluster = await startCluster(serverCount)));
  afterAll(() => cluster.stop());

  async function expectRecoveryFrom(faultCount, injectFault) {
    const load = await startLoad(cluster);
    for (let index = 0; index < faultCount * FAULT_SCALE; index += 1) {
      await load.waitForProgress();
      await injectFault(index);
    }
    await load.waitForProgress();
    await load.finishWriting();
    const expected = {
      taskIds: load.acknowledgedTaskIds.toSorted(),
      list: [`rice ${load.acknowledgedTaskIds.length}`],
    };

    expect(cluster.servers.filter(({ child }) => (child.exitCode ?? child.signalCode) !== null)).toEqual([]);
    expect([...load.opStatuses]).toEqual([200]);
    expect(load.failureCodes.size, 'requests that the faults interrupted').toBeGreaterThan(0);
    expect(without([...load.failureCodes], ...RETRYABLE_CODES)).toEqual([]);
    for (const phone of load.waitingPhones) await expect.poll(() => summarizeRows(phone.rows)).toEqual(expected);
    expect(summarizeRows(await load.owner.readRows())).toEqual(expected);
  }

  test('when servers are killed', options, () =>
    expectRecoveryFrom(2, (index) => cluster.killAndRestart(index % serverCount)),
  );

  test('when PostgreSQL terminates the connections', options, () =>
    expectRecoveryFrom(10, () =>
      runAdminQuery(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
        [cluster.database.name],
      ),
    ),
  );

  test('when the network resets the connections', options, () =>
    expectRecoveryFrom(10, cluster.proxy.resetConnections),
  );

  test("when the connections go silent while one holds the household's lock", options, () =>
    expectRecoveryFrom(1, () =>
      cluster.proxy.blackHoleConnectionsAfter('from change_logs where household_id = $1 for update'),
    ),
  );
});
