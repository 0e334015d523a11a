import { randomUUID } from 'node:crypto';

import { DEFAULT_AISLES } from '../../domain/shopping/aisleOrder';
import { parseItemLine } from '../../domain/shopping/itemLine';
import { addMs } from '../../domain/time/timestamps';
import type { OpInput } from '../server/apiUser';
import { getDemoTime, type DemoFamily } from './family';

const table = 'shopping_items';

/** Most often bought first. */
const STAPLES = ['Milk', 'Eggs', 'Coffee', 'Butter', 'Pasta', 'Orange juice', 'Cucumber', 'Porridge oats'];
const OPEN_LINES = [
  '6 Apples',
  '1.5 kg Potatoes',
  'Baby spinach',
  'Sourdough loaf',
  '2 Milk',
  '500g Greek yogurt',
  '8 Chicken thighs',
  'Frozen peas',
  '2 cans Chickpeas',
  'Dishwasher tablets',
];
const TICKED_LINES = ['Bananas', '3 Lemons', 'Cheddar'];

function buildAdds(lines: string[], stamp: string): OpInput[] {
  return lines.map((line, index) => ({
    table,
    op: 'insert',
    payload: { ...parseItemLine(line), id: randomUUID() },
    created_at: addMs(stamp, index),
  }));
}

function buildTicks(adds: OpInput[], stamp: string): OpInput[] {
  return adds.map(({ payload: { id } }) => ({ table, op: 'update', payload: { id, done: true }, created_at: stamp }));
}

/** One finished shop a week, each with one staple fewer. */
function buildPastShops(family: DemoFamily): OpInput[] {
  return STAPLES.flatMap((_staple, index) => {
    const weeksAgo = STAPLES.length - index;
    const adds = buildAdds(STAPLES.slice(0, weeksAgo), getDemoTime(family, -7 * weeksAgo, 9));
    const ticks = buildTicks(adds, getDemoTime(family, -7 * weeksAgo, 17));
    const deletes = ticks.map((tick): OpInput => ({ ...tick, op: 'delete', payload: { id: tick.payload.id } }));
    return [...adds, ...ticks, ...deletes];
  });
}

export async function seedDemoShopping(family: DemoFamily): Promise<void> {
  const { owner, adult, child } = family;
  const aisles = [...DEFAULT_AISLES.slice(0, -1), 'Pets', 'Other'];
  await owner.applyOps([
    { table: 'aisle_orders', op: 'update', payload: { id: owner.householdId, aisles } },
    ...buildPastShops(family),
    ...buildAdds(OPEN_LINES, getDemoTime(family, -1, 8)),
  ]);
  const tickedAdds = buildAdds(TICKED_LINES, getDemoTime(family, -1, 9));
  await adult.applyOps([...tickedAdds, ...buildTicks(tickedAdds, getDemoTime(family, -1, 18))]);
  await child.applyOps([
    { table, op: 'insert', payload: { id: randomUUID(), name: 'Treats for Biscuit', aisle: 'Pets' } },
  ]);
}
