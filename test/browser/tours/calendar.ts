import { seedDemoSchoolFeed } from '../../../dev/demo/calendars';
import { getDemoTime } from '../../../dev/demo/family';
import { buildInsert } from '../../support/ops';
import { getEvents } from '../support/calendarFlows';
import { createDemoFamily, WEEK_VIEW_OPTIONS, type TourContext } from '../support/tour';

export async function runTour({ server, openPhone, capture }: TourContext) {
  const family = await createDemoFamily(server);
  const { owner, adult, child } = family;
  await seedDemoSchoolFeed(family);
  await owner.applyOps([
    buildInsert('events', {
      title: 'Parent and teacher conference about the spring fundraiser, in the upstairs library',
      start_at: getDemoTime(family, 0, 19),
      end_at: getDemoTime(family, 0, 20),
      member_ids: [owner.memberId, adult.memberId, child.memberId],
    }),
  ]);

  const phone = await openPhone({ user: owner });
  await phone.openTab('Calendar');
  await capture(phone, 'month');
  await phone.openTab('Week');
  await capture(phone, 'week', WEEK_VIEW_OPTIONS);
  await phone.openTab('Day');
  await capture(phone, 'day');
  await phone.page.getByRole('checkbox', { name: 'Show events for Cleo' }).click();
  await getEvents(phone, 'Swim lesson').click();
  await capture(phone, 'detail');
  await phone.getButton('Edit').click();
  await capture(phone, 'editor');
  await phone.page.getByRole('switch', { name: 'Stop repeating on a date' }).click();
  await capture(phone, 'editor-repeat');
  await phone.getButton('Save').click();
  await capture(phone, 'scope-dialog');

  await phone.restartApp();
  await phone.openTab('Calendar');
  await phone.getButton('Find a time').click();
  await capture(phone, 'find-time');

  const emptyPhone = await openPhone({ user: (await server.createFamily()).owner });
  await emptyPhone.openTab('Calendar');
  await capture(emptyPhone, 'empty');
}
