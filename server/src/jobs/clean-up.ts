import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Feature } from '../feature';
import { defineTask, type Job } from './task';

export const cleanUpJob: Job = { name: 'cleanUp', payload: z.object({}), maxAttempts: 3 };

export const cleanUpFeature: Feature = {
  tasks: [
    defineTask(cleanUpJob, async (services) => {
      for (const feature of services.features) await feature.cleanUp?.(services);
    }),
  ],
  cron: [{ job: cleanUpJob, pattern: '17 * * * *' }],

  // The queue would keep a job that has used all its attempts, and its payload, for ever.
  cleanUp: async ({ database }) => {
    await database.execute(sql`
      select from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs
        where attempts >= max_attempts and updated_at < now() - interval '7 days'
      ))`);
  },
};
