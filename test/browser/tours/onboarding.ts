import { randomUUID } from 'node:crypto';

import { chooseGoogleAccount } from '../support/accountFlows';
import { requestCode, submitInviteCode } from '../support/flows';
import type { TourContext } from '../support/tour';

export async function runTour({ server, openPhone, capture }: TourContext) {
  const newcomer = await openPhone();
  await capture(newcomer, 'welcome');
  await newcomer.getButton('Use a phone number instead').click();
  await newcomer.getField('Phone number').fill('06 39 98 12 34');
  await newcomer.getButton('Send code').click();
  await capture(newcomer, 'phone-error');
  await newcomer.getButton('Use an email address instead').click();
  await requestCode(newcomer, `olive.${randomUUID().slice(0, 4)}@example.com`);
  await newcomer.getField('6-digit code').fill('123');
  await newcomer.getButton('Sign in').click();
  await capture(newcomer, 'code-error');
  await newcomer.getButton('Use a different address').click();
  await chooseGoogleAccount(newcomer, `adam.${randomUUID().slice(0, 4)}@example.com`);
  await newcomer.getField('6-digit code').waitFor();
  await capture(newcomer, 'google-code');

  const phone = await openPhone({ user: await server.signIn() });
  await capture(phone, 'create');
  await submitInviteCode(phone, 'ABCD2345', 'Olive');
  await capture(phone, 'join-error');
}
