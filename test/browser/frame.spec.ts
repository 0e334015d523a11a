import { buildCard } from '../support/cards';
import { buildTask } from '../support/ops';
import { expect, test } from './support/fixtures';

/** Presses the controls within one task, as queued taps arrive when the JavaScript thread was busy. */
async function pressTogether(phone, ...controls) {
  const elements = await Promise.all(controls.map((control) => control.elementHandle()));
  await phone.page.evaluate((targets) => targets.forEach((target) => target.click()), elements);
}

test('a crash in one screen shows a way back and keeps the queue', async ({ server, family, openPhone }) => {
  const card = buildCard();
  await family.owner.applyOps([card]);
  // No op can store this color, and a tile throws when it computes the contrast.
  await server.context.pool.query(`update loyalty_cards set color = 'corrupt' where id = $1`, [card.payload.id]);
  const phone = await openPhone({ user: family.owner });
  await phone.openTab('Shopping');
  phone.network.setMode('offline');
  await phone.getField('Add an item').fill('Milk');
  await phone.getButton('Add').click();

  await phone.openMoreItem('Loyalty cards');
  await expect(phone.getText('This screen ran into a problem. Your changes are safe.')).toBeVisible();
  await phone.getButton('Back').click();

  await expect(phone.getText('1 pending')).toBeVisible();
  phone.network.setMode('online');
  await expect
    .poll(async () => (await family.adult.readRows()).find('shopping_items', { name: 'Milk' }))
    .toHaveLength(1);
});

test('a double tap on Back goes back one screen', async ({ family, openPhone }) => {
  const phone = await openPhone({ user: family.owner });
  await phone.openMoreItem('Maintenance');
  await phone.getButton(/^Upkeep ideas/).click();
  await phone.page.getByRole('heading', { name: 'Upkeep ideas' }).waitFor();

  await pressTogether(phone, phone.getButton('Back'), phone.getButton('Back'));

  await expect(phone.page.getByRole('heading', { level: 1 })).toHaveText('Maintenance');
});

test('two quick taps open one sheet', async ({ family: { owner }, openPhone }) => {
  await owner.applyOps([buildTask(owner, { title: 'Bins' })]);
  const phone = await openPhone({ user: owner });
  await phone.openTab('Tasks');

  await pressTogether(phone, phone.getButton('Snooze Bins'), phone.getButton('Hand over Bins'));

  await expect(phone.page.getByRole('dialog', { includeHidden: true })).toHaveAccessibleName('Snooze');
});

test('the Undo toast stays clear of a sheet that opens after it', async ({ family, openPhone }) => {
  const phone = await openPhone({ user: family.owner });
  await phone.openTab('Shopping');
  await phone.getField('Add an item').fill('Milk');
  await phone.getButton('Add').click();

  await phone.getButton('Edit Milk').click();

  const sheet = await phone.page.getByRole('dialog').boundingBox();
  const toast = await phone.page.getByRole('status').boundingBox();
  expect(toast.y + toast.height).toBeLessThanOrEqual(sheet.y);
});
