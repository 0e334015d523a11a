import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { LiveText } from '../../components/LiveText';
import { RequestStatus } from '../../components/RequestStatus';
import { codeEntrySchema, formatSignInAddress } from '../../domain/accounts/schemas';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRequestCode, useVerifyCode, type CodeChallenge } from '../../hooks/useSignIn';
import { codeInputStyle } from './OnboardingFrame';

interface CodeFormProps {
  challenge: CodeChallenge;
  onBack(): void;
}

export function CodeForm({ challenge, onBack }: CodeFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useSchemaForm(codeEntrySchema, { code: '' });
  const verification = useVerifyCode(challenge);
  const resend = useRequestCode();
  const submit = handleSubmit(({ code }) => {
    if (!verification.isPending) verification.mutate(code);
  });
  const introKey = challenge.googleIdToken ? 'onboarding.code.confirmGoogle' : 'onboarding.code.sent';
  useHardwareBack(onBack);

  function resendCode() {
    verification.reset();
    resend.mutate(challenge.address, { onSuccess: () => reset() });
  }

  return (
    <>
      <LiveText>
        {t(resend.isSuccess ? 'onboarding.code.resent' : introKey, { address: formatSignInAddress(challenge.address) })}
      </LiveText>
      <FormTextField
        control={control}
        name="code"
        label={t('onboarding.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
        inputStyle={codeInputStyle}
      />
      <RequestStatus request={verification} onRetry={submit} />
      <RequestStatus request={resend} onRetry={resendCode} />
      <Button label={t('onboarding.code.submit')} isBusy={verification.isPending} onPress={submit} />
      <View>
        <Button variant="link" label={t('onboarding.code.resend')} isBusy={resend.isPending} onPress={resendCode} />
        <Button variant="link" label={t('onboarding.code.changeAddress')} onPress={onBack} />
      </View>
    </>
  );
}
