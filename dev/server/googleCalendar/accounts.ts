import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import type { GoogleEvent } from '../../../server/calendars/google/client';

export interface LocalCalendar {
  id: string;
  summary: string;
  summaryOverride?: string;
  accessRole: 'freeBusyReader' | 'reader' | 'writer' | 'owner';
  primary?: boolean;
  /** Deleted events stay, as cancelled, because their ids remain taken. */
  events: GoogleEvent[];
}

export interface GoogleErrorReply {
  status: number;
  reason: string;
}

export interface LocalAccount {
  email: string;
  calendars: LocalCalendar[];
  grantedScopes: Set<string>;
  /** The live refresh and access tokens. */
  tokens: Set<string>;
  /** Lets a test watch, delay or fail each Calendar API request. */
  onRequest?(method: string, path: string): Promise<GoogleErrorReply | void> | GoogleErrorReply | void;
}

function buildSampleEvent(id: string, summary: string, dayOffset: number, hours: number): GoogleEvent {
  const getTime = (hour: number) => ({
    dateTime: set(addDays(new Date(), dayOffset), {
      hours: hour,
      minutes: 0,
      seconds: 0,
      milliseconds: 0,
    }).toISOString(),
  });
  return { id, summary, start: getTime(hours), end: getTime(hours + 1) };
}

export function createSampleAccount(email: string): LocalAccount {
  const calendars: LocalCalendar[] = [
    {
      id: email,
      summary: email,
      accessRole: 'owner',
      primary: true,
      events: [buildSampleEvent('sample1', 'Haircut', 2, 12), buildSampleEvent('sample2', 'Coffee with Ines', 4, 10)],
    },
    {
      id: 'en.choir#rehearsals@group.v.calendar.google.com',
      summary: 'Town choir',
      accessRole: 'reader',
      events: [buildSampleEvent('sample3', 'Choir rehearsal', 3, 19)],
    },
  ];
  return { email, calendars, grantedScopes: new Set(), tokens: new Set() };
}
