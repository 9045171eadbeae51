import { DAY_MS, dayNumber } from '@dawnline/core/time/days';
import type { DemoWorkout } from '../../../demo/workouts';
import { metres, seconds } from '../days';
import {
  THROTTLE_SECONDS,
  revoke,
  type Answer,
  type PlayedService,
  type Request,
} from '../service';

const LARGEST_PAGE = 20;
const TOKEN_CAP = 10;
const TYPE_IDS: Record<string, number> = { ride: 0, run: 1, swim: 25, strength: 42 };

function workoutOf(workout: DemoWorkout, date: string, timeZone: string): object {
  const starts = new Date(workout.start).toISOString();
  const duration = seconds(workout.durationMin).toFixed(1);
  return {
    id: dayNumber(date),
    starts,
    minutes: workout.durationMin,
    workout_type_id: TYPE_IDS[workout.type],
    workout_summary: {
      id: 1_000_000 + dayNumber(date),
      started_at: starts,
      time_zone: timeZone,
      duration_active_accum: duration,
      duration_total_accum: duration,
      distance_accum: metres(workout.distanceKm)?.toFixed(1) ?? null,
      heart_rate_avg: workout.avgHr.toFixed(1),
      calories_accum: workout.kcal.toFixed(1),
    },
  };
}

function list({ history, account, fields, now }: Request): Answer {
  const starts = new Date(now + 3 * DAY_MS).toISOString();
  const planned = { id: 1, starts, minutes: 60, workout_type_id: 0, workout_summary: null };
  const done = history.workouts((workout, date) => workoutOf(workout, date, account.timeZone));
  const all = [planned, ...done.reverse()];
  const page = Number(fields.page ?? 1);
  const size = Math.min(Number(fields.per_page ?? LARGEST_PAGE), LARGEST_PAGE);
  const workouts = all.slice((page - 1) * size, page * size);
  return { body: { workouts, total: all.length, page, per_page: size } };
}

export const wahoo: PlayedService = {
  paths: { AUTHORIZE_URL: '/oauth/authorize', TOKEN_URL: '/oauth/token', API_URL: '' },
  choices: { workouts_read: 'Workouts' },
  clientAuth: 'body',
  rotation: { lifeSeconds: 7200, oldPairEnds: 'onFirstUse' },
  tokenReply: (standard, { pairs, scopes }) =>
    pairs.length > TOKEN_CAP
      ? { status: 400, body: { error: 'Too many unrevoked access tokens' } }
      : { body: { ...standard, scope: scopes.join(' ') } },
  refusals: {
    throttled: {
      status: 429,
      headers: { 'X-RateLimit-Remaining': '4100, 600, 0', 'X-RateLimit-Reset': THROTTLE_SECONDS },
    },
  },
  endpoints: [
    {
      route: 'GET /v1/user',
      scope: 'user_read',
      answer: ({ account }) => ({ body: { id: Number(account.id) } }),
    },
    { route: 'GET /v1/workouts', scope: 'workouts_read', answer: list },
    { route: 'DELETE /v1/permissions', answer: revoke },
  ],
};
