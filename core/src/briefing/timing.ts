import type { Settings } from '../records/settings';
import type { DailySummary } from '../summaries/daily-summary';
import { dateInZone, instantInZone, minuteOfClockTime, type Instant } from '../time/zones';

export function isBriefingDue(
  { briefingTime }: Pick<Settings, 'briefingTime'>,
  now: Instant,
  timeZone: string,
): boolean {
  return now >= instantInZone(dateInZone(now, timeZone), minuteOfClockTime(briefingTime), timeZone);
}

/** A briefing is made again when this changes, so it never disagrees with the cards beside it. */
export function briefingBasis(
  { sleepMin, hrv, recovery }: DailySummary,
  { aiConsentAt }: Pick<Settings, 'aiConsentAt'>,
  isFull: boolean,
): string {
  return [sleepMin, hrv?.toFixed(), recovery, isFull, isFull && aiConsentAt !== null].join();
}
