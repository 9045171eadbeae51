import { z } from 'zod';
import { withMargin } from '../provider/ranges';
import type { Feed, Wearable } from '../provider/wearable';
import { mapActivities, mapWellness } from './mappers';
import { SCOPE, athleteIdSchema, readScopesIn } from './access';
import { webhook } from './webhook';

const athleteSchema = z.object({ athlete: z.object({ id: athleteIdSchema }) });
const items = z.array(z.unknown());

const wellness: Feed = {
  resources: ['wellness'],
  scope: 'WELLNESS:READ',
  metrics: ['sleep', 'hrv', 'rhr'],
  async *fetch({ config, call }, { from, to }) {
    const query = { oldest: from, newest: to };
    yield (await call({ url: `${config.API_URL}/athlete/0/wellness`, query })).body;
  },
  items,
  map: mapWellness,
};

const activities: Feed = {
  resources: ['activities'],
  scope: 'ACTIVITY:READ',
  metrics: ['workouts'],
  async *fetch({ config, call }, range) {
    const { from, to } = withMargin(range);
    const query = { oldest: from, newest: `${to}T23:59:59` };
    yield (await call({ url: `${config.API_URL}/athlete/0/activities`, query })).body;
  },
  items,
  map: mapActivities,
};

export const intervals: Wearable = {
  defaults: {
    AUTHORIZE_URL: 'https://intervals.icu/oauth/authorize',
    TOKEN_URL: 'https://intervals.icu/api/oauth/token',
    API_URL: 'https://intervals.icu/api/v1',
  },
  oauth: {
    scope: SCOPE,
    pkce: false,
    clientAuth: 'body',
    identify: (_session, tokenReply) =>
      Promise.resolve({
        accountId: athleteSchema.parse(tokenReply).athlete.id,
        scopes: readScopesIn(tokenReply),
      }),
    revoke: ({ config, call }) =>
      call({ method: 'DELETE', url: `${config.API_URL}/disconnect-app` }),
  },
  pace: {
    windowDays: 90,
    scheduleHours: 6,
    minIntervalSeconds: 300,
    quota: '10/1,2500/900,5000/86400',
    throttles: 'app',
  },
  feeds: [wellness, activities],
  webhook,
};
