import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { ProviderFault, headerNumbers } from '../provider/fault';
import { externalIdSchema } from '../provider/fields';
import type { Feed, Wearable } from '../provider/wearable';
import { mapActivities, mapExercises, mapRecharges, mapSleep } from './mappers';

const NO_DATA = [204, 404];
const ALREADY_REGISTERED = 409;
const listSchema = z.array(z.unknown());

/** Asked for no dates, each list holds Polar's own last four weeks. */
function list(path: string): Feed['fetch'] {
  return async function* ({ config, call }) {
    const { status, body } = await call({
      url: `${config.API_URL}/v3/${path}`,
      accept: NO_DATA,
    });
    if (!NO_DATA.includes(status)) yield body;
  };
}

/** Each header holds the 15-minute figure, then the daily one. */
function waitAfterThrottle(headers: Headers): number | null {
  const [, usedToday = 0] = headerNumbers(headers, 'RateLimit-Usage');
  const [, dailyLimit = Infinity] = headerNumbers(headers, 'RateLimit-Limit');
  const seconds = headerNumbers(headers, 'RateLimit-Reset')[usedToday >= dailyLimit ? 1 : 0];
  return seconds === undefined ? null : seconds * 1000;
}

export const polar: Wearable = {
  defaults: {
    AUTHORIZE_URL: 'https://flow.polar.com/oauth2/authorization',
    TOKEN_URL: 'https://polarremote.com/v2/oauth2/token',
    API_URL: 'https://www.polaraccesslink.com',
  },
  oauth: {
    scope: 'accesslink.read_all',
    pkce: false,
    clientAuth: 'basic',
    async identify({ config, call }, tokenReply) {
      const { x_user_id } = z.object({ x_user_id: externalIdSchema }).parse(tokenReply);
      await call({
        url: `${config.API_URL}/v3/users`,
        // A member id that is taken also gives 409, so each connection makes a new one.
        json: { 'member-id': randomUUID() },
        accept: [ALREADY_REGISTERED],
      });
      return { accountId: x_user_id, scopes: [] };
    },
    revoke: ({ config, call }, accountId) =>
      call({ method: 'DELETE', url: `${config.API_URL}/v3/users/${accountId}` }),
  },
  pace: {
    historyDays: 28,
    historyAgesOut: true,
    windowDays: 28,
    scheduleHours: 6,
    minIntervalSeconds: 900,
    quota: '500/900,5000/86400',
    throttles: 'app',
  },
  feeds: [
    {
      resources: ['sleep'],
      metrics: ['sleep', 'sleepStages'],
      fetch: list('users/sleep'),
      items: z.object({ nights: listSchema }).transform(({ nights }) => nights),
      map: mapSleep,
    },
    {
      resources: ['nightly-recharge'],
      metrics: ['hrv', 'rhr'],
      fetch: list('users/nightly-recharge'),
      items: z.object({ recharges: listSchema }).transform(({ recharges }) => recharges),
      map: mapRecharges,
    },
    {
      resources: ['exercises'],
      metrics: ['workouts'],
      fetch: list('exercises'),
      items: listSchema,
      map: mapExercises,
    },
    {
      resources: ['activities'],
      metrics: ['energy'],
      fetch: list('users/activities'),
      items: listSchema,
      map: mapActivities,
    },
  ],
  faultOf({ status, headers }) {
    if (status === 403) return new ProviderFault('consentsMissing');
    return status === 429 ? new ProviderFault('throttled', waitAfterThrottle(headers)) : null;
  },
};
