import { NoticeSheet } from '../frame/NoticeSheet';
import { useTranslation } from 'react-i18next';

/** Takes the place of a form that cannot be opened. */
export function RecipeNoticeSheet({ message }: { message: string }) {
  const { t } = useTranslation();
  return <NoticeSheet title={t('recipes.detail.title')} message={message} />;
}
