import { z } from 'zod';

import type { RowWrite } from '../../domain/sync/overlayStore';
import {
  MAX_OPS_PER_REQUEST,
  MAX_OPS_REQUEST_BYTES,
  MAX_SYNC_WAIT_SECONDS,
  type OpResult,
  type OpsRequest,
  type OpsResponse,
  type PendingOp,
  type SyncResponse,
} from '../../domain/sync/protocol';
import { TABLE_NAMES } from '../../domain/sync/tables';
import { NetworkError, REQUEST_TIMEOUT_MS, type ApiClient } from '../api/apiClient';
import type { ClockSample } from './serverClock';

/** The room for ops in one request, leaving some for the JSON around them. */
export const MAX_BATCH_BYTES = MAX_OPS_REQUEST_BYTES - 1024;

// Short, so that edits go out within 10 s after a hung connection recovers. Sending twice is safe.
const PUSH_TIMEOUT_MS = 8000;
const SLOW_UPLOAD_BYTES_PER_MS = 10;
const PULL_TIMEOUT_MS = MAX_SYNC_WAIT_SECONDS * 1000 + REQUEST_TIMEOUT_MS;

const opsReplySchema = z.object({ results: z.array(z.object({ id: z.string(), status: z.number() })) });
const syncReplySchema = z.object({ cursor: z.string(), server_time: z.string(), rows: z.object({}) });

/** All the pages of one pull. */
export interface PulledChanges {
  /** True when `writes` is the whole household rather than a difference. */
  isReload: boolean;
  writes: RowWrite[];
  appliedOpIds: string[];
  cursor: string;
  memberId: string;
  clockSample: ClockSample;
}

export interface PullOptions {
  /** Whether the server holds the request until something changes. */
  shouldWait?: boolean;
  signal?: AbortSignal;
}

export function measureOpBytes(op: PendingOp): number {
  return new TextEncoder().encode(JSON.stringify(op)).length;
}

function listPageWrites({ rows, removed }: SyncResponse): RowWrite[] {
  return TABLE_NAMES.flatMap((table) => [
    ...(removed[table] ?? []).map((id) => ({ table, id, row: null })),
    ...(rows[table] ?? []).map((row) => ({ table, id: row.id, row }) as RowWrite),
  ]);
}

/** `POST /ops` and `GET /sync` for one household. */
export class SyncTransport {
  constructor(
    private readonly api: ApiClient,
    private readonly householdId: string,
    private readonly getDeviceTimeMs: () => number,
  ) {}

  /** Sends as many ops from the front of `queuedOps` as fit in one request. */
  async pushBatch(queuedOps: PendingOp[], signal?: AbortSignal): Promise<OpResult[]> {
    const ops: PendingOp[] = [];
    let batchBytes = 0;
    for (const op of queuedOps.slice(0, MAX_OPS_PER_REQUEST)) {
      const opBytes = measureOpBytes(op);
      if (ops.length > 0 && batchBytes + opBytes > MAX_BATCH_BYTES) break;
      ops.push(op);
      batchBytes += opBytes;
    }
    const { results } = await this.api.request<OpsResponse>('POST', '/ops', {
      body: { household_id: this.householdId, ops } satisfies OpsRequest,
      timeoutMs: PUSH_TIMEOUT_MS + Math.ceil(batchBytes / SLOW_UPLOAD_BYTES_PER_MS),
      replySchema: opsReplySchema,
      signal,
    });
    if (ops.some((op, index) => results[index]?.id !== op.id)) throw new NetworkError('unreachable');
    return results;
  }

  async pullChanges(since: string | null, { shouldWait, signal }: PullOptions): Promise<PulledChanges> {
    const query: Record<string, string> = { household_id: this.householdId };
    if (since !== null) query.since = since;
    if (shouldWait) query.wait = String(MAX_SYNC_WAIT_SECONDS);
    let pages: SyncResponse[] = [];

    for (;;) {
      const sentAtMs = this.getDeviceTimeMs();
      const options = { query, signal, timeoutMs: PULL_TIMEOUT_MS, replySchema: syncReplySchema };
      const page = await this.api.request<SyncResponse>('GET', '/sync', options);
      pages = page.reset ? [page] : [...pages, page];
      if (!page.more) {
        return {
          isReload: since === null || pages.some(({ reset }) => reset),
          writes: pages.flatMap(listPageWrites),
          appliedOpIds: pages.flatMap(({ applied }) => applied),
          cursor: page.cursor,
          memberId: page.member_id,
          clockSample: { serverTime: page.server_time, sentAtMs, receivedAtMs: this.getDeviceTimeMs() },
        };
      }
      query.since = page.cursor;
    }
  }
}
