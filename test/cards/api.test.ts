import { expect } from 'vitest';

import { buildCard, EAN13_NUMBER } from '../support/cards';
import { buildDelete, buildUpdate } from '../support/ops';
import { test } from '../support/serverFixture';

test('a child receives every field of a card', async ({ family: { owner, child } }) => {
  const insert = buildCard();
  await owner.applyOps([insert]);

  expect((await child.pull()).rows.loyalty_cards).toMatchObject([
    {
      id: insert.payload.id,
      household_id: owner.householdId,
      store_name: 'Greenway',
      number: EAN13_NUMBER,
      format: 'EAN13',
      color: expect.stringMatching(/^#[0-9a-f]{6}$/),
    },
  ]);
});

test('a refused card does not stop the ops after it', async ({ family: { owner } }) => {
  const results = await owner.sendOps([
    buildCard({ number: '2001234567890' }),
    buildCard({ number: '\0', format: 'QR' }),
    buildCard(),
  ]);

  expect(results.map(({ status }) => status)).toEqual([422, 422, 200]);
});

test('the text of a QR code survives the database', async ({ family: { owner } }) => {
  const number = ' Cafe\u0301 会員 😀\r\n"\\\x1d';
  await owner.applyOps([buildCard({ number, format: 'QR' })]);

  expect((await owner.pull()).rows.loyalty_cards[0].number).toBe(number);
});

test("another household's card cannot be changed", async ({ server, family }) => {
  const insert = buildCard();
  await family.owner.applyOps([insert]);
  const { owner: outsider } = await server.createFamily();
  await outsider.sendOps([
    buildUpdate('loyalty_cards', insert.payload.id, { store_name: 'Mine' }),
    buildDelete('loyalty_cards', insert.payload.id),
  ]);

  expect((await family.owner.pull()).rows.loyalty_cards).toMatchObject([{ store_name: 'Greenway', deleted_at: null }]);
});
