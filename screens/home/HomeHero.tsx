import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { radii, spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { useCurrentMember, useMembers } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { useTasks } from '../../hooks/useTasks';
import { formatWithPattern } from '../../lib/format/dates';
import { HeroMember } from './HeroMember';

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
  const tasks = useTasks();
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
      <View style={styles.members}>
        {members.map((member) => (
          <HeroMember key={member.id} member={member} tasks={tasks} />
        ))}
      </View>
    </Card>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    hero: { borderRadius: radii.hero, borderColor: colors.heroBorder, backgroundColor: colors.heroFill },
    greeting: { gap: spacing.xs },
    members: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: spacing.sm },
  });
}
