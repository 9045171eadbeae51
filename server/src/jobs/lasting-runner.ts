import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run, type Runner, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import noop from 'lodash/noop.js';
import type pg from 'pg';
import type { Logger } from 'pino';
import { announceWorker } from './abandoned-jobs';
import { queueLogger } from './queue-logger';

const RESTART_DELAY_MS = 1000;

/**
 * A runner that cannot record a job's outcome stops, and leaves the job locked for four hours. This
 * frees such jobs and starts again, as soon as the database is back.
 */
export async function startLastingRunner(
  log: Logger,
  options: RunnerOptions & { pgPool: pg.Pool },
): Promise<Pick<Runner, 'stop'>> {
  const stranded = new Set<string>();
  const stopping = new AbortController();

  async function start(): Promise<Runner> {
    await options.pgPool.query('select graphile_worker.force_unlock_workers($1)', [[...stranded]]);
    stranded.clear();
    // Unless outcomes are batched, failing to record one is an unhandled rejection.
    const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:fatalError', ({ workerPool }) => stranded.add(workerPool.id));
    announceWorker(events);
    return run({ ...options, preset, events, logger: queueLogger(log) });
  }

  async function runUntilStopped(runner: Runner): Promise<void> {
    // It rejects only if the runner has stopped by itself.
    const stop = (): void => void runner.stop().catch(noop);
    if (stopping.signal.aborted) stop();
    stopping.signal.onabort = stop;
    await runner.promise;
  }

  async function keepRunning(first: Runner): Promise<void> {
    await runUntilStopped(first);
    while (!stopping.signal.aborted) {
      await sleep(RESTART_DELAY_MS);
      await start().then(runUntilStopped, (err: unknown) =>
        log.error({ err }, 'The worker cannot start again yet'),
      );
    }
  }

  const ended = keepRunning(await start());
  return {
    stop() {
      stopping.abort();
      return ended;
    },
  };
}
