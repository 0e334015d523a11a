import { buildCompletion, buildTask } from '../support/ops';
import { getTimeFromNow, parseNewYorkTime } from '../support/time';
import { expect, test } from './support/fixtures';
import { createHousehold, signIn, submitInviteCode } from './support/flows';

async function readOwnMember(user) {
  return (await user.readRows()).get('members', user.memberId);
}

async function pressInTray({ page }, name) {
  const tray = page.getByLabel('System tray');
  await tray.locator('summary').click();
  await tray.getByRole('button', { name }).click();
}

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
    .toMatchObject([{ title: 'Call the plumber', body: 'Due: today, 9:00 AM' }]);
});

test('a refused permission turns push off, and a due reminder is a badge only', async ({
  family: { adult },
  openPhone,
}) => {
  const phone = await openPhone({ user: adult, deviceState: { notificationPromptAnswer: 'denied' } });
  await adult.applyOps([buildTask(adult, { due_at: getTimeFromNow(-5), remind_offset_min: 0 })]);

  await expect.poll(() => readOwnMember(adult)).toMatchObject({ push_enabled: false });
  await expect(phone.page.getByRole('tab', { name: 'Tasks, 1 reminder' })).toBeVisible();
  expect([...(await phone.listNotifications('scheduled')), ...(await phone.listNotifications('delivered'))]).toEqual(
    [],
  );
});

test('a permission that is already denied turns push off', async ({ family: { adult }, openPhone }) => {
  await openPhone({ user: adult, deviceState: { notificationPermission: 'denied' } });

  await expect.poll(() => readOwnMember(adult)).toMatchObject({ push_enabled: false });
});

test('the question on Home sets the fallback and asks for the permission, once', async ({
  family: { adult },
  openPhone,
}) => {
  const phone = await openPhone({ user: adult });
  await expect(phone.getButton('App and email')).toBeVisible();
  expect(await phone.readDeviceState('notificationPermission')).toBeNull();
  await phone.getButton('App and email').click();

  await expect.poll(() => readOwnMember(adult)).toMatchObject({ push_enabled: true, reminder_fallback: true });
  expect(await phone.readDeviceState('notificationPermission')).toBe('granted');
  const secondPhone = await openPhone({ user: adult });
  await expect(secondPhone.getText('Nothing due for you today')).toBeVisible();
  await expect(secondPhone.getButton('App and email')).toHaveCount(0);
});

test('with the app closed, a member who turned the fallback on gets one mail', async ({
  server,
  family: { owner, adult },
  openPhone,
}) => {
  const phone = await openPhone({ user: adult });
  await phone.openMoreItem('Notifications');
  await phone.page.getByRole('switch', { name: 'Email me as a backup' }).click();
  await expect.poll(() => readOwnMember(adult)).toMatchObject({ reminder_fallback: true });
  await phone.page.goto('about:blank');
  await owner.applyOps([buildTask(adult, { due_at: getTimeFromNow(0.02), remind_offset_min: 0 })]);

  await expect
    .poll(() => server.mailbox.listMessages(adult.email).slice(1), { timeout: 30_000 })
    .toMatchObject([{ subject: 'Reminder: Take the bins out' }]);
});

test('the assigner sees when a task reaches the phone', async ({ family: { owner, adult }, openPhone }) => {
  await owner.applyOps([buildTask(adult)]);
  const assigner = await openPhone({ user: owner });
  await assigner.openTab('Tasks');
  await assigner.openTab('By person');
  await expect(assigner.getText('Not on their phone yet')).toBeVisible();
  await openPhone({ user: adult });

  await expect(assigner.getText('On their phone')).toBeVisible();
});

test('the bell counts what is new until the inbox is opened', async ({ family: { owner, adult }, openPhone }) => {
  await owner.applyOps([buildTask(adult)]);
  const phone = await openPhone({ user: adult });
  await phone.getButton('Inbox, 1 new').click();
  await expect(phone.getText('Olive gave you this task')).toBeVisible();
  await phone.restartApp();
  await phone.getButton('Inbox').click();

  await expect(phone.getText('Olive gave you this task')).toBeVisible();
  await expect(phone.getText('New')).toHaveCount(0);
});

test("the owner alone is told, once, that a removed member's tasks are theirs", async ({
  family: { owner, adult, child },
  openPhone,
}) => {
  await owner.applyOps([buildTask(child)]);
  await owner.api.request('DELETE', `/members/${child.memberId}`);
  const phone = await openPhone({ user: owner });
  await expect.poll(() => phone.listNotifications('delivered')).toHaveLength(1);
  await phone.restartApp();
  await pressInTray(phone, '1 task is now yours');

  await expect(phone.page.getByRole('main')).toContainText(/Inbox.*1 task is now yours/);
  expect([
    ...(await phone.listNotifications('delivered')),
    ...(await phone.listNotifications('scheduled')),
  ]).toHaveLength(1);
  expect((await adult.readRows()).find('inbox_notices', {})).toEqual([]);
});

test('settings show the permission and send a test', async ({ family: { adult }, openPhone }) => {
  const phone = await openPhone({ user: adult });
  await phone.openMoreItem('Notifications');
  await phone.getButton('Allow notifications').click();
  await expect(phone.getText('Allowed')).toBeVisible();
  await phone.getButton('Send a test notification').click();

  await expect.poll(() => phone.listNotifications('delivered')).toMatchObject([{ title: 'Mudroom test' }]);
});

test.describe('a reminder that has rung', () => {
  let user, task;

  const readTask = async () => (await user.readRows()).get('tasks', task.id);
  const countCompletions = async () => (await user.readRows()).getTable('task_completions').size;
  const buildLaunchState = () => ({
    lastNotificationResponse: {
      action: 'done',
      notification: { id: 'reminder', occurrence: { taskId: task.id, dueAt: task.due_at } },
    },
  });

  test.beforeEach(async ({ family }) => {
    user = family.adult;
    const op = buildTask(user, { due_at: getTimeFromNow(-5), remind_offset_min: 0, recurrence_rule: 'FREQ=DAILY' });
    await family.owner.applyOps([op]);
    task = op.payload;
  });

  test('opens its task', async ({ openPhone }) => {
    const phone = await openPhone({ user });
    await pressInTray(phone, task.title);

    await expect(phone.getField('Title')).toHaveValue(task.title);
  });

  test('offers Snooze', async ({ openPhone }) => {
    await pressInTray(await openPhone({ user }), 'Snooze 1 hour');

    await expect.poll(readTask).toMatchObject({ status: 'snoozed', due_at: task.due_at });
  });

  test('completes its task when Done launches the app', async ({ openPhone }) => {
    await openPhone({ user, deviceState: buildLaunchState() });

    await expect.poll(countCompletions).toBe(1);
  });

  test('leaves the next occurrence alone when its own is already done', async ({ openPhone }) => {
    await user.applyOps([buildCompletion(task)]);
    const phone = await openPhone({ user, deviceState: buildLaunchState() });

    await expect(phone.getText('That reminder has already been dealt with.')).toBeVisible();
    expect(await countCompletions()).toBe(1);
  });
});
