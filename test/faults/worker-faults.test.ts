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
