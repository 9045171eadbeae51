import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { recent, resolvePeriod } from '../period';
import { planOf, planSchema, type Plan } from '../plan';
import { expandPhrases } from './expand';
import { FILLER } from './filler';
import { readQuestion } from './read-question';
import { VOCABULARY } from './vocabulary';

/** A Sunday. */
const today = '2026-03-15';
const habits = ['Alcohol', 'Yoga', 'Cold shower'];
const read = (question: string, previous: Plan | null = null) =>
  readQuestion(question, { today, habits, previous });
const PHRASES = [FILLER, ...Object.values(VOCABULARY).flatMap(Object.values)].flatMap(
  expandPhrases,
);

it.each<[string, Plan['kind'], Partial<Plan>]>([
  ['AVG RHR past two weeks??', 'statistic', { metric: 'rhr', stat: 'mean', period: recent(14) }],
  ['whats my avrage hart rate variabilty', 'statistic', { metric: 'hrv', stat: 'mean' }],
  ['best resting pulse', 'statistic', { metric: 'rhr', stat: 'min' }],
  ['how low did my hrv get', 'statistic', { metric: 'hrv', stat: 'min' }],
  ['earliest bedtime', 'statistic', { metric: 'bedtime', stat: 'min' }],
  [
    'how high did my pulse get on my last run',
    'statistic',
    { metric: 'workoutMaxHr', stat: 'max', activity: 'run', take: { end: 'last', count: 1 } },
  ],
  ['how much do I sleep most nights', 'statistic', { metric: 'sleep', stat: 'mean' }],
  ['Best night this month?', 'statistic', { metric: 'sleep', stat: 'max', period: recent(30) }],
  [
    'did I sleep over 7h last night',
    'statistic',
    { metric: 'sleep', stat: 'mean', period: recent(1) },
  ],
  ['mean hrv and rhr', 'statistic', { metric: 'hrv', otherMetric: 'rhr', stat: 'mean' }],
  ['macros today', 'breakdown', { metric: 'caloriesEaten', period: recent(1) }],
  ["how'd I sleep", 'baseline', { metric: 'sleep' }],
  ['Is my load too high?', 'baseline', { metric: 'load' }],
  ['is my rhr going up', 'trend', { metric: 'rhr' }],
  [
    'do I sleep more on weekends',
    'compare',
    { metric: 'sleep', stat: 'mean', days: 'weekends', otherDays: 'weekdays' },
  ],
  [
    'hrv last 5 days vs the previous 5 days',
    'compare',
    { metric: 'hrv', period: recent(5), otherPeriod: recent(5, 5) },
  ],
  [
    'does a cold shower help my recovery',
    'habitEffect',
    { metric: 'recovery', habit: 'Cold shower' },
  ],
  ['how often did I drink', 'countDays', { habit: 'Alcohol' }],
  [
    'how long did I do yoga',
    'statistic',
    { metric: 'workoutDuration', stat: 'sum', activity: 'yoga' },
  ],
  ['does training affect my sleep', 'relation', { metric: 'sleep', otherMetric: 'load' }],
  ['when was my last swim', 'listWorkouts', { activity: 'swim', take: { end: 'last', count: 1 } }],
  ['Should I train hard today?', 'overview', { period: recent(1) }],
  [
    'how many nights over seven and a half hours',
    'countDays',
    { conditions: [{ metric: 'sleep', op: '>', value: 450, keeps: 'day' }] },
  ],
])('reads "%s"', (question, kind, fields) => {
  expect(read(question)).toEqual(planOf(kind, fields));
});

it.each([
  ['in the last twenty-one days', '02-23', '03-15'],
  ['the day before yesterday', '03-13', '03-13'],
  ['3 days ago', '03-12', '03-12'],
  ['since Thursday', '03-12', '03-15'],
  ['last Sunday', '03-08', '03-08'],
  ['Friday night', '03-14', '03-14'],
  ['on March 3rd', '03-03', '03-03'],
  ['on the 28th', '02-28', '02-28'],
  ['1-7 mar', '03-01', '03-07'],
  ['between Feb 27 and 2026-03-02', '02-27', '03-02'],
  ['in March', '03-01', '03-15'],
  ['so far this year', '01-01', '03-15'],
  ['since New Year', '01-01', '03-15'],
  ['on February twenty-third', '02-23', '02-23'],
  ['on Tuesday the 10th', '03-10', '03-10'],
  ['on Valentine’s Day', '02-14', '02-14'],
  ['feb 27 - mar 2', '02-27', '03-02'],
  ['mon-thu', '03-09', '03-12'],
  ['in the last week of February', '02-22', '02-28'],
  ['in the week of March 2', '03-02', '03-08'],
  ['for the 5 days ending yesterday', '03-10', '03-14'],
  ['last weekend', '03-07', '03-08'],
  ['up to March 3', '02-14', '03-03'],
  ['before March 3', '02-14', '03-02'],
  ['after March 3', '03-04', '03-15'],
  ['month to date', '03-01', '03-15'],
])('dates "%s"', (when, from, to) => {
  const { period } = read(`average hrv ${when}`);
  expect(period && resolvePeriod(period, today)).toEqual({
    from: `2026-${from}`,
    to: `2026-${to}`,
  });
});

it.each([
  'how many workouts other than runs',
  'how many days was my hrv not between 50 and 60',
  'how many days did I not run and not drink',
  'average hrv except sundays',
  'what did I eat after my run',
  'distance of my earliest ride',
  'lowest heart rate on my last run',
  'my wife’s hrv',
  'average heart rate',
  'average and lowest hrv',
  'how many nights was my deep sleep more than 2',
  'how many runs since my last rest day',
  'how many days did I hit my sleep goal',
  'how many times did I wake up last night',
  'hrv on 3/10',
  'hrv on 30 February',
  'hrv tomorrow',
  'average sleep two weeks ago',
  'am I fat',
  'what percent of days I ran did I sleep over 7 hours',
  'what percentage of my workouts were runs over 5 km',
  'what share of my runs were on the treadmill',
  'what percent of nights did I get deep sleep',
  'how many runs at night',
  'is coffee ok',
  'hrv in the last 0 days',
  'what does my average hrv mean',
  'what time did I nap',
  'how many days did I not nap',
  'what is a good hrv',
  'how can I improve my sleep',
  'average time between workouts',
  'how many nights did I sleep about 7 hours',
  'my longest sleep and what was my hrv that night',
  'my hrv today and my average',
  'mean sleep on Friday and Saturday nights',
  'how many recovery days did I take',
  'what was my hrv earlier this week',
  'how far short of my sleep goal was I',
  'how much cardio did I do',
  'most common time I go to bed',
  'my top 3 workouts',
  'how many long runs did I do',
  'hrv the day before my last ride',
  'my hrv on cold nights',
  'how much does the average person sleep',
  'my hrv when I travel',
  'which sleep stage was longest',
  'count up my sleep',
  'average distance in km for runs and in miles for rides',
  'average of my 3 best nights',
  'how many days did I eat after 9',
  'last Tuesday’s hrv vs this Tuesday’s',
  'and the week before?',
  '',
])('asks back for "%s"', (question) => {
  expect(read(question).kind).toBe('unclear');
});

it.each([
  'how many days did I forget to do yoga',
  'how many days did I skip yoga',
  'how many days did I go without yoga',
])('keeps the negation in "%s"', (question) => {
  expect(read(question)).toEqual(planOf('countDays', { habit: 'Yoga', days: 'withoutHabit' }));
});

it('reads a habit’s own unit as part of its amount', () => {
  const habitUnits = new Map([['Reading', 'minutes']]);
  const plan = readQuestion('how many minutes did I read', {
    today,
    habits: ['Reading'],
    habitUnits,
    previous: null,
  });
  expect(plan).toEqual(
    planOf('statistic', { metric: 'habitAmount', stat: 'sum', habit: 'Reading' }),
  );
});

describe('a follow-up', () => {
  const previous = read('total sleep this week');
  it.each<[string, Partial<Plan>]>([
    ['and the week before?', { period: { from: '2026-03-02', to: '2026-03-08' } }],
    ['and last week', { period: recent(7, 7) }],
    ['what about the median', { stat: 'median' }],
    ['what about hrv?', { metric: 'hrv', stat: 'mean' }],
  ])('"%s" changes only what it names', (question, changed) => {
    expect(read(question, previous)).toEqual({ ...previous, ...changed });
  });

  it('dates last night by what was asked', () => {
    expect(read('and last night?', previous).period).toEqual(recent(1));
    const { period } = read('and last night?', read('how often did I drink'));
    expect(period).toEqual({ from: '2026-03-14', to: '2026-03-14' });
  });

  it('is not assumed of a whole question', () => {
    expect(read('my lowest hrv', previous)).toEqual(read('my lowest hrv'));
  });
});

it('gives each phrase one meaning', () => {
  expect(PHRASES.filter((phrase, index) => PHRASES.indexOf(phrase) < index)).toEqual([]);
});

describe('on random input', () => {
  const word = fc.constantFrom(
    ...PHRASES,
    'today',
    'last',
    '7',
    '0',
    '99999',
    '31 feb',
    'monday',
    ',',
  );
  const salad = fc.array(word, { maxLength: 7 });

  it('always gives a valid plan', () => {
    const noise = fc.string({ unit: 'binary', maxLength: 2000, size: 'max' });
    const question = fc.oneof(
      { arbitrary: salad.map((words) => words.join(' ')), weight: 20 },
      noise,
    );
    fc.assert(
      fc.property(question, (text) => planSchema.safeParse(read(text, read('hrv today'))).success),
      { numRuns: 2000 },
    );
  });

  it('never answers past a word that it does not know', () => {
    fc.assert(
      fc.property(salad, fc.nat(7), (words, at) => {
        expect(read(words.toSpliced(at, 0, 'unless').join(' ')).kind).toBe('unclear');
      }),
    );
  });
});
