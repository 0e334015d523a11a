import type { Member } from '../domain/households/types';
import { Avatar } from './Avatar';
import type { Choice } from './ChoiceField';

export function buildMemberChoices(members: Member[]): Choice<string>[] {
  return members.map((member) => ({
    value: member.id,
    label: member.display_name,
    leading: <Avatar member={member} size={26} />,
  }));
}
