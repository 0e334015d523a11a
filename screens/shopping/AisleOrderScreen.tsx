import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ScrollBody } from '../../components/ScrollBody';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { isAdult } from '../../domain/households/roles';
import { isDefaultAisle } from '../../domain/shopping/aisleOrder';
import { MAX_AISLE_COUNT } from '../../domain/shopping/schemas';
import { useAisleActions } from '../../hooks/useAisleActions';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useAisles } from '../../hooks/useShoppingList';
import { formatAisle } from '../../lib/format/shopping';
import { Screen } from '../frame/Screen';
import { AisleEmoji } from './AisleEmoji';

export default function AisleOrderScreen() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const aisles = useAisles();
  const { moveAisle } = useAisleActions();
  const canEdit = isAdult(useCurrentMember());

  function renderAisle(aisle: string, index: number) {
    const name = formatAisle(aisle);
    const title = (
      <AppText variant="rowTitle" style={layout.shrink}>
        {name}
      </AppText>
    );
    return (
      <View key={aisle} style={styles.row}>
        <AisleEmoji aisle={aisle} />
        {canEdit && !isDefaultAisle(aisle) ? (
          <Touchable
            aria-label={t('shopping.editNamed', { name })}
            onPress={() => navigation.navigate('AisleEditor', { aisle })}
            style={styles.title}
          >
            {title}
            <Icon name="create-outline" size={18} color="secondaryText" />
          </Touchable>
        ) : (
          <View style={styles.title}>{title}</View>
        )}
        {canEdit && (
          <View style={styles.arrows}>
            <IconButton
              icon="arrow-up"
              label={t('shopping.aisleOrder.moveUp', { name })}
              isDisabled={index === 0}
              onPress={() => void moveAisle(aisle, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('shopping.aisleOrder.moveDown', { name })}
              isDisabled={index === aisles.length - 1}
              onPress={() => void moveAisle(aisle, index + 1)}
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <Screen emoji="🧭" title={t('shopping.aisleOrder.title')}>
      <ScrollBody>
        <AppText color="secondaryText">
          {t(canEdit ? 'shopping.aisleOrder.intro' : 'shopping.aisleOrder.adultsOnly')}
        </AppText>
        <ListGroup>{aisles.map(renderAisle)}</ListGroup>
        {canEdit && aisles.length < MAX_AISLE_COUNT && (
          <Button
            variant="tinted"
            icon="add"
            label={t('shopping.aisleOrder.add')}
            onPress={() => navigation.navigate('AisleEditor', {})}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.md, minHeight: 54, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  title: { ...layout.row, flex: 1, justifyContent: 'flex-start', paddingVertical: spacing.sm },
  arrows: { flexDirection: 'row' },
});
