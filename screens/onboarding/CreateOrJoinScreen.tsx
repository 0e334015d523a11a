import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useSession } from '../../contexts/SessionContext';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useSessionManager } from '../../hooks/useSessionManager';
import { DeleteAccountForm } from '../privacy/DeleteAccountForm';
import { CreateOrJoinForm } from './CreateOrJoinForm';
import { OnboardingFrame } from './OnboardingFrame';

export default function CreateOrJoinScreen({ inviteCode }: { inviteCode: string | null }) {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const { hasLostHousehold } = useSession();
  const [isDeletingAccount, setIsDeletingAccount] = useState(false);
  const cancelDeletion = () => setIsDeletingAccount(false);
  useHardwareBack(isDeletingAccount ? cancelDeletion : undefined);

  if (isDeletingAccount) {
    return (
      <OnboardingFrame
        title={t('privacy.deleteAccount.title')}
        subtitle={t('privacy.deleteAccount.confirmMessage')}
        footerLinks={[]}
      >
        <DeleteAccountForm />
        <Button variant="link" label={t('common.cancel')} onPress={cancelDeletion} />
      </OnboardingFrame>
    );
  }
  return (
    <OnboardingFrame
      title={t('onboarding.household.title')}
      subtitle={t('onboarding.household.subtitle')}
      footerLinks={[
        { label: t('more.signOut.action'), onPress: () => void sessionManager.signOut() },
        { label: t('privacy.deleteAccount.title'), onPress: () => setIsDeletingAccount(true) },
      ]}
    >
      {hasLostHousehold && <Notice message={t('onboarding.household.lost')} />}
      <CreateOrJoinForm inviteCode={inviteCode} />
    </OnboardingFrame>
  );
}
