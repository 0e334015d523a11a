// An item's log is kept in stamp order, so what it adds up to does not depend on the order of arrival.
import { sortBy } from 'es-toolkit';

import { pickLater } from '../time/timestamps';
import { mergeQuantities } from './quantity';
import type { LogEntry } from './types';

/** Above this many adds, the older half is folded into one, so that a row stays small. */
export const MAX_SEPARATE_ADD_COUNT = 200;

export function isClosingEntry({ kind }: LogEntry): boolean {
  return kind === 'tick' || kind === 'delete';
}

function isWithdrawalEntry({ kind }: LogEntry): boolean {
  return kind === 'withdraw' || kind === 'restore';
}

function isSupersededBy(entry: LogEntry, later: LogEntry): boolean {
  if (entry.kind === 'tick' || entry.kind === 'untick') return later.kind === 'untick';
  if (entry.kind === 'delete' || entry.kind === 'undelete') return later.kind === 'undelete';
  return entry.id === later.id && (entry.kind === 'edit' ? later.kind === 'edit' : isWithdrawalEntry(later));
}

function isRedundant(entry: LogEntry, index: number, log: LogEntry[]): boolean {
  if (entry.kind === 'add') return false;
  const laterEntries = log.slice(index + 1);
  if (laterEntries.some((later) => isSupersededBy(entry, later))) return true;
  // Of repeated ticks, the first says which adds are covered and the last outranks an untick between them.
  const isRepeat = ({ kind, id }: LogEntry) => kind === entry.kind && id === entry.id;
  return laterEntries.some(isRepeat) && log.slice(0, index).some(isRepeat);
}

/** On equal stamps, `entries` go after those already in `log`. */
export function insertEntries(log: LogEntry[], entries: LogEntry[]): LogEntry[] {
  return sortBy([...log, ...entries], ['at']).filter((entry, index, sorted) => !isRedundant(entry, index, sorted));
}

export function listAdds(log: LogEntry[]): LogEntry[] {
  return log.filter(({ kind }) => kind === 'add');
}

export function findAdd(log: LogEntry[], addId: string): LogEntry | undefined {
  return log.find(({ kind, id }) => kind === 'add' && id === addId);
}

/** The adds that have not been taken back. */
export function listActiveAdds(log: LogEntry[]): LogEntry[] {
  const withdrawnIds = new Set(log.filter(({ kind }) => kind === 'withdraw').map(({ id }) => id));
  return listAdds(log).filter(({ id }) => !withdrawnIds.has(id));
}

export function removeAdds(log: LogEntry[], addIds: Set<string>): LogEntry[] {
  return log.filter((entry) => !(addIds.has(entry.id) && (entry.kind === 'add' || isWithdrawalEntry(entry))));
}

/** The entries that make up the quantity: the last edit, and the active adds after it. */
function listCountedEntries(log: LogEntry[]): LogEntry[] {
  const editIndex = log.findLastIndex(({ kind }) => kind === 'edit');
  const edit = log[editIndex];
  const laterAdds = listActiveAdds(log.slice(editIndex + 1));
  // An edit goes with the last of the adds that it replaced.
  return edit && listActiveAdds(log).length > laterAdds.length ? [edit, ...laterAdds] : laterAdds;
}

function sumQuantities(entries: LogEntry[]): string | null {
  return mergeQuantities(entries.map(({ quantity }) => quantity ?? null));
}

export function summarizeLog(log: LogEntry[]): { quantity: string | null; done: boolean; isDeleted: boolean } {
  return {
    quantity: sumQuantities(listCountedEntries(log)),
    done: log.some(({ kind }) => kind === 'tick'),
    isDeleted: log.some(({ kind }) => kind === 'delete') || listActiveAdds(log).length === 0,
  };
}

/** Splits a log into one for each item: the first add after a closing entry starts a new one. */
export function splitLog(log: LogEntry[]): LogEntry[][] {
  const logs: LogEntry[][] = [];
  const logsByAddId = new Map<string, LogEntry[]>();
  let isLastOpen = false;
  for (const entry of log) {
    if (entry.kind === 'add' && !isLastOpen) {
      logs.push([]);
      isLastOpen = true;
    }
    const itemLog = logsByAddId.get(entry.id) ?? logs.at(-1);
    if (!itemLog) continue;
    itemLog.push(entry);
    if (entry.kind === 'add') logsByAddId.set(entry.id, itemLog);
    if (isClosingEntry(entry) && itemLog === logs.at(-1)) isLastOpen = false;
  }
  return logs;
}

/** Restates a log as adds made no earlier than `stamp`, so that its edits cover none of another item's adds. */
export function restateLog(log: LogEntry[], stamp: string): LogEntry[] {
  const [firstAdd] = listActiveAdds(log);
  const adds = listCountedEntries(log).map(({ kind, id, at, quantity }): LogEntry => ({
    kind: 'add',
    // An edit stands in for the first of the adds that it replaced.
    id: kind === 'edit' && firstAdd ? firstAdd.id : id,
    at: pickLater(at, stamp),
    quantity,
  }));
  return [...adds, ...log.filter(isClosingEntry)];
}

/** A folded add keeps its amount, under `foldedId`, and can no longer be taken back alone. */
export function foldOldAdds(log: LogEntry[], itemId: string, foldedId: string): LogEntry[] {
  const mergedAdds = listAdds(log).filter(({ id }) => id !== itemId);
  if (mergedAdds.length <= MAX_SEPARATE_ADD_COUNT) return log;
  const oldIds = new Set(mergedAdds.slice(0, MAX_SEPARATE_ADD_COUNT / 2).map(({ id }) => id));
  const oldAdds = listAdds(listCountedEntries(log)).filter(({ id }) => oldIds.has(id));
  const lastOldAdd = oldAdds.at(-1);
  const foldedLog = log.map((entry) =>
    entry === lastOldAdd ? { ...entry, id: foldedId, quantity: sumQuantities(oldAdds) } : entry,
  );
  return removeAdds(foldedLog, oldIds);
}
