import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';

export function MissingTaskSheet() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <Sheet title={t('tasks.editor.viewTitle')} onClose={navigation.goBack}>
      <Notice message={t('tasks.editor.missing')} />
    </Sheet>
  );
}
