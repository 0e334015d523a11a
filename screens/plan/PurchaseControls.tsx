import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RequestStatus } from '../../components/RequestStatus';
import { layout } from '../../constants/layout';
import { usePlanPurchase } from '../../hooks/usePlanPurchase';
import type { Billing } from '../../lib/billing';

export function PurchaseControls({ billing, hasPremium }: { billing: Billing; hasPremium: boolean }) {
  const { t } = useTranslation();
  const { price, request } = usePlanPurchase(billing);
  const pendingAction = request.isPending ? request.variables : undefined;

  return (
    <View style={layout.column}>
      {/* Errors only: the slow-call overlay is a modal, and would compete with the store's payment sheet. */}
      {request.isError && <RequestStatus request={request} onRetry={() => request.mutate(request.variables)} />}
      {request.isSuccess && hasPremium && <Notice tone="success" message={t('plan.offer.confirmed')} />}
      {!hasPremium && price !== undefined && (
        <AppText variant="title" align="center">
          {price}
        </AppText>
      )}
      {!hasPremium && (
        <Button
          label={t('plan.offer.purchase')}
          isBusy={pendingAction === 'purchase'}
          isDisabled={pendingAction === 'restore'}
          onPress={() => request.mutate('purchase')}
        />
      )}
      <Button
        variant="link"
        label={t('plan.offer.restore')}
        isBusy={pendingAction === 'restore'}
        isDisabled={pendingAction === 'purchase'}
        onPress={() => request.mutate('restore')}
      />
      <AppText variant="caption" color="secondaryText" align="center">
        {t('plan.offer.terms')}
      </AppText>
    </View>
  );
}
