import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { RequestStatus } from '../../components/RequestStatus';
import { requestCodeSchema } from '../../domain/accounts/schemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRequestCode } from '../../hooks/useSignIn';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(requestCodeSchema, { email: initialEmail });
  const request = useRequestCode();
  const submit = handleSubmit((values) => request.mutate(values, { onSuccess: () => onCodeSent(values.email) }));

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('onboarding.email.label')}
        hint={t('onboarding.email.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <RequestStatus request={request} onRetry={submit} />
      <Button label={t('onboarding.email.submit')} isBusy={request.isPending} onPress={submit} />
    </>
  );
}
