import { Mutex } from 'async-mutex';
import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type { ScreenBrightness } from '../cards/devices';

const KEEP_AWAKE_TAG = 'raisedBrightness';

/** Returns a function that restores the current brightness. */
async function saveBrightness(): Promise<() => Promise<void>> {
  // Android only has to drop the window's override. Reading its level rejects if `screen_auto_brightness_adj` is unset.
  if (Platform.OS === 'android') return restoreSystemBrightnessAsync;
  const level = await getBrightnessAsync();
  return () => setBrightnessAsync(level);
}

export function createDeviceBrightness(): ScreenBrightness {
  // Without it, a restore could overtake a raise that is still reading the level.
  const mutex = new Mutex();
  let restoreBrightness: (() => Promise<void>) | null = null;

  return {
    raise: () =>
      mutex.runExclusive(async () => {
        restoreBrightness ??= await saveBrightness();
        await setBrightnessAsync(1);
        await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      }),

    restore: () =>
      mutex.runExclusive(async () => {
        if (!restoreBrightness) return;
        await restoreBrightness();
        restoreBrightness = null;
        await deactivateKeepAwake(KEEP_AWAKE_TAG);
      }),
  };
}
