import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useInbox } from '../../hooks/useInbox';

export function InboxButton() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const count = useInbox().unreadIds.size;
  return (
    <IconButton
      icon="notifications-outline"
      color="onBrand"
      label={count > 0 ? t('reminders.inbox.withCount', { count }) : t('reminders.inbox.title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Inbox', undefined, { pop: true })}
    />
  );
}
