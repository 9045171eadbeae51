import { z } from 'zod';
import { originSchema } from '../sources/providers';
import { DAY_MS } from '../time/days';
import { envelopeSchema, instantSchema, localDateSchema, offsetMinSchema } from './fields';

/** `unstaged` is sleep whose stage the source does not know. */
export const sleepStageSchema = z.enum(['awake', 'rem', 'light', 'deep', 'unstaged']);
export type SleepStage = z.infer<typeof sleepStageSchema>;

const stageSpanSchema = z.object({
  stage: sleepStageSchema,
  start: instantSchema,
  end: instantSchema,
});
export type StageSpan = z.infer<typeof stageSpanSchema>;

export const MAX_SESSION_DAYS = 2;
export const MAX_STAGE_SPANS = 3000;
const minutesSchema = z
  .number()
  .min(0)
  .max(MAX_SESSION_DAYS * 24 * 60);

/** A session has a stage timeline, stage totals, or only a duration. What it lacks is null. */
export const sleepSessionSchema = z
  .object({
    ...envelopeSchema.shape,
    ...originSchema.shape,
    /** The local date on which it ends. */
    date: localDateSchema,
    start: instantSchema.nullable(),
    end: instantSchema.nullable(),
    startOffsetMin: offsetMinSchema.nullable(),
    endOffsetMin: offsetMinSchema.nullable(),
    asleepMin: minutesSchema.positive(),
    awakeMin: minutesSchema.nullable(),
    remMin: minutesSchema.nullable(),
    lightMin: minutesSchema.nullable(),
    deepMin: minutesSchema.nullable(),
    unstagedMin: minutesSchema.nullable(),
    /** Time asleep over the session's span, from 0 to 1. */
    efficiency: z.number().min(0).max(1).nullable(),
    stages: z.array(stageSpanSchema).max(MAX_STAGE_SPANS).nullable(),
  })
  .refine(
    ({ start, end }) =>
      start === null || end === null
        ? start === end
        : start < end && end - start <= MAX_SESSION_DAYS * DAY_MS,
    'A sleep needs both times or neither, and lasts at most 48 hours',
  );

export type SleepSession = z.infer<typeof sleepSessionSchema>;
