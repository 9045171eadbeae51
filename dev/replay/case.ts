import { localDateSchema } from '@dawnline/core/records/fields';
import { habitSchema } from '@dawnline/core/records/habit';
import { mealSchema } from '@dawnline/core/records/meal';
import { vitalSampleSchema } from '@dawnline/core/records/vital';
import { providerSchema, wearableProviderSchema } from '@dawnline/core/sources/providers';
import { isTimeZone } from '@dawnline/core/time/zones';
import isNull from 'lodash/isNull.js';
import isObject from 'lodash/isObject.js';
import mapValues from 'lodash/mapValues.js';
import omitBy from 'lodash/omitBy.js';
import { z } from 'zod';
import { healthFileSchema } from '../health/contents';
import { stageNameSchema } from './stage-names';

const isoTime = z.union(
  [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
  'Expected a time with its offset, such as 2027-01-07T07:00:00+01:00',
);
// Logs and databases often write a space for the T, or an offset without its colon.
const time = z
  .string()
  .overwrite((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(isoTime);
const amount = z.number().min(0).nullable().default(null);
const origin = { source: providerSchema, writer: z.string().default('') };

const sleep = z.object({
  ...origin,
  start: time,
  end: time,
  stages: z.array(z.object({ stage: stageNameSchema, start: time, end: time })).default([]),
  awakeMin: amount,
  remMin: amount,
  lightMin: amount,
  deepMin: amount,
});

const vital = z.object({
  ...origin,
  type: vitalSampleSchema.shape.type,
  value: vitalSampleSchema.shape.value.default(0),
  recordedAt: time,
});

const workout = z.object({
  ...origin,
  externalId: z.coerce.string().default(''),
  type: z.string().default('other'),
  start: time,
  durationMin: z.number().min(0),
  distanceKm: amount,
  avgHr: amount,
  maxHr: amount,
  kcal: amount,
});

const meal = z.object({
  eatenAt: time,
  mealType: z.string().trim().toLowerCase().pipe(mealSchema.shape.mealType).default('snack'),
  name: mealSchema.shape.name.default('Meal'),
  kcal: mealSchema.shape.kcal,
  proteinG: mealSchema.shape.proteinG.default(0),
  carbsG: mealSchema.shape.carbsG.default(0),
  fatG: mealSchema.shape.fatG.default(0),
  notes: mealSchema.shape.notes.default(null),
});

const habit = z.object({
  name: habitSchema.shape.name,
  kind: habitSchema.shape.kind,
  unit: habitSchema.shape.unit.default(null),
  entries: z
    .array(z.object({ date: localDateSchema, done: z.boolean().nullable().default(null), amount }))
    .default([]),
});

/** One user's data and questions, as a report gives them. */
export const replayCaseSchema = z.object({
  timeZone: z.string().refine(isTimeZone, 'Expected an IANA zone, such as Europe/Helsinki'),
  today: localDateSchema,
  sleep: z.array(sleep).default([]),
  vitals: z.array(vital).default([]),
  workouts: z.array(workout).default([]),
  meals: z.array(meal).default([]),
  habits: z.array(habit).default([]),
  healthKit: healthFileSchema.default({}),
  healthConnect: healthFileSchema.default({}),
  providers: z
    .array(z.object({ provider: wearableProviderSchema, resource: z.string(), body: z.unknown() }))
    .default([]),
  questions: z.array(z.string()).default([]),
});

export type ReplayCase = z.infer<typeof replayCaseSchema>;

/** These keep their nulls, since they go to the real readers and mappers as they are. */
const RAW_INPUTS = ['healthKit', 'healthConnect', 'body'];

function withoutNulls(given: unknown): unknown {
  if (Array.isArray(given)) return given.map(withoutNulls);
  if (!isObject(given)) return given;
  return mapValues(omitBy(given, isNull), (value: unknown, key) =>
    RAW_INPUTS.includes(key) ? value : withoutNulls(value),
  );
}

/** A null field counts as left out. */
export function readCase(given: unknown): ReplayCase {
  return replayCaseSchema.parse(withoutNulls(given));
}
