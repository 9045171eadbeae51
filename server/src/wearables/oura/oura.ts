import { z } from 'zod';
import { ProviderFault } from '../provider/fault';
import { externalIdSchema, grantedScopes } from '../provider/fields';
import { withMargin } from '../provider/ranges';
import type { Feed, Wearable } from '../provider/wearable';
import { mapDailyActivity, mapSleep, mapWorkouts } from './mappers';

const SCOPE = 'daily workout';
const pageSchema = z.object({ data: z.array(z.unknown()), next_token: z.string().nullish() });

function collection(name: string): Pick<Feed, 'resources' | 'fetch' | 'items'> {
  return {
    resources: [name],
    items: pageSchema.transform(({ data }) => data),
    async *fetch({ config, call }, range) {
      const { from, to } = withMargin(range);
      let next: string | null | undefined;
      do {
        const { body } = await call({
          url: `${config.API_URL}/v2/usercollection/${name}`,
          query: { start_date: from, end_date: to, ...(next && { next_token: next }) },
        });
        yield body;
        next = pageSchema.parse(body).next_token;
      } while (next);
    },
  };
}

export const oura: Wearable<'REVOKE_URL'> = {
  defaults: {
    AUTHORIZE_URL: 'https://cloud.ouraring.com/oauth/authorize',
    TOKEN_URL: 'https://moi.ouraring.com/oauth/v2/ext/oauth-token',
    REVOKE_URL: 'https://moi.ouraring.com/oauth/v2/ext/oauth-revoke',
    API_URL: 'https://api.ouraring.com',
  },
  oauth: {
    scope: SCOPE,
    pkce: true,
    clientAuth: 'body',
    async identify({ config, call }, tokenReply) {
      const { body } = await call({ url: `${config.API_URL}/v2/usercollection/personal_info` });
      return {
        accountId: z.object({ id: externalIdSchema }).parse(body).id,
        scopes: grantedScopes(tokenReply, SCOPE).map((scope) => scope.replace(/^extapi:/, '')),
      };
    },
    revoke({ config, call, tokens }) {
      const { accessToken, refreshToken } = tokens();
      const form = {
        token: refreshToken ?? accessToken,
        client_id: config.CLIENT_ID,
        client_secret: config.CLIENT_SECRET,
      };
      const isOlderPortal = config.REVOKE_URL.endsWith('/oauth/revoke');
      return call({
        method: 'POST',
        url: config.REVOKE_URL,
        anonymous: true,
        ...(isOlderPortal ? { query: { access_token: accessToken } } : { form }),
      });
    },
  },
  pace: {
    windowDays: 60,
    scheduleHours: 4,
    minIntervalSeconds: 30,
    quota: '5000/300',
    throttles: 'grant',
  },
  feeds: [
    {
      ...collection('sleep'),
      scope: 'daily',
      metrics: ['sleep', 'sleepStages', 'hrv', 'rhr'],
      map: mapSleep,
    },
    { ...collection('workout'), scope: 'workout', metrics: ['workouts'], map: mapWorkouts },
    { ...collection('daily_activity'), scope: 'daily', metrics: ['energy'], map: mapDailyActivity },
  ],
  faultOf({ status, text, body }) {
    if ([401, 403].includes(status) && /scope/i.test(text))
      return new ProviderFault('partlyShared');
    return status === 403 && body ? new ProviderFault('membershipLapsed') : null;
  },
};
