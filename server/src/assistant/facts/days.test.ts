import { expect, it } from 'vitest';
import { WATCH, askWithoutModel, steadyHistory } from '../../../../test/support/asking-user';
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
])('"%s" is %s', async (question, figure) => {
  const { text } = await askWithoutModel(question, RECORDS);
  expect(/^\D*\*\*(.+?)\*\*/.exec(text)?.[1]).toBe(figure);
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
