import type { Instant } from '@dawnline/core/time/zones';

export interface Purchase {
  /** The same for every proof and renewal of one subscription. */
  id: string;
  /** As the store knows it now, so in the past after a refund. Null if it never ends. */
  expiresAt: Instant | null;
}

/** Asks the store about a proof. Null if it is not genuine; rejects if the store does not answer. */
export type PurchaseVerifier = (proof: string) => Promise<Purchase | null>;
