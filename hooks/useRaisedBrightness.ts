import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { reportError } from '../lib/reportError';

/** Keeps the screen at full brightness while the calling screen is focused and the app is active. */
export function useRaisedBrightness(): void {
  const { brightness } = useServices();
  useFocusEffect(
    useCallback(() => {
      function setRaised(isRaised: boolean) {
        (isRaised ? brightness.raise() : brightness.restore()).catch(reportError);
      }

      setRaised(true);
      // On iOS the level belongs to the whole phone, and would outlast a switch to another app.
      const subscription = AppState.addEventListener('change', (state) => setRaised(state === 'active'));
      return () => {
        subscription.remove();
        setRaised(false);
      };
    }, [brightness]),
  );
}
