import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RequestStatus } from '../../components/RequestStatus';
import { useConfirm } from '../../contexts/DialogContext';
import { listMemberActions, type MemberAction } from '../../domain/households/roles';
import type { Member } from '../../domain/households/types';
import { useCurrentMember, useHousehold } from '../../hooks/useHousehold';
import { useMemberAction } from '../../hooks/useMemberAction';

const ROW_STYLES: Record<MemberAction, { emoji: string; isDanger: boolean }> = {
  promote: { emoji: '🧑', isDanger: false },
  demote: { emoji: '🧒', isDanger: false },
  transfer: { emoji: '🔑', isDanger: false },
  remove: { emoji: '🚪', isDanger: true },
  removeChild: { emoji: '🚪', isDanger: true },
  leave: { emoji: '🚪', isDanger: true },
};

/** The changes of role and membership that the signed-in member may make to `member`. Each asks first. */
export function MemberActions({ member }: { member: Member }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const household = useHousehold();
  const actions = listMemberActions(useCurrentMember(), member);
  const request = useMemberAction(member);

  async function confirmAndRun(action: MemberAction) {
    if (request.isPending) return;
    const isConfirmed = await confirm({
      title: t(`members.actions.${action}.title`, { name: member.display_name, household: household.name }),
      message: t(`members.actions.${action}.message`),
      confirmLabel: t(`members.actions.${action}.confirm`),
      isDestructive: ROW_STYLES[action].isDanger,
    });
    if (isConfirmed) request.mutate(action);
  }

  if (actions.length === 0) return null;
  return (
    <>
      <RequestStatus request={request} onRetry={() => request.variables && request.mutate(request.variables)} />
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action}
            {...ROW_STYLES[action]}
            title={t(`members.actions.${action}.label`)}
            onPress={() => void confirmAndRun(action)}
          />
        ))}
      </ListGroup>
    </>
  );
}
