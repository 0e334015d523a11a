import { removeMember } from '../../domain/households/memberManagement';
import { requireRow } from '../../domain/sync/rowStore';
import { readAccount } from '../auth/accounts';
import { hashAddress } from '../auth/signInCodes';
import type { ServerContext } from '../context';
import { disconnectAffectedGoogleAccounts } from '../households/googleAccess';
import { assertUserHasNoHousehold, lockUser } from '../households/membership';
import type { HouseholdChange } from '../sync/computeChange';
import { runSyncedTransaction } from '../sync/householdTransaction';

function createLeaveChange(memberId: string): HouseholdChange<void> {
  return (store, now) => removeMember(store, requireRow(store, 'members', memberId), memberId, now);
}

/** Takes the user out of their household and erases them. Sessions and Google identities go by cascade. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const account = await readAccount(context.pool, userId);
  const { membership } = account;
  if (membership) {
    await disconnectAffectedGoogleAccounts(context, membership.household_id, createLeaveChange(membership.member_id));
  }
  await runSyncedTransaction(context, async ({ database, changeHousehold }) => {
    // The user before the household: joining locks them in that order too.
    await lockUser(database, userId);
    if (membership) await changeHousehold(membership.household_id, createLeaveChange(membership.member_id));
    await assertUserHasNoHousehold(database, userId);
    await database.query('delete from sign_in_codes where address_hash = $1', [hashAddress(context, account)]);
    await database.query('delete from users where id = $1', [userId]);
  });
}
