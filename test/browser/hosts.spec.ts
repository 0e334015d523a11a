import { expect, test } from './support/fixtures';
import { listTours, waitForStableScreen } from './support/tour';

test.describe.configure({ mode: 'parallel', timeout: 300_000 });

for (const { name, runTour } of listTours()) {
  test(`the ${name} screens call no host but our server`, async ({ server, openPhone }) => {
    const ownOrigins = [server.url];
    const urls = [];

    async function openRecordedPhone(options) {
      const phone = await openPhone(options);
      ownOrigins.push(phone.network.url);
      phone.page.context().on('request', (request) => urls.push(request.url()));
      phone.page.on('websocket', (socket) => urls.push(socket.url()));
      // The requests made while the app was starting.
      urls.push(...(await phone.page.requests()).map((request) => request.url()));
      return phone;
    }
    await runTour({ server, openPhone: openRecordedPhone, capture: waitForStableScreen });

    const networkUrls = urls.filter((url) => !url.startsWith('data:'));
    expect(networkUrls).toContainEqual(expect.stringMatching(/\/(sync|capabilities)\b/));
    expect(networkUrls.filter((url) => !ownOrigins.includes(new URL(url).origin))).toEqual([]);
  });
}
