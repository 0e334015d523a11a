import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { listLayoutProblems } from './support/layoutAudit';
import { DEVICES, listTours, waitForStableScreen } from './support/tour';

const VARIANTS = [
  { colorScheme: 'light', viewport: DEVICES[390].viewport },
  { colorScheme: 'dark', viewport: DEVICES[320].viewport },
];

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`),
  );
}

async function auditScreen(phone, name) {
  await waitForStableScreen(phone);
  expect.soft(await listLayoutProblems(phone.page), name).toEqual([]);
  expect.soft(await listAxeViolations(phone.page), name).toEqual([]);
}

async function recordRequests({ page }, urls) {
  page.context().on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));
  // The requests made while the app was starting.
  urls.push(...(await page.requests()).map((request) => request.url()));
}

test.describe.configure({ mode: 'parallel', timeout: 300_000 });

for (const { name, runTour } of listTours()) {
  for (const variant of VARIANTS) {
    const variantName = `${variant.colorScheme} at ${variant.viewport.width}`;

    test(`the ${name} screens are accessible and call only our server, ${variantName}`, async ({
      server,
      openPhone,
    }) => {
      const ownOrigins = [server.url];
      const urls = [];

      async function openRecordedPhone(options) {
        const phone = await openPhone({ ...variant, reducedMotion: 'reduce', ...options });
        ownOrigins.push(phone.network.url);
        await recordRequests(phone, urls);
        return phone;
      }
      await runTour({ server, openPhone: openRecordedPhone, capture: auditScreen });

      const networkUrls = urls.filter((url) => !url.startsWith('data:'));
      expect(networkUrls).toContainEqual(expect.stringMatching(/\/(sync|capabilities)\b/));
      expect(networkUrls.filter((url) => !ownOrigins.includes(new URL(url).origin))).toEqual([]);
    });
  }
}

test('the layout audit reports a small control', async ({ page }) => {
  await page.setContent('<div role="button" style="width: 44px; height: 43px">Add</div>');

  expect(await listLayoutProblems(page)).toEqual(['"Add" is 44 by 43']);
});

test('the layout audit reports text that a vertical list cuts off', async ({ page }) => {
  await page.setContent('<div style="overflow: hidden auto"><p style="width: 200vw">Milk</p></div>');

  expect(await listLayoutProblems(page)).toEqual(['"Milk" overflows the screen']);
});
