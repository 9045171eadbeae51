import { parseCronItems, type Task as QueueTask } from 'graphile-worker';
import { findUser } from '../accounts/users';
import { describeError } from '../log';
import type { ServerServices } from '../services';
import { createLanes } from './lanes';
import { startLastingRunner } from './lasting-runner';
import { ownerOf } from './queue';
import type { Task } from './task';

export interface Worker {
  /** Waits for the jobs that are running. */
  stop: () => Promise<void>;
}

function queueTask(services: ServerServices, task: Task): QueueTask {
  return async (payload, { job, abortSignal: signal }) => {
    try {
      await task.run(services, payload, { isLast: job.attempts >= job.max_attempts, signal });
    } catch (err) {
      const userId = ownerOf(payload);
      if (userId && !(await findUser(services.database, userId))) return;
      services.log.error({ err, job: task.job.name, attempt: job.attempts }, 'A job failed');
      // The queue stores and logs the message, and the original may quote a user's data.
      throw new Error(describeError(err).type);
    }
  };
}

export function startWorker(services: ServerServices): Promise<Worker> {
  const { settings, database, features, log } = services;
  const tasks = features.flatMap((feature) => feature.tasks ?? []);
  const schedules = features.flatMap((feature) => feature.cron ?? []);
  const lanes = createLanes(settings.WORKER_CONCURRENCY);
  return startLastingRunner(log, {
    pgPool: database.$client,
    concurrency: settings.WORKER_CONCURRENCY,
    noHandleSignals: true,
    forbiddenFlags: lanes.full,
    taskList: Object.fromEntries(
      tasks.map((task) => [task.job.name, lanes.limit(queueTask(services, task))]),
    ),
    parsedCronItems: parseCronItems(
      schedules.map(({ job: { name, maxAttempts }, pattern }) => ({
        task: name,
        match: pattern,
        options: { maxAttempts, backfillPeriod: 0 },
      })),
    ),
  });
}
