import { useTranslation } from 'react-i18next';

import { ScrollBody } from '../../components/ScrollBody';
import { Screen } from '../frame/Screen';
import { PremiumBenefits } from './PremiumBenefits';

export default function SubscriptionScreen() {
  const { t } = useTranslation();
  return (
    <Screen emoji="✨" title={t('plan.title')}>
      <ScrollBody>
        <PremiumBenefits title={t('plan.names.premium')} />
      </ScrollBody>
    </Screen>
  );
}
