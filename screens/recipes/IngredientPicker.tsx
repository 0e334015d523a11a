import { range, xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Stepper } from '../../components/Stepper';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { listIndexesOnList, listIndexesToBuy } from '../../domain/recipes/ingredients';
import { MAX_SERVINGS } from '../../domain/recipes/limits';
import type { Recipe } from '../../domain/recipes/types';
import { scaleItemLine } from '../../domain/shopping/itemLine';
import { useRecipeActions } from '../../hooks/useRecipeActions';
import { useRows } from '../../hooks/useRows';
import { localizeDecimals } from '../../lib/format/shopping';
import { IngredientRow } from './IngredientRow';

/** The ingredients at the chosen size. Those that are ticked go to the shopping list. */
export function IngredientPicker({ recipe }: { recipe: Recipe }) {
  const { ingredients, servings } = recipe;
  const { t } = useTranslation();
  const { addIngredientsToList } = useRecipeActions();
  const items = useRows('shopping_items');
  const indexesOnList = useMemo(() => listIndexesOnList(ingredients, items), [ingredients, items]);
  const allIndexes = range(ingredients.length);
  const [checkedIndexes, setCheckedIndexes] = useState(() => listIndexesToBuy(ingredients));
  // A recipe that names no servings scales by whole batches.
  const [count, setCount] = useState(servings ?? 1);
  const factor = count / (servings ?? 1);
  const isAllChecked = checkedIndexes.length === ingredients.length;

  async function addCheckedIngredients() {
    // Cleared first, so that a second tap cannot add them again.
    setCheckedIndexes([]);
    const checkedIngredients = ingredients.filter((_ingredient, index) => checkedIndexes.includes(index));
    if (!(await addIngredientsToList(recipe, checkedIngredients, factor))) setCheckedIndexes(checkedIndexes);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={3} variant="title">
          {t('recipes.editor.ingredients')}
        </AppText>
        <Button
          variant="link"
          label={t(isAllChecked ? 'recipes.detail.selectNone' : 'recipes.detail.selectAll')}
          onPress={() => setCheckedIndexes(isAllChecked ? [] : allIndexes)}
          style={styles.selectButton}
        />
      </View>
      <Stepper
        label={t('recipes.detail.amount')}
        valueText={t(servings === null ? 'recipes.detail.batches' : 'recipes.servings', { count })}
        value={count}
        min={1}
        max={MAX_SERVINGS}
        onChange={setCount}
      />
      <View>
        {ingredients.map(({ text, heading }, index) => (
          <IngredientRow
            key={index}
            text={localizeDecimals(scaleItemLine(text, factor))}
            heading={heading}
            isChecked={checkedIndexes.includes(index)}
            isOnList={indexesOnList.includes(index)}
            onToggle={() => setCheckedIndexes((indexes) => xor(indexes, [index]))}
          />
        ))}
      </View>
      <Button
        icon="cart-outline"
        label={t('recipes.detail.addToList')}
        isDisabled={checkedIndexes.length === 0}
        onPress={() => void addCheckedIngredients()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, gap: spacing.sm },
  header: { ...layout.wrappingRow, justifyContent: 'space-between' },
  selectButton: { paddingHorizontal: 0 },
});
