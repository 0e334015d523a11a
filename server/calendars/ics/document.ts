import ICAL from 'ical.js';

import { DomainError } from '../../../domain/errors';

export interface IcsProperty {
  /** Lower case. */
  name: string;
  parameters: Partial<Record<string, string>>;
  /** The VALUE parameter, in lower case. */
  type: string;
  value: string;
}

export interface IcsDocument {
  properties: IcsProperty[];
  events: IcsProperty[][];
  /** The content lines of each VTIMEZONE. */
  timeZones: string[][];
}

const USED_PROPERTY =
  /^(UID|SUMMARY|DESCRIPTION|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|SEQUENCE|STATUS|CLASS|TRANSP|NAME|X-WR-CALNAME|X-WR-TIMEZONE|X-MICROSOFT-CDO-BUSYSTATUS)[;:]/i;
const COMPONENT_BOUNDARY = /^(BEGIN|END): ?([\w-]+)$/i;
/** Outlook leaves zone names such as "(UTC-05:00) Eastern Time" unquoted, although they hold a colon. */
const UNQUOTED_TZID = /^([^:]{0,60};TZID=)([^";]{1,200}?)(?=:\d{8})/i;

const TEXT_PROPERTY = { defaultType: 'text' };

// Decodes text only. Dates and rules stay raw, because ical.js misreads those whose VALUE parameter is missing.
const DESIGN_SET = {
  ...ICAL.design.icalendar,
  value: { text: ICAL.design.icalendar.value.text },
  param: {},
  property: Object.fromEntries(['summary', 'name', 'x-wr-calname', 'tzid'].map((name) => [name, TEXT_PROPERTY])),
};

/** Unfolds before decoding, because a fold may fall inside a multi-byte character. */
function splitContentLines(bytes: Uint8Array): string[] {
  const unfolded = Buffer.from(bytes)
    .toString('latin1')
    .replace(/[\r\n]+/g, '\n')
    .replace(/\n[ \t]/g, '');
  return new TextDecoder()
    .decode(Buffer.from(unfolded, 'latin1'))
    .split('\n')
    .map((line) => line.trim());
}

/** Returns an empty list for a malformed line. */
export function parseProperty(line: string): IcsProperty[] {
  try {
    const [name, parameters, type, value] = ICAL.parse.property(line.replace(UNQUOTED_TZID, '$1"$2"'), DESIGN_SET);
    return [{ name, parameters, type, value: String(value).trim() }];
  } catch {
    return [];
  }
}

export function findProperty(properties: IcsProperty[], name: string): IcsProperty | undefined {
  return properties.find((property) => property.name === name && property.value !== '');
}

export function findValue(properties: IcsProperty[], name: string): string | undefined {
  return findProperty(properties, name)?.value;
}

/** Parses line by line, because `ICAL.parse` rejects a whole file for one malformed line. */
export function parseDocument(bytes: Uint8Array): IcsDocument {
  const document: IcsDocument = { properties: [], events: [], timeZones: [] };
  let openComponents: string[] = [];
  let isComplete = false;

  for (const line of splitContentLines(bytes)) {
    const [, boundary, name = ''] = COMPONENT_BOUNDARY.exec(line)?.map((part) => part.toUpperCase()) ?? [];
    if (name === 'VCALENDAR') {
      isComplete = boundary === 'END';
      openComponents = [];
    } else if (boundary === 'BEGIN') {
      // These never nest, so one that begins also closes any component whose END line is missing.
      if (name === 'VEVENT' || name === 'VTIMEZONE') openComponents = [];
      if (name === 'VEVENT') document.events.push([]);
      if (name === 'VTIMEZONE') document.timeZones.push([]);
      openComponents.push(name);
    }

    if (openComponents[0] === 'VTIMEZONE') document.timeZones.at(-1)?.push(line);
    if (boundary === 'END') openComponents.pop();
    if (!USED_PROPERTY.test(line)) continue;
    if (openComponents.length === 0) document.properties.push(...parseProperty(line));
    if (openComponents.at(-1) === 'VEVENT') document.events.at(-1)?.push(...parseProperty(line));
  }

  if (!isComplete) throw new DomainError(422, 'feed_unreadable', 'The reply is not a complete iCalendar file');
  return document;
}
