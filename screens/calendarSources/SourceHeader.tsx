import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Tag } from '../../components/Tag';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { isSourceStale } from '../../domain/calendars/syncStatus';
import type { CalendarSource } from '../../domain/calendars/types';
import { useCurrentMember, useMembers } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { getSourceColor } from '../../lib/calendars/displayEntries';
import { describeLastSync, formatPeople } from '../../lib/calendars/formatEvents';
import { ColorMark } from '../calendar/ColorMark';

export interface SourceHeaderProps {
  name: string;
  /** Undefined for a device calendar whose toggles are both off. */
  source: CalendarSource | undefined;
  caption?: string;
  /** Replaces the warning that the source's own state calls for. */
  problem?: string;
}

/** A calendar's name, who sees what of it, when it last synced and what is wrong with it. */
export function SourceHeader({ name, source, caption, problem }: SourceHeaderProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const currentMember = useCurrentMember();
  const members = useMembers();
  const now = useNow();
  const status = source?.shared ? describeLastSync(source, now) : t('calendar.sources.private');

  function describeProblem() {
    if (source?.last_error) return t(`calendar.syncErrors.${source.last_error}`);
    if (!source || !isSourceStale(source, now)) return undefined;
    return t(source.provider === 'device' ? 'calendar.sources.staleDevice' : 'calendar.sources.stale');
  }
  const warning = problem ?? describeProblem();

  return (
    <>
      <View style={styles.header}>
        <ColorMark color={source ? getSourceColor(source, members) : currentMember.color} size={14} />
        <View style={layout.fill}>
          <AppText variant="title">{name}</AppText>
          <AppText variant="caption" color="secondaryText">
            {caption ? `${caption} · ${status}` : status}
          </AppText>
        </View>
        {source && (
          <IconButton
            icon="options-outline"
            label={t('calendar.sources.optionsFor', { name })}
            onPress={() => navigation.navigate('CalendarOptions', { sourceId: source.id })}
          />
        )}
      </View>
      {source?.shared && (
        <View style={layout.wrappingRow}>
          <Tag icon="people-outline" label={formatPeople(members.filter(({ id }) => source.member_ids.includes(id)))} />
          <Tag
            icon={source.busy_only ? 'eye-off-outline' : 'eye-outline'}
            label={t(source.busy_only ? 'calendar.sources.busyOnly' : 'calendar.sources.fullDetails')}
          />
        </View>
      )}
      {warning !== undefined && <Notice tone="warning" message={warning} />}
    </>
  );
}

const styles = StyleSheet.create({ header: { ...layout.row, gap: spacing.md } });
