import { join } from 'node:path';
import { max, min } from 'simple-statistics';
import { spanOf, writerOf, type NativeRecord } from '@/health/health-connect/map';
import type { HealthFile } from '../../health/contents';
import { healthConnectWriter } from '../../health/health-connect/writer';
import { readHealthFile } from '../../health/read-file';
import { difference, matchScore } from '../health/expected';
import { scoreFolder } from '../health/folder';
import type { Evaluate } from '../score';

type HeartRate = { mean: number; max: number };

interface Expected {
  restingHr?: { date: string; source: string; bpm: number }[];
  heartRateByOrigin?: Record<string, HeartRate>;
}

/** Heart rate is read only for workouts, so this lays a workout over all that the writer measured. */
async function heartRateDifferences(
  { HeartRate = [] }: HealthFile,
  writer: string,
  expected: HeartRate,
): Promise<string[]> {
  const spans = (HeartRate as NativeRecord[])
    .filter((record) => writerOf(record) === writer)
    .map(spanOf);
  const workout = healthConnectWriter({ id: writer }).workout({
    type: 'other',
    start: min(spans.map(({ start }) => start)),
    end: max(spans.map(({ end }) => end)) + 1000,
  });
  const [ours] = (await readHealthFile('healthConnect', { HeartRate, ...workout }, 'UTC')).records
    .workouts;
  return [
    ...difference(`${writer} mean`, ours?.avgHr, expected.mean, 0.5),
    ...difference(`${writer} max`, ours?.maxHr, expected.max, 0),
  ];
}

export const evaluate: Evaluate = (samples) =>
  scoreFolder<Expected>('healthConnect', join(samples, 'health-connect'), async (sample) => {
    const { name, file, records } = sample;
    const { restingHr = [], heartRateByOrigin = {} } = sample.expected;
    const rates = restingHr.map(({ date, source, bpm }) => {
      const ours = records.vitals.findLast(
        (vital) =>
          vital.type === 'resting_hr_bpm' && vital.date === date && vital.writer === source,
      );
      return difference(`${date} ${source}`, ours?.value, bpm, 0);
    });
    const heartRates = await Promise.all(
      Object.entries(heartRateByOrigin).map(([writer, rate]) =>
        heartRateDifferences(file, writer, rate),
      ),
    );
    return [
      ...matchScore(name, 'resting rates', rates),
      ...matchScore(name, 'writers’ heart rates', heartRates),
    ];
  });
