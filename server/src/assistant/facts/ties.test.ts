import { expect, it } from 'vitest';
import { askWithoutModel } from '../../../../test/support/asking-user';

it.each([
  ['highest resting heart rate this week', 'It was the same on 10 Mar and 12 Mar.'],
  ['second highest resting heart rate this week', 'It was the same on 10 Mar and 14 Mar.'],
  ['highest resting heart rate', 'It was the same on 14 other days.'],
])('reports the tied dates for "%s"', async (question, expected) => {
  const { text } = await askWithoutModel(question);
  expect(text.replaceAll('**', '')).toContain(expected);
});

it('reports no tie for a unique extreme', async () => {
  const { text } = await askWithoutModel('highest hrv this week');
  expect(text).toContain('15 Mar. I looked at');
});
