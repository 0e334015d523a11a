import { randomUUID } from 'node:crypto';

import { createHousehold } from '../../domain/households/createHousehold';
import { addMember } from '../../domain/households/members';
import { applyOp } from '../../domain/sync/applyOp';
import { MemoryStore } from '../../domain/sync/memoryStore';
import { applyWrites, OverlayStore } from '../../domain/sync/overlayStore';
import { buildUndoOp } from '../../domain/sync/undo';
import { addMs, pickLater } from '../../domain/time/timestamps';
import { TIME_ZONE } from './time';

/** "Maple House" in memory, for testing domain rules without a server. */
export function createMemoryHousehold(store = new MemoryStore()) {
  const householdId = randomUUID();
  const [ownerId, adultId, childId] = [randomUUID(), randomUUID(), randomUUID()];
  let now = '2020-01-01T00:00:00.000Z';

  const owner = { id: ownerId, userId: randomUUID(), displayName: 'Olive' };
  createHousehold(store, { id: householdId, name: 'Maple House', timeZone: TIME_ZONE, owner }, now);
  addMember(
    store,
    { id: adultId, household_id: householdId, user_id: randomUUID(), display_name: 'Adam', role: 'adult' },
    now,
  );
  addMember(
    store,
    { id: childId, household_id: householdId, user_id: randomUUID(), display_name: 'Cleo', role: 'child' },
    now,
  );

  function createActor(memberId: string) {
    return {
      memberId,
      /** Applies one op, by default stamped after all earlier ones. Returns its row and the op that undoes it. */
      apply(draft, stamp = addMs(now, 1000)) {
        now = pickLater(now, stamp);
        const overlay = new OverlayStore(store);
        const writes = applyOp(overlay, { ...draft, id: randomUUID(), created_at: stamp }, { memberId, now });
        const undoOp = buildUndoOp(draft, store, overlay);
        applyWrites(store, writes);
        return { row: store.get(draft.table, draft.payload.id), undoOp };
      },
    };
  }

  return { store, householdId, owner: createActor(ownerId), adult: createActor(adultId), child: createActor(childId) };
}
