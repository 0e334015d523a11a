import type { Phone } from './phone';

export async function chooseGoogleAccount(phone: Phone, email: string) {
  await phone.getButton('Continue with Google').click();
  await phone.getField('Google account').fill(email);
  await phone.getButton('Continue').click();
}

/** Presses the list row or card whose text starts with `title`. */
export async function openRow(phone: Phone, title: string) {
  await phone.getButton(new RegExp(`^${title}`)).click();
}

export async function openMember(phone: Phone, name: string) {
  await phone.openMoreItem('Members');
  await openRow(phone, name);
}

export async function addChild(phone: Phone, name: string) {
  await phone.getButton('Add a child without a phone').click();
  await phone.getField('Name').fill(name);
  await phone.chooseOption('Teal');
  await phone.getButton('Save').click();
}

export function readPhoneStorage(phone: Phone) {
  return phone.page.evaluate(() => JSON.stringify(localStorage));
}
