import type { HealthDrafts } from '@dawnline/core/records/collections';
import { offsetInZone, type Instant } from '@dawnline/core/time/zones';

export interface MapContext {
  /** What is already stored from this provider for the dates at hand. */
  stored: HealthDrafts;
  /** For a time that comes without its UTC offset. */
  offsetAt: (instant: Instant) => number;
}

/** A time that is stored keeps its offset, so that reading it again after travel moves no day. */
export function mapContext(timeZone: string, stored: HealthDrafts): MapContext {
  const storedOffsets = new Map([
    ...stored.sleep.map(({ start, startOffsetMin }) => [start, startOffsetMin] as const),
    ...stored.sleep.map(({ end, endOffsetMin }) => [end, endOffsetMin] as const),
    ...stored.workouts.map(({ start, offsetMin }) => [start, offsetMin] as const),
  ]);
  return {
    stored,
    offsetAt: (instant) => storedOffsets.get(instant) ?? offsetInZone(instant, timeZone),
  };
}
