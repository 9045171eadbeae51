import { addDays, datesIn, lastDays } from '@dawnline/core/time/days';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { userDataOf } from '../../../../dev/replay/assistant';
import {
  TODAY,
  WATCH,
  askWithoutModel as ask,
  steadyHistory,
} from '../../../../test/support/asking-user';
import { dailyVital, timedSleep, untimedSleep } from '../../../../test/support/health-records';
import { planOf, planSchema } from '../plan';
import { find } from './find';

const firstFigure = (text: string) => /\*\*(.+?)\*\*/.exec(text)?.[1];

describe('the first number of an answer is the figure asked for', () => {
  it.each([
    ['average HRV this week', '57 ms'],
    ['median hrv over the last 4 days', '58.5 ms'],
    ['standard deviation of my hrv in the past 3 days', '1 ms'],
    ['what was my lowest hrv', '31 ms'],
    ['hrv yesterday', '59 ms'],
    ['hrv on tuesday', '55 ms'],
    ['what is my hrv baseline', '44.5 ms'],
    ['how many hours did I sleep last night', '6.67 hours'],
    ['total sleep in the last 3 days', '1215 min'],
    ['deep sleep percentage today', '16%'],
    ['how many nights did I sleep under 7 hours', '4'],
    ['how many nights did I sleep 7 hours or less', '5'],
    ['how far did I run this week', '15 km'],
    ['how many miles was my first run', '10 mi'],
    ['average heart rate of my last 2 runs', '155 bpm'],
    ['how many workouts this week', '3'],
    ['how many days did I train this week', '2'],
    ['total calories burned running on days when my hrv was above 56', '500 kcal'],
    ['my hrv on the day I last ran', '59 ms'],
    ['how far did I swim', '0 km'],
  ])('%s', async (question, figure) => {
    const { text, outcome } = await ask(question);
    expect([outcome, firstFigure(text)]).toEqual(['answered', figure]);
    expect(text.slice(0, text.indexOf('**'))).not.toMatch(/\d/);
  });
});

it('states both periods, the direction, the series and the rows read', async () => {
  const { text, sourcesUsed, chart } = await ask('How did my HRV change this week?');
  expect(text).toBe(
    'Your average HRV was **57 ms** over 9–15 Mar. That is **7 ms** higher than the **50 ms** over 2–8 Mar. The lowest was **54 ms** on 9 Mar.\n\n_HRV is from Apple Watch._',
  );
  expect(sourcesUsed).toEqual(['HRV · 2026-03-09 to 2026-03-15', 'HRV · 2026-03-02 to 2026-03-08']);
  expect(chart.map(({ value }) => value)).toEqual([54, 55, 56, 57, 58, 59, 60]);
});

it('never pools two series, and names SDNN', async () => {
  const vitals = [
    ...datesIn(lastDays(4, addDays(TODAY, -1))).map((d) => dailyVital('hrv_sdnn_ms', d, 40, WATCH)),
    dailyVital('hrv_rmssd_ms', TODAY, 90, { source: 'polar' }),
  ];
  expect((await ask('average hrv this week', { vitals })).text).toMatch(
    /\*\*40 ms.*4 of 7 nights.*HRV \(SDNN\) is from Apple Watch/s,
  );
  expect((await ask('what is my hrv', { vitals })).text).toMatch(/\*\*90 ms.*Polar/s);
});

it('averages bedtimes across midnight', async () => {
  const sleep = [
    timedSleep('2026-03-13T23:30+02:00', 420),
    timedSleep('2026-03-15T00:50+02:00', 400),
  ];
  expect(firstFigure((await ask('average bedtime', { sleep })).text)).toBe('00:10');
});

it('uses the user’s units', async () => {
  const { text } = await ask('distance of my longest run', steadyHistory(), { units: 'imperial' });
  expect(firstFigure(text)).toBe('10 mi');
});

it('explains a score with terms that add up to it', async () => {
  const { text } = await ask('why is my recovery high today');
  const points = [...text.matchAll(/(added|took off) (\d+)/g)].map(([, verb, n]) =>
    verb === 'added' ? Number(n) : -Number(n),
  );
  expect(points).toHaveLength(3);
  expect(points.reduce((a, b) => a + b, 50)).toBe(Number(firstFigure(text)));
});

it('sets a habit against the night after it, and keeps its name as text', async () => {
  const dates = datesIn(lastDays(31, TODAY));
  const records = {
    habits: [{ id: 'h', name: '![Wine](x)', kind: 'boolean', archived: false }],
    habitEntries: dates.map((date, i) => ({ habitId: 'h', date, done: i % 3 === 0, amount: null })),
    vitals: dates.map((date, i) =>
      dailyVital('hrv_rmssd_ms', date, (i % 3 === 1 ? 40 : 60) + (i % 2)),
    ),
  };
  const { text } = await ask('does wine affect my hrv', records);
  expect(text).toContain('**40.5 ms** on the 10 nights after “\\!\\[Wine\\](x)” and **60.5 ms**');
  expect(text).toContain('tends to be lower');
});

it('relates two metrics', async () => {
  expect((await ask('is my sleep related to my hrv')).text).toMatch(
    /\*\*-1\*\*.*opposite directions/,
  );
});

describe('what is missing is said, never shown as zero', () => {
  const unstaged = { sleep: [untimedSleep('2026-03-01', 400, { deepMin: 60 })] };
  it.each([
    ['average hrv', 'Not available from your sources'],
    ['deep sleep percentage', 'Not available from your sources'],
    ['total sleep this week', 'no data'],
    ['how many nights did I sleep under 7 hours this week', 'no data'],
    ['how much protein did I eat today', 'no data'],
    ['standard deviation of my sleep', 'not enough data'],
    ['how many steps today', 'Not available from your sources'],
    ['does coffee affect my sleep', 'no data'],
    ['average sleep in the last 31 days', 'last 30 days'],
    ['my sleep this month vs last month', 'last 30 days'],
    ['sleep on 20 March', 'last 30 days'],
  ])('%s', async (question, words) => {
    const { text, outcome } = await ask(question, unstaged);
    expect(outcome).toBe('unavailable');
    expect(text).toContain(words);
    expect(text).not.toMatch(/\b0\b/);
  });

  it('counts no workouts for someone with no data at all', async () => {
    expect((await ask('how many workouts this week', {})).outcome).toBe('unavailable');
    expect((await ask('how far did I run', {})).outcome).toBe('unavailable');
  });
});

it('carries out any valid plan without a crash or a broken figure', () => {
  const { kind, metric, stat, days, activity, unit, meal, groupBy } = planSchema.shape;
  const oneOf = (field) => fc.constantFrom(...field.unwrap().options);
  const period = fc.record({ days: fc.integer({ min: 1, max: 31 }), endsDaysAgo: fc.nat(9) });
  const extra = fc.oneof(
    fc.record({ stat: oneOf(stat), period }),
    fc.record({ days: oneOf(days), activity: oneOf(activity) }),
    fc.record({ otherMetric: oneOf(metric), unit: oneOf(unit) }),
    fc.record({ stat: oneOf(stat), period, otherPeriod: period }),
    fc.record({ period }),
    fc.record({ meal: oneOf(meal), stat: fc.option(oneOf(stat)) }),
    fc.record({
      groupBy: oneOf(groupBy),
      rank: fc.constantFrom(null, { order: 'max', from: 2, to: 3 }),
    }),
    fc.constant({}),
  );
  const users = fc.constantFrom(userDataOf(steadyHistory(), TODAY), userDataOf({}, TODAY));
  fc.assert(
    fc.property(
      users,
      fc.constantFrom(...kind.options),
      oneOf(metric),
      extra,
      (data, k, m, more) => {
        const { facts, advice, notes } = find(data, planOf(k, { metric: m, ...more }));
        expect([...facts, ...advice, ...notes].join(' ')).toMatch(
          /^(?!.*(NaN|undefined|null|Infinity)).+$/,
        );
      },
    ),
    { numRuns: 1000 },
  );
});

it('gives no clinician advice for a plain lookup of an untracked fitness metric', async () => {
  expect((await ask('how many steps did I take yesterday')).text).not.toContain('clinician');
});

it.each(['my temperature today', 'I fell down the steps', 'why is my pulse high on steps'])(
  'keeps the clinician advice for a possible complaint: "%s"',
  async (question) => {
    expect((await ask(question)).text).toContain('clinician');
  },
);

it.each(['my knee clicks', 'everything went grey'])(
  'says what to do in an emergency: "%s"',
  async (question) => {
    expect((await ask(question)).text).toMatch(/clinician.*If it is.*emergency number now/);
  },
);
