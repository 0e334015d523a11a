import { createAisleOrder } from '../shopping/aisleOrder';
import { createRow } from '../sync/row';
import type { RowStore } from '../sync/rowStore';
import { addMember } from './members';
import type { Household } from './types';

interface NewHousehold {
  id: string;
  name: string;
  timeZone: string;
  owner: { id: string; userId: string; displayName: string };
}

export function createHousehold(store: RowStore, { id, name, timeZone, owner }: NewHousehold, now: string): Household {
  const household: Household = createRow(id, id, now, {
    name,
    owner_id: owner.id,
    plan: 'free',
    plan_expires_at: null,
    time_zone: timeZone,
    former_member_ids: [],
  });
  store.put('households', household);
  store.put('aisle_orders', createAisleOrder(id, now));
  addMember(
    store,
    { id: owner.id, household_id: id, user_id: owner.userId, display_name: owner.displayName, role: 'owner' },
    now,
  );
  return household;
}
