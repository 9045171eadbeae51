import { eq, lte, sql } from 'drizzle-orm';
import type { Feature } from '../feature';
import { ApiError } from '../http/api-error';
import { keyedHash } from '../secrets';
import type { ServerServices } from '../services';
import { rateLimits } from './tables';

/** At most `max` uses in a window that opens with the first. */
export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

/** Counts one use by a subject (a user id, an address), across all processes, or refuses it. */
export async function spendLimit(
  services: ServerServices,
  { name, max, windowMs }: RateLimit,
  subject: string,
): Promise<void> {
  const now = services.now();
  const key = keyedHash(services.settings.SECRET_KEY, name, subject);
  const hasLapsed = lte(rateLimits.resetsAt, now);
  const [window] = await services.database
    .insert(rateLimits)
    .values({ key, used: 1, resetsAt: now + windowMs })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        used: sql`case when ${hasLapsed} then 1 else ${rateLimits.used} + 1 end`,
        resetsAt: sql`case when ${hasLapsed} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning();
  if (window && window.used > max) {
    const seconds = String(Math.ceil((window.resetsAt - now) / 1000));
    const message = `Too many requests. Try again in ${seconds} seconds.`;
    throw new ApiError(429, 'rateLimited', message, { 'retry-after': seconds });
  }
}

/** Takes back a use that came to nothing through no fault of the subject's. */
export async function refundLimit(
  { database, settings }: ServerServices,
  { name }: RateLimit,
  subject: string,
): Promise<void> {
  await database
    .update(rateLimits)
    .set({ used: sql`${rateLimits.used} - 1` })
    .where(eq(rateLimits.key, keyedHash(settings.SECRET_KEY, name, subject)));
}

export const rateLimitFeature: Feature = {
  cleanUp: async ({ database, now }) => {
    await database.delete(rateLimits).where(lte(rateLimits.resetsAt, now()));
  },
};
