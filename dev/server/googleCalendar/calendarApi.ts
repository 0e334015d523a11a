import { json, Router, type ErrorRequestHandler, type Request } from 'express';

import type { GoogleEvent } from '../../../server/calendars/google/client';
import { SCOPES } from '../../../server/calendars/google/config';
import type { LocalAccount } from './accounts';

/** Far below `maxResults`, as Google's pages may be. */
const PAGE_SIZE = 100;
const EVENT_ID_PATTERN = /^[0-9a-v]{5,1024}$/;

class ApiError extends Error {
  constructor(
    readonly status: number,
    reason: string,
  ) {
    super(reason);
  }
}

/** The first page is always empty, which Google allows and a client must read past. */
function paginate<Item>(items: Item[], { query }: Request) {
  if (query.pageToken === undefined) return { nextPageToken: '0' };
  const endIndex = Number(query.pageToken) + PAGE_SIZE;
  return {
    items: items.slice(endIndex - PAGE_SIZE, endIndex),
    nextPageToken: endIndex < items.length ? String(endIndex) : undefined,
  };
}

function getTimeMs(time: GoogleEvent['start']): number {
  return Date.parse(time?.dateTime ?? time?.date ?? '');
}

function assertValidTimes({ start, end }: GoogleEvent): void {
  const hasOneKind = [start, end].every((time) => !time?.date !== !time?.dateTime) && !start?.date === !end?.date;
  if (!hasOneKind) throw new ApiError(400, 'invalid');
  if (getTimeMs(end) < getTimeMs(start)) throw new ApiError(400, 'timeRangeEmpty');
}

const handleError: ErrorRequestHandler = ({ status = 500, message }: ApiError, _request, response, _next) => {
  response.status(status).json({ error: { code: status, message, errors: [{ domain: 'global', reason: message }] } });
};

/** The part of the Calendar API v3 that Mudroom calls. */
export function createCalendarApiRouter(findAccountByToken: (token: string) => LocalAccount | undefined): Router {
  async function authorize(request: Request, scopes: string[]): Promise<LocalAccount> {
    const account = findAccountByToken(/^Bearer (access-.+)/.exec(request.headers.authorization ?? '')?.[1] ?? '');
    if (!account) throw new ApiError(401, 'authError');
    if (!scopes.some((scope) => account.grantedScopes.has(scope))) throw new ApiError(403, 'insufficientPermissions');
    const failure = await account.onRequest?.(request.method, request.path);
    if (failure) throw new ApiError(failure.status, failure.reason);
    return account;
  }

  async function openCalendar(request: Request): Promise<GoogleEvent[]> {
    const isRead = request.method === 'GET';
    const { calendars } = await authorize(
      request,
      isRead ? [SCOPES.readEvents, SCOPES.writeEvents] : [SCOPES.writeEvents],
    );
    const calendar = calendars.find(({ id }) => id === request.params.calendarId);
    if (!calendar) throw new ApiError(404, 'notFound');
    if (!isRead && !['writer', 'owner'].includes(calendar.accessRole)) throw new ApiError(403, 'requiredAccessLevel');
    return calendar.events;
  }

  async function openEvent(request: Request): Promise<GoogleEvent> {
    const event = (await openCalendar(request)).find(({ id }) => id === request.params.eventId);
    if (!event) throw new ApiError(404, 'notFound');
    return event;
  }

  const router = Router().use(json());

  router.get('/users/me/calendarList', async (request, response) => {
    const { calendars } = await authorize(request, [SCOPES.listCalendars]);
    response.json(
      paginate(
        calendars.map(({ events, ...entry }) => entry),
        request,
      ),
    );
  });

  router.get('/calendars/:calendarId/events', async (request, response) => {
    const { timeMin, timeMax, privateExtendedProperty = '' } = request.query;
    const [name, value] = String(privateExtendedProperty).split('=');
    const events = (await openCalendar(request)).filter(
      (event) =>
        event.status !== 'cancelled' &&
        getTimeMs(event.end) > Date.parse(String(timeMin)) &&
        getTimeMs(event.start) < Date.parse(String(timeMax)) &&
        (!name || event.extendedProperties?.private?.[name] === value),
    );
    response.json(paginate(events, request));
  });

  router.post('/calendars/:calendarId/events', async (request, response) => {
    const events = await openCalendar(request);
    const event: GoogleEvent = request.body;
    assertValidTimes(event);
    if (!EVENT_ID_PATTERN.test(event.id ?? '')) throw new ApiError(400, 'invalid');
    if (events.some(({ id }) => id === event.id)) throw new ApiError(409, 'duplicate');
    events.push(event);
    response.json(event);
  });

  router.patch('/calendars/:calendarId/events/:eventId', async (request, response) => {
    const event = await openEvent(request);
    const changes: GoogleEvent = request.body;
    const times = { start: { ...event.start, ...changes.start }, end: { ...event.end, ...changes.end } };
    assertValidTimes(times);
    response.json(Object.assign(event, changes, times));
  });

  router.delete('/calendars/:calendarId/events/:eventId', async (request, response) => {
    const event = await openEvent(request);
    if (event.status === 'cancelled') throw new ApiError(410, 'deleted');
    event.status = 'cancelled';
    response.status(204).end();
  });

  return router.use(handleError);
}
