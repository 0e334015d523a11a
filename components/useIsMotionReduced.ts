import { useSyncExternalStore } from 'react';

import { reducedMotion } from '../lib/device/reducedMotion';

export function useIsMotionReduced(): boolean {
  return useSyncExternalStore(reducedMotion.subscribe, reducedMotion.getValue);
}
