import { buildAllDayTimes, buildEvent, buildImportedEvent, buildTimes, NOW, shareEvents } from '../support/calendars';
import { getEvents } from './support/calendarFlows';
import { expect, test } from './support/fixtures';

test.beforeEach(({ server }) => server.clock.set(NOW));

async function openCalendar(openPhone, user, options = {}) {
  const phone = await openPhone({ user, time: NOW, ...options });
  await phone.openTab('Calendar');
  return phone;
}

const readEvents = async (user) => (await user.readRows()).find('events', {});
const buildEventToday = (fields = {}) => buildEvent({ ...buildTimes('03-01 16:00', '17:00'), ...fields });

test('an event added offline shows at once, and reaches a child who can only view it', async ({
  family,
  openPhone,
}) => {
  const phone = await openCalendar(openPhone, family.owner);
  phone.network.setMode('offline');
  await phone.getButton('New event').click();
  await phone.getField('Title').fill('Dentist');
  await phone.page.getByLabel('Start time').fill('15:30');
  await phone.getButton('Save').click();
  await expect(getEvents(phone, 'Dentist')).toHaveAccessibleName('Dentist, Today, 3:30 PM – 4:30 PM, Everyone');
  phone.network.setMode('online');

  const childPhone = await openCalendar(openPhone, family.child);
  await expect(childPhone.getButton(/^(New event|Calendar sources)$/)).toHaveCount(0);
  await getEvents(childPhone, 'Dentist').click();
  await expect(childPhone.getText('Household calendar')).toBeVisible();
  await expect(childPhone.getButton(/^(Edit|Delete)$/)).toHaveCount(0);
});

test('the editor refuses an end that is not after the start', async ({ family, openPhone }) => {
  const phone = await openCalendar(openPhone, family.owner);
  await phone.getButton('New event').click();
  await phone.getField('Title').fill('Dentist');
  await phone.page.getByLabel('End time').fill('09:00');
  await phone.getButton('Save').click();

  await expect(phone.getText('The end must be after the start.')).toBeVisible();
  await expect(phone.getField('Title')).toHaveValue('Dentist');
});

test('an all-day event entered in Los Angeles is stored as its dates', async ({ family, openPhone }) => {
  const phone = await openCalendar(openPhone, family.owner, { timezoneId: 'America/Los_Angeles' });
  await phone.getButton(/^Friday, March 19/).click();
  await phone.getButton('New event').click();
  await phone.getField('Title').fill('Camping');
  await phone.page.getByRole('switch', { name: 'All day' }).click();
  await phone.page.getByLabel('End date').fill('2027-03-21');
  await phone.getButton('Save').click();

  await expect.poll(() => readEvents(family.owner)).toMatchObject([buildAllDayTimes('03-19', '03-22')]);
  await expect(phone.getButton(/, 1 event/)).toHaveText(['19', '20', '21']);
});

test('one occurrence of a series is renamed alone, and Undo reverts it', async ({ family, openPhone }) => {
  await family.owner.applyOps([buildEventToday({ recurrence_rule: 'FREQ=DAILY' })]);
  const phone = await openCalendar(openPhone, family.owner);
  await phone.openTab('Week');
  await getEvents(phone, 'Swim lesson, Tomorrow').click();
  await phone.getButton('Edit').click();
  await phone.getField('Title').fill('Swim gala');
  await phone.getButton('Save').click();
  await phone.getButton('Only this event').click();
  await expect(getEvents(phone, 'Swim gala, Tomorrow')).toHaveCount(1);
  await expect(getEvents(phone, 'Swim lesson')).toHaveCount(5);

  await phone.getButton('Undo').click();
  await expect(getEvents(phone, 'Swim lesson')).toHaveCount(6);
});

test('one of two simultaneous events in the week opens through a list', async ({ family, openPhone }) => {
  await family.owner.applyOps([buildEventToday(), buildEventToday({ title: 'Dentist' })]);
  const phone = await openCalendar(openPhone, family.owner);
  await phone.openTab('Week');
  await phone.getButton(/Dentist/).click();
  await phone.page.getByRole('dialog', { name: 'Choose an event' }).getByText('Dentist').click();

  await expect(phone.getButton('Edit')).toBeVisible();
});

test('a narrow phone lists the week, starting at today', async ({ family, openPhone }) => {
  await family.owner.applyOps([buildEventToday()]);
  const phone = await openCalendar(openPhone, family.owner, { viewport: { width: 320, height: 568 } });
  await phone.openTab('Week');

  await expect(phone.getText('Nothing planned')).toHaveCount(6);
  await expect(getEvents(phone, 'Swim lesson')).toBeInViewport({ ratio: 1 });
});

test('deleting this and later events ends a series', async ({ family, openPhone }) => {
  await family.owner.applyOps([buildEventToday({ recurrence_rule: 'FREQ=WEEKLY' })]);
  const phone = await openCalendar(openPhone, family.owner);
  await phone.getButton(/^Monday, March 15/).click();
  await getEvents(phone, 'Swim lesson').click();
  await phone.getButton('Delete').click();
  await phone.getButton('This and later events').click();

  await expect(phone.getButton(/, 1 event/)).toHaveText(['1', '8']);
});

test('an imported event can be given other people', async ({ family, openPhone }) => {
  await shareEvents(family.adult, [buildImportedEvent(buildTimes('03-01 09:00', '10:00'))]);
  const phone = await openCalendar(openPhone, family.owner);
  await getEvents(phone, 'Stand-up').click();
  await phone.getButton('Change people or color').click();
  for (const name of ['Adam', 'Cleo']) await phone.page.getByRole('checkbox', { name, exact: true }).click();
  await phone.getButton('Save').click();

  await expect(getEvents(phone, 'Stand-up')).toHaveAccessibleName(/AM, Cleo$/);
});

test('the filter shows one person’s events and the whole household’s', async ({ family, openPhone }) => {
  await family.owner.applyOps([
    buildEventToday({ member_ids: [family.child.memberId] }),
    buildEventToday({ title: 'Gym', member_ids: [family.adult.memberId] }),
    buildEventToday({ title: 'Dinner' }),
  ]);
  const phone = await openCalendar(openPhone, family.owner);
  await phone.page.getByRole('checkbox', { name: 'Show events for Cleo' }).click();

  await expect(phone.getButton(/, Today, /)).toHaveText([/^Dinner/, /^Swim lesson/]);
});

test('the day view opens at the now line, and a swipe moves to the next day', async ({ family, openPhone }) => {
  const phone = await openCalendar(openPhone, family.owner);
  await phone.openTab('Day');
  await expect(phone.page.getByRole('img', { name: /^Now, 8:/ })).toBeInViewport();

  const { mouse } = phone.page;
  await mouse.move(330, 600);
  await mouse.down();
  await mouse.move(80, 600, { steps: 6 });
  await mouse.up();
  await expect(phone.page.getByRole('heading', { name: 'Tue, Mar 2' })).toBeVisible();
});

test("the day view opens at today's next event if that is hours away", async ({ family, openPhone }) => {
  await family.owner.applyOps([
    buildEvent({ title: 'Early run', ...buildTimes('03-01 06:00', '07:00') }),
    buildEventToday({ title: 'Dentist' }),
  ]);
  const phone = await openCalendar(openPhone, family.owner);
  await expect(getEvents(phone, 'Dentist')).toBeVisible();
  await phone.openTab('Day');

  await expect(getEvents(phone, 'Dentist')).toBeInViewport({ ratio: 1 });
});

test('the day view scrolls to the first event of another day', async ({ family, openPhone }) => {
  await family.owner.applyOps([buildEvent({ title: 'Choir', ...buildTimes('03-02 19:00', '20:00') })]);
  const phone = await openCalendar(openPhone, family.owner);
  await phone.openTab('Day');
  await phone.getButton(/^Tuesday, March 2.*1 event/).click();

  await expect(getEvents(phone, 'Choir')).toBeInViewport({ ratio: 1 });
});

test('a long press on the timeline starts an event at that hour', async ({ family, openPhone }) => {
  const phone = await openCalendar(openPhone, family.owner);
  await phone.openTab('Day');
  const nowLine = phone.page.getByRole('img', { name: /^Now/ });
  await expect(nowLine).toBeInViewport();
  await phone.page.mouse.move(200, (await nowLine.boundingBox()).y + 2.5 * 88);
  await phone.page.mouse.down();

  await expect(phone.page.getByLabel('Start time')).toHaveValue('10:00');
});

test('on a short phone, tapping a date in the month opens that day', async ({ family, openPhone }) => {
  const phone = await openCalendar(openPhone, family.owner, { viewport: { width: 320, height: 568 } });
  await phone.getButton(/^Tuesday, March 9/).click();

  await expect(phone.page.getByRole('heading', { name: 'Tue, Mar 9' })).toBeVisible();
});

test('Home shows the next three events', async ({ family, openPhone }) => {
  await family.owner.applyOps([buildEventToday({ recurrence_rule: 'FREQ=DAILY' })]);
  const phone = await openPhone({ user: family.child, time: NOW });

  await expect(getEvents(phone, 'Swim lesson')).toHaveText([/Today/, /Tomorrow/, /Wed, Mar 3/]);
});

test('Find a time names whom it ignored, and a slot starts an event', async ({ family, openPhone }) => {
  await shareEvents(family.owner, [buildImportedEvent(buildTimes('03-01 07:00', '12:00'))]);
  await shareEvents(family.adult, [buildImportedEvent(buildTimes('03-01 12:30', '17:10'))], { busy_only: true });
  const phone = await openCalendar(openPhone, family.owner);
  await phone.getButton('Find a time').click();
  await expect(phone.getText('Not checked: Cleo, who has no shared calendar.')).toBeVisible();
  const slots = phone.getButton(/^\d+:\d\d [AP]M – /);
  await expect(slots).toHaveText([/^5:15 PM/, /^6:15 PM/, /^7:15 PM/, /^7:00 AM.*Tomorrow/, /^8:00 AM/]);

  await slots.first().click();
  await phone.getField('Title').fill('Family walk');
  await phone.getButton('Save').click();
  await expect
    .poll(() => readEvents(family.owner))
    .toContainEqual(expect.objectContaining({ title: 'Family walk', ...buildTimes('03-01 17:15', '18:15') }));
});
