import { buildCompletion, buildTask, buildUpdate } from '../support/ops';
import { getTimeFromNow } from '../support/time';
import { addChild, openMember, openRow, readPhoneStorage } from './support/accountFlows';
import { expect, test } from './support/fixtures';
import { submitInviteCode } from './support/flows';

async function findMember(user, displayName) {
  return (await user.readRows()).find('members', { display_name: displayName })[0];
}

test("removal clears the household and its reminders from the member's phone", async ({ family, openPhone }) => {
  await family.owner.applyOps([buildTask(family.adult, { due_at: getTimeFromNow(60), remind_offset_min: 0 })]);
  const adultPhone = await openPhone({ user: family.adult });
  await expect.poll(() => adultPhone.listNotifications('scheduled')).toHaveLength(1);
  await openMember(adultPhone, 'Adam');
  const ownerPhone = await openPhone({ user: family.owner });
  await openMember(ownerPhone, 'Adam');
  await ownerPhone.getButton('Remove from household').click();
  await ownerPhone.getButton('Remove').click();

  await expect(adultPhone.getText(/^You're no longer in your household/)).toBeVisible();
  expect(await readPhoneStorage(adultPhone)).not.toMatch(/bins|Maple House/);
  await expect(ownerPhone.getButton('Invite someone')).toBeVisible();
  await expect(ownerPhone.getText('Adam')).toHaveCount(0);
});

test('a phone that was offline while its member was removed and re-invited carries on', async ({
  family: { owner, adult },
  openPhone,
}) => {
  const phone = await openPhone({ user: adult });
  await openMember(phone, 'Adam');
  phone.network.setMode('offline');
  await owner.api.request('DELETE', `/members/${adult.memberId}`);
  await adult.joinHousehold(owner, 'adult', 'Adam again');
  phone.network.setMode('online');

  await expect(phone.page.getByRole('banner')).toContainText('Adam again');
});

test('history names a removed member "Former member"', async ({ family: { owner, adult }, openPhone }) => {
  const task = buildTask(adult, { is_maintenance: true, due_at: getTimeFromNow(60), recurrence_rule: 'FREQ=WEEKLY' });
  await adult.applyOps([task, buildCompletion(task.payload)]);
  await owner.api.request('DELETE', `/members/${adult.memberId}`);
  const phone = await openPhone({ user: owner });
  await phone.openMoreItem('Maintenance');
  await openRow(phone, 'Take the bins out');

  await expect(phone.getText(/Former member/).first()).toBeVisible();
});

test('a child who is made an adult can invite at once', async ({ family, openPhone }) => {
  const childPhone = await openPhone({ user: family.child });
  await childPhone.openMoreItem('Members');
  await expect(childPhone.getText('Olive')).toBeVisible();
  await expect(childPhone.getButton('Invite someone')).toHaveCount(0);
  const ownerPhone = await openPhone({ user: family.owner });
  await openMember(ownerPhone, 'Cleo');
  await ownerPhone.getButton('Change role to Adult').click();
  await ownerPhone.getButton('Change role').click();

  await expect(childPhone.getButton('Invite someone')).toBeVisible();
});

test('an owner who has transferred ownership can leave', async ({ family, openPhone }) => {
  const phone = await openPhone({ user: family.owner });
  await openMember(phone, 'Adam');
  await phone.getButton('Make owner').click();
  await phone.page.getByLabel('Make Adam the owner?').getByRole('button', { name: 'Make owner' }).click();
  await expect(phone.getButton('Remove from household')).toHaveCount(0);
  await phone.getButton('Close').click();
  await openRow(phone, 'Olive');
  await phone.getButton('Leave household').click();
  await phone.getButton('Leave').click();

  await expect(phone.getText('Set up your household')).toBeVisible();
  expect(await findMember(family.adult, 'Adam')).toMatchObject({ role: 'owner' });
});

test('a removal that fails offline says so and can be retried', async ({ family, openPhone }) => {
  const phone = await openPhone({ user: family.owner });
  await openMember(phone, 'Cleo');
  phone.network.setMode('offline');
  await phone.getButton('Remove from household').click();
  await phone.getButton('Remove').click();
  await expect(phone.page.getByRole('alert')).toContainText("Can't reach the server");
  phone.network.setMode('online');
  await phone.getButton('Try again').click();

  await expect.poll(() => findMember(family.owner, 'Cleo')).toBeUndefined();
});

test('a child edits their own name and color', async ({ family, openPhone }) => {
  const phone = await openPhone({ user: family.child });
  await openMember(phone, 'Cleo');
  await phone.getButton('Edit name and color').click();
  await phone.getField('Name').fill('Cleopatra');
  await phone.chooseOption('Teal');
  await phone.getButton('Save').click();

  await expect.poll(() => findMember(family.owner, 'Cleopatra')).toMatchObject({ color: '#0e7490' });
});

test('a child added offline later joins from their own phone and keeps their tasks', async ({
  server,
  family: { adult },
  openPhone,
}) => {
  const phone = await openPhone({ user: adult });
  await phone.openMoreItem('Members');
  phone.network.setMode('offline');
  await addChild(phone, 'Finn');
  await openRow(phone, 'Finn');
  phone.network.setMode('online');
  await expect.poll(() => findMember(adult, 'Finn')).toMatchObject({ role: 'child', user_id: null });
  const { id: memberId } = await findMember(adult, 'Finn');
  await adult.applyOps([buildTask({ memberId }, { title: 'Feed the cat' })]);
  await phone.getButton('Set up their own phone').click();
  await phone.getButton('Create invite').click();

  const childPhone = await openPhone({ user: await server.signIn() });
  await submitInviteCode(childPhone, await phone.getText(/^[A-Z\d]{8}$/).innerText(), 'Finn');
  await childPhone.openTab('Tasks');

  await expect(childPhone.getText('Feed the cat')).toBeVisible();
  expect(await findMember(adult, 'Finn')).toMatchObject({ id: memberId, user_id: expect.any(String) });
});

test('a pending invite is listed until it is cancelled', async ({ family, openPhone }) => {
  const { code } = await family.owner.createInvite('adult');
  const phone = await openPhone({ user: family.adult });
  await phone.openMoreItem('Members');
  await openRow(phone, code);
  await phone.getButton('Cancel invite').click();
  await expect(phone.getText('This invite was cancelled.')).toBeVisible();
  await phone.getButton('Close').click();

  await expect(phone.page.getByText(code)).toHaveCount(0);
});

test('an adult renames the household and moves it to another time zone', async ({ family, openPhone }) => {
  const phone = await openPhone({ user: family.adult });
  await phone.openMoreItem('Name and time zone');
  await phone.getField('Household name').fill('Chez Nous');
  await phone.getField('Find another time zone').fill('paris');
  await openRow(phone, 'Paris');
  await phone.getButton('Save').click();

  await expect
    .poll(async () => (await family.owner.pull()).rows.households)
    .toMatchObject([{ name: 'Chez Nous', time_zone: 'Europe/Paris' }]);
});

test('members who share an initial have different avatars', async ({ family, openPhone }) => {
  await family.adult.applyOps([buildUpdate('members', family.adult.memberId, { display_name: 'Oscar' })]);
  const phone = await openPhone({ user: family.owner });
  await phone.openTab('Calendar');

  await expect(phone.page.getByRole('checkbox', { name: /^Show events for O/ })).toHaveText(['Ol', 'Os']);
});
