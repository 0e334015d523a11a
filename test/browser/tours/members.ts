import type { TourContext } from '../support/tour';

export async function runTour({ server, openPhone, capture }: TourContext) {
  const phone = await openPhone({ user: (await server.createFamily()).owner });
  await phone.openTab('More');
  await capture(phone, 'more');
  await phone.openMoreItem('Members');
  await phone.getButton('Invite someone').click();
  await capture(phone, 'invite');
  await phone.getButton('Create invite').click();
  await capture(phone, 'invite-code');
  await phone.getButton('Close').click();
  await capture(phone, 'list');
}
