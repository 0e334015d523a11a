import { buildTask } from '../support/ops';
import { parseNewYorkTime } from '../support/time';
import { expect, test } from './support/fixtures';

const MONDAY_NOON = parseNewYorkTime('03-01 12:00');

let owner, phone;

test.beforeEach(async ({ server, openPhone }) => {
  server.clock.set(MONDAY_NOON);
  ({ owner } = await server.createFamily());
  phone = await openPhone({ user: owner, time: MONDAY_NOON });
  await phone.openTab('Tasks');
  await phone.getButton('Maintenance').click();
});

const readTasks = async () => (await owner.readRows()).find('tasks', {});
const readCompletions = async () => (await owner.readRows()).find('task_completions', {});

async function openJob() {
  const schedule = { due_at: parseNewYorkTime('03-11 09:00'), recurrence_rule: 'FREQ=MONTHLY' };
  await owner.applyOps([buildTask(owner, { ...schedule, title: 'Change the filter', is_maintenance: true })]);
  await phone.getButton(/Change the filter/).click();
}

test('a template adds nothing until it is saved, and is due one interval after it was last done', async () => {
  await phone.getButton(/^Upkeep ideas/).click();
  await phone.getButton(/^Change the furnace filter/).click();
  await phone.getButton('Add the date').click();
  await phone.page.getByLabel('Last done date', { exact: true }).fill('2026-12-11');
  expect(await readTasks()).toEqual([]);
  await phone.getButton('Save').click();
  await phone.getButton('Back').click();

  await expect(phone.page.getByRole('main')).toContainText(/Last doneDec 11, 2026.*Next dueThu, Mar 11/);
  await expect(phone.page.getByRole('progressbar', { name: 'Due in 10 days' })).toHaveAttribute('aria-valuenow', '89');
});

test('changing the interval moves the due date that follows from the last done date', async () => {
  await phone.getButton(/^Upkeep ideas/).click();
  await phone.getButton(/^Change the furnace filter/).click();
  await phone.getButton('Add the date').click();
  await phone.chooseOption('Weekly');

  await expect(phone.getText('Next due: Sun, Mar 7')).toBeVisible();
});

test('a note on a completion shows on the job', async () => {
  await openJob();
  await phone.getButton('Mark as done').click();
  await phone.getButton(/^Add a note/).click();
  await phone.getField('Note').fill('16x25x1');
  await phone.getButton('Save').click();
  await phone.getButton('Back').click();

  await expect(phone.getText('Last note: 16x25x1')).toBeVisible();
  await expect.poll(readCompletions).toMatchObject([{ note: '16x25x1' }]);
});

test('recording an earlier time leaves the next due date alone', async () => {
  await openJob();
  await phone.getButton('Record an earlier time').click();
  await phone.page.getByLabel('Done date', { exact: true }).fill('2027-01-05');
  await phone.getButton('Save').click();

  await expect.poll(readCompletions).toMatchObject([{ completed_at: parseNewYorkTime('01-05 09:00') }]);
  expect(await readTasks()).toMatchObject([{ due_at: parseNewYorkTime('03-11 09:00') }]);
});
