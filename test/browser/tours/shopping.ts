import { buildUpdate } from '../../support/ops';
import { buildItem, buildTick } from '../../support/shopping';
import { createDemoFamily, type TourContext } from '../support/tour';

const LONG_NAME = 'Extra-strong reusable beeswax sandwich wraps, the yellow ones that Grandma likes';
const LONG_AISLE = 'International foods and special diets';

export async function runTour({ server, openPhone, capture }: TourContext) {
  const { owner, child } = await createDemoFamily(server);
  const phone = await openPhone({ user: owner });
  await phone.getButton(/items to get/).click();
  await capture(phone, 'list');
  await phone.getButton('Edit Apples').click();
  await capture(phone, 'editor');
  await phone.getButton('Close').click();
  phone.network.setMode('offline');
  await phone.page.getByRole('checkbox', { name: 'Apples, 6' }).click();
  await capture(phone, 'ticked-offline');
  phone.network.setMode('online');

  await phone.restartApp();
  await phone.openMoreItem('Aisle order');
  await capture(phone, 'aisle-order');
  await phone.getButton('Edit Pets').click();
  await capture(phone, 'aisle-editor');

  const childPhone = await openPhone({ user: child });
  await childPhone.openMoreItem('Aisle order');
  await capture(childPhone, 'aisle-order-child');

  const newOwner = (await server.createFamily()).owner;
  const newPhone = await openPhone({ user: newOwner });
  await newPhone.openTab('Shopping');
  await capture(newPhone, 'empty');
  await newPhone.getField('Add an item').fill(`${LONG_NAME} best`);
  await newPhone.getButton('Add').click();
  await capture(newPhone, 'name-too-long');

  await newPhone.getField('Add an item').fill('');
  const tickedAdd = buildItem('Milk', '2');
  await newOwner.applyOps([
    buildUpdate('aisle_orders', newOwner.householdId, { aisles: [LONG_AISLE] }),
    buildItem(LONG_NAME, '1 gallon + 300 ml + 2 (14 ounce) cans + some', { aisle: LONG_AISLE }),
    buildItem('Donaudampfschifffahrtsgesellschaftskapitänsmützenreiniger', '1', { aisle: LONG_AISLE }),
    tickedAdd,
    buildTick(tickedAdd),
  ]);
  await newPhone.getText(LONG_NAME).waitFor();
  await capture(newPhone, 'long-names');
  await newPhone.getButton('Change aisle order').scrollIntoViewIfNeeded();
  await capture(newPhone, 'done');
  await newPhone.getButton('Change aisle order').click();
  await capture(newPhone, 'aisle-order-long-name');
}
