import { beforeAll, expect, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildEvent } from '../support/calendars';
import { loadReleaseApp } from './support/releaseApp';

const WAIT_OPTIONS = { timeout: 30_000 };

let app;

beforeAll(async () => {
  app = await loadReleaseApp();
});

test('the mounted app draws a daily event in the month, week and day views', async () => {
  const [startAt, endAt] = [12, 13].map((hour) => new Date(2020, 0, 1, hour).toISOString());
  await app.family.adult.applyOps([buildEvent({ start_at: startAt, end_at: endAt, recurrence_rule: 'FREQ=DAILY' })]);
  render(<app.RootComponent />);
  fireEvent.press(await screen.findByRole('tab', { name: 'Calendar' }, WAIT_OPTIONS));

  for (const [view, expectedCount] of Object.entries({ Month: 1, Week: 7, Day: 1 })) {
    fireEvent.press(await screen.findByRole('tab', { name: view }, WAIT_OPTIONS));
    expect(await screen.findAllByRole('button', { name: /^Swim lesson,/ }, WAIT_OPTIONS)).toHaveLength(expectedCount);
  }
});
