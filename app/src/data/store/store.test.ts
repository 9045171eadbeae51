import { beforeEach, describe, expect, test, vi } from 'vitest';
import { connectSqlite } from '../../../../dev/device/node-sqlite';
import { dailyVital, timedSleep, workoutCopy } from '../../../../test/support/health-records';
import { LOGGED_AT, loggedMeal } from '../../../../test/support/log-records';
import { failureCode } from '../api/api-error';
import { historyStart, recordedMetrics, sourceCounts } from './history-queries';
import { countUnsentEdits } from './outbox';
import { newestRecords, recordById, recordsIn } from './record-queries';
import { openStore, type Store } from './store';

const editor = { deviceId: 'phone', now: () => LOGGED_AT };
let store: Store;
const mealIds = async () => (await store.read((sql) => recordsIn(sql, 'meals'))).map((m) => m.id);

beforeEach(async () => {
  store = await openStore(connectSqlite(), editor);
  return store.close;
});

describe('saving', () => {
  test('a record, its outbox entry and another table’s row stand or fall together', async () => {
    const listener = vi.fn();
    store.subscribe(listener);
    await store.transaction((tx) => tx.script('create table notes (text)'));
    const failing = store.transaction(async (tx) => {
      await tx.run('insert into notes values (?)', 'first');
      await tx.save({ meals: [loggedMeal()] });
      await tx.save({ meals: [loggedMeal({ id: 'feast', kcal: 6000 })] });
    });

    await expect(failing).rejects.toThrow(/kcal/);
    expect(await mealIds()).toEqual([]);
    expect(await store.read(countUnsentEdits)).toBe(0);
    expect(await store.read((sql) => sql.all('select * from notes'))).toEqual([]);
    expect(listener).not.toHaveBeenCalled();
  });

  test('overlapping saves all commit', async () => {
    await Promise.all(['a', 'b', 'c'].map((id) => store.save({ meals: [loggedMeal({ id })] })));
    expect(await mealIds()).toEqual(['a', 'b', 'c']);
    expect(await store.read(countUnsentEdits)).toBe(3);
  });

  test('text comes back as it was typed', async () => {
    const name = `"'); drop table records; -- ? \\ 🍜`;
    await store.save({ meals: [loggedMeal({ name })] });
    expect(await store.read((sql) => recordById(sql, 'meals', 'meal'))).toMatchObject({ name });
  });

  test('saving what is already stored is no edit', async () => {
    await store.save({ meals: [loggedMeal()] });
    const listener = vi.fn();
    store.subscribe(listener);
    await store.save({ meals: [loggedMeal({ name: ' Salmon bowl ' })] });
    await store.remove('meals', ['never-logged']);
    expect(listener).not.toHaveBeenCalled();
  });

  test('saving a removed record restores it', async () => {
    await store.save({ meals: [loggedMeal()] });
    await store.remove('meals', ['meal']);
    expect(await store.read((sql) => recordById(sql, 'meals', 'meal'))).toBeNull();
    await store.save({ meals: [loggedMeal()] });
    expect(await mealIds()).toEqual(['meal']);
  });

  test('a full disk refuses the save by name, keeps the rest readable and then recovers', async () => {
    const big = ['b', 'c', 'd', 'e', 'f'].map((id) => loggedMeal({ id, notes: '€'.repeat(1000) }));
    await store.save({ meals: [loggedMeal({ id: 'a' })] });
    await store.read((sql) => sql.all('pragma max_page_count = 1'));

    expect(await store.save({ meals: big }).catch(failureCode)).toBe('storageFull');
    expect(await mealIds()).toEqual(['a']);
    const month = await store.summaries({ from: '2026-02-10', to: '2026-03-10' });
    expect(month.at(-1)?.kcalIn).toBe(600);

    await store.read((sql) => sql.all('pragma max_page_count = 10000'));
    await store.save({ meals: big });
    expect(await store.read(countUnsentEdits)).toBe(6);
  });
});

describe('queries', () => {
  beforeEach(async () => {
    const removed = workoutCopy('2026-01-01T10:00', 30);
    await store.save({
      sleep: [timedSleep('2026-03-02T23:00', 400), timedSleep('2026-03-03T14:00', 30)],
      vitals: [
        dailyVital('hrv_sdnn_ms', '2026-03-04', 50, { source: 'watch' }),
        dailyVital('resting_hr_bpm', '2026-03-04', 0),
      ],
      workouts: [removed],
    });
    await store.remove('workouts', [removed.id]);
  });

  test('history starts at the first live record', async () => {
    expect(await store.read((sql) => historyStart(sql, ['workouts', 'sleep']))).toBe('2026-03-03');
    expect(await store.read((sql) => historyStart(sql, ['workouts']))).toBeNull();
  });

  test('a reading of 0 and a removed record supply no metric', async () => {
    expect(await store.read(recordedMetrics)).toEqual(['sleep', 'hrv']);
  });

  test('a source’s records are counted by metric and by day', async () => {
    expect(await store.read((sql) => sourceCounts(sql, 'oura'))).toMatchObject([
      { metric: 'sleep', records: 2, days: 1, lastAt: Date.parse('2026-03-03T14:30Z') },
    ]);
  });

  test('the newest record comes first, within a date too', async () => {
    const page = await store.read((sql) => newestRecords(sql, 'sleep', { limit: 1 }));
    expect(page).toMatchObject([{ asleepMin: 30 }]);
  });
});

test('a database from a newer version is left alone', async () => {
  const connection = connectSqlite();
  await connection.execAsync('pragma user_version = 99');
  await expect(openStore(connection, editor)).rejects.toThrow('A newer Dawnline');
});
