import { randomUUID } from 'node:crypto';
import type { Instant } from '@dawnline/core/time/zones';
import { and, eq, type SQL } from 'drizzle-orm';
import type { ServerServices } from '../../services';
import { retire } from '../access/revocation';
import { seal, unseal } from '../access/sealing';
import { openSession } from '../access/session';
import { ProviderFault } from '../provider/fault';
import type { Session, Tokens } from '../provider/wearable';
import { setUpOf } from '../settings';
import { wearableGrants, type Grant } from '../tables';
import { inboxDueAt, updateGrant, withGrant, type GrantKey, type Locked } from './grants';
import type { Situation } from './planning';
import { readNow } from './transitions';

// A lease gives one job, among all processes, the use of a grant. Unlike a database lock it holds
// no connection while a provider answers, holds up no disconnect, and lapses when its worker dies.

const LEASE_MARGIN_MS = 40_000;

export const NO_LEASE = { leaseId: null, leaseUntil: 0 };

export interface Lease {
  id: string;
  grant: Grant;
  situation: Situation;
  work: 'inbox' | 'read';
}

/** The grant was disconnected, reconnected or deleted while its job ran. */
export class LeaseLost extends Error {}

/** It is renewed before every request, so it always outlasts the request. */
function leaseEnd({ settings, now }: ServerServices): Instant {
  return now() + settings.WEARABLE_TIMEOUT_MS + LEASE_MARGIN_MS;
}

/** Null when nothing is due, or another job is at it. */
export function takeLease(services: ServerServices, key: GrantKey): Promise<Lease | null> {
  return withGrant(services, key, async (grant, { writer, situation }) => {
    const { tx, now } = writer;
    if (!grant?.sealedTokens || grant.leaseUntil > now) return null;
    const work = (grant.dueAt ?? Infinity) <= now ? 'read' : 'inbox';
    if (work === 'inbox' && (await inboxDueAt(tx, grant.id)) > now) {
      // This job may have replaced one that was waiting for its time, so that one is queued again.
      await updateGrant(writer, grant, NO_LEASE);
      return null;
    }
    const id = randomUUID();
    const begins = work === 'read' && !grant.state.isReading;
    const change = {
      ...(begins && readNow(grant.state, situation)),
      leaseId: id,
      leaseUntil: leaseEnd(services),
    };
    return { id, work, situation, grant: await updateGrant(writer, grant, change) };
  });
}

/** Stores a step's outcome and lets go, in one transaction. Without the lease it does nothing. */
export function settle(
  services: ServerServices,
  lease: Lease,
  apply: (grant: Grant, locked: Locked) => Promise<Partial<Grant>> | Partial<Grant>,
): Promise<void> {
  return withGrant(services, lease.grant, async (grant, locked) => {
    if (grant?.leaseId !== lease.id) return;
    await updateGrant(locked.writer, grant, { ...(await apply(grant, locked)), ...NO_LEASE });
  });
}

export function sessionUnder(services: ServerServices, { id, grant }: Lease): Session {
  const { settings, database } = services;
  const setUp = setUpOf(settings, grant.provider);
  if (!setUp || !grant.sealedTokens) throw new ProviderFault('misconfigured');
  let held = grant.sealedTokens;

  async function updateIf(condition: SQL, change: Partial<Grant>): Promise<boolean> {
    const { rowCount } = await database
      .update(wearableGrants)
      .set(change)
      .where(and(eq(wearableGrants.id, grant.id), condition));
    return rowCount === 1;
  }

  return openSession(services, setUp, {
    tokens: unseal<Tokens>(settings, held),
    async confirm() {
      const isHeld = await updateIf(eq(wearableGrants.leaseId, id), {
        leaseUntil: leaseEnd(services),
      });
      if (!isHeld) throw new LeaseLost();
    },
    async save(tokens) {
      const sealedTokens = seal(settings, tokens);
      if (!(await updateIf(eq(wearableGrants.sealedTokens, held), { sealedTokens }))) {
        // The pair that the disconnect set out to revoke has just been replaced by this one.
        await retire(settings, database, { ...grant, sealedTokens });
        throw new LeaseLost();
      }
      held = sealedTokens;
    },
  });
}
