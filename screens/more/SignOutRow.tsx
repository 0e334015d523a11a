import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useConfirm } from '../../contexts/DialogContext';
import { useHouseholdSession } from '../../contexts/HouseholdContext';
import { useSession } from '../../contexts/SessionContext';
import { formatSignInAddress } from '../../domain/accounts/schemas';
import { useSessionManager } from '../../hooks/useSessionManager';

export function SignOutRow() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const sessionManager = useSessionManager();
  const { account } = useSession();
  const { pendingCount } = useHouseholdSession().client.replica;

  async function confirmAndSignOut() {
    const count = pendingCount.getValue();
    const isConfirmed = await confirm({
      title: t('more.signOut.title'),
      message: count > 0 ? t('more.signOut.pendingMessage', { count }) : t('more.signOut.message'),
      confirmLabel: t('more.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await sessionManager.signOut();
  }

  return (
    <ListRow
      isDanger
      emoji="👋"
      title={t('more.signOut.action')}
      subtitle={formatSignInAddress(account)}
      onPress={confirmAndSignOut}
    />
  );
}
