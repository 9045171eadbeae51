import { originName } from '@dawnline/core/sources/origin-name';
import { expect, it } from 'vitest';
import { contextWith, valuesIn } from '../../../../test/support/map-context';
import { mapActivities, mapWellness } from './mappers';

const activity = {
  id: 'i5',
  start_date: '2026-03-10T03:00:00Z',
  start_date_local: '2026-03-09T20:00:00',
  moving_time: 0,
  elapsed_time: 2400,
};

it('keeps a wellness row on its date, with sleep as a duration and SDNN apart from RMSSD', () => {
  const reading = mapWellness([
    { id: '2026-03-10', hrvSDNN: 70, restingHR: 50, tempRestingHR: true, sleepSecs: 27_000 },
    { id: '2026-09-01', ctl: 12.5 },
  ]);
  expect(reading.sleep).toMatchObject([
    { date: '2026-03-10', asleepMin: 450, start: null, efficiency: null },
  ]);
  expect(valuesIn(reading)).toEqual({ '2026-03-10 hrv_sdnn_ms': 70 });
});

// github.com/yerzhansa/enduragent/issues/656; github.com/hhopke/intervals-icu-mcp/issues/14
it('passes over Strava stubs and says so, and takes an activity that has no type', () => {
  const stub = { id: '88', source: 'STRAVA', start_date_local: '2026-03-08T09:00:00' };
  expect(mapActivities([stub, activity], contextWith())).toMatchObject({
    workouts: [
      { externalId: 'i5', type: 'other', date: '2026-03-09', offsetMin: -420, durationMin: 40 },
    ],
    notice: 'stravaHidden',
    malformed: 0,
  });
});

it('keeps an activity that has only a local start, without a figure that cannot be', () => {
  const item = { ...activity, start_date: null, average_heartrate: 140, max_heartrate: 65_535 };
  expect(mapActivities([item], contextWith()).workouts).toMatchObject([
    { start: Date.parse('2026-03-09T20:00-04:00'), avgHr: 140, maxHr: null },
  ]);
});

it.each([
  [{ source: 'UPLOAD', device_name: 'Garmin Edge 540' }, 'Garmin', 'Edge 540'],
  [{ source: 'POLAR', device_name: 'Polar Vantage' }, 'Polar', null],
  [{ source: 'MANUAL' }, 'intervals.icu', null],
])('credits %o to its maker', (origin, name, deviceModel) => {
  const [workout] = mapActivities([{ ...activity, ...origin }], contextWith()).workouts;
  expect([originName(workout!), workout!.deviceModel]).toEqual([name, deviceModel]);
});
