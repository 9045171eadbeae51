import type { TimedSleep } from '@dawnline/core/sleep/detail';
import { HOUR_MS, MINUTE_MS } from '@dawnline/core/time/days';
import { lengthOf } from '@dawnline/core/time/spans';
import { offsetInZone, type Instant } from '@dawnline/core/time/zones';

export interface SleepClock {
  /** The clocks there differed from those of the device's zone. */
  isElsewhere: boolean;
  offsetAt: (instant: Instant) => number;
}

/**
 * A sleep stores its offset only at each end. If both fit the device's zone, that zone tells when a
 * clock change fell. Otherwise an instant takes the offset of the nearer end.
 */
export function sleepClock(
  { start, end, startOffsetMin, endOffsetMin }: TimedSleep,
  deviceZone: string,
): SleepClock {
  const atHome = (instant: Instant): number => offsetInZone(instant, deviceZone);
  const atStart = startOffsetMin ?? endOffsetMin ?? atHome(start);
  const atEnd = endOffsetMin ?? startOffsetMin ?? atHome(end);
  if (atStart === atHome(start) && atEnd === atHome(end))
    return { isElsewhere: false, offsetAt: atHome };
  return {
    isElsewhere: true,
    offsetAt: (instant) => (instant - start < end - instant ? atStart : atEnd),
  };
}

/** A shorter sleep has no whole hour far enough from both ends to label. */
const MIN_HOURS_FOR_MIDDLE = 4;

/** The instants to label on the time axis: both ends, and a whole hour near the middle. */
export function axisInstants(sleep: TimedSleep, { offsetAt }: SleepClock): Instant[] {
  const { start, end } = sleep;
  if (lengthOf(sleep) < MIN_HOURS_FOR_MIDDLE * HOUR_MS) return [start, end];
  const middle = (start + end) / 2;
  const shift = offsetAt(middle) * MINUTE_MS;
  return [start, Math.round((middle + shift) / HOUR_MS) * HOUR_MS - shift, end];
}
