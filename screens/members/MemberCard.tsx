import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { useHouseholdSession } from '../../contexts/HouseholdContext';
import { hasAccount } from '../../domain/households/roles';
import type { Member } from '../../domain/households/types';

const ROLE_TAGS = {
  owner: { tone: 'warning', icon: 'key' },
  adult: { tone: 'accent', icon: 'person' },
  child: { tone: 'success', icon: 'happy' },
} as const;

export function MemberSummary({ member, avatarSize }: { member: Member; avatarSize: number }) {
  const { t } = useTranslation();
  const { memberId } = useHouseholdSession();
  return (
    <View style={styles.summary}>
      <Avatar member={member} size={avatarSize} />
      <View style={styles.text}>
        <AppText variant="title">{member.display_name}</AppText>
        <View style={styles.tags}>
          <Tag {...ROLE_TAGS[member.role]} label={t(`members.roles.${member.role}`)} />
          {member.id === memberId && <Tag label={t('members.you')} />}
          {!hasAccount(member) && <Tag label={t('members.noAccount')} />}
        </View>
      </View>
    </View>
  );
}

export function MemberCard({ member, onPress }: { member: Member; onPress(): void }) {
  return (
    <Card isFlush>
      <Touchable onPress={() => onPress()} style={styles.card}>
        <View style={layout.fill}>
          <MemberSummary member={member} avatarSize={48} />
        </View>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.row, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  summary: { ...layout.row, gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  tags: { ...layout.wrappingRow, gap: 6 },
});
