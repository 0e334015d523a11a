import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { RequestStatus } from '../../components/RequestStatus';
import { createPhoneSchema } from '../../domain/accounts/phoneNumber';
import { emailSchema, type SignInAddress } from '../../domain/accounts/schemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRequestCode } from '../../hooks/useSignIn';
import { getDeviceRegionCode } from '../../lib/device/locale';

interface AddressFormProps {
  kind: keyof SignInAddress;
  initialValue: string;
  onCodeSent(address: SignInAddress): void;
}

const INPUT_TYPES = { email: 'email', phone: 'tel' } as const;

export function AddressForm({ kind, initialValue, onCodeSent }: AddressFormProps) {
  const { t } = useTranslation();
  const schema = z.object({ value: kind === 'email' ? emailSchema : createPhoneSchema(getDeviceRegionCode()) });
  const { control, handleSubmit } = useSchemaForm(schema, { value: initialValue });
  const request = useRequestCode();
  const submit = handleSubmit(({ value }) => {
    const address = { [kind]: value };
    if (!request.isPending) request.mutate(address, { onSuccess: () => onCodeSent(address) });
  });

  return (
    <>
      <FormTextField
        control={control}
        name="value"
        label={t(`onboarding.${kind}.label`)}
        hint={t(`onboarding.${kind}.hint`)}
        inputMode={INPUT_TYPES[kind]}
        autoComplete={INPUT_TYPES[kind]}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <RequestStatus request={request} onRetry={submit} />
      <Button label={t('onboarding.code.send')} isBusy={request.isPending} onPress={submit} />
    </>
  );
}
