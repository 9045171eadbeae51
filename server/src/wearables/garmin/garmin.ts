import { z } from 'zod';
import { externalIdSchema, scopeListSchema } from '../provider/fields';
import type { Session, Wearable } from '../provider/wearable';
import { HISTORY_DAYS, SUMMARY_TYPES, requestHistory } from './history';
import { webhook } from './webhook';

const permissionsSchema = z.union([
  scopeListSchema,
  z.object({ permissions: scopeListSchema }).transform((reply) => reply.permissions),
]);

async function permissions({ config, call }: Session<'USER_API_URL'>): Promise<string[]> {
  const { body } = await call({ url: `${config.USER_API_URL}/user/permissions` });
  return permissionsSchema.parse(body);
}

export const garmin: Wearable<'USER_API_URL'> = {
  defaults: {
    AUTHORIZE_URL: 'https://connect.garmin.com/oauth2Confirm',
    TOKEN_URL: 'https://diauth.garmin.com/di-oauth2-service/oauth/token',
    API_URL: 'https://apis.garmin.com/wellness-api/rest',
    USER_API_URL: 'https://apis.garmin.com/wellness-api/rest',
  },
  oauth: {
    pkce: true,
    clientAuth: 'body',
    async identify(session) {
      const { body } = await session.call({ url: `${session.config.USER_API_URL}/user/id` });
      return {
        accountId: z.object({ userId: externalIdSchema }).parse(body).userId,
        scopes: await permissions(session),
      };
    },
    revoke: ({ config, call }) =>
      call({ method: 'DELETE', url: `${config.USER_API_URL}/user/registration` }),
  },
  pace: {
    historyDays: HISTORY_DAYS,
    windowDays: HISTORY_DAYS,
    // Pushes use no token, so this check is also what keeps an idle refresh token alive.
    scheduleHours: 24,
    minIntervalSeconds: 60,
    quota: '100/60',
    throttles: 'app',
  },
  feeds: [],
  pushes: {
    supplies: Object.values(SUMMARY_TYPES),
    historyScope: 'HISTORICAL_DATA_EXPORT',
    permissions,
    requestHistory,
  },
  webhook,
};
