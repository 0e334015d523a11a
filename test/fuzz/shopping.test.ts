import { range, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';

import { DomainError } from '../../domain/errors';
import { resolveItem } from '../../domain/shopping/itemMerging';
import { listAdds, MAX_SEPARATE_ADD_COUNT } from '../../domain/shopping/itemLog';
import { getNameKey } from '../../domain/shopping/names';
import { applyOp } from '../../domain/sync/applyOp';
import { MemoryStore } from '../../domain/sync/memoryStore';
import { applyWrites, OverlayStore } from '../../domain/sync/overlayStore';
import { isLive } from '../../domain/sync/row';
import { buildUndoOp } from '../../domain/sync/undo';
import { addMs } from '../../domain/time/timestamps';
import { createMemoryHousehold } from '../support/memoryHousehold';
import { buildItem } from '../support/shopping';
import { runFuzzCases } from './support/fuzzRun';
import { createOpGenerator, createSeededId } from './support/opGenerator';

const START_TIME = '2027-03-01T00:00:00.000Z';
const END_TIME = '2028-01-01T00:00:00.000Z';
const SEQUENCE_COUNT = 40;
const MAX_READS_PER_OP = 50_000;

/** Turns an endless loop, which no test timeout could interrupt, into an error. */
class ReadLimitedStore extends MemoryStore {
  readCount = 0;

  override get(table, id) {
    this.readCount += 1;
    if (this.readCount > MAX_READS_PER_OP) throw new Error(`One op read more than ${MAX_READS_PER_OP} rows`);
    return super.get(table, id);
  }
}

/** Applies item ops with tied and out-of-order stamps, and late undos, and calls `checkItems` after each. */
function applyRandomSequence(random, checkItems) {
  const { store, owner } = createMemoryHousehold(new ReadLimitedStore());
  const msPerOp = random.pickItem([0, 3_600_000, 36_000_000]);
  // Some sequences start with so many adds of one name that the next ones fold its log.
  const initialAddCount = random.pickBoolean(0.1) ? MAX_SEPARATE_ADD_COUNT : 0;
  const undoDrafts = [];

  function applyDraft(draft, { id, created_at }) {
    // A client may give an insert's op and its row the same id.
    const op = { ...draft, id: draft.op === 'insert' && random.pickBoolean() ? draft.payload.id : id, created_at };
    const overlay = new OverlayStore(store);
    store.readCount = 0;
    try {
      const writes = applyOp(overlay, op, { memberId: owner.memberId, now: END_TIME });
      undoDrafts.push(buildUndoOp(op, store, overlay));
      applyWrites(store, writes);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
    }
  }

  for (const index of range(-initialAddCount, random.pickItem([12, 40, 300]))) {
    const op = createOpGenerator(random, store, addMs(START_TIME, index * msPerOp))('shopping_items');
    if (index <= 0) {
      applyDraft(buildItem('milk', '1', { id: createSeededId(random) }), op);
    } else {
      applyDraft(random.pickBoolean(0.2) ? random.pickItem(undoDrafts.slice(-4)) : op, op);
      checkItems(store.find('shopping_items', {}), store);
    }
  }
}

test('every merge chain ends at an item', () =>
  runFuzzCases(SEQUENCE_COUNT, (random) =>
    applyRandomSequence(random, (rows, store) => {
      expect(rows.every(({ id }) => resolveItem(store, id).merged_into === null)).toBe(true);
    }),
  ));

test('no name is open twice', () =>
  runFuzzCases(SEQUENCE_COUNT, (random) =>
    applyRandomSequence(random, (rows) => {
      const nameKeys = rows.filter((row) => isLive(row) && !row.done).map(({ name }) => getNameKey(name));

      expect(nameKeys).toEqual(uniq(nameKeys));
    }),
  ));

test('no add is counted twice', () =>
  runFuzzCases(SEQUENCE_COUNT, (random) =>
    applyRandomSequence(random, (rows) => {
      const addIds = rows.flatMap((row) => (row.merged_into ? [] : listAdds(row.log).map(({ id }) => id)));

      expect(addIds).toHaveLength(uniq(addIds).length);
    }),
  ));
