import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Emoji } from '../../components/Emoji';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import type { InboxEntry } from '../../domain/reminders/inbox';
import { useMemberProfile } from '../../hooks/useHousehold';
import { formatDayAndTime } from '../../lib/format/dates';
import { buildNoticeNotification } from '../../lib/reminders/reminderNotification';

const KIND_EMOJIS = { notice: '👋', assigned: '📥', turn: '🔁', reminder: '⏰', completed: '🎉' };

export function InboxRow({ entry, isNew, now }: { entry: InboxEntry; isNew: boolean; now: string }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isNotice = entry.kind === 'notice';
  const { display_name: name } = useMemberProfile(isNotice ? entry.notice.recipient_id : entry.memberId);
  const { title, body } = isNotice
    ? buildNoticeNotification(entry.notice)
    : { title: entry.task.title, body: t(`reminders.inbox.kinds.${entry.kind}`, { name }) };

  function openEntry() {
    if (isNotice) navigation.navigate('Tabs', { screen: 'Tasks' }, { pop: true });
    else navigation.navigate(entry.kind === 'completed' ? 'TaskHistory' : 'TaskEditor', { taskId: entry.task.id });
  }

  return (
    <Touchable onPress={openEntry} style={styles.row}>
      <Card style={styles.card}>
        <Emoji symbol={KIND_EMOJIS[entry.kind]} size={24} />
        <View style={layout.fill}>
          <AppText variant="rowTitle" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption">{body}</AppText>
          <View style={styles.footer}>
            <AppText variant="caption" color="secondaryText">
              {formatDayAndTime(entry.at, now)}
            </AppText>
            {isNew && <Tag tone="accent" label={t('reminders.inbox.new')} />}
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.sm },
  footer: { ...layout.wrappingRow, justifyContent: 'space-between' },
  card: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: spacing.md },
});
