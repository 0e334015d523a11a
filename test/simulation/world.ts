import { request } from 'undici';

import { ApiUser } from '../../dev/server/apiUser';
import { DomainError } from '../../domain/errors';
import { wakeSnoozedTasks } from '../../domain/tasks/snooze';
import { addMs } from '../../domain/time/timestamps';
import { ApiClient, NetworkError } from '../../lib/api/apiClient';
import { createSession } from '../../server/auth/sessions';
import { TIME_ZONE } from '../support/time';
import { PRIVATE_CALENDAR_PREFIX } from './randomActions';
import { ReferenceModel } from './referenceModel';
import { InjectedFault, SimulatedPhone } from './simulatedPhone';

/** One household on the real server, its phones, and a record of all that passes between them. */
export class World {
  /** Requests that can still reach the server, as `sendRequest` arguments. */
  readonly strayRequests = [];
  readonly inviteCodes = [];
  /** Broken invariants. They are collected, because the app would swallow an error thrown inside a request or a write. */
  readonly violations = [];

  constructor(
    readonly server,
    private readonly eventCounts,
  ) {}

  /** Four phones: the owner's, a child's, and two that one adult uses. */
  async createHousehold() {
    this.server.clock.set('2027-03-12T15:00:00Z');
    this.owner = await (await this.createUser()).createHousehold('Maple House', 'Olive', TIME_ZONE);
    this.adult = await (await this.createUser()).joinHousehold(this.owner, 'adult', 'Adam');
    this.child = await (await this.createUser()).joinHousehold(this.owner, 'child', 'Cleo');
    for (const user of [this.owner, this.adult, this.child]) user.account = await user.readAccount();

    const rows = await this.owner.readRows();
    this.inviteCodes.push(...rows.find('invites', {}).map(({ code }) => code));
    this.model = new ReferenceModel(rows);
    this.phones = [this.owner, this.adult, this.adult, this.child].map((user) => new SimulatedPhone(this, user));
  }

  countEvent(name) {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  }

  advanceClock(durationMs) {
    this.server.clock.set(addMs(this.server.clock.getNow(), durationMs));
  }

  /** Resolves with undefined if `promise` rejects because of an injected fault or a rule's refusal. */
  async tolerateFaults(promise) {
    try {
      return await promise;
    } catch (error) {
      const cause = error instanceof NetworkError ? error.cause : error;
      if (!(cause instanceof InjectedFault || cause instanceof DomainError)) throw error;
    }
  }

  /** Delivers a phone's request to the server, and shows the reference model the same request. */
  async sendRequest(user, url, init) {
    const now = this.server.clock.getNow();
    // undici's `request` takes a fraction of the processor time that `fetch` does.
    const { statusCode: status, body } = await request(url, init);
    const reply = await body.json();
    if (status === 401) this.countEvent('unauthenticated');
    else if (status !== 200) this.violations.push(`${url} answered ${status}`);
    else if (init.method === 'GET') wakeSnoozedTasks(this.model.store, now);
    else this.checkOpResults(user, JSON.parse(init.body).ops, reply.results);
    return { ok: status === 200, status, json: async () => reply };
  }

  inspectWrite(user, value) {
    const otherUsers = [this.owner, this.adult].filter((other) => other !== user);
    const secrets = otherUsers.map(({ memberId }) => PRIVATE_CALENDAR_PREFIX + memberId);
    if (user === this.child) secrets.push(...this.inviteCodes);
    for (const secret of secrets) {
      if (value.includes(secret)) this.violations.push(`A phone stored "${secret}", which its member may not see`);
    }
  }

  private checkOpResults(user, ops, results) {
    ops.forEach((op, index) => {
      this.countEvent(this.model.statusesByOpId.has(op.id) ? 'repeatedOp' : 'op');
      const expectedStatus = this.model.receiveOp(op, user.memberId, this.server.clock.getNow());
      if (results[index].status !== expectedStatus) {
        this.violations.push(`${op.op} on ${op.table} gave ${results[index].status}, expected ${expectedStatus}`);
      }
    });
  }

  /** Skips the sign-in mail, which would take longer than a whole schedule. */
  private async createUser() {
    const { pool, getNow } = this.server.context;
    this.advanceClock(1000);
    const { rows } = await pool.query(
      "insert into users (email) values (gen_random_uuid() || '@example.com') returning *",
    );
    const token = await createSession(pool, rows[0].id, 'en', getNow());
    return new ApiUser(new ApiClient({ baseUrl: this.server.url, fetch, token }), token, rows[0].email);
  }
}
