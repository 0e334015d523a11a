import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/ChoiceField';
import { RequestStatus } from '../../components/RequestStatus';
import { Sheet } from '../../components/Sheet';
import type { InviteRole } from '../../domain/households/types';
import { useCreateInvite } from '../../hooks/useCreateInvite';
import { useRow } from '../../hooks/useRows';
import { InviteDetails } from './InviteDetails';

const ROLES: InviteRole[] = ['adult', 'child'];

export default function InviteScreen({ route }: StaticScreenProps<{ inviteId?: string }>) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [role, setRole] = useState<InviteRole>('adult');
  const request = useCreateInvite();
  const invite = useRow('invites', route.params.inviteId) ?? request.data;
  const createInvite = () => request.mutate(role);

  return (
    <Sheet title={t('members.invite.title')} onClose={navigation.goBack}>
      {invite ? (
        <InviteDetails invite={invite} />
      ) : (
        <>
          <ChoiceField
            label={t('members.invite.role')}
            hint={t(`members.roleHints.${role}`)}
            choices={ROLES.map((value) => ({ value, label: t(`members.roles.${value}`) }))}
            value={role}
            onChange={setRole}
          />
          <RequestStatus request={request} onRetry={createInvite} />
          <Button label={t('members.invite.create')} isBusy={request.isPending} onPress={createInvite} />
        </>
      )}
    </Sheet>
  );
}
