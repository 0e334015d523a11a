import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { createDevProof } from '../../dev/devProof';
import { grantPremium } from '../../test/support/recipes';
import { test } from '../../test/support/serverFixture';
import { getTimeFromNow } from '../../test/support/time';
import { applyPurchase, renewPurchases } from './purchases';

const createPurchase = (minutesLeft = 60) => ({ subscriptionId: randomUUID(), expiresAt: getTimeFromNow(minutesLeft) });
const sendProof = (user, proof) => user.api.request('POST', '/purchases', { body: { proof } });
const sendPurchase = (user, purchase = createPurchase()) => sendProof(user, createDevProof(purchase));
const readHousehold = async (user, query) => (await user.pull(query)).rows.households[0];

test('a verified purchase gives every member premium until its expiry', async ({ family: { owner, child } }) => {
  const purchase = createPurchase();
  await sendPurchase(owner, purchase);

  expect(await readHousehold(child)).toMatchObject({ plan: 'premium', plan_expires_at: purchase.expiresAt });
});

test('a proof can be sent again', async ({ family: { owner } }) => {
  const purchase = createPurchase();

  expect(await sendPurchase(owner, purchase)).toEqual(await sendPurchase(owner, purchase));
});

test('a proof cannot be replayed by another household', async ({ server, family: { owner } }) => {
  const { owner: neighbor } = await server.createFamily();
  const purchase = createPurchase();
  await sendPurchase(owner, purchase);

  await expect(sendPurchase(neighbor, purchase)).rejects.toMatchObject({ status: 409, code: 'purchase_in_use' });
  expect(await readHousehold(neighbor)).toMatchObject({ plan: 'free' });
});

test.for(['adult', 'child'])('role %s cannot buy', async (role, { family }) => {
  await expect(sendPurchase(family[role])).rejects.toMatchObject({ status: 403 });
});

test.for([
  ['purchase_invalid', () => 'premium, please'],
  ['purchase_expired', () => createDevProof(createPurchase(-1))],
])('a bad proof gives %s', async ([code, createProof], { family: { owner } }) => {
  await expect(sendProof(owner, createProof())).rejects.toMatchObject({ status: 422, code });
});

test.for([
  ['purchases_unavailable', undefined],
  ['store_unavailable', () => Promise.reject(new Error('The store is down'))],
])('a server that cannot verify gives %s', async ([code, verifyPurchase], { server, family: { owner } }) => {
  const request = applyPurchase(
    { ...server.context, verifyPurchase },
    owner.householdId,
    createDevProof(createPurchase()),
  );

  await expect(request).rejects.toMatchObject({ code });
});

test("a purchase does not shorten the operator's grant", async ({ server, family: { owner } }) => {
  await grantPremium(server, owner);

  expect(await sendPurchase(owner)).toMatchObject({ plan: 'premium', plan_expires_at: null });
});

test('a lapse reaches a phone that was up to date', async ({ server, family: { owner, adult } }) => {
  const purchase = createPurchase();
  await sendPurchase(owner, purchase);
  const { cursor } = await adult.pull();
  server.clock.set(purchase.expiresAt);

  expect(await readHousehold(adult, { since: cursor })).toMatchObject({ plan: 'free' });
});

test('a renewal at the store extends the plan with no phone involved', async ({ server, family: { owner } }) => {
  const purchase = createPurchase();
  await sendPurchase(owner, purchase);
  const renewal = { ...purchase, expiresAt: getTimeFromNow(50_000) };
  const verifyPurchase = async (proof) => (proof === createDevProof(purchase) ? renewal : null);
  await renewPurchases({ ...server.context, verifyPurchase });

  expect(await readHousehold(owner)).toMatchObject({ plan: 'premium', plan_expires_at: renewal.expiresAt });
});
