import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { RequestStatus } from '../../components/RequestStatus';
import { verifyCodeSchema } from '../../domain/accounts/schemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRequestCode, useVerifyCode } from '../../hooks/useSignIn';
import { codeInputStyle } from './OnboardingFrame';

interface CodeFormProps {
  email: string;
  onBack(): void;
}

export function CodeForm({ email, onBack }: CodeFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useSchemaForm(verifyCodeSchema, { email, code: '' });
  const verification = useVerifyCode();
  const resend = useRequestCode();
  const submit = handleSubmit((values) => verification.mutate(values));

  function resendCode() {
    verification.reset();
    resend.mutate({ email }, { onSuccess: () => reset() });
  }

  return (
    <>
      <AppText aria-live="polite">
        {t(resend.isSuccess ? 'onboarding.code.resent' : 'onboarding.code.sent', { address: email })}
      </AppText>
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
