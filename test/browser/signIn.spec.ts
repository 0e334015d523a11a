import { randomUUID } from 'node:crypto';

import { chooseGoogleAccount } from './support/accountFlows';
import { expect, test } from './support/fixtures';

test('a Gmail account signs in without a code', async ({ openPhone }) => {
  const phone = await openPhone();
  await chooseGoogleAccount(phone, `${randomUUID()}@gmail.com`);

  await expect(phone.getText('Set up your household')).toBeVisible();
});

test('any other Google account reaches its household after an emailed code', async ({ server, family, openPhone }) => {
  const phone = await openPhone();
  await chooseGoogleAccount(phone, family.adult.email);
  await expect(phone.getText(/^To confirm that this address is yours/)).toBeVisible();
  await phone.getField('6-digit code').fill(server.mailbox.getSignInCode(family.adult.email));
  await phone.getButton('Sign in').click();

  await expect(phone.page.getByRole('banner')).toContainText('Adam');
});

test("cancelling Google's chooser shows no error", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getButton('Continue with Google').click();
  await phone.getButton('Cancel').click();

  await expect(phone.getButton('Continue with Google')).toBeEnabled();
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
});

test("a number typed in the phone's own region signs in by SMS", async ({ server, openPhone }) => {
  const phone = await openPhone();
  await phone.getButton('Use a phone number instead').click();
  await phone.getField('Phone number').fill('(201) 555-0123');
  await phone.getButton('Send code').click();
  await expect(phone.getText('We sent a code to +1 201 555 0123.')).toBeVisible();
  await phone.getField('6-digit code').fill(server.mailbox.getSignInCode('+12015550123'));
  await phone.getButton('Sign in').click();

  await expect(phone.getText('Set up your household')).toBeVisible();
});

test("another country's number is asked for its country code", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getButton('Use a phone number instead').click();
  await phone.getField('Phone number').fill('06 39 98 12 34');
  await phone.getButton('Send code').click();

  await expect(phone.page.getByRole('alert')).toContainText('country code');
});

test('Welcome hides a sign-in method that the server lacks', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.route('**/capabilities', (route) =>
    route.fulfill({ json: { phone_sign_in: true, google_sign_in: false } }),
  );
  await phone.restartApp();

  await expect(phone.getButton('Use a phone number instead')).toBeVisible();
  await expect(phone.getButton('Continue with Google')).toHaveCount(0);
});
