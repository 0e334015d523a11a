import { UTCDate } from '@date-fns/utc';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { memoize } from 'es-toolkit';
import ICAL from 'ical.js';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

import { fromWallClock, isValidTimeZone } from '../../../domain/time/wallClock';
import { findValue, parseProperty } from './document';

/** Converts a wall-clock reading, in milliseconds as if it were UTC, to an instant. */
export type Zone = (wallMs: number) => number;

export const UTC_ZONE: Zone = (wallMs) => wallMs;

const TIME_ZONE_LINE = /^(BEGIN|END|TZID|DTSTART|TZOFFSETFROM|TZOFFSETTO|RRULE|RDATE)[;:]/i;
/** Intl accepts these, but reads BST as Bangladesh and EST as a zone without summer time. */
const AMBIGUOUS_ABBREVIATION = /^(?!UTC|GMT|[CEMW]ET)[A-Z]{3}$/i;

const IANA_NAMES_BY_WINDOWS_NAME = new Map<string, string>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001').map(({ windowsName, iana }) => [
    windowsName.toLowerCase(),
    iana[0],
  ]),
);

export function createIanaZone(timeZone: string): Zone {
  return (wallMs) => Date.parse(fromWallClock(new UTCDate(wallMs), timeZone));
}

/** The zone of the first UTC offset in `text`, as in "GMT+0100". */
export function findOffsetZone(text: string): Zone | undefined {
  const [, sign, hours, minutes = 0] = /(?:^|UTC|GMT) ?([+-])(\d{1,2}):?(\d{2})?/i.exec(text) ?? [];
  const offsetMs = Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * millisecondsInMinute;
  return sign ? (wallMs) => wallMs - offsetMs : undefined;
}

/** The IANA name for an IANA or Windows zone name. */
export function findIanaName(name: string): string | undefined {
  if (!AMBIGUOUS_ABBREVIATION.test(name) && isValidTimeZone(name)) return name;
  return IANA_NAMES_BY_WINDOWS_NAME.get(name.toLowerCase());
}

/** Reads "/mozilla.org/20050126_1/Europe/Paris", "Pacific Time (US & Canada)" and "(UTC+01:00) Amsterdam, Berlin". */
function inferIanaName(name: string): string | undefined {
  const segments = name.split('/');
  const label = name.replace(/\([^()]*\)/g, '').trim();
  const candidates = [
    segments.slice(-3).join('/'),
    segments.slice(-2).join('/'),
    name.replace('-', '/').replaceAll(' ', '_'),
    `${label.replace(/( Standard| Daylight)? Time$/i, '')} Standard Time`,
  ];
  const cities = label.split(',').map((city) => `/${city.trim().replaceAll(' ', '_')}`);
  return (
    candidates.map(findIanaName).find(Boolean) ??
    Intl.supportedValuesOf('timeZone').find((timeZone) => cities.some((city) => timeZone.endsWith(city)))
  );
}

/** Returns undefined for a VTIMEZONE that is malformed or defines no offset. */
function parseZoneDefinition(lines: string[]): Zone | undefined {
  try {
    const component = ICAL.Component.fromString(lines.filter((line) => TIME_ZONE_LINE.test(line)).join('\r\n'));
    const observances = component.getAllSubcomponents();
    const isComplete = observances.every((observance) =>
      ['dtstart', 'tzoffsetfrom', 'tzoffsetto'].every((name) => observance.hasProperty(name)),
    );
    const timeZone = new ICAL.Timezone(component);
    const zone: Zone = (wallMs) =>
      wallMs - timeZone.utcOffset(ICAL.Time.fromJSDate(new Date(wallMs), true)) * millisecondsInSecond;
    // ical.js parses values on first use, so a trial conversion is what finds a malformed one.
    return observances.length > 0 && isComplete && Number.isFinite(zone(0)) ? zone : undefined;
  } catch {
    return undefined;
  }
}

/** Resolves a TZID. A standard name outranks the file's own definition, which is often out of date. */
export function createZoneResolver(definitions: string[][]): (tzid: string) => Zone | undefined {
  const cleanName = (name = '') => name.replace(/["\\]/g, '').trim();
  const definitionsByName = new Map(
    definitions.map((lines) => [cleanName(findValue(lines.flatMap(parseProperty), 'tzid')), lines]),
  );
  return memoize((tzid: string) => {
    const name = cleanName(tzid);
    const standardName = findIanaName(name);
    const definition = definitionsByName.get(name);
    const definedZone = !standardName && definition && parseZoneDefinition(definition);
    if (definedZone) return definedZone;
    const ianaName = standardName ?? inferIanaName(name);
    return ianaName ? createIanaZone(ianaName) : findOffsetZone(name);
  });
}
