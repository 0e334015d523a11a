import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit';

import type { Account, SignInResponse } from '../../domain/accounts/schemas';
import type { Invite, InviteRole } from '../../domain/households/types';
import {
  MAX_OPS_PER_REQUEST,
  type OpDraft,
  type OpResult,
  type OpsResponse,
  type PendingOp,
  type SyncResponse,
} from '../../domain/sync/protocol';
import { ApiClient } from '../../lib/api/apiClient';
import { TableSnapshot } from '../../lib/sync/tableSnapshot';
import { SyncTransport } from '../../lib/sync/transport';
import type { DevServer } from './devServer';

/** A draft, with an id or a stamp where one matters. */
export type OpInput = OpDraft & Partial<PendingOp>;

type ServerAccess = Pick<DevServer, 'url' | 'mailbox'>;

export function completeOp(input: OpInput): PendingOp {
  return { id: randomUUID(), created_at: new Date().toISOString(), ...input };
}

/** A person who uses the public API directly. Seeds, tests and benchmarks share it. */
export class ApiUser {
  householdId = '';
  memberId = '';

  constructor(
    readonly api: ApiClient,
    readonly token: string,
    readonly email: string,
  ) {}

  static async signIn({ url, mailbox }: ServerAccess, email = `${randomUUID()}@example.com`): Promise<ApiUser> {
    const publicApi = new ApiClient({ baseUrl: url, fetch });
    await publicApi.request('POST', '/auth/code', { body: { email } });
    const body = { email, code: mailbox.getSignInCode(email) };
    const { token } = await publicApi.request<SignInResponse>('POST', '/auth/verify', { body });
    return new ApiUser(new ApiClient({ baseUrl: url, fetch, token }), token, email);
  }

  async createHousehold(name: string, displayName: string, timeZone: string): Promise<this> {
    await this.api.request('POST', '/households', { body: { name, display_name: displayName, time_zone: timeZone } });
    return this.loadMembership();
  }

  createInvite(role: InviteRole): Promise<Invite> {
    return this.api.request('POST', '/invites', { body: { role } });
  }

  async joinHousehold(inviter: ApiUser, role: InviteRole, displayName: string): Promise<this> {
    const { code } = await inviter.createInvite(role);
    await this.api.request('POST', '/invites/accept', { body: { code, display_name: displayName } });
    return this.loadMembership();
  }

  /** Sends one request and returns each op's result. */
  async sendOps(inputs: OpInput[]): Promise<OpResult[]> {
    return (await this.api.request<OpsResponse>('POST', '/ops', { body: { ops: inputs.map(completeOp) } })).results;
  }

  /** Sends any number of ops, and throws if one is refused. */
  async applyOps(inputs: OpInput[], batchSize = MAX_OPS_PER_REQUEST): Promise<void> {
    for (const batch of chunk(inputs, batchSize)) {
      const refusal = (await this.sendOps(batch)).find((result) => result.status !== 200);
      if (refusal) throw new Error(`Op refused with status ${refusal.status}: ${refusal.error?.message}`);
    }
  }

  /** One page of `GET /sync`. */
  pull(query: Record<string, string> = {}): Promise<SyncResponse> {
    return this.api.request('GET', '/sync', { query, timeoutMs: 40_000 });
  }

  /** Pulls one page and sends its cursor back, as a phone does once it has scheduled its reminders. */
  async confirmSync(): Promise<SyncResponse> {
    return this.pull({ since: (await this.pull()).cursor });
  }

  /** Every row that this member may see, as a first sync returns them. */
  async readRows(): Promise<TableSnapshot> {
    const { writes } = await new SyncTransport(this.api, this.householdId, Date.now).pullChanges(null, {});
    return new TableSnapshot().withWrites(writes);
  }

  readAccount(): Promise<Account> {
    return this.api.request('GET', '/me');
  }

  private async loadMembership(): Promise<this> {
    const { membership } = await this.readAccount();
    this.householdId = membership?.household_id ?? '';
    this.memberId = membership?.member_id ?? '';
    return this;
  }
}
