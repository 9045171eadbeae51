import range from 'lodash/range.js';
import { expect, it } from 'vitest';
import { WATCH, askWithoutModel, steadyHistory } from '../../../../test/support/asking-user';
import { timedSleep } from '../../../../test/support/health-records';
import { loggedEntry, loggedHabit, loggedMeal } from '../../../../test/support/log-records';

const march = (day: number) => `2026-03-${String(day).padStart(2, '0')}`;
const RECORDS = {
  ...steadyHistory(),
  habits: [loggedHabit('wine', 'Alcohol', { kind: 'quantity', unit: 'drinks' })],
  habitEntries: [2, 3, 4, 11].map((day) =>
    loggedEntry('wine', march(day), { done: null, amount: 2 }),
  ),
  meals: [1, 12, 13, 14].map((day) =>
    loggedMeal({ id: `${day}`, date: march(day), proteinG: 10 * day, kcal: 100 * day }),
  ),
};

it.each([
  ['how many days did I not run', '27'],
  ['how many nights didn’t I get 7 hours', '4'],
  ['how many days was my hrv not above 55', '25'],
  ['how many nights did I sleep between 7 and 8 hours', '13'],
  ['how many days this week was my hrv above average', '7'],
  ['how many days did I hit my protein goal', '3'],
  ['how many days did I miss my protein goal', '1'],
  ['average hrv this week except weekends', '56 ms'],
  ['calories on days I don’t train', '1250 kcal'],
  ['how many alcohol free days', '3'],
  ['did I drink on Wednesday', '2'],
  ['hrv on nights I drank', '51 ms'],
  ['hrv when I don’t drink', '59 ms'],
  ['hrv the morning after a ride', '56 ms'],
  ['runs per week in the last 14 days', '1'],
  ['how far do I run a week, last 14 days', '7.5 km'],
  ['heart rate on Saturday’s run', '160 bpm'],
  ['Tuesday’s hrv', '55 ms'],
  ['did I drink more last week than this week', '6'],
  ['drinks per week', '4'],
  ['my workout streak', '1'],
  ['how many nights in a row have I slept over 7 hours', '0'],
  ['longest drinking streak', '3'],
  ['most consecutive rest days', '15'],
  ['streak without alcohol', '3'],
  ['when did I last drink', '4'],
  ['days since my last rest day', '2'],
  ['total alcohol this month', '8'],
  ['most drinks in one day', '2'],
  ['deep and rem combined last night', '180 min'],
  ['nights under 7 hours', '4'],
  ['did I get 8 hours last night', '400 min'],
  ['sleep two nights ago', '405 min'],
  ['how many drinks on Wednesday night', '2'],
  ['what percentage of nights did I sleep under 7 hours', '13.33%'],
  ['this week, what share of days did I train', '28.57%'],
  ['what fraction of this week’s workouts were runs', '66.67%'],
  ['what % of my runs this week were over 8 km', '50%'],
  ['what percent of the time do I hit my protein goal', '75%'],
  ['what proportion of days were alcohol free', '42.86%'],
  ['what share of wednesdays did I drink', '100%'],
])('"%s" is %s', async (question, figure) => {
  const { text } = await askWithoutModel(question, RECORDS);
  expect(/^\D*\*\*(.+?)\*\*/.exec(text)?.[1]).toBe(figure);
});

it.each([
  ['difference in hrv between Monday and Wednesday', /56 ms.* on 11 Mar.*2 ms.*54 ms.* on 9 Mar/],
  ['compare my hrv today to yesterday', /60 ms.*15 Mar.*59 ms.*14 Mar/],
  ['alcohol this month', /4\S* days.*8 drinks/],
  ['hrv this week compared with last', /9–15 Mar.*2–8 Mar/],
  ['What is HRV?', /^HRV, or heart rate variability.*60 ms/],
  ['what does resting heart rate mean', /^Resting heart rate is how often/],
  ['days with hrv between 50 and 55', /HRV of at least \S+ ms\S* and at most/],
  ['longest run', /^Your longest run was/],
  ['how long did I sleep', /^You slept \S+ min\S* \(6 h 40 min\) last night, 15 Mar\.$/],
  ['recovery today', /today, 15 Mar/],
  ['did I run last night', /no earlier than 17:00 yesterday, 14 Mar/],
  ['sleep stages last night', /^(?!.*Mar.*Mar).*15 Mar.*time awake/],
  ['nights under 7.5 hours', /below \S*7 h 30 min/],
])('words "%s"', async (question, wording) => {
  expect((await askWithoutModel(question, RECORDS)).text).toMatch(wording);
});

it.each([
  ['did I nap yesterday', '**40 min** yesterday, 14 Mar'],
  ['did I nap today', 'No nap was recorded today, 15 Mar'],
  ['how many naps this week', '**2** days with a nap'],
  ['how long did I nap this week', '**60 min**'],
  ['average nap length', '**30 min**'],
])('tells naps from the night: "%s"', async (question, told) => {
  const nights = [11, 12, 13, 14].map((day) => timedSleep(`${march(day)}T23:00`, 420));
  const naps = [timedSleep(`${march(12)}T14:00`, 20), timedSleep(`${march(14)}T14:00`, 40)];
  expect((await askWithoutModel(question, { sleep: [...nights, ...naps] })).text).toContain(told);
});

it('names no habit when none has a clear pattern', async () => {
  const habitEntries = range(1, 15).map((day) =>
    loggedEntry('tea', march(day), { done: day % 2 === 0 }),
  );
  const records = { ...steadyHistory(), habits: [loggedHabit('tea', 'Tea')], habitEntries };
  const { text } = await askWithoutModel('which habit helps my hrv most', records);
  expect(text).toMatch(/^None of your habits/);
});

it('counts no rest days before the first record', async () => {
  const newUser = { ...steadyHistory(WATCH, 5), workouts: [] };
  const { text } = await askWithoutModel('how many rest days', newUser);
  expect(text).toContain('You had **5** days with no workout over 11–15 Mar.');
});

it('answers "why" with what came before, and claims no cause', async () => {
  const { text } = await askWithoutModel('why was my hrv so high on Thursday', RECORDS);
  expect(text).toMatch(/57 ms.*baseline.*415 min.*“Alcohol” on 11 Mar.*cannot show the cause/s);
});

it('says when an average includes today’s unfinished meals', async () => {
  const meals = [...RECORDS.meals, loggedMeal({ date: march(15) })];
  expect((await askWithoutModel('average calories', { meals })).text).toContain('so far');
  expect((await askWithoutModel('average calories', RECORDS)).text).not.toContain('so far');
});

it('states the denominator of a stage share', async () => {
  const { text } = await askWithoutModel('what percent of my sleep is deep');
  expect(text).toContain('time awake included');
});
