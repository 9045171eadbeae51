import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { startTestServer, type TestServer } from '../../../test/support/test-server';
import { signInFeature } from '../accounts/sign-in-feature';
import { inTransaction, type Database } from '../db/database';
import { enqueue, removeUserJobs } from './queue';
import { defineTask } from './task';

const job = {
  name: 'note',
  payload: z.object({ userId: z.uuid(), text: z.string() }),
  maxAttempts: 2,
};
const run = vi.fn();
const textsRun = () => run.mock.calls.map(([, { text }]) => text);

let server: TestServer;
let database: Database;
let userId: string;

beforeAll(async () => {
  const features = [signInFeature, { tasks: [defineTask(job, run)] }];
  server = await startTestServer({ services: { features } });
  database = server.services.database;
});
beforeEach(async () => {
  run.mockReset();
  userId = (await server.signIn()).user.id;
});
afterAll(() => server.close());

test('a job exists only if its transaction commits', async () => {
  await inTransaction(database, (tx) => enqueue(tx, job, { userId, text: 'kept' }));
  const undone = inTransaction(database, async (tx) => {
    await enqueue(tx, job, { userId, text: 'undone' });
    throw new Error('Undo');
  });
  await expect(undone).rejects.toThrow('Undo');
  await server.runJobs();
  expect(textsRun()).toEqual(['kept']);
});

test('a key replaces the job that waits under it', async () => {
  for (const text of ['old', 'new'])
    await enqueue(database, job, { userId, text }, { key: userId });
  await server.runJobs();
  expect(textsRun()).toEqual(['new']);
});

test('removing a user’s jobs leaves everyone else’s', async () => {
  await enqueue(database, job, { userId, text: 'mine' });
  await enqueue(database, job, { userId: (await server.signIn()).user.id, text: 'theirs' });
  await removeUserJobs(database, userId);
  await server.runJobs();
  expect(textsRun()).toEqual(['theirs']);
});

test('a job that fails because its user is gone is dropped', async () => {
  run.mockRejectedValue(new Error('No such user'));
  await enqueue(database, job, { userId: crypto.randomUUID(), text: 'orphan' });
  await server.runJobs();
  expect(await server.query('select from graphile_worker.jobs')).toEqual([]);
});

test('a failed job is tried again, and its message is neither logged nor stored', async () => {
  run.mockRejectedValue(new RangeError('HRV 48.25 is odd'));
  await enqueue(database, job, { userId, text: 'a private note' });
  await server.runJobs();
  await server.runJobs({ early: true });

  expect(run.mock.calls.map(([, , { isLast }]) => isLast)).toEqual([false, true]);
  expect(await server.query('select last_error from graphile_worker.jobs')).toEqual([
    { last_error: 'RangeError' },
  ]);
  expect(server.logLines.join('')).not.toMatch(/HRV 48|private note/);
});
