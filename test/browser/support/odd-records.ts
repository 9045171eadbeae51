import { stagedSleep, timedSleep, untimedSleep, workoutCopy } from '../../support/health-records';
import { daysAgo, localTime } from './records';

const WATCH = { source: 'watch', writer: 'com.apple.health' };
const RING = { source: 'healthStore', writer: 'com.ouraring.oura' };
const GARMIN = { source: 'healthStore', writer: 'com.garmin.connect.mobile' };

/** Newest first: two sources and a nap, totals only, a duration only, a gap, and a night in Tokyo. */
export function everyKindOfNight() {
  const stages = [
    ['awake', 20],
    ['light', 200],
    ['deep', 100],
    ['rem', 80],
  ];
  const totals = {
    asleepMin: 420,
    awakeMin: 30,
    remMin: 90,
    lightMin: 250,
    deepMin: 80,
    efficiency: 420 / 450,
  };
  return [
    stagedSleep(localTime(daysAgo(2), '22:30'), stages, WATCH),
    timedSleep(localTime(daysAgo(2), '22:40'), 390, RING),
    timedSleep(localTime(daysAgo(1), '14:00'), 25, WATCH),
    timedSleep(localTime(daysAgo(3), '23:00'), 450, { ...RING, ...totals }),
    untimedSleep(daysAgo(3), 400, RING),
    stagedSleep(
      '2024-03-04T23:15+09:00',
      [
        ['unstaged', 200],
        ['awake', 10],
        ['unstaged', 220],
      ],
      WATCH,
    ),
  ];
}

/** Yesterday's run from two sources, a bare ride before it, and a walk on each of 250 earlier days. */
export function manyWorkouts() {
  const figures = {
    distanceKm: 10,
    avgHr: 152,
    maxHr: 178,
    kcal: 640,
    deviceModel: 'Forerunner 265',
  };
  const walks = Array.from({ length: 250 }, (_, index) =>
    workoutCopy(localTime(daysAgo(40 + index), '12:00'), 20, { ...WATCH, type: 'walk' }),
  );
  return [
    workoutCopy(localTime(daysAgo(1), '18:00'), 50, { ...GARMIN, ...figures }),
    workoutCopy(localTime(daysAgo(1), '18:02'), 47, WATCH),
    workoutCopy(localTime(daysAgo(2), '13:00'), 100, { ...WATCH, type: 'ride' }),
    ...walks,
    workoutCopy('2023-06-10T09:00', 180, { ...WATCH, type: 'hike' }),
  ];
}
