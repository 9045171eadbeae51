import { z } from 'zod';
import { MINUTE_MS } from '../time/days';
import type { Instant } from '../time/zones';
import { envelopeSchema, idSchema, instantSchema, localDateSchema, textSchema } from './fields';

export const DAY_METRICS = [
  'hrv',
  'rhr',
  'recovery',
  'sleep',
  'deep',
  'rem',
  'light',
  'awake',
  'deepShare',
  'remShare',
  'lightShare',
  'awakeShare',
  'efficiency',
  'bedtime',
  'wakeTime',
  'naps',
  'load',
  'acuteLoad',
  'chronicLoad',
  'caloriesEaten',
  'protein',
  'carbs',
  'fat',
  'activeEnergy',
] as const;

export const WORKOUT_METRICS = [
  'workoutDuration',
  'workoutDistance',
  'workoutCalories',
  'workoutAvgHr',
  'workoutMaxHr',
  'workoutLoad',
] as const;

/** Rows that an answer read. */
const chipSchema = z.object({
  metric: z.enum([...DAY_METRICS, 'workouts', 'habit']),
  habit: z.object({ id: idSchema, name: z.string() }).nullable(),
  from: localDateSchema,
  to: localDateSchema,
});
export type Chip = z.infer<typeof chipSchema>;

const chartBarSchema = z.object({
  date: localDateSchema,
  value: z.number().nullable(),
  /** The value with its unit, as the answer would write it. */
  label: z.string().nullable(),
  marked: z.boolean(),
});
export type ChartBar = z.infer<typeof chartBarSchema>;

/** One request to the model, word for word. */
const modelRequestSchema = z.object({
  purpose: z.enum(['plan', 'wording']),
  instructions: z.string(),
  input: z.string(),
});
export type ModelRequest = z.infer<typeof modelRequestSchema>;

const replyShape = {
  status: z.enum(['pending', 'ready', 'failed']),
  text: textSchema(4000),
  chips: z.array(chipSchema),
  wordedByAi: z.boolean(),
  shown: z.array(modelRequestSchema),
};

/** One a date, with the date as its id. */
export const briefingSchema = z.object({
  ...envelopeSchema.shape,
  ...replyShape,
  date: localDateSchema,
  metricsUsed: z.array(z.string()),
  /** The Premium version. */
  full: z.boolean(),
  /** What it was made from. It is made again when that changes, as when the night arrives late. */
  basis: z.string(),
});

export type Briefing = z.infer<typeof briefingSchema>;

const outcomeSchema = z.enum(['answered', 'referred', 'unclear', 'unavailable']);
export type Outcome = z.infer<typeof outcomeSchema>;

export const chatMessageSchema = z.object({
  ...envelopeSchema.shape,
  ...replyShape,
  role: z.enum(['user', 'assistant']),
  sourcesUsed: z.array(z.string()),
  createdAt: instantSchema,
  outcome: outcomeSchema.nullable(),
  chart: z.array(chartBarSchema),
  /** How the question was read. The server builds follow-ups on it. */
  plan: z.record(z.string(), z.unknown()).nullable(),
});

export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** A question has one answer, however often it is sent. */
export function answerIdOf(questionId: string): string {
  return `${questionId}:answer`;
}

const PATIENCE_MS = 5 * MINUTE_MS;

/** Whether a reply may be tried again. One whose worker died would stay pending for hours. */
export function hasFailed({ status, updatedAt }: Briefing | ChatMessage, now: Instant): boolean {
  return status === 'failed' || (status === 'pending' && now - updatedAt > PATIENCE_MS);
}
