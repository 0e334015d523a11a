import { expect } from 'vitest';

import { addMs } from '../../../domain/time/timestamps';
import { listStoredTitles, NOW } from '../../../test/support/calendars';
import { buildGoogleEvent, test } from '../../../test/support/googleCalendar';
import { createGoogleCalendarConfig, SCOPES } from './config';

const INVALID_CONSENT = { status: 422, code: 'google_consent_invalid' };

const disconnect = (user, { id }) => user.api.request('DELETE', `/google-calendar/accounts/${id}`);

test('connecting lists the account’s calendars as private sources', async ({ google, family: { owner } }) => {
  await google.connect();
  const sources = (await owner.readRows()).find('calendar_sources', { provider: 'google', shared: false });
  expect(Object.fromEntries(sources.map((source) => [source.name, source.is_writable]))).toEqual({
    [google.account.email]: true,
    'Town choir': false,
  });
});

test('other members learn nothing of a connected account', async ({ google, family: { adult } }) => {
  const { cursor } = await adult.pull();
  await google.connect();
  expect((await adult.pull({ since: cursor })).rows).toEqual({});
});

test('the refresh token is not stored in the clear', async ({ server, google }) => {
  const { id } = await google.connect();
  const { rows } = await server.context.pool.query('select * from google_connections where account_id = $1', [id]);

  expect(rows).toHaveLength(1);
  for (const token of google.account.tokens) expect(JSON.stringify(rows)).not.toContain(token);
});

test('agreeing on someone else’s consent link connects nothing for its sender', async ({ google }) => {
  await google.giveConsent();
  expect(await google.readAccount()).toBeUndefined();
});

test('only the member who began a consent can redeem it', async ({ google, family: { adult } }) => {
  await expect(google.redeemConsent(await google.giveConsent(), adult)).rejects.toMatchObject(INVALID_CONSENT);
});

test('a code cannot be redeemed under another consent’s state', async ({ google, family: { adult } }) => {
  const [{ code }, { state }] = [await google.giveConsent(), await google.giveConsent({ user: adult })];
  await expect(google.redeemConsent({ code, state }, adult)).rejects.toMatchObject(INVALID_CONSENT);
});

test('a consent expires after 15 minutes', async ({ server, google }) => {
  const reply = await google.giveConsent();
  server.clock.set(addMs(NOW, 15 * 60_000));
  await expect(google.redeemConsent(reply)).rejects.toMatchObject(INVALID_CONSENT);
});

test('declining at Google returns to the app without a code', async ({ server }) => {
  const response = await fetch(`${server.url}/google-calendar/callback?error=access_denied&state=x`, {
    redirect: 'manual',
  });
  expect(response.headers.get('location')).toBe('mudroom://google-calendar?');
});

test('a grant without the scope for reading events is refused', async ({ google }) => {
  await expect(google.connect({ deniedScopes: [SCOPES.readEvents] })).rejects.toMatchObject({
    code: 'google_scope_missing',
  });
});

test('Google’s 401 is not passed on as ours', async ({ google }) => {
  google.account.onRequest = () => ({ status: 401, reason: 'authError' });
  await expect(google.connect()).rejects.toMatchObject({ status: 502 });
});

test('disconnecting erases the events and revokes the grant', async ({ server, google, family: { owner } }) => {
  google.events.push(buildGoogleEvent());
  const account = await google.connect();
  await google.setToggles({ shared: true });
  await disconnect(owner, account);

  expect(await listStoredTitles(server, owner)).toEqual([]);
  expect(await google.readSource()).toBeUndefined();
  expect(google.account.tokens.size).toBe(0);
});

test('disconnecting keeps the grant while another member uses the same account', async ({
  google,
  family: { owner, adult },
}) => {
  await google.connect({ user: adult });
  await disconnect(owner, await google.connect());
  expect(google.account.tokens.size).toBeGreaterThan(0);
});

test('a member cannot disconnect another member’s account', async ({ google, family: { adult } }) => {
  await disconnect(adult, await google.connect());
  expect(await google.readAccount()).toBeDefined();
});

test('removing a member erases their token and revokes their grant', async ({
  server,
  google,
  family: { owner, adult },
}) => {
  const { id } = await google.connect({ user: adult });
  await owner.api.request('DELETE', `/members/${adult.memberId}`);

  expect((await server.context.pool.query('select from google_connections where account_id = $1', [id])).rowCount).toBe(
    0,
  );
  expect(google.account.tokens.size).toBe(0);
});

test('a client id without a secret is an error that names both settings', () => {
  expect(() => createGoogleCalendarConfig({ GOOGLE_CLIENT_ID: 'id' })).toThrow(
    'GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET',
  );
});
