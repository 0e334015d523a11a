import { millisecondsInDay } from 'date-fns/constants';
import { maxBy, partition, sortBy, uniqBy } from 'es-toolkit';

import type { IcsEvent, IcsSpan } from './events';
import { expandRule, type WallRange } from './rules';
import { measureLength, type IcsTime } from './times';
import { UTC_ZONE } from './timeZones';

export interface IcsOccurrence extends IcsSpan {
  /** The VEVENT that gives its title and status. */
  event: IcsEvent;
  /** Identifies it within its series, even after an override has moved it. Empty for a single event. */
  slotKey: string;
}

type Override = IcsEvent & { recurrenceId: IcsTime };

function getDayKey(wallMs: number): string {
  return `day ${Math.floor(wallMs / millisecondsInDay)}`;
}

/** What an occurrence's start, an EXDATE and a RECURRENCE-ID have in common when they mean the same occurrence. */
function getSlotKey(time: IcsTime, { start }: IcsEvent): string {
  if (!time.isDate && !start.isDate) return String((time.zone ?? start.zone)(time.wallMs));
  // Some producers name a day of an all-day series by its local midnight, written in UTC.
  const isUtcTime = !time.isDate && time.zone === UTC_ZONE;
  return getDayKey(isUtcTime ? time.wallMs + millisecondsInDay / 2 - 1 : time.wallMs);
}

/** How far a RANGE=THISANDFUTURE override moves the later occurrences. */
function getShiftMs({ start, recurrenceId }: Override): number {
  const { wallMs, exactMs } = measureLength(start, recurrenceId);
  return -(wallMs + exactMs);
}

function listMasterSpans(master: IcsEvent, range: WallRange): IcsSpan[] {
  const { start, length } = master;
  const starts =
    master.rules.length > 0 ? master.rules.flatMap((rule) => expandRule(rule, start, range)) : [start.wallMs];
  const spans = starts.map((wallMs) => ({ start: { ...start, wallMs }, length }));
  return uniqBy([...master.addedSpans, ...spans], (span) => getSlotKey(span.start, master));
}

function expandMaster(master: IcsEvent, overrides: Override[], range: WallRange): IcsOccurrence[] {
  const getInstant = (time: IcsTime) => (time.zone ?? master.start.zone)(time.wallMs);
  const replacedTimes = [...master.excludedTimes, ...overrides.map((override) => override.recurrenceId)];
  const replacedKeys = new Set(replacedTimes.map((time) => getSlotKey(time, master)));
  const rangeOverrides = sortBy(
    overrides.filter((override) => override.coversFuture),
    [(override) => -getInstant(override.recurrenceId)],
  );
  const marginMs = Math.max(0, ...rangeOverrides.map((override) => Math.abs(getShiftMs(override))));
  const isSeries = master.rules.length > 0 || master.addedSpans.length > 0;

  return listMasterSpans(master, { fromMs: range.fromMs - marginMs, toMs: range.toMs + marginMs }).flatMap((span) => {
    const slotKey = getSlotKey(span.start, master);
    if (replacedKeys.has(slotKey) || replacedKeys.has(getDayKey(span.start.wallMs))) return [];
    const override = rangeOverrides.find(({ recurrenceId }) => getInstant(recurrenceId) < getInstant(span.start));
    if (!override) return { ...span, event: master, slotKey: isSeries ? slotKey : '' };
    const start = { ...span.start, wallMs: span.start.wallMs + getShiftMs(override) };
    return { start, length: override.length, event: override, slotKey };
  });
}

/**
 * Expands the VEVENTs that share one UID. The result covers `range` and may reach beyond it. The highest
 * SEQUENCE wins. Masters that tie are all kept, because some producers give unrelated events one UID.
 */
export function expandSeries(events: IcsEvent[], range: WallRange): IcsOccurrence[] {
  const [overrideVersions, masterVersions] = partition(events, (event): event is Override =>
    Boolean(event.recurrenceId),
  );
  const master = maxBy(masterVersions, (event) => event.sequence);
  const masters = masterVersions.filter((event) => event.sequence === master?.sequence);
  const getOverrideKey = (override: Override) => getSlotKey(override.recurrenceId, master ?? override);
  const overrides = uniqBy(sortBy(overrideVersions, ['sequence']).reverse(), getOverrideKey);
  const excludedKeys = new Set(master?.excludedTimes.map((time) => getSlotKey(time, master)));

  const overriddenOccurrences = overrides
    .map((event) => ({ start: event.start, length: event.length, event, slotKey: getOverrideKey(event) }))
    .filter(({ slotKey }) => !excludedKeys.has(slotKey));
  return [...masters.flatMap((event) => expandMaster(event, overrides, range)), ...overriddenOccurrences].filter(
    ({ event }) => !event.isCancelled,
  );
}
