import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { completeOp } from '../../dev/server/apiUser';
import { buildCompletion, buildDelete, buildInsert, buildTask, buildUpdate } from '../support/ops';
import { getTimeFromNow } from '../support/time';

async function sendForStatuses(user, ops) {
  return (await user.sendOps(ops)).map((result) => result.status);
}

/** Inserts a task an hour ago, so that a test can stamp edits in the past. */
async function insertOldTask(user, fields = {}) {
  const op = { ...buildTask(user, fields), created_at: getTimeFromNow(-60) };
  await user.applyOps([op]);
  return op.payload;
}

async function readTask(user, id) {
  return (await user.readRows()).get('tasks', id);
}

export function defineOpsContract(test) {
  describe('POST /ops', () => {
    test('fills in the household, the author and the defaults', async ({ family: { adult, child } }) => {
      const op = buildTask(child, { household_id: randomUUID(), created_by: child.memberId });
      await adult.applyOps([op]);

      expect(await readTask(child, op.payload.id)).toMatchObject({
        household_id: adult.householdId,
        created_by: adult.memberId,
        status: 'open',
        due_at: null,
        deleted_at: null,
      });
    });

    test('gives a repeated op its first result without applying it again', async ({ family: { owner } }) => {
      const task = await insertOldTask(owner);
      const completion = completeOp(buildCompletion(task));
      await owner.applyOps([completion, buildDelete('task_completions', completion.payload.id)]);

      expect(await owner.sendOps([completion])).toEqual([{ id: completion.id, status: 200 }]);
      expect(await readTask(owner, task.id)).toMatchObject({ status: 'open' });
    });

    test('repeats a refusal even if the op would now succeed', async ({ family: { owner } }) => {
      const insert = buildTask(owner);
      const update = completeOp(buildUpdate('tasks', insert.payload.id, { title: 'Renamed' }));
      const firstResults = await owner.sendOps([update]);
      await owner.applyOps([insert]);

      expect(firstResults[0].status).toBe(404);
      expect(await owner.sendOps([update])).toEqual(firstResults);
    });

    test('applies an op once when copies of it arrive concurrently', async ({ family: { owner } }) => {
      const op = completeOp(buildTask(owner));
      const statuses = await Promise.all(range(10).map(() => sendForStatuses(owner, [op, op])));

      expect(new Set(statuses.flat())).toEqual(new Set([200]));
      expect((await owner.pull()).rows.tasks).toHaveLength(1);
    });

    test('keeps the later edit of a field, whichever arrives first', async ({ family: { owner, adult } }) => {
      const { id } = await insertOldTask(owner);
      await owner.applyOps([{ ...buildUpdate('tasks', id, { title: 'Later' }), created_at: getTimeFromNow(-1) }]);
      await adult.applyOps([
        { ...buildUpdate('tasks', id, { title: 'Earlier', notes: 'Kept' }), created_at: getTimeFromNow(-2) },
      ]);

      expect(await readTask(owner, id)).toMatchObject({ title: 'Later', notes: 'Kept' });
    });

    test('caps a future stamp, so that it cannot block later edits', async ({ family: { owner, adult } }) => {
      const { id } = await insertOldTask(owner);
      await owner.applyOps([
        { ...buildUpdate('tasks', id, { title: 'From the future' }), created_at: getTimeFromNow(600) },
      ]);
      await adult.applyOps([buildUpdate('tasks', id, { title: 'Now' })]);

      expect(await readTask(owner, id)).toMatchObject({ title: 'Now' });
    });

    test('applies the ops after a refused or malformed one', async ({ family: { owner } }) => {
      const ops = [
        buildTask(owner, { title: '  ' }),
        buildInsert('sessions', {}),
        { ...buildTask(owner), created_at: 'yesterday' },
        buildTask(owner),
      ];
      const results = await owner.sendOps(ops);

      expect(results.map((result) => result.status)).toEqual([422, 422, 422, 200]);
      expect(results.map((result) => result.error?.message.split(':')[0])).toEqual([
        'title',
        'table',
        'created_at',
        undefined,
      ]);
    });

    test('stores text as it was typed, less the characters that cannot be stored', async ({ family: { owner } }) => {
      const { id } = await insertOldTask(owner, { title: `<b>'); drop table tasks; -- 🧹\0\ud83d` });

      expect((await readTask(owner, id)).title).toBe(`<b>'); drop table tasks; -- 🧹`);
    });

    test('applies nothing when the request names another household', async ({ family: { owner } }) => {
      await insertOldTask(owner);
      const body = { household_id: randomUUID(), ops: [completeOp(buildTask(owner))] };

      await expect(owner.api.request('POST', '/ops', { body })).rejects.toMatchObject({ code: 'household_mismatch' });
      expect((await owner.pull()).rows.tasks).toHaveLength(1);
    });

    test("refuses ops that use another household's ids", async ({ server, family: { owner } }) => {
      const { owner: stranger } = await server.createFamily();
      const task = await insertOldTask(owner);
      const ops = [
        buildUpdate('tasks', task.id, { title: 'Changed' }),
        buildDelete('tasks', task.id),
        buildCompletion(task),
        buildTask(owner),
      ];

      expect(await sendForStatuses(stranger, ops)).not.toContain(200);
      expect(await readTask(owner, task.id)).toMatchObject({ title: task.title, status: 'open', deleted_at: null });
    });

    test('refuses to write a role, the owner, the plan or an invite', async ({ family: { owner, adult } }) => {
      const ops = [
        buildUpdate('members', adult.memberId, { role: 'owner' }),
        buildUpdate('members', owner.memberId, { display_name: 'Renamed' }),
        buildUpdate('households', adult.householdId, { owner_id: adult.memberId }),
        buildUpdate('households', adult.householdId, { plan: 'premium' }),
        buildInsert('invites', { code: 'AAAAAAAA', role: 'adult' }),
      ];

      expect(await sendForStatuses(adult, ops)).toEqual([403, 403, 403, 403, 403]);
    });

    test('refuses more than 500 ops as a whole', async ({ family: { owner } }) => {
      await expect(owner.sendOps(range(501).map(() => buildTask(owner)))).rejects.toThrow('at most 500 ops');
      expect((await owner.pull()).rows.tasks).toBeUndefined();
    });

    test('advances a repeat once when two members complete the same occurrence', async ({
      family: { owner, adult },
    }) => {
      const task = await insertOldTask(owner, { due_at: '2099-01-05T12:00:00.000Z', recurrence_rule: 'FREQ=WEEKLY' });
      await Promise.all([owner, adult].map((user) => user.applyOps([buildCompletion(task)])));

      const { rows } = await owner.pull();
      expect(rows.task_completions).toHaveLength(1);
      expect(rows.tasks[0].due_at).toBe('2099-01-12T12:00:00.000Z');
    });

    test('keeps one completion for an occurrence that is moved back and completed again', async ({
      family: { owner },
    }) => {
      const task = await insertOldTask(owner, { due_at: '2099-01-05T12:00:00.000Z', recurrence_rule: 'FREQ=WEEKLY' });
      await owner.applyOps([buildCompletion(task), buildUpdate('tasks', task.id, { due_at: task.due_at })]);
      const secondCompletion = buildCompletion(task);
      await owner.applyOps([secondCompletion]);

      expect((await owner.pull()).rows.task_completions).toMatchObject([{ id: secondCompletion.payload.id }]);
    });
  });
}
