import { wearableProviderSchema } from '@dawnline/core/sources/providers';
import { MINUTE_MS } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import { and, eq, min } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../db/database';
import { enqueue } from '../../jobs/queue';
import type { Job } from '../../jobs/task';
import type { ServerServices } from '../../services';
import { writeRecords, type RecordWriter } from '../../sync/record-writer';
import { WEARABLES } from '../registry';
import { setUpOf } from '../settings';
import { wearableGrants, wearableInbox, type Grant } from '../tables';
import { connectionOf } from './connection';
import type { Situation } from './planning';

/** Work that is due later than this is left to the sweep. */
const QUEUE_AHEAD_MS = 5 * MINUTE_MS;

export type GrantKey = Pick<Grant, 'userId' | 'provider'>;

/** One step of a grant's work. What is left is in the grant's row, so a lost job loses nothing. */
export const stepJob: Job<GrantKey> = {
  name: 'syncWearable',
  payload: z.object({ userId: z.uuid(), provider: wearableProviderSchema }),
  maxAttempts: 3,
};

export function queueStep(
  executor: Executor,
  { userId, provider }: GrantKey,
  when: { runAt?: Instant; priority?: number },
): Promise<void> {
  const options = { key: `${userId}:${provider}`, lane: provider, ...when };
  return enqueue(executor, stepJob, { userId, provider }, options);
}

export function grantsOf(executor: Executor, userId: string): Promise<Grant[]> {
  return executor.select().from(wearableGrants).where(eq(wearableGrants.userId, userId));
}

export interface Locked {
  writer: RecordWriter;
  situation: Situation;
}

/** Every change to a grant's state is made here, under its user's lock. */
export function withGrant<T>(
  services: ServerServices,
  { userId, provider }: GrantKey,
  work: (grant: Grant | undefined, locked: Locked) => Promise<T>,
): Promise<T> {
  return writeRecords(services, userId, async (writer) => {
    const [grant] = await writer.tx
      .select()
      .from(wearableGrants)
      .where(and(eq(wearableGrants.userId, userId), eq(wearableGrants.provider, provider)))
      .for('no key update');
    const situation = {
      wearable: WEARABLES[provider],
      now: writer.now,
      timeZone: writer.user.timeZone,
      historyDays: services.settings.WEARABLE_HISTORY_DAYS,
      minIntervalMs: setUpOf(services.settings, provider)?.minIntervalMs ?? 0,
    };
    return work(grant, { writer, situation });
  });
}

export async function inboxDueAt(executor: Executor, grantId: string): Promise<Instant> {
  const [earliest] = await executor
    .select({ dueAt: min(wearableInbox.dueAt) })
    .from(wearableInbox)
    .where(eq(wearableInbox.grantId, grantId));
  return earliest?.dueAt ?? Infinity;
}

/** Stores a change, tells the app of it, and queues the grant's next step. */
export async function updateGrant(
  writer: RecordWriter,
  before: Grant,
  change: Partial<Grant>,
): Promise<Grant> {
  const { tx, now } = writer;
  const grant = { ...before, ...change };
  await tx.update(wearableGrants).set(change).where(eq(wearableGrants.id, grant.id));
  await writer.save({ connections: [connectionOf(grant)] });
  // The holder of a lease queues the next step when it lets go.
  if (grant.leaseUntil > now) return grant;
  const dueAt = Math.min(grant.dueAt ?? Infinity, await inboxDueAt(tx, grant.id));
  if (dueAt <= now + QUEUE_AHEAD_MS)
    await queueStep(tx, grant, dueAt > now ? { runAt: dueAt } : {});
  return grant;
}
