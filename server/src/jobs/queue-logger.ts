import { Logger as QueueLogger } from 'graphile-worker';
import type { Logger } from 'pino';

const LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** Passes on the queue's messages but not their details, which hold job payloads. */
export function queueLogger(log: Logger): QueueLogger {
  return new QueueLogger(() => (level, message) => log[LEVELS[level]](message));
}
