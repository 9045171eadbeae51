import { hasPremium } from '@dawnline/core/premium/gates';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/data/hooks/use-device';
import { useAccount, useSession } from '@/data/hooks/use-session';
import type { Billing } from './billing';
import { confirmProof, leaveTrail, refusalOf, type Refusal } from './proofs';

type Errand = 'purchase' | 'restore';
export type Setback = 'cancelled' | 'nothingActive' | 'storeFailed' | 'unconfirmed' | Refusal;

/** Goes to the store, then has the server check its proof. The result is null if Premium is on. */
export function useCheckout(billing: Billing): UseMutationResult<Setback | null, Error, Errand> {
  const { now } = useServices();
  const account = useAccount();
  const { updateUser } = useSession();

  const confirm = async (proof: string): Promise<Setback | null> => {
    const user = await confirmProof(account, proof);
    await updateUser(user);
    return hasPremium(user, now()) ? null : 'nothingActive';
  };

  return useMutation({
    mutationFn: async (errand): Promise<Setback | null> => {
      // First, so that a payment made just before the app is closed still gets confirmed.
      await leaveTrail(account, null);
      const status = await billing[errand]().catch(() => null);
      if (!status) return 'storeFailed';
      if (!status.premium) return errand === 'purchase' ? 'cancelled' : 'nothingActive';
      if (status.proof === undefined) return 'purchaseRefused';
      return confirm(status.proof).catch((error: unknown) => refusalOf(error) ?? 'unconfirmed');
    },
  });
}
