import { instantSchema, offsetMinSchema } from '@dawnline/core/records/fields';
import { MAX_SESSION_DAYS, sleepStageSchema } from '@dawnline/core/records/sleep';
import { VITAL_METRICS, vitalSampleSchema } from '@dawnline/core/records/vital';
import { workoutSchema } from '@dawnline/core/records/workout';
import { DEVICE_PROVIDERS } from '@dawnline/core/sources/providers';
import { DAY_MS } from '@dawnline/core/time/days';
import { lengthOf, type Span } from '@dawnline/core/time/spans';
import { offsetInZone, type Instant } from '@dawnline/core/time/zones';
import { z } from 'zod';

export const MAX_SESSION_MS = MAX_SESSION_DAYS * DAY_MS;

/** An IANA name, minutes east of UTC, or null where the writer gave neither. */
const zoneSchema = z.union([z.string(), offsetMinSchema]).nullable();
export type Zone = z.infer<typeof zoneSchema>;

export function offsetAt(instant: Instant, zone: NonNullable<Zone>): number {
  return typeof zone === 'number' ? zone : offsetInZone(instant, zone);
}

/** HealthKit takes any number, and one error code stored as a reading spoils a month's baseline. */
const HIGHEST_READING = { hrv: 1000, rhr: 250, energy: Infinity };

const spanShape = { start: instantSchema, end: instantSchema };

const baseSchema = z.object({
  /** The store's own id, by which it reports edits and deletions. */
  id: z.string().min(1).max(200),
  source: z.enum(DEVICE_PROVIDERS),
  /** A bundle id or package name. Never a source's or device's name, which often holds its owner's. */
  writer: z.string().regex(/^[!-~]{1,140}$/),
  ...spanShape,
  startZone: zoneSchema,
  endZone: zoneSchema,
});
export type SampleBase = z.infer<typeof baseSchema>;

function fitsSession(span: Span): boolean {
  return lengthOf(span) >= 0 && lengthOf(span) <= MAX_SESSION_MS;
}

export const sampleStageSchema = z
  .object({ stage: sleepStageSchema, ...spanShape })
  .refine(fitsSession);

const { type, durationMin, distanceKm, avgHr, maxHr, kcal } = workoutSchema.shape;

const anySampleSchema = z.discriminatedUnion('kind', [
  baseSchema
    .extend({
      kind: z.literal('sleep'),
      stages: z.array(sampleStageSchema).min(1),
    })
    .refine(fitsSession),
  baseSchema
    .extend({
      kind: z.literal('vitals'),
      ...vitalSampleSchema.pick({ type: true, method: true, value: true }).shape,
      /** Only Health Connect tells. */
      writtenAt: z.number().nullable(),
    })
    .refine(
      (vital) => lengthOf(vital) >= 0 && vital.value <= HIGHEST_READING[VITAL_METRICS[vital.type]],
    ),
  baseSchema
    .extend({ kind: z.literal('workouts'), type, durationMin, distanceKm, avgHr, maxHr, kcal })
    .refine(({ start, end }) => start < end),
]);

/** Compiled, since a first import checks tens of thousands. */
const sampleSchema = z.compile(anySampleSchema);

/** One item of either store in a common form. Its `kind` is the collection that it feeds. */
export type Sample = z.infer<typeof sampleSchema>;
export type SampleOf<Kind extends Sample['kind']> = Extract<Sample, { kind: Kind }>;

export interface Batch {
  samples: Sample[];
  /** Of malformed items. */
  skippedIds: string[];
}

/** Maps a store's items one by one, so a bad one spoils no other. `toSample` gives null to ignore one. */
export function batchOf<Item>(
  items: readonly Item[],
  idOf: (item: Item) => string,
  toSample: (item: Item) => Sample | null,
): Batch {
  const batch: Batch = { samples: [], skippedIds: [] };
  for (const item of items) {
    try {
      const sample = toSample(item);
      if (sample) batch.samples.push(sampleSchema.parse(sample));
    } catch {
      batch.skippedIds.push(idOf(item));
    }
  }
  return batch;
}
