import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';

export function MissingEvent() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <Sheet title={t('calendar.detail.title')} onClose={navigation.goBack}>
      <Notice message={t('calendar.detail.missing')} />
    </Sheet>
  );
}
