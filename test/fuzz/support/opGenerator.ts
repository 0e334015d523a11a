import { pickBy, range } from 'es-toolkit';

import { TABLE_NAMES } from '../../../domain/sync/tables';
import { addMs } from '../../../domain/time/timestamps';
import type { SeededRandom } from '../../support/seededRandom';

const RULES = ['FREQ=DAILY', 'FREQ=WEEKLY;BYDAY=MO,TH', 'FREQ=MONTHLY;INTERVAL=999', 'FREQ=YEARLY;INTERVAL=999', null];
const TIME_ZONES = ['America/New_York', 'Pacific/Kiritimati', 'Etc/GMT+12', 'Australia/Lord_Howe', 'africa/monrovia'];
const AISLES = ['Dairy', 'Produce', 'Pets', 'constructor'];

export function createSeededId(random: SeededRandom): string {
  const pickDigits = (count) => range(count).map(() => random.pickInteger(0, 15).toString(16));
  return [8, 4, 4, 4, 12].map((count) => pickDigits(count).join('')).join('-');
}

/** Builds well-formed ops of every type, for every table, that refer to the rows in `store`. */
export function createOpGenerator(random: SeededRandom, store, now: string) {
  const pickOne = (...values) => random.pickItem(values);
  const pickRow = (table) => random.pickItem(store.find(table, {})) ?? { id: createSeededId(random) };
  const pickIds = (table) => range(random.pickInteger(0, 3)).map(() => pickRow(table).id);
  const pickTime = (minHours, maxHours) => addMs(now, random.pickInteger(minHours, maxHours) * 3_600_000);
  const pickDate = () => pickTime(0, 400).slice(0, 10);
  const includeRarely = (fields) => (random.pickBoolean(0.25) ? fields : {});

  const fieldBuilders = {
    households: () => ({ name: 'Oak House', time_zone: random.pickItem(TIME_ZONES) }),
    members: () => ({
      display_name: 'Finn',
      color: '#047857',
      push_enabled: random.pickBoolean(0.8),
      reminder_fallback: random.pickBoolean(),
    }),
    tasks: (row) => ({
      title: 'Take the bins out',
      notes: 'Green bin\nBlue bin',
      assignee_id: pickRow('members').id,
      rotation_member_ids: pickIds('members'),
      due_at: pickTime(-100, 100),
      remind_offset_min: pickOne(0, 30, null),
      recurrence_rule: random.pickItem(RULES),
      is_maintenance: random.pickBoolean(),
      category: 'safety',
      ...includeRarely({ status: 'snoozed', snoozed_until: pickTime(1, 50), occurrence_due_at: row.due_at }),
      ...includeRarely({ skipped_due_at: row.due_at }),
      ...includeRarely({ recurrence_anchor_at: pickTime(-100, 100) }),
    }),
    task_completions: (_row, task = pickRow('tasks')) => ({
      task_id: task.id,
      occurrence_due_at: task.due_at,
      note: 'Size 16 by 20',
      ...includeRarely({ completed_by: pickRow('members').id, completed_at: pickTime(-900, 0) }),
      ...includeRarely({
        reminded_due_at: pickTime(-9, 9),
        occurrence_due_at: pickRow('task_completions').occurrence_due_at,
      }),
    }),
    shopping_items: () => ({
      name: pickOne('milk', 'Milk ', 'eggs', 'egg', 'rice'),
      quantity: pickOne('2', '500 g', '1 ½ cups', '2-3', 'to taste', null),
      done: random.pickBoolean(0.4),
      ...includeRarely({ aisle: random.pickItem(AISLES), language: pickOne('en', 'fr', 'de') }),
      ...includeRarely({ recipe_id: pickRow('recipes').id }),
      ...includeRarely({ add_ids: pickIds('shopping_items') }),
      ...includeRarely({ reverts_at: pickTime(-30, 0), reverts_add: true }),
    }),
    aisle_orders: () => ({
      aisles: AISLES.slice(random.pickInteger(0, 3)),
      renamed: { from: random.pickItem(AISLES), to: random.pickItem(AISLES) },
    }),
    loyalty_cards: () => ({
      store_name: 'Grocer',
      number: pickOne('2001234567893', '012345678905', 'k0770001234'),
      format: pickOne('EAN13', 'UPC_A', 'CODE128', 'QR', 'other'),
      color: '#2563eb',
    }),
    recipes: () => ({
      title: 'Leek soup',
      source_url: 'https://kitchen.example/soup',
      servings: 4,
      ingredients: [
        { text: '2 leeks, sliced', heading: 'Soup' },
        { text: '1 l stock', aisle: 'Pantry' },
      ],
      steps: ['Slice.', 'Simmer.'],
      imported: random.pickBoolean(),
      image_id: createSeededId(random),
    }),
    calendar_sources: () => ({
      provider: 'device',
      external_id: 'calendar 1',
      installation_id: 'phone 1',
      name: 'Work',
      shared: random.pickBoolean(),
      write_target: random.pickBoolean(0.1),
      busy_only: random.pickBoolean(),
      color: '#c2410c',
      member_ids: pickIds('members'),
    }),
    events: () => ({
      title: 'Picnic',
      start_at: pickTime(0, 24),
      end_at: pickTime(25, 50),
      member_ids: pickIds('members'),
      recurrence_rule: random.pickItem(RULES),
      skipped_dates: [pickDate()],
      skip_date: pickDate(),
      ...includeRarely({ all_day: true, start_at: `${now.slice(0, 10)}T00:00:00Z`, end_at: `${pickDate()}T00:00:00Z` }),
      ...includeRarely({ repeat_until: pickDate(), restore_date: pickDate(), external_id: 'event 1' }),
      ...includeRarely({ replaced_occurrence: `${pickRow('events').id}/${now.slice(0, 10)}` }),
    }),
  };
  const writableTables = Object.keys(fieldBuilders);

  return function generateOp(table = random.pickItem(random.pickBoolean(0.9) ? writableTables : TABLE_NAMES)) {
    const op = random.pickWeighted({ insert: 3, update: 6, delete: 1 });
    const row = op === 'insert' ? { id: createSeededId(random) } : pickRow(table);
    const fields = { ...fieldBuilders[table]?.(row), deleted_at: null };
    const payload = { ...(op === 'update' ? pickBy(fields, () => random.pickBoolean(0.4)) : fields), id: row.id };
    return { id: createSeededId(random), table, op, payload, created_at: pickTime(op === 'insert' ? -30 : -20, 1) };
  };
}
