import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { isSourceStale } from '../../domain/calendars/syncStatus';
import { useRows } from '../../hooks/useRows';

/** Opens Calendar sources. Its badge counts the calendars that are stale or whose account needs reconnecting. */
export function SourcesButton({ now }: { now: string }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const brokenAccounts = useRows('google_accounts').filter((account) => account.needs_reconnect);
  const count = useRows('calendar_sources').filter((source) => {
    const isDisconnected = brokenAccounts.some(({ id }) => id === source.google_account_id);
    return isSourceStale(source, now) || (isDisconnected && (source.shared || source.write_target));
  }).length;

  return (
    <IconButton
      icon="layers-outline"
      label={count > 0 ? t('calendar.sources.titleWithProblems', { count }) : t('calendar.sources.title')}
      badgeCount={count}
      onPress={() => navigation.navigate('CalendarSources')}
    />
  );
}
