import { WEARABLE_RETURN_PATH } from '@dawnline/core/api/wearables';
import { WEARABLE_PROVIDERS, type WearableProvider } from '@dawnline/core/sources/providers';
import type { Instant } from '@dawnline/core/time/zones';
import { settingName } from '@dawnline/server/wearables/settings';
import formBody from '@fastify/formbody';
import mapValues from 'lodash/mapValues.js';
import type { StandIn } from '../stand-in';
import type { Accounts } from './accounts';
import { addApiRoutes } from './api-routes';
import { createAuthority } from './authority';
import { addConsentRoutes } from './consent-routes';
import { addControlRoutes } from './control-routes';
import { KEYS, type PlayedService } from './service';
import { garmin } from './services/garmin';
import { intervals } from './services/intervals';
import { oura } from './services/oura';
import { polar } from './services/polar';
import { suunto } from './services/suunto';
import { wahoo } from './services/wahoo';
import { withings } from './services/withings';
import type { Intercept } from './stage';

export const SERVICES: Record<WearableProvider, PlayedService> = {
  oura,
  garmin,
  polar,
  withings,
  suunto,
  wahoo,
  intervals,
};

interface Options {
  accounts: Accounts;
  appPort: number;
  /** The services to play. */
  providers?: readonly WearableProvider[];
  now?: () => Instant;
  intercept?: Intercept;
}

function settingsOf(provider: WearableProvider, url: string): [string, string][] {
  const addresses = mapValues(SERVICES[provider].paths, (path) => `${url}/${provider}${path}`);
  const settings = { ...KEYS, ...addresses, QUOTA: '100000/60', MIN_INTERVAL_SECONDS: '0' };
  return Object.entries(settings).map(([name, value]) => [settingName(provider, name), value]);
}

/** The seven wearable services, each speaking its own protocol over the same generated days. */
export function wearableServices(options: Options): StandIn {
  const { accounts, appPort, providers = WEARABLE_PROVIDERS, now = Date.now, intercept } = options;
  return {
    prefix: '/wearables',
    async routes(server, { apiUrl }) {
      await server.register(formBody);
      server.addHook('onSend', (_request, _reply, payload, done) => {
        accounts.save();
        done(null, payload);
      });
      for (const provider of providers) {
        const service = SERVICES[provider];
        const authority = createAuthority(service, now);
        const stage = { provider, service, accounts, authority, apiUrl, now, intercept };
        await server.register(
          (scope, _options, done) => {
            addConsentRoutes(scope, stage);
            addApiRoutes(scope, stage);
            addControlRoutes(scope, stage);
            done();
          },
          { prefix: `/${provider}` },
        );
      }
    },
    settings: ({ url }) => ({
      WEARABLE_RETURN_URLS: `http://${new URL(url).hostname}:${appPort}/${WEARABLE_RETURN_PATH},dawnline://${WEARABLE_RETURN_PATH}`,
      ...Object.fromEntries(providers.flatMap((provider) => settingsOf(provider, url))),
    }),
  };
}
