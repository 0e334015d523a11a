import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../constants/layout';
import { useInbox } from '../../hooks/useInbox';
import { useNow } from '../../hooks/useNow';
import { Screen } from '../frame/Screen';
import { InboxRow } from './InboxRow';

export default function InboxScreen() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { t } = useTranslation();
  const { entries, unreadIds, markAllRead } = useInbox();
  const now = useNow();
  // Opening the inbox clears the badge, and entries keep their "New" tag until it closes.
  const [earlierIds] = useState(() => new Set(entries.map(({ id }) => id).filter((id) => !unreadIds.has(id))));

  useEffect(() => {
    if (isFocused && unreadIds.size > 0) markAllRead();
  }, [isFocused, unreadIds, markAllRead]);

  return (
    <Screen
      emoji="📬"
      title={t('reminders.inbox.title')}
      action={
        <IconButton
          icon="settings-outline"
          label={t('reminders.inbox.settings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <FlashList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <InboxRow entry={item} isNew={!earlierIds.has(item.id)} now={now} />}
        ListEmptyComponent={
          <EmptyState emoji="📭" title={t('reminders.inbox.emptyTitle')} message={t('reminders.inbox.emptyMessage')} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={layout.listContent}
      />
    </Screen>
  );
}
