import { workoutTypeSchema, type WorkoutType } from '@dawnline/core/records/workout';

const EVERYDAY_NAMES: [RegExp, WorkoutType][] = [
  [/treadmill/i, 'treadmill'],
  [/run|jog/i, 'run'],
  [/spin|(indoor|stationary).*(bik|cycl|ride)/i, 'indoorRide'],
  [/bik|cycl|ride/i, 'ride'],
  [/hik/i, 'hike'],
  [/weight|lift|gym/i, 'strength'],
  [/aerobic/i, 'cardio'],
  [/athlon/i, 'multisport'],
  [/tennis|squash|padel/i, 'racket'],
];

/** The type that a report means by a word such as "Running" or "Outdoor Bike". */
export function workoutTypeNamed(name: string): WorkoutType {
  return (
    EVERYDAY_NAMES.find(([pattern]) => pattern.test(name))?.[1] ??
    workoutTypeSchema.options.find((type) => name.toLowerCase().includes(type)) ??
    'other'
  );
}
