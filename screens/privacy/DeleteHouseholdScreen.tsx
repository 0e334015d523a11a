import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { RequestStatus } from '../../components/RequestStatus';
import { Sheet } from '../../components/Sheet';
import { createDeletionSchema } from '../../domain/households/schemas';
import { useHousehold } from '../../hooks/useHousehold';
import { useDeleteHousehold } from '../../hooks/usePrivacy';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export default function DeleteHouseholdScreen() {
  const { navigate, goBack } = useNavigation();
  const { t } = useTranslation();
  const household = useHousehold();
  const { control, handleSubmit } = useSchemaForm(createDeletionSchema(household.name), { name: '' });
  const request = useDeleteHousehold();
  const submit = handleSubmit((values) => request.mutate(values));

  return (
    <Sheet title={t('privacy.deleteHousehold.title')} onClose={goBack}>
      <Notice tone="danger" message={t('privacy.deleteHousehold.warning', { household: household.name })} />
      {household.plan === 'premium' && <AppText color="secondaryText">{t('privacy.deleteAccount.billing')}</AppText>}
      <Button
        variant="tinted"
        icon="download-outline"
        label={t('privacy.deleteHousehold.exportFirst')}
        onPress={() => navigate('ExportHousehold')}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('privacy.deleteHousehold.name')}
        hint={t('privacy.deleteHousehold.nameHint', { household: household.name })}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <RequestStatus request={request} onRetry={submit} />
      <Button
        variant="danger"
        label={t('privacy.deleteHousehold.submit')}
        isBusy={request.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
