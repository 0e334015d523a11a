import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Emoji } from '../../components/Emoji';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { ShoppingProgress } from './ShoppingProgress';

/** Home's card for the shopping list. */
export function ShoppingSummary() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <ListGroup title={t('shopping.progress.title')}>
      <Touchable onPress={() => navigation.navigate('Tabs', { screen: 'Shopping' })} style={styles.row}>
        <Emoji symbol="🛒" />
        <ShoppingProgress style={layout.fill} />
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Touchable>
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { ...layout.row, gap: spacing.md, padding: spacing.lg } });
