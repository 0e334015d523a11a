import { json, Router } from 'express';

import { createGoogleCalendarConfig } from '../../../server/calendars/google/config';
import type { Settings } from '../../../server/settings';
import { createSampleAccount, type LocalAccount } from './accounts';
import { createCalendarApiRouter } from './calendarApi';
import { createOAuthServer } from './oauth';

export const DEV_GOOGLE_CALENDAR_SETTINGS = {
  GOOGLE_CLIENT_ID: 'dev-calendar-client',
  GOOGLE_CLIENT_SECRET: 'dev-calendar-secret',
};

const OAUTH_PATH = '/dev/google-oauth';
/** The SDK keeps only the origin of `rootUrl`, so the API cannot be mounted under /dev. */
const API_PATH = '/calendar/v3';
const SAMPLE_EMAIL = 'birch.lane@example.com';

export type LocalGoogleCalendar = ReturnType<typeof createLocalGoogleCalendar>;

/** Google's OAuth and Calendar endpoints, in memory. A restart forgets every grant, so accounts then show Reconnect. */
export function createLocalGoogleCalendar(settings: Settings, serverUrl: string) {
  const config = createGoogleCalendarConfig(settings, {
    oauth2AuthBaseUrl: `${serverUrl}${OAUTH_PATH}/auth`,
    oauth2TokenUrl: `${serverUrl}${OAUTH_PATH}/token`,
    oauth2RevokeUrl: `${serverUrl}${OAUTH_PATH}/revoke`,
    rootUrl: serverUrl,
  });
  if (!config) return undefined;

  const accountsByEmail = new Map<string, LocalAccount>();
  const findAccountByToken = (token: string) => [...accountsByEmail.values()].find(({ tokens }) => tokens.has(token));
  const oauth = createOAuthServer(config, findAccountByToken);

  function getAccount(email: string): LocalAccount {
    const account = accountsByEmail.get(email) ?? createSampleAccount(email);
    accountsByEmail.set(email, account);
    return account;
  }

  /** Plays a browser whose user agrees. Resolves with the app link at which the flow ends. */
  async function approveConsent(consentUrl: string, email?: string, deniedScopes: string[] = []): Promise<string> {
    const request = new URL(consentUrl, serverUrl).searchParams;
    const account = getAccount(email ?? request.get('login_hint') ?? SAMPLE_EMAIL);
    const { pathname, search } = new URL(oauth.grantConsent(request, account, deniedScopes));
    const response = await fetch(serverUrl + pathname + search, { redirect: 'manual' });
    return response.headers.get('location') ?? '';
  }

  const router = Router()
    .use(OAUTH_PATH, oauth.router)
    .use(API_PATH, createCalendarApiRouter(findAccountByToken))
    .get(`${OAUTH_PATH}/auth`, async (request, response) => response.redirect(await approveConsent(request.url)))
    // A web page cannot follow a redirect to an app link, so the browser's stand-in asks for it here.
    .post(`${OAUTH_PATH}/approvals`, json(), async ({ body }, response) =>
      response.json(await approveConsent(body.url, body.email)),
    );

  return { config, router, getAccount, approveConsent };
}
