import { buildTask } from '../support/ops';
import { getTimeFromNow } from '../support/time';
import { expect, test } from './support/fixtures';
import { createHousehold, requestCode, signIn, submitInviteCode } from './support/flows';

test('acceptance 1: a new household has no tasks, and its creator is the owner', async ({ openPhone }) => {
  const phone = await openPhone();
  await signIn(phone);
  await createHousehold(phone, 'Maple House', 'Olive');

  await phone.openTab('Tasks');
  await expect(phone.getText('No tasks yet')).toBeVisible();
  await phone.openMoreItem('Members');
  await expect(phone.page.getByRole('main')).toContainText(/Olive.*Owner/);
});

test('acceptance 12: a 7-day-old invite has expired, and the user joins nothing', async ({
  server,
  family,
  openPhone,
}) => {
  server.clock.set(getTimeFromNow(-7 * 24 * 60));
  const { code } = await family.owner.createInvite('adult');
  server.clock.reset();
  const phone = await openPhone();
  await signIn(phone);
  await submitInviteCode(phone, code, 'Nia');

  await expect(phone.getText('This invite has expired')).toBeVisible();
  expect((await family.owner.pull()).rows.members).toHaveLength(3);
});

test('the code in an invite link survives a restart and sign-in', async ({ family, openPhone }) => {
  const { code } = await family.owner.createInvite('adult');
  const phone = await openPhone({ path: `/join/${code}/` });
  await expect(phone.getText(/You've been invited/)).toBeVisible();
  await phone.restartApp();
  await signIn(phone);

  await expect(phone.getField('Invite code')).toHaveValue(code);
  expect((await family.owner.readRows()).find('invites', { code })).toMatchObject([{ status: 'pending' }]);
  await phone.getField('Your name').fill('Nia');
  await phone.getButton('Join household').click();
  await expect(phone.page.getByRole('banner')).toContainText('Maple House');
});

test('a wrong code is named, and what was typed is kept', async ({ server, openPhone }) => {
  const phone = await openPhone();
  await requestCode(phone, 'typo@example.com');
  await expect(phone.getField('6-digit code')).toBeVisible();
  const wrongCode = server.mailbox.getSignInCode('typo@example.com') === '111111' ? '222222' : '111111';
  await phone.getField('6-digit code').fill(wrongCode);
  await phone.getButton('Sign in').click();

  await expect(phone.page.getByRole('alert')).toContainText("That code isn't right");
  await expect(phone.getField('6-digit code')).toHaveValue(wrongCode);
});

test('a slow sign-in shows a spinner, times out and can be retried', async ({ openPhone }) => {
  const phone = await openPhone({ time: getTimeFromNow(0) });
  phone.network.setMode('hanging');
  await requestCode(phone, 'slow@example.com');
  await expect(phone.getText('Still working…')).toBeVisible();
  await phone.page.clock.fastForward(15_000);

  await expect(phone.page.getByRole('alert')).toContainText('took too long');
  phone.network.setMode('online');
  await phone.getButton('Try again').click();
  await expect(phone.getField('6-digit code')).toBeVisible();
});

test('a 401 returns to Welcome, and the queue is sent after signing in again', async ({
  family: { owner, adult },
  openPhone,
}) => {
  await owner.applyOps([buildTask(adult)]);
  const phone = await openPhone({ user: adult });
  await phone.openTab('Tasks');
  phone.network.setMode('offline');
  await phone.page.getByRole('checkbox', { name: 'Complete Take the bins out' }).click();
  await adult.api.request('POST', '/auth/sign-out');
  phone.network.setMode('online');
  await signIn(phone, adult.email);

  await expect.poll(async () => (await owner.pull()).rows.tasks).toMatchObject([{ status: 'done' }]);
});

test('signing out clears the household and its reminders from the phone', async ({ family: { owner }, openPhone }) => {
  await owner.applyOps([buildTask(owner, { due_at: getTimeFromNow(60), remind_offset_min: 0 })]);
  const phone = await openPhone({ user: owner });
  await expect.poll(() => phone.listNotifications('scheduled')).toHaveLength(1);
  await phone.openMoreItem('Sign out');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(phone.getText('Welcome to Mudroom')).toBeVisible();
  await expect.poll(() => phone.page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/bins|Maple House/);
});
