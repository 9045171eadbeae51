import { describe, expect, it } from 'vitest';
import { recent } from '../period';
import type { Plan } from '../plan';
import { readQuestion } from './read-question';

const CONTEXT = { today: '2026-03-15', habits: ['Alcohol'], previous: null };

describe.each<[string, [question: string, expected: Partial<Plan>][]]>([
  [
    '"daily" and "weekly" as a series',
    [
      ['show my daily calories for the last 5 days', { kind: 'listValues', groupBy: 'day' }],
      ['nightly hrv last week', { kind: 'listValues', groupBy: 'day' }],
      ['show my weekly mileage', { kind: 'listValues', groupBy: 'week' }],
      ['weekly averages of my resting heart rate', { groupBy: 'week', stat: 'mean' }],
      ['my weekly deep sleep averages', { groupBy: 'week', stat: 'mean' }],
      ['weekly average sleep this month', { groupBy: 'week', stat: 'mean' }],
    ],
  ],
  [
    '"daily" and "weekly" as a rate',
    [
      ['what is my daily protein intake', { kind: 'statistic', stat: 'mean' }],
      ['show my average daily protein', { kind: 'statistic', stat: 'mean' }],
      ['show me how many km I run per week', { kind: 'statistic', stat: 'weekly' }],
      ['weekly average sleep', { kind: 'statistic', period: recent(7) }],
    ],
  ],
  [
    '"to date" as a calendar period',
    [
      ['my month-to-date average hrv', { period: { from: '2026-03-01', to: 'today' } }],
      ['distance for this week to date', { period: { from: 'monday', to: 'today' } }],
    ],
  ],
  [
    'the period of a trend',
    [
      [
        'hrv trend since 6 March',
        { kind: 'compare', period: { from: '2026-03-11', to: '2026-03-15' }, otherPeriod: null },
      ],
      ['hrv trend this week', { kind: 'trend', period: recent(7) }],
    ],
  ],
  [
    'the subject of a duration word in a relation',
    [
      ['do longer workouts lead to more deep sleep', { otherMetric: 'workoutDuration' }],
      ['does workout duration affect my sleep', { otherMetric: 'workoutDuration' }],
      ['is sleep duration related to training', { otherMetric: 'load' }],
    ],
  ],
  [
    'a stage as a part of sleep',
    [
      ['what percent of my sleep is deep', { metric: 'deepShare', stat: 'mean', period: null }],
      ['how much of my sleep is rem', { metric: 'rem', stat: 'mean', period: null }],
      ['what share of my sleep was rem last week', { metric: 'remShare', stat: 'mean' }],
    ],
  ],
  [
    'redundant qualifiers and synonyms',
    [
      ['average fat content of my dinners', { metric: 'fat', meal: 'dinner' }],
      ['my average overnight hrv', { metric: 'hrv', stat: 'mean' }],
      ['does alcohol have a measurable effect on my hrv', { kind: 'habitEffect' }],
      ['my longest period without alcohol', { kind: 'streak', days: 'withoutHabit' }],
    ],
  ],
])('%s', (_, cases) => {
  it.each(cases)('plans "%s"', (question, expected) => {
    expect(readQuestion(question, CONTEXT)).toMatchObject(expected);
  });
});
