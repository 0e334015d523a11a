import { randomUUID } from 'node:crypto';

import { buildTask } from '../support/ops';
import { buildItem } from '../support/shopping';
import { parseNewYorkTime } from '../support/time';
import { expect, test } from './support/fixtures';

const MONDAY_MORNING = parseNewYorkTime('03-01 09:00');

async function choosePreference(phone, title, choice) {
  await phone.openMoreItem(title);
  await phone.chooseOption(choice);
  await expect(phone.page.getByRole('radio', { name: choice })).toBeChecked();
  await phone.page.getByRole('dialog').getByRole('button').click();
}

test("a fresh install and its sign-in mail use the phone's language", async ({ server, openPhone }) => {
  const email = `${randomUUID()}@example.com`;
  const phone = await openPhone({ locale: 'fr-FR' });
  await phone.getField('Adresse e-mail').fill(email);
  await phone.getButton('Envoyer le code').click();

  await expect
    .poll(() => server.mailbox.listMessages(email))
    .toMatchObject([{ subject: 'Votre code de connexion Mudroom' }]);
});

test("the server's pages use and declare the browser's language", async ({ server, request }) => {
  const response = await request.get(`${server.url}/privacy`, { headers: { 'Accept-Language': 'it, de-CH;q=0.8' } });
  expect(await response.text()).toMatch(/<html lang="de">.*Dein Konto/s);
});

test.describe('with a task due on Thursday evening', () => {
  test.beforeEach(async ({ server, family: { owner, adult } }) => {
    server.clock.set(MONDAY_MORNING);
    await adult.applyOps([
      buildTask(owner, { due_at: parseNewYorkTime('03-04 18:30'), remind_offset_min: 0 }),
      buildItem('milk', '1.5 l'),
    ]);
  });

  test('a new language redraws rows that are already mounted', async ({ family, openPhone }) => {
    const phone = await openPhone({ user: family.owner, time: MONDAY_MORNING });
    await phone.openTab('Tasks');
    await expect(phone.getText('Thu, Mar 4, 6:30 PM')).toBeVisible();
    await phone.openTab('Shopping');
    await expect(phone.getText('1.5 l')).toBeVisible();
    await choosePreference(phone, 'Language', 'Deutsch');

    await phone.openTab('Aufgaben');
    await expect(phone.getText(/^Do\., 4\. März, 6:30/)).toBeVisible();
    await phone.openTab('Einkauf');
    await expect(phone.getText('1,5 l')).toBeVisible();
    await expect(phone.getText('Milchprodukte')).toBeVisible();
  });

  test('a new language rewords scheduled reminders', async ({ family, openPhone }) => {
    const phone = await openPhone({ user: family.owner, time: MONDAY_MORNING, locale: 'en-GB' });
    await expect.poll(() => phone.listNotifications('scheduled')).toMatchObject([{ body: 'Due: today, 18:30' }]);
    await choosePreference(phone, 'Language', 'Deutsch');

    await expect.poll(() => phone.listNotifications('scheduled')).toMatchObject([{ body: 'Fällig: heute, 18:30' }]);
  });

  test('a German phone gets a 24-hour clock and weeks that start on Monday', async ({ family, openPhone }) => {
    const phone = await openPhone({ user: family.owner, time: MONDAY_MORNING, locale: 'de-DE' });
    await phone.openTab('Aufgaben');
    await expect(phone.getText('Do., 4. März, 18:30')).toBeVisible();
    await phone.openTab('Kalender');
    await phone.openTab('Woche');
    await expect(phone.getText('1. März – 7. März')).toBeVisible();
  });

  test("a change to the phone's week start applies on return to the app", async ({ family, openPhone }) => {
    const phone = await openPhone({ user: family.owner, time: MONDAY_MORNING });
    await phone.openTab('Calendar');
    await phone.openTab('Week');
    await expect(phone.getText('Feb 28 – Mar 6')).toBeVisible();
    await phone.page.evaluate(() => {
      localStorage.setItem('dev/datePreferences', JSON.stringify({ weekStartsOn: 1 }));
      document.dispatchEvent(new Event('visibilitychange'));
    });

    await expect(phone.getText('Mar 1 – Mar 7')).toBeVisible();
  });
});

test('a chosen language survives a restart', async ({ family, openPhone }) => {
  const phone = await openPhone({ user: family.owner });
  await choosePreference(phone, 'Language', 'Français');
  await phone.restartApp();

  await expect(phone.page.getByRole('tab', { name: 'Tâches' })).toBeVisible();
});

test('a chosen language reaches the server, for mail', async ({ server, family: { owner }, openPhone }) => {
  await choosePreference(await openPhone({ user: owner }), 'Language', 'Deutsch');

  await expect
    .poll(
      async () => (await server.context.pool.query('select language from users where email = $1', [owner.email])).rows,
    )
    .toEqual([{ language: 'de' }]);
});

test("a chosen appearance overrides the phone's, also after a restart", async ({ family, openPhone }) => {
  const readTabBarColor = ({ page }) =>
    page.getByRole('navigation').evaluate((element) => getComputedStyle(element).backgroundColor);
  const darkColor = await readTabBarColor(await openPhone({ user: family.adult, colorScheme: 'dark' }));
  const phone = await openPhone({ user: family.owner, colorScheme: 'light' });
  expect(await readTabBarColor(phone)).not.toBe(darkColor);

  await choosePreference(phone, 'Appearance', 'Dark');
  expect(await readTabBarColor(phone)).toBe(darkColor);
  await phone.restartApp();
  expect(await readTabBarColor(phone)).toBe(darkColor);
});
