import { expect, it } from 'vitest';
import { dailyVital, timedSleep, workoutCopy } from '../../../test/support/health-records';
import { DEFAULT_SETTINGS } from '../records/settings';
import { deriveSummaries } from '../summaries/derive';
import { datesIn, lastDays } from '../time/days';
import { trendInputRange, trendOf } from './trend';

const TODAY = '2026-03-10';

function trend(metric, days, records, loadStart = null) {
  const range = lastDays(days, TODAY);
  const request = { range: trendInputRange(range), settings: DEFAULT_SETTINGS, now: 0 };
  return trendOf(metric, { summaries: deriveSummaries(records, request), range, loadStart });
}

it('averages 2,000 kcal on 15 of 30 days as 2,000', () => {
  const meals = datesIn(lastDays(30, TODAY))
    .filter((_, day) => day % 2)
    .map((date) => ({ date, kcal: 2000, proteinG: 0, carbsG: 0, fatG: 0 }));
  const { average, daysAveraged, previousAverage, points } = trend('calories', 30, { meals });
  expect([average, daysAveraged, previousAverage]).toEqual([2000, 15, null]);
  expect(points.slice(0, 2).map(({ value }) => value)).toEqual([null, 2000]);
});

it('charts the 23-hour day of a clock change, with the hours really slept', () => {
  const { points } = trend('sleep', 7, { sleep: [timedSleep('2026-03-07T23:00-05:00', 420)] });
  expect(points.map(({ summary }) => summary.date.slice(8)).join()).toBe('04,05,06,07,08,09,10');
  expect(points[4].value).toBe(420);
});

it('marks a change of source, and averages one series only', () => {
  const vitals = datesIn(lastDays(14, TODAY)).map((date, day) =>
    day < 12
      ? dailyVital('hrv_rmssd_ms', date, day < 7 ? 40 : 44)
      : dailyVital('hrv_sdnn_ms', date, 90, { source: 'watch' }),
  );
  const { points, ...figures } = trend('hrv', 7, { vitals });
  expect(points.findIndex(({ sourceChanged }) => sourceChanged)).toBe(5);
  expect(points[6]).toMatchObject({ value: 90, baseline: null, sourceChanged: false });
  expect(figures).toMatchObject({ average: 44, previousAverage: 40, series: { source: 'oura' } });
});

it('shows no load before the history starts', () => {
  const workouts = [workoutCopy('2026-03-09T10:00', 50)];
  const values = trend('load', 7, { workouts }, '2026-03-09').points.map(({ value }) => value);
  expect(values).toEqual([null, null, null, null, null, 30, 30]);
});
