import { instantSchema } from '@dawnline/core/records/fields';
import attempt from 'lodash/attempt.js';
import { z } from 'zod';

const subscriptionSchema = z.object({ id: z.uuid(), expiresAt: instantSchema });
export type Subscription = z.infer<typeof subscriptionSchema>;

/** In the sandbox, a proof is the subscription itself. */
export function proofOf(subscription: Subscription): string {
  return JSON.stringify(subscription);
}

export function subscriptionOf(proof: string): Subscription | null {
  return subscriptionSchema.safeParse(attempt((): unknown => JSON.parse(proof))).data ?? null;
}
