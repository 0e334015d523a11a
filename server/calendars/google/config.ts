import type { Settings } from '../../settings';

export const CONSENT_CALLBACK_PATH = '/google-calendar/callback';

const SCOPE_PREFIX = 'https://www.googleapis.com/auth/calendar.';
export const SCOPES = {
  listCalendars: `${SCOPE_PREFIX}calendarlist.readonly`,
  readEvents: `${SCOPE_PREFIX}events.readonly`,
  writeEvents: `${SCOPE_PREFIX}events`,
};

/** Overrides of the SDK's own addresses. */
interface GoogleEndpoints {
  oauth2AuthBaseUrl: string;
  oauth2TokenUrl: string;
  oauth2RevokeUrl: string;
  rootUrl: string;
}

export interface GoogleCalendarConfig {
  clientId: string;
  clientSecret: string;
  redirectUri: string;
  endpoints?: GoogleEndpoints;
}

/** Returns undefined when the server is not set up for Google Calendar. */
export function createGoogleCalendarConfig(
  settings: Settings,
  endpoints?: GoogleEndpoints,
): GoogleCalendarConfig | undefined {
  const { GOOGLE_CLIENT_ID: clientId, GOOGLE_CLIENT_SECRET: clientSecret } = settings;
  if (!clientId && !clientSecret) return undefined;
  if (!clientId || !clientSecret)
    throw new Error('Invalid settings: set both GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET, or neither');
  return { clientId, clientSecret, redirectUri: settings.PUBLIC_URL + CONSENT_CALLBACK_PATH, endpoints };
}
