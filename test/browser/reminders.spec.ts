import { buildTask } from '../support/ops';
import { getTimeFromNow, parseNewYorkTime } from '../support/time';
import { expect, test } from './support/fixtures';
import { createHousehold, signIn, submitInviteCode } from './support/flows';

test('acceptance 2: two new people share a repeating task, and only the assignee is reminded', async ({
  server,
  openPhone,
}) => {
  const time = parseNewYorkTime('03-01 17:50');
  server.clock.set(time);
  const [assigner, assignee] = [await openPhone({ time }), await openPhone({ time })];
  await signIn(assigner);
  await createHousehold(assigner, 'Maple House', 'Ana');
  await assigner.openMoreItem('Members');
  await assigner.getButton('Invite someone').click();
  await assigner.getButton('Create invite').click();
  await signIn(assignee);
  await submitInviteCode(assignee, await assigner.getText(/^[A-Z2-9]{8}$/).innerText(), 'Ben');

  await assigner.restartApp();
  await assigner.openTab('Tasks');
  await assigner.getButton('New task').click();
  await assigner.getField('Title').fill('Take the bins out');
  await assigner.chooseOption('Ben');
  await assigner.getButton('Today').click();
  await assigner.page.getByLabel('Due time').fill('18:00');
  await assigner.chooseOption('5 min before');
  await assigner.chooseOption('Weekly');
  await assigner.getButton('Save').click();
  await expect.poll(() => assignee.listNotifications('scheduled')).toHaveLength(60);

  await server.restart();
  for (const phone of [assigner, assignee]) {
    await phone.restartApp();
    await phone.openTab('Tasks');
    await phone.page.clock.fastForward('05:00');
  }
  await expect
    .poll(() => assignee.listNotifications('delivered'))
    .toMatchObject([{ title: 'Take the bins out', at: parseNewYorkTime('03-01 17:55') }]);
  expect([
    ...(await assigner.listNotifications('scheduled')),
    ...(await assigner.listNotifications('delivered')),
  ]).toEqual([]);
});

test('a reminder for oneself is scheduled once, although the gateway is called too', async ({ family, openPhone }) => {
  const phone = await openPhone({ user: family.owner });
  await phone.openTab('Tasks');
  await phone.getButton('Add a task').click();
  await phone.getField('Title').fill('Call the plumber');
  await phone.getButton('Tomorrow').click();
  await phone.getButton('Save').click();
  await expect(phone.getText('Tomorrow, 9:00 AM')).toBeVisible();

  await expect
    .poll(() => phone.listNotifications('scheduled'))
    .toMatchObject([{ title: 'Call the plumber', body: 'Due: Today, 9:00 AM' }]);
});

test('a refused permission turns push off, and a due reminder is a badge only', async ({
  family: { adult },
  openPhone,
}) => {
  const phone = await openPhone({ user: adult, deviceState: { notificationPromptAnswer: 'denied' } });
  await adult.applyOps([buildTask(adult, { due_at: getTimeFromNow(-5), remind_offset_min: 0 })]);

  await expect
    .poll(async () => (await adult.readRows()).get('members', adult.memberId))
    .toMatchObject({ push_enabled: false });
  await expect(phone.page.getByRole('tab', { name: 'Tasks, 1 reminder' })).toBeVisible();
  expect([...(await phone.listNotifications('scheduled')), ...(await phone.listNotifications('delivered'))]).toEqual(
    [],
  );
});
