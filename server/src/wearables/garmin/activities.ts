import { z } from 'zod';
import { workoutDraft } from '../provider/drafts';
import { externalIdSchema, kmFromMetres, measuredSchema } from '../provider/fields';
import type { MapContext } from '../provider/map-context';
import { mapEach, type Reading } from '../provider/reading';
import { workoutTypeNamed } from '../provider/sport-names';
import { garminModel } from './model';
import { periodSchema, secondsInto } from './period';

const activitySchema = periodSchema.extend({
  activityId: externalIdSchema.nullish(),
  summaryId: externalIdSchema.nullish(),
  activityType: z.string().nullish(),
  isParent: z.boolean().nullish(),
  deviceName: z.string().nullish(),
  distanceInMeters: kmFromMetres,
  averageHeartRateInBeatsPerMinute: measuredSchema,
  maxHeartRateInBeatsPerMinute: measuredSchema,
  activeKilocalories: measuredSchema,
});

export function mapActivities(items: unknown[], context: MapContext): Reading {
  return mapEach(items, activitySchema, (item) => {
    const fields = {
      externalId: externalIdSchema.parse(item.activityId ?? item.summaryId),
      // Core counts a multisport parent and its legs once.
      type: item.isParent ? 'multisport' : workoutTypeNamed(item.activityType),
      start: secondsInto(item, 0),
      durationMin: item.durationInSeconds / 60,
      distanceKm: item.distanceInMeters,
      avgHr: item.averageHeartRateInBeatsPerMinute,
      maxHr: item.maxHeartRateInBeatsPerMinute,
      kcal: item.activeKilocalories,
      deviceModel: garminModel(item.deviceName),
    };
    return { workouts: [workoutDraft('garmin', fields, context)] };
  });
}
