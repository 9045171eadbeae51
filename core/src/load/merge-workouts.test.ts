import { describe, expect, it } from 'vitest';
import { workoutCopy } from '../../../test/support/health-records';
import { mergeWorkouts } from './merge-workouts';
import { loadStatus, trainingLoadOn } from './training-load';

const at = (time, minutes, more) => workoutCopy(`2026-03-02T${time}`, minutes, more);
const merge = (...copies) => mergeWorkouts(copies, 190);

describe('merging workouts', () => {
  it('counts copies once, from the one with heart rate, whatever their labels', () => {
    const withHr = at('10:02', 57, { source: 'watch', type: 'other', avgHr: 152 });
    const withMore = at('10:00', 60, { source: 'wahoo', type: 'ride', distanceKm: 30, kcal: 700 });
    expect(merge(withMore, withHr)).toMatchObject([
      { source: 'watch', load: expect.closeTo(45.6), copies: [withHr, withMore] },
    ]);
  });

  it('needs an overlap of half the shorter copy', () => {
    expect(merge(at('10:00', 60), at('10:40', 40, { source: 'polar' }))).toHaveLength(1);
    expect(merge(at('10:00', 60), at('10:41', 40, { source: 'polar' }))).toHaveLength(2);
  });

  it('keeps back-to-back workouts apart under a recording that spans both', () => {
    const pair = ['10:00', '10:30'].map((time) => at(time, 30, { source: 'garmin', avgHr: 140 }));
    expect(merge(at('10:00', 60), ...pair).map(({ id }) => id)).toEqual(pair.map(({ id }) => id));
  });

  it('counts a multisport parent and its legs once', () => {
    const parent = at('08:00', 125, { type: 'multisport', avgHr: 150 });
    const legs = ['08:00', '09:05'].map((time) => at(time, 60, { avgHr: 150, distanceKm: 12 }));
    expect(merge(...legs, parent)).toMatchObject([{ type: 'multisport', durationMin: 125 }]);
  });

  it('never counts a part in place of the same writer’s whole', () => {
    const whole = at('08:00', 100, { type: 'other', avgHr: 152 });
    const part = at('08:00', 20, { type: 'swim', avgHr: 152, distanceKm: 1 });
    expect(merge(part, whole)).toMatchObject([{ durationMin: 100, load: 80 }]);
  });

  it('treats an average HR of 0 as missing, and follows the max HR setting', () => {
    expect(merge(at('10:00', 50, { avgHr: 0 }))).toMatchObject([{ load: 30, avgHr: null }]);
    expect(mergeWorkouts([at('10:00', 50, { avgHr: 150 })], 200)[0].load).toBe(37.5);
  });
});

describe('training load', () => {
  it('includes the day itself in both windows', () => {
    const loads = new Map(
      Object.entries({ 72: 999, 73: 40, 93: 20, 94: 12, 100: 8 }).map(([d, l]) => [+d, l]),
    );
    expect(trainingLoadOn(100, loads)).toEqual({ acuteLoad: 20, chronicLoad: 20 });
  });

  it('is building until the 28th day of history', () => {
    const day = { date: '2026-01-28', acuteLoad: 100, chronicLoad: 100 };
    expect(loadStatus(day, '2026-01-02')).toBe('building');
    expect(loadStatus(day, '2026-01-01')).toBe('steady');
  });
});
