import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { OnboardingFrame } from './OnboardingFrame';

export default function WelcomeScreen({ hasInvite }: { hasInvite: boolean }) {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(address: string) {
    setEmail(address);
    setIsCodeSent(true);
  }

  return (
    <OnboardingFrame
      title={t('onboarding.welcome.title')}
      subtitle={t(hasInvite ? 'onboarding.welcome.invited' : 'onboarding.welcome.tagline')}
    >
      {isCodeSent ? (
        <CodeForm email={email} onBack={() => setIsCodeSent(false)} />
      ) : (
        <EmailForm initialEmail={email} onCodeSent={handleCodeSent} />
      )}
    </OnboardingFrame>
  );
}
