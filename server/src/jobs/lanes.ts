import type { Task as QueueTask } from 'graphile-worker';

const LANE_PREFIX = 'lane:';

export function laneFlag(lane: string): string {
  return LANE_PREFIX + lane;
}

interface Lanes {
  /** The flags of jobs that this worker should leave in the queue for now. */
  full: () => string[];
  limit: (task: QueueTask) => QueueTask;
}

/** Gives each lane a third of a worker at most, so a slow outside service holds up only its own jobs. */
export function createLanes(concurrency: number): Lanes {
  const width = Math.ceil(concurrency / 3);
  const running = new Map<string, number>();
  const runningIn = (lane: string): number => running.get(lane) ?? 0;

  return {
    full: () => [...running.keys()].filter((lane) => runningIn(lane) >= width),
    limit: (task) => async (payload, helpers) => {
      const { job, addJob } = helpers;
      const flags = Object.keys(job.flags ?? {});
      const lane = flags.find((flag) => flag.startsWith(LANE_PREFIX));
      if (!lane) return task(payload, helpers);
      if (runningIn(lane) >= width) {
        // Idle slots fetch at the same moment, so they can take more than a lane has room for.
        const { key, priority, max_attempts: maxAttempts } = job;
        await addJob(job.task_identifier, payload, {
          flags,
          priority,
          maxAttempts,
          jobKey: key ?? undefined,
        });
        return;
      }
      running.set(lane, runningIn(lane) + 1);
      try {
        return await task(payload, helpers);
      } finally {
        running.set(lane, runningIn(lane) - 1);
      }
    },
  };
}
