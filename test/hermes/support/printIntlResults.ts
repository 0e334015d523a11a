// Prints, as JSON, what the app's time and plural logic gives under this process's Intl.
import { UTCDate } from '@date-fns/utc';
import { range } from 'es-toolkit';

import { iterateOccurrences } from '../../../domain/tasks/recurrence';
import { fromWallClock, isValidTimeZone, toWallClock } from '../../../domain/time/wallClock';
import { NON_IANA_NAMES, TIME_ZONES } from './timeZones';

// Zone data is a table up to some year and a rule after it, so the years span both.
const YEARS = [1996, 2011, 2024, 2027, 2038, 2099, 2400];

function listOccurrences(frequency, start, timeZone, count) {
  const anchorAt = fromWallClock(start, timeZone);
  const occurrences = iterateOccurrences(
    { rule: { frequency, interval: 1, weekdays: [] }, anchorAt, timeZone },
    anchorAt,
  );
  return range(count).map(() => occurrences.next().value);
}

/** Converts, both ways, each half hour around every change of the zone's offset. */
function listTransitionResults(year, timeZone) {
  const getOffset = (day) => toWallClock(new UTCDate(year, 0, day), timeZone) - new UTCDate(year, 0, day);
  return range(1, 366)
    .filter((day) => getOffset(day) !== getOffset(day + 1))
    .flatMap((day) => range(-48, 96).map((halfHour) => new UTCDate(year, 0, day, 0, 30 * halfHour)))
    .map((date) => `${fromWallClock(date, timeZone)} ${toWallClock(date, timeZone).toISOString()}`);
}

function computeZoneResults(timeZone) {
  return {
    occurrences: YEARS.flatMap((year) => [
      ...listOccurrences('DAILY', new UTCDate(year, 2, 1, 2, 30), timeZone, 40),
      ...listOccurrences('WEEKLY', new UTCDate(year, 0, 3, 0, 30), timeZone, 52),
      ...listOccurrences('MONTHLY', new UTCDate(year, 0, 31, 18), timeZone, 12),
    ]),
    transitions: YEARS.flatMap((year) => listTransitionResults(year, timeZone)),
  };
}

console.log(
  JSON.stringify({
    isPolyfilled: Intl.DateTimeFormat.polyfilled === true,
    defaultTimeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    pluralCategories: [0, 1, 1.5, 2].map((count) => new Intl.PluralRules('en').select(count)),
    validNames: [...TIME_ZONES, ...NON_IANA_NAMES].filter(isValidTimeZone),
    zones: Object.fromEntries(TIME_ZONES.map((timeZone) => [timeZone, computeZoneResults(timeZone)])),
  }),
);
