import assert from 'node:assert/strict';

import { omit, sortBy, sumBy } from 'es-toolkit';

import { isRowExpired, TABLE_NAMES } from '../../domain/sync/tables';
import { COUNTED_ITEM_NAME } from './randomActions';

// Routes and jobs write these rather than ops, so the reference model does not follow them.
const SERVER_TABLES = ['invites', 'delivery_receipts'];
const SERVER_FIELDS = ['delivery_version', 'last_synced_at'];

/** A phone may keep an expired row until its next launch, so those are left out. */
function listRows(reader, table, now) {
  return sortBy(
    reader.find(table, {}).filter((row) => !isRowExpired(table, row, now)),
    ['id'],
  );
}

export function assertPhoneEqualsServer(phone, serverRows, now) {
  assert.equal(phone.client.replica.pendingCount.getValue(), 0, 'The queue is not empty');
  // A member's own receipt reaches their phones only with the next change.
  const listCurrentRows = (reader, table) =>
    listRows(reader, table, now).filter(({ id }) => table !== 'delivery_receipts' || id !== phone.user.memberId);
  for (const table of TABLE_NAMES) {
    assert.deepEqual(listCurrentRows(phone.rows, table), listCurrentRows(serverRows, table));
  }
}

/** Searches raw storage, so that a stale cache chunk counts too. */
export function assertNoHiddenRowsStored(phone, serverRows, { model, inviteCodes }) {
  const storedText = [...phone.storage.values.values()].join();
  const hiddenSources = model.store
    .find('calendar_sources', { shared: false })
    .filter((source) => source.member_id !== phone.user.memberId);
  const isChild = serverRows.get('members', phone.user.memberId).role === 'child';
  for (const secret of [...hiddenSources.map(({ name }) => name), ...(isChild ? inviteCodes : [])]) {
    assert(!storedText.includes(secret), `A phone still holds "${secret}"`);
  }
}

export function assertEveryCommittedOpArrived({ phones, model }) {
  const lostOps = phones.flatMap((phone) => phone.committedOps).filter((op) => !model.statusesByOpId.has(op.id));
  assert.deepEqual(lostOps, []);
}

export function assertServerEqualsModel({ model, owner }, ownerRows, now) {
  const listComparableRows = (reader, table) =>
    listRows(reader, table, now)
      .filter((row) => !row.source_id && (row.shared !== false || row.member_id === owner.memberId))
      .map((row) => JSON.parse(JSON.stringify(omit(row, SERVER_FIELDS))));
  for (const table of TABLE_NAMES.filter((name) => !SERVER_TABLES.includes(name))) {
    assert.deepEqual(listComparableRows(ownerRows, table), listComparableRows(model.store, table));
  }
}

/** Plain arithmetic, which does not depend on the domain rules as the reference model does. */
export function assertTotalsMatchAcceptedOps({ phones, model }, ownerRows) {
  const acceptedPayloads = phones
    .flatMap((phone) => phone.committedOps)
    .filter((op) => op.op === 'insert' && model.statusesByOpId.get(op.id) === 200)
    .map((op) => op.payload);
  const sumQuantities = (items) =>
    sumBy(
      items.filter((item) => item.name === COUNTED_ITEM_NAME && !item.deleted_at),
      (item) => Number(item.quantity),
    );

  assert.equal(
    sumQuantities(ownerRows.find('shopping_items', {})),
    sumQuantities(acceptedPayloads),
    'An added amount was lost or doubled',
  );
  assert.equal(
    sumBy(ownerRows.find('import_quotas', {}), ({ count }) => count),
    acceptedPayloads.filter((payload) => payload.imported).length,
    'An import was not counted exactly once',
  );
}
