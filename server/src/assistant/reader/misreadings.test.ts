import { describe, expect, it } from 'vitest';
import { recent } from '../period';
import type { Plan } from '../plan';
import { readCompoundQuestion } from './compound';
import { readQuestion } from './read-question';

/** 15 March 2026 is a Sunday. */
const CONTEXT = { today: '2026-03-15', habits: ['Alcohol', 'Coffee'], previous: null };

function isUnderstood(question: string): boolean {
  const { kind } = readQuestion(question, CONTEXT);
  return kind !== 'unclear' || readCompoundQuestion(question, CONTEXT) !== null;
}

describe.each<[string, [understood: string, rejected: string][]]>([
  [
    'a part of the day',
    [
      ['how many coffees today', 'how many coffees this morning'],
      ['how much protein today', 'how much protein tonight'],
      ['how much do I sleep at night', 'how much do I eat at night'],
      ['sleep in the last 24 hours', 'calories in the last 24 hours'],
      ['bedtime on Saturday nights', 'bedtime on Saturdays'],
    ],
  ],
  [
    'a comparison of times of day',
    [
      ['does eating more affect my sleep', 'does eating later affect my sleep'],
      ['do harder workouts affect my hrv', 'do earlier workouts affect my hrv'],
      ['am I going to bed later than last week', 'am I sleeping later than last week'],
    ],
  ],
  [
    'a real word near a known one',
    [
      ['am I overeatting', 'am I overheating'],
      ['calories from my diary', 'calories from dairy'],
    ],
  ],
  [
    'filler that has a meaning',
    [
      ['how far did I run on Monday', 'how far did I run from Monday'],
      ['how many days did I do yoga', 'how many days did I just do yoga'],
      ['monthly distance', 'average monthly distance'],
    ],
  ],
  [
    'the direction of a cause',
    [
      ['does my training affect my sleep', 'does my sleep affect my training'],
      ['do I sleep less when I drink', 'do I drink less when I sleep well'],
    ],
  ],
  [
    'the reference of a comparison',
    [
      ['was my hrv low yesterday', 'is my hrv low compared to yesterday'],
      [
        'calories eaten vs burned yesterday',
        'difference between calories eaten and burned yesterday',
      ],
    ],
  ],
  [
    'what is counted',
    [
      ['how many days over 2000 calories', 'how many calories over 2000 did I eat'],
      ['did I train more this week than last', 'did I train more days this week than last'],
      ['how many days did I train on red days', 'how many workouts did I do on red days'],
      ['did I skip lunch yesterday', 'did I skip any meals yesterday'],
      ['how many days in a row did I drink', 'how many days running did I drink'],
      ['how often do I run', 'am I running more often'],
      ['my worst sleep after drinks', 'how many drinks on the night I slept worst'],
      ['when was my hrv highest', 'what time was my hrv highest'],
    ],
  ],
  [
    'an ambiguous statistic',
    [
      ['which week had the highest hrv', 'highest hrv by week'],
      ['how many runs had average heart rate above 170', 'how many runs had heart rate above 170'],
      ['my best sleep this week', 'was last night my best sleep'],
      [
        'how many nights did I sleep under 7 hours',
        'how many nights did I drink and sleep under 7 hours',
      ],
      ['how consistent is my workout duration', 'how consistent is my training'],
      ['days over 700 g protein this week', 'did I eat over 700 g protein this week'],
    ],
  ],
  [
    'the denominator of a share',
    [
      [
        'what percent of my runs were on weekends',
        'what percent of my runs over 5 km were on weekends',
      ],
      [
        'what percent of weekend nights were under 7 hours',
        'what percent of nights under 7 hours were weekends',
      ],
      ['what percent of weekends did I drink', 'what percent of my drinking days were weekends'],
      ['what percent of workouts were runs', 'what percent of weekend workouts were runs'],
    ],
  ],
  [
    'what the parts of a question share',
    [
      ['what is my hrv and how many runs today', 'what is my hrv and how many runs last week'],
      ['my highest hrv and sleep', 'my highest hrv and how long did I sleep'],
      ['the pace of my longest run', 'my longest run and what was the pace'],
    ],
  ],
  [
    'a statement before the question',
    [
      ['just curious, how much rem did I get', 'just woke up, how much rem did I get'],
      ['I want to know what my hrv is', 'I just woke up whats my hrv'],
      ['I wonder, is my hrv low', 'I just got up, is my hrv low'],
    ],
  ],
  [
    'a holiday season',
    [
      ['how much did I sleep on christmas', 'how much did I sleep over christmas'],
      ['calories during christmas day', 'calories in the christmas period'],
    ],
  ],
  [
    'a breakdown with no categories',
    [
      ['distribution of my sleep stages', 'distribution of my sleep duration'],
      ['distribution of my workouts by sport', 'distribution of my recovery scores'],
      ['breakdown of my sleep', 'breakdown of my hrv'],
    ],
  ],
  [
    'the denominator of a stage share',
    [
      ['my average rem share', 'my average rem as a share of total sleep'],
      ['what percent of my sleep is deep', 'what percent of my time asleep is deep'],
    ],
  ],
  ['a series of months', [['my weekly hrv averages', 'my monthly hrv averages']]],
])('%s', (_, pairs) => {
  it.each(pairs.map(([understood]) => understood))('accepts "%s"', (question) => {
    expect(isUnderstood(question)).toBe(true);
  });

  it.each(pairs.map(([, rejected]) => rejected))('rejects "%s"', (question) => {
    expect(isUnderstood(question)).toBe(false);
  });
});

it.each<[string, Partial<Plan>]>([
  [
    'did I work out yesterday morning',
    {
      period: recent(1, 1),
      conditions: [{ metric: 'workoutStart', op: '<', value: 720, keeps: 'workout' }],
    },
  ],
  [
    'how many calories did I eat tonight',
    {
      period: recent(1),
      conditions: [{ metric: 'mealTime', op: '>=', value: 1020, keeps: 'meal' }],
    },
  ],
  ['my hrv this morning', { period: recent(1), conditions: [] }],
  ['how late did I stay up on Friday', { period: { from: '2026-03-14', to: '2026-03-14' } }],
  ['how many Mondays did I train', { kind: 'countDays', days: 'monday' }],
  ['are my rides longer than my runs', { kind: 'compare', stat: 'mean' }],
  ['which workouts burned the most calories', { metric: 'workoutCalories' }],
])('plans "%s"', (question, expected) => {
  expect(readQuestion(question, CONTEXT)).toMatchObject(expected);
});
