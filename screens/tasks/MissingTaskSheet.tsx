import { NoticeSheet } from '../frame/NoticeSheet';
import { useTranslation } from 'react-i18next';

export function MissingTaskSheet() {
  const { t } = useTranslation();
  return <NoticeSheet title={t('tasks.editor.viewTitle')} message={t('tasks.editor.missing')} />;
}
