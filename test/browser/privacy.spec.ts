import { readFile } from 'node:fs/promises';

import { buildTask } from '../support/ops';
import { openRow, readPhoneStorage } from './support/accountFlows';
import { expect, test } from './support/fixtures';

async function openPrivacyItem(phone, title) {
  await phone.openMoreItem('Privacy');
  await openRow(phone, title);
}

async function confirmAccountDeletion(phone) {
  await phone.getButton('Delete my account').click();
  await phone.getButton('Delete').click();
  await expect(phone.getText('Welcome to Mudroom')).toBeVisible();
}

test('an adult exports the household as a JSON file', async ({ family: { adult }, openPhone }) => {
  await adult.applyOps([buildTask(adult)]);
  const phone = await openPhone({ user: adult });
  await openPrivacyItem(phone, 'Export household data');
  await phone.getButton('Create export').click();
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.getButton('Save or share').click()]);

  expect(download.suggestedFilename()).toMatch(/^mudroom-[\d-]{10}\.json$/);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).tables).toMatchObject({
    households: [{ name: 'Maple House' }],
    tasks: [{ title: 'Take the bins out' }],
  });
});

test('a child is offered account deletion, but no export or household deletion', async ({ family, openPhone }) => {
  const phone = await openPhone({ user: family.child });
  await phone.openMoreItem('Privacy');

  await expect(phone.getText('Delete account')).toBeVisible();
  await expect(phone.getText(/^(Export household data|Delete household)$/)).toHaveCount(0);
});

test('deleting the account leaves nothing of it on the phone', async ({ family: { adult }, openPhone }) => {
  const { user_id } = await adult.readAccount();
  const phone = await openPhone({ user: adult });
  await openPrivacyItem(phone, 'Delete account');
  await confirmAccountDeletion(phone);

  await expect.poll(() => readPhoneStorage(phone)).not.toMatch(new RegExp(`${user_id}|${adult.token}|Maple House`));
  await expect(adult.readAccount()).rejects.toMatchObject({ status: 401 });
});

test('an owner deletes the household by typing its name, and then the account', async ({ family, openPhone }) => {
  const childPhone = await openPhone({ user: family.child });
  await childPhone.openTab('Tasks');
  const phone = await openPhone({ user: family.owner });
  await openPrivacyItem(phone, 'Delete account');
  await phone.getButton('Delete household').click();
  await phone.getField('Household name').fill('Maple');
  await phone.getButton('Delete for everyone').click();
  await expect(phone.getText("That isn't the household's name.")).toBeVisible();
  await phone.getField('Household name').fill('maple house');
  await phone.getButton('Delete for everyone').click();

  await expect(childPhone.getText(/^You're no longer in your household/)).toBeVisible();
  await phone.getButton('Delete account').click();
  await confirmAccountDeletion(phone);
});

test('an account can be deleted from the web page, without the app', async ({ server, family: { adult }, page }) => {
  await page.goto(`${server.url}/privacy`);
  await page.getByRole('link', { name: 'Delete your Mudroom account' }).click();
  await page.getByLabel('Email address').fill(adult.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText(`We sent a code to ${adult.email}.`)).toBeVisible();
  await page.getByLabel('6-digit code').fill(server.mailbox.getSignInCode(adult.email));
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'Account deleted' })).toBeVisible();
  await expect(adult.readAccount()).rejects.toMatchObject({ status: 401 });
});
