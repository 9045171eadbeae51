import type { WorkoutCopy } from '@dawnline/core/load/merge-workouts';
import { datesIn, lastDays } from '@dawnline/core/time/days';
import { expect, test } from 'vitest';
import { openStore } from '@/data/store/store';
import { connectSqlite } from '../../../../dev/device/node-sqlite';
import { workoutCopy } from '../../../../test/support/health-records';
import { readWeeksBefore, type ListItem } from './workout-weeks';

async function pagesOf(workouts: WorkoutCopy[], firstWeekday: number) {
  const store = await openStore(connectSqlite(), { deviceId: 'phone', now: () => 1 });
  await store.save({ workouts });
  async function pagesBefore(date: string): Promise<ListItem[][]> {
    const { items, next } = await store.read((sql) => readWeeksBefore(sql, date, firstWeekday));
    return [items, ...(next ? await pagesBefore(next) : [])];
  }
  return pagesBefore('2100-01-01');
}

test('weeks start on the locale’s first weekday, newest first', async () => {
  const saturdayToMonday = ['02', '03', '04'].map((day) => workoutCopy(`2027-01-${day}T09:00`, 50));
  const outline = async (firstWeekday: number) =>
    (await pagesOf(saturdayToMonday, firstWeekday))
      .flat()
      .map((item) => (item.kind === 'week' ? item.totals : item.workout.date));
  const [one, two] = [
    { count: 1, load: 30 },
    { count: 2, load: 60 },
  ];
  expect(await outline(1)).toEqual([one, '2027-01-04', two, '2027-01-03', '2027-01-02']);
  expect(await outline(0)).toEqual([two, '2027-01-04', '2027-01-03', one, '2027-01-02']);
});

test('no page cuts a week, or parts two copies that carry different dates', async () => {
  const copies = datesIn(lastDays(20 * 7, '2027-01-03')).flatMap((date) => {
    const start = Date.parse(`${date}T20:00-05:00`);
    return [
      workoutCopy(`${date}T20:00-05:00`, 50, { source: 'watch' }),
      workoutCopy(new Date(start).toISOString().slice(0, 16), 50, { source: 'healthStore' }),
    ];
  });
  const pages = await pagesOf(copies, 1);
  const totals = pages.flat().flatMap((item) => (item.kind === 'week' ? item.totals : []));
  expect(pages).toHaveLength(3);
  expect(totals).toEqual(Array(20).fill({ count: 7, load: 210 }));
});
