import { expect, test } from 'vitest';
import { untimedSleep } from '../../../../test/support/health-records';
import { stageShares } from './stage-shares';

const night = (deepMin: number, source = 'oura') =>
  untimedSleep('2026-03-01', 300 + deepMin, { source, remMin: 0, lightMin: 300, deepMin });
const nights = (count: number, ...how: Parameters<typeof night>) =>
  Array(count).fill(night(...how));

test('a stage of no minutes is listed, and one that was not measured is not', () => {
  expect(stageShares(night(100)).map(({ stage, fraction }) => [stage, fraction])).toEqual([
    ['rem', 0],
    ['light', 0.75],
    ['deep', 0.25],
  ]);
  expect(stageShares(untimedSleep('2026-03-01', 400))).toEqual([]);
});

test('the usual needs seven staged nights from the same source', () => {
  const others = nights(20, 10, 'polar');
  const usualDeep = (own: number) =>
    stageShares(night(100), [...nights(own, 80), ...others]).at(-1)?.usual;
  expect(usualDeep(6)).toBeNull();
  expect(usualDeep(7)).toEqual({ minutes: 80, fraction: 0.2 });
});
