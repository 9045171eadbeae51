import type { SleepStage } from '@dawnline/core/records/sleep';
import type { WorkoutType } from '@dawnline/core/records/workout';
import type { Span } from '@dawnline/core/time/spans';
import { offsetInZone, type Instant } from '@dawnline/core/time/zones';
import type { HealthFile } from '../contents';
import { iso, type Author, type FileWriter } from '../writers';
import { energyOf } from './aggregates';

const STAGE_CODES: Record<SleepStage, number> = {
  awake: 1,
  unstaged: 2,
  light: 4,
  deep: 5,
  rem: 6,
};
const EXERCISES: Partial<Record<WorkoutType, number>> = {
  run: 56,
  ride: 8,
  swim: 74,
  strength: 70,
};

/** Android leaves out a fraction of zero. */
function timeOf(instant: Instant): string {
  return iso(instant).replace('.000Z', 'Z');
}

function timesOf({ start, end }: Span): object {
  return { startTime: timeOf(start), endTime: timeOf(end) };
}

export function healthConnectWriter({ id, isWatch, timeZone }: Author): FileWriter {
  const offsetAt = (at: Instant): object | null =>
    timeZone ? { totalSeconds: offsetInZone(at, timeZone) * 60 } : null;
  const metadata = (...key: unknown[]): object => ({
    id: [id, ...key].join('-'),
    dataOrigin: id,
    clientRecordId: null,
    recordingMethod: 2,
    device: isWatch ? { type: 1, manufacturer: null, model: 'Owner’s watch' } : null,
  });
  const instant = (type: string, at: Instant, fields: object): HealthFile => ({
    [type]: [
      { time: timeOf(at), zoneOffset: offsetAt(at), metadata: metadata(type, at), ...fields },
    ],
  });
  const interval = (type: string, span: Span, fields: object): HealthFile => ({
    [type]: [
      {
        ...timesOf(span),
        startZoneOffset: offsetAt(span.start),
        endZoneOffset: offsetAt(span.end),
        metadata: metadata(type, span.start, span.end),
        ...fields,
      },
    ],
  });

  return {
    sleep: (stages) =>
      interval(
        'SleepSession',
        {
          start: Math.min(...stages.map(({ start }) => start)),
          end: Math.max(...stages.map(({ end }) => end)),
        },
        {
          title: null,
          notes: null,
          stages: stages.map((span) => ({ ...timesOf(span), stage: STAGE_CODES[span.stage] })),
        },
      ),
    rmssd: (at, ms) => instant('HeartRateVariabilityRmssd', at, { heartRateVariabilityMillis: ms }),
    restingHr: (at, beatsPerMinute) => instant('RestingHeartRate', at, { beatsPerMinute }),
    heartRate: (at, beatsPerMinute) =>
      interval(
        'HeartRate',
        { start: at, end: at + 1000 },
        { samples: [{ time: timeOf(at), beatsPerMinute }] },
      ),
    energy: (span, kcal) => interval('ActiveCaloriesBurned', span, { energy: energyOf(kcal) }),
    workout: ({ type, distanceKm, kcal, ...span }) => ({
      ...interval('ExerciseSession', span, {
        exerciseType: EXERCISES[type] ?? 0,
        title: null,
        segments: [],
      }),
      ...(distanceKm ? interval('Distance', span, { distance: { inKilometers: distanceKm } }) : {}),
      ...(kcal ? interval('TotalCaloriesBurned', span, { energy: energyOf(kcal) }) : {}),
    }),
  };
}
