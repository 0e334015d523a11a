import { stopAllCalendarSharing } from '../../domain/calendars/memberRemoval';
import { revokePendingInvites } from '../../domain/households/invites';
import type { ChangeContext } from '../context';
import { runSyncedTransaction } from '../sync/householdTransaction';

/**
 * Makes a restored database safe to serve, and returns the number of households. A new epoch makes
 * every phone reload. Invites, sign-in codes and calendar sharing may have ended after the dump was made.
 */
export async function markRestore(context: ChangeContext): Promise<number> {
  await context.pool.query('delete from sign_in_codes');
  const { rows: households } = await context.pool.query<{ id: string }>('select id from households');
  for (const { id } of households) {
    await runSyncedTransaction(context, async ({ database, changeHousehold }) => {
      await changeHousehold(id, (store, now) => {
        revokePendingInvites(store, now);
        stopAllCalendarSharing(store, now);
      });
      await database.query('update change_logs set epoch = default where household_id = $1', [id]);
    });
    context.notifier.publishAccessChange(id);
  }
  return households.length;
}
