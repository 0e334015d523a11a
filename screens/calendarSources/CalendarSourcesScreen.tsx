import { useNavigation } from '@react-navigation/native';
import { partition, sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RequestStatus } from '../../components/RequestStatus';
import { ScrollBody } from '../../components/ScrollBody';
import type { CalendarSource } from '../../domain/calendars/types';
import { isAdult } from '../../domain/households/roles';
import { useConnectGoogle } from '../../hooks/useCalendarConnections';
import { useCalendarSources } from '../../hooks/useCalendarRows';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useCurrentMember, useMemberProfile } from '../../hooks/useHousehold';
import { useRows } from '../../hooks/useRows';
import { Screen } from '../frame/Screen';
import { DeviceSections } from './DeviceSections';
import { GoogleAccountSection } from './GoogleAccountSection';
import { SourceCard } from './SourceCard';
import { SourceHeader } from './SourceHeader';
import { SourceSection } from './SourceSection';

function SharedSourceCard({ source }: { source: CalendarSource }) {
  const { t } = useTranslation();
  const { display_name: name } = useMemberProfile(source.member_id);
  return (
    <Card role="group" aria-label={source.name}>
      <SourceHeader name={source.name} source={source} caption={t('calendar.sources.sharedBy', { name })} />
    </Card>
  );
}

function SourceList({ memberId }: { memberId: string }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const capabilities = useCapabilities();
  const accounts = useRows('google_accounts');
  const { connectGoogle, consentRequest } = useConnectGoogle();
  const [ownSources, otherSources] = partition(useCalendarSources(), (source) => source.member_id === memberId);
  const addAccount = () => void connectGoogle({});

  return (
    <ScrollBody>
      <Notice message={t('calendar.sources.intro')} />
      <DeviceSections sources={ownSources.filter((source) => source.provider === 'device')} />
      {sortBy(accounts, ['email']).map((account) => (
        <GoogleAccountSection
          key={account.id}
          account={account}
          sources={ownSources.filter((source) => source.google_account_id === account.id)}
        />
      ))}
      <SourceSection title={t('calendar.feed.sectionTitle')}>
        {ownSources
          .filter((source) => source.provider === 'feed')
          .map((source) => (
            <SourceCard key={source.id} name={source.name} source={source} />
          ))}
      </SourceSection>
      <ListGroup title={t('calendar.sources.addMore')}>
        {capabilities.google_calendar && (
          <ListRow
            emoji="🌐"
            title={t('calendar.google.connect')}
            subtitle={t('calendar.google.connectHint')}
            onPress={addAccount}
          />
        )}
        <ListRow
          emoji="🔗"
          title={t('calendar.feed.add')}
          subtitle={t('calendar.feed.addHint')}
          onPress={() => navigation.navigate('AddCalendarLink')}
        />
      </ListGroup>
      <RequestStatus request={consentRequest} onRetry={addAccount} />
      <SourceSection title={t('calendar.sources.others')}>
        {otherSources.map((source) => (
          <SharedSourceCard key={source.id} source={source} />
        ))}
      </SourceSection>
    </ScrollBody>
  );
}

export default function CalendarSourcesScreen() {
  const { t } = useTranslation();
  const member = useCurrentMember();
  return (
    <Screen emoji="🗓️" title={t('calendar.sources.title')}>
      {isAdult(member) ? (
        <SourceList memberId={member.id} />
      ) : (
        <EmptyState
          emoji="🔒"
          title={t('calendar.sources.adultsOnly')}
          message={t('calendar.sources.adultsOnlyHint')}
        />
      )}
    </Screen>
  );
}
