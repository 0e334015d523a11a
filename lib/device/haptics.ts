import * as Haptics from 'expo-haptics';

import { reportError } from '../reportError';

export function playTapHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(reportError);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(reportError);
}
