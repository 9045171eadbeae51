import type { Feature } from '@dawnline/server/feature';
import { implement } from '@dawnline/server/http/endpoint';
import { endPremium, grantPremium } from '@dawnline/server/premium/entitlements';
import type { PurchaseVerifier } from '@dawnline/server/premium/verifier';
import { setExpiryRoute } from './route';
import { subscriptionOf } from './subscription';

export const sandboxVerifier: PurchaseVerifier = (proof) => Promise.resolve(subscriptionOf(proof));

export const sandboxExpiry: Feature = {
  routes: [
    implement(setExpiryRoute, async ({ services: { database }, user, body }) => {
      await grantPremium(database, user.id, body.expiresAt);
      return endPremium(database, user.id, body.expiresAt);
    }),
  ],
};
