export interface VerifiedPurchase {
  /** The store's id for the subscription, which stays the same across renewals and restores. */
  subscriptionId: string;
  /** When the paid period ends, in `toISOString` form. */
  expiresAt: string;
}

/**
 * Asks the app store for the current state of the subscription that `proof` names. Resolves null for a proof that
 * the store did not issue, and rejects when the store cannot be reached.
 */
export type PurchaseVerifier = (proof: string) => Promise<VerifiedPurchase | null>;
