import { purchaseRoutes } from '@dawnline/core/api/purchases';
import { HOUR_MS } from '@dawnline/core/time/days';
import type { Feature } from '../feature';
import { ApiError } from '../http/api-error';
import { implement } from '../http/endpoint';
import { spendLimit, type RateLimit } from '../limits/rate-limit';
import { recordPurchase } from './entitlements';

const CHECKS: RateLimit = { name: 'purchaseChecks', max: 30, windowMs: HOUR_MS };

export const premiumFeature: Feature = {
  routes: [
    implement(purchaseRoutes.confirmPurchase, async ({ services, user, body }) => {
      const { verifyPurchase, database, log } = services;
      if (!verifyPurchase) {
        throw new ApiError(403, 'purchasesUnavailable', 'This server takes no purchases.');
      }
      await spendLimit(services, CHECKS, user.id);
      const purchase = await verifyPurchase(body.proof).catch((err: unknown) => {
        log.error({ err }, 'The store did not answer about a purchase');
        throw new ApiError(503, 'storeUnavailable', 'The store could not be asked. Try again.');
      });
      if (!purchase) throw new ApiError(400, 'purchaseRefused', 'The store refused this proof.');
      return recordPurchase(database, user.id, purchase);
    }),
  ],
};
