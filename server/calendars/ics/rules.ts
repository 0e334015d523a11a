import { millisecondsInDay } from 'date-fns/constants';
import { RRuleTemporal } from 'rrule-temporal';

import { parseTime, type IcsTime } from './times';

/** About five a day. A rule that gives more in one window is refused. */
const MAX_RULE_OCCURRENCE_COUNT = 2000;
const ITERATION_LIMITS = { maxIterations: 10_000, maxCandidateEvaluations: 100_000 };
/** UNTIL is applied here. A COUNT or INTERVAL below 1, and vendor extensions, are dropped. */
const EXPANDED_PART = /^((FREQ|BY[A-Z]+|WKST|RSCALE|SKIP)=.|(COUNT|INTERVAL)=0*[1-9])/;

export interface WallRange {
  fromMs: number;
  toMs: number;
}

/** RFC 5545 forbids a date as the UNTIL of a timed series. As in ical.js and dateutil, it means the start of that day. */
function isWithinUntil(wallMs: number, start: Required<IcsTime>, until: IcsTime | undefined): boolean {
  if (!until) return true;
  return until.zone ? start.zone(wallMs) <= until.zone(until.wallMs) : wallMs <= until.wallMs;
}

/**
 * DTSTART and the wall-clock starts that an RRULE gives within `range`. It expands in UTC, which has no DST, so
 * that any kind of zone can be applied afterwards. Throws for a rule that is malformed or too frequent.
 */
export function expandRule(rule: string, start: Required<IcsTime>, range: WallRange): number[] {
  const parts = rule
    .toUpperCase()
    .replace(/[\s\\]/g, '')
    .split(';');
  if (parts.includes('FREQ=SECONDLY')) throw new RangeError('FREQ=SECONDLY is not supported');
  const until = parseTime(parts.find((part) => part.startsWith('UNTIL='))?.slice('UNTIL='.length) ?? '');
  const toMs = Math.min(range.toMs, (until?.wallMs ?? Infinity) + millisecondsInDay);
  if (toMs < range.fromMs) return [];

  const startText = new Date(start.wallMs).toISOString().replace(/[-:]|\.000/g, '');
  const rruleString = `DTSTART:${startText}\nRRULE:${parts.filter((part) => EXPANDED_PART.test(part)).join(';')}`;
  const starts = new RRuleTemporal({ rruleString, ...ITERATION_LIMITS }).between(
    new Date(range.fromMs),
    new Date(toMs),
    true,
  );
  if (starts.length > MAX_RULE_OCCURRENCE_COUNT) {
    throw new RangeError(`RRULE gives more than ${MAX_RULE_OCCURRENCE_COUNT} occurrences`);
  }
  return [start.wallMs, ...starts.map((time) => time.epochMilliseconds)].filter((wallMs) =>
    isWithinUntil(wallMs, start, until),
  );
}
