import { workoutTypeSchema, type WorkoutType } from '@dawnline/core/records/workout';
import { workoutTypeNamed as typeOfSport } from '@dawnline/server/wearables/provider/sport-names';

/** The type that a report means by one of our own words, or by one such as "Outdoor Bike". */
export function workoutTypeNamed(name: string): WorkoutType {
  return workoutTypeSchema.safeParse(name).data ?? typeOfSport(name);
}
