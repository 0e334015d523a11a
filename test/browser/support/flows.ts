import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Phone } from './phone';

export async function requestCode(phone: Phone, email: string) {
  await phone.getField('Email address').fill(email);
  await phone.getButton('Send code').click();
}

/** Signs in with the code that the dev entry shows. */
export async function signIn(phone: Phone, email = `${randomUUID()}@example.com`) {
  await requestCode(phone, email);
  const bannerText = await phone.page.getByLabel('Dev mailbox').innerText();
  await phone.getField('6-digit code').fill(bannerText.slice(-6));
  await phone.getButton('Sign in').click();
}

export async function createHousehold(phone: Phone, name: string, displayName: string) {
  await phone.getField('Household name').fill(name);
  await phone.getField('Your name').fill(displayName);
  await phone.getButton('Create household').click();
  await expect(phone.page.getByRole('heading', { name: 'Home' })).toBeVisible();
}

export async function submitInviteCode(phone: Phone, code: string, displayName: string) {
  await phone.openTab('Join');
  await phone.getField('Invite code').fill(code);
  await phone.getField('Your name').fill(displayName);
  await phone.getButton('Join household').click();
}
