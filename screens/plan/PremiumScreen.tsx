import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Emoji } from '../../components/Emoji';
import { Sheet } from '../../components/Sheet';
import { layout } from '../../constants/layout';
import type { PremiumFeature } from '../../domain/households/plan';
import { isOwner } from '../../domain/households/roles';
import { useCurrentMember } from '../../hooks/useHousehold';
import { AskOwnerNotice } from './AskOwnerNotice';
import { PremiumBenefits } from './PremiumBenefits';

/** The prompt that a free household meets at a premium feature. */
export default function PremiumScreen({ route }: StaticScreenProps<{ feature: PremiumFeature }>) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const member = useCurrentMember();
  const { feature } = route.params;

  const footer = (
    <View style={layout.column}>
      {isOwner(member) ? (
        <Button
          label={t('plan.prompt.seePlans')}
          onPress={() => navigation.dispatch(StackActions.replace('Subscription'))}
        />
      ) : (
        <AskOwnerNotice />
      )}
      <Button variant="link" label={t('plan.prompt.dismiss')} onPress={navigation.goBack} />
    </View>
  );

  return (
    <Sheet title={t('plan.prompt.title')} onClose={navigation.goBack} footer={footer}>
      <View style={styles.introduction}>
        <Emoji symbol="✨" size={40} />
        <AppText variant="title" align="center">
          {t(`plan.prompt.${feature}.title`)}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t(`plan.prompt.${feature}.message`)}
        </AppText>
      </View>
      <PremiumBenefits />
    </Sheet>
  );
}

const styles = StyleSheet.create({ introduction: { ...layout.column, alignItems: 'center' } });
