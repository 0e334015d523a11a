import { millisecondsInDay, minutesInDay, minutesInHour } from 'date-fns/constants';
import { sortBy } from 'es-toolkit';

import { getDurationMs } from '../../domain/calendars/occurrences';
import type { DisplayEntry } from './displayEntries';
import { getLocalDate, includesDate } from './localDates';

/** A shorter event is drawn this long, so that it can be read and tapped. */
const MIN_BLOCK_MINUTES = 30;
const MAX_CASCADE_INDENT = 0.25;

/** `start` and the exclusive `end` are minutes of a day for a block, and day indexes for a bar. */
interface Extent {
  entry: DisplayEntry;
  start: number;
  end: number;
}

export interface PlacedEntry extends Extent {
  laneIndex: number;
  /** How many lanes its group of overlapping entries needs. */
  laneCount: number;
}

function assignLanes(extents: Extent[]): PlacedEntry[] {
  let laneEnds: number[] = [];
  return sortBy(extents, ['start', ({ end }) => -end])
    .map((extent) => {
      if (laneEnds.every((end) => end <= extent.start)) laneEnds = [];
      const freeIndex = laneEnds.findIndex((end) => end <= extent.start);
      const laneIndex = freeIndex === -1 ? laneEnds.length : freeIndex;
      laneEnds[laneIndex] = extent.end;
      return { extent, laneIndex, groupLaneEnds: laneEnds };
    })
    .map(({ extent, laneIndex, groupLaneEnds }) => ({ ...extent, laneIndex, laneCount: groupLaneEnds.length }));
}

export function getMinuteOfDay(instant: string): number {
  const time = new Date(instant);
  return time.getHours() * minutesInHour + time.getMinutes();
}

/** Whether an entry is drawn as a bar across days rather than as a block among the hours. */
export function isBar(entry: DisplayEntry): boolean {
  return entry.all_day || getDurationMs(entry) >= millisecondsInDay;
}

/** Places by wall-clock time, so that blocks match the hour labels on the days when clocks change. */
export function placeBlocks(entries: DisplayEntry[], date: string): PlacedEntry[] {
  const extents = entries
    .filter((entry) => includesDate(entry, date) && !isBar(entry))
    .map((entry) => {
      const startMinute = entry.firstDate < date ? 0 : getMinuteOfDay(entry.start_at);
      const endMinute = getLocalDate(entry.end_at) > date ? minutesInDay : getMinuteOfDay(entry.end_at);
      const start = Math.min(startMinute, minutesInDay - MIN_BLOCK_MINUTES);
      return { entry, start, end: Math.max(endMinute, start + MIN_BLOCK_MINUTES) };
    });
  return assignLanes(extents);
}

/**
 * Where a block goes across its column, as fractions, and the minute at which another block covers its text. Blocks
 * sit side by side, except in a narrow column, where one that starts clearly later is laid over the earlier one.
 */
export function getBlockFrame(block: PlacedEntry, blocks: PlacedEntry[], isNarrow: boolean) {
  const { start, end, laneIndex, laneCount } = block;
  const neighbors = blocks.filter((other) => other !== block && other.start < end && other.end > start);
  const canCascade =
    isNarrow &&
    neighbors.every((other) => (other.start - start) * Math.sign(other.laneIndex - laneIndex) >= MIN_BLOCK_MINUTES);
  if (!canCascade) return { left: laneIndex / laneCount, width: 1 / laneCount, textEnd: end };

  const left = (laneIndex / laneCount) * MAX_CASCADE_INDENT;
  const coveringStarts = neighbors.filter((other) => other.laneIndex > laneIndex).map((other) => other.start);
  return { left, width: 1 - left, textEnd: Math.min(end, ...coveringStarts) };
}

/** The area of one control, in minutes and in fractions of the column's width. */
export interface TargetArea {
  entries: DisplayEntry[];
  start: number;
  end: number;
  left: number;
  width: number;
}

/** Splits `blocks`, which are in order of start, into groups that last at least `minMinutes` and do not overlap. */
function groupAdjacentBlocks(blocks: PlacedEntry[], minMinutes: number) {
  const groups: { start: number; end: number; blocks: PlacedEntry[] }[] = [];
  for (const block of blocks) {
    const start = Math.min(block.start, minutesInDay - minMinutes);
    const group = groups.at(-1);
    if (group && group.end > start) {
      group.end = Math.max(group.end, block.end);
      group.blocks.push(block);
    } else {
      groups.push({ start, end: Math.max(block.end, start + minMinutes), blocks: [block] });
    }
  }
  return groups;
}

/** A target for each block. Where one would be under `minSize`, it shares a full-width target with its neighbors. */
export function placeTargets(
  blocks: PlacedEntry[],
  isNarrow: boolean,
  minSize: { minutes: number; width: number },
): TargetArea[] {
  return groupAdjacentBlocks(blocks, minSize.minutes).flatMap((group): TargetArea[] => {
    const areas = group.blocks.map((block) => ({
      entries: [block.entry],
      ...block,
      ...getBlockFrame(block, blocks, isNarrow),
    }));
    const areAllLarge = areas.every(
      (area) => area.width >= minSize.width && area.textEnd - area.start >= minSize.minutes,
    );
    const entries = group.blocks.map((block) => block.entry);
    return areAllLarge ? areas : [{ entries, start: group.start, end: group.end, left: 0, width: 1 }];
  });
}

export function placeBars(entries: DisplayEntry[], dates: string[]): PlacedEntry[] {
  const extents = entries.filter(isBar).map((entry) => ({
    entry,
    start: dates.filter((date) => date < entry.firstDate).length,
    end: dates.filter((date) => date <= entry.lastDate).length,
  }));
  return assignLanes(extents.filter(({ start, end }) => start < end));
}
