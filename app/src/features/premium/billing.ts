import type { Instant } from '@dawnline/core/time/zones';

export interface Offer {
  /** As the store words it, currency included. */
  price: string;
  period: 'month' | 'year';
}

/** What the store knows. Nothing unlocks until the server has checked `proof`. */
export interface BillingStatus {
  premium: boolean;
  expiresAt: Instant | null;
  /** Of the latest subscription, also one that has ended. */
  proof?: string;
  offer?: Offer;
}

/** A store that sells Premium. Each call rejects when the store refuses or cannot be reached. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  /** Resolves without Premium when the user cancels. */
  purchase(): Promise<BillingStatus>;
  /** Resolves without Premium when there is nothing to restore. */
  restore(): Promise<BillingStatus>;
}
