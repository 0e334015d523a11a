import type { SoftDeletableRow, SyncedRow } from '../sync/row';

/** One change that decides an item's quantity, or whether it is still open. */
export interface LogEntry {
  /** `withdraw` takes back one add, and `restore` reverts that. The other kinds act on the whole item. */
  kind: 'add' | 'withdraw' | 'restore' | 'edit' | 'tick' | 'untick' | 'delete' | 'undelete';
  /** The id of the add that the op named. */
  id: string;
  at: string;
  /** Set for `add` and `edit`. */
  quantity?: string | null;
}

/** Every add has a row. `quantity`, `done` and `deleted_at` are derived from `log`. */
export interface ShoppingItem extends SoftDeletableRow {
  name: string;
  quantity: string | null;
  aisle: string;
  done: boolean;
  recipe_id: string | null;
  added_by: string;
  /** In stamp order. */
  log: LogEntry[];
  /** The name's key, while adds can still meet this item. Null once it is merged or is old history. */
  match_key: string | null;
  /** The item that took this row's amount. A merged row counts as deleted. */
  merged_into: string | null;
  /** When the item last came onto the list by an untick, an undelete or a rename. */
  relisted_at: string | null;
}

/** What the household has learned about a name. It outlives the items. */
export interface ShoppingName extends SyncedRow {
  name_key: string;
  /** The latest spelling. */
  name: string;
  add_count: number;
  /** The household's last choice, or null if it never made one. */
  aisle: string | null;
}

/** One for each household, under the household's id. */
export interface AisleOrder extends SyncedRow {
  aisles: string[];
}
