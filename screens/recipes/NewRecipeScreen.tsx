import { StackActions, useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useRemainingImportCount } from '../../hooks/useRecipeImport';

function describeRemainingImports(count: number, t: TFunction): string {
  if (count === Infinity) return t('recipes.add.importsUnlimited');
  return count === 0 ? t('recipes.add.importsSpent') : t('recipes.add.importsLeft', { count });
}

export default function NewRecipeScreen() {
  const { dispatch, goBack } = useNavigation();
  const { t } = useTranslation();
  const remainingCount = useRemainingImportCount();
  const importAction =
    remainingCount > 0
      ? StackActions.replace('RecipeImport', {})
      : StackActions.replace('Premium', { feature: 'recipeImports' });

  return (
    <Sheet title={t('recipes.add.title')} onClose={goBack}>
      <ListGroup>
        <ListRow
          emoji="🔗"
          title={t('recipes.add.import')}
          subtitle={describeRemainingImports(remainingCount, t)}
          onPress={() => dispatch(importAction)}
        />
        <ListRow
          emoji="✏️"
          title={t('recipes.add.manual')}
          subtitle={t('recipes.add.manualHint')}
          onPress={() => dispatch(StackActions.replace('RecipeEditor', {}))}
        />
      </ListGroup>
    </Sheet>
  );
}
