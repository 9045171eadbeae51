import { expect, it } from 'vitest';
import { recent } from '../period';
import type { Plan } from '../plan';
import { readCompoundQuestion } from './compound';

const CONTEXT = { today: '2026-03-15', habits: ['Alcohol', 'Coffee'], previous: null };

it.each<[string, Partial<Plan>[]]>([
  ['min and max hrv', [{ stat: 'min' }, { stat: 'max' }]],
  ['hrv, rhr and sleep today', [{ metric: 'hrv' }, { metric: 'rhr' }, { metric: 'sleep' }]],
  [
    'how long and how far was my last ride',
    [{ metric: 'workoutDuration' }, { metric: 'workoutDistance' }],
  ],
  ['how many runs this week vs last week', [{ period: recent(7) }, { period: recent(7, 7) }]],
  [
    'average sleep and total protein this week',
    [
      { stat: 'mean', period: recent(7) },
      { stat: 'sum', period: recent(7) },
    ],
  ],
  [
    'how many runs this week and how far',
    [{ kind: 'countWorkouts' }, { activity: 'run', period: recent(7) }],
  ],
])('plans each part of "%s"', (question, expected) => {
  expect(readCompoundQuestion(question, CONTEXT)).toMatchObject(expected);
});

it.each([
  'how many days did I run and swim',
  'hrv when I have coffee and alcohol',
  'difference between my hrv and rhr',
  'my longest sleep and what was my hrv',
  'my hrv and my mood',
])('does not split "%s"', (question) => {
  expect(readCompoundQuestion(question, CONTEXT)).toBeNull();
});
