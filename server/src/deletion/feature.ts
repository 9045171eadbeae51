import { setTimeout } from 'node:timers/promises';
import { accountRoutes } from '@dawnline/core/api/accounts';
import type { User } from '@dawnline/core/records/user';
import { eq } from 'drizzle-orm';
import { forgetCode } from '../accounts/email-codes';
import { users } from '../accounts/tables';
import { inTransaction } from '../db/database';
import type { Feature } from '../feature';
import { implement } from '../http/endpoint';
import { removeUserJobs } from '../jobs/queue';
import type { ServerServices } from '../services';

/** Well inside the 15 s after which the app gives up. */
const HOOKS_WAIT_MS = 5000;

/** Nothing that a feature does, such as calling a provider that is down, can hold a deletion up. */
async function letFeaturesFinish(services: ServerServices, user: User): Promise<void> {
  const hooks = services.features.map(async ({ beforeAccountDeletion }) => {
    try {
      await beforeAccountDeletion?.(services, user);
    } catch (err) {
      services.log.error({ err }, 'A step before an account deletion failed');
    }
  });
  await Promise.race([Promise.all(hooks), setTimeout(HOOKS_WAIT_MS, undefined, { ref: false })]);
}

export const deletionFeature: Feature = {
  routes: [
    implement(accountRoutes.deleteAccount, async ({ services, user }) => {
      await letFeaturesFinish(services, user);
      if (user.email !== null) await forgetCode(services, user.email);
      // Every table refers to this row, so the rest goes with it and no late write can land.
      await inTransaction(services.database, async (tx) => {
        await tx.delete(users).where(eq(users.id, user.id));
        await removeUserJobs(tx, user.id);
      });
      return {};
    }),
  ],
};
