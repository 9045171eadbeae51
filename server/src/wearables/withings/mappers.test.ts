import { expect, it } from 'vitest';
import { contextWith, valuesIn } from '../../../../test/support/map-context';
import { SUMMARY_FIELDS, mapSleep, nightsNeedingTimeline } from './sleep';
import { mapWorkouts } from './workouts';

const MIDNIGHT = Date.parse('2026-03-10T00:00+01:00') / 1000;

function span(fromMin: number, toMin: number) {
  return {
    startdate: MIDNIGHT + fromMin * 60,
    enddate: MIDNIGHT + toMin * 60,
    timezone: 'Europe/Paris',
  };
}

const data = {
  lightsleepduration: 14_400,
  deepsleepduration: 7200,
  wakeupduration: 2400,
  hr_min: 49,
  rmssd_start_avg: 30,
  rmssd_end_avg: 50,
};
const night = { id: 1, ...span(0, 420), data };
const rows = [
  { ...span(300, 420), state: 2, rmssd: { 1: 70, 2: 0 }, sdnn_1: { 1: 200 } },
  { ...span(100, 280), state: 1, rmssd: { 3: 60 } },
  { ...span(280, 300), state: 15 },
  { ...span(0, 100), state: 1, rmssd: [] },
];

it('sorts and joins stage rows, leaves time out of bed out, and averages their RMSSD', () => {
  const reading = mapSleep([...rows, night], contextWith());
  expect(reading.sleep).toMatchObject([
    { remMin: null, efficiency: 0.9, stages: [{ stage: 'light' }, { stage: 'deep' }] },
  ]);
  expect(valuesIn(reading)).toMatchObject({ '2026-03-10 hrv_rmssd_ms': 65 });
  expect(valuesIn(mapSleep([night], contextWith()))).toMatchObject({
    '2026-03-10 hrv_rmssd_ms': 40,
  });
});

it('keeps a stored timeline and its HRV until the summary changes', () => {
  const first = mapSleep([night, ...rows], contextWith());
  const range = { from: '2026-03-10', to: '2026-03-10' };
  expect(mapSleep([night], contextWith(first))).toEqual(first);
  expect(nightsNeedingTimeline([night], range, contextWith(first))).toEqual([]);
  expect(
    nightsNeedingTimeline([{ ...night, ...span(0, 450) }], range, contextWith(first)),
  ).toHaveLength(1);
});

// github.com/home-assistant/core/issues/103246
it('keeps a nap, which carries no flag, from replacing the night’s heart rate', () => {
  const nap = { id: 2, ...span(840, 880), data: { asleepduration: 2100, hr_min: 63 } };
  const reading = mapSleep([night, nap], contextWith());
  expect(reading.sleep).toMatchObject([{ asleepMin: 360 }, { asleepMin: 35, unstagedMin: 35 }]);
  expect(valuesIn(reading)).toMatchObject({ '2026-03-10 resting_hr_bpm': 49 });
});

// github.com/vangorra/python_withings_api/issues/53
it('asks for heart rate and HRV by name', () => {
  expect(SUMMARY_FIELDS.split(',')).toEqual(expect.arrayContaining(Object.keys(data)));
});

it('prefers a workout’s manual figures, and reads a heart rate of 0 as missing', () => {
  const figures = {
    distance: 900,
    manual_distance: 5000,
    calories: 300,
    manual_calories: 0,
    hr_average: 0,
    pause_duration: 300,
  };
  const { workouts } = mapWorkouts(
    [{ id: 7, category: 307, ...span(30, 65), data: figures }],
    contextWith(),
  );
  expect(workouts).toMatchObject([
    {
      type: 'treadmill',
      date: '2026-03-10',
      durationMin: 30,
      distanceKm: 5,
      kcal: 300,
      avgHr: null,
    },
  ]);
});

it('takes a workout without figures, and none for a period marked as no activity', () => {
  const items = [523, 550, 128].map((category) => ({
    id: category,
    category,
    ...span(0, 60),
    data: [],
  }));
  expect(mapWorkouts(items, contextWith())).toMatchObject({
    workouts: [{ type: 'ride' }, { type: 'hiit' }],
    malformed: 0,
  });
});
