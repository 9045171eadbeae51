import { dayNumber } from '@dawnline/core/time/days';
import type { DemoDay } from '../../../demo/day';
import type { DemoWorkout } from '../../../demo/workouts';
import { metres, seconds, wallClock } from '../days';
import { revoke, type PlayedService } from '../service';

const TYPES: Record<string, string> = {
  run: 'Run',
  ride: 'Ride',
  swim: 'Swim',
  strength: 'WeightTraining',
};

function wellnessOf({ date, sleep, rmssdMs, restingHrBpm }: DemoDay): object {
  return { id: date, hrv: rmssdMs, restingHR: restingHrBpm, sleepSecs: seconds(sleep.asleepMin) };
}

function activityOf(workout: DemoWorkout, date: string): object {
  return {
    id: `i${dayNumber(date)}`,
    type: TYPES[workout.type],
    source: 'GARMIN_CONNECT',
    device_name: 'Garmin Forerunner 265',
    start_date: `${wallClock(workout.start, 0)}Z`,
    start_date_local: wallClock(workout.start, workout.offsetMin),
    moving_time: seconds(workout.durationMin),
    elapsed_time: seconds(workout.durationMin),
    distance: metres(workout.distanceKm),
    average_heartrate: workout.avgHr,
    max_heartrate: workout.maxHr,
    calories: workout.kcal,
  };
}

export const intervals: PlayedService = {
  paths: { AUTHORIZE_URL: '/oauth/authorize', TOKEN_URL: '/api/oauth/token', API_URL: '/api/v1' },
  choices: { 'WELLNESS:READ': 'Wellness', 'ACTIVITY:READ': 'Workouts' },
  clientAuth: 'body',
  tokenReply: (standard, { id, scopes }) => ({
    body: { ...standard, scope: scopes.join(','), athlete: { id: `i${id}` } },
  }),
  endpoints: [
    {
      route: 'GET /api/v1/athlete/0/wellness',
      scope: 'WELLNESS:READ',
      answer: ({ history, fields }) => ({
        body: history.days(wellnessOf, { from: fields.oldest, to: fields.newest }),
      }),
    },
    {
      route: 'GET /api/v1/athlete/0/activities',
      scope: 'ACTIVITY:READ',
      answer: ({ history, fields }) => ({
        body: history
          .workouts(activityOf, { from: fields.oldest, to: fields.newest?.slice(0, 10) })
          .reverse(),
      }),
    },
    { route: 'DELETE /api/v1/disconnect-app', answer: revoke },
  ],
};
