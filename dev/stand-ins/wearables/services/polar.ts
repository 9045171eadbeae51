import { lastDays, type DateRange } from '@dawnline/core/time/days';
import { dateInZone } from '@dawnline/core/time/zones';
import type { DemoDay } from '../../../demo/day';
import type { DemoWorkout } from '../../../demo/workouts';
import { metres, seconds, wallClock, zonedTime } from '../days';
import {
  THROTTLE_SECONDS,
  revoke,
  type Answer,
  type PlayedService,
  type Request,
} from '../service';

const KEPT_DAYS = 28;
const STAGE_CODES = { awake: 0, rem: 1, light: 3, deep: 4, unstaged: 5 };
const SPORTS: Record<string, string> = {
  run: 'RUNNING',
  ride: 'ROAD_BIKING',
  swim: 'POOL_SWIMMING',
  strength: 'STRENGTH_TRAINING',
};

function nightOf({ date, sleep }: DemoDay): object {
  const changes = sleep.stages.map(
    ({ start, stage }) =>
      [wallClock(start, sleep.startOffsetMin).slice(11, 16), STAGE_CODES[stage]] as const,
  );
  return {
    date,
    sleep_start_time: zonedTime(sleep.start, sleep.startOffsetMin),
    sleep_end_time: zonedTime(sleep.end, sleep.endOffsetMin),
    total_interruption_duration: seconds(sleep.awakeMin),
    rem_sleep: seconds(sleep.remMin),
    light_sleep: seconds(sleep.lightMin),
    deep_sleep: seconds(sleep.deepMin),
    unrecognized_sleep_stage: 0,
    hypnogram: Object.fromEntries(changes),
  };
}

function rechargeOf({ date, rmssdMs, restingHrBpm }: DemoDay): object {
  return { date, heart_rate_variability_avg: rmssdMs, heart_rate_avg: restingHrBpm };
}

function exerciseOf(workout: DemoWorkout, date: string): object {
  return {
    id: `x${date}`,
    sport: 'OTHER',
    detailed_sport_info: SPORTS[workout.type],
    start_time: wallClock(workout.start, workout.offsetMin),
    start_time_utc_offset: workout.offsetMin,
    duration: `PT${seconds(workout.durationMin)}S`,
    distance: metres(workout.distanceKm) ?? undefined,
    calories: workout.kcal,
    heart_rate: { average: workout.avgHr, maximum: workout.maxHr },
  };
}

function activityOf({ date, activeKcal }: DemoDay): object {
  return { start_time: `${date}T00:00`, active_calories: activeKcal };
}

function kept({ account, now }: Request): DateRange {
  return lastDays(KEPT_DAYS, dateInZone(now, account.timeZone));
}

function listed(items: object[], key?: string): Answer {
  if (items.length === 0) return { status: 204 };
  return { body: key ? { [key]: items } : items };
}

export const polar: PlayedService = {
  paths: { AUTHORIZE_URL: '/oauth2/authorization', TOKEN_URL: '/v2/oauth2/token', API_URL: '' },
  choices: {},
  clientAuth: 'basic',
  tokenReply: (standard, { id }) => ({
    body: { ...standard, expires_in: 86_400, x_user_id: Number(id) },
  }),
  refusals: {
    unauthorized: { status: 401 },
    throttled: {
      status: 429,
      headers: {
        'RateLimit-Usage': '520, 900',
        'RateLimit-Limit': '520, 5100',
        'RateLimit-Reset': `${THROTTLE_SECONDS}, 40000`,
      },
    },
  },
  endpoints: [
    {
      route: 'POST /v3/users',
      answer: ({ account }) => (account.pairs.length > 1 ? { status: 409 } : { body: {} }),
    },
    { route: 'DELETE /v3/users/:id', answer: revoke },
    {
      route: 'GET /v3/users/sleep',
      answer: (call) => listed(call.history.days(nightOf, kept(call)), 'nights'),
    },
    {
      route: 'GET /v3/users/nightly-recharge',
      answer: (call) => listed(call.history.days(rechargeOf, kept(call)), 'recharges'),
    },
    {
      route: 'GET /v3/exercises',
      answer: (call) => listed(call.history.workouts(exerciseOf, kept(call))),
    },
    {
      route: 'GET /v3/users/activities',
      answer: (call) => listed(call.history.days(activityOf, kept(call))),
    },
  ],
};
