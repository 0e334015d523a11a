import { range } from 'es-toolkit';

import { seedDemoSchoolFeed } from '../../../dev/demo/calendars';
import { getDemoTime } from '../../../dev/demo/family';
import { buildInsert } from '../../support/ops';
import { getEvents } from '../support/calendarFlows';
import { createDemoFamily, type TourContext } from '../support/tour';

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
  await capture(phone, 'week');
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

  const { owner: newOwner } = await server.createFamily();
  const emptyPhone = await openPhone({ user: newOwner });
  await emptyPhone.openTab('Calendar');
  await capture(emptyPhone, 'empty');

  const times = { start_at: getDemoTime(family, 0, 16), end_at: getDemoTime(family, 0, 17) };
  await newOwner.applyOps(range(18).map((index) => buildInsert('events', { title: `Heat ${index + 1}`, ...times })));
  await emptyPhone.openTab('Day');
  await emptyPhone.getButton(/^Heat .*; Heat /).click();
  await capture(emptyPhone, 'event-choice');
}
