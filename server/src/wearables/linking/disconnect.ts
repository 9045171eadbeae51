import { wearableRoutes, type HistoryChoice } from '@dawnline/core/api/wearables';
import type { User } from '@dawnline/core/records/user';
import { eq, type SQL } from 'drizzle-orm';
import { inTransaction, type Executor } from '../../db/database';
import { implement } from '../../http/endpoint';
import type { ServerServices } from '../../services';
import type { ServerSettings } from '../../settings';
import { retire } from '../access/revocation';
import { grantsOf, updateGrant, withGrant, type GrantKey } from '../engine/grants';
import { NO_LEASE } from '../engine/lease';
import { NEW_STATE, restingState } from '../engine/sync-state';
import { wearableGrants, wearableInbox, wearableLinks, type Grant } from '../tables';
import { eraseHistory } from './erase-history';

/** Revokes a grant's tokens, and drops the events that were waiting for it. */
export async function letGo(settings: ServerSettings, tx: Executor, grant: Grant): Promise<void> {
  await retire(settings, tx, grant);
  await tx.delete(wearableInbox).where(eq(wearableInbox.grantId, grant.id));
}

function disconnect(
  services: ServerServices,
  key: GrantKey,
  history: HistoryChoice,
): Promise<void> {
  return withGrant(services, key, async (grant, { writer }) => {
    if (!grant) return;
    const state = history === 'keep' ? restingState(grant.state) : NEW_STATE;
    await letGo(services.settings, writer.tx, grant);
    await updateGrant(writer, grant, { state, sealedTokens: null, dueAt: null, ...NO_LEASE });
    if (history === 'keep') return;
    await eraseHistory(writer, grant);
    await writer.tx.delete(wearableGrants).where(eq(wearableGrants.id, grant.id));
  });
}

export const disconnectWearable = implement(
  wearableRoutes.disconnectWearable,
  async ({ services, user, params: { provider }, body: { history } }) => {
    await disconnect(services, { userId: user.id, provider }, history);
    return {};
  },
);

/** A consent that was never attached is revoked too. */
export function dropLinks({ settings, database }: ServerServices, which: SQL): Promise<void> {
  return inTransaction(database, async (tx) => {
    for (const link of await tx.delete(wearableLinks).where(which).returning()) {
      await retire(settings, tx, link);
    }
  });
}

export async function disconnectAll(services: ServerServices, user: User): Promise<void> {
  // Links first, so that none becomes a grant after the grants have been listed.
  await dropLinks(services, eq(wearableLinks.userId, user.id));
  const grants = await grantsOf(services.database, user.id);
  for (const grant of grants) await disconnect(services, grant, 'keep');
}
