import { millisecondsInDay } from 'date-fns/constants';

import { addMs, MIN_TIMESTAMP, pickLater } from '../time/timestamps';

export interface SyncedRow {
  id: string;
  household_id: string;
  created_at: string;
  updated_at: string;
  /** The stamp of each field's last edit. A field that is absent dates from `created_at`. */
  field_stamps: Record<string, string>;
}

export interface SoftDeletableRow extends SyncedRow {
  deleted_at: string | null;
}

/** `fields` is spread last, because V8 is six times slower at adding properties after a leading spread. */
export function createRow<Fields extends object>(
  id: string,
  householdId: string,
  stamp: string,
  fields: Fields,
): SyncedRow & Fields {
  return { id, household_id: householdId, created_at: stamp, updated_at: stamp, field_stamps: {}, ...fields };
}

export function getFieldStamp<Row extends SyncedRow>(row: Row, field: keyof Row & string): string {
  return row.field_stamps[field] ?? row.created_at;
}

/** Writes `changes` whatever their age. For values that a rule derives rather than a user edits. */
export function overwriteFields<Row extends SyncedRow>(row: Row, changes: Partial<NoInfer<Row>>, stamp: string): Row {
  const fields = Object.keys(changes) as (keyof Row & string)[];
  if (fields.length === 0) return row;
  const fieldStamps = { ...row.field_stamps };
  for (const field of fields) fieldStamps[field] = pickLater(stamp, getFieldStamp(row, field));
  return { ...row, ...changes, field_stamps: fieldStamps, updated_at: pickLater(stamp, row.updated_at) };
}

/** Last writer wins, field by field. On equal stamps the later arrival wins. */
export function mergeFields<Row extends SyncedRow>(row: Row, changes: Partial<NoInfer<Row>>, stamp: string): Row {
  const winningChanges: Partial<Row> = {};
  for (const field of Object.keys(changes) as (keyof Row & string)[]) {
    if (changes[field] !== undefined && stamp >= getFieldStamp(row, field)) winningChanges[field] = changes[field];
  }
  return overwriteFields(row, winningChanges, stamp);
}

/** For a row that the server made. Its initial values outrank no edit, even one from a client whose clock is slow. */
export function mergeOverDefaults<Row extends SyncedRow>(row: Row, changes: Partial<NoInfer<Row>>, stamp: string): Row {
  return { ...mergeFields<Row>({ ...row, created_at: MIN_TIMESTAMP }, changes, stamp), created_at: row.created_at };
}

/** How long phones keep a row that no screen shows, so that Undo can restore it offline. */
export const UNDO_RETENTION_MS = millisecondsInDay;

export function getDeletedRowExpiry(row: SoftDeletableRow): string | null {
  return row.deleted_at === null ? null : addMs(row.deleted_at, UNDO_RETENTION_MS);
}

export function isLive(row: SoftDeletableRow): boolean {
  return row.deleted_at === null;
}
