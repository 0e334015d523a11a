import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RequestStatus } from '../../components/RequestStatus';
import { useConfirmDelete } from '../../contexts/DialogContext';
import { useSession } from '../../contexts/SessionContext';
import { formatSignInAddress } from '../../domain/accounts/schemas';
import { useDeleteAccount } from '../../hooks/usePrivacy';

/** `children` describe what deletion means for the user's household, if they have one. */
export function DeleteAccountForm({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const confirmDelete = useConfirmDelete();
  const { account } = useSession();
  const request = useDeleteAccount();

  async function confirmAndDelete() {
    const isConfirmed = await confirmDelete({
      title: t('privacy.deleteAccount.confirmTitle'),
      message: t('privacy.deleteAccount.confirmMessage'),
    });
    if (isConfirmed) request.mutate();
  }

  return (
    <>
      <AppText>{t('privacy.deleteAccount.description', { address: formatSignInAddress(account) })}</AppText>
      {children}
      <AppText color="secondaryText">{t('privacy.deleteAccount.billing')}</AppText>
      <RequestStatus request={request} onRetry={request.mutate} />
      <Button
        variant="danger"
        label={t('privacy.deleteAccount.submit')}
        isBusy={request.isPending}
        onPress={confirmAndDelete}
      />
    </>
  );
}
