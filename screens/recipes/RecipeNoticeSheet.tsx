import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';

/** Takes the place of a form that cannot be opened. */
export function RecipeNoticeSheet({ message }: { message: string }) {
  const { goBack } = useNavigation();
  const { t } = useTranslation();
  return (
    <Sheet title={t('recipes.detail.title')} onClose={goBack}>
      <Notice message={message} />
    </Sheet>
  );
}
