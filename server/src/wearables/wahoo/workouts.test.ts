import { expect, it } from 'vitest';
import { contextWith } from '../../../../test/support/map-context';
import { mapWorkouts } from './workouts';

it('takes a planned ride’s real start, reads decimals, and turns no null into 0', () => {
  const planned = { id: 4, starts: '2026-03-10T06:00:00.000Z', minutes: 90, workout_type_id: 0 };
  const workout_summary = {
    id: 99,
    started_at: '2026-03-10T14:30:00.000Z',
    time_zone: 'Australia/Sydney',
    duration_active_accum: '3000.0',
    duration_total_accum: '3600.0',
    heart_rate_avg: '141.6',
    distance_accum: null,
    calories_accum: '0.0',
  };
  const reading = mapWorkouts(
    [
      { ...planned, workout_summary },
      { ...planned, id: 5, workout_summary: null },
    ],
    contextWith(),
  );
  expect(reading).toMatchObject({
    workouts: [
      {
        externalId: '4',
        type: 'ride',
        date: '2026-03-11',
        end: Date.parse('2026-03-10T15:30Z'),
        durationMin: 50,
        avgHr: 142,
        distanceKm: null,
        kcal: null,
      },
    ],
    spared: ['wahoo:workout:5'],
    malformed: 0,
  });
});
