import { MINUTE_MS } from '@dawnline/core/time/days';
import { spendLimit } from '../limits/rate-limit';
import type { ServerServices } from '../services';

/** Counts a request that moves records. A pull that finds nothing new is free. */
export function limitSync(services: ServerServices, userId: string): Promise<void> {
  const max = services.settings.SYNCS_PER_USER_PER_MINUTE;
  return spendLimit(services, { name: 'sync', max, windowMs: MINUTE_MS }, userId);
}
