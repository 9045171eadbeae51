import { z } from 'zod';
import { originSchema } from '../sources/providers';
import {
  envelopeSchema,
  instantSchema,
  localDateSchema,
  offsetMinSchema,
  textSchema,
} from './fields';

export const workoutTypeSchema = z.enum([
  'run',
  'treadmill',
  'walk',
  'hike',
  'ride',
  'indoorRide',
  'swim',
  'row',
  'paddle',
  'strength',
  'hiit',
  'cardio',
  'elliptical',
  'yoga',
  'ski',
  'climb',
  'racket',
  'team',
  'multisport',
  'other',
]);
export type WorkoutType = z.infer<typeof workoutTypeSchema>;

const heartRateSchema = z.int().min(0).max(300).nullable();

/** One source's copy of a workout. Its load is derived, since it depends on the max HR setting. */
export const workoutSchema = z
  .object({
    ...envelopeSchema.shape,
    ...originSchema.shape,
    externalId: textSchema(200),
    type: workoutTypeSchema,
    /** The local date on which it starts. */
    date: localDateSchema,
    start: instantSchema,
    end: instantSchema,
    offsetMin: offsetMinSchema,
    /** Active time, which pauses make shorter than the span. */
    durationMin: z.number().positive().max(10_080),
    distanceKm: z.number().min(0).max(10_000).nullable(),
    avgHr: heartRateSchema,
    maxHr: heartRateSchema,
    kcal: z.int().min(0).max(100_000).nullable(),
    /** The product's model, where a maker's terms ask that it be credited. Never a device's name. */
    deviceModel: textSchema(80).nullable(),
  })
  .refine(({ start, end }) => start < end, 'A workout ends after it starts');

export type Workout = z.infer<typeof workoutSchema>;
