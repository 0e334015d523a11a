import { createDemoFamily, type TourContext } from '../support/tour';

export async function runTour({ server, openPhone, capture }: TourContext) {
  const phone = await openPhone({ user: (await createDemoFamily(server)).owner });
  await phone.openMoreItem('Maintenance');
  await capture(phone, 'list');
  await phone.getButton(/furnace filter/).click();
  await capture(phone, 'history');
  await phone.getButton('Record an earlier time').click();
  await capture(phone, 'earlier-time');
  await phone.getButton('Close').click();
  await phone
    .getButton(/^Edit the note/)
    .first()
    .click();
  await capture(phone, 'note');

  const emptyPhone = await openPhone({ user: (await server.createFamily()).owner });
  await emptyPhone.openMoreItem('Maintenance');
  await capture(emptyPhone, 'empty');
  await emptyPhone.getButton(/^Upkeep ideas/).click();
  await emptyPhone.getButton(/^Clean the washing machine/).click();
  await emptyPhone.getButton('Add the date').click();
  await capture(emptyPhone, 'editor-template');
  await emptyPhone.getButton('Remove last done date').click();
  await emptyPhone.getButton('Save').click();
  await capture(emptyPhone, 'ideas');
  await emptyPhone.getButton(/^Clean the washing machine.*Added/).click();
  await capture(emptyPhone, 'history-empty');
}
