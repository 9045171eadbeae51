import { DAY_MS } from '@dawnline/core/time/days';
import { abandonedJobsFeature, freeAbandonedJob } from '@dawnline/server/jobs/abandoned-jobs';
import { enqueue } from '@dawnline/server/jobs/queue';
import { startWorker } from '@dawnline/server/jobs/start-worker';
import { defineTask } from '@dawnline/server/jobs/task';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { lockTable } from '../support/table-lock';
import { startTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const job = { name: 'note', payload: z.object({ text: z.string() }), maxAttempts: 3 };

test('a worker whose connections are cut as it reports a job leaves none stranded', async () => {
  const run = vi.fn();
  const server = await startTestServer({
    env: { WORKER_CONCURRENCY: '1' },
    services: { features: [{ tasks: [defineTask(job, run)] }] },
  });
  const { database, settings } = server.services;
  const worker = await startWorker(server.services);
  onTestFinished(() => worker.stop().then(server.close));

  let lock;
  run.mockImplementationOnce(async () => {
    lock = await lockTable(settings.DATABASE_URL, 'graphile_worker.jobs');
  });
  await enqueue(database, job, { text: 'interrupted' });
  await waitUntil(() => lock !== undefined);
  await lock.untilWaiting(2);
  await lock.cutOtherConnections();
  await lock.release();

  await enqueue(database, job, { text: 'later' });
  await waitUntil(async () => (await server.query('table graphile_worker.jobs')).length === 0);
  expect(run.mock.calls.map(([, { text }]) => text).sort()).toEqual([
    'interrupted',
    'interrupted',
    'later',
  ]);
});

test('the job of a killed worker is taken up, and that of a living one is left alone', async () => {
  let finish;
  const run = vi.fn().mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  const features = [{ tasks: [defineTask(job, run)] }, abandonedJobsFeature];
  const server = await startTestServer({ services: { features } });
  const { database } = server.services;
  const worker = await startWorker(server.services);
  onTestFinished(() => worker.stop().then(server.close));

  await enqueue(database, job, { text: 'slow' });
  await waitUntil(() => run.mock.calls.length === 1);
  await enqueue(database, job, { text: 'abandoned' }, { runAt: Date.now() + DAY_MS });
  await server.query(`
    update graphile_worker._private_jobs
    set run_at = now(), locked_at = now() - interval '1 minute',
      locked_by = coalesce(locked_by, 'a killed worker')
    where payload ->> 'text' is not null`);

  await enqueue(database, freeAbandonedJob, {});
  await waitUntil(() => run.mock.calls.some(([, { text }]) => text === 'abandoned')).finally(
    finish,
  );
  await waitUntil(async () => (await server.query('table graphile_worker.jobs')).length === 0);
  expect(run.mock.calls.map(([, { text }]) => text)).toEqual(['slow', 'abandoned']);
});
