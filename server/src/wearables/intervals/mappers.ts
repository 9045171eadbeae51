import { localDateSchema } from '@dawnline/core/records/fields';
import { MINUTE_MS } from '@dawnline/core/time/days';
import { z } from 'zod';
import { garminModel } from '../garmin/model';
import { dailyVitals, recordId, untimedSleepDraft, workoutDraft } from '../provider/drafts';
import {
  externalIdSchema,
  kmFromMetres,
  measuredSchema,
  minutesFromSeconds,
  zonedTimeSchema,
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
  start_date: zonedTimeSchema,
  start_date_local: z.string().nullish(),
  moving_time: minutesFromSeconds,
  elapsed_time: minutesFromSeconds,
  distance: kmFromMetres,
  average_heartrate: measuredSchema,
  max_heartrate: measuredSchema,
  calories: measuredSchema,
});
type Activity = z.infer<typeof activitySchema>;

/** Strava's terms keep its activities out of the API, which lists only their ids. */
const stravaStubSchema = z.object({ id: externalIdSchema, source: z.literal('STRAVA') });

function offsetOf({ start_date, start_date_local }: Activity): number | null {
  const offsetMs = Date.parse(`${start_date_local}Z`) - start_date.at;
  return Number.isNaN(offsetMs) ? null : Math.round(offsetMs / MINUTE_MS) || 0;
}

/** Garmin is credited by whichever way its recording reached intervals.icu, an upload included. */
function originOf({ source, device_name }: Activity): { writer: string; deviceModel?: string } {
  const isGarmin = [source, device_name].some((name) => /^garmin/i.test(name ?? ''));
  return isGarmin
    ? { writer: 'GARMIN_CONNECT', deviceModel: garminModel(device_name) }
    : { writer: source ?? '' };
}

export function mapActivities(items: unknown[], context: MapContext): Reading {
  return mapEach(items, z.union([activitySchema, stravaStubSchema]), (item) => {
    if (!('start_date' in item)) {
      return { spared: [recordId('intervals', 'workout', item.id)], notice: 'stravaHidden' };
    }
    const elapsedMin = item.elapsed_time ?? 0;
    const fields = {
      ...originOf(item),
      externalId: item.id,
      type: workoutTypeNamed(item.type),
      start: { at: item.start_date.at, offsetMin: offsetOf(item) },
      end: item.start_date.at + elapsedMin * MINUTE_MS,
      durationMin: item.moving_time || elapsedMin,
      distanceKm: item.distance,
      avgHr: item.average_heartrate,
      maxHr: item.max_heartrate,
      kcal: item.calories,
    };
    return { workouts: [workoutDraft('intervals', fields, context)] };
  });
}
