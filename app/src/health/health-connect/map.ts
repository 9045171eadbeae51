import type { SleepStage, StageSpan } from '@dawnline/core/records/sleep';
import type { VitalSample } from '@dawnline/core/records/vital';
import type { Workout } from '@dawnline/core/records/workout';
import { MINUTE_MS } from '@dawnline/core/time/days';
import { lengthOf, type Span } from '@dawnline/core/time/spans';
import sumBy from 'lodash/sumBy.js';
import type { Metadata, RecordResult } from 'react-native-health-connect';
import { sampleStageSchema, type Sample, type SampleBase, type Zone } from '../samples';
import { workoutTypeOf } from '../workout-figures';

/** Android's `Device.TYPE_WATCH`, which the library's enum leaves out. */
const WATCH = 1;
const PAUSE_SEGMENT = 39;

/** 0 is an unknown stage, 2 sleeping, 3 out of bed and 7 awake in bed. */
const STAGES: Record<number, SleepStage> = {
  0: 'unstaged',
  1: 'awake',
  2: 'unstaged',
  3: 'awake',
  4: 'light',
  5: 'deep',
  6: 'rem',
  7: 'awake',
};

/** Values of the library's `ExerciseType`. */
const EXERCISE_CODES = {
  run: [56],
  treadmill: [57],
  walk: [79, 82],
  hike: [37, 63],
  ride: [8],
  indoorRide: [9],
  swim: [73, 74],
  row: [53, 54],
  paddle: [46],
  strength: [70, 13, 81],
  hiit: [36, 10],
  cardio: [26, 11, 16, 41, 68, 69],
  elliptical: [25],
  yoga: [83, 48, 71],
  ski: [61, 62],
  climb: [51],
  racket: [2, 50, 66, 75, 76],
  team: [4, 5, 14, 28, 29, 35, 38, 52, 55, 64, 65, 78, 80],
};

type Offset = { totalSeconds: number } | null;
type Timed = { time: string } | { startTime: string; endTime: string };

/** As the native side sends it: with nulls, and with offsets that the library's types omit. */
export type NativeRecord = Timed & {
  metadata?: Metadata;
  zoneOffset?: Offset;
  startZoneOffset?: Offset;
  endZoneOffset?: Offset;
};

export type WorkoutFigures = Pick<Workout, 'avgHr' | 'maxHr' | 'distanceKm' | 'kcal'>;

export function idOf(record: NativeRecord): string {
  return record.metadata?.id ?? '';
}

export function writerOf(record: NativeRecord): string {
  return record.metadata?.dataOrigin ?? '';
}

export function spanOf(item: Timed): Span {
  const [start, end] = 'time' in item ? [item.time, item.time] : [item.startTime, item.endTime];
  return { start: Date.parse(start), end: Date.parse(end) };
}

function zoneOf(offset: Offset | undefined): Zone {
  return offset ? Math.round(offset.totalSeconds / 60) : null;
}

function baseOf(record: NativeRecord): SampleBase {
  const deviceType: number | undefined = record.metadata?.device?.type;
  const { zoneOffset, startZoneOffset, endZoneOffset } = record;
  return {
    id: idOf(record),
    source: deviceType === WATCH ? 'watch' : 'healthStore',
    writer: writerOf(record),
    startZone: zoneOf(zoneOffset ?? startZoneOffset ?? endZoneOffset),
    endZone: zoneOf(zoneOffset ?? endZoneOffset ?? startZoneOffset),
    ...spanOf(record),
  };
}

/** A malformed stage leaves a gap, and does not cost the night that it is part of. */
function readableStage(part: Timed & { stage: number }): StageSpan[] {
  try {
    return [sampleStageSchema.parse({ stage: STAGES[part.stage], ...spanOf(part) })];
  } catch {
    return [];
  }
}

export function sleepSample(record: RecordResult<'SleepSession'>): Sample {
  const stages: StageSpan[] = record.stages?.length
    ? record.stages.flatMap(readableStage)
    : [{ stage: 'unstaged', ...spanOf(record) }];
  return { kind: 'sleep', stages, ...baseOf(record) };
}

export function readingSample(
  record: NativeRecord,
  type: VitalSample['type'],
  value: number,
): Sample {
  const writtenAt = Date.parse(record.metadata?.lastModifiedTime ?? '') || 0;
  return { kind: 'vitals', type, method: 'reading', value, writtenAt, ...baseOf(record) };
}

export function workoutSample(record: RecordResult<'ExerciseSession'> & WorkoutFigures): Sample {
  const base = baseOf(record);
  const pauses = record.segments?.filter(({ segmentType }) => segmentType === PAUSE_SEGMENT);
  const pausedMs = sumBy(pauses, (pause) => lengthOf(spanOf(pause)));
  return {
    ...base,
    kind: 'workouts',
    type: workoutTypeOf(record.exerciseType, EXERCISE_CODES),
    durationMin: (lengthOf(base) - pausedMs) / MINUTE_MS,
    distanceKm: record.distanceKm,
    avgHr: record.avgHr,
    maxHr: record.maxHr,
    kcal: record.kcal,
  };
}
