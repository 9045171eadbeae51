import { MINUTE_MS } from '@dawnline/core/time/days';
import isEmpty from 'lodash/isEmpty.js';
import { z } from 'zod';
import { recordId, workoutDraft } from '../provider/drafts';
import {
  externalIdSchema,
  kmFromMetres,
  measuredSchema,
  minutesFromSeconds,
  timeInZone,
  timeZoneSchema,
  zonedTimeSchema,
} from '../provider/fields';
import type { MapContext } from '../provider/map-context';
import { mapEach, type Reading } from '../provider/reading';
import { workoutTypeByNumber } from '../provider/sport-names';

const typeOfId = workoutTypeByNumber({
  ride: [0, 11, 13, 14, 15, 16, 64, 70],
  indoorRide: [12, 21, 49, 61, 68],
  run: [1, 3, 4, 67],
  treadmill: [5, 19, 71],
  walk: [6, 7, 8, 56],
  hike: [9, 10],
  swim: [25, 26],
  row: [22, 39],
  ski: [27, 28, 29, 30],
  elliptical: [20],
  strength: [42],
  cardio: [2, 18, 23, 43, 44],
  yoga: [66],
  multisport: [62],
});

/** Wahoo sends decimals as text. */
function decimal(schema: z.ZodType<number | null>): z.ZodType<number | null> {
  return z
    .preprocess((value) => (typeof value === 'string' ? Number(value) : value), schema)
    .default(null);
}

const summarySchema = z.object({
  started_at: zonedTimeSchema.nullish(),
  time_zone: timeZoneSchema,
  duration_active_accum: decimal(minutesFromSeconds),
  duration_total_accum: decimal(minutesFromSeconds),
  distance_accum: decimal(kmFromMetres),
  heart_rate_avg: decimal(measuredSchema),
  calories_accum: decimal(measuredSchema),
});

const workoutSchema = z.object({
  id: externalIdSchema,
  starts: zonedTimeSchema,
  minutes: decimal(measuredSchema),
  workout_type_id: z.number().nullish(),
  workout_summary: z.looseObject({}).nullish(),
});

export function mapWorkouts(items: unknown[], context: MapContext): Reading {
  return mapEach(items, workoutSchema, (item) => {
    // A workout that is only planned has no summary.
    if (isEmpty(item.workout_summary)) return { spared: [recordId('wahoo', 'workout', item.id)] };
    const summary = summarySchema.parse(item.workout_summary);
    // For a planned ride, `starts` stays at the scheduled time.
    const { at } = summary.started_at ?? item.starts;
    const totalMin = summary.duration_total_accum ?? 0;
    const fields = {
      externalId: item.id,
      type: typeOfId(item.workout_type_id),
      start: timeInZone(at, summary.time_zone),
      end: at + totalMin * MINUTE_MS,
      durationMin: summary.duration_active_accum || totalMin || (item.minutes ?? 0),
      distanceKm: summary.distance_accum,
      avgHr: summary.heart_rate_avg,
      maxHr: null,
      kcal: summary.calories_accum,
    };
    return { workouts: [workoutDraft('wahoo', fields, context)] };
  });
}
