import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { Toolbar } from '../../components/Toolbar';
import { layout } from '../../constants/layout';
import { MAX_CONTENT_WIDTH, spacing } from '../../constants/theme';
import { isAdult } from '../../domain/households/roles';
import { foldText } from '../../domain/input/text';
import { useCards } from '../../hooks/useCards';
import { useCurrentMember } from '../../hooks/useHousehold';
import { Screen } from '../frame/Screen';
import { CardTile } from './CardTile';

const MIN_COLUMN_WIDTH = 160;
const MIN_CARD_COUNT_FOR_SEARCH = 9;
const CELL_PADDING = spacing.md / 2;

export default function CardsScreen() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const canAdd = isAdult(useCurrentMember());
  const cards = useCards();
  const [query, setQuery] = useState('');

  const matchingCards = useMemo(() => {
    const foldedQuery = foldText(query);
    return cards.filter((card) => foldText(card.store_name).includes(foldedQuery));
  }, [cards, query]);
  const columnCount = Math.max(1, Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / (MIN_COLUMN_WIDTH * fontScale)));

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
      action={canAdd && <IconButton isFilled icon="add" label={t('cards.new')} onPress={openNewCard} />}
    >
      {(cards.length >= MIN_CARD_COUNT_FOR_SEARCH || query !== '') && (
        <Toolbar>
          <TextField
            isLabelHidden
            label={t('cards.search')}
            placeholder={t('cards.search')}
            value={query}
            onChangeText={setQuery}
            autoCorrect={false}
            returnKeyType="search"
            clearButtonMode="while-editing"
            style={layout.fill}
          />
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
