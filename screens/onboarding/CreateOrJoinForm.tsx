import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { RequestStatus } from '../../components/RequestStatus';
import { Segments } from '../../components/Segments';
import { acceptInviteSchema, createHouseholdSchema } from '../../domain/households/schemas';
import { useEnterHousehold } from '../../hooks/useEnterHousehold';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getDeviceTimeZone } from '../../lib/device/locale';
import { codeInputStyle } from './OnboardingFrame';

const MODES = ['create', 'join'] as const;

export function CreateOrJoinForm({ inviteCode }: { inviteCode: string | null }) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>(inviteCode ? 'join' : 'create');
  const isJoining = mode === 'join';
  const defaultValues = { name: '', code: inviteCode ?? '', display_name: '', time_zone: getDeviceTimeZone() };
  const { control, handleSubmit, clearErrors } = useSchemaForm<typeof defaultValues, Record<string, string>>(
    isJoining ? acceptInviteSchema : createHouseholdSchema,
    defaultValues,
  );
  const request = useEnterHousehold(isJoining ? '/invites/accept' : '/households');
  const submit = handleSubmit((values) => {
    if (!request.isPending) request.mutate(values);
  });

  function handleModeChange(newMode: typeof mode) {
    request.reset();
    clearErrors();
    setMode(newMode);
  }

  return (
    <>
      <Segments
        label={t('onboarding.household.title')}
        segments={MODES.map((value) => ({ value, label: t(`onboarding.household.${value}.tab`) }))}
        value={mode}
        onChange={handleModeChange}
      />
      {isJoining ? (
        <FormTextField
          key="code"
          control={control}
          name="code"
          label={t('onboarding.household.join.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          inputStyle={codeInputStyle}
        />
      ) : (
        <FormTextField
          key="name"
          control={control}
          name="name"
          label={t('onboarding.household.create.name')}
          placeholder={t('onboarding.household.create.placeholder')}
          autoCapitalize="words"
        />
      )}
      <FormTextField
        control={control}
        name="display_name"
        label={t('onboarding.household.yourName')}
        hint={t('onboarding.household.yourNameHint')}
        autoCapitalize="words"
        autoComplete="given-name"
        onSubmitEditing={submit}
      />
      <RequestStatus request={request} onRetry={submit} />
      <Button label={t(`onboarding.household.${mode}.submit`)} isBusy={request.isPending} onPress={submit} />
    </>
  );
}
