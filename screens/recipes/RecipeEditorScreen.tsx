import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmDelete } from '../../contexts/DialogContext';
import { recipeFormSchema, toFormValues } from '../../domain/recipes/form';
import type { RecipeFields } from '../../domain/recipes/schemas';
import type { Recipe } from '../../domain/recipes/types';
import { pickChangedFields } from '../../domain/sync/changedFields';
import { useMediaSource } from '../../hooks/useMediaSource';
import { useRecipeActions } from '../../hooks/useRecipeActions';
import { useRecipe } from '../../hooks/useRecipes';
import { RecipeForm } from './RecipeForm';
import { RecipeNoticeSheet } from './RecipeNoticeSheet';

function SavedRecipeForm({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation();
  const confirmDelete = useConfirmDelete();
  const { editRecipe, deleteRecipe } = useRecipeActions();
  const photoSource = useMediaSource(recipe.image_id);

  function saveChanges(fields: RecipeFields, isPhotoRemoved: boolean) {
    // Compared with what the untouched form would give, which leaves out aisles.
    const changes = pickChangedFields(recipeFormSchema.safeParse(toFormValues(recipe)).data ?? recipe, fields);
    return editRecipe(recipe, isPhotoRemoved ? { ...changes, image_id: null } : changes);
  }

  async function confirmAndDelete() {
    const isConfirmed = await confirmDelete({
      title: t('recipes.editor.deleteTitle'),
      message: t('recipes.editor.deleteMessage', { title: recipe.title }),
    });
    return isConfirmed && deleteRecipe(recipe);
  }

  return (
    <RecipeForm
      title={t('recipes.editor.editTitle')}
      initialRecipe={recipe}
      photoSource={photoSource}
      onSave={saveChanges}
      onDelete={confirmAndDelete}
    />
  );
}

export default function RecipeEditorScreen({ route }: StaticScreenProps<{ recipeId?: string }>) {
  const { recipeId } = route.params;
  const { t } = useTranslation();
  const { createRecipe } = useRecipeActions();
  // The form keeps the recipe as it was opened, so that a change on another phone never replaces typed text.
  const [openedRecipe] = useState(useRecipe(recipeId));

  if (openedRecipe) return <SavedRecipeForm recipe={openedRecipe} />;
  if (recipeId) return <RecipeNoticeSheet message={t('recipes.missing.title')} />;
  return <RecipeForm title={t('recipes.add.title')} initialRecipe={{}} onSave={createRecipe} />;
}
