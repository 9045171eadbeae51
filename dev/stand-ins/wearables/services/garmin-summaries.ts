import { MINUTE_MS, dayNumber, type DateRange } from '@dawnline/core/time/days';
import { lengthOf } from '@dawnline/core/time/spans';
import type { Instant } from '@dawnline/core/time/zones';
import { epochSeconds } from '@dawnline/server/wearables/provider/fields';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import type { DemoDay } from '../../../demo/day';
import type { DemoWorkout } from '../../../demo/workouts';
import { metres, seconds, type History } from '../days';

function period(start: Instant, offsetMin: number, durationInSeconds: number): object {
  const startTimeInSeconds = epochSeconds(start);
  return {
    summaryId: `x1-${startTimeInSeconds.toString(16)}-${durationInSeconds.toString(16)}`,
    startTimeInSeconds,
    startTimeOffsetInSeconds: offsetMin * 60,
    durationInSeconds,
  };
}

function sleepOf({ date, sleep }: DemoDay): object {
  return {
    ...period(sleep.start, sleep.startOffsetMin, seconds(sleep.asleepMin)),
    calendarDate: date,
    validation: 'ENHANCED_TENTATIVE',
    awakeDurationInSeconds: seconds(sleep.awakeMin),
    remSleepInSeconds: seconds(sleep.remMin),
    lightSleepDurationInSeconds: seconds(sleep.lightMin),
    deepSleepDurationInSeconds: seconds(sleep.deepMin),
    sleepLevelsMap: mapValues(groupBy(sleep.stages, 'stage'), (spans) =>
      spans.map(({ start, end }) => ({
        startTimeInSeconds: epochSeconds(start),
        endTimeInSeconds: epochSeconds(end),
      })),
    ),
  };
}

function hrvOf({ date, sleep, rmssdMs }: DemoDay): object {
  return {
    ...period(sleep.start, sleep.startOffsetMin, lengthOf(sleep) / 1000),
    calendarDate: date,
    lastNightAvg: rmssdMs,
  };
}

function dailyOf({ date, sleep: { endOffsetMin }, restingHrBpm, activeKcal }: DemoDay): object {
  return {
    ...period(Date.parse(date) - endOffsetMin * MINUTE_MS, endOffsetMin, 86_400),
    calendarDate: date,
    restingHeartRateInBeatsPerMinute: restingHrBpm,
    activeKilocalories: activeKcal,
  };
}

function activityOf(workout: DemoWorkout, date: string): object {
  const types: Record<string, string> = {
    run: 'RUNNING',
    ride: 'ROAD_BIKING',
    swim: 'LAP_SWIMMING',
    strength: 'STRENGTH_TRAINING',
  };
  return {
    ...period(workout.start, workout.offsetMin, seconds(workout.durationMin)),
    activityId: dayNumber(date),
    activityType: types[workout.type],
    deviceName: 'Forerunner 265',
    distanceInMeters: metres(workout.distanceKm) ?? undefined,
    averageHeartRateInBeatsPerMinute: workout.avgHr,
    maxHeartRateInBeatsPerMinute: workout.maxHr,
    activeKilocalories: workout.kcal,
  };
}

export interface SummaryType {
  name: string;
  permission: string;
  list: (history: History, range: Partial<DateRange>) => object[];
}

export const SUMMARY_TYPES: SummaryType[] = [
  { name: 'sleeps', permission: 'HEALTH_EXPORT', list: ({ days }, range) => days(sleepOf, range) },
  { name: 'hrv', permission: 'HEALTH_EXPORT', list: ({ days }, range) => days(hrvOf, range) },
  { name: 'dailies', permission: 'HEALTH_EXPORT', list: ({ days }, range) => days(dailyOf, range) },
  {
    name: 'activities',
    permission: 'ACTIVITY_EXPORT',
    list: ({ workouts }, range) => workouts(activityOf, range),
  },
];
