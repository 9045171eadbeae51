import type { Workout, WorkoutType } from '@dawnline/core/records/workout';
import { makerOf } from '@dawnline/core/sources/makers';

export type HeartRate = Pick<Workout, 'avgHr' | 'maxHr'>;

export const NO_HEART_RATE: HeartRate = { avgHr: null, maxHr: null };

/** Both stores give 0 for a figure that nobody measured. */
export function measured(value: number | null | undefined): number | null {
  return value != null && value > 0 ? value : null;
}

export function measuredWhole(value: number | null | undefined): number | null {
  return measured(Math.round(value ?? 0));
}

export function figureCount(workout: Pick<Workout, 'avgHr' | 'distanceKm' | 'kcal'>): number {
  return [workout.avgHr, workout.distanceKm, workout.kcal].filter(Boolean).length;
}

/**
 * Whether a workout with no heart rate of its own may take what these writers measured meanwhile.
 * A wearable service's values never pass under another's name, since the user can withhold them.
 */
export function mayBorrowHeartRate(workoutWriter: string, measuredBy: readonly string[]): boolean {
  const [own, ...lenders] = [workoutWriter, ...measuredBy].map((writer) =>
    makerOf({ source: 'healthStore', writer }),
  );
  return lenders.every((maker) => maker === null || maker === own);
}

/** Looks up a store's activity code in a table of the codes for each type. */
export function workoutTypeOf(
  code: number,
  codes: Partial<Record<WorkoutType, number[]>>,
): WorkoutType {
  const types = Object.keys(codes) as WorkoutType[];
  return types.find((type) => codes[type]?.includes(code)) ?? 'other';
}
