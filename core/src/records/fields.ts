import { z } from 'zod';

const FIRST_DATE = '2000-01-01';
const LAST_DATE = '2099-12-31';

export const instantSchema = z.int().min(Date.parse(FIRST_DATE)).max(Date.parse(LAST_DATE));

export const localDateSchema = z.iso
  .date()
  .refine((date) => date >= FIRST_DATE && date <= LAST_DATE, 'Date is outside 2000–2099');

/** Minutes east of UTC. */
export const offsetMinSchema = z
  .int()
  .min(-18 * 60)
  .max(18 * 60);

export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** Printable ASCII, so that ids and tie keys order the same in JavaScript, SQLite and PostgreSQL. */
export const idSchema = z.string().regex(/^[!-~]{1,200}$/);

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/gu;

export function withoutUnstorable(text: string): string {
  return text.replace(UNSTORABLE, '');
}

export function textSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(withoutUnstorable).trim().max(maxLength);
}

/** What every synced record carries. A deleted record keeps its fields, so Undo can restore it. */
export const envelopeSchema = z.object({
  id: idSchema,
  updatedAt: z.int().nonnegative(),
  /** The device that made the edit, or `server`. Breaks `updatedAt` ties. */
  updatedBy: idSchema,
  deleted: z.boolean(),
});

export type Envelope = z.infer<typeof envelopeSchema>;

/** A record as mappers and forms make it, before a store stamps it. */
export type Draft<T> = T extends unknown ? Omit<T, 'updatedAt' | 'updatedBy' | 'deleted'> : never;
