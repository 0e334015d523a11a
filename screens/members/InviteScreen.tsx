import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/ChoiceField';
import { RequestStatus } from '../../components/RequestStatus';
import { Sheet } from '../../components/Sheet';
import type { InviteRole } from '../../domain/households/types';
import { useCreateInvite } from '../../hooks/useInvites';
import { useRow } from '../../hooks/useRows';
import { InviteDetails } from './InviteDetails';

const ROLES: InviteRole[] = ['adult', 'child'];

/** Shows the invite `inviteId`, or creates one. With `memberId`, the invite gives that child an account. */
export default function InviteScreen({ route }: StaticScreenProps<{ inviteId?: string; memberId?: string }>) {
  const { inviteId, memberId } = route.params;
  const navigation = useNavigation();
  const { t } = useTranslation();
  const childName = useRow('members', memberId)?.display_name;
  const [role, setRole] = useState<InviteRole>(memberId ? 'child' : 'adult');
  const request = useCreateInvite();
  const invite = useRow('invites', inviteId ?? request.data?.id) ?? request.data;
  const createInvite = () => request.mutate({ role, member_id: memberId ?? null });

  return (
    <Sheet
      title={childName ? t('members.invite.titleForMember', { name: childName }) : t('members.invite.title')}
      onClose={navigation.goBack}
    >
      {invite ? (
        <InviteDetails invite={invite} />
      ) : (
        <>
          {childName ? (
            <AppText>{t('members.invite.memberHint', { name: childName })}</AppText>
          ) : (
            <ChoiceField
              label={t('members.invite.role')}
              hint={t(`members.roleHints.${role}`)}
              choices={ROLES.map((value) => ({ value, label: t(`members.roles.${value}`) }))}
              value={role}
              onChange={setRole}
            />
          )}
          <RequestStatus request={request} onRetry={createInvite} />
          <Button label={t('members.invite.create')} isBusy={request.isPending} onPress={createInvite} />
        </>
      )}
    </Sheet>
  );
}
