import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { useServices } from '../../contexts/ServicesContext';
import { isOwner } from '../../domain/households/roles';
import { useHasPremium } from '../../hooks/useHasPremium';
import { useCurrentMember } from '../../hooks/useHousehold';
import { Screen } from '../frame/Screen';
import { AskOwnerNotice } from './AskOwnerNotice';
import { PlanStatus } from './PlanStatus';
import { PremiumBenefits } from './PremiumBenefits';
import { PurchaseControls } from './PurchaseControls';

function PlanOffer() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const hasPremium = useHasPremium();
  const member = useCurrentMember();

  if (isOwner(member) && billing) return <PurchaseControls billing={billing} hasPremium={hasPremium} />;
  if (hasPremium) return null;
  return isOwner(member) ? <Notice message={t('plan.offer.unavailable')} /> : <AskOwnerNotice />;
}

export default function SubscriptionScreen() {
  const { t } = useTranslation();
  return (
    <Screen emoji="✨" title={t('plan.title')}>
      <ScrollBody>
        <PlanStatus />
        <PremiumBenefits title={t('plan.included')} />
        <PlanOffer />
      </ScrollBody>
    </Screen>
  );
}
