import { expect, it } from 'vitest';
import { contextWith, valuesIn } from '../../../../test/support/map-context';
import { mapExercises, mapRecharges, mapSleep } from './mappers';

// github.com/CodeWithCJ/SparkyFitness/issues/2431
it('orders a hypnogram across midnight, at the wearer’s own offset', () => {
  const night = {
    date: '2026-03-10',
    sleep_start_time: '2026-03-09T23:20:30+05:30',
    sleep_end_time: '2026-03-10T01:00:00+05:30',
    light_sleep: 2970,
    deep_sleep: 1200,
    rem_sleep: 900,
    unrecognized_sleep_stage: 600,
    total_interruption_duration: 300,
    hypnogram: { '00:10': 4, '00:30': 1, '00:45': 5, '00:55': 0, '23:20': 2, '23:40': 3 },
  };
  const [sleep] = mapSleep([night], contextWith()).sleep;
  expect(sleep).toMatchObject({
    date: '2026-03-10',
    asleepMin: 94.5,
    awakeMin: 5,
    unstagedMin: 10,
  });
  expect(
    sleep!.stages!.map(({ stage, start, end }) => `${stage} ${(end - start) / 60_000}`),
  ).toEqual(['light 49.5', 'deep 20', 'rem 15', 'unstaged 10', 'awake 5']);
});

// github.com/the-momentum/open-wearables/issues/1583; github.com/StuMason/polar-flow-server/pull/123
it('takes HRV from Nightly Recharge, and nothing from its no-data markers', () => {
  const recharges = [
    { date: '2026-03-10', heart_rate_variability_avg: 48, heart_rate_avg: 57 },
    { date: '2026-03-11', heart_rate_variability_avg: -1, heart_rate_avg: 0 },
  ];
  expect(valuesIn(mapRecharges(recharges))).toEqual({
    '2026-03-10 hrv_rmssd_ms': 48,
    '2026-03-10 resting_hr_bpm': 57,
  });
});

it('keeps a night whose stages are marked as not measured', () => {
  const night = {
    date: '2026-03-10',
    sleep_start_time: '2026-03-10T00:00:00+02:00',
    sleep_end_time: '2026-03-10T07:00:00+02:00',
    deep_sleep: -1,
    unrecognized_sleep_stage: 24_000,
  };
  expect(mapSleep([night], contextWith()).sleep).toMatchObject([{ asleepMin: 400, deepMin: null }]);
});

it.each([
  ['PT1H5M', 65],
  ['PT1830.6S', 30.51],
  ['P1DT2H', 1560],
])('reads a local start and the duration %s', (duration, minutes) => {
  const item = {
    id: 'e',
    sport: 'OTHER',
    detailed_sport_info: 'WALKING',
    start_time: '2026-03-10T01:00:00',
    start_time_utc_offset: 180,
    duration,
  };
  expect(mapExercises([item], contextWith()).workouts).toMatchObject([
    {
      type: 'walk',
      date: '2026-03-10',
      start: Date.parse('2026-03-09T22:00Z'),
      durationMin: expect.closeTo(minutes),
    },
  ]);
});
