import { z } from 'zod';

import type { ErrorDetails } from '../errors';
import { idSchema, timestampSchema } from '../input/schemas';
import type { TableName, Tables } from './tables';

export const MAX_OPS_PER_REQUEST = 500;
export const MAX_OPS_REQUEST_BYTES = 1024 * 1024;
export const MAX_SYNC_WAIT_SECONDS = 25;

export interface OpPayload {
  id: string;
  [field: string]: unknown;
}

/** A change that a screen asks for. The sync client adds the id and the stamp. */
export interface OpDraft {
  table: TableName;
  op: 'insert' | 'update' | 'delete';
  payload: OpPayload;
}

export interface PendingOp extends OpDraft {
  id: string;
  created_at: string;
}

export const pendingOpSchema = z.object({
  id: idSchema,
  table: z.string().regex(/^\w{1,64}$/, 'must be a table name'),
  op: z.enum(['insert', 'update', 'delete']),
  payload: z.looseObject({ id: idSchema }),
  created_at: timestampSchema,
});

export interface OpResult {
  /** Null only when the request gave the op no string id. */
  id: string | null;
  status: number;
  error?: ErrorDetails;
}

export interface OpsRequest {
  household_id?: string;
  ops: PendingOp[];
}

export interface OpsResponse {
  results: OpResult[];
}

type RowsByTable = { [Table in TableName]?: Tables[Table][] };

export interface SyncResponse {
  cursor: string;
  more: boolean;
  reset: boolean;
  server_time: string;
  member_id: string;
  rows: RowsByTable;
  removed: { [Table in TableName]?: string[] };
  applied: string[];
}
