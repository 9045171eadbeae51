import { z } from 'zod';
import { instantSchema, localDateSchema } from '../records/fields';
import { sleepSessionSchema } from '../records/sleep';
import { recoveryTermsSchema } from '../recovery/score';
import { originSchema } from '../sources/providers';
import type { LocalDate } from '../time/days';
import type { Instant } from '../time/zones';
import { baselineSchema } from '../vitals/baseline';
import { dayReadingSchema } from '../vitals/day-reading';

const optionalNumber = z.number().nullable();

const mainSleepSchema = z
  .object(sleepSessionSchema.shape)
  .omit({ updatedAt: true, updatedBy: true, deleted: true, id: true, date: true, stages: true });

export const MAIN_SLEEP_FIELDS = mainSleepSchema.keyof().options;

/** One date's figures and where each came from. Missing is null, never 0. */
export const dailySummarySchema = z.object({
  date: localDateSchema,

  /** Whole minutes asleep, naps included. */
  sleepMin: z.int().nullable(),
  sleep: z
    .object({
      /** `sleepMin` before rounding. */
      asleepMin: z.number(),
      baseline: baselineSchema.nullable(),
      main: mainSleepSchema,
      /** Of the main sleep and the naps. */
      origins: z.array(originSchema),
    })
    .nullable(),

  hrv: optionalNumber,
  rhr: optionalNumber,
  /** Every series with a value on this date. `hrv` and `rhr` are the first of each. */
  hrvReadings: z.array(dayReadingSchema),
  rhrReadings: z.array(dayReadingSchema),

  recovery: z.int().nullable(),
  recoveryTerms: recoveryTermsSchema.nullable(),
  /** The n of "Building baseline (n/7)". */
  baselineNights: z.int(),

  /** Of this date's workouts. */
  load: z.number(),
  workoutCount: z.int(),
  acuteLoad: z.number(),
  chronicLoad: z.number(),

  kcalIn: z.int().nullable(),
  proteinG: optionalNumber,
  carbsG: optionalNumber,
  fatG: optionalNumber,
  activeEnergy: z.object({ ...originSchema.shape, kcal: z.number() }).nullable(),

  computedAt: instantSchema,
});

export type DailySummary = z.infer<typeof dailySummarySchema>;

/** Stores hold no row for a date with nothing to say. This stands for it. */
export function emptySummary(date: LocalDate, computedAt: Instant): DailySummary {
  return {
    date,
    sleepMin: null,
    sleep: null,
    hrv: null,
    rhr: null,
    hrvReadings: [],
    rhrReadings: [],
    recovery: null,
    recoveryTerms: null,
    baselineNights: 0,
    load: 0,
    workoutCount: 0,
    acuteLoad: 0,
    chronicLoad: 0,
    kcalIn: null,
    proteinG: null,
    carbsG: null,
    fatG: null,
    activeEnergy: null,
    computedAt,
  };
}

export function isEmptySummary(summary: DailySummary): boolean {
  const { sleep, rhr, kcalIn, activeEnergy, baselineNights, chronicLoad } = summary;
  return (sleep ?? rhr ?? kcalIn ?? activeEnergy) === null && baselineNights + chronicLoad === 0;
}
