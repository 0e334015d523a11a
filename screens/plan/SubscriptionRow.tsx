import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useHasPremium } from '../../hooks/useHasPremium';

export function SubscriptionRow() {
  const { navigate } = useNavigation();
  const { t } = useTranslation();
  const planName = t(useHasPremium() ? 'plan.names.premium' : 'plan.names.free');
  return <ListRow emoji="✨" title={t('plan.title')} subtitle={planName} onPress={() => navigate('Subscription')} />;
}
