import { uniq } from 'es-toolkit';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MultiChoiceField } from '../../components/ChoiceField';
import { buildMemberChoices } from '../../components/memberChoices';
import { SwitchRow } from '../../components/SwitchRow';
import { listComingTurns, MIN_ROTATION_SIZE } from '../../domain/tasks/rotation';
import { useMembers } from '../../hooks/useHousehold';
import type { TaskFormControl } from './taskFormValues';

/** Shown only for a repeat in a household of two or more. */
export function TurnFields({ control }: { control: TaskFormControl }) {
  const { t } = useTranslation();
  const members = useMembers();
  const [rule, assigneeId] = useWatch({ control, name: ['recurrence_rule', 'assignee_id'] });
  const {
    field: { value: memberIds, onChange: setMemberIds },
    fieldState,
  } = useController({ control, name: 'rotation_member_ids' });

  if (rule === null || members.length < MIN_ROTATION_SIZE) return null;
  const order = uniq([assigneeId, ...listComingTurns({ assignee_id: assigneeId, rotation_member_ids: memberIds })])
    .flatMap((memberId) => members.find(({ id }) => id === memberId)?.display_name ?? [])
    .join(' → ');
  return (
    <>
      <SwitchRow
        label={t('tasks.turns.label')}
        hint={t('tasks.turns.hint')}
        value={memberIds.length > 0}
        onChange={(isOn) => setMemberIds(isOn ? [assigneeId] : [])}
      />
      {memberIds.length > 0 && (
        <MultiChoiceField
          label={t('tasks.turns.members')}
          hint={memberIds.length < MIN_ROTATION_SIZE ? t('tasks.turns.pickMore') : t('tasks.turns.order', { order })}
          error={fieldState.error?.message}
          choices={buildMemberChoices(members)}
          value={memberIds}
          onChange={setMemberIds}
        />
      )}
    </>
  );
}
