import { rankBy } from '../ranking';
import type { Draft } from '../records/fields';
import type { Workout } from '../records/workout';
import { originKey, sourceRank } from '../sources/providers';
import { clusterSpans, lengthOf, overlapOf } from '../time/spans';
import { workoutLoad } from './training-load';

export type WorkoutCopy = Draft<Workout>;

/** A workout as it counts and is shown: the fields of its fullest copy. */
export interface MergedWorkout extends WorkoutCopy {
  load: number;
  /** Every copy and multisport leg, the one that counts first. */
  copies: WorkoutCopy[];
}

const fullestFirst = rankBy<WorkoutCopy>(
  ({ avgHr }) => (avgHr ? 0 : 1),
  ({ maxHr, distanceKm, kcal }) => -[maxHr, distanceKm, kcal].filter(Boolean).length,
  sourceRank,
  ({ durationMin }) => -durationMin,
  ({ writer }) => writer,
  ({ id }) => id,
);

function isSameEffort(a: WorkoutCopy, b: WorkoutCopy): boolean {
  return overlapOf(a, b) * 2 >= Math.min(lengthOf(a), lengthOf(b));
}

/** Not every writer labels a parent, so one is also known by its length. */
function isLegOf(leg: WorkoutCopy, parent: WorkoutCopy): boolean {
  return (
    (parent.type === 'multisport' || lengthOf(leg) * 2 <= lengthOf(parent)) &&
    leg.type !== 'multisport' &&
    originKey(leg) === originKey(parent) &&
    isSameEffort(leg, parent)
  );
}

/** A parent with heart rate goes first, since a leg with more fields is still only a part. */
function countingOrder(cluster: WorkoutCopy[]): WorkoutCopy[] {
  const place = (copy: WorkoutCopy): number => {
    if (copy.type === 'multisport' && copy.avgHr) return 0;
    return cluster.some((parent) => isLegOf(copy, parent)) ? 2 : 1;
  };
  const places = new Map(cluster.map((copy) => [copy, place(copy)]));
  return cluster.sort(fullestFirst).sort(rankBy((copy) => places.get(copy) ?? 1));
}

function counted(copy: WorkoutCopy, maxHrSetting: number): MergedWorkout {
  return {
    ...copy,
    avgHr: copy.avgHr || null,
    maxHr: copy.maxHr || null,
    load: workoutLoad(copy, maxHrSetting),
    copies: [copy],
  };
}

/**
 * Counts each effort once, oldest first. A copy joins the counted workout that it overlaps, and
 * never links two of them, so back-to-back workouts stay apart under a recording that spans both.
 */
export function mergeWorkouts(
  copies: readonly WorkoutCopy[],
  maxHrSetting: number,
): MergedWorkout[] {
  return clusterSpans(copies).flatMap((cluster) => {
    const merged: MergedWorkout[] = [];
    for (const copy of countingOrder(cluster)) {
      const same = merged.filter((workout) => isSameEffort(workout, copy));
      for (const workout of same) workout.copies.push(copy);
      if (same.length === 0) merged.push(counted(copy, maxHrSetting));
    }
    return merged.sort((a, b) => a.start - b.start);
  });
}
