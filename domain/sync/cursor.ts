import type { Member } from '../households/types';

/** A position in a household's change log. The three versions differ only between pages of one pull. */
export interface SyncPosition {
  /** Rows up to this version have been sent. */
  rowVersion: number;
  /** Removals up to this version need not be sent: the phone never had those rows, or was told. */
  removalVersion: number;
  /** Ops up to this version have been named in `applied`. */
  opVersion: number;
}

/** The state of a household's change log. */
export interface ChangeLogHead {
  /** Random, and replaced when the database is restored. */
  epoch: string;
  version: number;
  /** Tombstones up to this version have been erased. */
  prunedVersion: number;
}

type CursorOwner = Pick<Member, 'id' | 'role'>;

function buildPrefix(head: ChangeLogHead, member: CursorOwner): string {
  return `${head.epoch}.${member.id}.${member.role}.`;
}

export function encodeCursor(position: SyncPosition, head: ChangeLogHead, member: CursorOwner): string {
  return buildPrefix(head, member) + [position.rowVersion, position.removalVersion, position.opVersion].join('.');
}

/** Returns null when `cursor` cannot be served, and the phone must reload. */
export function decodeCursor(cursor: string, head: ChangeLogHead, member: CursorOwner): SyncPosition | null {
  const prefix = buildPrefix(head, member);
  const match = cursor.startsWith(prefix) && /^(\d+)\.(\d+)\.(\d+)$/.exec(cursor.slice(prefix.length));
  if (!match) return null;
  const position = { rowVersion: Number(match[1]), removalVersion: Number(match[2]), opVersion: Number(match[3]) };
  const isAheadOfLog = Object.values(position).some((version) => version > head.version);
  return isAheadOfLog || position.removalVersion < head.prunedVersion ? null : position;
}

export function getReloadPosition(head: ChangeLogHead): SyncPosition {
  return { rowVersion: 0, removalVersion: head.version, opVersion: 0 };
}

/** The position after a page that ends at `pageVersion`. Only the last page names applied ops. */
export function advancePosition(position: SyncPosition, pageVersion: number, hasMore: boolean): SyncPosition {
  return {
    rowVersion: pageVersion,
    removalVersion: Math.max(position.removalVersion, pageVersion),
    opVersion: hasMore ? position.opVersion : pageVersion,
  };
}
