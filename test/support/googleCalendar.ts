import { randomUUID } from 'node:crypto';

import { waitForCalendarJobs } from './calendarJobs';
import { buildSourceUpdate, buildTimes, NOW } from './calendars';
import { test as serverTest } from './serverFixture';

export function buildGoogleEvent(fields = {}) {
  const { start_at: startAt, end_at: endAt } = buildTimes('03-02 09:00', '10:00');
  return { id: randomUUID(), summary: 'Stand-up', start: { dateTime: startAt }, end: { dateTime: endAt }, ...fields };
}

/** The server fixture, with `google`: an empty account at the local Google that the owner has yet to connect. */
export const test = serverTest.extend({
  google: async ({ server, family: { owner } }, provide) => {
    server.clock.set(NOW);
    const localGoogle = server.devServer.google;
    const email = `${randomUUID()}@example.com`;
    const account = localGoogle.getAccount(email);
    for (const calendar of account.calendars) calendar.events = [];

    const google = {
      account,
      events: account.calendars[0].events,
      /** Returns the `code` and `state` that reach the app. */
      async giveConsent({ user = owner, canWrite = false, deniedScopes = [] } = {}) {
        const { url } = await user.api.request('POST', '/google-calendar/consents', { body: { can_write: canWrite } });
        return Object.fromEntries(new URL(await localGoogle.approveConsent(url, email, deniedScopes)).searchParams);
      },
      redeemConsent: (body, user = owner) => user.api.request('POST', '/google-calendar/accounts', { body }),
      connect: async (options = {}) => google.redeemConsent(await google.giveConsent(options), options.user),
      readSource: async (calendarId = email) =>
        (await owner.readRows()).find('calendar_sources', { external_id: calendarId })[0],
      readAccount: async () => (await owner.readRows()).find('google_accounts', {})[0],
      async applyOps(...ops) {
        await owner.applyOps(ops);
        await waitForCalendarJobs(server);
      },
      async setToggles(changes, calendarId = email) {
        await google.applyOps(buildSourceUpdate((await google.readSource(calendarId)).id, changes));
      },
    };
    await provide(google);
  },
});
