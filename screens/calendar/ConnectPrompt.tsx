import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useRows } from '../../hooks/useRows';

/** Points to Calendar sources until the household shares its first calendar. */
export function ConnectPrompt({ style }: { style: StyleProp<ViewStyle> }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  if (useRows('calendar_sources').some((source) => source.shared)) return null;
  return (
    <Card isFlush style={style}>
      <ListRow
        emoji="🔗"
        title={t('calendar.connectPrompt.title')}
        subtitle={t('calendar.connectPrompt.message')}
        onPress={() => navigation.navigate('CalendarSources')}
      />
    </Card>
  );
}
