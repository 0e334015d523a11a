import { useTranslation } from 'react-i18next';

import { MultiChoiceField } from '../../components/ChoiceField';
import { ColorField } from '../../components/ColorField';
import { buildMemberChoices } from '../../components/memberChoices';
import type { CalendarEvent } from '../../domain/calendars/types';
import { useMembers } from '../../hooks/useHousehold';

type PeopleAndColor = Pick<CalendarEvent, 'member_ids' | 'color'>;

interface PeopleAndColorFieldsProps {
  subject: 'event' | 'source';
  value: PeopleAndColor;
  onChange(changes: Partial<PeopleAndColor>): void;
}

export function PeopleAndColorFields({ subject, value, onChange }: PeopleAndColorFieldsProps) {
  const { t } = useTranslation();
  const members = useMembers();
  return (
    <>
      <MultiChoiceField
        label={t(`calendar.people.${subject}.label`)}
        hint={t(`calendar.people.${subject}.hint`)}
        choices={buildMemberChoices(members)}
        value={value.member_ids}
        onChange={(memberIds) => onChange({ member_ids: memberIds })}
      />
      <ColorField
        label={t('calendar.color.label')}
        value={value.color}
        onChange={(color) => onChange({ color })}
        defaultChoice={{ label: t('calendar.color.automatic'), onSelect: () => onChange({ color: null }) }}
      />
    </>
  );
}
