import { join } from 'node:path';
import { workoutLoad } from '@dawnline/core/load/training-load';
import type { HealthDrafts } from '@dawnline/core/records/collections';
import { DEFAULT_SETTINGS } from '@dawnline/core/records/settings';
import { dayNumber } from '@dawnline/core/time/days';
import { restingHrHistories } from '@dawnline/core/vitals/daily-values';
import { readingsOn } from '@dawnline/core/vitals/day-reading';
import { intervalsOf, rmssdOf, withoutArtefacts, type Beat } from '@dawnline/core/vitals/rmssd';
import isEqual from 'lodash/isEqual.js';
import type { HealthFile } from '../../health/contents';
import type { SampleJson } from '../../health/healthkit/file';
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
  file: HealthFile,
  { workouts }: HealthDrafts,
): string[] {
  const given = (file.workouts as SampleJson[] | undefined)?.find((item) => item.uuid === uuid);
  // A workout that was written twice is one record, under either of its ids.
  const ours =
    workouts.find(({ externalId }) => externalId === uuid) ??
    workouts.find(({ start }) => start === Date.parse(given?.startDate ?? ''));
  if (!ours) return [`${uuid}: no such workout`];
  const load = workoutLoad({ ...ours, avgHr: null }, DEFAULT_SETTINGS.maxHr);
  return [
    ...difference(`${uuid} load`, load, expected.loadWithoutHr, 0.01),
    ...(['durationMin', 'distanceKm', 'kcal'] as const).flatMap((field) =>
      difference(`${uuid} ${field}`, ours[field], expected[field], 0.01),
    ),
  ];
}

/** The expected RMSSD is unfiltered, so it is the reader's only where no beat is an artefact. */
function unfilteredRmssd(file: HealthFile, { vitals }: HealthDrafts): number | null | undefined {
  const [series] = (file.heartbeatSeries ?? []) as { heartbeats?: Beat[] }[];
  const intervals = intervalsOf(series?.heartbeats ?? []);
  return isEqual(intervals, withoutArtefacts(intervals))
    ? vitals.find(({ method }) => method === 'beats')?.value
    : rmssdOf(intervals);
}

export const evaluate: Evaluate = (samples) =>
  scoreFolder<Expected>('healthKit', join(samples, 'healthkit'), (sample) => {
    const { name, file, records, expected } = sample;
    const { restingHrByDate = {}, workouts = [], gapRespected } = expected;
    const restingHr = restingHrHistories(records.vitals);
    const rates = Object.entries(restingHrByDate).map(([date, bpm]) =>
      difference(date, readingsOn(dayNumber(date), restingHr, null)[0]?.value, bpm, 0),
    );
    const rmssd = unfilteredRmssd(file, records);
    return [
      ...matchScore(name, 'resting rates', rates),
      ...matchScore(
        name,
        'workouts',
        workouts.map((workout) => workoutDifferences(workout, file, records)),
      ),
      ...matchScore(
        name,
        'RMSSD values',
        gapRespected ? [difference('RMSSD', rmssd, gapRespected.rmssdMs, 0.001)] : [],
      ),
    ];
  });
