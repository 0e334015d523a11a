import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's Back button for a step that is outside any navigator. Without `onBack`, it leaves the app. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
