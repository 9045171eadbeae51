import memoize from 'lodash/memoize.js';
import { DAY_MS, MINUTE_MS, dateOfDayNumber, dayNumber, type LocalDate } from './days';

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A time of day, `HH:mm`. */
export type ClockTime = string;

// Keyed without case, as Intl reads zones, so that the cache is bounded by the zones there are.
const wallClockIn = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
  (timeZone) => timeZone.toLowerCase(),
);

/** Read off a zone's clocks, since Hermes cannot name an offset. */
function readOffset(instant: Instant, timeZone: string): number {
  const shown = wallClockIn(timeZone).format(instant).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = shown.map(Number);
  const wallClock = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClock / MINUTE_MS - Math.floor(instant / MINUTE_MS);
}

const MIDNIGHTS_KEPT = 4096;
const midnightOffsets = new Map<string, number>();

function offsetAtUtcMidnight(day: number, timeZone: string): number {
  const key = `${day} ${timeZone}`;
  const known = midnightOffsets.get(key);
  if (known !== undefined) return known;
  if (midnightOffsets.size >= MIDNIGHTS_KEPT) midnightOffsets.clear();
  const offset = readOffset(day * DAY_MS, timeZone);
  midnightOffsets.set(key, offset);
  return offset;
}

/** Minutes east of UTC in an IANA zone. Intl is slow, so a day without a clock change is read once. */
export function offsetInZone(instant: Instant, timeZone: string): number {
  const day = Math.floor(instant / DAY_MS);
  const offset = offsetAtUtcMidnight(day, timeZone);
  return offset === offsetAtUtcMidnight(day + 1, timeZone) ? offset : readOffset(instant, timeZone);
}

export function isTimeZone(name: string): boolean {
  try {
    wallClockIn(name);
    return true;
  } catch {
    return false;
  }
}

export function localDateAt(instant: Instant, offsetMin: number): LocalDate {
  return dateOfDayNumber(Math.floor((instant + offsetMin * MINUTE_MS) / DAY_MS));
}

export function dateInZone(instant: Instant, timeZone: string): LocalDate {
  return localDateAt(instant, offsetInZone(instant, timeZone));
}

export function minuteOfDayAt(instant: Instant, offsetMin: number): number {
  return Math.floor(((instant + offsetMin * MINUTE_MS) % DAY_MS) / MINUTE_MS);
}

export function minuteOfClockTime(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function clockTimeOfMinute(minuteOfDay: number): ClockTime {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}

export function clockTimeInZone(instant: Instant, timeZone: string): ClockTime {
  return clockTimeOfMinute(minuteOfDayAt(instant, offsetInZone(instant, timeZone)));
}

/** When a zone's clocks show this time: the first of a repeated hour, or just past a skipped one. */
export function instantInZone(date: LocalDate, minuteOfDay: number, timeZone: string): Instant {
  const wallClock = dayNumber(date) * DAY_MS + minuteOfDay * MINUTE_MS;
  const offsetBefore = offsetInZone(wallClock - DAY_MS, timeZone);
  const offsetAfter = offsetInZone(wallClock + DAY_MS, timeZone);
  const holds = (offset: number): boolean =>
    offsetInZone(wallClock - offset * MINUTE_MS, timeZone) === offset;
  return wallClock - ([offsetBefore, offsetAfter].find(holds) ?? offsetBefore) * MINUTE_MS;
}

/** The date that a meal or habit logged at this instant belongs to. */
export function loggingDateAt(
  instant: Instant,
  offsetMin: number,
  dayStartsAt: ClockTime,
): LocalDate {
  return localDateAt(instant, offsetMin - minuteOfClockTime(dayStartsAt));
}
