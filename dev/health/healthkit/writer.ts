import type { SleepStage } from '@dawnline/core/records/sleep';
import type { WorkoutType } from '@dawnline/core/records/workout';
import { MINUTE_MS } from '@dawnline/core/time/days';
import { lengthOf, type Span } from '@dawnline/core/time/spans';
import type { Instant } from '@dawnline/core/time/zones';
import type { HealthFile } from '../contents';
import { iso, type Author, type FileWriter } from '../writers';

const IN_BED = 0;
const SLEEP_VALUES: Record<SleepStage, number> = {
  unstaged: 1,
  awake: 2,
  light: 3,
  deep: 4,
  rem: 5,
};
const ACTIVITIES: Partial<Record<WorkoutType, number>> = {
  run: 37,
  ride: 13,
  swim: 46,
  strength: 50,
};
const OTHER_ACTIVITY = 3000;

interface HealthKitWriter extends FileWriter {
  inBed: (span: Span) => HealthFile;
  sdnn: (at: Instant, ms: number) => HealthFile;
  beats: (at: Instant, intervalsMs: number[]) => HealthFile;
}

export function healthKitWriter({ id, isWatch, timeZone }: Author): HealthKitWriter {
  const metadata = timeZone ? { HKTimeZone: timeZone } : {};
  const sourceRevision = {
    source: { name: isWatch ? 'Owner’s Apple\u00a0Watch' : 'Owner’s iPhone', bundleIdentifier: id },
    operatingSystemVersion: '26.0.0',
    productType: isWatch ? 'Watch7,1' : 'iPhone17,1',
  };
  const sample = (kind: string, { start, end }: Span, fields: object): object => ({
    uuid: [id, kind, start, end].join('-'),
    startDate: iso(start),
    endDate: iso(end),
    metadata,
    sourceRevision,
    ...fields,
  });
  const reading =
    (kind: string, unit: string, lastsMs = 0) =>
    (at: Instant, quantity: number) => ({
      [kind]: [sample(kind, { start: at, end: at + lastsMs }, { quantity, unit })],
    });

  return {
    sleep: (stages) => ({
      sleep: stages.map((span) => sample(span.stage, span, { value: SLEEP_VALUES[span.stage] })),
    }),
    inBed: (span) => ({ sleep: [sample('inBed', span, { value: IN_BED })] }),
    rmssd: reading('hrvRmssd', 'ms', MINUTE_MS),
    sdnn: reading('hrvSdnn', 'ms', MINUTE_MS),
    restingHr: reading('restingHeartRate', 'count/min'),
    heartRate: reading('heartRate', 'count/min'),
    energy: (span, quantity) => ({
      activeEnergy: [sample('energy', span, { quantity, unit: 'kcal' })],
    }),
    beats(at, intervalsMs) {
      let elapsedMs = 0;
      const heartbeats = [0, ...intervalsMs].map((interval) => ({
        timeSinceSeriesStart: (elapsedMs += interval) / 1000,
        precededByGap: false,
      }));
      return {
        heartbeatSeries: [sample('beats', { start: at, end: at + MINUTE_MS }, { heartbeats })],
      };
    },
    workout: (exercise) => ({
      workouts: [
        sample('workout', exercise, {
          workoutActivityType: ACTIVITIES[exercise.type] ?? OTHER_ACTIVITY,
          duration: { unit: 's', quantity: lengthOf(exercise) / 1000 },
          totalDistance: { unit: 'meters', quantity: (exercise.distanceKm ?? 0) * 1000 },
          totalEnergyBurned: { unit: 'kcal', quantity: exercise.kcal ?? 0 },
        }),
      ],
    }),
  };
}
