import { SYNC_LIMITS } from '@dawnline/core/api/sync';
import { DAY_MS } from '@dawnline/core/time/days';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { dailyVital } from '../../../test/support/health-records';
import { LOGGED_AT, loggedHabit, loggedMeal } from '../../../test/support/log-records';
import { pull, push, stamped } from '../../../test/support/sync-calls';
import { startTestServer, type TestServer, type TestUser } from '../../../test/support/test-server';
import { writeRecords } from './record-writer';

let now = LOGGED_AT + DAY_MS;
let server: TestServer;
let me: TestUser;

beforeAll(async () => {
  server = await startTestServer({
    env: { SYNCS_PER_USER_PER_MINUTE: '10' },
    services: { now: () => now },
  });
});
beforeEach(async () => {
  me = await server.signIn();
});
afterAll(() => server.close());

const pushMeal = (fields) => push(me, { meals: [loggedMeal(fields)] });
const storedMeals = async () => (await pull(me)).changes.meals;

test('of an id repeated in a batch, the latest edit is stored', async () => {
  const edits = [1, 3, 2].map((n) => loggedMeal({ kcal: n, updatedAt: LOGGED_AT + n }));
  await push(me, { meals: edits });
  expect(await storedMeals()).toEqual([edits[1]]);
});

test('each bad record is refused by itself, with its cause', async () => {
  const { refused } = await push(me, {
    meals: [loggedMeal({ id: 'feast', kcal: 6000 }), loggedMeal(), null],
    habits: [loggedHabit('one', 'Tea'), loggedHabit('two', 'Tea')],
  });
  expect(refused).toMatchObject([
    {
      collection: 'meals',
      id: 'feast',
      reason: 'invalid',
      message: expect.stringMatching(/^kcal: /),
    },
    { collection: 'meals', id: '', reason: 'invalid' },
  ]);
  expect(await storedMeals()).toEqual([loggedMeal()]);
});

test('text that PostgreSQL cannot hold is cleaned, and the device is told', async () => {
  const { corrections } = await pushMeal({
    name: 'So\0up 🍲\ud83d',
    notes: `"'); drop table meals; --\\`,
  });
  expect(corrections.meals).toMatchObject([
    { name: 'Soup 🍲', notes: `"'); drop table meals; --\\` },
  ]);
  expect(await storedMeals()).toEqual(corrections.meals);
});

test('a clock that is a day fast does not beat a later edit', async () => {
  const fast = await pushMeal({ kcal: 1, updatedAt: now + DAY_MS, updatedBy: 'fast' });
  expect(fast.corrections.meals).toMatchObject([{ updatedAt: now }]);
  now += 1000;
  await pushMeal({ kcal: 2, updatedAt: now });
  expect(await storedMeals()).toMatchObject([{ kcal: 2 }]);
});

test('capped edits keep their order within a millisecond, and a repeat changes nothing', async () => {
  const second = { kcal: 2, updatedAt: now + DAY_MS + 1 };
  await pushMeal({ kcal: 1, updatedAt: now + DAY_MS });
  await pushMeal(second);
  const before = await pull(me);
  now += 1000;
  const repeat = await pushMeal(second);

  expect(before.changes.meals).toMatchObject([{ kcal: 2 }]);
  expect(repeat.corrections).toEqual(before.changes);
  expect((await pull(me, before.cursor)).changes).toEqual({});
});

test('a record that loses is answered with the winner', async () => {
  const winner = loggedMeal({ kcal: 2, updatedAt: LOGGED_AT + 1 });
  await pushMeal(winner);
  expect((await pushMeal({ kcal: 1 })).corrections).toEqual({ meals: [winner] });
});

test.each([[['a', 'b']], [['b', 'a']]])(
  'a tie ends the same when it arrives as %j',
  async (order) => {
    for (const updatedBy of order) await pushMeal({ name: updatedBy, updatedBy });
    expect(await storedMeals()).toMatchObject([{ name: 'b' }]);
  },
);

test('a retried push does not bring back a deleted record', async () => {
  await pushMeal({});
  await pushMeal({ deleted: true, updatedAt: LOGGED_AT + 1 });
  await pushMeal({});
  expect(await storedMeals()).toMatchObject([{ deleted: true }]);
});

test('a device can neither forge a wearable’s record nor take over its id', async () => {
  const ring = dailyVital('hrv_rmssd_ms', '2026-03-10', 55, { source: 'oura' });
  await writeRecords(server.services, me.user.id, (writer) => writer.save({ vitals: [ring] }));
  const before = await pull(me);

  const { refused, corrections } = await push(me, {
    vitals: [
      stamped({ ...ring, id: 'forged' }),
      stamped({ ...ring, source: 'watch' }, { updatedAt: now + 1, deleted: true }),
    ],
  });
  expect(refused.map(({ reason }) => reason)).toEqual(['serverOwned', 'serverOwned']);
  expect(corrections).toEqual(before.changes);
  expect((await pull(me)).changes).toEqual(before.changes);
});

test('the cursor moves past a push only for a device that had missed nothing', async () => {
  const first = await push(me, { meals: [loggedMeal({ id: 'a' })] }, 0);
  expect((await pull(me, first.cursor)).changes).toEqual({});

  const behind = await push(me, { meals: [loggedMeal({ id: 'b' })] }, 0);
  expect((await pull(me, behind.cursor)).changes.meals).toHaveLength(2);
});

test('a push past a limit is refused whole', async () => {
  await expect(push(me, { meals: Array(SYNC_LIMITS.pushRecords + 1).fill({}) })).rejects.toThrow(
    'at most 5000 records',
  );
  await expect(pushMeal({ notes: 'x'.repeat(SYNC_LIMITS.pushBytes) })).rejects.toMatchObject({
    code: 'tooLarge',
  });
  await expect(pushMeal({ notes: JSON.parse('['.repeat(30) + ']'.repeat(30)) })).rejects.toThrow(
    'at most 20 levels',
  );
  expect(await storedMeals()).toBeUndefined();
});

test('pushes are limited by the minute', async () => {
  for (let n = 0; n < 10; n++) await pushMeal({});
  await expect(pushMeal({})).rejects.toMatchObject({ status: 429 });
  now += 60_000;
  await expect(pushMeal({})).resolves.toMatchObject({ refused: [] });
});
