import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeading } from '../../components/SectionHeading';
import { layout } from '../../constants/layout';
import { MAX_MEMBER_COUNT } from '../../domain/households/members';
import { isAdult } from '../../domain/households/roles';
import type { Invite } from '../../domain/households/types';
import { useCurrentMember, useHousehold, useMembers } from '../../hooks/useHousehold';
import { usePendingInvites } from '../../hooks/useInvites';
import { useNow } from '../../hooks/useNow';
import { useRow } from '../../hooks/useRows';
import { formatDayInSentence } from '../../lib/format/dates';
import { describeErrorCode } from '../../lib/format/errors';
import { Screen } from '../frame/Screen';
import { MemberCard } from './MemberCard';

function PendingInviteRow({ invite }: { invite: Invite }) {
  const { navigate } = useNavigation();
  const { t } = useTranslation();
  const now = useNow();
  const invitee = useRow('members', invite.member_id ?? undefined)?.display_name ?? t(`members.roles.${invite.role}`);
  return (
    <ListRow
      emoji="✉️"
      title={invite.code}
      subtitle={t('members.inviteSummary', { invitee, day: formatDayInSentence(invite.expires_at, now) })}
      onPress={() => navigate('Invite', { inviteId: invite.id })}
    />
  );
}

function AddMemberButtons({ isFull }: { isFull: boolean }) {
  const { navigate } = useNavigation();
  const { t } = useTranslation();
  if (isFull) return <Notice message={describeErrorCode('household_full')} />;
  return (
    <View style={layout.column}>
      <Button icon="person-add" label={t('members.invite.title')} onPress={() => navigate('Invite', {})} />
      <Button variant="tinted" label={t('members.editor.addChild')} onPress={() => navigate('MemberEditor', {})} />
    </View>
  );
}

export default function MembersScreen() {
  const { navigate } = useNavigation();
  const { t } = useTranslation();
  const household = useHousehold();
  const currentMember = useCurrentMember();
  const members = useMembers();
  const pendingInvites = usePendingInvites();

  return (
    <Screen emoji="👥" title={t('members.title')}>
      <ScrollBody>
        <View style={layout.column}>
          <SectionHeading title={household.name} />
          {members.map((member) => (
            <MemberCard
              key={member.id}
              member={member}
              onPress={() => navigate('MemberDetails', { memberId: member.id })}
            />
          ))}
        </View>
        {isAdult(currentMember) && <AddMemberButtons isFull={members.length >= MAX_MEMBER_COUNT} />}
        {pendingInvites.length > 0 && (
          <ListGroup title={t('members.pendingInvites')}>
            {pendingInvites.map((invite) => (
              <PendingInviteRow key={invite.id} invite={invite} />
            ))}
          </ListGroup>
        )}
      </ScrollBody>
    </Screen>
  );
}
