import { randomUUID } from 'node:crypto';
import { dayNumber, type DateRange } from '@dawnline/core/time/days';
import type { Span } from '@dawnline/core/time/spans';
import { dateInZone } from '@dawnline/core/time/zones';
import { epochSeconds } from '@dawnline/server/wearables/provider/fields';
import { hmacHex } from '@dawnline/server/wearables/provider/signatures';
import pick from 'lodash/pick.js';
import { metres, seconds } from '../days';
import {
  KEYS,
  revoke,
  type Answer,
  type Fields,
  type PlayedService,
  type Request,
} from '../service';

const PAGE_SIZE = 20;
const STATES = { awake: 0, light: 1, deep: 2, rem: 3, unstaged: 5 };
const CATEGORIES: Record<string, number> = { run: 2, ride: 6, swim: 7, strength: 16 };

function success(body: object): Answer {
  return { body: { status: 0, body } };
}

function failure(status: number, error: string): Answer {
  return { body: { status, body: {}, error } };
}

function page(key: string, all: object[], fields: Fields): Answer {
  const offset = Number(fields.offset ?? 0) + PAGE_SIZE;
  return success({
    [key]: all.slice(offset - PAGE_SIZE, offset),
    more: offset < all.length,
    offset,
  });
}

function asked(values: object, { data_fields = '' }: Fields): object {
  return pick(values, data_fields.split(','));
}

function rangeIn({ startdateymd, enddateymd }: Fields): Partial<DateRange> {
  return { from: startdateymd, to: enddateymd };
}

function timesOf({ start, end }: Span): object {
  return { startdate: epochSeconds(start), enddate: epochSeconds(end) };
}

function summaries({ history, account, fields }: Request): Answer {
  const rows = history.days(({ date, sleep, restingHrBpm }) => {
    const data = {
      total_sleep_time: seconds(sleep.asleepMin),
      wakeupduration: seconds(sleep.awakeMin),
      remsleepduration: seconds(sleep.remMin),
      lightsleepduration: seconds(sleep.lightMin),
      deepsleepduration: seconds(sleep.deepMin),
      hr_min: restingHrBpm,
    };
    const row = { id: dayNumber(date), date, model: 32, timezone: account.timeZone };
    return { ...row, ...timesOf(sleep), data: asked(data, fields) };
  }, rangeIn(fields));
  return page('series', rows, fields);
}

function stages({ history, account, fields }: Request): Answer {
  const date = dateInZone(Number(fields.enddate) * 1000, account.timeZone);
  const rows = history.days(
    ({ sleep, rmssdMs }) =>
      sleep.stages.map((span) => ({
        ...timesOf(span),
        state: STATES[span.stage],
        ...asked({ rmssd: { [epochSeconds(span.start)]: rmssdMs } }, fields),
      })),
    { from: date, to: date },
  );
  return success({ series: rows.reverse() });
}

function workouts({ history, account, fields }: Request): Answer {
  const rows = history.workouts((workout, date) => {
    const data = {
      calories: workout.kcal,
      distance: metres(workout.distanceKm) ?? 0,
      hr_average: workout.avgHr,
      hr_max: workout.maxHr,
    };
    const row = {
      id: dayNumber(date),
      category: CATEGORIES[workout.type],
      timezone: account.timeZone,
    };
    return { ...row, ...timesOf(workout), data: asked(data, fields) };
  }, rangeIn(fields));
  return page('series', rows, fields);
}

function activity({ history, fields }: Request): Answer {
  const rows = history.days(
    ({ date, activeKcal }) => ({ date, ...asked({ calories: activeKcal }, fields) }),
    rangeIn(fields),
  );
  return page('activities', rows, fields);
}

function byAction(
  actions: Record<string, (request: Request) => Answer>,
): (request: Request) => Answer {
  return (request) =>
    actions[request.fields.action ?? '']?.(request) ?? failure(2554, 'Unknown action');
}

function isSigned({ action, client_id, signature }: Fields, proof: string | undefined): boolean {
  return signature === hmacHex(KEYS.CLIENT_SECRET, `${action},${client_id},${proof}`);
}

const BAD_SIGNATURE = failure(503, 'Invalid Params: invalid signature');

export const withings: PlayedService = {
  paths: { AUTHORIZE_URL: '/oauth2_user/authorize2', TOKEN_URL: '/v2/oauth2', API_URL: '' },
  choices: { 'user.activity': 'Sleep, workouts and activity' },
  clientAuth: 'body',
  rotation: { lifeSeconds: 10_800, oldPairEnds: 'onFirstUse' },
  tokenReply: (standard, { id, scopes }) =>
    success({ ...standard, userid: Number(id), scope: scopes.join(',') }),
  besideTokens(fields, accountOf) {
    if (fields.action === 'requesttoken') return null;
    const account = accountOf(fields.userid);
    if (fields.action !== 'revoke' || !account || !isSigned(fields, fields.nonce))
      return BAD_SIGNATURE;
    revoke({ account });
    return success({});
  },
  refusals: {
    unauthorized: failure(401, 'invalid_token'),
    scope: failure(214, 'Not allowed'),
    throttled: failure(601, 'Too many requests'),
    client: failure(503, 'Invalid Params: invalid client id/secret'),
    code: failure(503, 'Invalid Params: invalid code'),
    refresh: failure(503, 'Invalid Params: invalid refresh_token'),
  },
  endpoints: [
    {
      route: 'POST /v2/sleep',
      scope: 'user.activity',
      answer: byAction({ getsummary: summaries, get: stages }),
    },
    {
      route: 'POST /v2/measure',
      scope: 'user.activity',
      answer: byAction({ getworkouts: workouts, getactivity: activity }),
    },
  ],
  openEndpoints: [
    {
      route: 'POST /v2/signature',
      answer: (fields) =>
        isSigned(fields, fields.timestamp) ? success({ nonce: randomUUID() }) : BAD_SIGNATURE,
    },
  ],
};
