import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { InitialsContext } from '../components/Avatar';
import { useIsMotionReduced } from '../components/useIsMotionReduced';
import { TickEffectsProvider } from '../contexts/TickEffectsContext';
import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useTheme } from '../contexts/ThemeContext';
import { useDeviceCalendarLifecycle } from '../hooks/useDeviceCalendars';
import { useMembers } from '../hooks/useHousehold';
import type { LinkedValue } from '../hooks/useLinkedValue';
import { useRowSelector } from '../hooks/useRows';
import { useSyncLifecycle } from '../hooks/useSyncLifecycle';
import { assignInitials } from '../lib/format/initials';
import FirstSyncScreen from '../screens/onboarding/FirstSyncScreen';
import { ReminderEffects } from './ReminderEffects';
import { rootStack } from './routes';
import { REDUCED_MOTION_OPTIONS } from './screenOptions';

const Navigation = createStaticNavigation(
  rootStack.with(function RootNavigator({ Navigator }) {
    return <Navigator screenOptions={useIsMotionReduced() ? REDUCED_MOTION_OPTIONS : undefined} />;
  }),
);

interface HouseholdNavigatorProps {
  /** A page that a link asked to import, perhaps before sign-in. */
  recipeLink: LinkedValue;
}

function LoadedHousehold({ recipeLink: { value: recipeUrl, clearValue: clearRecipeUrl } }: HouseholdNavigatorProps) {
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [colors, isDark]);
  const members = useMembers();
  const initialsByName = useMemo(() => assignInitials(members.map((member) => member.display_name)), [members]);

  useDeviceCalendarLifecycle();
  useEffect(() => {
    if (!isReady || !recipeUrl) return;
    // Pushed, so that a preview which is already open keeps what was typed into it.
    navigationRef.dispatch(StackActions.push('RecipeImport', { url: recipeUrl }));
    clearRecipeUrl();
  }, [isReady, recipeUrl, clearRecipeUrl, navigationRef]);

  return (
    <TickEffectsProvider>
      <InitialsContext value={initialsByName}>
        <Navigation
          ref={navigationRef}
          onReady={() => setIsReady(true)}
          theme={navigationTheme}
          documentTitle={{ enabled: false }}
        />
      </InitialsContext>
      {isReady && <ReminderEffects dispatch={(action) => navigationRef.dispatch(action)} />}
    </TickEffectsProvider>
  );
}

export function HouseholdNavigator({ recipeLink }: HouseholdNavigatorProps) {
  const { memberId } = useHouseholdSession();
  const isLoaded = useRowSelector((rows) => rows.get('members', memberId) !== undefined);
  useSyncLifecycle();
  return isLoaded ? <LoadedHousehold recipeLink={recipeLink} /> : <FirstSyncScreen />;
}
