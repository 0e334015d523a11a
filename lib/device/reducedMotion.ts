import { AccessibilityInfo } from 'react-native';

import { Observable } from '../observable';
import { reportError } from '../reportError';

/** The system's reduced-motion setting. Reanimated's `useReducedMotion` returns only its value at launch. */
export const reducedMotion = new Observable(false);

function setReducedMotion(isEnabled: boolean): void {
  reducedMotion.setValue(isEnabled);
}

AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion, reportError);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
