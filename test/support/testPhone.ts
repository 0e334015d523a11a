import { randomUUID } from 'node:crypto';

import { ApiClient } from '../../lib/api/apiClient';
import { SyncClient } from '../../lib/sync/syncClient';
import { MemoryStorage } from './memoryStorage';

/** The app's real sync client without its loop. A test replaces `fetch` or `clockErrorMs` to inject faults. */
export class TestPhone {
  readonly storage = new MemoryStorage();
  readonly workingFetch;
  fetch;
  clockErrorMs = 0;
  client: SyncClient;

  private constructor(
    private readonly server,
    private readonly user,
  ) {
    this.workingFetch = server.fetch ?? fetch;
    this.fetch = this.workingFetch;
  }

  /** Returns a phone that has completed its first sync. */
  static async open(server, user) {
    const phone = new TestPhone(server, user);
    await phone.restart();
    await phone.client.pull();
    return phone;
  }

  get rows() {
    return this.client.replica.rows.getValue();
  }

  get pendingCount() {
    return this.client.replica.pendingCount.getValue();
  }

  /** Forgets everything that is not in storage, as a killed app does. */
  async restart() {
    const { householdId, memberId, token } = this.user;
    this.client = await SyncClient.open({
      api: new ApiClient({ baseUrl: this.server.url, token, fetch: (url, init) => this.fetch(url, init) }),
      storage: this.storage,
      keyPrefix: 'household/',
      householdId,
      memberId,
      createId: randomUUID,
      getDeviceTimeMs: () => Date.parse(this.server.clock.getNow()) + this.clockErrorMs,
    });
  }

  commit(...drafts) {
    return this.client.replica.commit(drafts);
  }

  async sync() {
    await this.client.flush();
    await this.client.pull();
  }
}
