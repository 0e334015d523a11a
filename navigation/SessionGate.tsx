import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DialogProvider } from '../contexts/DialogContext';
import { HouseholdContext } from '../contexts/HouseholdContext';
import { QueryProvider } from '../contexts/QueryContext';
import { SessionContext } from '../contexts/SessionContext';
import { ToastProvider } from '../contexts/ToastContext';
import { findRecipeUrlInLink } from '../domain/recipes/links';
import { useImageCacheCleanup } from '../hooks/useImageCacheCleanup';
import { useLinkedInviteCode } from '../hooks/useLinkedInviteCode';
import { useLinkedValue } from '../hooks/useLinkedValue';
import { useObservable } from '../hooks/useObservable';
import { useSessionManager } from '../hooks/useSessionManager';
import { ProblemScreen } from '../screens/frame/ProblemScreen';
import CreateOrJoinScreen from '../screens/onboarding/CreateOrJoinScreen';
import WelcomeScreen from '../screens/onboarding/WelcomeScreen';
import { HouseholdNavigator } from './HouseholdNavigator';

/** Chooses between Welcome, Create-or-Join and the household. */
export function SessionGate() {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const state = useObservable(sessionManager.state);
  const session = state.status === 'signedIn' ? state : undefined;
  const inviteCode = useLinkedInviteCode(Boolean(session?.household));
  const recipeLink = useLinkedValue('linkedRecipeUrl', findRecipeUrlInLink);

  useImageCacheCleanup(state);
  useEffect(() => void sessionManager.restore(), [sessionManager]);

  if (state.status === 'loading') return null;
  if (state.status === 'storageError') {
    return <ProblemScreen message={t('common.problem.storage')} onRetry={() => void sessionManager.restore()} />;
  }
  return (
    // The key discards every screen, toast and cached reply when the user or the membership changes.
    <QueryProvider key={`${session?.account.user_id}/${session?.household?.memberId}`}>
      <DialogProvider>
        <ToastProvider>
          {session ? (
            <SessionContext value={session}>
              {session.household ? (
                <HouseholdContext value={session.household}>
                  <HouseholdNavigator recipeLink={recipeLink} />
                </HouseholdContext>
              ) : (
                <CreateOrJoinScreen key={inviteCode} inviteCode={inviteCode} />
              )}
            </SessionContext>
          ) : (
            <WelcomeScreen hasInvite={inviteCode !== null} />
          )}
        </ToastProvider>
      </DialogProvider>
    </QueryProvider>
  );
}
