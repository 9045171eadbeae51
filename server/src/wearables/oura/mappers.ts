import { localDateSchema } from '@dawnline/core/records/fields';
import type { SleepStage, StageSpan } from '@dawnline/core/records/sleep';
import { MINUTE_MS } from '@dawnline/core/time/days';
import { z } from 'zod';
import { dailyVitals, sleepDraft, workoutDraft } from '../provider/drafts';
import {
  externalIdSchema,
  kmFromMetres,
  measuredSchema,
  minutesFromSeconds,
  zonedTimeSchema,
} from '../provider/fields';
import type { MapContext } from '../provider/map-context';
import { mapNights } from '../provider/nights';
import { mapEach, type Reading } from '../provider/reading';
import { workoutTypeNamed } from '../provider/sport-names';

const STAGES: Record<string, SleepStage> = { 1: 'deep', 2: 'light', 3: 'rem', 4: 'awake' };
const NOT_SLEEP = ['rest', 'deleted'];
const NAPS = ['sleep', 'late_nap'];

const sleepSchema = z.object({
  id: externalIdSchema,
  type: z.string().catch('long_sleep'),
  bedtime_start: zonedTimeSchema,
  bedtime_end: zonedTimeSchema,
  total_sleep_duration: minutesFromSeconds,
  awake_time: minutesFromSeconds,
  rem_sleep_duration: minutesFromSeconds,
  light_sleep_duration: minutesFromSeconds,
  deep_sleep_duration: minutesFromSeconds,
  sleep_phase_30_sec: z.string().nullish(),
  sleep_phase_5_min: z.string().nullish(),
  average_hrv: measuredSchema,
  lowest_heart_rate: measuredSchema,
});

function stagesOf(item: z.infer<typeof sleepSchema>): StageSpan[] {
  const [steps, stepMs] = item.sleep_phase_30_sec
    ? [item.sleep_phase_30_sec, MINUTE_MS / 2]
    : [item.sleep_phase_5_min ?? '', 5 * MINUTE_MS];
  return [...steps].flatMap((code, step) => {
    const stage = STAGES[code];
    const start = item.bedtime_start.at + step * stepMs;
    return stage ? [{ stage, start, end: start + stepMs }] : [];
  });
}

export function mapSleep(items: unknown[], context: MapContext): Reading {
  return mapNights('oura', items, sleepSchema, (item) => {
    const fields = {
      key: item.id,
      start: item.bedtime_start,
      end: item.bedtime_end,
      totals: {
        asleep: item.total_sleep_duration,
        awake: item.awake_time,
        rem: item.rem_sleep_duration,
        light: item.light_sleep_duration,
        deep: item.deep_sleep_duration,
      },
      stages: stagesOf(item),
    };
    return {
      sleep: NOT_SLEEP.includes(item.type) ? null : sleepDraft('oura', fields, context),
      vitals: NAPS.includes(item.type)
        ? {}
        : { hrv_rmssd_ms: item.average_hrv, resting_hr_bpm: item.lowest_heart_rate },
    };
  });
}

const workoutSchema = z.object({
  id: externalIdSchema,
  activity: z.string().nullish(),
  start_datetime: zonedTimeSchema,
  end_datetime: zonedTimeSchema,
  distance: kmFromMetres,
  calories: measuredSchema,
});

export function mapWorkouts(items: unknown[], context: MapContext): Reading {
  return mapEach(items, workoutSchema, (item) => {
    const fields = {
      externalId: item.id,
      type: workoutTypeNamed(item.activity),
      start: item.start_datetime,
      durationMin: (item.end_datetime.at - item.start_datetime.at) / MINUTE_MS,
      distanceKm: item.distance,
      avgHr: null,
      maxHr: null,
      kcal: item.calories,
    };
    return { workouts: [workoutDraft('oura', fields, context)] };
  });
}

const activitySchema = z.object({ day: localDateSchema, active_calories: measuredSchema });

export function mapDailyActivity(items: unknown[]): Reading {
  return mapEach(items, activitySchema, ({ day, active_calories }) => ({
    vitals: dailyVitals('oura', { date: day }, { active_energy_kcal: active_calories }),
  }));
}
