import { expect, it } from 'vitest';
import { askWithoutModel, steadyHistory } from '../../../../test/support/asking-user';
import { timedSleep } from '../../../../test/support/health-records';
import { loggedEntry, loggedHabit } from '../../../../test/support/log-records';

const CUPS_BY_DATE = { '2026-03-11': 3, '2026-03-12': 1, '2026-03-13': 4 };
const RECORDS = {
  ...steadyHistory(),
  habits: [
    loggedHabit('coffee', 'Coffee', { kind: 'quantity', unit: 'cups' }),
    loggedHabit('alcohol', 'Alcohol'),
  ],
  habitEntries: [
    ...Object.entries(CUPS_BY_DATE).map(([date, amount]) =>
      loggedEntry('coffee', date, { done: null, amount }),
    ),
    loggedEntry('alcohol', '2026-03-14', { done: true }),
  ],
};

async function getFirstFigure(question: string, records: object = RECORDS) {
  const { text } = await askWithoutModel(question, records);
  return /^\D*\*\*(.+?)\*\*/.exec(text)?.[1];
}

it('counts the days above a habit amount', async () => {
  expect(await getFirstFigure('how many days did I drink more than 2 coffees')).toBe('2');
});

it('reads a logged day with no entry for the habit as zero', async () => {
  expect(await getFirstFigure('how many days did I have fewer than 2 coffees')).toBe('2');
});

it('pairs a habit amount with the following night', async () => {
  expect(await getFirstFigure('hrv after 3+ coffees')).toBe('58 ms');
});

it('declines an amount of a yes-or-no habit', async () => {
  const { outcome } = await askWithoutModel('days with more than 2 drinks', RECORDS);
  expect(outcome).toBe('unavailable');
});

it('tests the sum of a date’s workouts', async () => {
  expect(await getFirstFigure('how many days this week did I train over 80 minutes')).toBe('1');
});

it('tests each workout when workouts are counted', async () => {
  expect(await getFirstFigure('how many workouts this week were over 80 minutes')).toBe('0');
});

it('counts a rest day as a total of zero', async () => {
  expect(await getFirstFigure('how many days this week did I exercise under 60 minutes')).toBe('6');
});

it('answers a yes-or-no question about a period with its total', async () => {
  expect(await getFirstFigure('did I run more than 12 km this week')).toBe('15 km');
});

it('compares the days that pass a condition with those that fail it', async () => {
  const { text } = await askWithoutModel('is my hrv higher when I sleep under 7 hours');
  expect(text).toMatch(/58\.5 ms.*15 ms\S* higher.*43\.5 ms/);
});

it.each([
  ['how many nights did I go to bed after 11', '2'],
  ['how many nights did I go to bed after midnight', '1'],
  ['how many nights was I in bed before 10:30 pm', '1'],
  ['how many days did I wake up before 7', '2'],
])('orders times of day across midnight: "%s"', async (question, expected) => {
  const sleep = ['12T22:00', '13T23:30', '15T00:45'].map((time) =>
    timedSleep(`2026-03-${time}`, 420),
  );
  expect(await getFirstFigure(question, { sleep })).toBe(expected);
});
