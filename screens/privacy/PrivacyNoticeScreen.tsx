import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Emoji } from '../../components/Emoji';
import { ScrollBody } from '../../components/ScrollBody';
import { layout } from '../../constants/layout';
import { PRIVACY_NOTICE_SECTIONS } from '../../domain/accounts/privacyNotice';
import { useOpenPrivacyPage } from '../../hooks/usePrivacy';
import { Screen } from '../frame/Screen';

const SECTION_EMOJI = {
  account: '👤',
  household: '🏠',
  calendars: '📅',
  outsiders: '🌐',
  permissions: '📱',
  deletion: '🗑️',
};

export default function PrivacyNoticeScreen() {
  const { t } = useTranslation();
  const openPrivacyPage = useOpenPrivacyPage();
  return (
    <Screen emoji="📄" title={t('privacy.yourData')}>
      <ScrollBody>
        {PRIVACY_NOTICE_SECTIONS.map((section) => (
          <Card key={section}>
            <View style={layout.row}>
              <Emoji symbol={SECTION_EMOJI[section]} />
              <AppText role="heading" aria-level={2} variant="title" style={layout.fill}>
                {t(`privacy.notice.${section}.title`)}
              </AppText>
            </View>
            <AppText color="secondaryText">{t(`privacy.notice.${section}.text`)}</AppText>
          </Card>
        ))}
        <Button variant="link" icon="open-outline" label={t('privacy.notice.openPage')} onPress={openPrivacyPage} />
      </ScrollBody>
    </Screen>
  );
}
