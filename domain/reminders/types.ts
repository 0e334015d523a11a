import type { SyncedRow } from '../sync/row';

/** How far one member's phones have synced. Its id is the member's. */
export interface DeliveryReceipt extends SyncedRow {
  /** A session of the member has sent back a cursor that covers this household version. */
  confirmed_version: number;
}

/** A message from the server to one member's inbox. */
export interface InboxNotice extends SyncedRow {
  recipient_id: string;
  kind: 'tasks_reassigned';
  task_count: number;
}
