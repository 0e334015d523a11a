import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { Toolbar } from '../../components/Toolbar';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { isAdult } from '../../domain/households/roles';
import { foldText } from '../../domain/input/text';
import { useCards } from '../../hooks/useCards';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useCurrentMember } from '../../hooks/useHousehold';
import { Screen } from '../frame/Screen';
import { CardTile } from './CardTile';

const MIN_CARD_COUNT_FOR_SEARCH = 9;
const CELL_PADDING = spacing.md / 2;

export default function CardsScreen() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const columnCount = useColumnCount();
  const canAdd = isAdult(useCurrentMember());
  const cards = useCards();
  const [query, setQuery] = useState('');

  const matchingCards = useMemo(() => {
    const foldedQuery = foldText(query);
    return cards.filter((card) => foldText(card.store_name).includes(foldedQuery));
  }, [cards, query]);

  const openNewCard = () => navigation.navigate('CardEditor', {});

  function openCard(cardId: string) {
    Keyboard.dismiss();
    navigation.navigate('CardDetail', { cardId });
  }

  const emptyState =
    cards.length > 0 ? (
      <EmptyState emoji="🔍" title={t('cards.noMatch.title')} message={t('cards.noMatch.message')} />
    ) : (
      <EmptyState
        emoji="💳"
        title={t('cards.empty.title')}
        message={t(canAdd ? 'cards.empty.message' : 'cards.empty.childMessage')}
        action={canAdd ? { label: t('cards.empty.action'), onPress: openNewCard } : undefined}
      />
    );

  return (
    <Screen
      emoji="💳"
      title={t('cards.title')}
      action={canAdd && <IconButton isFilled isCompact icon="add" label={t('cards.new')} onPress={openNewCard} />}
    >
      {(cards.length >= MIN_CARD_COUNT_FOR_SEARCH || query !== '') && (
        <Toolbar>
          <SearchField label={t('cards.search')} value={query} onChange={setQuery} />
        </Toolbar>
      )}
      <FlashList
        data={matchingCards}
        numColumns={columnCount}
        keyExtractor={(card) => card.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <CardTile card={item} onPress={() => openCard(item.id)} />
          </View>
        )}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.grid}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { ...layout.listContent, paddingHorizontal: spacing.lg - CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
