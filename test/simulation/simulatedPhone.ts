import { randomUUID } from 'node:crypto';

import { SessionManager } from '../../lib/session/sessionManager';
import { createSession } from '../../server/auth/sessions';
import { MemoryNotifications } from '../support/memoryNotifications';
import { MemoryStorage } from '../support/memoryStorage';

export class InjectedFault extends Error {}

/** The app's real session manager and sync client, on storage and a network that fail on demand. */
export class SimulatedPhone {
  clockErrorMs = 0;
  /** Applies to the next request: 'loseRequest', 'loseReply', 'duplicate' or 'delayReply'. */
  networkFault = null;
  /** `{ kind: 'fail' | 'kill', writesUntilFault }` */
  storageFault = null;
  /** The ops of every action that the app reported as made. */
  readonly committedOps = [];
  undoDrafts = [];
  storage = new MemoryStorage();

  private app;
  private delayedRequests = new Map();

  /** `world.sendRequest` reaches the server, and `world.inspectWrite` sees each stored value. */
  constructor(
    private readonly world,
    readonly user,
  ) {}

  get isKilled() {
    return this.app.isKilled;
  }

  /** Undefined while signed out. */
  get client() {
    return this.app.sessionManager.getSignedInState()?.household?.client;
  }

  get rows() {
    return this.client.replica.rows.getValue();
  }

  /** Ends the running app, if there is one, and starts a new one on a copy of what it stored. */
  async launchApp() {
    if (this.app) this.app.isKilled = true;
    await this.releaseReplies();
    const storage = new MemoryStorage();
    for (const [key, value] of this.storage.values) storage.values.set(key, value);

    const app = { isKilled: false };
    storage.beforeWrite = (_key, value) => this.interceptWrite(app, value);
    app.sessionManager = new SessionManager({
      apiUrl: this.world.server.url,
      fetch: (url, init) => this.interceptRequest(app, url, init),
      createId: randomUUID,
      getDeviceTimeMs: () => Date.parse(this.world.server.clock.getNow()) + this.clockErrorMs,
      storage,
      tokenStore: {
        read: async () => storage.values.get('token') ?? null,
        write: async (token) => storage.values.set('token', token),
        clear: async () => storage.values.delete('token'),
      },
      notifications: new MemoryNotifications(),
    });
    Object.assign(this, { app, storage, undoDrafts: [] });
    await app.sessionManager.restore();
  }

  async signIn() {
    const { pool, getNow } = this.world.server.context;
    const token = await createSession(pool, this.user.account.user_id, 'en', getNow());
    this.undoDrafts = [];
    await this.world.tolerateFaults(this.app.sessionManager.signIn({ token, account: this.user.account }));
  }

  async commit(drafts) {
    const action = await this.world.tolerateFaults(this.client.replica.commit(drafts));
    this.committedOps.push(...(action?.ops ?? []));
    this.undoDrafts = action?.undoDrafts ?? [];
  }

  /** Runs `flush` or `pull`. With a delayed reply it returns early, and `releaseReplies` finishes the call. */
  async runSyncCall(method, networkFault = null) {
    if (this.delayedRequests.has(method)) return this.releaseReplies();
    this.networkFault = networkFault;
    const replyDelayed = new Promise((resolve) => (this.onReplyDelayed = resolve));
    const finished = this.world.tolerateFaults(this.client[method]()).then(() => undefined);
    const releaseReply = await Promise.race([finished, replyDelayed]);
    if (releaseReply) this.delayedRequests.set(method, { releaseReply, finished });
    this.networkFault = null;
    await this.waitForSessionChange();
  }

  async releaseReplies() {
    for (const { releaseReply, finished } of this.delayedRequests.values()) {
      releaseReply();
      await finished;
    }
    this.delayedRequests.clear();
    await this.waitForSessionChange();
  }

  /** A 401 signs out in the background. `restore` queues behind that, and then does nothing. */
  private async waitForSessionChange() {
    await this.app?.sessionManager.restore();
  }

  private async interceptRequest(app, url, { signal: _signal, ...init }) {
    const fault = this.networkFault;
    this.networkFault = null;
    if (app.isKilled) throw new InjectedFault('The app was killed');
    if (fault) this.world.countEvent(fault);
    // A request that seemed lost may still arrive, much later.
    if (fault === 'loseRequest' || fault === 'duplicate') this.world.strayRequests.push([this.user, url, init]);
    if (fault === 'loseRequest') throw new InjectedFault('The request was lost');

    const response = await this.world.sendRequest(this.user, url, init);
    if (fault === 'delayReply') await new Promise((resolve) => this.onReplyDelayed(resolve));
    if (fault === 'loseReply' || app.isKilled) throw new InjectedFault('The reply was lost');
    return response;
  }

  private interceptWrite(app, value) {
    if (app.isKilled) throw new InjectedFault('The app was killed');
    const fault = this.storageFault;
    if (fault && fault.writesUntilFault-- === 0) {
      this.storageFault = null;
      app.isKilled = fault.kind === 'kill';
      this.world.countEvent(app.isKilled ? 'killBetweenWrites' : 'failedWrite');
      throw new InjectedFault('The storage write failed');
    }
    if (value !== null) this.world.inspectWrite(this.user, value);
  }
}
