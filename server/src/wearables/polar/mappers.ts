import { clockTimeSchema, localDateSchema, offsetMinSchema } from '@dawnline/core/records/fields';
import { localDateAt } from '@dawnline/core/time/zones';
import compact from 'lodash/compact.js';
import sum from 'lodash/sum.js';
import { z } from 'zod';
import { dailyVitals, sleepDraft, timeShownOn, workoutDraft } from '../provider/drafts';
import {
  externalIdSchema,
  kmFromMetres,
  measuredSchema,
  minutesFromSeconds,
  wallClockSchema,
  zonedTimeSchema,
} from '../provider/fields';
import type { MapContext } from '../provider/map-context';
import { mapEach, type Reading } from '../provider/reading';
import { workoutTypeNamed } from '../provider/sport-names';
import { hypnogramStages } from './hypnogram';

const nightSchema = z.object({
  date: localDateSchema,
  sleep_start_time: zonedTimeSchema,
  sleep_end_time: zonedTimeSchema,
  total_interruption_duration: minutesFromSeconds,
  rem_sleep: minutesFromSeconds,
  light_sleep: minutesFromSeconds,
  deep_sleep: minutesFromSeconds,
  unrecognized_sleep_stage: minutesFromSeconds,
  hypnogram: z.record(clockTimeSchema, z.number()).catch({}),
});

export function mapSleep(items: unknown[], context: MapContext): Reading {
  return mapEach(items, nightSchema, (item) => {
    const { sleep_start_time: start, sleep_end_time: end } = item;
    const staged = { rem: item.rem_sleep, light: item.light_sleep, deep: item.deep_sleep };
    const totals = {
      ...staged,
      asleep: sum([...Object.values(staged), item.unrecognized_sleep_stage]),
      awake: item.total_interruption_duration,
    };
    const night = { start: start.at, end: end.at };
    const stages = hypnogramStages(item.hypnogram, night, start.offsetMin ?? 0);
    const sleep = sleepDraft('polar', { key: item.date, start, end, totals, stages }, context);
    return { sleep: compact([sleep]) };
  });
}

const rechargeSchema = z.object({
  date: localDateSchema,
  heart_rate_variability_avg: measuredSchema,
  heart_rate_avg: measuredSchema,
});

export function mapRecharges(items: unknown[]): Reading {
  return mapEach(items, rechargeSchema, (item) => ({
    vitals: dailyVitals('polar', item, {
      hrv_rmssd_ms: item.heart_rate_variability_avg,
      resting_hr_bpm: item.heart_rate_avg,
    }),
  }));
}

const minutesFromIsoDuration = z.iso.duration().transform((duration) => {
  const part = (unit: string): number =>
    Number(new RegExp(`([\\d.]+)${unit}`).exec(duration)?.[1] ?? 0);
  return part('D') * 24 * 60 + part('H') * 60 + part('M') + part('S') / 60;
});

const exerciseSchema = z.object({
  id: externalIdSchema,
  sport: z.string().nullish(),
  detailed_sport_info: z.string().nullish(),
  start_time: wallClockSchema,
  start_time_utc_offset: offsetMinSchema.nullish(),
  duration: minutesFromIsoDuration,
  distance: kmFromMetres,
  calories: measuredSchema,
  heart_rate: z.object({ average: measuredSchema, maximum: measuredSchema }).nullish(),
});

export function mapExercises(items: unknown[], context: MapContext): Reading {
  return mapEach(items, exerciseSchema, (item) => {
    const offsetMin = item.start_time.offsetMin ?? item.start_time_utc_offset ?? null;
    const fields = {
      externalId: item.id,
      type: workoutTypeNamed(item.detailed_sport_info ?? item.sport),
      start: timeShownOn({ ...item.start_time, offsetMin }, context),
      durationMin: item.duration,
      distanceKm: item.distance,
      avgHr: item.heart_rate?.average ?? null,
      maxHr: item.heart_rate?.maximum ?? null,
      kcal: item.calories,
    };
    return { workouts: [workoutDraft('polar', fields, context)] };
  });
}

const activitySchema = z.object({ start_time: wallClockSchema, active_calories: measuredSchema });

export function mapActivities(items: unknown[]): Reading {
  return mapEach(items, activitySchema, ({ start_time, active_calories }) => {
    const date = localDateAt(start_time.shown, 0);
    return { vitals: dailyVitals('polar', { date }, { active_energy_kcal: active_calories }) };
  });
}
