import assert from 'node:assert/strict';

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { setMemberRole } from '../../domain/households/memberManagement';
import { addMs } from '../../domain/time/timestamps';
import { hashToken } from '../../server/auth/sessions';
import { SeededRandom } from '../support/seededRandom';
import {
  assertEveryCommittedOpArrived,
  assertNoHiddenRowsStored,
  assertPhoneEqualsServer,
  assertServerEqualsModel,
  assertTotalsMatchAcceptedOps,
} from './invariants';
import { buildRandomAction, COUNTED_ITEM_NAME } from './randomActions';
import { World } from './world';

const STEP_COUNT = 80;
const INITIAL_ACTION_COUNT = 8;
const STEP_WEIGHTS = {
  commitAction: 40,
  undoAction: 6,
  flush: 18,
  pull: 14,
  releaseReplies: 3,
  deliverStrayRequest: 4,
  armStorageFault: 7,
  restartApp: 2,
  skewClock: 2,
  revokeSession: 1,
  changeRole: 1,
  uploadEvents: 1,
  skipTime: 1,
};
const NETWORK_FAULTS = [null, null, null, 'loseRequest', 'loseReply', 'duplicate', 'delayReply'];

const steps = {
  async commitAction({ world, phone, random }) {
    const { memberId } = phone.user;
    // A phone that has just signed in shows nothing until its first pull.
    if (!phone.rows.get('members', memberId)) return phone.runSyncCall('pull');
    const drafts = buildRandomAction({ random, rows: phone.rows, memberId, now: world.server.clock.getNow() });
    await phone.commit(drafts);
    if (drafts[0].payload.name === COUNTED_ITEM_NAME) phone.undoDrafts = [];
  },
  undoAction: ({ phone }) => phone.commit(phone.undoDrafts),
  flush: ({ phone, random }) => phone.runSyncCall('flush', random.pickItem(NETWORK_FAULTS)),
  pull: ({ phone, random }) => phone.runSyncCall('pull', random.pickItem(NETWORK_FAULTS)),
  releaseReplies: ({ phone }) => phone.releaseReplies(),
  restartApp: ({ phone }) => phone.launchApp(),
  skipTime: ({ world, random }) => world.advanceClock(random.pickInteger(1, 30) * millisecondsInHour),

  async deliverStrayRequest({ world, random }) {
    if (world.strayRequests.length > 0) await world.sendRequest(...random.pickItem(world.strayRequests));
  },
  armStorageFault({ phone, random }) {
    phone.storageFault = { kind: random.pickItem(['fail', 'kill']), writesUntilFault: random.pickInteger(0, 12) };
  },
  skewClock({ world, phone, random }) {
    world.countEvent('wrongClock');
    phone.clockErrorMs = random.pickInteger(-millisecondsInDay, millisecondsInDay);
  },
  async revokeSession({ world, phone }) {
    await world.server.context.pool.query('delete from sessions where token_hash = $1', [
      hashToken(phone.storage.values.get('token')),
    ]);
  },
  async changeRole({ world: { server, model, owner, adult } }) {
    const role = model.store.get('members', adult.memberId).role === 'adult' ? 'child' : 'adult';
    await owner.api.request('PATCH', `/members/${adult.memberId}`, { body: { role } });
    setMemberRole(model.store, model.store.get('members', owner.memberId), adult.memberId, role, server.clock.getNow());
  },
  async uploadEvents({ world: { server, model, owner, adult } }) {
    const [source] = model.store.find('calendar_sources', { shared: true });
    if (!source) return;
    const [from, to] = [server.clock.getNow(), addMs(server.clock.getNow(), millisecondsInHour)];
    const body = { from, to, events: [{ external_id: 'event', title: source.name, start_at: from, end_at: to }] };
    await (source.member_id === owner.memberId ? owner : adult).api.request(
      'PUT',
      `/calendar-sources/${source.id}/events`,
      { body },
    );
  },
};

/** Opens the app and signs in, as its user would on finding it closed or at Welcome. */
async function openHousehold(phone) {
  while (phone.isKilled || !phone.client) await (phone.isKilled ? phone.launchApp() : phone.signIn());
}

async function syncWithoutFaults(phone, method) {
  phone.storageFault = null;
  await phone.releaseReplies();
  do {
    await openHousehold(phone);
    await phone.runSyncCall(method);
  } while (!phone.client);
}

async function assertInvariants(world) {
  const now = world.server.clock.getNow();
  assert.deepEqual(world.violations, []);
  assertEveryCommittedOpArrived(world);
  for (const user of [world.owner, world.adult, world.child]) {
    const serverRows = await user.readRows();
    for (const phone of world.phones.filter((candidate) => candidate.user === user)) {
      assertPhoneEqualsServer(phone, serverRows, now);
      assertNoHiddenRowsStored(phone, serverRows, world);
      await phone.launchApp();
      assertPhoneEqualsServer(phone, serverRows, now);
    }
    if (user !== world.owner) continue;
    assertServerEqualsModel(world, serverRows, now);
    assertTotalsMatchAcceptedOps(world, serverRows);
  }
}

/** Runs one seeded schedule of edits and faults in a new household. Throws if an invariant is broken. */
export async function runSchedule(server, seed, eventCounts = {}) {
  const random = new SeededRandom(seed);
  const world = new World(server, eventCounts);
  await world.createHousehold();
  const [ownerPhone] = world.phones;
  for (const phone of world.phones) await phone.launchApp();
  await syncWithoutFaults(ownerPhone, 'pull');
  for (let index = 0; index < INITIAL_ACTION_COUNT; index += 1)
    await steps.commitAction({ world, phone: ownerPhone, random });
  await syncWithoutFaults(ownerPhone, 'flush');

  for (let index = 0; index < STEP_COUNT; index += 1) {
    const phone = random.pickItem(world.phones);
    world.advanceClock(random.pickItem([0, 1, 700, 60_000]));
    await openHousehold(phone);
    await steps[random.pickWeighted(STEP_WEIGHTS)]({ world, phone, random });
  }

  for (const phone of world.phones) await syncWithoutFaults(phone, 'flush');
  // A pull can write a delivery receipt without changing its own cursor, so each phone pulls twice in a round.
  const listCursors = () => world.phones.map((phone) => phone.client.replica.cursor).join();
  for (let previousCursors; previousCursors !== listCursors();) {
    previousCursors = listCursors();
    for (const phone of [...world.phones, ...world.phones]) await syncWithoutFaults(phone, 'pull');
  }
  await assertInvariants(world);
}
