import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RequestStatus } from '../../components/RequestStatus';
import { useGoogleSignIn, type CodeChallenge } from '../../hooks/useSignIn';
import type { GoogleAccountPicker } from '../../lib/session/googleAccountPicker';

interface GoogleButtonProps {
  pickAccount: GoogleAccountPicker;
  onChallenge(challenge: CodeChallenge): void;
}

export function GoogleButton({ pickAccount, onChallenge }: GoogleButtonProps) {
  const { t } = useTranslation();
  const signIn = useGoogleSignIn(onChallenge);
  // A mutation of its own, so that the slow-call spinner never covers Google's account chooser.
  const accountChoice = useMutation({
    mutationFn: () => pickAccount(),
    onMutate: () => signIn.reset(),
    onSuccess: (credential) => credential && signIn.mutate(credential),
  });

  return (
    <>
      <Button
        variant="outlined"
        icon="logo-google"
        label={t('onboarding.google')}
        isBusy={accountChoice.isPending || signIn.isPending}
        onPress={accountChoice.mutate}
      />
      <RequestStatus request={accountChoice.isError ? accountChoice : signIn} onRetry={accountChoice.mutate} />
    </>
  );
}
