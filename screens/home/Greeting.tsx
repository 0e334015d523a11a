import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MAX_BAR_FONT_SCALE, spacing } from '../../constants/theme';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { formatWithPattern } from '../../lib/format/dates';

function getPartOfDay(now: string) {
  const hour = new Date(now).getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

/** Home's heading. It scrolls with the content, which leaves more room than a title band. */
export function Greeting() {
  const { t } = useTranslation();
  const { display_name: name } = useCurrentMember();
  const now = useNow();
  const greeting = t(`home.greeting.${getPartOfDay(now)}`, { name });

  return (
    <View style={styles.greeting}>
      <AppText variant="eyebrow" color="accent">
        {formatWithPattern(now, t('common.formats.longDay'))}
      </AppText>
      <AppText
        role="heading"
        aria-level={1}
        aria-label={`${t('home.title')}. ${greeting}`}
        variant="greeting"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {greeting}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ greeting: { gap: 2, paddingHorizontal: spacing.xs } });
