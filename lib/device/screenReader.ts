import { AccessibilityInfo, Platform } from 'react-native';

export function announceMessage(message: string): void {
  // Unless it is queued, a message on iOS cuts off the one before it.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}
