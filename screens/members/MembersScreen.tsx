import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/ScrollBody';
import { Tag } from '../../components/Tag';
import { getInviteStatus } from '../../domain/households/invites';
import { isAdult } from '../../domain/households/roles';
import { useCurrentMember, useHousehold, useMembers } from '../../hooks/useHousehold';
import { useNow } from '../../hooks/useNow';
import { useRows } from '../../hooks/useRows';
import { formatDay } from '../../lib/format/dates';
import { Screen } from '../frame/Screen';

export default function MembersScreen() {
  const { navigate } = useNavigation();
  const { t } = useTranslation();
  const household = useHousehold();
  const currentMember = useCurrentMember();
  const members = useMembers();
  const now = useNow();
  const pendingInvites = sortBy(useRows('invites'), ['expires_at']).filter(
    (invite) => getInviteStatus(invite, now) === 'pending',
  );

  return (
    <Screen emoji="👥" title={t('members.title')}>
      <ScrollBody>
        <ListGroup title={household.name}>
          {members.map((member) => (
            <ListRow
              key={member.id}
              leading={<Avatar member={member} size={44} />}
              title={member.display_name}
              subtitle={t(`members.roles.${member.role}`)}
              trailing={member.id === currentMember.id && <Tag tone="accent" label={t('members.you')} />}
            />
          ))}
        </ListGroup>
        {isAdult(currentMember) && (
          <Button icon="person-add" label={t('members.invite.title')} onPress={() => navigate('Invite', {})} />
        )}
        {pendingInvites.length > 0 && (
          <ListGroup title={t('members.pendingInvites')}>
            {pendingInvites.map((invite) => (
              <ListRow
                key={invite.id}
                emoji="✉️"
                title={invite.code}
                subtitle={t('members.inviteSummary', {
                  role: t(`members.roles.${invite.role}`),
                  day: formatDay(invite.expires_at, now),
                })}
                onPress={() => navigate('Invite', { inviteId: invite.id })}
              />
            ))}
          </ListGroup>
        )}
      </ScrollBody>
    </Screen>
  );
}
