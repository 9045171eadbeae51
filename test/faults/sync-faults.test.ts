import { SYNC_LIMITS, syncRoutes } from '@dawnline/core/api/sync';
import { writeRecords } from '@dawnline/server/sync/record-writer';
import { readSummaries } from '@dawnline/server/sync/summaries';
import range from 'lodash/range.js';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { LOGGED_AT, loggedMeal } from '../support/log-records';
import { openManualDevice } from '../support/manual-device';
import { startApiProcess } from '../support/server-process';
import { pull } from '../support/sync-calls';
import { lockTable } from '../support/table-lock';
import { startTestServer, type TestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { startLossyLink } from './lossy-link';

const DAY = { from: '2026-03-10', to: '2026-03-10' };
const meals = range(50).map((n) => loggedMeal({ id: `meal-${n}`, kcal: 10 }));

let server: TestServer;
let DATABASE_URL: string;

beforeAll(async () => {
  server = await startTestServer();
  ({ DATABASE_URL } = server.services.settings);
});
afterAll(() => server.close());

async function apiProcess(PORT = '0') {
  const api = await startApiProcess({ DATABASE_URL, PORT });
  onTestFinished(async () => void (await api.stop('SIGKILL')));
  return api;
}

/** A phone that has had 20 meals acknowledged, and holds 30 more. */
async function phoneWithUnsentMeals(apiUrl: string) {
  const me = await server.signIn();
  const phone = await openManualDevice(apiUrl, me);
  onTestFinished(phone.close);
  await phone.store.save({ meals: meals.slice(0, 20) });
  expect(await phone.syncOnce()).toBeNull();
  await phone.store.save({ meals: meals.slice(20) });

  /** The cursor counts writes, so it would show a record that was written twice. */
  async function expectOnServer(count: number) {
    const { changes, cursor } = await pull(me);
    const [summary] = await readSummaries(server.services.database, me.user.id, DAY, LOGGED_AT);
    expect([changes.meals!.length, cursor, summary!.kcalIn]).toEqual([count, count, count * 10]);
  }

  async function expectRecovery() {
    expect(await phone.countUnsent()).toBe(30);
    expect(await phone.syncOnce()).toBeNull();
    expect(await phone.countUnsent()).toBe(0);
    expect(await phone.store.summaries(DAY)).toMatchObject([{ kcalIn: 500 }]);
    await expectOnServer(50);
  }

  return { phone, expectOnServer, expectRecovery };
}

/** Lets a fault strike once a push has written its records and before it commits. */
async function duringPush(phone, fault: (lock) => Promise<unknown>): Promise<string | null> {
  const lock = await lockTable(DATABASE_URL, 'daily_summaries');
  const syncing = phone.syncOnce();
  await lock.untilWaiting(1);
  await fault(lock);
  await lock.release();
  return syncing;
}

test('the API is killed in the middle of a push, and later asked to stop in another', async () => {
  const api = await apiProcess();
  const killed = await phoneWithUnsentMeals(api.url);
  expect(await duringPush(killed.phone, () => api.stop('SIGKILL'))).toBe('unreachable');
  await killed.expectOnServer(20);

  const restarted = await apiProcess(new URL(api.url).port);
  await killed.expectRecovery();

  const spared = await phoneWithUnsentMeals(api.url);
  let exitCode;
  const failure = await duringPush(spared.phone, () => {
    exitCode = restarted.stop('SIGTERM');
    return waitUntil(() => restarted.lines.some((line) => line.includes('Shutting down')));
  });
  expect([failure, await exitCode]).toEqual([null, 0]);
  await spared.expectOnServer(50);
});

test('every database connection is cut in the middle of a push', async () => {
  const { phone, expectOnServer, expectRecovery } = await phoneWithUnsentMeals(server.url);
  expect(await duringPush(phone, (lock) => lock.cutOtherConnections())).toBe('unavailable');
  await expectOnServer(20);
  await expectRecovery();
});

test.each([
  ['push', 50],
  ['pull', 20],
] as const)('the reply to a %s is lost', async (name, storedMeanwhile) => {
  let lostPath = '';
  const link = await startLossyLink(server.url, (path) => path === lostPath);
  onTestFinished(link.close);
  const { phone, expectOnServer, expectRecovery } = await phoneWithUnsentMeals(link.url);

  lostPath = syncRoutes[name].path;
  expect(await phone.syncOnce()).toBe('unreachable');
  await expectOnServer(storedMeanwhile);
  lostPath = '';
  await expectRecovery();
});

test('a first sync that loses its third page keeps two, and resumes there', async () => {
  const me = await server.signIn();
  const notes = '語'.repeat(1000);
  const count = Math.ceil((2 * SYNC_LIMITS.pullBytes) / Buffer.byteLength(notes));
  await writeRecords(server.services, me.user.id, (writer) =>
    writer.save({ meals: range(count).map((n) => loggedMeal({ id: `m${n}`, kcal: 1, notes })) }),
  );
  let requests = 0;
  const link = await startLossyLink(server.url, () => ++requests === 3);
  onTestFinished(link.close);
  const tablet = await openManualDevice(link.url, me);
  onTestFinished(tablet.close);

  expect([await tablet.syncOnce(), await tablet.syncOnce()]).toEqual(['unreachable', null]);
  expect(requests).toBe(4);
  expect(await tablet.store.summaries(DAY)).toMatchObject([{ kcalIn: count }]);
});
