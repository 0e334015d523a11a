import { chunk, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { buildIcs, WINDOW } from '../../../test/support/calendars';
import { TIME_ZONE } from '../../../test/support/time';
import { parseCalendar } from './parseCalendar';

const HOUSEHOLD_ID = '11111111-1111-4111-8111-111111111111';

function parseFile(content) {
  return parseCalendar({ bytes: Buffer.from(content), window: WINDOW, timeZone: TIME_ZONE, householdId: HOUSEHOLD_ID });
}

/** Events are content lines joined by `|`. A result is "MM-DDTHH:mm/HH:mm" in UTC, or "MM-DD/MM-DD". */
function listTimes(events, header = []) {
  const formatTimes = ({ start_at: startAt, end_at: endAt, all_day: isAllDay }) =>
    isAllDay ? `${startAt.slice(5, 10)}/${endAt.slice(5, 10)}` : `${startAt.slice(5, 16)}/${endAt.slice(11, 16)}`;
  return parseFile(
    buildIcs(
      events.map((event) => event.split('|')),
      header,
    ),
  )
    .events.map(formatTimes)
    .sort();
}

const listDays = (events, header = []) =>
  listTimes(events, header)
    .map((times) => times.slice(0, 5))
    .join(' ');

describe('the form of the file', () => {
  const text = buildIcs([['UID:1', 'SUMMARY:Fête\\, école 🎂', 'DTSTART:20270302T140000Z']]);
  const foldEveryThreeBytes = (line) =>
    chunk([...Buffer.from(line)], 3)
      .flatMap((bytes) => [...Buffer.from('\r\n '), ...bytes])
      .slice(3);

  test.each([
    ['LF line ends', text.replaceAll('\r\n', '\n')],
    ['CR line ends', text.replaceAll('\r\n', '\r')],
    ['blank lines', text.replaceAll('\r\n', '\r\r\n\n')],
    ['a byte-order mark', `\ufeff${text}`],
    ['folds inside characters', text.split('\r\n').flatMap((line) => [...foldEveryThreeBytes(line), 13, 10])],
    ['lower-case names', text.replace(/^[A-Z]+/gm, (name) => name.toLowerCase())],
    ['a malformed line', text.replace('UID:1', 'UID:1\r\nstray text\r\nSTATUS;=:')],
    ['a missing END:VEVENT', text.replace('END:VEVENT\r\n', '')],
    ['an alarm with its own summary', text.replace('UID:1', 'BEGIN:VALARM\r\nSUMMARY:Alarm\r\nEND:VALARM')],
  ])('%s make no difference', (_name, content) => {
    expect(parseFile(content).events).toMatchObject([
      { title: 'Fête, école 🎂', start_at: '2027-03-02T14:00:00.000Z' },
    ]);
  });

  test.each(['', '<html></html>', text.replace('END:VCALENDAR', '')])('%j is refused', (content) => {
    expect(() => parseFile(content)).toThrow('not a complete iCalendar file');
  });
});

describe('time zones', () => {
  const defineZone = (name, lines) => [
    'BEGIN:VTIMEZONE',
    `TZID:${name}`,
    'BEGIN:STANDARD',
    ...lines,
    'END:STANDARD',
    'END:VTIMEZONE',
  ];
  const fixedOffset = (offset) => ['DTSTART:16010101T000000', `TZOFFSETFROM:${offset}`, `TZOFFSETTO:${offset}`];

  test.each([
    ['Europe/Berlin', []],
    ['Europe/Berlin', defineZone('Europe/Berlin', fixedOffset('-0800'))],
    ['W. Europe Standard Time', []],
    ['"W. Europe Daylight Time"', []],
    ['/mozilla.org/20050126_1/Europe/Berlin', []],
    ['(UTC+01:00) Amsterdam, Berlin, Bern, Rome', []],
    ['GMT+0200', []],
    ['Customized Time Zone', defineZone('Customized Time Zone', fixedOffset('+0200'))],
    ['Broken', ['X-WR-TIMEZONE:Europe/Berlin', ...defineZone('Broken', ['TZOFFSETTO:soon'])]],
  ])('09:00 on 1 July in %s is 07:00 UTC', (tzid, header) => {
    expect(listTimes([`DTSTART;TZID=${tzid}:20270701T090000|DURATION:PT1H`], header)).toEqual(['07-01T07:00/08:00']);
  });

  test('a floating time is in the household’s zone', () => {
    expect(listTimes(['DTSTART:20270701T090000|DTEND:20270701T100000'])).toEqual(['07-01T13:00/14:00']);
  });

  test.each([
    ['with a TZID', 'DTSTART;TZID=America/New_York:20270309T090000', []],
    ['in UTC under X-WR-TIMEZONE', 'DTSTART:20270309T140000Z', ['X-WR-TIMEZONE:America/New_York']],
  ])('a series %s keeps its wall-clock time', (_name, start, header) => {
    expect(listTimes([`${start}|DURATION:PT1H|RRULE:FREQ=WEEKLY;COUNT=2`], header)).toEqual([
      '03-09T14:00/15:00',
      '03-16T13:00/14:00',
    ]);
  });
});

describe('lengths', () => {
  test.each([
    ['DTSTART;VALUE=DATE:20270319', '03-19/03-20'],
    ['DTSTART:20270319|DTEND:20270319', '03-19/03-20'],
    ['DTSTART;VALUE=DATE:20270313|DURATION:P3D', '03-13/03-16'],
    ['DTSTART:20270319T090000Z', '03-19T09:00/09:01'],
    ['DTSTART:20270319T090000Z|DTEND:20270319T080000Z', '03-19T09:00/09:01'],
    ['DTSTART;TZID=Europe/London:20270319T090000|DTEND;TZID=America/New_York:20270319T130000', '03-19T09:00/17:00'],
  ])('%s', (event, expected) => {
    expect(listTimes([event])).toEqual([expected]);
  });
});

describe('series', () => {
  const TIMED = 'UID:1|DTSTART:20270302T140000Z|DURATION:PT1H';
  const WEEKLY = `${TIMED}|RRULE:FREQ=WEEKLY;COUNT=3`;
  const ALL_DAY = 'UID:1|DTSTART;VALUE=DATE:20270302';
  const MOVED = 'UID:1|RECURRENCE-ID:20270309T140000Z|DTSTART:20270310T140000Z';

  test.each([
    ['a moved occurrence', [MOVED, WEEKLY], '03-02 03-10 03-16'],
    ['an override without a master', [MOVED], '03-10'],
    [
      'a cancelled occurrence',
      [WEEKLY, 'UID:1|RECURRENCE-ID;TZID=Europe/Paris:20270309T150000|STATUS:CANCELLED'],
      '03-02 03-16',
    ],
    ['a cancelled series', [`${WEEKLY}|STATUS:CANCELLED`], ''],
    ['a later SEQUENCE', ['UID:1|SEQUENCE:2|DTSTART:20270305T140000Z', WEEKLY], '03-05'],
    ['a repeated VEVENT', [WEEKLY, WEEKLY], '03-02 03-09 03-16'],
    ['unrelated events under one UID', [TIMED, 'UID:1|DTSTART:20270305T140000Z'], '03-02 03-05'],
    ['EXDATE as a list of times', [`${WEEKLY}|EXDATE:20270302T140000Z,20270316T140000Z`], '03-09'],
    ['EXDATE as a date', [`${WEEKLY}|EXDATE;VALUE=DATE:20270309`], '03-02 03-16'],
    [
      'EXDATE as a local midnight in UTC',
      [`${ALL_DAY}|RRULE:FREQ=DAILY;COUNT=3|EXDATE:20270302T230000Z`],
      '03-02 03-04',
    ],
    ['UNTIL as a time', [`${TIMED}|RRULE:FREQ=WEEKLY;UNTIL=20270309T140000Z`], '03-02 03-09'],
    ['UNTIL as a date', [`${ALL_DAY}|RRULE:FREQ=WEEKLY;UNTIL=20270309`], '03-02 03-09'],
    ['UNTIL as a date on a timed series', [`${TIMED}|RRULE:FREQ=DAILY;UNTIL=20270304`], '03-02 03-03'],
    ['UNTIL before the start', [`${TIMED}|RRULE:FREQ=DAILY;UNTIL=20270302T045959Z`], ''],
    ['a loosely written rule', [`${TIMED}|RRULE:freq=weekly;BYDAY=TU, TH;INTERVAL=0;COUNT=2;X-NAME=1;`], '03-02 03-04'],
    ['BYSETPOS', ['DTSTART:20270331T140000Z|RRULE:FREQ=MONTHLY;BYMONTHDAY=30,31;BYSETPOS=-1;COUNT=2'], '03-31 04-30'],
    ['a yearly rule from 1604', ['DTSTART;VALUE=DATE:16040704|RRULE:FREQ=YEARLY'], '07-04'],
    ['a rule that never matches', [`${TIMED}|RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30`], '03-02'],
  ])('%s', (_name, events, expected) => {
    expect(listDays(events)).toBe(expected);
  });

  test.each([
    ['RDATE;VALUE=DATE:20270305', '03-05T14:00/15:00'],
    ['RDATE;VALUE=PERIOD:20270305T090000Z/PT2H', '03-05T09:00/11:00'],
    ['RDATE;VALUE=PERIOD:20270305T090000Z/20270305T093000Z', '03-05T09:00/09:30'],
  ])('%s', (line, expected) => {
    expect(listTimes([`${TIMED}|${line}`])).toEqual(['03-02T14:00/15:00', expected]);
  });

  test('an override of a private series is private', () => {
    const { events } = parseFile(buildIcs([`${WEEKLY}|CLASS:PRIVATE`.split('|'), MOVED.split('|')]));
    expect(events.map((event) => event.is_private)).toEqual([true, true, true]);
  });

  test('RANGE=THISANDFUTURE moves the later occurrences too', () => {
    const override = 'UID:1|RECURRENCE-ID;RANGE=THISANDFUTURE:20270309T140000Z|DTSTART:20270310T160000Z|DURATION:PT2H';
    expect(listTimes([WEEKLY, override])).toEqual(['03-02T14:00/15:00', '03-10T16:00/18:00', '03-17T16:00/18:00']);
  });

  test.each([
    'DTSTART:20270230T090000Z',
    'SUMMARY:No start',
    'DTSTART:20270301T090000Z|DURATION:P99999999999999W',
    ...['SECONDLY', 'MINUTELY', 'HOURLY', 'SOMETIMES'].map(
      (frequency) => `DTSTART:20000101T000000Z|RRULE:FREQ=${frequency}`,
    ),
  ])('%s is skipped, and the rest of the calendar is kept', (badEvent) => {
    const calendar = parseFile(buildIcs([badEvent.split('|'), TIMED.split('|')]));
    expect(calendar).toMatchObject({ skippedCount: 1, events: [{ start_at: '2027-03-02T14:00:00.000Z' }] });
  });

  test('a calendar of over 10,000 occurrences is refused', () => {
    const events = range(30).map((index) => `UID:${index}|DTSTART:20200101T090000Z|RRULE:FREQ=DAILY`);
    expect(() => listTimes(events)).toThrow('at most 10000 events');
  });
});

test.each([
  ['CLASS:PRIVATE', [{ is_private: true }]],
  ['TRANSP:TRANSPARENT', [{ is_busy: false }]],
  [`DESCRIPTION:Notes\\n[mudroom ${HOUSEHOLD_ID} ${HOUSEHOLD_ID}]`, []],
])('an event with %s', (line, expected) => {
  expect(parseFile(buildIcs([['DTSTART:20270302T140000Z', line]])).events).toMatchObject(expected);
});
