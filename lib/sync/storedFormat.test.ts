import { expect, test } from 'vitest';

import { MemoryStorage } from '../../test/support/memoryStorage';
import storedValues from '../../test/support/phoneStorageFormat1.json';
import { Replica } from './replica';

// The fixture is what a released app wrote. Never regenerate it: add a fixture for each new format instead.
test("a phone's storage in format 1 opens with its rows and its queued edits", async () => {
  const storage = new MemoryStorage();
  for (const [key, value] of Object.entries(storedValues)) storage.values.set(key, value);
  const { member_id: memberId } = JSON.parse(storedValues.account).membership;
  const replica = new Replica({ storage, keyPrefix: 'household/', memberId, getDeviceTimeMs: Date.now });
  await replica.load();

  const rows = replica.rows.getValue();
  expect(replica.pendingCount.getValue()).toBe(2);
  expect(rows.find('tasks', {})).toMatchObject([{ title: 'Take the bins out', due_at: '2027-03-09T01:00:00.000Z' }]);
  expect(rows.find('shopping_items', { match_key: 'milk' })).toMatchObject([{ quantity: '5' }]);
  expect(rows.find('events', {})).toMatchObject([{ title: 'Swim lesson' }]);
  expect(rows.find('recipes', {})).toMatchObject([{ title: 'Pancakes' }]);
  expect(rows.find('loyalty_cards', {})).toMatchObject([{ number: '2001234567893' }]);
});
