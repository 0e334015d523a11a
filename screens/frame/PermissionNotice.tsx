import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useServices } from '../../contexts/ServicesContext';
import { reportError } from '../../lib/reportError';

/** Explains a denied permission, with a button to the system's settings. */
export function PermissionNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const action = { label: t('common.openSettings'), onPress: () => void openSystemSettings().catch(reportError) };
  return <Notice tone="warning" message={message} action={action} />;
}
