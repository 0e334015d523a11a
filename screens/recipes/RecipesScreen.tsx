import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { Toolbar } from '../../components/Toolbar';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { isAdult } from '../../domain/households/roles';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useRecipeSearch } from '../../hooks/useRecipes';
import { Screen } from '../frame/Screen';
import { CARD_MARGIN, RecipeCard } from './RecipeCard';

export default function RecipesScreen() {
  const { navigate } = useNavigation();
  const { t } = useTranslation();
  const columnCount = useColumnCount();
  const canEdit = isAdult(useCurrentMember());
  const [query, setQuery] = useState('');
  const { matches, totalCount } = useRecipeSearch(useDeferredValue(query));

  const openNewRecipe = () => navigate('NewRecipe');
  const emptyState =
    totalCount > 0 ? (
      <EmptyState
        emoji="🔍"
        title={t('recipes.noMatches.title')}
        message={t('recipes.noMatches.message')}
        action={{ label: t('recipes.noMatches.action'), onPress: () => setQuery('') }}
      />
    ) : (
      <EmptyState
        emoji="🍲"
        title={t('recipes.empty.title')}
        message={t(canEdit ? 'recipes.empty.adultMessage' : 'recipes.empty.childMessage')}
        action={canEdit ? { label: t('recipes.empty.action'), onPress: openNewRecipe } : undefined}
      />
    );

  return (
    <Screen emoji="🍳" title={t('recipes.title')}>
      <Toolbar>
        <SearchField
          label={t('recipes.search')}
          placeholder={t('recipes.searchPlaceholder')}
          value={query}
          onChange={setQuery}
        />
        {canEdit && <IconButton isFilled icon="add" label={t('recipes.add.title')} onPress={openNewRecipe} />}
      </Toolbar>
      <FlashList
        data={matches}
        numColumns={columnCount}
        keyExtractor={(recipe) => recipe.id}
        renderItem={({ item }) => <RecipeCard recipe={item} />}
        // The default would scroll past the best matches to keep a card in view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.grid}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ grid: { ...layout.listContent, paddingHorizontal: spacing.lg - CARD_MARGIN } });
