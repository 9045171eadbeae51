import {
  instantSchema,
  offsetMinSchema,
  textSchema,
  withoutUnstorable,
} from '@dawnline/core/records/fields';
import { isTimeZone, offsetInZone, type Instant } from '@dawnline/core/time/zones';
import { z } from 'zod';

/** An amount for which 0 is a real value, and -1 is none. */
const amountSchema = z
  .number()
  .nullish()
  .transform((value) => (value == null || value < 0 ? null : value));

/** A measurement. Providers send 0 or -1 for one that was not taken. */
export const measuredSchema = z
  .number()
  .nullish()
  .transform((value) => (value && value > 0 ? value : null));

export const minutesFromSeconds = amountSchema.transform((seconds) => seconds && seconds / 60);
export const kmFromMetres = measuredSchema.transform((metres) => metres && metres / 1000);

export const externalIdSchema = z.union([textSchema(150).min(1), z.number()]).transform(String);

export const instantFromSeconds = z
  .number()
  .transform((seconds) => Math.round(seconds * 1000))
  .pipe(instantSchema);

export function epochSeconds(instant: Instant): number {
  return Math.floor(instant / 1000);
}

function statedOffset(time: string): number | null {
  const [, sign, hours, minutes] = /([+-])(\d\d):(\d\d)$/.exec(time) ?? [];
  if (!sign) return null;
  const offsetMin = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - offsetMin : offsetMin;
}

/** An ISO time with the wearer's offset. `Z` tells nothing of where they were, so it gives none. */
export const zonedTimeSchema = z.iso
  .datetime({ offset: true })
  .transform((time) => ({ at: Date.parse(time), offsetMin: statedOffset(time) }))
  .pipe(z.object({ at: instantSchema, offsetMin: offsetMinSchema.nullable() }));

export type ZonedTime = z.infer<typeof zonedTimeSchema>;

/** What the wearer's clock showed, as if in UTC. A `Z` on such a time means nothing. */
export const wallClockSchema = z.iso.datetime({ local: true, offset: true }).transform((time) => ({
  shown: Date.parse(time.replace(/(Z|[+-]\d\d:\d\d)?$/, 'Z')),
  offsetMin: statedOffset(time),
}));

export type WallClock = z.infer<typeof wallClockSchema>;

export const timeZoneSchema = z.string().refine(isTimeZone).nullable().catch(null);

export function timeInZone(at: Instant, timeZone: string | null): ZonedTime {
  return { at, offsetMin: timeZone ? offsetInZone(at, timeZone) : null };
}

export const scopeListSchema = z.array(z.string().transform(withoutUnstorable));

/** The scopes of a token reply. OAuth 2 lets it leave them out when all were granted. */
export function grantedScopes(tokenReply: unknown, requested: string): string[] {
  const { scope } = z.object({ scope: z.string().nullish() }).parse(tokenReply);
  return scopeListSchema.parse((scope ?? requested).split(/[\s,]+/)).filter(Boolean);
}
