import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { pickTextColor } from '../../components/contrast';
import { IconButton } from '../../components/IconButton';
import { ScrollBody } from '../../components/ScrollBody';
import { MAX_BAR_FONT_SCALE, spacing } from '../../constants/theme';
import { isAdult } from '../../domain/households/roles';
import { useCard } from '../../hooks/useCards';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useRaisedBrightness } from '../../hooks/useRaisedBrightness';
import { Screen } from '../frame/Screen';
import { BarcodePanel } from './BarcodePanel';

export default function CardDetailScreen({ route }: StaticScreenProps<{ cardId: string }>) {
  const { cardId } = route.params;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { t } = useTranslation();
  const canEdit = isAdult(useCurrentMember());
  const card = useCard(cardId);
  useRaisedBrightness();

  // A deleted card leads back to the grid, once the editor above this screen has closed.
  useEffect(() => {
    if (!card && isFocused) navigation.goBack();
  }, [card, isFocused, navigation]);

  const openEditor = () => navigation.navigate('CardEditor', { cardId });

  return (
    <Screen
      emoji="💳"
      title={t('cards.detail.title')}
      action={canEdit && <IconButton icon="create-outline" label={t('cards.edit')} onPress={openEditor} />}
    >
      {card && (
        <ScrollBody>
          <Card isFlush>
            <View style={[styles.header, { backgroundColor: card.color }]}>
              <AppText
                role="heading"
                aria-level={2}
                variant="pageTitle"
                align="center"
                numberOfLines={3}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={{ color: pickTextColor(card.color) }}
              >
                {card.store_name}
              </AppText>
            </View>
            <BarcodePanel number={card.number} format={card.format} />
          </Card>
          <AppText variant="caption" color="secondaryText" align="center">
            {t('cards.detail.hint')}
          </AppText>
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { padding: spacing.lg } });
