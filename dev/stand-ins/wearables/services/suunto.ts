import { DAY_MS, dayNumber, type DateRange } from '@dawnline/core/time/days';
import { lengthOf } from '@dawnline/core/time/spans';
import { localDateAt } from '@dawnline/core/time/zones';
import type { DemoDay } from '../../../demo/day';
import type { DemoWorkout } from '../../../demo/workouts';
import { metres, seconds, zonedTime } from '../days';
import { KEYS, THROTTLE_SECONDS, revoke, type Endpoint, type PlayedService } from '../service';

const LONGEST_SPAN_MS = 28 * DAY_MS;
const ACTIVITIES: Record<string, number> = { run: 1, ride: 2, swim: 21, strength: 23 };

function sleepOf({ date, sleep, rmssdMs, restingHrBpm }: DemoDay): object {
  const bedtime = zonedTime(sleep.start, sleep.startOffsetMin);
  const entryData = {
    SleepId: dayNumber(date),
    IsNap: false,
    BedtimeStart: bedtime,
    BedtimeEnd: zonedTime(sleep.end, sleep.endOffsetMin),
    Duration: lengthOf(sleep) / 1000,
    DeepSleepDuration: seconds(sleep.deepMin),
    LightSleepDuration: seconds(sleep.lightMin),
    REMSleepDuration: seconds(sleep.remMin),
    WakeAfterSleepOnsetDuration: seconds(sleep.awakeMin),
    AvgHRV: rmssdMs,
    HRMin: restingHrBpm,
  };
  return { timestamp: bedtime, entryData };
}

function workoutOf(workout: DemoWorkout, date: string): object {
  return {
    workoutId: 0,
    workoutKey: dayNumber(date).toString(16).padStart(24, '0'),
    activityId: ACTIVITIES[workout.type],
    startTime: workout.start,
    timeOffsetInMinutes: workout.offsetMin,
    totalTime: seconds(workout.durationMin),
    totalDistance: metres(workout.distanceKm) ?? 0,
    energyConsumption: workout.kcal,
    hrdata: { workoutAvgHR: workout.avgHr, workoutMaxHR: workout.maxHr, max: 196 },
  };
}

function datesOf(from: string | undefined, to: string | undefined): DateRange {
  return { from: localDateAt(Number(from), 0), to: localDateAt(Number(to) - 1, 0) };
}

function behindGateway(answer: Endpoint['answer']): Endpoint['answer'] {
  return (request) =>
    request.headers['ocp-apim-subscription-key'] === KEYS.SUBSCRIPTION_KEY &&
    request.account.fault !== 'refusingKeys'
      ? answer(request)
      : { status: 401, body: 'SubscriptionKeyInvalid' };
}

export const suunto: PlayedService = {
  paths: {
    AUTHORIZE_URL: '/oauth/authorize',
    TOKEN_URL: '/oauth/token',
    REVOKE_URL: '/oauth/deauthorize',
    API_URL: '',
  },
  choices: {},
  clientAuth: 'basic',
  rotation: { lifeSeconds: 86_400, oldPairEnds: 'atOnce' },
  tokenReply: (standard, { id }) => ({ body: { ...standard, scope: 'workout', user: id } }),
  refusals: {
    unauthorized: { status: 401, body: 'Unauthorized' },
    throttled: {
      status: 401,
      body: 'RateLimitExceeded',
      headers: { 'retry-after': THROTTLE_SECONDS },
    },
  },
  endpoints: [
    { route: 'GET /oauth/deauthorize', answer: revoke },
    {
      route: 'GET /247samples/sleep',
      answer: behindGateway(({ history, fields: { from, to } }) =>
        Number(to) - Number(from) <= LONGEST_SPAN_MS
          ? { body: history.days(sleepOf, datesOf(from, to)) }
          : { status: 400 },
      ),
    },
    {
      route: 'GET /v3/workouts',
      answer: behindGateway(({ history, fields: { since, until, offset = 0, limit = 50 } }) => {
        const all = history.workouts(workoutOf, datesOf(since, until));
        return {
          body: {
            error: null,
            payload: all.slice(Number(offset)).slice(0, Number(limit)),
            metadata: {},
          },
        };
      }),
    },
  ],
};
