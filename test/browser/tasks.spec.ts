import { range } from 'es-toolkit';

import { buildTask, buildUpdate } from '../support/ops';
import { parseNewYorkTime } from '../support/time';
import { expect, test } from './support/fixtures';

const TITLE = 'Take the bins out';

async function readOnlyTask(user) {
  return (await user.pull()).rows.tasks?.[0];
}

function getCheckbox(phone, title = TITLE) {
  return phone.page.getByRole('checkbox', { name: `Complete ${title}`, exact: true });
}

async function swipeTask(phone, distance) {
  const { y } = await phone.getText(TITLE).boundingBox();
  await phone.page.mouse.move(195, y + 5);
  await phone.page.mouse.down();
  await phone.page.mouse.move(195 + distance, y + 5, { steps: 12 });
  await phone.page.mouse.up();
}

test('acceptance 3: weekly maintenance done on Wednesday is next due on Monday', async ({ server, openPhone }) => {
  const time = parseNewYorkTime('03-03 15:00');
  server.clock.set(time);
  const { owner } = await server.createFamily();
  const phone = await openPhone({ user: owner, time });
  await phone.openTab('Tasks');
  await phone.getButton('Maintenance').click();
  await phone.getButton('New maintenance job').click();
  await phone.getField('Title').fill('Clean the filter');
  await phone.getButton('Pick a date').click();
  await phone.page.getByLabel('Due date', { exact: true }).fill('2027-03-01');
  await phone.chooseOption('Weekly');
  await phone.getButton('Save').click();
  await phone.getButton(/Clean the filter/).click();
  await phone.getButton('Mark as done').click();

  await expect(phone.getText('Mon, Mar 8')).toBeVisible();
  await expect(phone.page.getByRole('main')).toContainText(/Done 1 time.*Olive.*Today, 3:00 PM/);
});

test('acceptance 4: undoing a snooze opens the task again', async ({ family: { owner }, openPhone }) => {
  await owner.applyOps([buildTask(owner)]);
  const phone = await openPhone({ user: owner });
  await phone.openTab('Tasks');
  await phone.getButton(`Snooze ${TITLE}`).click();
  await phone.getButton(/^1 hour/).click();
  await expect.poll(() => readOnlyTask(owner)).toMatchObject({ status: 'snoozed' });
  await phone.getButton('Undo').click();

  await expect(phone.page.getByRole('heading', { name: 'Anytime' })).toBeVisible();
  await expect.poll(() => readOnlyTask(owner)).toMatchObject({ status: 'open', snoozed_until: null });
});

test("acceptance 10: a child cannot edit a sibling's task or invite", async ({
  server,
  family: { owner, child },
  openPhone,
}) => {
  const sibling = await (await server.signIn()).joinHousehold(owner, 'child', 'Sid');
  await owner.applyOps([buildTask(sibling)]);
  const phone = await openPhone({ user: child });
  await phone.openTab('Tasks');
  await phone.openTab('By person');
  await phone.getText(TITLE).click();

  await expect(phone.getField('Title')).not.toBeEditable();
  await expect(phone.getField('Assigned to')).not.toBeEditable();
  await phone.getButton('Close').click();
  await phone.openMoreItem('Members');
  await expect(phone.getText('Sid')).toBeVisible();
  await expect(phone.getButton(/Invite/)).toHaveCount(0);
});

test.describe('with one task', () => {
  let phone;

  test.beforeEach(async ({ family: { owner }, openPhone }) => {
    await owner.applyOps([buildTask(owner)]);
    phone = await openPhone({ user: owner });
    await phone.openTab('Tasks');
  });

  test('swiping right completes it, without opening the editor', async () => {
    await swipeTask(phone, 170);

    await expect(getCheckbox(phone)).toBeChecked();
    await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  });

  test('swiping left offers to snooze it', async () => {
    await swipeTask(phone, -170);

    await expect(phone.page.getByRole('dialog', { name: 'Snooze' })).toBeVisible();
  });

  test('a blank title is refused beside the field, and the notes are kept', async () => {
    await phone.getText(TITLE).click();
    await phone.getField('Title').fill('   ');
    await phone.getField('Notes').fill('The blue one');
    await phone.getButton('Save').click();

    await expect(phone.page.getByRole('alert')).toHaveText("This can't be blank.");
    await expect(phone.getField('Notes')).toHaveValue('The blue one');
  });

  test('closing the editor asks before it discards typed text', async () => {
    await phone.getText(TITLE).click();
    await phone.getField('Notes').fill('The blue one');
    await phone.getButton('Cancel').click();
    await phone.getButton('Keep editing').click();

    await expect(phone.getField('Notes')).toHaveValue('The blue one');
  });

  test("saving keeps another phone's edit of a different field", async ({ family: { adult } }) => {
    await phone.getText(TITLE).click();
    await phone.getField('Notes').fill('The blue one');
    await adult.applyOps([buildUpdate('tasks', (await readOnlyTask(adult)).id, { title: 'Recycling' })]);
    await phone.getButton('Save').click();

    await expect.poll(() => readOnlyTask(adult)).toMatchObject({ title: 'Recycling', notes: 'The blue one' });
  });

  test('deleting asks first and can be undone', async () => {
    await phone.getText(TITLE).click();
    await phone.getButton('Delete').click();
    await phone.page.getByRole('dialog', { name: 'Delete this task?' }).getByRole('button', { name: 'Delete' }).click();
    await expect(phone.getText('No tasks yet')).toBeVisible();
    await phone.getButton('Undo').click();

    await expect(phone.getText(TITLE)).toBeVisible();
  });
});

test('moving a task to another day keeps its time', async ({ family: { owner }, openPhone }) => {
  await owner.applyOps([buildTask(owner, { due_at: parseNewYorkTime('03-03 19:00') })]);
  const phone = await openPhone({ user: owner });
  await phone.openTab('Tasks');
  await phone.getText(TITLE).click();
  await phone.page.getByLabel('Due date', { exact: true }).fill('2027-03-05');
  await phone.getButton('Save').click();

  await expect.poll(() => readOnlyTask(owner)).toMatchObject({ due_at: parseNewYorkTime('03-05 19:00') });
});

test('away from home a task shows both times, and repeats in the home zone', async ({ server, openPhone }) => {
  const time = '2027-03-16T20:00:00.000Z';
  server.clock.set(time);
  const { owner } = await server.createFamily();
  await owner.applyOps([buildTask(owner, { due_at: parseNewYorkTime('03-16 17:00'), recurrence_rule: 'FREQ=DAILY' })]);
  const phone = await openPhone({ user: owner, time, timezoneId: 'Europe/London' });
  await phone.openTab('Tasks');

  await expect(phone.getText('Today, 9:00 PM')).toBeVisible();
  await expect(phone.getText('5:00 PM at home')).toBeVisible();
  await getCheckbox(phone).click();
  await expect.poll(() => readOnlyTask(owner)).toMatchObject({ due_at: '2027-03-17T21:00:00.000Z' });
});

test('cached tasks can be ticked after a restart while the server never answers', async ({
  family: { owner },
  openPhone,
}) => {
  await owner.applyOps(range(12).map((index) => buildTask(owner, { title: `Job ${index}` })));
  const phone = await openPhone({ user: owner, viewport: { width: 390, height: 1500 } });
  await phone.openTab('Tasks');
  phone.network.setMode('hanging');
  await phone.restartApp();
  await phone.openTab('Tasks');

  await expect(phone.page.getByRole('checkbox')).toHaveCount(12);
  await getCheckbox(phone, 'Job 3').click();
  await expect(phone.getText('1 pending')).toBeVisible();
  phone.network.setMode('online');
  await expect(phone.getText('1 pending')).toBeHidden();
  expect((await owner.readRows()).find('tasks', { status: 'done' })).toMatchObject([{ title: 'Job 3' }]);
});

test('an edit that the server refuses is rolled back and named', async ({ family: { owner, child }, openPhone }) => {
  const task = buildTask(child);
  await owner.applyOps([task]);
  const phone = await openPhone({ user: child });
  await phone.openTab('Tasks');
  phone.network.setMode('offline');
  await owner.applyOps([buildUpdate('tasks', task.payload.id, { assignee_id: owner.memberId })]);
  await getCheckbox(phone).click();
  phone.network.setMode('online');

  await expect(phone.page.getByRole('status')).toContainText('Not allowed');
  expect(await readOnlyTask(owner)).toMatchObject({ status: 'open' });
});
