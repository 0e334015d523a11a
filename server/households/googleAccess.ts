import { OverlayStore } from '../../domain/sync/overlayStore';
import { disconnectGoogleAccounts } from '../calendars/disconnectGoogleAccounts';
import type { ServerContext } from '../context';
import type { HouseholdChange } from '../sync/computeChange';
import { changeHousehold } from '../sync/householdTransaction';

/**
 * Disconnects the Google accounts that `change` is about to erase, while their tokens still exist.
 * They are found by a dry run, so a change that is refused throws here and disconnects nothing.
 */
export async function disconnectAffectedGoogleAccounts(
  context: ServerContext,
  householdId: string,
  change: HouseholdChange<unknown>,
): Promise<void> {
  const erasedAccounts = await changeHousehold(context, householdId, (store, now) => {
    const accounts = store.find('google_accounts', {});
    if (accounts.length === 0) return [];
    const dryRun = new OverlayStore(store);
    change(dryRun, now);
    return accounts.filter(({ id }) => !dryRun.get('google_accounts', id));
  });
  const memberIds = erasedAccounts.map((account) => account.member_id);
  await disconnectGoogleAccounts(context, memberIds);
}
