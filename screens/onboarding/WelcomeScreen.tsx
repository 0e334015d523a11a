import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useServices } from '../../contexts/ServicesContext';
import type { SignInAddress } from '../../domain/accounts/schemas';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useOpenPrivacyPage } from '../../hooks/usePrivacy';
import type { CodeChallenge } from '../../hooks/useSignIn';
import { AddressForm } from './AddressForm';
import { CodeForm } from './CodeForm';
import { GoogleButton } from './GoogleButton';
import { OnboardingFrame } from './OnboardingFrame';

export default function WelcomeScreen({ hasInvite }: { hasInvite: boolean }) {
  const { t } = useTranslation();
  const { pickGoogleAccount } = useServices();
  const openPrivacyPage = useOpenPrivacyPage();
  const capabilities = useCapabilities();
  const [addressKind, setAddressKind] = useState<keyof SignInAddress>('email');
  const [typedAddress, setTypedAddress] = useState<SignInAddress>({});
  const [challenge, setChallenge] = useState<CodeChallenge | null>(null);
  const otherAddressKind = addressKind === 'email' ? 'phone' : 'email';

  function handleCodeSent(address: SignInAddress) {
    setTypedAddress(address);
    setChallenge({ address });
  }

  return (
    <OnboardingFrame
      title={t('onboarding.welcome.title')}
      subtitle={t(hasInvite ? 'onboarding.welcome.invited' : 'onboarding.welcome.tagline')}
      footerLinks={[{ label: t('privacy.notice.title'), onPress: openPrivacyPage }]}
    >
      {challenge ? (
        <CodeForm challenge={challenge} onBack={() => setChallenge(null)} />
      ) : (
        <>
          <AddressForm
            key={addressKind}
            kind={addressKind}
            initialValue={typedAddress[addressKind] ?? ''}
            onCodeSent={handleCodeSent}
          />
          {capabilities.google_sign_in && pickGoogleAccount && (
            <GoogleButton pickAccount={pickGoogleAccount} onChallenge={setChallenge} />
          )}
          {capabilities.phone_sign_in && (
            <Button
              variant="link"
              label={t(`onboarding.${otherAddressKind}.choose`)}
              onPress={() => setAddressKind(otherAddressKind)}
            />
          )}
        </>
      )}
    </OnboardingFrame>
  );
}
