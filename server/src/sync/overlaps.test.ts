// The sync rules that show only when work overlaps. A table lock holds each overlap in place.
import range from 'lodash/range.js';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { apiCaller } from '../../../test/support/api-caller';
import { LOGGED_AT, loggedHabit, loggedMeal } from '../../../test/support/log-records';
import { pull, pullAll, push, stamped } from '../../../test/support/sync-calls';
import { lockTable } from '../../../test/support/table-lock';
import { startTestServer, type TestServer } from '../../../test/support/test-server';
import { buildServer } from '../http/server';
import { writeRecords } from './record-writer';
import { readSummaries } from './summaries';
import { createTurns } from './turns';

const inUserTurn = vi.fn(createTurns());
let server: TestServer;
let secondApi;

beforeAll(async () => {
  server = await startTestServer({ services: { inUserTurn } });
  // With turns of its own it is, to the database, another process.
  secondApi = await buildServer({ ...server.services, inUserTurn: createTurns() });
  await secondApi.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(async () => {
  await secondApi.close();
  await server.close();
});

const lock = (table: string, options = {}) =>
  lockTable(server.services.settings.DATABASE_URL, table, options);
const setting = (id: string, value: unknown) => stamped({ id, value });

async function twoDevices() {
  const phone = await server.signIn();
  return { phone, tablet: apiCaller(secondApi.listeningOrigin, phone.token) };
}

test('a later push cannot commit first and carry a cursor past an earlier one', async () => {
  const { phone, tablet } = await twoDevices();
  const summaries = await lock('daily_summaries');
  const slow = push(phone, { meals: [loggedMeal()] });
  await summaries.untilWaiting(1);
  const quick = push(tablet, { settings: [setting('units', 'imperial')] });
  await summaries.untilWaiting(2);

  const between = await pull(phone);
  await summaries.release();
  await Promise.all([slow, quick]);

  expect(between.changes).toEqual({});
  expect((await pull(phone, between.cursor)).changes).toEqual({
    meals: [loggedMeal()],
    settings: [setting('units', 'imperial')],
  });
});

test('two batches in opposite order do not deadlock', async () => {
  const { phone, tablet } = await twoDevices();
  const batch = (updatedBy: string) =>
    range(400).map((n) => loggedMeal({ id: `m${n}`, updatedBy }));
  const meals = await lock('meals');
  const pushes = [
    push(phone, { meals: batch('a') }),
    push(tablet, { meals: batch('b').reverse() }),
  ];
  await meals.untilWaiting(2);
  await meals.release();
  await Promise.all(pushes);

  const { changes } = await pullAll(phone);
  expect(changes.meals!.map(({ updatedBy }) => updatedBy)).toEqual(Array(400).fill('b'));
});

test('a day’s total counts both of two simultaneous pushes', async () => {
  const { phone, tablet } = await twoDevices();
  const summaries = await lock('daily_summaries');
  const pushes = [
    push(phone, { meals: [loggedMeal({ id: 'lunch', kcal: 600 })] }),
    push(tablet, { meals: [loggedMeal({ id: 'snack', kcal: 150 })] }),
  ];
  await summaries.untilWaiting(2);
  await summaries.release();
  await Promise.all(pushes);

  const day = { from: '2026-03-10', to: '2026-03-10' };
  const [summary] = await readSummaries(server.services.database, phone.user.id, day, LOGGED_AT);
  expect(summary!.kcalIn).toBe(750);
});

test('a pull reads every table as of one moment', async () => {
  const { phone, tablet } = await twoDevices();
  const before = {
    settings: [setting('units', 'imperial')],
    meals: [loggedMeal()],
    habits: [loggedHabit('tea', 'Tea')],
  };
  await push(phone, before);

  // While the pull waits for one table, a push changes the tables on either side of it.
  const after = {
    settings: [setting('appearance', 'dark')],
    habits: [loggedHabit('tea', 'Green tea', { updatedAt: LOGGED_AT + 1 })],
  };
  const meals = await lock('meals', { reads: true });
  const stalled = pull(phone);
  await meals.untilWaiting(1);
  await push(tablet, after);
  await meals.release();

  const first = await stalled;
  expect(first.changes).toEqual(before);
  expect((await pull(phone, first.cursor)).changes).toEqual(after);
});

test('one user’s waiting pushes leave the pool to others', async () => {
  const [busy, other] = [await server.signIn(), await server.signIn()];
  const meals = await lock('meals');
  inUserTurn.mockClear();
  const waiting = range(20).map((n) => push(busy, { meals: [loggedMeal({ id: `m${n}` })] }));
  await vi.waitFor(() => expect(inUserTurn).toHaveBeenCalledTimes(20), 30_000);

  await expect(push(other, { settings: [setting('units', 'imperial')] })).resolves.toMatchObject({
    cursor: 1,
  });

  await meals.release();
  await Promise.all(waiting);
  expect((await pull(busy)).changes.meals).toHaveLength(20);
});

test('a write that waited while its user was deleted brings nothing back', async () => {
  const me = await server.signIn();
  const meals = await lock('meals');
  const deletion = server.query('delete from users where id = $1', [me.user.id]);
  await meals.untilWaiting(1);
  const writes = Promise.allSettled([
    push(me, { meals: [loggedMeal()] }),
    writeRecords(server.services, me.user.id, (writer) => writer.save({ meals: [loggedMeal()] })),
  ]);
  await meals.untilWaiting(2);
  await meals.release();
  await deletion;

  const refusal = { reason: { status: 401, code: 'accountDeleted' } };
  expect(await writes).toMatchObject([refusal, refusal]);
  expect(await server.query('select from meals where user_id = $1', [me.user.id])).toEqual([]);

  const again = await server.signIn(me.user.email!);
  await expect(push(me, { meals: [loggedMeal()] })).rejects.toMatchObject(refusal.reason);
  expect((await pull(again)).changes).toEqual({});
});
