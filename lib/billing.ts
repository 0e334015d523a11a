import type { Plan } from '../domain/households/types';

/** What the app store knows of this phone's store account. The server's `Household.plan` is the truth. */
export interface StorePlan {
  plan: Plan;
  /** The store's signed record of the subscription, for the server to verify. Null when `plan` is free. */
  proof: string | null;
}

/** The app store's billing. Each method rejects when the store refuses or cannot be reached. */
export interface Billing {
  /** Shows the user nothing. `price` is the store's own wording, such as "$2.99 a month". */
  getPlan(): Promise<StorePlan & { price: string }>;
  /** Resolves with the free plan when the user cancels. */
  purchase(): Promise<StorePlan>;
  restore(): Promise<StorePlan>;
}
