import { range } from 'es-toolkit';

import { buildUpdate } from '../support/ops';
import { buildItem, buildItemDelete, buildTick, describeList } from '../support/shopping';
import { expect, test as baseTest } from './support/fixtures';

const test = baseTest.extend({
  /** Applies `ops`, and opens the list on a phone, by default the owner's. */
  openList: ({ family: { owner }, openPhone }, provide) =>
    provide(async (ops = [], options = {}) => {
      await owner.applyOps(ops);
      const phone = await openPhone({ user: owner, ...options });
      await phone.openTab('Shopping');
      return phone;
    }),
});

function getRow(phone, name) {
  return phone.page.getByRole('checkbox', { name, exact: true });
}

function getSectionHeadings(phone) {
  return phone.page.getByRole('heading', { level: 2 });
}

async function addItem(phone, text) {
  await phone.getField('Add an item').fill(text);
  await phone.getButton('Add').click();
}

for (const mode of ['offline', 'hanging']) {
  for (const isRestarted of [false, true]) {
    const variant = isRestarted ? `${mode}, across a restart` : mode;
    test(`acceptance 5: three pending edits reach another phone (${variant})`, async ({ family, openList }) => {
      const phone = await openList();
      const otherPhone = await openList([], { user: family.adult });
      phone.network.setMode(mode);
      await addItem(phone, 'Milk');
      await addItem(phone, 'Bread');
      await getRow(phone, 'Milk').click();
      await expect(phone.getText('3 pending')).toBeVisible();
      if (isRestarted) {
        await phone.restartApp();
        await phone.openTab('Shopping');
        await expect(getRow(phone, 'Milk')).toBeChecked();
        await expect(phone.getText('3 pending')).toBeVisible();
      }
      phone.network.setMode('online');

      await expect(getSectionHeadings(otherPhone)).toHaveText(['Bakery', 'Done'], { timeout: 10_000 });
      await expect(getRow(otherPhone, 'Milk')).toBeChecked();
      await expect(phone.getText(/pending/)).toBeHidden();
    });
  }
}

test('acceptance 6: milk, apples and bread show as Produce, Bakery, Dairy', async ({ openList }) => {
  const phone = await openList();
  for (const name of ['milk', 'apples', 'bread']) await addItem(phone, name);

  await expect(getSectionHeadings(phone)).toHaveText(['Produce', 'Bakery', 'Dairy']);
  await expect(phone.page.getByRole('checkbox')).toHaveText(['apples', 'bread', 'milk']);
});

test('12 cached items show and can be ticked after a restart while the server never answers', async ({ openList }) => {
  const phone = await openList(
    range(12).map((index) => buildItem(`Part ${index}`)),
    { viewport: { width: 390, height: 1500 } },
  );
  phone.network.setMode('hanging');
  await phone.restartApp();
  await phone.openTab('Shopping');

  await expect(phone.page.getByRole('checkbox')).toHaveCount(12);
  await getRow(phone, 'Part 3').click();
  await expect(phone.getText('1 pending')).toBeVisible();
});

test.describe('the add field', () => {
  test('keeps the focus for the next item', async ({ openList }) => {
    const phone = await openList();
    await addItem(phone, '2 milk');
    await phone.page.keyboard.type('500g flour\nmilk x3\n');

    await expect(getRow(phone, 'flour, 500 g')).toBeVisible();
    await expect(getRow(phone, 'milk, 5')).toBeVisible();
  });

  test('adds a pasted list as one action', async ({ openList }) => {
    const phone = await openList();
    await phone.getField('Add an item').fill('- 2 milk\n\n• eggs\n1,5 kg potatoes');
    await expect(phone.page.getByRole('checkbox')).toHaveCount(3);
    await phone.getButton('Undo').click();

    await expect(phone.getText('Nothing to buy')).toBeVisible();
  });

  test('says when an item is already on the list', async ({ openList }) => {
    const phone = await openList([buildItem('Milk')]);
    await addItem(phone, ' milk');

    await expect(phone.getText('Already on the list')).toBeVisible();
    await expect(phone.page.getByRole('checkbox')).toHaveCount(1);
  });

  for (const [text, message] of [
    ['', 'Type what you need first.'],
    ['x'.repeat(81), 'Use at most 80 characters.'],
  ]) {
    test(`keeps a name of ${text.length} characters and says what is wrong`, async ({ openList }) => {
      const phone = await openList();
      await addItem(phone, text);

      await expect(phone.page.getByRole('alert')).toHaveText(message);
      await expect(phone.getField('Add an item')).toHaveValue(text);
    });
  }

  test('offers suggestions offline, narrowed as one types, and keeps the typed quantity', async ({ openList }) => {
    const adds = [buildItem('Oat milk'), buildItem('Bread')];
    const phone = await openList([...adds, ...adds.map(buildItemDelete)]);
    const suggestions = phone.page.getByRole('group', { name: 'Suggestions' }).getByRole('button');
    phone.network.setMode('offline');
    await expect(suggestions).toHaveCount(2);
    await phone.getField('Add an item').fill('2 mi');
    await suggestions.click();

    await expect(getRow(phone, 'Oat milk, 2')).toBeVisible();
  });
});

test('a child can tick an item and undo it', async ({ family, openList }) => {
  const phone = await openList([buildItem('Milk')], { user: family.child });
  await getRow(phone, 'Milk').click();
  await phone.getButton('Undo').click();

  await expect(getRow(phone, 'Milk')).not.toBeChecked();
  await expect.poll(async () => describeList(await family.owner.readRows())).toEqual(['milk']);
});

test('Clear done removes the ticked items, and Undo brings them back', async ({ openList }) => {
  const adds = [buildItem('Milk'), buildItem('Eggs')];
  const phone = await openList([buildItem('Bread'), ...adds, ...adds.map(buildTick)]);
  await phone.getButton('Clear done').click();
  await expect(phone.page.getByRole('checkbox')).toHaveText(['Bread']);
  await phone.getButton('Undo').click();

  await expect(phone.page.getByRole('checkbox', { checked: true })).toHaveCount(2);
});

test("another phone's edits neither move nor untick the row under a finger", async ({ family, openList }) => {
  const milk = buildItem('Milk');
  const phone = await openList([milk]);
  await getRow(phone, 'Milk').hover();
  const position = await getRow(phone, 'Milk').boundingBox();
  await phone.page.mouse.down();
  await expect(getRow(phone, 'Milk')).not.toHaveCSS('opacity', '1');
  await family.adult.applyOps([buildItem('Apples'), buildTick(milk)]);
  await expect(getRow(phone, 'Milk')).toBeChecked();
  expect(await getRow(phone, 'Milk').boundingBox()).toEqual(position);
  await phone.page.mouse.up();

  await expect(getSectionHeadings(phone)).toHaveText(['Produce', 'Done']);
});

test("the editor changes an item's name, quantity and aisle", async ({ openList }) => {
  const phone = await openList([buildItem('Tofu')]);
  await phone.getButton('Edit Tofu').click();
  await phone.getField('Name').fill('Silken tofu');
  await phone.getField('Quantity').fill('2 packs');
  await phone.chooseOption('Dairy');
  await phone.getButton('Save').click();

  await expect(getRow(phone, 'Silken tofu, 2 packs')).toBeVisible();
  await expect(getSectionHeadings(phone)).toHaveText(['Dairy']);
});

test('correcting a typo moves the item out of Other', async ({ openList }) => {
  const phone = await openList([buildItem('Mlik')]);
  await phone.getButton('Edit Mlik').click();
  await phone.getField('Name').fill('Milk');
  await phone.getButton('Save').click();

  await expect(getSectionHeadings(phone)).toHaveText(['Dairy']);
});

test.describe('the Aisle order screen', () => {
  test('reorders the list', async ({ openList }) => {
    const phone = await openList([buildItem('Apples'), buildItem('Bread')]);
    await phone.getButton('Change aisle order').click();
    await phone.getButton('Move Bakery up').click();
    await phone.getButton('Back').click();

    await expect(getSectionHeadings(phone)).toHaveText(['Bakery', 'Produce']);
  });

  test('adds an aisle whose name is not taken', async ({ openList }) => {
    const phone = await openList();
    await phone.openMoreItem('Aisle order');
    await phone.getButton('Add an aisle').click();
    await phone.getField('Aisle name').fill('dairy');
    await phone.getButton('Save').click();
    await expect(phone.page.getByRole('alert')).toHaveText("There's already an aisle with this name.");
    await phone.getField('Aisle name').fill('Drinks');
    await phone.getButton('Save').click();

    await expect(phone.getButton('Move Drinks up')).toBeVisible();
  });

  for (const [button, heading] of [
    ['Save', 'World foods'],
    ['Delete', 'Produce'],
  ]) {
    test(`${button} on a custom aisle moves its items to ${heading}`, async ({ family, openList }) => {
      const phone = await openList([
        buildUpdate('aisle_orders', family.owner.householdId, { aisles: ['Asian'] }),
        buildItem('Tofu', null, { aisle: 'Asian' }),
      ]);
      await phone.getButton('Change aisle order').click();
      await phone.getButton('Edit Asian').click();
      await phone.getField('Aisle name').fill('World foods');
      await phone.getButton(button).click();
      await phone.getButton('Back').click();

      await expect(getSectionHeadings(phone)).toHaveText([heading]);
    });
  }
});

test("Home shows the list's progress and opens it", async ({ family: { owner }, openPhone }) => {
  const milk = buildItem('Milk');
  await owner.applyOps([milk, buildTick(milk), buildItem('Eggs'), buildItem('Jam')]);
  const phone = await openPhone({ user: owner });
  await phone.getButton(/2 items to get.*1 of 3/).click();

  await expect(getRow(phone, 'Eggs')).toBeVisible();
});
