import type { ScreenBrightness } from '../../lib/cards/devices';
import { createStoredState } from './storedState';

export function createBrowserBrightness(): ScreenBrightness {
  const isRaised = createStoredState('isBrightnessRaised', false);
  isRaised.write(false);
  return { raise: async () => isRaised.write(true), restore: async () => isRaised.write(false) };
}
