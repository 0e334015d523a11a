import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls a memoized `callback` each time the app returns to the foreground. */
export function useOnForeground(callback: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') callback();
    });
    return () => subscription.remove();
  }, [callback]);
}
