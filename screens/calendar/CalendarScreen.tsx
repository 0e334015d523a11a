import { useTranslation } from 'react-i18next';

import { Screen } from '../frame/Screen';

export default function CalendarScreen() {
  const { t } = useTranslation();
  return <Screen emoji="📅" title={t('calendar.title')} />;
}
