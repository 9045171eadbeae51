import type { z } from 'zod';
import type { ServerServices } from '../services';

/** A kind of background work. A payload with a `userId` ties the job to that user. */
export interface Job<Payload extends object = object> {
  name: string;
  payload: z.ZodType<Payload>;
  /** A task that throws is tried again after e^attempt seconds. */
  maxAttempts: number;
}

interface Attempt {
  isLast: boolean;
  /** Fires when the worker is shutting down. */
  signal: AbortSignal;
}

export interface Task {
  job: Job;
  run: (services: ServerServices, payload: unknown, attempt: Attempt) => Promise<void>;
}

export interface Schedule {
  job: Job;
  /** A crontab pattern, in UTC. One worker of all gets each turn. */
  pattern: string;
}

export function defineTask<Payload extends object>(
  job: Job<Payload>,
  run: (services: ServerServices, payload: Payload, attempt: Attempt) => Promise<void>,
): Task {
  return {
    job,
    run: (services, payload, attempt) => run(services, job.payload.parse(payload), attempt),
  };
}
