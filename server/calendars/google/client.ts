import { randomUUID } from 'node:crypto';

import type { AuthPlus, calendar_v3 } from '@googleapis/calendar';

import type { GoogleCalendar } from '../../../domain/calendars/googleAccounts';
import { assertEventCount } from '../../../domain/calendars/importedEvents';
import type { TimeWindow } from '../../../domain/calendars/types';
import { SCOPES, type GoogleCalendarConfig } from './config';
import { callGoogle, isFailure } from './failures';

export type GoogleEvent = calendar_v3.Schema$Event;

type OAuthClient = InstanceType<AuthPlus['OAuth2']>;
type ConsentOptions = NonNullable<Parameters<OAuthClient['generateAuthUrl']>[0]>;

interface Page<Item> {
  data: { items?: Item[]; nextPageToken?: string | null };
}

const REQUEST_TIMEOUT_MS = 10_000;
const WRITER_ROLES = ['writerWithoutPrivateAccess', 'writer', 'owner'];
const EVENT_FIELDS =
  'nextPageToken,items(id,status,summary,description,start,end,transparency,visibility,eventType,attendees(self,responseStatus),extendedProperties)';

/** A short or empty page can have a successor, so only a missing token ends the list. */
async function listAllPages<Item>(fetchPage: (pageToken?: string) => Promise<Page<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  let pageToken: string | undefined;
  do {
    const { data } = await callGoogle(fetchPage(pageToken));
    items.push(...(data.items ?? []));
    assertEventCount(items.length);
    pageToken = data.nextPageToken ?? undefined;
  } while (pageToken);
  return items;
}

/** One Google account, through Google's SDK. Failed calls throw a GoogleFailure. */
export class GoogleClient {
  private constructor(
    private readonly oauth: OAuthClient,
    private readonly api: calendar_v3.Calendar,
  ) {}

  /** The SDK trades `refreshToken` for an access token on the first call. */
  static async create(config: GoogleCalendarConfig, refreshToken?: string): Promise<GoogleClient> {
    // Loaded on first use, to keep an idle server small.
    const { auth, calendar } = await import('@googleapis/calendar');
    const oauth = new auth.OAuth2({ ...config, transporterOptions: { timeout: REQUEST_TIMEOUT_MS } });
    oauth.setCredentials({ refresh_token: refreshToken });
    return new GoogleClient(
      oauth,
      calendar({ version: 'v3', auth: oauth, rootUrl: config.endpoints?.rootUrl, retry: false }),
    );
  }

  async buildConsentUrl(
    { canWrite, email }: { canWrite: boolean; email?: string },
    buildState: (codeVerifier: string) => Promise<string>,
  ): Promise<string> {
    const { codeVerifier, codeChallenge } = await this.oauth.generateCodeVerifierAsync();
    return this.oauth.generateAuthUrl({
      scope: [SCOPES.listCalendars, canWrite ? SCOPES.writeEvents : SCOPES.readEvents],
      state: await buildState(codeVerifier),
      access_type: 'offline',
      // Without `consent`, only an account's first exchange gives a refresh token.
      prompt: email ? 'consent' : 'consent select_account',
      include_granted_scopes: true,
      code_challenge: codeChallenge,
      code_challenge_method: 'S256' as ConsentOptions['code_challenge_method'],
      ...(email && { login_hint: email }),
    });
  }

  /** Signs this client in. People can untick scopes, so the result says what was granted. */
  async exchangeCode(code: string, codeVerifier: string) {
    const { tokens } = await callGoogle(this.oauth.getToken({ code, codeVerifier }));
    this.oauth.setCredentials(tokens);
    const scopes = tokens.scope?.split(' ') ?? [];
    const canWrite = scopes.includes(SCOPES.writeEvents);
    const canRead = scopes.includes(SCOPES.listCalendars) && (canWrite || scopes.includes(SCOPES.readEvents));
    return { refreshToken: tokens.refresh_token, canRead, canWrite };
  }

  async revokeToken(refreshToken: string): Promise<void> {
    await callGoogle(this.oauth.revokeToken(refreshToken));
  }

  async listCalendars(): Promise<GoogleCalendar[]> {
    const entries = await listAllPages((pageToken) => this.api.calendarList.list({ pageToken, maxResults: 250 }));
    return entries.flatMap(({ id, summary, summaryOverride, primary, accessRole }) =>
      id
        ? {
            id,
            name: summaryOverride || summary || id,
            isPrimary: primary === true,
            isWritable: WRITER_ROLES.includes(accessRole ?? ''),
          }
        : [],
    );
  }

  /** With `privateProperty` (name=value), lists only the events that carry it. */
  listEvents(calendarId: string, { from, to }: TimeWindow, privateProperty?: string): Promise<GoogleEvent[]> {
    return listAllPages((pageToken) =>
      this.api.events.list({
        calendarId,
        pageToken,
        timeMin: from,
        timeMax: to,
        singleEvents: true,
        maxResults: 2500,
        fields: EVENT_FIELDS,
        privateExtendedProperty: privateProperty ? [privateProperty] : undefined,
      }),
    );
  }

  /** Safe to repeat. The id of a deleted event stays taken, so that event is revived or, failing that, replaced. */
  async insertEvent(calendarId: string, eventId: string, event: GoogleEvent): Promise<void> {
    const insertWithId = (id: string) =>
      callGoogle(this.api.events.insert({ calendarId, requestBody: { ...event, id } }));
    try {
      await insertWithId(eventId);
    } catch (insertError) {
      if (!isFailure(insertError, 'duplicate')) throw insertError;
      await this.patchEvent(calendarId, eventId, { ...event, status: 'confirmed' }).catch((patchError: unknown) => {
        if (!isFailure(patchError, 'refused', 'gone')) throw patchError;
        return insertWithId(randomUUID().replaceAll('-', ''));
      });
    }
  }

  async patchEvent(calendarId: string, eventId: string, event: GoogleEvent): Promise<void> {
    await callGoogle(this.api.events.patch({ calendarId, eventId, requestBody: event }));
  }

  async deleteEvent(calendarId: string, eventId: string): Promise<void> {
    await callGoogle(this.api.events.delete({ calendarId, eventId })).catch((error: unknown) => {
      if (!isFailure(error, 'gone')) throw error;
    });
  }
}
