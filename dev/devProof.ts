import { z } from 'zod';

import { idSchema, timestampSchema } from '../domain/input/schemas';
import type { VerifiedPurchase } from '../server/billing/purchaseVerifier';

const proofSchema = z.tuple([z.literal('dev'), idSchema, timestampSchema]);

/** The proof that the local Billing issues. It is unsigned, so only the dev server's verifier accepts it. */
export function createDevProof({ subscriptionId, expiresAt }: VerifiedPurchase): string {
  return `dev/${subscriptionId}/${expiresAt}`;
}

export function readDevProof(proof: string): VerifiedPurchase | null {
  const { data } = proofSchema.safeParse(proof.split('/'));
  return data ? { subscriptionId: data[1], expiresAt: data[2] } : null;
}
