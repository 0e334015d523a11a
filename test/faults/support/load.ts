import { setTimeout as sleep } from 'node:timers/promises';

import { range } from 'es-toolkit';
import { onTestFinished, vi } from 'vitest';

import { completeOp } from '../../../dev/server/apiUser';
import { ApiClient } from '../../../lib/api/apiClient';
import { TableSnapshot } from '../../../lib/sync/tableSnapshot';
import { SyncTransport } from '../../../lib/sync/transport';
import { buildTask } from '../../support/ops';
import { buildItem } from '../../support/shopping';

const WRITER_COUNT = 6;
const MAX_BATCH_COUNT = 20_000;
const WRITE_PAUSE_MS = 20;
const RETRY_DELAY_MS = 50;
const PROGRESS_TIMEOUT_MS = 60_000;

/**
 * Phones that write to one household through all the servers and retry each batch until it is acknowledged, and one
 * phone that waits on each server. A batch adds a task and 1 to the quantity of rice, so a repeat would show.
 */
export async function startLoad(cluster) {
  const owner = await cluster.createOwner();
  const clients = cluster.servers.map(({ url }) => new ApiClient({ baseUrl: url, fetch, token: owner.token }));
  const transports = clients.map((client) => new SyncTransport(client, owner.householdId, Date.now));
  const waitingPhones = transports.map((transport) => ({ transport, cursor: null, rows: new TableSnapshot() }));
  const acknowledgedTaskIds = [];
  const opStatuses = new Set();
  const failureCodes = new Set();
  const controller = new AbortController();
  const { signal } = controller;
  let isWriting = true;

  async function retryRequest(sendRequest) {
    for (let attemptIndex = 0; !signal.aborted; attemptIndex += 1) {
      try {
        return await sendRequest(attemptIndex);
      } catch (error) {
        failureCodes.add(error.code);
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  /** Each retry goes to the next server, as behind a load balancer. */
  function writeBatch(serverIndex) {
    const ops = [buildTask(owner), buildItem('rice', '1')].map(completeOp);
    return retryRequest(async (attemptIndex) => {
      const results = await transports[(serverIndex + attemptIndex) % transports.length].pushBatch(ops, signal);
      for (const { status } of results) opStatuses.add(status);
      acknowledgedTaskIds.push(ops[0].payload.id);
    });
  }

  async function repeatWrite(write) {
    while (isWriting && !signal.aborted && acknowledgedTaskIds.length < MAX_BATCH_COUNT) {
      await write();
      await sleep(WRITE_PAUSE_MS);
    }
  }

  async function followChanges(phone) {
    while (!signal.aborted) {
      await retryRequest(async () => {
        const { writes, cursor } = await phone.transport.pullChanges(phone.cursor, { shouldWait: true, signal });
        Object.assign(phone, { cursor, rows: phone.rows.withWrites(writes) });
      });
    }
  }

  const readers = waitingPhones.map(followChanges);
  const writers = [
    ...range(WRITER_COUNT).map((index) => repeatWrite(() => writeBatch(index))),
    // Unlike an op, an invite is written in a transaction that holds the household's lock.
    repeatWrite(() => retryRequest(() => clients[0].request('POST', '/invites', { body: { role: 'adult' }, signal }))),
  ];
  onTestFinished(async () => {
    controller.abort();
    await Promise.all([...readers, ...writers]);
  });

  return {
    owner,
    waitingPhones,
    acknowledgedTaskIds,
    opStatuses,
    failureCodes,

    async waitForProgress() {
      const expectedCount = acknowledgedTaskIds.length + 3 * WRITER_COUNT;
      await vi.waitUntil(() => acknowledgedTaskIds.length >= expectedCount, PROGRESS_TIMEOUT_MS);
    },

    /** The last batch goes to the first server alone, so a phone on another learns of it only by notification. */
    async finishWriting() {
      isWriting = false;
      await Promise.all(writers);
      await writeBatch(0);
    },
  };
}
