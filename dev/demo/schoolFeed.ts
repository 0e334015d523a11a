import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

import type { ResourceFetcher } from '../../server/fetcher/resourceFetcher';

export const SCHOOL_FEED_URL = 'https://alder-school.example/calendar.ics';

function buildSchoolFeed(): string {
  const formatDay = (dayOffset: number) => lightFormat(addDays(new Date(), dayOffset), 'yyyyMMdd');
  const events = [
    ['UID:trip', 'SUMMARY:Class trip to the aquarium', `DTSTART;VALUE=DATE:${formatDay(4)}`],
    ['UID:concert', 'SUMMARY:School concert', `DTSTART:${formatDay(11)}T180000`, 'DURATION:PT90M'],
    ['UID:break', 'SUMMARY:Mid-term break', `DTSTART;VALUE=DATE:${formatDay(17)}`, `DTEND;VALUE=DATE:${formatDay(22)}`],
    [
      'UID:chess',
      'SUMMARY:Chess club',
      `DTSTART:${formatDay(-9)}T151500`,
      'DURATION:PT1H',
      'RRULE:FREQ=WEEKLY;COUNT=12',
    ],
  ];
  const eventLines = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', 'X-WR-CALNAME:Alder School', ...eventLines, 'END:VCALENDAR'].join('\r\n');
}

/** Answers the demo school's link locally, and passes every other link on. */
export function addSchoolFeed(fetchResource: ResourceFetcher): ResourceFetcher {
  return async (url, options) =>
    url === SCHOOL_FEED_URL
      ? { url, contentType: 'text/calendar', body: Buffer.from(buildSchoolFeed()) }
      : fetchResource(url, options);
}
