import { expect, it } from 'vitest';
import { contextWith, valuesIn } from '../../../../test/support/map-context';
import { mapSleep, mapWorkouts } from './mappers';

function sleepItem(id: string, start: string, end: string, fields: object = {}) {
  return {
    id,
    type: 'long_sleep',
    bedtime_start: `2026-03-${start}:00+02:00`,
    bedtime_end: `2026-03-${end}:00+02:00`,
    total_sleep_duration: 3600,
    ...fields,
  };
}

// github.com/louispires/Oura-Home-Assistant-Integration/issues/73
it('keeps both halves of a split night, with the vitals of the longer', () => {
  const halves = [
    sleepItem('a', '09T22:00', '10T02:10', { total_sleep_duration: 14_400, average_hrv: 52 }),
    sleepItem('b', '10T04:00', '10T07:40', { total_sleep_duration: 12_600, average_hrv: 40 }),
  ];
  const reading = mapSleep(halves, contextWith());
  expect(reading.sleep.map(({ asleepMin }) => asleepMin)).toEqual([240, 210]);
  expect(valuesIn(reading)).toEqual({ '2026-03-10 hrv_rmssd_ms': 52 });
});

// github.com/the-momentum/open-wearables/issues/1142
it('drops rest and deleted periods, and takes no vitals from a nap', () => {
  const items = ['rest', 'deleted', 'late_nap'].map((type) =>
    sleepItem(type, '10T18:00', '10T19:10', { type, day: '2026-03-11', lowest_heart_rate: 66 }),
  );
  expect(mapSleep(items, contextWith())).toMatchObject({
    sleep: [{ id: 'oura:sleep:late_nap', date: '2026-03-10', unstagedMin: 60, lightMin: null }],
    vitals: [],
    malformed: 0,
  });
});

it('cuts the last step of the timeline, and takes minutes from the totals', () => {
  const fields = {
    sleep_phase_5_min: '4221',
    total_sleep_duration: 750,
    light_sleep_duration: 630,
    deep_sleep_duration: 120,
  };
  const [sleep] = mapSleep([sleepItem('a', '10T01:00', '10T01:17', fields)], contextWith()).sleep;
  expect(sleep).toMatchObject({ lightMin: 10.5, deepMin: 2, remMin: null, endOffsetMin: 120 });
  expect(
    sleep!.stages!.map(({ stage, start, end }) => `${stage} ${(end - start) / 60_000}`),
  ).toEqual(['awake 5', 'light 10', 'deep 2']);
});

it('leaves a workout without heart rate, and on its own local date', () => {
  const item = {
    id: 'w',
    activity: 'strengthTraining',
    start_datetime: '2026-03-10T00:30:00+09:00',
    end_datetime: '2026-03-10T01:15:00+09:00',
    calories: 210.6,
    distance: null,
  };
  expect(mapWorkouts([item], contextWith()).workouts).toMatchObject([
    {
      type: 'strength',
      date: '2026-03-10',
      durationMin: 45,
      kcal: 211,
      avgHr: null,
      distanceKm: null,
    },
  ]);
});
