import { range } from 'es-toolkit';

import { buildTask } from '../support/ops';
import { expect, test } from './support/fixtures';

const TASK_COUNT = 200;

test('a long list stays virtualized after a page has covered it', async ({ server, openPhone }) => {
  const { owner } = await server.createFamily();
  await owner.applyOps(range(TASK_COUNT).map(() => buildTask(owner)));
  const phone = await openPhone({ user: owner });
  await phone.openTab('Tasks');
  await phone.getButton('Maintenance').click();
  await phone.getButton('Back').click();
  const rows = phone.page.getByRole('checkbox');

  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(TASK_COUNT / 4);
});
