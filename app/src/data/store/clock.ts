import type { Instant } from '@dawnline/core/time/zones';
import clamp from 'lodash/clamp.js';
import { z } from 'zod';
import { localValue } from './local-values';

/** The server's time and this device's, at the same moment. */
const clockReadingSchema = z.object({ server: z.number(), device: z.number() });
export type ClockReading = z.infer<typeof clockReadingSchema>;

export const lastClockReading = localValue('clock', clockReadingSchema);

/** A device time on the server's clock, if the two differed then as they did at this reading. */
export function onServerClock(deviceTime: Instant, reading: ClockReading | null): Instant {
  return reading ? deviceTime + reading.server - reading.device : deviceTime;
}

/**
 * The server's time of an edit made between two readings. The device's clock may have been reset
 * before the edit or after it, so this takes whichever difference puts the edit between the two.
 */
export function timeOfEdit(
  deviceTime: Instant,
  before: ClockReading | null,
  after: ClockReading,
): Instant {
  const earliest = before?.server ?? 0;
  const byEarlier = onServerClock(deviceTime, before ?? after);
  return byEarlier >= earliest && byEarlier <= after.server
    ? byEarlier
    : clamp(onServerClock(deviceTime, after), earliest, after.server);
}
