import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import type { CalendarViewProps } from './viewProps';

export function EmptyDayRow({ date, onCreate }: Pick<CalendarViewProps, 'onCreate'> & { date: string }) {
  const { t } = useTranslation();
  return (
    <ListRow
      emoji="🌤️"
      title={t('calendar.emptyDay.title')}
      subtitle={onCreate && t('calendar.emptyDay.action')}
      onPress={onCreate && (() => onCreate(date))}
    />
  );
}
