import { expect, test } from 'vitest';

import { createMemoryHousehold } from '../../test/support/memoryHousehold';
import { buildUpdate } from '../../test/support/ops';

const BEFORE_CREATION = '2019-12-31T23:59:59.000Z';

test.for([
  ['members', { push_enabled: false }],
  ['households', { name: 'Oak House' }],
  ['aisle_orders', { aisles: ['Dairy', 'Produce'] }],
])('an edit of %s applies although it is stamped before the server made the row', ([table, changes]) => {
  const { owner, householdId } = createMemoryHousehold();
  const id = table === 'members' ? owner.memberId : householdId;

  expect(owner.apply(buildUpdate(table, id, changes), BEFORE_CREATION).row).toMatchObject(changes);
});

test('of two edits stamped before the server made the row, the later wins', () => {
  const { owner } = createMemoryHousehold();
  const renameOwner = (name, stamp) =>
    owner.apply(buildUpdate('members', owner.memberId, { display_name: name }), stamp);
  renameOwner('Later', BEFORE_CREATION);

  expect(renameOwner('Earlier', '2019-12-31T23:00:00.000Z').row.display_name).toBe('Later');
});
