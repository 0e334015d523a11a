import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { lightColors } from '../constants/theme';
import { useHouseholdSession } from '../contexts/HouseholdContext';
import type { Household, Member } from '../domain/households/types';
import { requireRow } from '../domain/sync/rowStore';
import { useRow, useRows, useRowSelector } from './useRows';

export function useHousehold(): Household {
  const { householdId } = useHouseholdSession();
  return useRowSelector((rows) => requireRow(rows, 'households', householdId));
}

export function useCurrentMember(): Member {
  const { memberId } = useHouseholdSession();
  return useRowSelector((rows) => requireRow(rows, 'members', memberId));
}

/** In the order in which they joined. */
export function useMembers(): Member[] {
  const members = useRows('members');
  return useMemo(() => sortBy(members, ['created_at', 'id']), [members]);
}

/** The name and color to show for a member id, which may be a former member's. */
export function useMemberProfile(memberId: string): Pick<Member, 'display_name' | 'color'> {
  const { t } = useTranslation();
  return useRow('members', memberId) ?? { display_name: t('common.formerMember'), color: lightColors.secondaryText };
}
