import { purchaseRoutes } from '@dawnline/core/api/purchases';
import type { User } from '@dawnline/core/records/user';
import { z } from 'zod';
import { failureCode } from '@/data/api/api-error';
import type { Account } from '@/data/session/account';
import { localValue } from '@/data/store/local-values';

const REFUSALS = ['purchaseRefused', 'purchaseTaken'] as const;
export type Refusal = (typeof REFUSALS)[number];

/** The server's last word on a proof. Any other failure is worth another try. */
export function refusalOf(error: unknown): Refusal | undefined {
  return REFUSALS.find((code) => code === failureCode(error));
}

/** Exists once this account has been to the store on this device. */
export const purchaseTrail = localValue(
  'purchaseTrail',
  z.object({ answeredProof: z.string().nullable() }),
);

export function leaveTrail({ store }: Account, answeredProof: string | null): Promise<unknown> {
  return store.transaction((tx) => purchaseTrail.write(tx, { answeredProof }));
}

export async function confirmProof(account: Account, proof: string): Promise<User> {
  try {
    const user = await account.api.call(purchaseRoutes.confirmPurchase, { body: { proof } });
    await leaveTrail(account, proof);
    return user;
  } catch (error) {
    if (refusalOf(error)) await leaveTrail(account, proof);
    throw error;
  }
}
