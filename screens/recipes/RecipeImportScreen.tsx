import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { useSlowCallOverlay } from '../../components/SlowCallOverlay';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { DomainError } from '../../domain/errors';
import { isAdult } from '../../domain/households/roles';
import type { RecipeFields } from '../../domain/recipes/schemas';
import { isLive } from '../../domain/sync/row';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useRecipeActions } from '../../hooks/useRecipeActions';
import { useRecipeImport } from '../../hooks/useRecipeImport';
import { useRows } from '../../hooks/useRows';
import { describeError } from '../../lib/format/errors';
import { RecipeForm } from './RecipeForm';
import { RecipeLinkForm } from './RecipeLinkForm';
import { RecipeNoticeSheet } from './RecipeNoticeSheet';

/** Asks for a link, then shows either its preview or, for a page that cannot be read, the manual form. */
export default function RecipeImportScreen({ route }: StaticScreenProps<{ url?: string }>) {
  const { navigate, goBack } = useNavigation();
  const { t } = useTranslation();
  const showToast = useShowToast();
  const member = useCurrentMember();
  const [recipeId] = useState(useServices().createId);
  const { createRecipe } = useRecipeActions();
  const { previewRequest, saveRequest } = useRecipeImport(() => navigate('Premium', { feature: 'recipeImports' }));
  const { data: preview, error: previewError } = previewRequest;
  const duplicate = useRows('recipes').find(
    (recipe) => recipe.source_url === preview?.source_url && recipe.id !== recipeId && isLive(recipe),
  );
  useSlowCallOverlay(saveRequest.isPending);

  async function savePreview(fields: RecipeFields, image: string | null): Promise<boolean> {
    try {
      await saveRequest.mutateAsync({ id: recipeId, fields, image });
    } catch {
      // The form shows `saveRequest.error`.
      return false;
    }
    showToast({ message: t('recipes.toasts.saved') });
    return true;
  }

  if (preview) {
    return (
      <RecipeForm
        title={t('recipes.import.previewTitle')}
        initialRecipe={preview}
        photoSource={preview.image ? { uri: `data:image/jpeg;base64,${preview.image}` } : undefined}
        saveError={saveRequest.error ? describeError(saveRequest.error) : undefined}
        onSave={(fields, isPhotoRemoved) => savePreview(fields, isPhotoRemoved ? null : preview.image)}
      >
        {duplicate && <Notice tone="warning" message={t('recipes.import.alreadySaved', { title: duplicate.title })} />}
      </RecipeForm>
    );
  }
  if (previewError instanceof DomainError && previewError.status === 422) {
    return (
      <RecipeForm
        title={t('recipes.import.failed')}
        initialRecipe={{ source_url: previewRequest.variables }}
        onSave={createRecipe}
      >
        <Notice tone="warning" message={describeError(previewError)} />
        <AppText color="secondaryText">{t('recipes.import.failedAdvice')}</AppText>
      </RecipeForm>
    );
  }
  if (!isAdult(member)) return <RecipeNoticeSheet message={t('recipes.adultsOnly')} />;
  return (
    <RecipeLinkForm
      initialUrl={route.params.url ?? ''}
      request={previewRequest}
      onSubmit={previewRequest.mutate}
      onClose={goBack}
    />
  );
}
