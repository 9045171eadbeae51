import { settingDrafts } from '@dawnline/core/records/settings';
import { deriveSummaries } from '@dawnline/core/summaries/derive';
import { SUMMARY_COLLECTIONS } from '@dawnline/core/summaries/reach';
import { addDays } from '@dawnline/core/time/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { connectSqlite } from '../../../../dev/device/node-sqlite';
import { dailyVital, timedSleep, workoutCopy } from '../../../../test/support/health-records';
import { LOGGED_AT, loggedMeal } from '../../../../test/support/log-records';
import { readSettings, recordsIn } from './record-queries';
import { openStore, type Store } from './store';

const ALL = { from: '2026-01-01', to: '2026-04-10' };
const date = fc.integer({ min: 2, max: 50 }).map((days) => addDays(ALL.from, days));
const id = fc.constantFrom('a', 'b', 'c', 'd');
const amount = fc.integer({ min: 100, max: 240 });

const save = fc
  .tuple(id, date, amount)
  .chain(([id, date, amount]) =>
    fc.constantFrom(
      { sleep: [timedSleep(`${date}T23:00`, amount, { id })] },
      { vitals: [dailyVital('hrv_rmssd_ms', date, amount, { id })] },
      { workouts: [workoutCopy(`${date}T10:00`, amount, { id, avgHr: 140 })] },
      { meals: [loggedMeal({ id, date, kcal: amount })] },
      { settings: settingDrafts({ maxHr: amount }) },
    ),
  );

const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ save }) },
  { weight: 1, arbitrary: fc.record({ remove: fc.constantFrom(...SUMMARY_COLLECTIONS), id }) },
  { weight: 3, arbitrary: fc.record({ readFrom: date }) },
);

function derivedAfresh(store: Store) {
  return store.read(async (sql) => {
    const records = {};
    for (const name of SUMMARY_COLLECTIONS) records[name] = await recordsIn(sql, name);
    const settings = await readSettings(sql);
    return deriveSummaries(records, { range: ALL, settings, now: LOGGED_AT });
  });
}

test('cached summaries equal fresh ones after any saves, moves, removals and reads', async () => {
  const holds = fc.asyncProperty(
    fc.array(step, { minLength: 25, maxLength: 40 }),
    async (steps) => {
      const store = await openStore(connectSqlite(), { deviceId: 'phone', now: () => LOGGED_AT });
      for (const next of steps) {
        if ('save' in next) await store.save(next.save);
        else if ('remove' in next) await store.remove(next.remove, [next.id]);
        else await store.summaries({ from: next.readFrom, to: addDays(next.readFrom, 40) });
      }
      expect(await store.summaries(ALL)).toEqual(await derivedAfresh(store));
      await store.close();
    },
  );
  await fc.assert(holds, { numRuns: 25 });
});

test('a meal outdates only its own date', async () => {
  let now = LOGGED_AT;
  const store = await openStore(connectSqlite(), { deviceId: 'phone', now: () => now });
  await store.summaries(ALL);
  now += 1;
  await store.save({ meals: [loggedMeal()] });

  const renewed = (await store.summaries(ALL)).filter(({ computedAt }) => computedAt === now);
  expect(renewed).toMatchObject([{ date: '2026-03-10', kcalIn: 600 }]);
});

test('a record that moves far outside the cached dates invalidates its previous date', async () => {
  const store = await openStore(connectSqlite(), { deviceId: 'phone', now: () => LOGGED_AT });
  const day = { from: '2026-03-10', to: '2026-03-10' };
  await store.save({ meals: [loggedMeal()] });
  expect(await store.summaries(day)).toMatchObject([{ kcalIn: 600 }]);

  await store.save({ meals: [loggedMeal({ date: '2024-03-10' })] });

  expect(await store.summaries(day)).toMatchObject([{ kcalIn: null }]);
});

test('a record before the cached dates invalidates the summary whose baseline includes it', async () => {
  const store = await openStore(connectSqlite(), { deviceId: 'phone', now: () => LOGGED_AT });
  const day = { from: '2026-03-10', to: '2026-03-10' };
  expect(await store.summaries(day)).toMatchObject([{ baselineNights: 0 }]);

  await store.save({ vitals: [dailyVital('hrv_rmssd_ms', addDays(day.from, -30), 60)] });

  expect(await store.summaries(day)).toMatchObject([{ baselineNights: 1 }]);
});
