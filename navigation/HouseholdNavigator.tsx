import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useTheme } from '../contexts/ThemeContext';
import { useReminderLifecycle } from '../hooks/useReminderLifecycle';
import { useRowSelector } from '../hooks/useRows';
import { useSyncLifecycle } from '../hooks/useSyncLifecycle';
import FirstSyncScreen from '../screens/onboarding/FirstSyncScreen';
import { rootStack } from './routes';

const Navigation = createStaticNavigation(rootStack);

function LoadedHousehold() {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [colors, isDark]);

  useReminderLifecycle();

  return <Navigation theme={navigationTheme} documentTitle={{ enabled: false }} />;
}

export function HouseholdNavigator() {
  const { memberId } = useHouseholdSession();
  const isLoaded = useRowSelector((rows) => rows.get('members', memberId) !== undefined);
  useSyncLifecycle();
  return isLoaded ? <LoadedHousehold /> : <FirstSyncScreen />;
}
