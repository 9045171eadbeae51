import { expect, it } from 'vitest';
import { askWithoutModel } from '../../../../test/support/asking-user';

async function getAnswerText(question: string) {
  return (await askWithoutModel(question)).text.replaceAll('**', '');
}

it.each([
  ['top 3 hrv readings', 'HRV was 60 ms on 15 Mar. Next came 59 ms on 14 Mar and 58 ms on 13 Mar.'],
  ['my two worst nights', 'shortest sleep was 400 min (6 h 40 min) on 15 Mar. Next came 405 min'],
  ['top 2 lowest hrv days', 'lowest HRV was 31 ms on 14 Feb. Next came 32 ms on 15 Feb.'],
  ['second longest run', 'second longest run duration was 50 min on 14 Mar.'],
  ['fifth longest run', 'not enough data'],
])('ranks single values: "%s"', async (question, expected) => {
  expect(await getAnswerText(question)).toContain(expected);
});

it.each([
  ['most km in a single day', '30 km on 10 Mar.'],
  ['total distance by sport', '31.09 km for runs and 25 km for rides.'],
  ['which week did I run the most', '16.09 km over 23 Feb–1 Mar. Next came 15 km over 9–15 Mar'],
  ['which week did I run the least', 'was 0 km over 16–22 Feb.'],
  ['what day of the week do I train most', 'count was 2 on Tuesdays.'],
  ['which weekday had the best hrv in the last 14 days', 'average HRV was 56.5 ms on Sundays.'],
  ['hrv for each of the last 2 days', '59 ms on 14 Mar and 60 ms on 15 Mar.'],
])('aggregates by group: "%s"', async (question, expected) => {
  expect(await getAnswerText(question)).toContain(expected);
});

it.each([
  ['heart rate on my longest run', /^\D*140 bpm.* 1 Mar/],
  ['hrv the day after my longest run', /^\D*47 ms.* 2 Mar/],
  ['hrv on my best night', /^\D*31 ms.* 14 Feb/],
  ['sleep on the day my hrv was lowest', /^\D*545 min.* 14 Feb/],
])('selects a record by another metric: "%s"', async (question, expected) => {
  expect(await getAnswerText(question)).toMatch(expected);
});

it.each([
  ['range of my hrv this week', '6 ms'],
  ['variance of my hrv over the last 5 days', '2.5 '],
  ['variance of my run distance in miles this week', '4.83 '],
  ['interquartile range of my hrv over the last 5 days', '2 ms'],
  ['90th percentile of my hrv over the last 11 days', '59 ms'],
  ['coefficient of variation of my hrv over the last 3 days', '1.69%'],
  ['slope of my sleep', '-5 min'],
  ['biggest drop in sleep', '5 min'],
  ['ratio of deep sleep to rem', '0.8 '],
  ['percent change in hrv from last week to this week', '14%'],
  ['what share of my distance this week was running', '37.5%'],
  ['average pace this week', '5:20 min/km'],
  ['fastest run', '5:00 min/km'],
  ['how many minutes a day did I exercise this week', '20 min'],
  ['total km running and cycling this week', '40 km'],
])('leads with the derived figure: "%s"', async (question, expected) => {
  expect(await getAnswerText(question)).toMatch(new RegExp(`^\\D* ${expected}`));
});

it('compares two sports over the same period', async () => {
  expect(await getAnswerText('did I run or cycle further this week')).toContain(
    '15 km over 9–15 Mar. That is 10 km less than your ride distance of 25 km.',
  );
});

it('uses workout calories when no source provides active energy', async () => {
  expect(await getAnswerText('how many calories did I burn this week')).toContain(
    'workout calorie burn was 800 kcal',
  );
});
