import { addChild, openRow } from '../support/accountFlows';
import type { TourContext } from '../support/tour';

export async function runTour({ server, openPhone, capture }: TourContext) {
  const phone = await openPhone({ user: (await server.createFamily()).owner });
  await phone.openTab('More');
  await capture(phone, 'more');
  await phone.openMoreItem('Name and time zone');
  await phone.getField('Find another time zone').fill('spain');
  await capture(phone, 'household');
  await phone.getButton('Cancel').click();

  await phone.openMoreItem('Members');
  await phone.getButton('Invite someone').click();
  await capture(phone, 'invite');
  await phone.getButton('Create invite').click();
  await phone.getButton('Share invite').waitFor();
  await capture(phone, 'invite-code');
  await phone.getButton('Close').click();
  await addChild(phone, 'Maximilian Alexander Featherstonehaugh');
  await capture(phone, 'list');

  await openRow(phone, 'Adam');
  await capture(phone, 'adult');
  await phone.getButton('Remove from household').click();
  await capture(phone, 'remove');
  await phone.getButton('Cancel').click();
  await phone.getButton('Close').click();

  await openRow(phone, 'Maximilian');
  await capture(phone, 'child');
  await phone.getButton('Edit name and color').click();
  await capture(phone, 'editor');
  await phone.getButton('Cancel').click();
  await phone.getButton('Set up their own phone').click();
  phone.network.setMode('offline');
  await phone.getButton('Create invite').click();
  await capture(phone, 'child-invite-offline');
}
