import { expect, it } from 'vitest';
import { contextWith, valuesIn } from '../../../../test/support/map-context';
import { mapSleep } from './sleep';
import { suunto } from './suunto';

const STAGES = {
  Duration: 28_800,
  DeepSleepDuration: 5400,
  LightSleepDuration: 15_000,
  REMSleepDuration: 6000,
};

function sample(entryData: object, timestamp = '2026-03-09T23:00:00.000+02:00') {
  return { timestamp, entryData };
}

// github.com/the-momentum/open-wearables/pull/1525
it('takes time awake from the wake fields, and from the duration only without them', () => {
  const wake = {
    WakeAfterSleepOnsetDuration: 900,
    WakeBeforeOffBedDuration: 300,
    SleepOnsetLatencyDuration: 1200,
  };
  expect(mapSleep([sample({ ...STAGES, ...wake })], contextWith()).sleep).toMatchObject([
    { date: '2026-03-10', asleepMin: 440, awakeMin: 20, stages: null },
  ]);
  expect(mapSleep([sample(STAGES)], contextWith()).sleep).toMatchObject([{ awakeMin: 40 }]);
});

it('keeps the longest of a night’s versions, and no vitals of a nap', () => {
  const nap = { IsNap: true, Duration: 1800, LightSleepDuration: 0, AvgHRV: 30 };
  const items = [
    sample({ ...STAGES, SleepId: 5, AvgHRV: 55 }),
    sample({ ...nap, SleepId: 5 }),
    sample({ ...nap, SleepId: null }, '2026-03-11T14:00:00.000+02:00'),
  ];
  const reading = mapSleep(items, contextWith());
  expect(reading.sleep).toMatchObject([{ asleepMin: 440 }, { unstagedMin: 30, lightMin: null }]);
  expect(valuesIn(reading)).toEqual({ '2026-03-10 hrv_rmssd_ms': 55 });
});

it('lets no delivery shorten a stored night, or give its date the vitals of a shorter sleep', () => {
  const stored = mapSleep([sample({ ...STAGES, SleepId: 5, AvgHRV: 55 })], contextWith());
  const samples = [
    sample({ SleepId: 5, Duration: 7200, AvgHRV: 41 }),
    sample({ SleepId: 6, Duration: 12_000, AvgHRV: 30 }, '2026-03-10T13:00:00.000+02:00'),
  ];
  expect(
    suunto.webhook!.map([{ type: 'SUUNTO_247_SLEEP_CREATED', samples }], contextWith(stored)),
  ).toMatchObject({ sleep: [{ id: 'suunto:sleep:6' }], vitals: [] });
});

it('dates a time with no offset in the user’s zone, and leaves it there after travel', () => {
  const items = [sample({ Duration: 3600 }, '2026-03-10T02:00:00Z')];
  const atHome = mapSleep(items, contextWith());
  expect(atHome.sleep).toMatchObject([{ date: '2026-03-09', endOffsetMin: -240 }]);
  expect(mapSleep(items, contextWith(atHome, 'Asia/Tokyo'))).toEqual(atHome);
});

// github.com/the-momentum/open-wearables/pull/1042 and 1253
it('reads a lone workout that has no stop time and a fractional distance', () => {
  const { items, map } = suunto.feeds[1]!;
  const payload = {
    workoutKey: 'k',
    activityId: 0,
    startTime: Date.parse('2026-03-10T10:00Z'),
    totalTime: 1830.3,
    totalDistance: 2500.5,
    energyConsumption: 0,
    hrdata: { workoutAvgHR: 101, workoutMaxHR: 122, max: 196 },
  };
  expect(map(items.parse({ error: null, payload }), contextWith()).workouts).toMatchObject([
    { type: 'walk', distanceKm: 2.5005, maxHr: 122, kcal: null },
  ]);
  expect(items.safeParse({ error: { code: '500' }, payload: [] }).success).toBe(false);
});
