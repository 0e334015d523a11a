import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';

import { createMemoryHousehold } from '../../test/support/memoryHousehold';
import { buildDelete, buildUpdate } from '../../test/support/ops';
import { buildImports, buildRecipe } from '../../test/support/recipes';
import { parseNewYorkTime } from '../../test/support/time';
import { setPlan } from '../households/plan';

let home;
beforeEach(() => void (home = createMemoryHousehold()));

const expectStatus = (run, status) => expect(run).toThrow(expect.objectContaining({ status }));

describe('recipes', () => {
  test('a title alone makes a recipe', () => {
    expect(home.adult.apply(buildRecipe({ ingredients: undefined })).row).toMatchObject({
      source_url: null,
      servings: null,
      ingredients: [],
      steps: [],
      imported: false,
      image_id: null,
    });
  });

  test('a missing aisle is guessed', () => {
    const { row } = home.adult.apply(buildRecipe({ lines: ['2 cups milk, warmed'] }));
    expect(row.ingredients).toEqual([{ text: '2 cups milk, warmed', aisle: 'Dairy' }]);
  });

  test('a given aisle survives an edit of the other lines', () => {
    const { row } = home.adult.apply(buildRecipe({ ingredients: [{ text: 'milk', aisle: 'Pantry' }] }));
    const edit = buildUpdate('recipes', row.id, { ingredients: [{ text: '2 apples' }, { text: 'milk' }] });
    expect(home.adult.apply(edit).row.ingredients.map(({ aisle }) => aisle)).toEqual(['Produce', 'Pantry']);
  });

  test('undo restores a deleted recipe', () => {
    const { row } = home.adult.apply(buildRecipe());
    const { undoOp } = home.adult.apply(buildDelete('recipes', row.id));
    expect(home.adult.apply(undoOp).row.deleted_at).toBeNull();
  });

  test.each([
    ['insert', () => buildRecipe()],
    ['update', (id) => buildUpdate('recipes', id, { title: 'Sweets' })],
    ['delete', (id) => buildDelete('recipes', id)],
  ])('a child cannot %s', (_name, buildOp) => {
    const { row } = home.adult.apply(buildRecipe());
    expectStatus(() => home.child.apply(buildOp(row.id)), 403);
  });

  test('200 ingredients and 200 steps are accepted', () => {
    const lines = range(200).map((index) => `Line ${index}`);
    expect(home.adult.apply(buildRecipe({ lines, steps: lines })).row.steps).toHaveLength(200);
  });

  test.each([
    ['a blank title', { title: ' ' }],
    ['201 ingredients', { lines: range(201).map(String) }],
    ['201 steps', { steps: range(201).map(String) }],
    ['fractional servings', { servings: 2.5 }],
    ['servings beyond an integer column', { servings: 2 ** 31 }],
    ['a script as its link', { source_url: 'javascript:alert(1)' }],
  ])('a recipe with %s is refused', (_name, fields) => {
    expectStatus(() => home.adult.apply(buildRecipe(fields)), 422);
  });
});

describe('the import quota', () => {
  const MARCH = parseNewYorkTime('03-10 12:00');
  const importRecipe = (stamp = MARCH) => home.adult.apply(buildRecipe({ imported: true }), stamp);
  const readCounts = () =>
    Object.fromEntries(home.store.find('import_quotas', {}).map(({ month, count }) => [month, count]));

  let firstImport;
  beforeEach(() => {
    [firstImport] = buildImports(5).map((op) => home.adult.apply(op, MARCH).row);
  });

  test('refuses the sixth import', () => {
    expectStatus(importRecipe, 402);
  });

  test('does not count manual recipes', () => {
    home.adult.apply(buildRecipe({ source_url: 'https://kitchen.example/soup' }), MARCH);
    expect(readCounts()).toEqual({ '2027-03': 5 });
  });

  test('is not refunded by a deletion', () => {
    home.adult.apply(buildDelete('recipes', firstImport.id), MARCH);
    expectStatus(importRecipe, 402);
  });

  test('ignores an edit of the imported flag', () => {
    expect(home.adult.apply(buildUpdate('recipes', firstImport.id, { imported: false })).row.imported).toBe(true);
  });

  test('cannot be written through ops', () => {
    const [quota] = home.store.find('import_quotas', {});
    expectStatus(() => home.owner.apply(buildUpdate('import_quotas', quota.id, { count: 0 })), 403);
  });

  test('stays spent while it is April in UTC and March at home', () => {
    expectStatus(() => importRecipe(parseNewYorkTime('03-31 23:59')), 402);
  });

  test("starts again at the household's midnight", () => {
    importRecipe(parseNewYorkTime('04-01 00:00'));
    expect(readCounts()).toEqual({ '2027-03': 5, '2027-04': 1 });
  });

  test('does not limit a premium household', () => {
    setPlan(home.store, home.householdId, 'premium', null, MARCH);
    expect(importRecipe().row.imported).toBe(true);
  });

  test('applies again once premium lapses', () => {
    const expiresAt = parseNewYorkTime('03-20 12:00');
    setPlan(home.store, home.householdId, 'premium', expiresAt, MARCH);
    expectStatus(() => importRecipe(expiresAt), 402);
  });
});
