import { Mutex } from 'async-mutex';

import type { OpResult } from '../../domain/sync/protocol';
import { NetworkError, type ApiClient } from '../api/apiClient';
import { Observable } from '../observable';
import { Replica, type ReplicaOptions } from './replica';
import { SyncTransport, type PullOptions } from './transport';

interface SyncClientOptions extends ReplicaOptions {
  api: ApiClient;
  householdId: string;
  /** Called when the user has left and rejoined the household, and so has a new member id. */
  onMemberChange?(): void;
}

type ConnectionStatus = 'online' | 'offline' | 'serverError';

/** Moves ops from a replica to the server, and rows back. `SyncLoop` decides when. */
export class SyncClient {
  readonly replica: Replica;
  /** How the last request ended. */
  readonly connection = new Observable<ConnectionStatus>('online');
  /** The refusals in the latest reply that had any. */
  readonly refusals = new Observable<OpResult[]>([]);

  private readonly transport: SyncTransport;
  private readonly flushMutex = new Mutex();
  private readonly pullMutex = new Mutex();

  private constructor(private readonly options: SyncClientOptions) {
    this.replica = new Replica(options);
    this.transport = new SyncTransport(options.api, options.householdId, options.getDeviceTimeMs);
  }

  /** Loads the stored rows and queue. It does not touch the network. */
  static async open(options: SyncClientOptions): Promise<SyncClient> {
    const client = new SyncClient(options);
    await client.replica.load();
    return client;
  }

  /** Sends the pending ops in order. If it rejects, the unanswered ops are still queued. */
  flush(signal?: AbortSignal): Promise<void> {
    return this.flushMutex.runExclusive(async () => {
      while (this.replica.pendingCount.getValue() > 0) {
        const results = await this.trackConnection(
          this.transport.pushBatch(this.replica.listPendingOps(), signal),
          signal,
        );
        await this.replica.applyResults(results);
        const refusals = results.filter((result) => result.status !== 200);
        if (refusals.length > 0) this.refusals.setValue(refusals);
      }
    });
  }

  pull(options: PullOptions = {}): Promise<void> {
    return this.pullMutex.runExclusive(async () => {
      const acceptedOpIds = this.replica.listAcceptedOpIds();
      const changes = await this.trackConnection(
        this.transport.pullChanges(this.replica.cursor, options),
        options.signal,
      );
      await this.replica.applyPull(changes, acceptedOpIds);
      if (changes.memberId !== this.options.memberId) this.options.onMemberChange?.();
    });
  }

  private async trackConnection<Reply>(request: Promise<Reply>, signal: AbortSignal | undefined): Promise<Reply> {
    try {
      const reply = await request;
      this.connection.setValue('online');
      return reply;
    } catch (error) {
      if (!signal?.aborted) this.connection.setValue(error instanceof NetworkError ? 'offline' : 'serverError');
      throw error;
    }
  }
}
