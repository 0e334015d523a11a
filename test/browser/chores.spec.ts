import { buildCompletion, buildInsert, buildTask, buildUpdate } from '../support/ops';
import { parseNewYorkTime } from '../support/time';
import { expect, test } from './support/fixtures';

const TITLE = 'Take the bins out';
const MONDAY_NOON = parseNewYorkTime('03-01 12:00');
const DAILY = { due_at: parseNewYorkTime('03-01 20:00'), recurrence_rule: 'FREQ=DAILY' };

let owner, adult, child, openTasks;

test.beforeEach(async ({ server, openPhone }) => {
  server.clock.set(MONDAY_NOON);
  ({ owner, adult, child } = await server.createFamily());
  openTasks = async (user) => {
    const phone = await openPhone({ user, time: MONDAY_NOON });
    await phone.openTab('Tasks');
    await phone.openTab('By person');
    return phone;
  };
});

const readTasks = async () => (await owner.readRows()).find('tasks', {});
const readCompletions = async () => (await owner.readRows()).find('task_completions', {});
const getCheckbox = (phone, name) => phone.page.getByRole('checkbox', { name });

test.describe('taking turns', () => {
  const insertRotation = () =>
    owner.applyOps([
      buildTask(child, { ...DAILY, rotation_member_ids: [child, adult, owner].map((user) => user.memberId) }),
    ]);

  test('a rotation set up offline passes on when done, and Undo passes it back', async () => {
    const phone = await openTasks(owner);
    phone.network.setMode('offline');
    await phone.getButton('New task').click();
    await phone.getField('Title').fill(TITLE);
    await phone.chooseOption('Daily');
    await phone.page.getByRole('switch', { name: 'Take turns' }).click();
    await getCheckbox(phone, 'Cleo').click();
    await phone.getButton('Save').click();
    await getCheckbox(phone, `Complete ${TITLE}`).click();
    await expect(phone.getText('Next: Olive')).toBeVisible();
    await phone.getButton('Undo').click();
    await expect(phone.getText('Next: Cleo')).toBeVisible();
    phone.network.setMode('online');

    await expect
      .poll(readTasks)
      .toMatchObject([{ assignee_id: owner.memberId, rotation_member_ids: [owner.memberId, child.memberId] }]);
  });

  test('two offline phones that complete one turn advance it once', async () => {
    await insertRotation();
    const phones = [await openTasks(owner), await openTasks(child)];
    for (const phone of phones) phone.network.setMode('offline');
    for (const phone of phones) {
      await getCheckbox(phone, `Complete ${TITLE}`).click();
      await expect(phone.getText('1 pending')).toBeVisible();
      phone.network.setMode('online');
      await expect(phone.getText('1 pending')).toBeHidden();
    }

    expect(await readTasks()).toMatchObject([{ assignee_id: adult.memberId, due_at: parseNewYorkTime('03-02 20:00') }]);
    expect(await readCompletions()).toHaveLength(1);
  });

  test('a skip made offline advances the date with no credit', async () => {
    await insertRotation();
    const phone = await openTasks(owner);
    phone.network.setMode('offline');
    await phone.getButton(`Snooze ${TITLE}`).click();
    await phone.getButton(/^Skip this time/).click();
    await expect(phone.getText('Tomorrow, 8:00 PM')).toBeVisible();
    phone.network.setMode('online');

    await expect
      .poll(readTasks)
      .toMatchObject([{ assignee_id: child.memberId, due_at: parseNewYorkTime('03-02 20:00') }]);
    expect(await readCompletions()).toEqual([]);
  });

  test('handing a task over takes two taps', async () => {
    await insertRotation();
    const phone = await openTasks(owner);
    await phone.getButton(`Hand over ${TITLE}`).click();
    await phone.getButton('Adam').click();

    await expect.poll(readTasks).toMatchObject([{ assignee_id: adult.memberId }]);
  });
});

test('a double tap completes one occurrence of one task', async () => {
  await owner.applyOps([
    buildTask(owner, DAILY),
    buildTask(owner, { title: 'Lock up', due_at: parseNewYorkTime('03-01 22:00') }),
  ]);
  const phone = await openTasks(owner);
  phone.network.setMode('offline');
  await getCheckbox(phone, `Complete ${TITLE}`).dblclick({ delay: 60 });

  await expect(phone.getText('Tomorrow, 8:00 PM')).toBeVisible();
  await expect(phone.getText('1 pending')).toBeVisible();
});

test.describe('a child with no phone', () => {
  let phone;

  test.beforeEach(async ({ openPhone }) => {
    const mia = buildInsert('members', { display_name: 'Mia' });
    await owner.applyOps([
      mia,
      buildTask({ memberId: mia.payload.id }, { ...DAILY, title: 'Brush your teeth', remind_offset_min: 0 }),
    ]);
    phone = await openPhone({ user: owner, time: MONDAY_NOON, deviceState: { notificationPermission: 'granted' } });
  });

  test("ticks a tile on a parent's phone, and the history names the child", async () => {
    await phone.getButton('Mia: 1 to do').click();
    await getCheckbox(phone, 'Brush your teeth').click();
    await expect(phone.getText('All done for today!')).toBeVisible();
    await phone.getButton('Back').click();
    await phone.openTab('Tasks');
    await phone.openTab('By person');
    await phone.getText('Brush your teeth').click();
    await phone.getButton('History').click();

    await expect(phone.page.getByRole('main')).toContainText(/Done 1 time.*Mia.*Today/);
  });

  test('has reminders that ring on no other phone', async () => {
    await owner.applyOps([buildTask(owner, { due_at: DAILY.due_at, remind_offset_min: 0 })]);

    await expect.poll(() => phone.listNotifications('scheduled')).toMatchObject([{ title: TITLE }]);
  });
});

test('the chart counts four weeks by person, adults and children apart', async () => {
  for (const [user, time] of [
    [adult, '03-01 09:00'],
    [adult, '02-23 00:00'],
    [adult, '02-02 00:00'],
    [adult, '02-01 23:59'],
    [child, '02-22 23:59'],
  ]) {
    const task = buildTask(user);
    await owner.applyOps([
      task,
      { ...buildCompletion(task.payload, { completed_by: user.memberId }), created_at: parseNewYorkTime(time) },
    ]);
  }
  const phone = await openTasks(owner);
  await phone.getButton('Who did what').click();

  await expect(phone.page.getByRole('main')).toContainText(/Adults.*Adam3 tasks.*Children.*Cleo1 task/);
  await expect(phone.page.getByRole('group', { name: 'Adam' }).getByRole('img')).toHaveText([
    '1Feb 2',
    '0Feb 9',
    '0Feb 16',
    '2Feb 23',
  ]);
});

test.describe('fast entry', () => {
  let phone;

  test.beforeEach(async () => {
    phone = await openTasks(owner);
    await phone.getButton('New task').click();
  });

  test('fills in the editor while typing, and saves what it showed', async () => {
    await phone.getField('Title').pressSequentially('green bins every mon and thu 8pm adam');
    await expect(phone.page.getByRole('radio', { name: 'Adam' })).toBeChecked();
    await expect(getCheckbox(phone, 'Thursday')).toBeChecked();
    await expect(phone.page.getByLabel('Due time')).toHaveValue('20:00');
    await phone.getButton('Save').click();

    await expect.poll(readTasks).toMatchObject([
      {
        title: 'green bins',
        assignee_id: adult.memberId,
        due_at: parseNewYorkTime('03-01 20:00'),
        recurrence_rule: 'FREQ=WEEKLY;BYDAY=MO,TH',
        remind_offset_min: 0,
      },
    ]);
  });

  test('puts a rejected name back in the title', async () => {
    await phone.getField('Title').fill('Buy a cake tomorrow for Cleo');
    await phone.getButton("Don't use Cleo").click();
    await phone.getButton('Save').click();

    await expect.poll(readTasks).toMatchObject([{ title: 'Buy a cake for Cleo', assignee_id: owner.memberId }]);
  });

  test('gives back a date that was picked by hand when a word only looked like one', async () => {
    await phone.getButton('Tomorrow').click();
    await phone.getField('Title').pressSequentially('Buy sun cream');
    await phone.getButton('Save').click();

    await expect
      .poll(readTasks)
      .toMatchObject([{ title: 'Buy sun cream', due_at: parseNewYorkTime('03-02 09:00'), remind_offset_min: 0 }]);
  });
});

test("a new household's Home leads through the first steps", async ({ openPhone }) => {
  const phone = await openPhone({ user: owner, time: MONDAY_NOON });
  await phone.getButton(/^Set your first task/).click();
  await phone.getField('Title').fill(TITLE);
  await phone.getButton('Save').click();

  await expect(phone.getText('2 of 5 done')).toBeVisible();
  await expect(phone.getButton(/^Set your first task/)).toHaveCount(0);
});

test.describe('a repeat that was done today', () => {
  test('names its next date', async () => {
    await owner.applyOps([buildTask(owner, DAILY)]);
    const phone = await openTasks(owner);
    await getCheckbox(phone, TITLE).click();

    await expect(phone.page.getByRole('status')).toContainText('Next due: tomorrow, 8:00 PM');
  });

  test('is completed again only after a confirmation', async () => {
    const task = buildTask(owner, DAILY);
    await owner.applyOps([task, buildCompletion(task.payload)].map((op) => ({ ...op, created_at: MONDAY_NOON })));
    const phone = await openTasks(owner);
    await getCheckbox(phone, TITLE).click();
    await phone.getButton('Cancel').click();
    await getCheckbox(phone, TITLE).click();
    await phone.getButton('Tick it off').click();

    await expect.poll(readTasks).toMatchObject([{ due_at: parseNewYorkTime('03-03 20:00') }]);
  });
});

test('Home keeps a task that is undated or snoozed until later today', async ({ openPhone }) => {
  const tasks = ['Undated', 'Back tonight', 'Back tomorrow'].map((title) => buildTask(owner, { title }));
  const buildSnooze = ({ payload }, time) =>
    buildUpdate('tasks', payload.id, { status: 'snoozed', snoozed_until: parseNewYorkTime(time) });
  await owner.applyOps([...tasks, buildSnooze(tasks[1], '03-01 19:00'), buildSnooze(tasks[2], '03-02 09:00')]);
  const phone = await openPhone({ user: owner, time: MONDAY_NOON });

  await expect(phone.getText(/^(Undated|Back \w+)$/)).toHaveText(['Undated', 'Back tonight']);
  await expect(phone.getText('2 to do')).toBeVisible();
});
