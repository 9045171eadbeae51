import { z } from 'zod';
import { ProviderFault, headerNumbers } from '../provider/fault';
import { externalIdSchema, grantedScopes, zonedTimeSchema } from '../provider/fields';
import { utcSpan, withMargin } from '../provider/ranges';
import { wellFormed } from '../provider/reading';
import type { Feed, Wearable } from '../provider/wearable';
import { webhook } from './webhook';
import { mapWorkouts } from './workouts';

const SCOPE = 'user_read workouts_read offline_data';
const PAGE_SIZE = 100;
const pageSchema = z.object({ workouts: z.array(z.unknown()), total: z.number().optional() });
const startSchema = z.object({ starts: zonedTimeSchema });

const workouts: Feed = {
  resources: ['workouts'],
  scope: 'workouts_read',
  metrics: ['workouts'],
  // The list has no date filter. It runs newest first, so paging stops once it is past the range.
  async *fetch({ config, call }, range) {
    const { start } = utcSpan(withMargin(range));
    const totals = new Set<number>();
    for (let page = 1, seen = 0; ; page++) {
      const { body } = await call({
        url: `${config.API_URL}/v1/workouts`,
        query: { page, per_page: PAGE_SIZE },
      });
      const { workouts, total = Infinity } = pageSchema.parse(body);
      // A list that changes between pages can hide a workout, which would then look deleted.
      if (totals.add(total).size > 1) throw new ProviderFault('unreachable');
      yield body;
      seen += workouts.length;
      const oldest = wellFormed(workouts, startSchema).at(-1);
      if (workouts.length === 0 || seen >= total || (oldest && oldest.starts.at < start)) return;
    }
  },
  items: pageSchema.transform((page) => page.workouts),
  map: mapWorkouts,
};

export const wahoo: Wearable = {
  defaults: {
    AUTHORIZE_URL: 'https://api.wahooligan.com/oauth/authorize',
    TOKEN_URL: 'https://api.wahooligan.com/oauth/token',
    API_URL: 'https://api.wahooligan.com',
  },
  oauth: {
    scope: SCOPE,
    pkce: false,
    clientAuth: 'body',
    // Tokens that are never used count towards a cap of ten, which a long outage would reach.
    refreshesLate: true,
    faultOf: ({ text }) =>
      /too many unrevoked/i.test(text) ? new ProviderFault('tooManyTokens') : null,
    async identify({ config, call }, tokenReply) {
      const { body } = await call({ url: `${config.API_URL}/v1/user` });
      return {
        accountId: z.object({ id: externalIdSchema }).parse(body).id,
        scopes: grantedScopes(tokenReply, SCOPE),
      };
    },
    revoke: ({ config, call }) =>
      call({ method: 'DELETE', url: `${config.API_URL}/v1/permissions` }),
  },
  pace: {
    // Every read starts from the newest page, so the whole history is one window.
    windowDays: Infinity,
    scheduleHours: 12,
    minIntervalSeconds: 600,
    quota: '200/300,1000/3600,5000/86400',
    throttles: 'app',
  },
  feeds: [workouts],
  webhook,
  faultOf({ status, headers }) {
    // 422 is how Wahoo turns away an app that it has not approved.
    if (status === 422) return new ProviderFault('misconfigured');
    const [resetSeconds] = headerNumbers(headers, 'X-RateLimit-Reset');
    return status === 429 && resetSeconds
      ? new ProviderFault('throttled', resetSeconds * 1000)
      : null;
  },
};
