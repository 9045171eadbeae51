import type { SleepStage } from '@dawnline/core/records/sleep';
import type { VitalSample } from '@dawnline/core/records/vital';
import type { WorkoutType } from '@dawnline/core/records/workout';
import { MINUTE_MS } from '@dawnline/core/time/days';
import { lengthOf } from '@dawnline/core/time/spans';
import { isTimeZone } from '@dawnline/core/time/zones';
import { rmssdFromBeats } from '@dawnline/core/vitals/rmssd';
import type {
  BaseSample,
  HeartbeatSeriesSample,
  WorkoutSample,
} from '@kingstinct/react-native-healthkit';
import memoize from 'lodash/memoize.js';
import type { Sample, SampleBase, Zone } from '../samples';
import { measured, measuredWhole, workoutTypeOf, type HeartRate } from '../workout-figures';

const IN_BED = 0;
const STAGES: Record<number, SleepStage> = {
  1: 'unstaged',
  2: 'awake',
  3: 'light',
  4: 'deep',
  5: 'rem',
};

/** Values of the library's `WorkoutActivityType`. */
const ACTIVITY_CODES = {
  run: [37, 49, 71],
  walk: [52, 70],
  hike: [24],
  ride: [13, 74],
  swim: [46],
  row: [35],
  paddle: [31],
  strength: [20, 50, 59],
  hiit: [11, 63],
  cardio: [8, 14, 30, 44, 64, 65, 68, 69, 73, 77],
  elliptical: [16],
  yoga: [29, 57, 58, 62, 66, 72],
  ski: [40, 60, 61, 67],
  climb: [9],
  racket: [4, 34, 43, 47, 48, 79],
  team: [1, 3, 5, 6, 10, 23, 25, 27, 36, 41, 42, 51, 54],
  multisport: [82],
};
const INDOORS: Partial<Record<WorkoutType, WorkoutType>> = { run: 'treadmill', ride: 'indoorRide' };

/** How iOS names a zone that an app made from an offset. `Intl` does not know these. */
const FIXED_ZONE = /^(?:GMT|UTC)?([+-])(0?\d|1[0-4]):?([0-5]\d)?$/;

export const zoneNamed = memoize((name: unknown): Zone => {
  if (typeof name !== 'string') return null;
  const [, sign, hours, minutes = 0] = FIXED_ZONE.exec(name) ?? [];
  if (!sign) return isTimeZone(name) ? name : null;
  const offsetMin = Number(hours) * 60 + Number(minutes);
  return sign === '+' ? offsetMin : 0 - offsetMin;
});

function baseOf(sample: BaseSample): SampleBase {
  const { source, productType } = sample.sourceRevision;
  // A watch's sleep samples have no `device`, and a phone app may relay a watch's readings.
  const isWatch = productType?.startsWith('Watch') || sample.device?.model === 'Watch';
  const zone = zoneNamed(sample.metadata.HKTimeZone);
  return {
    id: sample.uuid,
    source: isWatch ? 'watch' : 'healthStore',
    writer: source.bundleIdentifier,
    start: sample.startDate.getTime(),
    end: sample.endDate.getTime(),
    startZone: zone,
    endZone: zone,
  };
}

export function sleepSample(sample: BaseSample & { value: number }): Sample | null {
  if (sample.value === IN_BED) return null;
  const stage = STAGES[sample.value];
  if (!stage) throw new RangeError(`Unknown sleep value ${sample.value}`);
  // Spelled out, since most of an import is sleep and a spread is slow.
  const { id, source, writer, start, end, startZone, endZone } = baseOf(sample);
  const stages = [{ stage, start, end }];
  return { kind: 'sleep', id, source, writer, start, end, startZone, endZone, stages };
}

export function readingSample(
  type: VitalSample['type'],
  sample: BaseSample & { quantity: number },
): Sample {
  return {
    kind: 'vitals',
    type,
    method: 'reading',
    value: sample.quantity,
    writtenAt: null,
    ...baseOf(sample),
  };
}

export function beatsSample(series: HeartbeatSeriesSample): Sample | null {
  const value = rmssdFromBeats(series.heartbeats);
  if (value === null) return null;
  return {
    kind: 'vitals',
    type: 'hrv_rmssd_ms',
    method: 'beats',
    value,
    writtenAt: null,
    ...baseOf(series),
  };
}

export function workoutSample(workout: WorkoutSample & HeartRate): Sample {
  const base = baseOf(workout);
  const type = workoutTypeOf(workout.workoutActivityType, ACTIVITY_CODES);
  return {
    ...base,
    kind: 'workouts',
    type: workout.metadata.HKIndoorWorkout ? (INDOORS[type] ?? type) : type,
    durationMin: measured(workout.duration.quantity / 60) ?? lengthOf(base) / MINUTE_MS,
    distanceKm: measured((workout.totalDistance?.quantity ?? 0) / 1000),
    avgHr: workout.avgHr,
    maxHr: workout.maxHr,
    kcal: measuredWhole(workout.totalEnergyBurned?.quantity),
  };
}
