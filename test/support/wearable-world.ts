import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { FEATURES } from '@dawnline/server/features';
import { enqueue } from '@dawnline/server/jobs/queue';
import { startWorker, type Worker } from '@dawnline/server/jobs/start-worker';
import { sweepJob } from '@dawnline/server/wearables/engine/scheduling';
import Fastify from 'fastify';
import { loadAccounts } from '../../dev/stand-ins/wearables/accounts';
import type { Intercept, SeenCall } from '../../dev/stand-ins/wearables/stage';
import { wearableServices } from '../../dev/stand-ins/wearables/wearables';
import { startTestServer } from './test-server';
import { waitUntil } from './wait-until';

/** Far ahead of the database's clock, so that a job queued for later waits until a test moves on. */
const WORLD_START = Date.parse('2061-06-18T19:00:00Z');

export type WearableWorld = Awaited<ReturnType<typeof startWearableWorld>>;

/** The real API and worker beside the stand-in services, all on one clock that only tests move. */
export async function startWearableWorld(env: Record<string, string> = {}) {
  const clock = { now: WORLD_START };
  const now = () => clock.now;
  const accounts = loadAccounts(undefined);
  const calls: SeenCall[] = [];
  const hooks: { intercept?: Intercept } = {};
  const intercept: Intercept = (call) => {
    calls.push(call);
    return hooks.intercept?.(call);
  };
  const standIn = wearableServices({ accounts, appPort: 1, now, intercept });

  // Each side needs the other's address, so the stand-in's port is opened before it has routes.
  const socket = createServer().listen(0, '127.0.0.1');
  await once(socket, 'listening');
  const url = `http://127.0.0.1:${(socket.address() as AddressInfo).port}`;
  const allEnv = { ...standIn.settings({ url, apiUrl: '' }), WEARABLE_HISTORY_DAYS: '40', ...env };
  // Schedules follow the real clock, so tests run the sweep themselves.
  const features = FEATURES.map((feature) => ({ ...feature, cron: [] }));
  const server = await startTestServer({ env: allEnv, services: { now, features } });
  server.services.settings.PUBLIC_URL = server.url;
  const outside = Fastify({ serverFactory: (handler) => socket.on('request', handler) });
  await standIn.routes(outside, { url, apiUrl: server.url });
  await outside.ready();
  let worker: Worker | null = await startWorker(server.services);

  async function idle(): Promise<void> {
    const unfinished = `select from graphile_worker.jobs
      where locked_at is not null or (run_at <= now() and attempts < max_attempts)`;
    await waitUntil(async () => (await server.query(unfinished)).length === 0);
  }

  /** Moves the clock, and queues whatever has fallen due. */
  async function sweepAfter(ms: number): Promise<void> {
    clock.now += ms;
    await enqueue(server.services.database, sweepJob, {});
  }

  return {
    server,
    env: allEnv,
    standInUrl: url,
    clock,
    accounts,
    calls,
    hooks,
    idle,
    sweepAfter,
    pass: (ms: number) => sweepAfter(ms).then(idle),
    hasWorker: () => worker !== null,
    async withoutWorker(work: () => Promise<void>): Promise<void> {
      await worker?.stop();
      worker = null;
      await work().finally(async () => (worker = await startWorker(server.services)));
    },
    /** Leaves no grant that a later test's clock would bring due. */
    async reset(): Promise<void> {
      delete hooks.intercept;
      await idle();
      await server.query(`delete from users; delete from wearable_pauses; delete from rate_limits;
        delete from graphile_worker._private_jobs`);
      calls.length = 0;
      server.logLines.length = 0;
      clock.now = WORLD_START;
    },
    async close(): Promise<void> {
      socket.close().closeAllConnections();
      await worker?.stop();
      await server.close();
    },
  };
}
