import { z } from 'zod';

import { parseSignInAddress } from '../../domain/accounts/schemas';
import { parseInput } from '../../domain/errors';
import { setPlan } from '../../domain/households/plan';
import type { Household } from '../../domain/households/types';
import { idSchema } from '../../domain/input/schemas';
import { findUserId, readAccount } from '../auth/accounts';
import type { ChangeContext } from '../context';
import { changeHousehold } from '../sync/householdTransaction';

const argumentsSchema = z.object({
  HOUSEHOLD: z.string("must be a household id or a member's sign-in address"),
  PLAN: z.enum(['free', 'premium'], 'must be free or premium'),
  EXPIRY: z.iso.date('must be a date such as 2030-12-31').optional(),
});

async function findHouseholdId({ pool }: ChangeContext, idOrAddress: string): Promise<string> {
  const householdId = idSchema.safeParse(idOrAddress).data;
  if (householdId) return householdId;
  const userId = await findUserId(pool, parseSignInAddress(idOrAddress));
  const membership = userId && (await readAccount(pool, userId)).membership;
  if (!membership) throw new Error(`No member of a household signs in as ${idOrAddress}`);
  return membership.household_id;
}

/** Takes the arguments of the `set-plan` command. */
export async function setHouseholdPlan(
  context: ChangeContext,
  [HOUSEHOLD, PLAN, EXPIRY]: string[],
): Promise<Household> {
  const input = parseInput(argumentsSchema, { HOUSEHOLD, PLAN, EXPIRY });
  const expiresAt = input.EXPIRY ? new Date(input.EXPIRY).toISOString() : null;
  if (expiresAt && (input.PLAN === 'free' || expiresAt <= context.getNow())) {
    throw new Error('EXPIRY: must be in the future, and applies only to premium');
  }
  const householdId = await findHouseholdId(context, input.HOUSEHOLD);
  return changeHousehold(context, householdId, (store, now) => setPlan(store, householdId, input.PLAN, expiresAt, now));
}
