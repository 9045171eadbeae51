import { describe, expect, it } from 'vitest';
import { datesIn, lastDays, mergeRanges } from './days';
import { dateInZone, instantInZone, isTimeZone, loggingDateAt, offsetInZone } from './zones';

const iso = (instant) => new Date(instant).toISOString().slice(0, 16);

describe('zones', () => {
  it('dates an instant by the zone it happened in', () => {
    const instant = Date.parse('2026-03-10T00:25Z');
    expect(dateInZone(instant, 'America/New_York')).toBe('2026-03-09');
    expect(dateInZone(instant, 'Asia/Singapore')).toBe('2026-03-10');
    expect(offsetInZone(instant, 'Asia/Kathmandu')).toBe(345);
    expect(offsetInZone(instant, 'America/St_Johns')).toBe(-150);
  });

  it.each([
    ['America/New_York', '2026-03-08T07:00Z', -300, -240],
    ['Asia/Jerusalem', '2026-03-27T00:00Z', 120, 180],
  ])('changes the offset of %s exactly at %s', (zone, time, before, after) => {
    const change = Date.parse(time);
    expect([offsetInZone(change - 1, zone), offsetInZone(change, zone)]).toEqual([before, after]);
  });

  it('finds a clock time on the days the clocks change', () => {
    expect(iso(instantInZone('2026-03-08', 150, 'America/New_York'))).toBe('2026-03-08T07:30');
    expect(iso(instantInZone('2026-03-08', 420, 'America/New_York'))).toBe('2026-03-08T11:00');
    expect(iso(instantInZone('2026-11-01', 90, 'America/New_York'))).toBe('2026-11-01T05:30');
  });

  it('gives the small hours to the day before when the day starts late', () => {
    expect(loggingDateAt(Date.parse('2026-03-10T03:59+01:00'), 60, '04:00')).toBe('2026-03-09');
    expect(loggingDateAt(Date.parse('2026-03-10T04:00+01:00'), 60, '04:00')).toBe('2026-03-10');
  });

  it('tells a zone from other text', () => {
    expect(['Europe/Helsinki', 'Mars/Olympus', ''].map(isTimeZone)).toEqual([true, false, false]);
  });
});

describe('days', () => {
  it('counts the last days up to and including today, over a leap day', () => {
    expect(datesIn(lastDays(3, '2028-03-01'))).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  });

  it('merges ranges that overlap or adjoin', () => {
    const range = (from, to) => ({ from: `2026-01-0${from}`, to: `2026-01-0${to}` });
    const ranges = [range(8, 9), range(1, 4), range(2, 3), range(5, 6)];
    expect(mergeRanges(ranges)).toEqual([range(1, 6), range(8, 9)]);
  });
});
