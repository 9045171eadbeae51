import { datesIn, lastDays } from '@dawnline/core/time/days';
import { expect, it } from 'vitest';
import { TODAY, askWithoutModel } from '../../../../test/support/asking-user';
import { workoutCopy } from '../../../../test/support/health-records';

it('itemises workouts of several sports', async () => {
  const { text } = await askWithoutModel('list my workouts this week');
  expect(text).toMatch(/\(run\) on 10 Mar, .* \(ride\) on 10 Mar and .* \(run\) on 14 Mar\./);
});

it('says how to see each workout when there are too many to itemise', async () => {
  const workouts = datesIn(lastDays(11, TODAY)).map((date) => workoutCopy(`${date}T08:00`, 30));
  const { text } = await askWithoutModel('list my workouts', { workouts });
  expect(text).toContain('To see each workout, ask about fewer days.');
});

it('explains a total of 0 when no workout matches', async () => {
  const { text } = await askWithoutModel('how many calories did I burn on my run today');
  expect(text).toContain('No matching run was recorded.');
});

it('compares sleep with the reference duration of the recovery score', async () => {
  const { text } = await askWithoutModel('did I sleep enough last night');
  expect(text).toContain('**50 min** less than your recovery score’s mark of **7 h 30 min**');
});

it('notes that a sleep stage baseline is not a recommendation', async () => {
  const { text } = await askWithoutModel('am I getting enough deep sleep');
  expect(text).toContain('not a recommended amount');
});
