// The queue keeps a killed worker's jobs locked for four hours. A living worker holds a connection
// on which it listens for jobs, so a lock whose worker has no such connection can go at once.
import { sql } from 'drizzle-orm';
import type { WorkerEvents } from 'graphile-worker';
import noop from 'lodash/noop.js';
import { z } from 'zod';
import type { Feature } from '../feature';
import { defineTask, type Job } from './task';

/** Gives that connection the name under which its worker locks jobs. */
export function announceWorker(events: WorkerEvents): void {
  events.on('pool:listen:success', ({ client, workerPool }) => {
    const naming = "select set_config('application_name', $1, false)";
    // After the queue's own LISTEN. It fails only with the connection, which the queue replaces.
    client.once('drain', () => void client.query(naming, [workerPool.id]).catch(noop));
  });
}

export const freeAbandonedJob: Job = {
  name: 'freeAbandonedJobs',
  payload: z.object({}),
  maxAttempts: 1,
};

export const abandonedJobsFeature: Feature = {
  tasks: [
    defineTask(freeAbandonedJob, async ({ database }) => {
      // A worker that is starting can take a job just before it has announced itself.
      await database.execute(sql`
        select from graphile_worker.force_unlock_workers(array(
          select locked_by from graphile_worker.jobs where locked_at < now() - interval '10 seconds'
          except select application_name from pg_stat_activity
        ))`);
    }),
  ],
  cron: [{ job: freeAbandonedJob, pattern: '* * * * *' }],
};
