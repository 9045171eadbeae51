import { HOUR_MS, MINUTE_MS, datesIn, type DateRange } from '@dawnline/core/time/days';
import { lengthOf, type Span } from '@dawnline/core/time/spans';
import type { Instant } from '@dawnline/core/time/zones';
import times from 'lodash/times.js';
import type { HealthStore } from '@/health/source';
import { demoDay, type DemoDay } from '../demo/day';
import type { DemoWorkout } from '../demo/workouts';
import type { HealthFile } from './contents';
import { healthConnectWriter } from './health-connect/writer';
import { healthKitWriter } from './healthkit/writer';
import { joinFiles, type FileWriter } from './writers';

export const APPLE_WATCH = { id: 'com.apple.health.watch', isWatch: true };

/** A night's readings differ from its value by these, and so average to it. */
const HRV_SWINGS = [-6, -1, 3, 4];
const HEART_RATE_READINGS = 20;

function partWay(span: Span, index: number, count: number): Instant {
  return span.start + Math.round((lengthOf(span) * (index + 0.5)) / count);
}

function hrvFiles({ sleep }: DemoDay, mean: number, write: FileWriter['rmssd']): HealthFile[] {
  return HRV_SWINGS.map((swing, index) =>
    write(partWay(sleep, index, HRV_SWINGS.length), mean + swing),
  );
}

function workoutFiles(watch: FileWriter, workout: DemoWorkout): HealthFile[] {
  const { avgHr, maxHr } = workout;
  // The warm-up is as far below the average as the peak is above it.
  const rates = [2 * avgHr - maxHr, ...times(HEART_RATE_READINGS - 2, () => avgHr), maxHr];
  return [
    watch.workout(workout),
    watch.energy(workout, workout.kcal),
    ...rates.map((bpm, index) => watch.heartRate(partWay(workout, index, rates.length), bpm)),
  ];
}

function dayFiles(watch: FileWriter, day: DemoDay, now: Instant): HealthFile[] {
  const { sleep, workout } = day;
  const hours = times(12, (hour) => ({
    start: sleep.end + hour * HOUR_MS,
    end: sleep.end + (hour + 1) * HOUR_MS,
  }));
  const kcalAnHour = (day.activeKcal - (workout?.kcal ?? 0)) / hours.length;
  return [
    watch.sleep(sleep.stages),
    watch.restingHr(sleep.end, day.restingHrBpm),
    ...hours.filter(({ end }) => end <= now).map((hour) => watch.energy(hour, kcalAnHour)),
    ...(workout && workout.end <= now ? workoutFiles(watch, workout) : []),
  ];
}

function appleWatchFiles(days: DemoDay[], timeZone: string, now: Instant): HealthFile[] {
  const watch = healthKitWriter({ ...APPLE_WATCH, timeZone });
  const phone = healthKitWriter({ id: 'com.apple.health.phone', timeZone });
  // Intervals that alternate by a fixed step have that step as their RMSSD.
  const beats: FileWriter['rmssd'] = (at, ms) =>
    watch.beats(
      at,
      times(50, (beat) => 1100 + (beat % 2) * ms),
    );
  return days.flatMap((day) => [
    ...dayFiles(watch, day, now),
    ...hrvFiles(day, day.sdnnMs, watch.sdnn),
    ...hrvFiles(day, day.rmssdMs, beats),
    phone.inBed({ start: day.sleep.start - 20 * MINUTE_MS, end: day.sleep.end }),
  ]);
}

function androidWatchFiles(days: DemoDay[], timeZone: string, now: Instant): HealthFile[] {
  const watch = healthConnectWriter({ id: 'com.fitbit.FitbitMobile', isWatch: true, timeZone });
  return days.flatMap((day) => [
    ...dayFiles(watch, day, now),
    ...hrvFiles(day, day.rmssdMs, watch.rmssd),
  ]);
}

/** The generated runner's days, as a watch would have written them to the store. */
export function watchNights(
  store: HealthStore,
  range: DateRange,
  timeZone: string,
  now: Instant,
): HealthFile {
  const days = datesIn(range).map((date) => demoDay(date, timeZone));
  return joinFiles(
    (store === 'healthKit' ? appleWatchFiles : androidWatchFiles)(days, timeZone, now),
  );
}
