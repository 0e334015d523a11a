import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { listTours, waitForStableScreen } from './support/tour';

async function auditScreen(phone, name) {
  await waitForStableScreen(phone);
  const { violations } = await new AxeBuilder({ page: phone.page }).setLegacyMode().analyze();
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`),
  );
  expect.soft(problems, name).toEqual([]);
}

test.describe.configure({ mode: 'parallel', timeout: 300_000 });

for (const { name, runTour } of listTours()) {
  for (const colorScheme of ['light', 'dark']) {
    test(`axe finds no violation in the ${name} screens, ${colorScheme}`, ({ server, openPhone }) =>
      runTour({ server, openPhone: (options) => openPhone({ colorScheme, ...options }), capture: auditScreen }));
  }
}
