import { createDemoFamily, type TourContext } from '../support/tour';

export async function runTour({ server, openPhone, capture }: TourContext) {
  const { owner, child } = await createDemoFamily(server);
  await owner.api.request('DELETE', `/members/${child.memberId}`);
  const phone = await openPhone({ user: owner, deviceState: { notificationPermission: 'denied' } });
  await phone.getButton(/^Inbox, /).click();
  await capture(phone, 'inbox');
  await phone.getButton('Notification settings').click();
  await capture(phone, 'settings-denied');

  const newPhone = await openPhone({ user: (await server.createFamily()).owner });
  await newPhone.getButton('Inbox').click();
  await capture(newPhone, 'inbox-empty');
  await newPhone.getButton('Notification settings').click();
  await capture(newPhone, 'settings-not-asked');
  await newPhone.getButton('Allow notifications').click();
  await capture(newPhone, 'settings-allowed');
}
