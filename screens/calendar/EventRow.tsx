import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import type { DisplayEntry } from '../../lib/calendars/displayEntries';
import { describeEntry, formatEntryTitle, formatEventTimes, formatTimesOnDate } from '../../lib/calendars/formatEvents';
import { ColorMark } from './ColorMark';

const MAX_AVATAR_COUNT = 3;

interface EventRowProps {
  entry: DisplayEntry;
  now: string;
  /** The day that the row is listed under. Without one, the row names its own day. */
  date?: string;
}

export function EventRow({ entry, now, date }: EventRowProps) {
  const navigation = useNavigation();
  const hiddenMemberCount = entry.members.length - MAX_AVATAR_COUNT;
  return (
    <Touchable
      aria-label={describeEntry(entry, now)}
      onPress={() => navigation.navigate('EventDetail', { entryKey: entry.key })}
      style={styles.row}
    >
      <ColorMark color={entry.color} style={styles.strip} />
      <View style={layout.fill}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {formatEntryTitle(entry)}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="secondaryText" style={layout.shrink}>
            {date ? formatTimesOnDate(entry, date) : formatEventTimes(entry, now)}
          </AppText>
          {entry.event.recurrence_rule !== null && <Icon name="repeat" size={14} color="secondaryText" />}
        </View>
      </View>
      <View style={styles.avatars}>
        {entry.members.slice(0, MAX_AVATAR_COUNT).map((member) => (
          <View key={member.id} style={styles.avatar}>
            <Avatar member={member} size={28} />
          </View>
        ))}
        {hiddenMemberCount > 0 && <AppText variant="tag" color="secondaryText">{` +${hiddenMemberCount}`}</AppText>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.md, padding: spacing.md },
  strip: { width: 4, alignSelf: 'stretch' },
  details: { ...layout.row, gap: spacing.xs, marginTop: 2 },
  avatars: { flexDirection: 'row', alignItems: 'center' },
  avatar: { marginLeft: -6 },
});
