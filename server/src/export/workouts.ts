import { mergeWorkouts } from '@dawnline/core/load/merge-workouts';
import { workoutLoad } from '@dawnline/core/load/training-load';
import type { Workout } from '@dawnline/core/records/workout';

interface ExportedWorkout extends Workout {
  load: number;
  /** The copy that counts in its place, so that a reader can add loads up without counting twice. */
  duplicateOf: string | null;
}

export function withLoads(workouts: readonly Workout[], maxHr: number): ExportedWorkout[] {
  const countedAs = new Map(
    mergeWorkouts(workouts, maxHr).flatMap(({ id, copies }) =>
      copies.slice(1).map((copy) => [copy.id, id]),
    ),
  );
  return workouts.map((workout) => ({
    ...workout,
    load: workoutLoad(workout, maxHr),
    duplicateOf: countedAs.get(workout.id) ?? null,
  }));
}
