import { createDemoFamily, type TourContext } from '../support/tour';

export async function runTour({ server, openPhone, capture }: TourContext) {
  const { owner, child } = await createDemoFamily(server);
  const phone = await openPhone({ user: owner });
  await capture(phone, 'home');
  await phone.openTab('Tasks');
  await capture(phone, 'mine');
  await phone.getButton('Snooze Sign the school trip form').click();
  await capture(phone, 'snooze');
  await phone.getButton('Close').click();
  await phone.getText('Pack the lunches').click();
  await capture(phone, 'editor');
  await phone.getButton('Delete').click();
  await capture(phone, 'delete-dialog');

  await phone.restartApp();
  await phone.openTab('Tasks');
  await phone.openTab('By person');
  phone.network.setMode('offline');
  await phone.page.getByRole('checkbox').first().click();
  await capture(phone, 'by-person-offline');
  phone.network.setMode('online');

  await phone.restartApp();
  await phone.openMoreItem('Maintenance');
  await capture(phone, 'maintenance');
  await phone.getButton(/smoke alarms/).click();
  await capture(phone, 'history');

  const childPhone = await openPhone({ user: child });
  await childPhone.getText('Feed Biscuit').click();
  await capture(childPhone, 'editor-child');

  const emptyPhone = await openPhone({ user: (await server.createFamily()).owner });
  await emptyPhone.openTab('Tasks');
  await capture(emptyPhone, 'empty');
  await emptyPhone.getButton('Maintenance').click();
  await capture(emptyPhone, 'maintenance-empty');
  await emptyPhone.getButton('New maintenance job').click();
  await capture(emptyPhone, 'editor-new');
}
