import { buildCard } from '../../support/cards';
import { openCard, openNewCard, scanBarcode } from '../support/cardFlows';
import { createDemoFamily, type TourContext } from '../support/tour';

const EXTREME_CARDS = [
  {
    store_name: 'Allotment and Community Garden Society of Upper Birch Lane',
    number: 'member-Kx7/2027/household-0042',
    format: 'CODE128',
    color: '#000080',
  },
  { store_name: 'Bakery', number: 'Zx81-'.repeat(16), format: 'CODE128', color: '#fde68a' },
  { store_name: 'Bürobedarfsgroßhandelsgesellschaft', number: '4006381333931' },
];

export async function runTour({ server, openPhone, capture }: TourContext) {
  const { owner } = await createDemoFamily(server);
  await owner.applyOps(EXTREME_CARDS.map(buildCard));
  const phone = await openPhone({ user: owner });
  await phone.openMoreItem('Loyalty cards');
  await capture(phone, 'grid');
  for (const [storeName, captureName] of [
    ['Greenway', 'ean13'],
    ['Café', 'qr'],
    ['Town', 'number-only'],
    ['Allotment', 'long'],
    ['Bakery', 'too-long'],
  ]) {
    await phone.getField('Search cards').fill(storeName);
    await openCard(phone, storeName);
    await capture(phone, captureName);
    await phone.getButton('Back').click();
  }
  await phone.getField('Search cards').fill('Zoo');
  await capture(phone, 'no-match');
  await phone.getField('Search cards').fill('Hilltop');
  await openCard(phone, 'Hilltop');
  await phone.getButton('Edit card').click();
  await capture(phone, 'editor');
  await scanBarcode(phone, 'ean13', '2001234567893');
  await capture(phone, 'editor-duplicate');

  const emptyFamily = await server.createFamily();
  const emptyPhone = await openPhone({ user: emptyFamily.owner });
  await emptyPhone.openMoreItem('Loyalty cards');
  await capture(emptyPhone, 'empty');
  await emptyPhone.getButton('Add a card').click();
  await capture(emptyPhone, 'new');
  await emptyPhone.getButton('Scan the barcode').click();
  await capture(emptyPhone, 'scanning');
  await emptyPhone.getButton('Fail').click();
  await emptyPhone.getField('Card number').fill('6340 0412 98');
  await capture(emptyPhone, 'camera-failed');

  const deniedPhone = await openPhone({ user: emptyFamily.adult, deviceState: { cameraPermission: 'denied' } });
  await openNewCard(deniedPhone);
  await deniedPhone.getField('Card number').fill('2001234567890');
  await deniedPhone.getButton('Save').click();
  await capture(deniedPhone, 'denied-with-errors');
}
