import { SCHOOL_FEED_URL } from '../../../dev/demo/schoolFeed';
import { buildInsert } from '../../support/ops';
import { connectDeviceCalendars, getSourceCard, getToggle } from '../support/calendarFlows';
import type { TourContext } from '../support/tour';

export async function runTour({ server, openPhone, capture }: TourContext) {
  const { owner, adult } = await server.createFamily();
  const staleSource = {
    provider: 'device',
    external_id: '1',
    name: 'Northern district volunteer fire brigade rota',
    shared: true,
  };
  await adult.applyOps([{ ...buildInsert('calendar_sources', staleSource), created_at: '2020-01-01T00:00:00.000Z' }]);

  const phone = await openPhone({ user: owner });
  await connectDeviceCalendars(phone);
  await getToggle(phone, 'Personal', 'Share with household').click();
  await capture(phone, 'share-dialog');
  await phone.getButton('Busy times only').click();
  await capture(phone, 'device');
  await phone.getButton('Options for Personal').click();
  await capture(phone, 'options');
  await phone.getButton('Close').click();

  await phone.getButton(/^Connect a Google account/).click();
  await getSourceCard(phone, 'Town choir').scrollIntoViewIfNeeded();
  await capture(phone, 'google');
  await phone.getButton(/^Add a calendar link/).click();
  await phone.getField('Link').fill(SCHOOL_FEED_URL);
  await capture(phone, 'add-link');
  await phone.getButton('Add and share').click();
  await getSourceCard(phone, 'Alder School').waitFor();
  await getSourceCard(phone, staleSource.name).scrollIntoViewIfNeeded();
  await capture(phone, 'links-and-others');

  const deniedPhone = await openPhone({ user: adult, deviceState: { calendarPromptAnswer: 'denied' } });
  await deniedPhone.openMoreItem('Calendar sources');
  await capture(deniedPhone, 'first-visit');
  await deniedPhone.getButton(/^Connect this phone/).click();
  await capture(deniedPhone, 'denied');
}
