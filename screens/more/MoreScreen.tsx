import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/ScrollBody';
import { isAdult, isOwner } from '../../domain/households/roles';
import { useCurrentMember } from '../../hooks/useHousehold';
import { usePreferences } from '../../hooks/usePreferences';
import { Screen } from '../frame/Screen';
import { SubscriptionRow } from '../plan/SubscriptionRow';
import { SignOutRow } from './SignOutRow';

export default function MoreScreen() {
  const { navigate } = useNavigation();
  const { t } = useTranslation();
  const member = useCurrentMember();
  const { language, appearance } = usePreferences();
  return (
    <Screen emoji="⚙️" title={t('more.title')}>
      <ScrollBody>
        <ListGroup title={t('more.household')}>
          <ListRow emoji="👥" title={t('members.title')} onPress={() => navigate('Members')} />
          <ListRow emoji="🔧" title={t('maintenance.title')} onPress={() => navigate('Maintenance')} />
          <ListRow emoji="📊" title={t('tasks.activity.title')} onPress={() => navigate('Activity')} />
          {isAdult(member) && (
            <ListRow emoji="🗓️" title={t('calendar.sources.title')} onPress={() => navigate('CalendarSources')} />
          )}
          <ListRow emoji="💳" title={t('cards.title')} onPress={() => navigate('Cards')} />
          <ListRow emoji="🧭" title={t('shopping.aisleOrder.title')} onPress={() => navigate('AisleOrder')} />
          {isAdult(member) && (
            <ListRow emoji="🏠" title={t('members.household.title')} onPress={() => navigate('HouseholdSettings')} />
          )}
        </ListGroup>
        <ListGroup title={t('more.settings')}>
          <ListRow emoji="🔔" title={t('reminders.settings.title')} onPress={() => navigate('NotificationSettings')} />
          <ListRow
            emoji="🌐"
            title={t('more.language.title')}
            subtitle={t(`more.language.choices.${language}`)}
            onPress={() => navigate('Language')}
          />
          <ListRow
            emoji="🌓"
            title={t('more.appearance.title')}
            subtitle={t(`more.appearance.choices.${appearance}`)}
            onPress={() => navigate('Appearance')}
          />
        </ListGroup>
        <ListGroup title={t('more.account')}>
          {isOwner(member) && <SubscriptionRow />}
          <ListRow emoji="🔒" title={t('privacy.title')} onPress={() => navigate('Privacy')} />
          <SignOutRow />
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}
