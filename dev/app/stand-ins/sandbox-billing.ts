import { DAY_MS } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import type { Secrets } from '@/data/data-services';
import type { Billing, BillingStatus, Offer } from '@/features/premium/billing';
import { proofOf, subscriptionOf, type Subscription } from '../../billing/subscription';

export type StoreMood = 'sells' | 'cancels' | 'declines' | 'forges' | 'absent';

/** Set from the dev panel. */
export const storeMood = createStore<StoreMood>(() => 'sells');

const KEY = 'sandbox-subscription';
const OFFER: Offer = { price: '$4.99', period: 'month' };

async function heldIn(secrets: Secrets): Promise<Subscription | null> {
  return subscriptionOf((await secrets.get(KEY)) ?? '');
}

export async function moveSubscriptionEnd(secrets: Secrets, expiresAt: Instant): Promise<void> {
  const held = await heldIn(secrets);
  if (held) await secrets.set(KEY, proofOf({ ...held, expiresAt }));
}

/** Like a real store's, its subscription belongs to the device and outlasts a sign-out. */
export function sandboxBilling(secrets: Secrets): Billing | null {
  async function getStatus(): Promise<BillingStatus> {
    const held = await heldIn(secrets);
    if (!held) return { premium: false, expiresAt: null, offer: OFFER };
    const { expiresAt } = held;
    return { premium: expiresAt > Date.now(), expiresAt, proof: proofOf(held), offer: OFFER };
  }

  async function purchase(): Promise<BillingStatus> {
    const mood = storeMood.getState();
    if (mood === 'cancels') return { premium: false, expiresAt: null };
    if (mood === 'declines') throw new Error('The sandbox declined the payment');
    if (mood === 'forges') return { premium: true, expiresAt: null, proof: 'not a proof' };
    await secrets.set(KEY, proofOf({ id: randomUUID(), expiresAt: Date.now() + 30 * DAY_MS }));
    return getStatus();
  }

  return storeMood.getState() === 'absent' ? null : { getStatus, purchase, restore: getStatus };
}
