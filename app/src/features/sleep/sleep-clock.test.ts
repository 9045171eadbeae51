import { expect, test } from 'vitest';
import { momentOf, timedSleep } from '../../../../test/support/health-records';
import { axisInstants, sleepClock } from './sleep-clock';

const clocksGoForward = timedSleep('2026-03-28T23:00+01:00', 480, { endOffsetMin: 120 });

test('at home, the clock changes at the instant that it did', () => {
  const { offsetAt, isElsewhere } = sleepClock(clocksGoForward, 'Europe/Berlin');
  expect(isElsewhere).toBe(false);
  expect(
    ['2026-03-29T00:59', '2026-03-29T01:00'].map((time) => offsetAt(momentOf(time).at)),
  ).toEqual([60, 120]);
});

test('seen from another zone, each end keeps its own offset', () => {
  const { offsetAt, isElsewhere } = sleepClock(clocksGoForward, 'Asia/Tokyo');
  expect(isElsewhere).toBe(true);
  expect([clocksGoForward.start, clocksGoForward.end].map(offsetAt)).toEqual([60, 120]);
});

test('the middle of the axis is a whole local hour, and a nap has none', () => {
  const axisOf = (minutes: number) => {
    const sleep = timedSleep('2026-03-01T22:48+05:30', minutes);
    return axisInstants(sleep, sleepClock(sleep, 'UTC'));
  };
  expect(axisOf(496)[1]).toBe(momentOf('2026-03-02T03:00+05:30').at);
  expect(axisOf(40)).toHaveLength(2);
});
