import { randomUUID } from 'node:crypto';

import { buildCompletion, buildDelete, buildInsert, buildSnooze, buildTask, buildUpdate } from '../support/ops';
import { buildEventFields, buildSourceFields } from '../support/populatedHousehold';
import { getTimeFromNow } from '../support/time';
import { ADULT_ONLY, ADULTS, MEMBERS, NO_MEMBER, OWN_HOUSEHOLD } from './expectations';

export const OP_TYPES = ['insert', 'update', 'delete'];

const SERVER_WRITTEN_TABLES = [
  'invites',
  'delivery_receipts',
  'inbox_notices',
  'shopping_names',
  'import_quotas',
  'google_accounts',
];

/** Applies the insert `draft` as `user`, and returns its payload. */
export async function insertRow(user, draft) {
  await user.applyOps([draft]);
  return draft.payload;
}

/** The cases of a table whose rows `adult` inserts, for each caller to update and delete. */
function createTableCases(name, { buildDraft, changes, insert, edit }) {
  const [table] = name.split(' ');
  const insertId = async (family) => (await insertRow(family.adult, await buildDraft(family))).id;
  return {
    [`insert ${name}`]: [insert, buildDraft],
    [`update ${name}`]: [edit, async (family) => buildUpdate(table, await insertId(family), changes)],
    [`delete ${name}`]: [edit, async (family) => buildDelete(table, await insertId(family))],
  };
}

function createCompletionBuilder(assigneeRole) {
  return async (family) => buildCompletion(await insertRow(family.owner, buildTask(family[assigneeRole])));
}

function createSnoozeBuilder(assigneeRole) {
  return async (family) =>
    buildSnooze(await insertRow(family.owner, buildTask(family[assigneeRole])), getTimeFromNow(60));
}

const AISLES = { aisles: ['Dairy', 'Produce', 'Other'] };

/** By "op table" and any remark: each caller's expected status, and a function that builds the op. */
export const OP_CASES = {
  ...Object.fromEntries(
    SERVER_WRITTEN_TABLES.flatMap((table) =>
      OP_TYPES.map((op) => [`${op} ${table}`, [NO_MEMBER, () => ({ table, op, payload: { id: randomUUID() } })]]),
    ),
  ),

  'insert households': [NO_MEMBER, () => buildInsert('households', { name: 'Oak House', time_zone: 'UTC' })],
  'update households': [ADULTS, ({ owner }) => buildUpdate('households', owner.householdId, { name: 'Oak House' })],
  'update households plan': [
    NO_MEMBER,
    ({ owner }) => buildUpdate('households', owner.householdId, { plan: 'premium' }),
  ],
  'update households owner_id': [
    NO_MEMBER,
    ({ adult }) => buildUpdate('households', adult.householdId, { owner_id: adult.memberId }),
  ],
  'delete households': [NO_MEMBER, ({ owner }) => buildDelete('households', owner.householdId)],

  'insert members': [{ ...ADULTS, ...OWN_HOUSEHOLD }, () => buildInsert('members', { display_name: 'Finn' })],
  'insert members with role adult': [NO_MEMBER, () => buildInsert('members', { display_name: 'Finn', role: 'adult' })],
  'insert members with a user_id': [
    NO_MEMBER,
    async ({ removed }) =>
      buildInsert('members', { display_name: 'Finn', user_id: (await removed.readAccount()).user_id }),
  ],
  'update members': [ADULT_ONLY, ({ adult }) => buildUpdate('members', adult.memberId, { display_name: 'Ad' })],
  'update members without an account': [
    ADULTS,
    async ({ owner }) => {
      const { id } = await insertRow(owner, buildInsert('members', { display_name: 'Finn' }));
      return buildUpdate('members', id, { color: '#047857' });
    },
  ],
  'update members role': [NO_MEMBER, ({ child }) => buildUpdate('members', child.memberId, { role: 'adult' })],
  'delete members': [NO_MEMBER, ({ child }) => buildDelete('members', child.memberId)],

  ...createTableCases('tasks of the child', {
    buildDraft: ({ child }) => buildTask(child),
    changes: { title: 'Feed the cat' },
    insert: ADULTS,
    edit: ADULTS,
  }),
  "update tasks to snooze the child's": [MEMBERS, createSnoozeBuilder('child')],
  "update tasks to snooze the adult's": [ADULTS, createSnoozeBuilder('adult')],
  ...createTableCases("task_completions of the adult's task", {
    buildDraft: createCompletionBuilder('adult'),
    changes: { note: 'Size 16 by 20' },
    insert: ADULTS,
    edit: ADULTS,
  }),
  "insert task_completions of the child's task": [MEMBERS, createCompletionBuilder('child')],

  ...createTableCases('shopping_items', {
    buildDraft: () => buildInsert('shopping_items', { name: `Item ${randomUUID()}` }),
    changes: { done: true },
    insert: { ...MEMBERS, ...OWN_HOUSEHOLD },
    edit: MEMBERS,
  }),
  'insert aisle_orders': [{ ...ADULTS, ...OWN_HOUSEHOLD }, () => buildInsert('aisle_orders', AISLES)],
  'update aisle_orders': [ADULTS, ({ owner }) => buildUpdate('aisle_orders', owner.householdId, AISLES)],
  'delete aisle_orders': [NO_MEMBER, ({ owner }) => buildDelete('aisle_orders', owner.householdId)],

  ...createTableCases('loyalty_cards', {
    buildDraft: () => buildInsert('loyalty_cards', { store_name: 'Grocer', number: randomUUID(), format: 'QR' }),
    changes: { store_name: 'Corner Grocer' },
    insert: { ...ADULTS, ...OWN_HOUSEHOLD },
    edit: ADULTS,
  }),
  ...createTableCases('recipes', {
    buildDraft: () => buildInsert('recipes', { title: 'Soup' }),
    changes: { title: 'Lentil soup' },
    insert: { ...ADULTS, ...OWN_HOUSEHOLD },
    edit: ADULTS,
  }),
  ...createTableCases('events', {
    buildDraft: () => buildInsert('events', buildEventFields('Picnic')),
    changes: { title: 'Family picnic' },
    insert: { ...ADULTS, ...OWN_HOUSEHOLD },
    edit: ADULTS,
  }),
  ...createTableCases('calendar_sources', {
    buildDraft: () => buildInsert('calendar_sources', buildSourceFields('Work', false)),
    changes: { shared: true },
    insert: { ...ADULTS, ...OWN_HOUSEHOLD },
    edit: ADULT_ONLY,
  }),
};
