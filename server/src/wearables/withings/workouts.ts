import { MINUTE_MS } from '@dawnline/core/time/days';
import isEmpty from 'lodash/isEmpty.js';
import { z } from 'zod';
import { workoutDraft } from '../provider/drafts';
import {
  externalIdSchema,
  instantFromSeconds,
  kmFromMetres,
  measuredSchema,
  minutesFromSeconds,
  timeInZone,
  timeZoneSchema,
} from '../provider/fields';
import type { MapContext } from '../provider/map-context';
import { mapEach, type Reading } from '../provider/reading';
import { workoutTypeByNumber } from '../provider/sport-names';

const typeOfCategory = workoutTypeByNumber({
  walk: [1, 306, 542, 543, 559, 562, 566],
  run: [2, 498],
  treadmill: [307],
  hike: [3, 499],
  ride: [5, 6, 518, 523, 524, 525, 526, 527, 528],
  indoorRide: [308, 547],
  swim: [7],
  row: [187],
  paddle: [455, 494, 495],
  racket: [12, 13, 14, 15, 456, 510, 532],
  strength: [16, 540],
  hiit: [546, 550],
  cardio: [17, 29, 188, 491, 534, 541, 544, 549],
  elliptical: [18],
  yoga: [19, 28, 552],
  team: [20, 21, 22, 23, 24, 25, 191, 192, 193, 194, 490, 513, 548, 557],
  ski: [34, 35, 504, 529, 530, 531],
  climb: [195],
  multisport: [272, 519, 521],
});

const NO_ACTIVITY = 128;

const dataSchema = z.object({
  calories: measuredSchema,
  manual_calories: measuredSchema,
  distance: kmFromMetres,
  manual_distance: kmFromMetres,
  hr_average: measuredSchema,
  hr_max: measuredSchema,
  pause_duration: minutesFromSeconds,
});

export const WORKOUT_FIELDS = Object.keys(dataSchema.shape).join(',');

const workoutSchema = z.object({
  id: externalIdSchema,
  category: z.number().nullish(),
  timezone: timeZoneSchema,
  startdate: instantFromSeconds,
  enddate: instantFromSeconds,
  // With nothing in it, it can be absent or a list.
  data: z.preprocess((data) => (isEmpty(data) ? {} : data), dataSchema).prefault({}),
});

export function mapWorkouts(items: unknown[], context: MapContext): Reading {
  return mapEach(items, workoutSchema, ({ id, category, timezone, startdate, enddate, data }) => {
    if (category === NO_ACTIVITY) return {};
    const spanMin = (enddate - startdate) / MINUTE_MS;
    const activeMin = spanMin - (data.pause_duration ?? 0);
    const fields = {
      externalId: id,
      type: typeOfCategory(category),
      start: timeInZone(startdate, timezone),
      end: enddate,
      durationMin: activeMin > 0 ? activeMin : spanMin,
      distanceKm: data.manual_distance ?? data.distance,
      avgHr: data.hr_average,
      maxHr: data.hr_max,
      kcal: data.manual_calories ?? data.calories,
    };
    return { workouts: [workoutDraft('withings', fields, context)] };
  });
}
