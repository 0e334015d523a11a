import type { ImageSource } from 'expo-image';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { radii, spacing } from '../../constants/theme';
import { recipeFormSchema, toFormValues } from '../../domain/recipes/form';
import type { RecipeFields } from '../../domain/recipes/schemas';
import type { Recipe } from '../../domain/recipes/types';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormSheet } from '../frame/FormSheet';
import { RecipePhoto } from './RecipePhoto';

interface RecipeFormProps {
  title: string;
  /** Read once, when the form opens. */
  initialRecipe: Partial<Recipe>;
  photoSource?: ImageSource;
  saveError?: string;
  onSave(fields: RecipeFields, isPhotoRemoved: boolean): Promise<boolean>;
  onDelete?(): Promise<boolean>;
}

const SERVINGS_FIELD_WIDTH = 80;

/** The sheet for a new recipe, an edit and an import's preview. `children` go above the fields. */
export function RecipeForm({
  title,
  initialRecipe,
  photoSource,
  saveError,
  onSave,
  onDelete,
  children,
}: PropsWithChildren<RecipeFormProps>) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { control, formState, submitForm } = useSchemaForm(recipeFormSchema, toFormValues(initialRecipe));
  const [isPhotoRemoved, setIsPhotoRemoved] = useState(false);

  return (
    <FormSheet
      title={title}
      isDirty={formState.isDirty || isPhotoRemoved}
      onSave={() => submitForm((fields) => onSave(fields, isPhotoRemoved))}
      onDelete={onDelete}
      saveError={saveError}
    >
      {children}
      {photoSource && !isPhotoRemoved && (
        <View>
          <RecipePhoto title={initialRecipe.title ?? ''} source={photoSource} style={styles.photo} />
          <Button variant="link" label={t('recipes.editor.removePhoto')} onPress={() => setIsPhotoRemoved(true)} />
        </View>
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('recipes.editor.title')}
        placeholder={t('recipes.editor.titlePlaceholder')}
      />
      <View style={styles.fieldRow}>
        <FormTextField
          control={control}
          name="servings"
          label={t('recipes.editor.servings')}
          inputMode="numeric"
          style={{ flexGrow: 1, flexBasis: SERVINGS_FIELD_WIDTH * fontScale }}
        />
        <FormTextField
          control={control}
          name="source_url"
          label={t('recipes.editor.link')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.linkField}
        />
      </View>
      <FormTextField
        control={control}
        name="ingredients"
        label={t('recipes.editor.ingredients')}
        placeholder={t('recipes.editor.ingredientsPlaceholder')}
        hint={t('recipes.editor.ingredientsHint')}
        multiline
        inputStyle={styles.listInput}
      />
      <FormTextField
        control={control}
        name="steps"
        label={t('recipes.editor.steps')}
        hint={t('recipes.editor.stepsHint')}
        multiline
        inputStyle={styles.listInput}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  photo: { height: 140, borderRadius: radii.button },
  fieldRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  linkField: { flexGrow: 8, flexBasis: 200 },
  listInput: { minHeight: 180, lineHeight: 22 },
});
