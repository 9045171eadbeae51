import { instantSchema, offsetMinSchema } from '@dawnline/core/records/fields';
import { isTimeZone, offsetInZone, type Instant } from '@dawnline/core/time/zones';
import { z } from 'zod';

/** An amount for which 0 is a real value. */
const amountSchema = z
  .number()
  .nonnegative()
  .nullish()
  .transform((value) => value ?? null);

/** A measurement. Providers send 0 or -1 for one that was not taken. */
export const measuredSchema = z
  .number()
  .nullish()
  .transform((value) => (value && value > 0 ? value : null));

export const minutesFromSeconds = amountSchema.transform((seconds) => seconds && seconds / 60);
export const kmFromMetres = measuredSchema.transform((metres) => metres && metres / 1000);

export const externalIdSchema = z.union([z.string().min(1).max(150), z.number()]).transform(String);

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

export const timeZoneSchema = z.string().refine(isTimeZone).nullable().catch(null);

export function timeInZone(at: Instant, timeZone: string | null): ZonedTime {
  return { at, offsetMin: timeZone ? offsetInZone(at, timeZone) : null };
}

/** The scopes of a token reply. OAuth 2 lets it leave them out when all were granted. */
export function grantedScopes(tokenReply: unknown, requested: string): string[] {
  const { scope } = z.object({ scope: z.string().nullish() }).parse(tokenReply);
  return (scope ?? requested).split(/[\s,]+/).filter(Boolean);
}
