import { MINUTE_MS, addDays, type DateRange } from '@dawnline/core/time/days';
import { lengthOf } from '@dawnline/core/time/spans';
import type { DemoDay } from '../../../demo/day';
import type { DemoWorkout } from '../../../demo/workouts';
import { metres, seconds, zonedTime, type History } from '../days';
import { revoke, type Endpoint, type OpenEndpoint, type PlayedService } from '../service';

const PAGE_SIZE = 25;
const STAGE_CODES = { deep: '1', light: '2', rem: '3', awake: '4', unstaged: '2' };
const SPORTS: Record<string, string> = {
  run: 'running',
  ride: 'cycling',
  swim: 'swimming',
  strength: 'strengthTraining',
};

function sleepOf({ date, sleep, rmssdMs, restingHrBpm }: DemoDay): object {
  return {
    id: `sleep-${date}`,
    day: date,
    type: 'long_sleep',
    bedtime_start: zonedTime(sleep.start, sleep.startOffsetMin),
    bedtime_end: zonedTime(sleep.end, sleep.endOffsetMin),
    time_in_bed: lengthOf(sleep) / 1000,
    total_sleep_duration: seconds(sleep.asleepMin),
    awake_time: seconds(sleep.awakeMin),
    rem_sleep_duration: seconds(sleep.remMin),
    light_sleep_duration: seconds(sleep.lightMin),
    deep_sleep_duration: seconds(sleep.deepMin),
    efficiency: Math.round(sleep.efficiency * 100),
    sleep_phase_30_sec: sleep.stages
      .map((span) => STAGE_CODES[span.stage].repeat((2 * lengthOf(span)) / MINUTE_MS))
      .join(''),
    average_hrv: rmssdMs,
    lowest_heart_rate: restingHrBpm,
  };
}

function workoutOf(workout: DemoWorkout, day: string): object {
  return {
    id: `workout-${day}`,
    day,
    activity: SPORTS[workout.type],
    start_datetime: zonedTime(workout.start, workout.offsetMin),
    end_datetime: zonedTime(workout.end, workout.offsetMin),
    distance: metres(workout.distanceKm),
    calories: workout.kcal,
  };
}

function activityOf({ date, activeKcal }: DemoDay): object {
  return { id: `activity-${date}`, day: date, active_calories: activeKcal };
}

function collection(
  name: string,
  scope: string,
  list: (history: History, range: Partial<DateRange>) => object[],
): Endpoint {
  return {
    route: `GET /v2/usercollection/${name}`,
    scope,
    answer({ history, fields: { start_date, end_date, next_token } }) {
      const all = list(history, { from: start_date, to: end_date && addDays(end_date, -1) });
      const next = Number(next_token ?? 0) + PAGE_SIZE;
      const data = all.slice(next - PAGE_SIZE, next);
      return { body: { data, next_token: next < all.length ? String(next) : null } };
    },
  };
}

const revocation: OpenEndpoint = {
  route: 'POST /oauth/v2/ext/oauth-revoke',
  answer({ token }, accountOf) {
    const account = accountOf(token);
    if (account?.pairs.some(({ refresh }) => refresh === token)) revoke({ account });
    return {};
  },
};

export const oura: PlayedService = {
  paths: {
    AUTHORIZE_URL: '/oauth/authorize',
    TOKEN_URL: '/oauth/v2/ext/oauth-token',
    REVOKE_URL: '/oauth/v2/ext/oauth-revoke',
    API_URL: '',
  },
  choices: { daily: 'Sleep and daily activity', workout: 'Workouts' },
  clientAuth: 'body',
  needsPkce: true,
  rotation: { lifeSeconds: 86_400, oldPairEnds: 'atOnce' },
  tokenReply: (standard, { scopes }) => ({
    body: { ...standard, scope: scopes.map((scope) => `extapi:${scope}`).join(' ') },
  }),
  refusals: {
    unauthorized: { status: 401, body: { detail: 'The access token is not valid.' } },
    scope: { status: 401, body: { detail: 'Token is not authorized for this scope.' } },
  },
  endpoints: [
    {
      route: 'GET /v2/usercollection/personal_info',
      answer: ({ account }) => ({ body: { id: account.id } }),
    },
    collection('sleep', 'daily', (history, range) => history.days(sleepOf, range)),
    collection('workout', 'workout', (history, range) => history.workouts(workoutOf, range)),
    collection('daily_activity', 'daily', (history, range) => history.days(activityOf, range)),
  ],
  openEndpoints: [revocation],
};
