import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';

import { DomainError } from '../../domain/errors';
import { extendPremium } from '../../domain/households/plan';
import type { Household } from '../../domain/households/types';
import { addMs } from '../../domain/time/timestamps';
import type { ServerContext } from '../context';
import { runSyncedTransaction } from '../sync/householdTransaction';
import type { VerifiedPurchase } from './purchaseVerifier';

async function verifyProof(
  { verifyPurchase, logger, getNow }: ServerContext,
  proof: string,
): Promise<VerifiedPurchase> {
  if (!verifyPurchase) throw new DomainError(422, 'purchases_unavailable', 'This server has no purchase verifier');
  const purchase = await verifyPurchase(proof).catch((error: unknown) => {
    logger.warn({ err: error }, 'Purchase verification failed');
    throw new DomainError(503, 'store_unavailable', 'The app store could not be reached; retry later');
  });
  if (!purchase) throw new DomainError(422, 'purchase_invalid', 'proof was not issued by the app store');
  if (purchase.expiresAt <= getNow()) {
    throw new DomainError(422, 'purchase_expired', `The subscription ended at ${purchase.expiresAt}`);
  }
  return purchase;
}

/** Verifies `proof`, binds its subscription to the household and grants premium. Repeating it changes nothing. */
export async function applyPurchase(context: ServerContext, householdId: string, proof: string): Promise<Household> {
  const { subscriptionId, expiresAt } = await verifyProof(context, proof);
  return runSyncedTransaction(context, async ({ database, changeHousehold }) => {
    const household = await changeHousehold(householdId, (store, now) =>
      extendPremium(store, householdId, expiresAt, now),
    );
    const { rowCount } = await database.query(
      `insert into purchases (subscription_id, household_id, proof, expires_at) values ($1, $2, $3, $4)
       on conflict (subscription_id) do update set proof = $3, expires_at = $4 where purchases.household_id = $2`,
      [subscriptionId, householdId, proof, expiresAt],
    );
    if (rowCount === 0) throw new DomainError(409, 'purchase_in_use', 'The subscription belongs to another household');
    return household;
  });
}

/** Picks up renewals without the owner's phone: from a day before each expiry, and for a week after it. */
export async function renewPurchases(context: ServerContext): Promise<void> {
  const now = context.getNow();
  const { rows } = await context.pool.query<{ household_id: string; proof: string }>(
    'select household_id, proof from purchases where expires_at between $1 and $2',
    [addMs(now, -millisecondsInWeek), addMs(now, millisecondsInDay)],
  );
  for (const { household_id: householdId, proof } of rows) {
    try {
      await applyPurchase(context, householdId, proof);
    } catch (error) {
      // Not renewed, or the store is down. The next run asks again.
      if (!(error instanceof DomainError)) throw error;
    }
  }
}
