import { accountRoutes } from '@dawnline/core/api/accounts';
import noop from 'lodash/noop.js';
import pLimit from 'p-limit';
import type { Account, AccountFeature } from '@/data/session/account';
import type { Services } from '@/services';
import type { Billing } from './billing';
import { confirmProof, purchaseTrail } from './proofs';

export async function confirmLatest(
  billing: Pick<Billing, 'getStatus'>,
  account: Account,
): Promise<void> {
  const { proof } = await billing.getStatus();
  const trail = await account.store.read(purchaseTrail.read);
  if (proof === undefined || proof === trail?.answeredProof) return;
  // The store's subscription may be meant for another account on this device.
  if (!trail && !(await account.api.call(accountRoutes.currentUser)).premium) return;
  await confirmProof(account, proof);
  await account.sync.run();
}

/** Tells the server of renewals, refunds, and a purchase that could not be confirmed at the time. */
export function followRenewals(
  services: Pick<Services, 'billing' | 'online' | 'foreground'>,
): AccountFeature {
  const conditions = [services.online, services.foreground];
  return {
    start: (account) => {
      const inTurn = pLimit(1);
      const check = (): void => {
        if (!services.billing || !conditions.every((condition) => condition.getState())) return;
        // A failure is tried again at the next check, and Restore reports it.
        inTurn(confirmLatest, services.billing, account).catch(noop);
      };
      check();
      const stops = conditions.map((condition) => condition.subscribe(check));
      return () => stops.forEach((stop) => stop());
    },
  };
}
