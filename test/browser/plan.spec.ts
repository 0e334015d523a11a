import { buildImports, grantPremium } from '../support/recipes';
import { getTimeFromNow } from '../support/time';
import { expect, test } from './support/fixtures';
import { SOUP_URL } from './support/recipeFlows';

const readPlan = async (user) => (await user.pull()).rows.households[0].plan;

async function openSubscription(openPhone, user, deviceState) {
  const phone = await openPhone({ user, deviceState });
  await phone.openMoreItem('Subscription');
  return phone;
}

test("the owner's purchase makes the household premium", async ({ family, openPhone }) => {
  const phone = await openSubscription(openPhone, family.owner);
  await phone.getButton('Get Premium').click();

  await expect(phone.getText(/^Active until/)).toBeVisible();
  expect(await readPlan(family.child)).toBe('premium');
});

for (const purchaseOutcome of ['cancelled', 'declined']) {
  test(`a ${purchaseOutcome} purchase leaves the plan free, with a message`, async ({ family, openPhone }) => {
    const phone = await openSubscription(openPhone, family.owner, { purchaseOutcome });
    await phone.getButton('Get Premium').click();

    await expect(phone.getText(/your plan hasn't changed/)).toBeVisible();
    expect(await readPlan(family.owner)).toBe('free');
  });
}

test('restoring recovers a purchase that never reached the server', async ({ family, openPhone }) => {
  const phone = await openSubscription(openPhone, family.owner);
  await phone.page.route('**/purchases', (route) => route.abort());
  await phone.getButton('Get Premium').click();
  await expect(phone.getText(/^Can't reach the server/)).toBeVisible();
  await phone.page.unrouteAll();
  await phone.getButton('Restore purchase').click();

  await expect(phone.getText(/^Active until/)).toBeVisible();
});

test('restoring with no purchase says so', async ({ family, openPhone }) => {
  const phone = await openSubscription(openPhone, family.owner);
  await phone.getButton('Restore purchase').click();

  await expect(phone.getText(/no subscription to restore/)).toBeVisible();
});

test('premium lapses on a phone that is offline', async ({ server, family, openPhone }) => {
  await grantPremium(server, family.owner, getTimeFromNow(60));
  const phone = await openPhone({ user: family.owner, time: getTimeFromNow(0) });
  await phone.openMoreItem('Subscription');
  await expect(phone.getText(/^Active until/)).toBeVisible();
  phone.network.setMode('offline');
  await phone.page.clock.fastForward('02:00:00');

  await expect(phone.getText(/^Premium ended on/)).toBeVisible();
});

test('another adult has no Subscription row', async ({ family, openPhone }) => {
  const phone = await openPhone({ user: family.adult });
  await phone.openTab('More');

  await expect(phone.getButton(/^Members/)).toBeVisible();
  await expect(phone.getButton(/^Subscription/)).toBeHidden();
});

test('another adult who meets the limit is told to ask the owner', async ({ family, openPhone }) => {
  await family.owner.applyOps(buildImports(5));
  const phone = await openPhone({ user: family.adult, path: `/import?url=${SOUP_URL}` });
  await phone.getButton('Import').click();

  await expect(phone.getText(/^Ask Olive/)).toBeVisible();
  await expect(phone.getButton('See Premium')).toBeHidden();
});
