import { localDateSchema } from '@dawnline/core/records/fields';
import { MINUTE_MS } from '@dawnline/core/time/days';
import { z } from 'zod';
import { garminModel } from '../garmin/model';
import {
  dailyVitals,
  recordId,
  timeShownOn,
  untimedSleepDraft,
  workoutDraft,
} from '../provider/drafts';
import {
  externalIdSchema,
  kmFromMetres,
  measuredSchema,
  minutesFromSeconds,
  wallClockSchema,
  zonedTimeSchema,
  type ZonedTime,
} from '../provider/fields';
import type { MapContext } from '../provider/map-context';
import { mapEach, type Reading } from '../provider/reading';
import { workoutTypeNamed } from '../provider/sport-names';

const wellnessSchema = z.object({
  id: localDateSchema,
  hrv: measuredSchema,
  hrvSDNN: measuredSchema,
  restingHR: measuredSchema,
  tempRestingHR: z.boolean().nullish(),
  sleepSecs: minutesFromSeconds,
});

export function mapWellness(items: unknown[]): Reading {
  return mapEach(items, wellnessSchema, ({ id: date, sleepSecs: asleepMin, ...row }) => {
    const values = {
      hrv_rmssd_ms: row.hrv,
      hrv_sdnn_ms: row.hrvSDNN,
      // A temporary value is carried over from an earlier day.
      resting_hr_bpm: row.tempRestingHR ? null : row.restingHR,
    };
    return {
      sleep: asleepMin ? [untimedSleepDraft('intervals', date, asleepMin)] : [],
      vitals: dailyVitals('intervals', { date }, values),
    };
  });
}

const activitySchema = z.object({
  id: externalIdSchema,
  source: z.string().nullish(),
  device_name: z.string().nullish(),
  type: z.string().nullish(),
  start_date: zonedTimeSchema.nullish(),
  start_date_local: wallClockSchema.nullable().catch(null),
  moving_time: minutesFromSeconds,
  elapsed_time: minutesFromSeconds,
  distance: kmFromMetres,
  average_heartrate: measuredSchema,
  max_heartrate: measuredSchema,
  calories: measuredSchema,
});
type Activity = z.infer<typeof activitySchema>;

function startOf(item: Activity, context: MapContext): ZonedTime | null {
  const { start_date: start, start_date_local: clock } = item;
  if (!start) return clock && timeShownOn(clock, context);
  if (!clock) return start;
  return { at: start.at, offsetMin: Math.round((clock.shown - start.at) / MINUTE_MS) || 0 };
}

/** Garmin is credited by whichever way its recording reached intervals.icu, an upload included. */
function originOf({ source, device_name }: Activity): { writer: string; deviceModel?: string } {
  const isGarmin = [source, device_name].some((name) => /^garmin/i.test(name ?? ''));
  return isGarmin
    ? { writer: 'GARMIN_CONNECT', deviceModel: garminModel(device_name) }
    : { writer: source ?? '' };
}

export function mapActivities(items: unknown[], context: MapContext): Reading {
  return mapEach(items, activitySchema, (item) => {
    // Strava's terms keep its activities out of the API, which lists little more than their ids.
    if (item.source === 'STRAVA' && !item.moving_time && !item.elapsed_time) {
      return { spared: [recordId('intervals', 'workout', item.id)], notice: 'stravaHidden' };
    }
    const start = startOf(item, context);
    if (!start) return { malformed: 1 };
    const elapsedMin = item.elapsed_time ?? 0;
    const fields = {
      ...originOf(item),
      externalId: item.id,
      type: workoutTypeNamed(item.type),
      start,
      end: start.at + elapsedMin * MINUTE_MS,
      durationMin: item.moving_time || elapsedMin,
      distanceKm: item.distance,
      avgHr: item.average_heartrate,
      maxHr: item.max_heartrate,
      kcal: item.calories,
    };
    return { workouts: [workoutDraft('intervals', fields, context)] };
  });
}
