import { Mutex } from 'async-mutex';
import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type { ScreenBrightness } from '../cards/devices';

const KEEP_AWAKE_TAG = 'raisedBrightness';

export function createDeviceBrightness(): ScreenBrightness {
  // Without it, a restore could overtake a raise that is still reading the level.
  const mutex = new Mutex();
  let savedLevel: number | null = null;

  return {
    raise: () =>
      mutex.runExclusive(async () => {
        savedLevel ??= await getBrightnessAsync();
        await setBrightnessAsync(1);
        await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      }),

    restore: () =>
      mutex.runExclusive(async () => {
        if (savedLevel === null) return;
        // Setting a level on Android would keep overriding automatic brightness. On iOS the restore call does nothing.
        await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(savedLevel));
        savedLevel = null;
        await deactivateKeepAwake(KEEP_AWAKE_TAG);
      }),
  };
}
