import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { SwitchRow } from '../../components/SwitchRow';
import { Tag } from '../../components/Tag';
import { layout } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { PermissionNotice } from '../frame/PermissionNotice';
import { Screen } from '../frame/Screen';

const PERMISSION_TAGS = {
  granted: { icon: 'checkmark-circle', tone: 'success' },
  denied: { icon: 'close-circle', tone: 'danger' },
  undetermined: { icon: 'help-circle', tone: 'warning' },
} as const;

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { push_enabled: isPushEnabled, reminder_fallback: isFallbackEnabled } = useCurrentMember();
  const { permission, requestPermission, saveSettings, fallbackChannel } = useReminderSettings();

  async function setPushEnabled(isEnabled: boolean) {
    if (!isEnabled || (await requestPermission())) await saveSettings({ push_enabled: isEnabled });
  }

  function sendTestNotification() {
    return notifications.schedule({
      id: 'test',
      title: t('reminders.settings.testTitle'),
      body: t('reminders.settings.testBody'),
      at: new Date().toISOString(),
    });
  }

  return (
    <Screen emoji="🔔" title={t('reminders.settings.title')}>
      <ScrollBody>
        <Card>
          <SwitchRow
            label={t('reminders.settings.push')}
            hint={t(isPushEnabled ? 'reminders.settings.pushOn' : 'reminders.settings.pushOff')}
            value={isPushEnabled}
            onChange={setPushEnabled}
          />
          {isPushEnabled && (
            <SwitchRow
              label={t(`reminders.fallback.${fallbackChannel}`)}
              hint={t('reminders.fallback.hint')}
              value={isFallbackEnabled}
              onChange={(isEnabled) => saveSettings({ reminder_fallback: isEnabled })}
            />
          )}
        </Card>
        {permission && (
          <Card>
            <View style={styles.permission}>
              <AppText variant="rowTitle">{t('reminders.settings.permission')}</AppText>
              <Tag {...PERMISSION_TAGS[permission]} label={t(`reminders.settings.permissionStates.${permission}`)} />
            </View>
            {permission === 'granted' && (
              <Button variant="tinted" label={t('reminders.settings.sendTest')} onPress={sendTestNotification} />
            )}
            {permission === 'undetermined' && (
              <Button label={t('reminders.settings.allow')} onPress={() => setPushEnabled(true)} />
            )}
            {permission === 'denied' && <PermissionNotice message={t('reminders.settings.denied')} />}
          </Card>
        )}
        <Notice message={t('reminders.settings.onlyAssignee')} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ permission: { ...layout.wrappingRow, justifyContent: 'space-between' } });
