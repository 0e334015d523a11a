import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { LoadingRows } from '../../components/LoadingRows';
import { useHouseholdSession } from '../../contexts/HouseholdContext';
import { useObservable } from '../../hooks/useObservable';
import { useSessionManager } from '../../hooks/useSessionManager';
import { BareScreen } from '../frame/BareScreen';
import { ProblemScreen } from '../frame/ProblemScreen';

/** Shown only until this phone has its first copy of the household. */
export default function FirstSyncScreen() {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const session = useHouseholdSession();
  const connection = useObservable(session.client.connection);

  if (connection === 'online') {
    return (
      <BareScreen>
        <LoadingRows />
      </BareScreen>
    );
  }
  return (
    <ProblemScreen message={t('onboarding.firstSyncFailed')} onRetry={() => session.resumeSync()}>
      <Button variant="link" label={t('more.signOut.action')} onPress={() => void sessionManager.signOut()} />
    </ProblemScreen>
  );
}
