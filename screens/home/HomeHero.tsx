import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { layout } from '../../constants/layout';
import { radii, spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { useCurrentMember, useMembers } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { formatWithPattern } from '../../lib/format/dates';

function getPartOfDay(now: string) {
  const hour = new Date(now).getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHero() {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const currentMember = useCurrentMember();
  const members = useMembers();
  const now = useNow();

  return (
    <Card style={styles.hero}>
      <View style={styles.greeting}>
        <AppText variant="eyebrow" color="accent">
          {formatWithPattern(now, t('common.formats.longDay'))}
        </AppText>
        <AppText variant="greeting">
          {t(`home.greeting.${getPartOfDay(now)}`, { name: currentMember.display_name })}
        </AppText>
      </View>
      <View style={layout.wrappingRow}>
        {members.map((member) => (
          <View key={member.id} style={styles.member}>
            <Avatar member={member} size={44} />
            <AppText variant="tag" color="secondaryText" numberOfLines={1}>
              {member.display_name}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    hero: { borderRadius: radii.hero, borderColor: colors.heroBorder, backgroundColor: colors.heroFill },
    greeting: { gap: spacing.xs },
    member: { width: 56, alignItems: 'center', gap: spacing.xs },
  });
}
