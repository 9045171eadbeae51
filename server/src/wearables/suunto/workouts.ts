import { instantSchema, offsetMinSchema } from '@dawnline/core/records/fields';
import { z } from 'zod';
import { workoutDraft } from '../provider/drafts';
import { externalIdSchema, kmFromMetres, measuredSchema } from '../provider/fields';
import type { MapContext } from '../provider/map-context';
import { mapEach, type Reading } from '../provider/reading';
import { workoutTypeByNumber } from '../provider/sport-names';

const typeOfActivity = workoutTypeByNumber({
  walk: [0, 24],
  run: [1, 22, 103],
  treadmill: [53],
  ride: [2, 10, 99, 105],
  indoorRide: [52],
  ski: [3, 13],
  hike: [11, 70],
  row: [15, 57],
  strength: [20, 23],
  swim: [21, 85],
  climb: [29],
  cardio: [32],
  team: [33],
  racket: [34],
  yoga: [51, 120, 121],
  hiit: [54, 73],
  elliptical: [55],
  multisport: [68, 74],
});

const workoutSchema = z.object({
  workoutKey: externalIdSchema,
  activityId: z.number().nullish(),
  startTime: instantSchema,
  stopTime: measuredSchema,
  timeOffsetInMinutes: offsetMinSchema.nullable().default(null),
  totalTime: z.number(),
  totalDistance: kmFromMetres,
  energyConsumption: measuredSchema,
  // `hrdata.max` is the wearer's setting, not this workout's peak.
  hrdata: z.object({ workoutAvgHR: measuredSchema, workoutMaxHR: measuredSchema }).nullish(),
});

export function mapWorkouts(items: unknown[], context: MapContext): Reading {
  return mapEach(items, workoutSchema, (item) => {
    const fields = {
      externalId: item.workoutKey,
      type: typeOfActivity(item.activityId),
      start: { at: item.startTime, offsetMin: item.timeOffsetInMinutes },
      end: item.stopTime,
      durationMin: item.totalTime / 60,
      distanceKm: item.totalDistance,
      avgHr: item.hrdata?.workoutAvgHR ?? null,
      maxHr: item.hrdata?.workoutMaxHR ?? null,
      kcal: item.energyConsumption,
    };
    return { workouts: [workoutDraft('suunto', fields, context)] };
  });
}
