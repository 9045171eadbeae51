import castArray from 'lodash/castArray.js';
import { z } from 'zod';
import { ProviderFault } from '../provider/fault';
import { externalIdSchema } from '../provider/fields';
import { parseJson } from '../provider/json';
import { utcSpan, withMargin } from '../provider/ranges';
import type { Call, Feed, Session, Wearable } from '../provider/wearable';
import { mapSleep } from './sleep';
import { webhook } from './webhook';
import { mapWorkouts } from './workouts';

type Extra = 'SUBSCRIPTION_KEY' | 'REVOKE_URL';

const PAGE_SIZE = 50;

async function read(
  { config, call }: Session<Extra>,
  path: string,
  query: Call['query'],
): Promise<unknown> {
  const headers = { 'Ocp-Apim-Subscription-Key': config.SUBSCRIPTION_KEY };
  return (await call({ url: config.API_URL + path, query, headers })).body;
}

/** The envelope can report an error inside HTTP 200, and holds a lone workout without a list. */
const workoutItems = z
  .object({
    error: z.null().optional(),
    payload: z.union([z.array(z.unknown()), z.looseObject({})]),
  })
  .transform(({ payload }) => castArray<unknown>(payload));

const workouts: Feed<Extra> = {
  resources: ['workouts'],
  metrics: ['workouts'],
  async *fetch(session, range) {
    const { start, end } = utcSpan(withMargin(range));
    const filter = { since: start, until: end, 'filter-by-modification-time': 'false' };
    for (let offset = 0; ; offset += PAGE_SIZE) {
      const page = await read(session, '/v3/workouts', { ...filter, limit: PAGE_SIZE, offset });
      yield page;
      if (workoutItems.parse(page).length < PAGE_SIZE) return;
    }
  },
  items: workoutItems,
  map: mapWorkouts,
};

const sleep: Feed<Extra> = {
  resources: ['sleep'],
  metrics: ['sleep', 'hrv', 'rhr'],
  async *fetch(session, range) {
    const { start, end } = utcSpan(withMargin(range));
    yield await read(session, '/247samples/sleep', { from: start, to: end });
  },
  items: z.array(z.unknown()),
  map: mapSleep,
};

/** The user's name is in the token reply, or else among the access token's claims. */
function usernameIn(tokenReply: unknown): string {
  const { user, access_token } = z
    .object({ user: externalIdSchema.nullish(), access_token: z.string() })
    .parse(tokenReply);
  const claims = parseJson(Buffer.from(access_token.split('.')[1] ?? '', 'base64url').toString());
  return user ?? z.object({ user: externalIdSchema }).parse(claims).user;
}

export const suunto: Wearable<Extra> = {
  defaults: {
    AUTHORIZE_URL: 'https://cloudapi-oauth.suunto.com/oauth/authorize',
    TOKEN_URL: 'https://cloudapi-oauth.suunto.com/oauth/token',
    REVOKE_URL: 'https://cloudapi-oauth.suunto.com/oauth/deauthorize',
    API_URL: 'https://cloudapi.suunto.com',
    SUBSCRIPTION_KEY: null,
  },
  oauth: {
    pkce: false,
    clientAuth: 'basic',
    refusalsCanBeFalse: true,
    identify: (_session, tokenReply) =>
      Promise.resolve({ accountId: usernameIn(tokenReply), scopes: [] }),
    revoke: ({ config, call }) =>
      call({ url: config.REVOKE_URL, query: { client_id: config.CLIENT_ID } }),
  },
  pace: {
    // With its margins, a request stays under the 28 days that one may span.
    windowDays: 23,
    scheduleHours: 24,
    minIntervalSeconds: 3600,
    quota: '10/60,200/604800',
    throttles: 'app',
  },
  feeds: [sleep, workouts],
  webhook,
  faultOf({ status, text }) {
    if (status !== 401 && status !== 403) return null;
    if (/rate ?limit|quota/i.test(text)) return new ProviderFault('throttled');
    return /subscription ?key/i.test(text) ? new ProviderFault('misconfigured') : null;
  },
};
