import type { User } from '@dawnline/core/records/user';
import type { Instant } from '@dawnline/core/time/zones';
import { and, inArray, lte, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { defineTask, type Job } from '../../jobs/task';
import type { ServerServices } from '../../services';
import { wearableGrants, wearableInbox, type Grant } from '../tables';
import { grantsOf, queueStep, stepJob, updateGrant, withGrant } from './grants';
import { inboxStep } from './inbox-step';
import { takeLease } from './lease';
import { readStep } from './read-step';
import { readNow } from './transitions';

/** After what a user is waiting for. */
const SCHEDULED_PRIORITY = 1;

export const stepTask = defineTask(stepJob, async (services, key) => {
  const lease = await takeLease(services, key);
  if (lease) await (lease.work === 'inbox' ? inboxStep : readStep)(services, lease);
});

export const sweepJob: Job = { name: 'sweepWearables', payload: z.object({}), maxAttempts: 1 };

/** Queues what is due: scheduled reads, retries, and the work of a worker that died. */
export const sweepTask = defineTask(sweepJob, async ({ database, now }) => {
  const idleGrants = (due: SQL): Promise<Grant[]> =>
    database
      .select()
      .from(wearableGrants)
      .where(and(due, lte(wearableGrants.leaseUntil, now())))
      .orderBy(wearableGrants.dueAt);
  const withEvents = database
    .select({ id: wearableInbox.grantId })
    .from(wearableInbox)
    .where(lte(wearableInbox.dueAt, now()));
  for (const due of [lte(wearableGrants.dueAt, now()), inArray(wearableGrants.id, withEvents)]) {
    for (const grant of await idleGrants(due)) {
      await queueStep(
        database,
        grant,
        grant.state.isReading ? {} : { priority: SCHEDULED_PRIORITY },
      );
    }
  }
});

function mayReadNow({ sealedTokens, state }: Grant, now: Instant): boolean {
  return (
    sealedTokens !== null && state.endedAt === null && !state.isReading && state.notBefore <= now
  );
}

/** The app asks for fresh data. Each provider is read by a job of its own. */
export async function requestReads(services: ServerServices, user: User): Promise<void> {
  const grants = await grantsOf(services.database, user.id);
  const wanted = grants.filter((grant) => mayReadNow(grant, services.now()));
  await Promise.all(
    wanted.map((key) =>
      withGrant(services, key, async (grant, { writer, situation }) => {
        if (!grant || !mayReadNow(grant, writer.now)) return;
        await updateGrant(writer, grant, readNow(grant.state, situation));
      }),
    ),
  );
}
