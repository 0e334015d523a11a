import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Emoji } from '../../components/Emoji';
import { layout } from '../../constants/layout';
import type { Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { hasAnsweredFallbackQuestion } from '../../domain/reminders/delivery';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useReminderSettings } from '../../hooks/useReminderSettings';

/** The one-time question. Either answer goes on to the system's permission prompt. */
export function ReminderQuestionCard() {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const member = useCurrentMember();
  const { requestPermission, saveSettings, fallbackChannel } = useReminderSettings();

  async function saveAnswer(isFallbackEnabled: boolean) {
    await saveSettings({ reminder_fallback: isFallbackEnabled });
    await requestPermission();
  }

  if (hasAnsweredFallbackQuestion(member) || !member.push_enabled) return null;
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <Emoji symbol="🔔" />
        <AppText role="heading" aria-level={2} variant="title" style={layout.fill}>
          {t('reminders.question.title')}
        </AppText>
      </View>
      <AppText>{t(`reminders.question.message.${fallbackChannel}`)}</AppText>
      <View style={layout.wrappingRow}>
        <Button
          label={t(`reminders.question.accept.${fallbackChannel}`)}
          onPress={() => saveAnswer(true)}
          style={layout.grow}
        />
        <Button
          variant="outlined"
          label={t('reminders.question.decline')}
          onPress={() => saveAnswer(false)}
          style={layout.grow}
        />
      </View>
    </Card>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    card: { borderColor: colors.heroBorder, backgroundColor: colors.panelFill },
  });
}
