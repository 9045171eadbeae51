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
  ['a workout in small words', 'baseline', 'baseline, and you worked out'],
  ['a flat trend in small words', 'Mar,', 'Mar and held level,'],
  ['a cause in small words', 'Mar,', 'Mar during your period,'],
  ['a decimal point', '59', '.59'],
  ['a bound behind an article', 'was 59', 'was over the 59'],
  ['an open-ended date', 'over 9', 'from 9'],
  ['a direction moved to the other side', /higher.*/, 'and your baseline was higher.'],
  ['a comparison turned round', 'ms higher than', 'ms, and higher than that was'],
  ['a value made a change', /was (.*) higher than/, 'was higher by $1 than'],
  ['an average moved to another figure', /average (.*)3 ms/, '$1on average 3 ms'],
  ['a link', 'baseline', '[baseline](a)'],
  ['another script', 'baseline', 'baseline 病'],
])('refuses %s', (_, from, to) => {
  expect(saysTheSame(FACT, FACT.replace(from, to))).toBe(false);
});

it.each([
  ['The change was from 56 bpm to 53 bpm.', 'The change was to 56 bpm from 53 bpm.'],
  ['Your highest resting heart rate was 59 bpm.', 'Your resting heart rate was high at 59 bpm.'],
])('does not let "%s" become "%s"', (fact, sentence) => {
  expect(saysTheSame(fact, sentence)).toBe(false);
});
