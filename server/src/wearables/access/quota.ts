import { MINUTE_MS } from '@dawnline/core/time/days';
import { eq, sql } from 'drizzle-orm';
import sortBy from 'lodash/sortBy.js';
import { ApiError } from '../../http/api-error';
import { spendLimit } from '../../limits/rate-limit';
import type { ServerServices } from '../../services';
import { Postponed } from '../provider/fault';
import type { SetUp } from '../settings';
import { wearablePauses } from '../tables';

/** Counts one call against what all users share, across processes, or postpones it. */
export async function spendQuota(
  services: ServerServices,
  { provider, quota }: SetUp,
): Promise<void> {
  const [pause] = await services.database
    .select()
    .from(wearablePauses)
    .where(eq(wearablePauses.provider, provider));
  if (pause && pause.until > services.now()) throw new Postponed(pause.until - services.now());
  try {
    // Shortest first, so that a call which has to wait a minute costs nothing of the day's quota.
    for (const limit of sortBy(quota, 'windowMs')) {
      await spendLimit(services, { name: `wearableCalls:${limit.windowMs}`, ...limit }, provider);
    }
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    throw new Postponed(Number(error.headers['retry-after']) * 1000);
  }
}

/** After a 429 that is about the whole app, nobody calls until the wait is over. */
export async function pauseProvider(
  { database, now }: ServerServices,
  { provider }: SetUp,
  waitMs: number | null,
): Promise<void> {
  await database
    .insert(wearablePauses)
    .values({ provider, until: now() + (waitMs ?? MINUTE_MS) })
    .onConflictDoUpdate({
      target: wearablePauses.provider,
      set: { until: sql`greatest(${wearablePauses.until}, excluded.until)` },
    });
}
