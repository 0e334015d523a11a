import { millisecondsInHour } from 'date-fns/constants';

import { DEFAULT_AISLES } from '../../domain/shopping/aisleOrder';
import { buildItemDeletion } from '../../domain/shopping/itemUndo';
import { addMs } from '../../domain/time/timestamps';
import { buildCompletion, buildDelete, buildInsert, buildSnooze, buildUpdate } from '../support/ops';

/** An item that is only ever added to, so that its quantity must be the sum of its accepted adds. */
export const COUNTED_ITEM_NAME = 'Lemons';
/** Starts the name of each calendar that is never shared. Its member's id follows. */
export const PRIVATE_CALENDAR_PREFIX = 'Private calendar of ';

const ITEM_NAMES = ['Milk', ' milk', 'Eggs', 'egg', 'Rice'];
const QUANTITIES = [null, '1', '3', '500 g', '1 kg'];
const RULES = [null, 'FREQ=DAILY', 'FREQ=WEEKLY;BYDAY=MO,TH', 'FREQ=MONTHLY'];
const COLORS = ['#9333ea', '#047857', '#2563eb'];

/** Each entry is `[weight, table or null, build]`. With a table, `build` takes one of its live rows. */
export function createActionBuilders({ random, rows, memberId, now }) {
  const pickText = (prefix) => `${prefix} ${random.pickInteger(1e8, 1e9)}`;
  const pickTime = () => addMs(now, random.pickInteger(-3, 30) * millisecondsInHour);
  const memberIds = listLiveRows(rows, 'members').map(({ id }) => id);
  const pickMemberIds = () => memberIds.filter(() => random.pickBoolean());
  const pickTimes = (startAt = pickTime()) => ({ start_at: startAt, end_at: addMs(startAt, millisecondsInHour) });
  const pickOneField = (fields) => Object.fromEntries([random.pickItem(Object.entries(fields))]);

  const pickTaskFields = () => ({
    title: pickText('Task'),
    assignee_id: random.pickItem(memberIds),
    due_at: pickTime(),
    recurrence_rule: random.pickItem(RULES),
    remind_offset_min: random.pickItem([null, 0, 5]),
    rotation_member_ids: pickMemberIds(),
  });
  const pickItemFields = () => ({ name: random.pickItem(ITEM_NAMES), quantity: random.pickItem(QUANTITIES) });
  const pickEventFields = () => ({
    title: pickText('Event'),
    member_ids: pickMemberIds(),
    recurrence_rule: random.pickItem(RULES),
  });
  const pickRecipeFields = () => ({
    title: pickText('Recipe'),
    ingredients: [{ text: '2 eggs' }],
    steps: [pickText('Step')],
  });
  const pickCardFields = () => ({
    store_name: pickText('Store'),
    number: String(random.pickInteger(1e5, 1e6)),
    color: random.pickItem(COLORS),
  });
  const buildSource = (name, shared) =>
    buildInsert('calendar_sources', { provider: 'device', external_id: pickText('Id'), name, shared });

  function listEditAndDelete(table, pickFields) {
    return [
      [2, table, ({ id }) => buildUpdate(table, id, pickOneField(pickFields()))],
      [1, table, ({ id }) => buildDelete(table, id)],
    ];
  }

  return [
    [4, null, () => buildInsert('tasks', pickTaskFields())],
    ...listEditAndDelete('tasks', pickTaskFields),
    [2, 'tasks', (task) => buildSnooze(task, pickTime())],
    [1, 'tasks', (task) => buildUpdate('tasks', task.id, { skipped_due_at: task.due_at })],
    [6, 'tasks', (task) => buildCompletion(task)],
    ...listEditAndDelete('task_completions', () => ({ note: pickText('Note') })),

    [
      4,
      null,
      () => buildInsert('shopping_items', { name: COUNTED_ITEM_NAME, quantity: String(random.pickInteger(1, 9)) }),
    ],
    [6, null, () => buildInsert('shopping_items', pickItemFields())],
    [
      1,
      'recipes',
      ({ id }) => [1, 2, 3].map(() => buildInsert('shopping_items', { ...pickItemFields(), recipe_id: id })),
    ],
    [6, 'shopping_items', (item) => buildUpdate('shopping_items', item.id, { done: !item.done })],
    [2, 'shopping_items', buildItemDeletion],
    ...listEditAndDelete('shopping_items', () => ({ ...pickItemFields(), aisle: random.pickItem(DEFAULT_AISLES) })),
    [1, 'aisle_orders', ({ id, aisles }) => buildUpdate('aisle_orders', id, { aisles: aisles.toReversed() })],
    [1, null, () => buildInsert('aisle_orders', { aisles: [pickText('Aisle'), ...DEFAULT_AISLES] })],

    [2, null, () => buildInsert('events', { ...pickEventFields(), ...pickTimes() })],
    [1, 'events', ({ id }) => buildUpdate('events', id, pickTimes())],
    ...listEditAndDelete('events', pickEventFields),
    [1, null, () => buildSource(PRIVATE_CALENDAR_PREFIX + memberId, false)],
    [2, null, () => buildSource(pickText('Calendar'), true)],
    [3, 'calendar_sources', ({ id, shared }) => buildUpdate('calendar_sources', id, { shared: !shared })],
    [1, 'calendar_sources', ({ id }) => buildDelete('calendar_sources', id)],

    [2, null, () => buildInsert('recipes', { ...pickRecipeFields(), imported: random.pickBoolean() })],
    ...listEditAndDelete('recipes', pickRecipeFields),
    [1, null, () => buildInsert('loyalty_cards', { ...pickCardFields(), format: 'CODE128' })],
    ...listEditAndDelete('loyalty_cards', pickCardFields),

    [
      1,
      null,
      () =>
        buildUpdate(
          'members',
          memberId,
          pickOneField({ display_name: pickText('Name'), push_enabled: random.pickBoolean() }),
        ),
    ],
    [1, null, () => buildInsert('members', { display_name: pickText('Child') })],
    [
      1,
      'households',
      ({ id }) => buildUpdate('households', id, pickOneField({ name: pickText('House'), time_zone: 'Europe/Paris' })),
    ],
  ];
}

/** The rows that an action may target, in an order that does not depend on their random ids. */
function listLiveRows(rows, table) {
  const isReserved = (row) => row.name === COUNTED_ITEM_NAME || row.name?.startsWith(PRIVATE_CALENDAR_PREFIX);
  return rows
    .find(table, {})
    .filter((row) => !row.deleted_at && !row.source_id && !isReserved(row))
    .sort((first, second) => first.created_at.localeCompare(second.created_at));
}

/** The drafts of one user action, on the rows that the phone shows. */
export function buildRandomAction(context) {
  const { random, rows } = context;
  const builders = createActionBuilders(context).filter(([, table]) => !table || listLiveRows(rows, table).length > 0);
  const [, table, build] = random.pickItem(builders.flatMap((builder) => Array(builder[0]).fill(builder)));
  return [build(table && random.pickItem(listLiveRows(rows, table)))].flat();
}
