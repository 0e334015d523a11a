import { buildTask, buildUpdate } from '../../support/ops';
import { getTimeFromNow } from '../../support/time';
import { createDemoFamily, type TourContext } from '../support/tour';

const LONG_TITLE =
  'Carry the recycling, the garden waste and the Donaudampfschifffahrtsgesellschaft brochures to the curb';

async function tourDemoHousehold({ server, openPhone, capture }: TourContext) {
  const { owner, child } = await createDemoFamily(server);
  const phone = await openPhone({ user: owner });
  await phone.getButton('App only').click();
  await phone.page.getByRole('heading', { name: 'Home' }).scrollIntoViewIfNeeded();
  await capture(phone, 'home');
  await phone.getButton(/^Mia:/).click();
  await capture(phone, 'member-day');
  await phone.getButton('Back').click();
  await phone.openTab('Tasks');
  await capture(phone, 'mine');
  await phone.getButton('Snooze Pack the lunches').click();
  await capture(phone, 'snooze');
  await phone.getButton('Close').click();
  await phone.getButton('Hand over Pack the lunches').click();
  await capture(phone, 'hand-over');
  await phone.getButton('Close').click();
  await phone.getButton(/^Pack the lunches/).click();
  await capture(phone, 'editor');
  await phone.page.getByRole('switch', { name: 'Take turns' }).click();
  await phone.page.getByRole('checkbox', { name: 'Mia', exact: true }).click();
  await capture(phone, 'editor-turns');
  await phone.getButton('Delete').click();
  await capture(phone, 'delete-dialog');

  await phone.restartApp();
  await phone.openTab('Tasks');
  await phone.openTab('By person');
  await phone.getButton('Who did what').click();
  await capture(phone, 'activity');
  await phone.getButton('Back').click();
  phone.network.setMode('offline');
  await phone.page.getByRole('checkbox').first().click();
  await capture(phone, 'by-person-offline');

  const childPhone = await openPhone({ user: child });
  await childPhone.getText('Feed Biscuit').click();
  await capture(childPhone, 'editor-child');
}

async function tourNewHousehold({ server, openPhone, capture }: TourContext) {
  const { owner, adult, child } = await server.createFamily();
  const phone = await openPhone({ user: owner });
  await capture(phone, 'home-new');
  await phone.getButton('App only').click();
  await capture(phone, 'home-first-steps');
  await phone.getButton(/^Cleo:/).click();
  await capture(phone, 'member-day-empty');
  await phone.getButton('Back').click();
  await phone.openMoreItem('Who did what');
  await capture(phone, 'activity-empty');
  await phone.getButton('Back').click();
  await phone.openTab('Tasks');
  await capture(phone, 'empty');
  await phone.getButton('Add a task').click();
  await capture(phone, 'editor-new');
  await phone.getField('Title').fill('Bins every mon and thu 8pm Adam');
  await capture(phone, 'fast-entry');

  await child.applyOps([
    buildUpdate('members', child.memberId, { display_name: 'Cleopatra Wilhelmina Featherstonehaugh' }),
  ]);
  const turns = { recurrence_rule: 'FREQ=DAILY', rotation_member_ids: [adult.memberId, child.memberId] };
  await owner.applyOps(
    [adult, child].map((user) => buildTask(user, { ...turns, title: LONG_TITLE, due_at: getTimeFromNow(-5) })),
  );
  await adult.confirmSync();
  await phone.restartApp();
  await phone.getButton(/^Cleopatra.*1 to do/).click();
  await capture(phone, 'member-day-long-names');
  await phone.getButton('Back').click();
  await phone.openTab('Tasks');
  await phone.openTab('By date');
  await capture(phone, 'delivery-long-names');

  await owner.applyOps([
    buildUpdate('households', owner.householdId, { name: 'The Featherstonehaugh and Wolstenholme Family' }),
  ]);
  const childPhone = await openPhone({ user: child });
  await childPhone.getText(LONG_TITLE).waitFor();
  await capture(childPhone, 'home-long-names');
}

export async function runTour(context: TourContext) {
  await tourDemoHousehold(context);
  await tourNewHousehold(context);
}
