import { beforeAll, expect, test } from '@jest/globals';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { buildInsert } from '../support/ops';
import { loadReleaseApp } from './support/releaseApp';

const WAIT_OPTIONS = { timeout: 30_000 };

let app;

beforeAll(async () => {
  app = await loadReleaseApp();
});

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }, WAIT_OPTIONS));
}

test("a recipe's ingredients reach the server's list", async () => {
  const { adult } = app.family;
  await adult.applyOps([buildInsert('recipes', { title: 'Omelette', ingredients: [{ text: '3 eggs, beaten' }] })]);
  render(<app.RootComponent />);
  await pressControl('tab', 'Recipes');
  await pressControl('button', 'Omelette');
  await pressControl('button', 'Add to shopping list');

  await waitFor(async () => {
    expect((await adult.readRows()).find('shopping_items', {})).toMatchObject([{ name: 'eggs', quantity: '3' }]);
  }, WAIT_OPTIONS);
});

test('the release entry has no Billing, and says that it sells nothing', async () => {
  render(<app.RootComponent />);
  await pressControl('tab', 'More');
  await pressControl('button', /Subscription/);

  expect(await screen.findByText(/sells nothing/, {}, WAIT_OPTIONS)).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Get Premium' })).toBeNull();
});
