import { expect, it } from 'vitest';
import { saysTheSame } from './check';

const FACT = 'Your average HRV was 59 ms over 9–15 Mar, 3 ms higher than your baseline.';

it.each([
  FACT,
  'Your HRV averaged 59 ms across 9-15 Mar, which is up 3 ms on your baseline.',
  "Overall, your mean HRV came in at 59 ms for 9–15 Mar, and that's 3 ms above baseline.",
])('accepts "%s"', (sentence) => {
  expect(saysTheSame(FACT, sentence)).toBe(true);
});

it.each([
  ['another number', '59', '95'],
  ['a number in words', '3 ms', 'five ms'],
  ['a sign', '3 ms', '-3 ms'],
  ['another unit', '59 ms', '59 bpm'],
  ['a bound for a figure', 'was 59', 'was over 59'],
  ['swapped figures', /59 ms(.*)3 ms/, '3 ms$159 ms'],
  ['another date', '9–15', '8–15'],
  ['a weekday', 'Mar,', 'Mar on Monday,'],
  ['no dates', ' over 9–15 Mar', ''],
  ['the other direction', 'higher', 'lower'],
  ['a judgement', 'higher', 'better'],
  ['a negation', 'was', 'was not'],
  ['another metric', 'HRV', 'sleep'],
  ['another statistic', 'average', 'lowest'],
  ['swapped subjects', /HRV(.*)baseline/, 'baseline$1HRV'],
  ['a workout', 'baseline', 'baseline during your run'],
  ['a diagnosis', 'baseline', 'baseline, so you have AFib'],
  ['a link', 'baseline', '[baseline](a)'],
  ['another script', 'baseline', 'baseline 病'],
])('refuses %s', (_, from, to) => {
  expect(saysTheSame(FACT, FACT.replace(from, to))).toBe(false);
});
