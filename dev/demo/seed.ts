import { ApiUser } from '../server/apiUser';
import type { DevServer } from '../server/devServer';
import { seedDemoCalendars, seedDemoSchoolFeed } from './calendars';
import { seedDemoCards } from './cards';
import type { DemoFamily } from './family';
import { seedDemoRecipes } from './recipes';
import { seedDemoShopping } from './shopping';
import { seedDemoTasks } from './tasks';

export const DEMO_LOGINS = { owner: 'maya@example.com', adult: 'sam@example.com', child: 'leo@example.com' };

export async function seedDemoContent(family: DemoFamily): Promise<void> {
  await seedDemoTasks(family);
  await seedDemoCalendars(family);
  await seedDemoShopping(family);
  await seedDemoCards(family);
  await seedDemoRecipes(family);
}

/** Builds a lived-in household through the public API, once for each database. */
export async function seedDemoHousehold(server: DevServer): Promise<void> {
  const { rowCount } = await server.context.pool.query('select from users where email = any($1)', [
    Object.values(DEMO_LOGINS),
  ]);
  if (rowCount !== 0) return;

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const owner = await ApiUser.signIn(server, DEMO_LOGINS.owner);
  const adult = await ApiUser.signIn(server, DEMO_LOGINS.adult);
  const child = await ApiUser.signIn(server, DEMO_LOGINS.child);
  await owner.createHousehold('Birch Lane', 'Maya', timeZone);
  await adult.joinHousehold(owner, 'adult', 'Sam');
  await child.joinHousehold(owner, 'child', 'Leo');
  const family = { owner, adult, child, timeZone };
  await seedDemoContent(family);
  await seedDemoSchoolFeed(family);
}
