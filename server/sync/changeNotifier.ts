import { EventEmitter } from 'node:events';

import { Mutex, noop } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';

import { buildConnectionConfig } from '../database/pool';

const CHANNEL = 'household_changes';
const RECONNECT_DELAY_MS = 500;
// Changes within this time share one NOTIFY. Phones that wait on this server are woken at once.
const BROADCAST_DELAY_MS = 25;
const HEARTBEAT_INTERVAL_MS = 3000;
const QUERY_TIMEOUT_MS = 5000;

/** Tells held `/sync` requests, on this server and the others, that a household has a new version. */
export class ChangeNotifier {
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private readonly unsentVersions = new Map<string, number>();
  private readonly queryMutex = new Mutex();
  private client: pg.Client | undefined;
  private broadcastTimer: NodeJS.Timeout | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  /** Connects and listens. A connection that fails or drops is retried until `stop`. */
  async connect(): Promise<void> {
    const client = new pg.Client({ ...buildConnectionConfig(this.databaseUrl), query_timeout: QUERY_TIMEOUT_MS });
    this.client = client;
    // A connection that only receives would never notice that a firewall or a failover has silently dropped it.
    const heartbeatTimer = setInterval(
      () => void this.runQuery(client, `listen ${CHANNEL}`).catch(noop),
      HEARTBEAT_INTERVAL_MS,
    );
    client.on('error', (error) => this.logger.warn({ err: error }, 'Change listener lost its connection'));
    client.on('notification', ({ payload = '' }) => {
      const [householdId = '', version] = payload.split(':');
      this.emitter.emit(householdId, Number(version));
    });
    client.once('end', () => {
      clearInterval(heartbeatTimer);
      if (!this.isStopped) this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await this.runQuery(client, `listen ${CHANNEL}`);
    } catch {
      await client.end();
      return;
    }
    // Notifications were lost in both directions while there was no connection.
    this.wakeAllSubscribers();
    await this.broadcastVersions();
  }

  /** Returns a function that unsubscribes. */
  subscribe(householdId: string, onVersion: (version: number) => void): () => void {
    this.emitter.on(householdId, onVersion);
    return () => this.emitter.off(householdId, onVersion);
  }

  /** Call after the commit. NOTIFY inside it would take a database-wide lock and serialize all commits. */
  publish(householdId: string, version: number): void {
    this.emitter.emit(householdId, version);
    this.addUnsentVersion(householdId, version);
    this.broadcastTimer ??= setTimeout(() => void this.broadcastVersions(), BROADCAST_DELAY_MS);
  }

  /** Makes the household's held requests authenticate again. For a loss of access that writes no synced row. */
  publishAccessChange(householdId: string): void {
    this.publish(householdId, Infinity);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    this.wakeAllSubscribers();
    await this.broadcastVersions();
    await this.client?.end();
  }

  /** pg takes one query at a time on a client. A failure closes the connection, which starts a reconnect. */
  private async runQuery(client: pg.Client | undefined, text: string, values?: unknown[]): Promise<void> {
    await this.queryMutex.acquire();
    try {
      await client?.query(text, values);
    } catch (error) {
      void client?.end();
      throw error;
    } finally {
      this.queryMutex.release();
    }
  }

  private addUnsentVersion(householdId: string, version: number): void {
    this.unsentVersions.set(householdId, Math.max(version, this.unsentVersions.get(householdId) ?? 0));
  }

  private wakeAllSubscribers(): void {
    for (const householdId of this.emitter.eventNames()) this.emitter.emit(householdId, Infinity);
  }

  private async broadcastVersions(): Promise<void> {
    clearTimeout(this.broadcastTimer);
    this.broadcastTimer = undefined;
    const versions = [...this.unsentVersions];
    if (versions.length === 0) return;
    this.unsentVersions.clear();
    try {
      const payloads = versions.map(([householdId, version]) => `${householdId}:${version}`);
      await this.runQuery(this.client, 'select pg_notify($1, payload) from unnest($2::text[]) payload', [
        CHANNEL,
        payloads,
      ]);
    } catch {
      // Sent again after the reconnect.
      for (const [householdId, version] of versions) this.addUnsentVersion(householdId, version);
    }
  }
}
