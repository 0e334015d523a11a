import { useMutation, useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useSession } from '../contexts/SessionContext';
import { capabilitiesSchema, type Capabilities } from '../domain/accounts/capabilities';
import { DomainError } from '../domain/errors';
import type { Billing, StorePlan } from '../lib/billing';
import { reportError } from '../lib/reportError';

type StoreAction = 'purchase' | 'restore';

const householdReplySchema = z.object({ plan: z.string() });

async function runStoreAction(billing: Billing, action: StoreAction): Promise<StorePlan> {
  if (action === 'restore') return billing.restore();
  // An earlier purchase may have been paid for without reaching the server.
  const currentPlan = await billing.getPlan();
  return currentPlan.plan === 'premium' ? currentPlan : billing.purchase();
}

async function obtainProof(billing: Billing, action: StoreAction): Promise<string> {
  const { proof } = await runStoreAction(billing, action).catch((error: unknown) => {
    reportError(error);
    throw new DomainError(503, 'store_refused', `Billing rejected the ${action}`);
  });
  if (proof) return proof;
  const code = action === 'purchase' ? 'purchase_cancelled' : 'nothing_to_restore';
  throw new DomainError(422, code, `Billing returned no proof from ${action}`);
}

/** Buys or restores through the app store, then has the server verify the proof and set the plan. */
export function usePlanPurchase(billing: Billing) {
  const { api } = useSession();
  const session = useHouseholdSession();
  const { data: price } = useQuery({ queryKey: ['storePrice'], queryFn: async () => (await billing.getPlan()).price });

  const request = useMutation({
    async mutationFn(action: StoreAction) {
      // Nobody should pay while the server cannot be reached or cannot verify the purchase.
      const { purchases } = await api.request<Capabilities>('GET', '/capabilities', {
        replySchema: capabilitiesSchema,
      });
      if (!purchases) throw new DomainError(422, 'purchases_unavailable', 'The server has no purchase verifier');
      const proof = await obtainProof(billing, action);
      await api.request('POST', '/purchases', { body: { proof }, replySchema: householdReplySchema });
    },
    onSuccess: () => session.resumeSync(),
  });
  return { price, request };
}
