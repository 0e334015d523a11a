import { beforeAll, expect, jest, test } from '@jest/globals';
import { StackView } from '@react-navigation/stack';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, StyleSheet } from 'react-native';
import { makeMutable, withTiming } from 'react-native-reanimated';

import { CompletionPill } from '../../components/CompletionPill';
import { Dialog } from '../../components/Dialog';
import { loadReleaseApp } from './support/releaseApp';

const WAIT_OPTIONS = { timeout: 30_000 };

let app;

beforeAll(async () => {
  app = await loadReleaseApp();
});

async function renderApp() {
  render(<app.RootComponent />);
  await screen.findByRole('tab', { name: 'Tasks' }, WAIT_OPTIONS);
}

/** Emits the opposite value first, so that the result does not depend on the previous test. */
function emitSettingChange(isMotionReduced) {
  const listeners = AccessibilityInfo.addEventListener.mock.calls.filter(([type]) => type === 'reduceMotionChanged');
  for (const value of [!isMotionReduced, isMotionReduced]) {
    act(() => listeners.forEach(([, listener]) => listener(value)));
  }
}

test.each([
  [true, 'none'],
  [false, 'fade'],
])('after the setting changes to %s, a dialog has the animation type %s', (isMotionReduced, expected) => {
  render(<Dialog title="Leave?" message="Unsaved." choices={[]} onAnswer={jest.fn()} />);
  emitSettingChange(isMotionReduced);

  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe(expected);
});

test.each([
  [true, undefined],
  [false, [{ translateY: expect.any(Number) }, { scale: expect.any(Number) }]],
])("the completion pill's transform follows a change of the setting to %s", (isMotionReduced, expected) => {
  emitSettingChange(isMotionReduced);
  render(<CompletionPill label="Done" color="#7c3aed" top={100} />);

  expect(StyleSheet.flatten(screen.toJSON().props.style).transform).toEqual(expected);
});

test.each([
  [true, 'none'],
  [false, undefined],
])('after the setting changes to %s, a page has the animation option %s', async (isMotionReduced, expected) => {
  await renderApp();
  emitSettingChange(isMotionReduced);

  const [{ options }] = Object.values(screen.UNSAFE_getByType(StackView).props.descriptors);
  expect(options.animation).toBe(expected);
});

test.each([
  [true, 1],
  [false, 0],
])('after the setting changes to %s, an animation from 0 to 1 starts at %s', async (isMotionReduced, expected) => {
  await renderApp();
  emitSettingChange(isMotionReduced);
  const progress = makeMutable(0);
  progress.set(withTiming(1));

  expect(progress.get()).toBe(expected);
});

test('a setting that is already on is read at launch', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  let reducedMotion;
  jest.isolateModules(() => ({ reducedMotion } = jest.requireActual('../../lib/device/reducedMotion')));

  await waitFor(() => expect(reducedMotion.getValue()).toBe(true));
});
