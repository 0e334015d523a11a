import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../frame/Screen';
import { AddItemRow } from './AddItemRow';
import { ItemList } from './ItemList';

export default function ShoppingScreen() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <Screen
      emoji="🛒"
      title={t('shopping.title')}
      action={
        <IconButton icon="barcode-outline" label={t('cards.title')} onPress={() => navigation.navigate('Cards')} />
      }
    >
      <AddItemRow />
      <ItemList />
    </Screen>
  );
}
