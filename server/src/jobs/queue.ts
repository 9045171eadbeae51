import type { Instant } from '@dawnline/core/time/zones';
import { sql } from 'drizzle-orm';
import compact from 'lodash/compact.js';
import { z } from 'zod';
import type { Executor } from '../db/database';
import { laneFlag } from './lanes';
import type { Job } from './task';

interface EnqueueOptions {
  /** Replaces a waiting job of the same kind and key. */
  key?: string;
  /** Jobs that wait on one outside service. Together they never fill a worker. */
  lane?: string;
  runAt?: Instant;
  /** Lower runs sooner. The default is 0. */
  priority?: number;
}

const ownedSchema = z.object({ userId: z.uuid() });

export function ownerOf(payload: unknown): string | undefined {
  return ownedSchema.safeParse(payload).data?.userId;
}

/** Given a transaction, the job exists only if that commits. */
export async function enqueue<Payload extends object>(
  executor: Executor,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  { key, lane, runAt, priority = 0 }: EnqueueOptions = {},
): Promise<void> {
  const flags = compact([ownerOf(payload), lane && laneFlag(lane)]);
  await executor.execute(sql`
    select from graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)},
      run_at => ${runAt === undefined ? null : new Date(runAt).toISOString()},
      max_attempts => ${job.maxAttempts},
      job_key => ${key === undefined ? null : `${job.name}:${key}`},
      priority => ${priority},
      flags => ${sql.param(flags.length > 0 ? flags : null)}
    )`);
}

/** Removes a user's waiting jobs. The worker drops one that is running when it ends. */
export async function removeUserJobs(executor: Executor, userId: string): Promise<void> {
  await executor.execute(sql`
    select from graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where flags ? ${userId})
    )`);
}
