import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { ApiUser } from '../../dev/server/apiUser';
import { DomainError } from '../../domain/errors';
import { listAudiences } from '../../domain/households/roles';
import { advancePosition, decodeCursor, encodeCursor, getReloadPosition } from '../../domain/sync/cursor';
import { MemoryStore } from '../../domain/sync/memoryStore';
import { applyBatchEntry, assertSameHousehold, decodeOpBatch } from '../../domain/sync/opBatch';
import { applyWrites, OverlayStore } from '../../domain/sync/overlayStore';
import { getRowAudience, isRowExpired } from '../../domain/sync/tables';
import { wakeSnoozedTasks } from '../../domain/tasks/snooze';
import { ApiClient } from '../../lib/api/apiClient';
import { createMemoryHousehold } from './memoryHousehold';
import { TestClock } from './testClock';

const PAGE_ROW_COUNT = 1000;

class MemoryChangeLog {
  readonly store = new MemoryStore();
  readonly head = { epoch: randomUUID(), version: 0, prunedVersion: 0 };
  readonly ledger = [];
  /** The latest write to each row, oldest first. */
  readonly writes = new Map();
  readonly emitter = new EventEmitter();

  applyChange(change) {
    const overlay = new OverlayStore(this.store);
    const result = change(overlay);
    applyWrites(this.store, overlay.listWrites());
    for (const write of overlay.listWrites()) {
      const key = `${write.table}/${write.id}`;
      this.writes.delete(key);
      this.writes.set(key, { ...write, version: ++this.head.version });
    }
    return result;
  }

  async waitForChange(timeoutMs, signal) {
    let timer;
    await new Promise((resolve) => {
      timer = setTimeout(resolve, timeoutMs);
      this.emitter.once('change', resolve);
      signal.addEventListener('abort', resolve);
    });
    clearTimeout(timer);
  }
}

function handleOps({ log, householdId, memberId }, body, now) {
  const batch = decodeOpBatch(body);
  assertSameHousehold(batch.householdId, householdId);
  const ledger = new Map(log.ledger.map(({ result }) => [result.id, result]));
  const outcomes = log.applyChange((store) =>
    batch.entries.map((entry) => applyBatchEntry(store, entry, ledger, { memberId, now })),
  );
  for (const { result, isNew } of outcomes) {
    if (isNew) log.ledger.push({ result, memberId, version: ++log.head.version });
  }
  log.emitter.emit('change');
  return { results: outcomes.map(({ result }) => result) };
}

function readPage(log, member, since, now) {
  const position = since ? decodeCursor(since, log.head, member) : null;
  const start = position ?? getReloadPosition(log.head);
  const isVisible = ({ table, row }) =>
    row && listAudiences(member).includes(getRowAudience(table, row)) && !isRowExpired(table, row, now);
  const writes = [...log.writes.values()].filter(
    (write) => write.version > (isVisible(write) ? start.rowVersion : start.removalVersion),
  );
  const page = writes.slice(0, PAGE_ROW_COUNT);
  const more = page.length < writes.length;

  const rows = {};
  const removed = {};
  for (const write of page) {
    if (isVisible(write)) (rows[write.table] ??= []).push(write.row);
    else (removed[write.table] ??= []).push(write.id);
  }
  const applied = log.ledger
    .filter(
      (entry) =>
        !more && entry.memberId === member.id && entry.version > start.opVersion && entry.result.status === 200,
    )
    .map((entry) => entry.result.id);
  const cursor = encodeCursor(
    advancePosition(start, more ? page.at(-1).version : log.head.version, more),
    log.head,
    member,
  );
  return {
    cursor,
    more,
    reset: Boolean(since) && !position,
    server_time: now,
    member_id: member.id,
    rows,
    removed,
    applied,
  };
}

async function handleSync({ log, householdId, memberId }, query, clock, signal) {
  assertSameHousehold(query.get('household_id') ?? undefined, householdId);
  log.applyChange((store) => wakeSnoozedTasks(store, clock.getNow()));
  const since = query.get('since');
  const member = log.store.get('members', memberId);
  if (query.has('wait') && readPage(log, member, since, clock.getNow()).cursor === since) {
    await log.waitForChange(Number(query.get('wait')) * 1000, signal);
  }
  return readPage(log, member, since, clock.getNow());
}

/** `GET /sync` and `POST /ops` in memory, on the same domain functions as the real server. */
export async function startMemoryServer() {
  const url = 'http://memory.test';
  const clock = new TestClock();
  const sessionsByHeader = new Map();

  async function fetch(requestUrl, { headers, body, signal }) {
    try {
      const session = sessionsByHeader.get(headers.Authorization);
      if (!session) throw new DomainError(401, 'unauthenticated', 'The bearer token is unknown');
      const { pathname, searchParams } = new URL(requestUrl);
      if (pathname === '/ops') return Response.json(handleOps(session, JSON.parse(body), clock.getNow()));
      return Response.json(await handleSync(session, searchParams, clock, signal));
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      return Response.json({ error: error.toDetails() }, { status: error.status });
    }
  }

  async function createFamily() {
    const log = new MemoryChangeLog();
    const { householdId, owner, adult, child } = log.applyChange(createMemoryHousehold);

    function signIn({ memberId }) {
      const token = randomUUID();
      sessionsByHeader.set(`Bearer ${token}`, { log, householdId, memberId });
      const user = new ApiUser(new ApiClient({ baseUrl: url, fetch, token }), token, `${memberId}@example.com`);
      return Object.assign(user, { householdId, memberId });
    }

    return { owner: signIn(owner), adult: signIn(adult), child: signIn(child) };
  }

  return { url, clock, fetch, createFamily, stop: async () => sessionsByHeader.clear() };
}
