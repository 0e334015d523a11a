import type { Phone } from './phone';

export async function openCard(phone: Phone, storeName = 'Greenway') {
  await phone.getButton(new RegExp(`^${storeName}`)).click();
}

export async function openNewCard(phone: Phone) {
  await phone.openMoreItem('Loyalty cards');
  await phone.getButton('New card').click();
}

export async function scanBarcode(phone: Phone, type: string, data: string) {
  await phone.getButton('Scan the barcode').click();
  await phone.page.getByLabel('Scanned type').selectOption(type);
  await phone.getField('Scanned data').fill(data);
  await phone.getButton('Simulate scan').click();
}
