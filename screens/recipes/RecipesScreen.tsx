import { useTranslation } from 'react-i18next';

import { Screen } from '../frame/Screen';

export default function RecipesScreen() {
  const { t } = useTranslation();
  return <Screen emoji="🍽️" title={t('recipes.title')} />;
}
