import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { layout } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE, radii } from '../../constants/theme';
import { isAdult } from '../../domain/households/roles';
import { getSiteName } from '../../domain/recipes/links';
import type { Recipe } from '../../domain/recipes/types';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useMediaSource } from '../../hooks/useMediaSource';
import { useRecipe } from '../../hooks/useRecipes';
import { reportError } from '../../lib/reportError';
import { Screen } from '../frame/Screen';
import { IngredientPicker } from './IngredientPicker';
import { RecipePhoto } from './RecipePhoto';
import { StepList } from './StepList';

function SourceLink({ url }: { url: string }) {
  const { t } = useTranslation();
  const site = getSiteName(url);
  return (
    <Chip
      label={site}
      accessibilityLabel={t('recipes.detail.openSource', { site })}
      leading={<Icon name="open-outline" size={16} color="accent" />}
      onPress={() => void Linking.openURL(url).catch(reportError)}
    />
  );
}

function RecipeDetails({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation();
  const photoSource = useMediaSource(recipe.image_id);
  // Releasing the lock rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // Ticks are kept by index, so the keys reset them when the lists are edited.
  return (
    <ScrollBody>
      {photoSource && <RecipePhoto title={recipe.title} source={photoSource} style={styles.photo} />}
      <View style={styles.heading}>
        <AppText
          role="heading"
          aria-level={2}
          variant="greeting"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {recipe.title}
        </AppText>
        {recipe.source_url !== null && <SourceLink url={recipe.source_url} />}
      </View>
      {recipe.ingredients.length > 0 ? (
        <IngredientPicker
          key={JSON.stringify([recipe.servings, recipe.ingredients.map(({ text }) => text)])}
          recipe={recipe}
        />
      ) : (
        <Notice tone="neutral" message={t('recipes.detail.noIngredients')} />
      )}
      {recipe.steps.length > 0 ? (
        <StepList key={recipe.steps.length} steps={recipe.steps} />
      ) : (
        <Notice tone="neutral" message={t('recipes.detail.noSteps')} />
      )}
      <AppText variant="caption" color="secondaryText" align="center">
        {t('recipes.detail.screenStaysOn')}
      </AppText>
    </ScrollBody>
  );
}

export default function RecipeScreen({ route }: StaticScreenProps<{ recipeId: string }>) {
  const { recipeId } = route.params;
  const navigation = useNavigation();
  const { t } = useTranslation();
  const recipe = useRecipe(recipeId);
  const canEdit = isAdult(useCurrentMember()) && recipe !== undefined;

  // After a deletion in the editor above this screen, go on to the list.
  useEffect(() => (recipe ? undefined : navigation.addListener('focus', navigation.goBack)), [recipe, navigation]);

  const editButton = canEdit && (
    <IconButton
      icon="create-outline"
      label={t('recipes.editor.editTitle')}
      onPress={() => navigation.navigate('RecipeEditor', { recipeId })}
    />
  );

  return (
    <Screen emoji="🍳" title={t('recipes.detail.title')} action={editButton}>
      {recipe ? (
        <RecipeDetails recipe={recipe} />
      ) : (
        <EmptyState
          emoji="🗑️"
          title={t('recipes.missing.title')}
          message={t('recipes.missing.message')}
          action={{ label: t('recipes.missing.action'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.hero },
  heading: { ...layout.column, alignItems: 'flex-start' },
  title: { alignSelf: 'stretch' },
});
