import { parseInput } from '../../domain/errors';
import { assertOwner } from '../../domain/households/roles';
import { createDeletionSchema } from '../../domain/households/schemas';
import { requireRow, type RowReader } from '../../domain/sync/rowStore';
import type { Membership } from '../auth/authenticate';
import { disconnectGoogleAccounts } from '../calendars/disconnectGoogleAccounts';
import type { ServerContext } from '../context';
import { changeHousehold, runSyncedTransaction } from '../sync/householdTransaction';

/** Erases the household and every row that belongs to it. The members' accounts remain. */
export async function deleteHousehold(
  context: ServerContext,
  { householdId, member }: Membership,
  confirmation: unknown,
): Promise<void> {
  function assertDeletionAllowed(rows: RowReader): void {
    assertOwner(requireRow(rows, 'members', member.id), 'delete the household');
    parseInput(createDeletionSchema(requireRow(rows, 'households', householdId).name), confirmation);
  }

  const memberIds = await changeHousehold(context, householdId, (store) => {
    assertDeletionAllowed(store);
    return store.find('members', {}).map(({ id }) => id);
  });
  await disconnectGoogleAccounts(context, memberIds);
  await runSyncedTransaction(context, async (transaction) => {
    // Checked again under the lock, because ownership may have changed meanwhile.
    await transaction.changeHousehold(householdId, assertDeletionAllowed);
    await transaction.database.query('delete from op_ledger where household_id = $1', [householdId]);
    await transaction.database.query('delete from households where id = $1', [householdId]);
  });
  context.notifier.publishAccessChange(householdId);
}
