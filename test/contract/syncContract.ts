import { setTimeout as sleep } from 'node:timers/promises';

import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { completeOp } from '../../dev/server/apiUser';
import { ApiClient } from '../../lib/api/apiClient';
import { buildCompletion, buildDelete, buildSnooze, buildTask, buildUpdate } from '../support/ops';
import { getTimeFromNow } from '../support/time';

const MINUTES_PER_DAY = 24 * 60;

export function defineSyncContract(test) {
  describe('GET /sync', () => {
    test('answers 401 to an unknown token', async ({ server }) => {
      const api = new ApiClient({ baseUrl: server.url, fetch: server.fetch ?? fetch, token: 'unknown' });

      await expect(api.request('GET', '/sync')).rejects.toMatchObject({ status: 401 });
    });

    test("gives the caller's household, and no other, at first", async ({ server, family: { child } }) => {
      await server.createFamily();
      const page = await child.pull();

      expect(page).toMatchObject({ more: false, reset: false, member_id: child.memberId, removed: {}, applied: [] });
      expect(page.rows.households).toMatchObject([{ id: child.householdId, name: 'Maple House', plan: 'free' }]);
      expect(page.rows.members.map((member) => member.role).sort()).toEqual(['adult', 'child', 'owner']);
    });

    test('gives only the rows that changed after the cursor', async ({ family: { owner, adult } }) => {
      await owner.applyOps([buildTask(owner, { title: 'Old' })]);
      const { cursor } = await adult.pull();
      await owner.applyOps([{ ...buildTask(owner, { title: 'New' }), created_at: getTimeFromNow(-600) }]);

      expect((await adult.pull({ since: cursor })).rows).toEqual({
        tasks: [expect.objectContaining({ title: 'New' })],
      });
    });

    test("names the caller's accepted ops, and nobody else's", async ({ family: { owner, adult } }) => {
      const { cursor } = await owner.pull();
      const ownOp = completeOp(buildTask(owner));
      await owner.sendOps([ownOp, buildTask(owner, { title: '' })]);
      await adult.applyOps([buildTask(owner)]);

      expect((await owner.pull({ since: cursor })).applied).toEqual([ownOp.id]);
    });

    test('resets for a cursor that it cannot serve, and still names applied ops', async ({ family: { owner } }) => {
      const op = completeOp(buildTask(owner));
      await owner.applyOps([op]);

      expect(await owner.pull({ since: 'unknown' })).toMatchObject({
        reset: true,
        applied: [op.id],
        rows: { tasks: [{ id: op.payload.id }] },
      });
    });

    test("resets for another member's cursor", async ({ family: { owner, adult } }) => {
      const { cursor } = await owner.pull();

      expect(await adult.pull({ since: cursor })).toMatchObject({ reset: true });
    });

    test('reports an erased row as removed', async ({ family: { owner } }) => {
      const task = buildTask(owner);
      const completion = buildCompletion(task.payload);
      await owner.applyOps([task, completion]);
      const { cursor } = await owner.pull();
      await owner.applyOps([buildDelete('task_completions', completion.payload.id)]);

      expect((await owner.pull({ since: cursor })).removed).toEqual({ task_completions: [completion.payload.id] });
    });

    test('pages without losing a row that changes between pages', async ({ family: { owner } }) => {
      await owner.applyOps(range(1200).map(() => buildTask(owner)));
      const firstPage = await owner.pull();
      const editedId = firstPage.rows.tasks[0].id;
      await owner.applyOps([buildUpdate('tasks', editedId, { title: 'Edited' })]);
      const secondPage = await owner.pull({ since: firstPage.cursor });

      const tasksById = new Map([...firstPage.rows.tasks, ...secondPage.rows.tasks].map((task) => [task.id, task]));
      expect([firstPage.more, secondPage.more]).toEqual([true, false]);
      expect(tasksById.size).toBe(1200);
      expect(tasksById.get(editedId).title).toBe('Edited');
    });

    test('holds a request until something changes', async ({ family: { owner, adult } }) => {
      const { cursor } = await adult.pull();
      const heldPull = adult.pull({ since: cursor, wait: '25' });
      await sleep(100);
      await owner.applyOps([buildTask(adult)]);

      expect((await heldPull).rows.tasks).toHaveLength(1);
    });

    test('answers a held request with the same cursor when nothing changes', async ({ family: { owner } }) => {
      const { cursor } = await owner.pull();

      expect(await owner.pull({ since: cursor, wait: '0.1' })).toEqual(expect.objectContaining({ cursor, rows: {} }));
    });

    test('reopens a snoozed task when its time comes', async ({ server, family: { owner } }) => {
      const task = buildTask(owner);
      const until = getTimeFromNow(60);
      await owner.applyOps([task, buildSnooze(task.payload, until)]);
      const { cursor, rows } = await owner.pull();
      server.clock.set(until);

      expect(rows.tasks).toMatchObject([{ status: 'snoozed', snoozed_until: until }]);
      expect((await owner.pull({ since: cursor })).rows.tasks).toMatchObject([{ status: 'open', snoozed_until: null }]);
    });

    test("bounds history to four weeks and each task's latest completion", async ({ family: { owner } }) => {
      const [frequent, rare] = [buildTask(owner), buildTask(owner)];
      const buildPastCompletion = (task, daysAgo) => {
        const time = getTimeFromNow(-daysAgo * MINUTES_PER_DAY);
        return { ...buildCompletion({ id: task.payload.id, due_at: time }), created_at: time };
      };
      const dropped = [buildPastCompletion(frequent, 29), buildPastCompletion(rare, 400)];
      const kept = [
        buildPastCompletion(frequent, 27),
        buildPastCompletion(frequent, 1),
        buildPastCompletion(rare, 200),
      ];
      await owner.applyOps([frequent, rare, ...dropped, ...kept]);

      const { rows } = await owner.pull();
      expect(rows.task_completions.map((row) => row.id).sort()).toEqual(kept.map((op) => op.payload.id).sort());
    });
  });
}
