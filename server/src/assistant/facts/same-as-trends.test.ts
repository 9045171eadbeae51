import { habitPatterns } from '@dawnline/core/patterns/habit-patterns';
import { DEFAULT_SETTINGS as settings } from '@dawnline/core/records/settings';
import { deriveSummaries } from '@dawnline/core/summaries/derive';
import { datesIn, lastDays } from '@dawnline/core/time/days';
import { averageStages } from '@dawnline/core/trends/stage-averages';
import { trendOf } from '@dawnline/core/trends/trend';
import { expect, it } from 'vitest';
import { TODAY, askWithoutModel } from '../../../../test/support/asking-user';
import { dailyVital, untimedSleep, workoutCopy } from '../../../../test/support/health-records';
import { loggedEntry, loggedHabit, loggedMeal } from '../../../../test/support/log-records';

const range = lastDays(30, TODAY);
const nights = datesIn(lastDays(24, TODAY));
const isAfterDrinks = (night) => night % 4 === 1;

// The history starts inside the range, HRV changes source, and some nights report no REM.
const records = {
  vitals: nights.flatMap((date, night) => [
    night < 21
      ? dailyVital('hrv_rmssd_ms', date, (isAfterDrinks(night) ? 38 : 50) + (night % 5))
      : dailyVital('hrv_sdnn_ms', date, 90, { source: 'watch' }),
    dailyVital('resting_hr_bpm', date, 50 + (night % 3) + (isAfterDrinks(night) ? 6 : 0)),
  ]),
  sleep: nights.map((date, night) =>
    untimedSleep(date, 400.4 + night, {
      deepMin: 70,
      lightMin: 240,
      remMin: night % 2 ? 90 : null,
    }),
  ),
  workouts: [workoutCopy('2026-03-10T10:00', 50)],
  meals: datesIn(range).flatMap((date, day) => (day % 2 ? loggedMeal({ date, kcal: 2000 }) : [])),
  habits: [loggedHabit('alcohol', 'Alcohol')],
  habitEntries: nights.map((date, night) =>
    loggedEntry('alcohol', date, { done: isAfterDrinks(night + 1) }),
  ),
};
const summaries = deriveSummaries(records, { range: lastDays(90, TODAY), settings, now: 0 });

async function answered(subject) {
  const { text } = await askWithoutModel(`average ${subject} over the last 30 days`, records);
  return Number(/\d[\d.]*/.exec(text)[0]);
}

it.each([
  ['hrv', 'HRV'],
  ['rhr', 'resting heart rate'],
  ['sleep', 'sleep'],
  ['recovery', 'recovery'],
  ['load', 'acute load'],
  ['calories', 'calories eaten'],
])('gives the average %s that Trends shows', async (metric, subject) => {
  const { average } = trendOf(metric, { summaries, range, loadStart: nights[0] });
  expect(await answered(subject)).toBeCloseTo(average, 1);
});

it('averages 2,000 kcal on 15 of 30 days as 2,000', async () => {
  expect(await answered('calories eaten')).toBe(2000);
});

it('leaves a night that lacks a stage out of its average, as Trends does', async () => {
  expect([await answered('REM sleep'), averageStages(summaries).rem]).toEqual([90, 90]);
});

it('tells the pattern that Trends shows, with its counts and interval', async () => {
  const input = { habits: records.habits, entries: records.habitEntries, summaries, range };
  const shown = habitPatterns(input).find(({ metric }) => metric === 'rhr');
  const [low, high] = shown.effect.interval.map(Math.round);
  const { text } = await askWithoutModel('does alcohol affect my resting heart rate', records);
  expect(shown).toMatchObject({ verdict: 'higher', nightsWith: 6, nightsWithout: 17 });
  expect(text).toMatch(/6 nights after .* 17 nights without/);
  expect(text).toContain(`higher after it, likely by **${low} bpm** to **${high} bpm**.`);
});
