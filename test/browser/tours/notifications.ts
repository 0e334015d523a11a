import type { TourContext } from '../support/tour';

export async function runTour({ server, openPhone, capture }: TourContext) {
  const { owner } = await server.createFamily();
  const phone = await openPhone({ user: owner, deviceState: { notificationPermission: 'denied' } });
  await phone.openMoreItem('Notifications');
  await capture(phone, 'settings-denied');
}
