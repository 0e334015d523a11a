import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, MaxFontScaleContext } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE, spacing } from '../../constants/theme';
import { getSiteName } from '../../domain/recipes/links';
import type { Recipe } from '../../domain/recipes/types';
import { useMediaSource } from '../../hooks/useMediaSource';
import { RecipePhoto } from './RecipePhoto';

export const RecipeCard = memo(function RecipeCard({ recipe }: { recipe: Recipe }) {
  const { navigate } = useNavigation();
  const { t } = useTranslation();
  const photoSource = useMediaSource(recipe.image_id);
  const summary =
    recipe.servings === null
      ? t('recipes.ingredientCount', { count: recipe.ingredients.length })
      : t('recipes.servings', { count: recipe.servings });

  return (
    <Touchable
      aria-label={recipe.title}
      onPress={() => navigate('Recipe', { recipeId: recipe.id })}
      style={styles.cell}
    >
      <Card isFlush style={styles.card}>
        <RecipePhoto title={recipe.title} source={photoSource} style={styles.photo} />
        {recipe.source_url !== null && (
          <View style={styles.source}>
            <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
              <Tag icon="link" numberOfLines={1} label={getSiteName(recipe.source_url)} />
            </MaxFontScaleContext>
          </View>
        )}
        <View style={styles.details}>
          <AppText variant="rowTitle" numberOfLines={3}>
            {recipe.title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {summary}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
});

export const CARD_MARGIN = 6;

const styles = StyleSheet.create({
  cell: { flexGrow: 1, margin: CARD_MARGIN },
  card: { flexGrow: 1 },
  photo: { height: 120 },
  source: { ...layout.row, position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
  details: { gap: 2, padding: spacing.md },
});
