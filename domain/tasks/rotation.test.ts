import { beforeEach, describe, expect, test } from 'vitest';

import { createMemoryHousehold } from '../../test/support/memoryHousehold';
import { buildCompletion, buildDelete, buildSnooze, buildTask, buildUpdate } from '../../test/support/ops';
import { parseNewYorkTime } from '../../test/support/time';
import { getRowAudience } from '../sync/tables';
import { buildSkipDraft } from './drafts';
import { reassignFormerMemberTasks } from './formerMember';

const DUE_AT = parseNewYorkTime('03-01 18:00');
const NEXT_DUE_AT = parseNewYorkTime('03-08 18:00');
const REMOVED_AT = parseNewYorkTime('02-20 12:00');

let store, householdId, owner, adult, child, task;

const readTask = () => store.get('tasks', task.id);

function insertRotation(members, fields = {}) {
  const rotation = { rotation_member_ids: members.map((member) => member.memberId) };
  task = owner.apply(
    buildTask(members[0], { due_at: DUE_AT, recurrence_rule: 'FREQ=WEEKLY', ...rotation, ...fields }),
  ).row;
}

function completeTurn() {
  owner.apply(buildCompletion(readTask()));
  return readTask().assignee_id;
}

function removeMember({ memberId }) {
  reassignFormerMemberTasks(store, memberId, REMOVED_AT);
  store.remove('members', memberId);
  store.put('households', { ...store.get('households', householdId), former_member_ids: [memberId] });
}

beforeEach(() => {
  ({ store, householdId, owner, adult, child } = createMemoryHousehold());
  insertRotation([child, adult, owner]);
});

describe('a turn', () => {
  test('passes on in order and comes round again', () => {
    expect([completeTurn(), completeTurn(), completeTurn()]).toEqual([adult.memberId, owner.memberId, child.memberId]);
  });

  test('passes back when the child who completed it undoes that', () => {
    child.apply(child.apply(buildCompletion(task)).undoOp);

    expect(readTask()).toMatchObject({ assignee_id: child.memberId, due_at: DUE_AT });
  });

  test('stays where it was handed when an earlier completion is undone', () => {
    const { undoOp } = child.apply(buildCompletion(task));
    adult.apply(buildUpdate('tasks', task.id, { assignee_id: owner.memberId }));
    child.apply(undoOp);

    expect(readTask().assignee_id).toBe(owner.memberId);
  });

  test("advances once when a parent's and the child's phones both complete it", () => {
    owner.apply(buildCompletion(task));
    child.apply(buildCompletion(task));

    expect(readTask()).toMatchObject({ assignee_id: adult.memberId, due_at: NEXT_DUE_AT });
  });

  test("ignores the child's snooze that arrives after it has passed on", () => {
    completeTurn();

    expect(child.apply(buildSnooze(task, NEXT_DUE_AT)).row.status).toBe('open');
  });

  test('cannot be pushed back by the child who got it', () => {
    insertRotation([adult, child]);
    const { undoOp } = adult.apply(buildCompletion(task));

    expect(() => child.apply(undoOp)).toThrow(expect.objectContaining({ status: 403 }));
  });

  test('goes on from where it was after someone outside the rotation covers it', () => {
    insertRotation([child, adult]);
    owner.apply(buildUpdate('tasks', task.id, { assignee_id: owner.memberId }));

    expect(completeTurn()).toBe(adult.memberId);
  });
});

describe('a skip', () => {
  test('advances the date, keeps the turn and credits nobody', () => {
    expect(owner.apply(buildSkipDraft(task)).row).toMatchObject({ due_at: NEXT_DUE_AT, assignee_id: child.memberId });
    expect(store.find('task_completions', {})).toEqual([]);
  });

  test('from two phones advances once', () => {
    owner.apply(buildSkipDraft(task));

    expect(adult.apply(buildSkipDraft(task)).row.due_at).toBe(NEXT_DUE_AT);
  });

  test('is undone without losing the anchor', () => {
    insertRotation([child, adult], { due_at: parseNewYorkTime('01-31 18:00'), recurrence_rule: 'FREQ=MONTHLY' });
    completeTurn();
    owner.apply(owner.apply(buildSkipDraft(readTask())).undoOp);
    completeTurn();

    expect(readTask().due_at).toBe(parseNewYorkTime('03-31 18:00'));
  });

  test('is refused for a child', () => {
    expect(() => child.apply(buildSkipDraft(task))).toThrow(expect.objectContaining({ status: 403 }));
  });
});

describe('a removed member', () => {
  test('leaves their task to the owner', () => {
    removeMember(child);

    expect(readTask().assignee_id).toBe(owner.memberId);
  });

  test('drops out of the turns', () => {
    removeMember(adult);

    expect([completeTurn(), completeTurn()]).toEqual([owner.memberId, child.memberId]);
  });

  test('does not get a task back through an older offline edit', () => {
    removeMember(child);
    adult.apply(buildUpdate('tasks', task.id, { assignee_id: child.memberId }), parseNewYorkTime('02-19 12:00'));

    expect(readTask().assignee_id).toBe(owner.memberId);
  });

  test('does not get a turn back through Undo', () => {
    const { undoOp } = child.apply(buildCompletion(task));
    removeMember(child);
    owner.apply(undoOp);

    expect(readTask().assignee_id).toBe(owner.memberId);
  });

  test('causes one notice, for the owner alone and with no name in it', () => {
    removeMember(child);
    const notices = store.find('inbox_notices', {});

    expect(notices.map((notice) => getRowAudience('inbox_notices', notice))).toEqual([owner.memberId]);
    expect(JSON.stringify(notices)).not.toContain('Cleo');
  });

  test('causes no notice without an unfinished task', () => {
    owner.apply(buildDelete('tasks', task.id));
    removeMember(child);

    expect(store.find('inbox_notices', {})).toEqual([]);
  });
});
