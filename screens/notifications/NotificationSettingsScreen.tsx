import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../contexts/ServicesContext';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Screen } from '../frame/Screen';

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { push_enabled: isPushEnabled } = useCurrentMember();
  const { permission, setPushEnabled } = useNotificationPermission();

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
        </Card>
        {permission === 'denied' && (
          <Notice
            tone="warning"
            message={t('reminders.settings.denied')}
            action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
          />
        )}
        <Notice message={t('reminders.settings.onlyAssignee')} />
      </ScrollBody>
    </Screen>
  );
}
