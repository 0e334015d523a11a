import { randomUUID } from 'node:crypto';

import { requestCode, submitInviteCode } from '../support/flows';
import type { TourContext } from '../support/tour';

export async function runTour({ server, openPhone, capture }: TourContext) {
  const newcomer = await openPhone();
  await capture(newcomer, 'welcome');
  await requestCode(newcomer, `olive.${randomUUID().slice(0, 4)}@example.com`);
  await newcomer.getField('6-digit code').fill('123');
  await newcomer.getButton('Sign in').click();
  await capture(newcomer, 'code-error');

  const phone = await openPhone({ user: await server.signIn() });
  await capture(phone, 'create');
  await submitInviteCode(phone, 'ABCD2345', 'Olive');
  await capture(phone, 'join-error');
}
