import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { MINUTE_MS } from '@dawnline/core/time/days';
import { enqueue } from '@dawnline/server/jobs/queue';
import { stepJob } from '@dawnline/server/wearables/engine/grants';
import range from 'lodash/range.js';
import times from 'lodash/times.js';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { REQUIRED_SETTINGS } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { newWearer } from '../support/wearer';
import { holdCall, isRefresh, withSettings, world } from './shared-world';

const THREE_WINDOWS_OF_DAYS = 130;
const { database, settings } = world.server.services;

let secondWorker: ChildProcess;
beforeAll(() => {
  secondWorker = spawn(process.execPath, ['--import', 'tsx', 'server/src/worker.ts'], {
    env: {
      ...process.env,
      ...REQUIRED_SETTINGS,
      ...world.env,
      DATABASE_URL: settings.DATABASE_URL,
      DATABASE_POOL_SIZE: '3',
      WORKER_CONCURRENCY: String(settings.WORKER_CONCURRENCY),
      WEARABLE_HISTORY_DAYS: String(THREE_WINDOWS_OF_DAYS),
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
});
afterAll(() => void secondWorker.kill('SIGKILL'));

// github.com/home-assistant/core/issues/102886; github.com/hdkiller/coach, docs/issues 314
it('spends a single-use refresh token once for twenty syncs at once from two processes', async () => {
  // Only the second process can run this sweep, so afterwards it is known to be up.
  await world.withoutWorker(() => world.pass(0));
  // It keeps the real time.
  world.clock.now = Date.now();
  const me = await newWearer(world);
  const account = await me.connect(me.accountAt('oura'));
  for (const pair of account.pairs) pair.expiresAt = 0;
  world.clock.now = Date.now();

  const held = holdCall(isRefresh);
  const step = { userId: me.user.id, provider: account.provider };
  await Promise.all(
    times(20, () => me.refresh().then(() => enqueue(database, stepJob, step, { lane: 'oura' }))),
  );
  await held.reached;
  // The refresh fills its own worker's lane, so every other job runs in the other process.
  const steps = `select from graphile_worker.jobs where task_identifier = '${stepJob.name}'`;
  await waitUntil(async () => (await world.server.query(steps)).length === 1);
  held.release();
  await world.idle();

  expect(world.calls.filter(isRefresh)).toHaveLength(1);
  expect(await me.connection('oura')).toMatchObject({
    status: 'connected',
    reason: null,
    progress: null,
  });
});

it('resumes a backfill whose worker was killed, with nothing lost or doubled', async () => {
  withSettings({ WEARABLE_HISTORY_DAYS: THREE_WINDOWS_OF_DAYS });
  world.clock.now = Date.now();
  const me = await newWearer(world);
  const nights = range(64, -1, -1).map(me.daysAgo);
  const isSecondWindow = (endDate = '9') => endDate < me.daysAgo(30);
  const held = holdCall(
    ({ path, fields }) => path.endsWith('workout') && isSecondWindow(fields.end_date),
  );
  await world.withoutWorker(async () => {
    await me.link(me.accountAt('oura', { days: 66 }));
    await held.reached;
    secondWorker.kill('SIGKILL');
    await once(secondWorker, 'exit');
    held.release();
  });
  const firstWindow = await me.everything('oura');
  expect((await me.records('oura')).sleep).toHaveLength(60);

  world.clock.now = Date.now();
  await world.sweepAfter(MINUTE_MS);
  await waitUntil(async () => (await me.connection('oura'))!.progress === null);
  expect(
    (await me.records('oura')).sleep
      .map(({ date }) => date)
      .filter((date) => date >= nights[0]!)
      .sort(),
  ).toEqual(nights);
  expect(await me.everything('oura')).toEqual(expect.arrayContaining(firstWindow));

  // The dead worker's job is still locked, so the backfill did not wait for it.
  await world.server.query('delete from graphile_worker._private_jobs');
});
