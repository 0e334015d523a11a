import sharp from 'sharp';

import { buildCard, EAN13_NUMBER } from '../support/cards';
import { decodeBarcodes } from '../support/decodeBarcodes';
import { openCard, openNewCard, scanBarcode } from './support/cardFlows';
import { expect, test } from './support/fixtures';

const NAVY = '#000080';
const LONG_NUMBER = 'member-Kx7/2027/household-0042-aZ';
// ZXing reports UPC-A as the EAN-13 that has the same bars.
const DECODED_UPC_A = { format: 'EAN13', text: '0012345678905' };
const DECODER_CASES = [
  ['EAN13', EAN13_NUMBER, { format: 'EAN13', text: EAN13_NUMBER }],
  ['UPC_A', '012345678905', DECODED_UPC_A],
  ['CODE128', 'k0770001234', { format: 'Code128', text: 'k0770001234' }],
  ['CODE128', LONG_NUMBER, { format: 'Code128', text: LONG_NUMBER }],
  ['QR', 'Zoë Müller 会員 №42', { format: 'QRCode', text: 'Zoë Müller 会員 №42' }],
];

const getBarcode = (phone) => phone.page.getByRole('img', { name: /^Barcode/ });
const readCards = async (user) => (await user.pull()).rows.loyalty_cards;

async function expectScreenToScanAs(phone, expected) {
  await expect.poll(async () => decodeBarcodes(await phone.page.screenshot())).toMatchObject([expected]);
}

async function saveCard(phone) {
  await phone.getField('Store').fill('Greenway');
  await phone.getButton('Save').click();
}

async function openStoredCard(openPhone, user) {
  const phone = await openPhone({ user });
  await phone.openMoreItem('Loyalty cards');
  await openCard(phone);
  return phone;
}

test('acceptance 11: with the camera denied, a typed EAN-13 saves and shows its barcode', async ({
  family,
  openPhone,
}) => {
  const phone = await openPhone({ user: family.owner, deviceState: { cameraPermission: 'denied' } });
  await openNewCard(phone);
  await expect(phone.getText(/^Camera access is off/)).toBeVisible();
  await expect(phone.getButton('Scan the barcode')).toBeHidden();
  await phone.getField('Card number').fill('2 001234 567893');
  await saveCard(phone);
  await openCard(phone);

  await expect(phone.page.getByRole('heading', { name: 'Greenway' })).toBeVisible();
  await expectScreenToScanAs(phone, { format: 'EAN13', text: EAN13_NUMBER });
  await expect.poll(() => readCards(family.adult)).toMatchObject([{ number: EAN13_NUMBER, format: 'EAN13' }]);
});

for (const colorScheme of ['light', 'dark']) {
  test(`a decoder reads each format from a screenshot of a navy card, ${colorScheme}`, async ({
    family,
    openPhone,
  }) => {
    await family.owner.applyOps(
      DECODER_CASES.map(([format, number], index) =>
        buildCard({ store_name: `Store ${index}`, format, number, color: NAVY }),
      ),
    );
    const phone = await openPhone({ user: family.owner, colorScheme, deviceScaleFactor: 2 });
    await phone.openMoreItem('Loyalty cards');
    for (const [index, [, , expected]] of DECODER_CASES.entries()) {
      await openCard(phone, `Store ${index}`);
      await expectScreenToScanAs(phone, expected);
      await phone.getButton('Back').click();
    }
  });
}

test('in dark mode a barcode is pure black on white, with a quiet zone', async ({ family, openPhone }) => {
  await family.owner.applyOps([buildCard({ color: NAVY })]);
  const viewport = { width: 375, height: 812 };
  const phone = await openPhone({ user: family.owner, colorScheme: 'dark', deviceScaleFactor: 3, viewport });
  await phone.openMoreItem('Loyalty cards');
  await openCard(phone);

  async function readPixelRow() {
    const image = sharp(await getBarcode(phone).screenshot());
    const { width } = await image.metadata();
    const row = await image.extract({ left: 0, top: 100, width, height: 1 }).greyscale().raw().toBuffer();
    return [...row].map((level) => ({ 0: 'B', 255: 'W' })[level] ?? '?').join('');
  }

  // A module is 8 pixels here, so ten blank modules come before the first guard bar and after the last.
  await expect.poll(readPixelRow).toMatch(/^W{80,}B{8}(W{8}|B{8}){93}B{8}W{80,}$/);
});

for (const [type, data, format, expected] of [
  ['code128', 'k0770001234', 'CODE128', { format: 'Code128', text: 'k0770001234' }],
  ['ean13', '012345678905', 'UPC_A', DECODED_UPC_A],
]) {
  test(`${data}, scanned as ${type}, is stored and drawn exactly`, async ({ family, openPhone }) => {
    const phone = await openPhone({ user: family.owner });
    await openNewCard(phone);
    await scanBarcode(phone, type, data);
    await saveCard(phone);
    await openCard(phone);

    await expectScreenToScanAs(phone, expected);
    await expect.poll(() => readCards(family.adult)).toMatchObject([{ number: data, format }]);
  });
}

test('a scan in a format that cannot be drawn shows its number and no barcode', async ({ family, openPhone }) => {
  const phone = await openPhone({ user: family.owner });
  await openNewCard(phone);
  await scanBarcode(phone, 'code39', EAN13_NUMBER);
  await saveCard(phone);
  await openCard(phone);

  await expect(phone.getText('2001 2345 6789 3')).toHaveCSS('font-size', '32px');
  await expect(getBarcode(phone)).toBeHidden();
});

test('a number too long to draw says so', async ({ family, openPhone }) => {
  await family.owner.applyOps([buildCard({ format: 'CODE128', number: 'x'.repeat(80) })]);
  const phone = await openStoredCard(openPhone, family.owner);

  await expect(phone.getText(/^This is too long/)).toBeVisible();
  await expect(getBarcode(phone)).toBeHidden();
});

test('refusing the camera prompt leaves only typing', async ({ family, openPhone }) => {
  const phone = await openPhone({ user: family.owner, deviceState: { cameraPromptAnswer: 'denied' } });
  await openNewCard(phone);
  await phone.getButton('Scan the barcode').click();

  await expect(phone.getButton('Open Settings')).toBeVisible();
  await expect(phone.getButton('Scan the barcode')).toBeHidden();
});

test('a blank store and a wrong check digit each get a message, and the number is kept', async ({
  family,
  openPhone,
}) => {
  const phone = await openPhone({ user: family.owner });
  await openNewCard(phone);
  await phone.getField('Card number').fill('2 001234 567890');
  await phone.getButton('Save').click();

  await expect(phone.page.getByRole('dialog').getByRole('alert')).toHaveText([/can't be blank/, /last digit/]);
  await expect(phone.getField('Card number')).toHaveValue('2 001234 567890');
});

test('choosing a format that fits the number clears its message', async ({ family, openPhone }) => {
  const phone = await openPhone({ user: family.owner });
  await openNewCard(phone);
  await phone.getField('Card number').fill('2001234567890');
  await saveCard(phone);
  await expect(phone.getText(/^The last digit/)).toBeVisible();
  await phone.chooseOption('Code 128');

  await expect(phone.getText(/^The last digit/)).toBeHidden();
});

test('the editor warns about a number that is already saved', async ({ family, openPhone }) => {
  await family.owner.applyOps([buildCard()]);
  const phone = await openPhone({ user: family.adult });
  await openNewCard(phone);
  await phone.getField('Card number').fill('2 001234 567893');

  await expect(phone.getText('Your “Greenway” card already has this number.')).toBeVisible();
});

test('brightness is raised on a card and restored on leaving it', async ({ family, openPhone }) => {
  await family.owner.applyOps([buildCard()]);
  const phone = await openStoredCard(openPhone, family.owner);
  await expect.poll(() => phone.readDeviceState('isBrightnessRaised')).toBe(true);
  await phone.getButton('Back').click();

  await expect.poll(() => phone.readDeviceState('isBrightnessRaised')).toBe(false);
});

test('a card added offline opens after a restart that is still offline', async ({ family, openPhone }) => {
  const phone = await openPhone({ user: family.owner });
  await openNewCard(phone);
  phone.network.setMode('offline');
  await phone.getField('Card number').fill(EAN13_NUMBER);
  await saveCard(phone);
  await expect(phone.getText('Card added')).toBeVisible();
  await phone.restartApp();
  await phone.openMoreItem('Loyalty cards');
  await openCard(phone);

  await expectScreenToScanAs(phone, { text: EAN13_NUMBER });
});

test('renaming a card leaves its content untouched', async ({ family, openPhone }) => {
  const number = ' line one\nline  two';
  await family.owner.applyOps([buildCard({ format: 'QR', number })]);
  const phone = await openStoredCard(openPhone, family.adult);
  await phone.getButton('Edit card').click();
  await phone.getField('Store').fill('Hilltop');
  await phone.getButton('Save').click();

  await expect.poll(() => readCards(family.owner)).toMatchObject([{ store_name: 'Hilltop', number }]);
});

test('deleting a card returns to the grid, where Undo restores it', async ({ family, openPhone }) => {
  await family.owner.applyOps([buildCard()]);
  const phone = await openStoredCard(openPhone, family.owner);
  await phone.getButton('Edit card').click();
  await phone.getButton('Delete').click();
  await phone.page.getByLabel('Delete this card?').getByRole('button', { name: 'Delete' }).click();
  await expect(phone.getText('No cards yet')).toBeVisible();
  await phone.getButton('Undo').click();

  await expect(phone.getButton('Greenway, ending in 7893')).toBeVisible();
});

test('a child can show a card but not edit or add one', async ({ family, openPhone }) => {
  await family.owner.applyOps([buildCard()]);
  const phone = await openStoredCard(openPhone, family.child);
  await expect(getBarcode(phone)).toBeVisible();
  await expect(phone.getButton('Edit card')).toBeHidden();
  await phone.getButton('Back').click();

  await expect(phone.getButton(/^Greenway/)).toBeVisible();
  await expect(phone.getButton('New card')).toBeHidden();
});

test('search ignores case and accents', async ({ family, openPhone }) => {
  await family.owner.applyOps([...'ABCDEFGH', 'Le Café'].map((name) => buildCard({ store_name: name })));
  const phone = await openPhone({ user: family.owner });
  await phone.openMoreItem('Loyalty cards');
  await phone.getField('Search cards').fill(' CAFE');

  await expect(phone.getButton(/ending in/)).toHaveText([/^Le Café/]);
});
