import { join } from 'node:path';
import { workoutLoad } from '@dawnline/core/load/training-load';
import type { HealthDrafts } from '@dawnline/core/records/collections';
import { DEFAULT_SETTINGS } from '@dawnline/core/records/settings';
import { dayNumber } from '@dawnline/core/time/days';
import { restingHrHistories } from '@dawnline/core/vitals/daily-values';
import { readingsOn } from '@dawnline/core/vitals/day-reading';
import { difference, matchScore } from '../health/expected';
import { scoreFolder } from '../health/folder';
import type { Evaluate } from '../score';

interface ExpectedWorkout {
  uuid: string;
  durationMin: number;
  distanceKm: number | null;
  kcal: number | null;
  loadWithoutHr?: number;
}

interface Expected {
  restingHrByDate?: Record<string, number>;
  workouts?: ExpectedWorkout[];
  gapRespected?: { rmssdMs: number };
}

function workoutDifferences(
  { uuid, ...expected }: ExpectedWorkout,
  { workouts }: HealthDrafts,
): string[] {
  const ours = workouts.find(({ externalId }) => externalId === uuid);
  if (!ours) return [`${uuid}: no such workout`];
  const load = workoutLoad({ ...ours, avgHr: null }, DEFAULT_SETTINGS.maxHr);
  return [
    ...difference(`${uuid} load`, load, expected.loadWithoutHr, 0.01),
    ...(['durationMin', 'distanceKm', 'kcal'] as const).flatMap((field) =>
      difference(`${uuid} ${field}`, ours[field], expected[field], 0.01),
    ),
  ];
}

export const evaluate: Evaluate = (samples) =>
  scoreFolder<Expected>('healthKit', join(samples, 'healthkit'), ({ name, records, expected }) => {
    const { restingHrByDate = {}, workouts = [], gapRespected } = expected;
    const restingHr = restingHrHistories(records.vitals);
    const rates = Object.entries(restingHrByDate).map(([date, bpm]) =>
      difference(date, readingsOn(dayNumber(date), restingHr, null)[0]?.value, bpm, 0),
    );
    const rmssd = records.vitals.find(({ method }) => method === 'beats')?.value;
    return [
      ...matchScore(name, 'resting rates', rates),
      ...matchScore(
        name,
        'workouts',
        workouts.map((workout) => workoutDifferences(workout, records)),
      ),
      ...matchScore(
        name,
        'RMSSD values',
        gapRespected ? [difference('RMSSD', rmssd, gapRespected.rmssdMs, 0.001)] : [],
      ),
    ];
  });
