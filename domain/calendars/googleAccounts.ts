import { truncateLine } from '../input/text';
import { requireRow, type RowStore } from '../sync/rowStore';
import { MAX_SOURCE_NAME_LENGTH } from './schemas';
import { createSource, eraseSource } from './sourceOps';

/** Where the server sends the browser, with Google's reply, to hand it to the app. */
export const CONSENT_RETURN_URL = 'mudroom://google-calendar';

export interface GoogleCalendar {
  id: string;
  name: string;
  isPrimary: boolean;
  isWritable: boolean;
}

/** Makes an account's sources match its complete calendar list. New calendars start private. */
export function replaceGoogleSources(
  store: RowStore,
  accountId: string,
  calendars: GoogleCalendar[],
  { now, createId }: { now: string; createId(): string },
): void {
  const sources = store.find('calendar_sources', { google_account_id: accountId });
  const { household_id, member_id } = requireRow(store, 'google_accounts', accountId);
  for (const source of sources) {
    if (!calendars.some(({ id }) => id === source.external_id)) eraseSource(store, source.id);
  }
  for (const calendar of calendars) {
    const fields = { name: truncateLine(calendar.name, MAX_SOURCE_NAME_LENGTH), is_writable: calendar.isWritable };
    const source = sources.find(({ external_id: externalId }) => externalId === calendar.id);
    if (!source) {
      const identity = {
        id: createId(),
        household_id,
        member_id,
        google_account_id: accountId,
        external_id: calendar.id,
      };
      store.put('calendar_sources', createSource({ ...identity, ...fields, provider: 'google' }, now));
    } else if (source.name !== fields.name || source.is_writable !== fields.is_writable) {
      store.put('calendar_sources', { ...source, ...fields, write_target: source.write_target && fields.is_writable });
    }
  }
}

export function eraseGoogleAccount(store: RowStore, accountId: string): void {
  for (const source of store.find('calendar_sources', { google_account_id: accountId })) eraseSource(store, source.id);
  store.remove('google_accounts', accountId);
}
