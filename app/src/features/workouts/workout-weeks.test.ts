import { mergeWorkouts } from '@dawnline/core/load/merge-workouts';
import { expect, test } from 'vitest';
import { workoutCopy } from '../../../../test/support/health-records';
import { byWeek } from './workout-weeks';

const saturdayToMonday = mergeWorkouts(
  ['02', '03', '04'].map((day) => workoutCopy(`2027-01-${day}T09:00`, 50)),
  190,
);

function outline(firstWeekday: number, hasOlder: boolean) {
  return byWeek(saturdayToMonday, { firstWeekday, hasOlder }).map((item) =>
    item.kind === 'week' ? item.totals : item.workout.date,
  );
}

test('weeks start on the locale’s first weekday, newest first', () => {
  const [one, two] = [
    { count: 1, load: 30 },
    { count: 2, load: 60 },
  ];
  expect(outline(1, false)).toEqual([one, '2027-01-04', two, '2027-01-03', '2027-01-02']);
  expect(outline(0, false)).toEqual([two, '2027-01-04', '2027-01-03', one, '2027-01-02']);
});

test('a week that the next page may add to has no total yet', () => {
  expect(outline(1, true)[2]).toBeNull();
});
