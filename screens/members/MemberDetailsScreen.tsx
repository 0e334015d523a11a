import { StackActions, useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { canEditProfile, hasAccount } from '../../domain/households/roles';
import { useCurrentMember } from '../../hooks/useHousehold';
import { usePendingInvites } from '../../hooks/useInvites';
import { useRow } from '../../hooks/useRows';
import { MemberActions } from './MemberActions';
import { MemberSummary } from './MemberCard';

export default function MemberDetailsScreen({ route }: StaticScreenProps<{ memberId: string }>) {
  const { memberId } = route.params;
  const { navigate, dispatch, goBack } = useNavigation();
  const { t } = useTranslation();
  const currentMember = useCurrentMember();
  const member = useRow('members', memberId);
  const inviteId = usePendingInvites().find((invite) => invite.member_id === memberId)?.id;
  const shouldClose = useIsFocused() && !member;

  useEffect(() => {
    if (shouldClose) goBack();
  }, [shouldClose, goBack]);

  if (!member) return null;
  const canEdit = canEditProfile(currentMember, member);
  return (
    <Sheet title={t('members.details.title')} onClose={goBack}>
      <MemberSummary member={member} avatarSize={64} />
      <AppText color="secondaryText">
        {t(hasAccount(member) ? `members.roleHints.${member.role}` : 'members.details.noAccountHint')}
      </AppText>
      <ListGroup>
        <ListRow
          emoji="✅"
          title={t('members.details.openDay')}
          onPress={() => dispatch(StackActions.replace('MemberDay', { memberId }))}
        />
        {canEdit && (
          <ListRow
            emoji="🎨"
            title={t('members.details.edit')}
            onPress={() => navigate('MemberEditor', { memberId })}
          />
        )}
        {canEdit && !hasAccount(member) && (
          <ListRow
            emoji="📱"
            title={t('members.details.inviteToSignIn')}
            onPress={() => navigate('Invite', { memberId, inviteId })}
          />
        )}
      </ListGroup>
      <MemberActions member={member} />
    </Sheet>
  );
}
