import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import type { ApiUser } from '../../../dev/server/apiUser';
import { getSyncWindow } from '../../../domain/calendars/timeWindow';
import { ContentFactory } from './contentFactory';

const RECIPES_PER_REQUEST = 200;

/**
 * Fills a household through the API. Scale 1 is 200 tasks, 100 items, 50 recipes and 500 events,
 * of which 400 come from a shared calendar. The first member must be an adult.
 */
export async function seedHousehold(members: [ApiUser, ...ApiUser[]], scale: number): Promise<ContentFactory> {
  const [owner] = members;
  const now = new Date().toISOString();
  const factory = new ContentFactory(
    scale,
    members.map((member) => member.memberId),
    now,
  );
  const buildMany = <Item>(count: number, build: () => Item) => range(count * scale).map(build);

  await owner.applyOps(buildMany(200, () => factory.buildTask()));
  await owner.applyOps(buildMany(100, () => factory.buildItem()));
  await owner.applyOps(
    buildMany(50, () => factory.buildRecipe()),
    RECIPES_PER_REQUEST,
  );
  await owner.applyOps(buildMany(100, () => factory.buildEvent()));

  const source = { id: randomUUID(), provider: 'device', external_id: 'work', name: 'Work', shared: true };
  const events = buildMany(400, () => ({ ...factory.buildEventFields(), external_id: randomUUID() }));
  await owner.applyOps([{ table: 'calendar_sources', op: 'insert', payload: source }]);
  await owner.api.request('PUT', `/calendar-sources/${source.id}/events`, {
    body: { ...getSyncWindow(now), events },
    timeoutMs: 60_000,
  });
  return factory;
}
