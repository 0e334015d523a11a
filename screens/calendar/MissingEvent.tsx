import { NoticeSheet } from '../frame/NoticeSheet';
import { useTranslation } from 'react-i18next';

export function MissingEvent() {
  const { t } = useTranslation();
  return <NoticeSheet title={t('calendar.detail.title')} message={t('calendar.detail.missing')} />;
}
