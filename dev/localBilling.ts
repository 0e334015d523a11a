import { addMonths } from 'date-fns/addMonths';

import type { Billing, StorePlan } from '../lib/billing';
import type { Services } from '../lib/services';
import { createDevProof, readDevProof } from './devProof';

/** Set this storage key to `"cancelled"` or `"declined"`, as JSON, to see those outcomes of a purchase. */
const OUTCOME_KEY = 'dev/purchaseOutcome';
const FREE_PLAN: StorePlan = { plan: 'free', proof: null };

/** An app store that charges nothing. It keeps the plan in memory, and `purchase()` flips it to premium for a month. */
export function createLocalBilling({ storage, createId }: Services): Billing {
  let proof = '';

  async function getStorePlan(): Promise<StorePlan> {
    const purchase = readDevProof(proof);
    return purchase && Date.parse(purchase.expiresAt) > Date.now() ? { plan: 'premium', proof } : FREE_PLAN;
  }

  return {
    getPlan: async () => ({ ...(await getStorePlan()), price: '$2.99 a month' }),
    restore: getStorePlan,

    async purchase() {
      const outcome: unknown = JSON.parse((await storage.getItem(OUTCOME_KEY)) ?? 'null');
      if (outcome === 'declined') throw new Error('The local store declined the payment');
      if (outcome === 'cancelled') return FREE_PLAN;
      proof = createDevProof({ subscriptionId: createId(), expiresAt: addMonths(Date.now(), 1).toISOString() });
      return getStorePlan();
    },
  };
}
