import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useHousehold, useMemberProfile } from '../../hooks/useHousehold';

export function AskOwnerNotice() {
  const { t } = useTranslation();
  const owner = useMemberProfile(useHousehold().owner_id);
  return <Notice message={t('plan.prompt.askOwner', { name: owner.display_name })} />;
}
