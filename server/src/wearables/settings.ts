import { WEARABLE_RETURN_PATH } from '@dawnline/core/api/wearables';
import { WEARABLE_PROVIDERS, type WearableProvider } from '@dawnline/core/sources/providers';
import get from 'lodash/get.js';
import mapKeys from 'lodash/mapKeys.js';
import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import { countSetting, httpUrlSetting, listSetting } from '../setting-types';
import type { ServerSettings } from '../settings';
import type { Config, Wearable } from './provider/wearable';
import { WEARABLES } from './registry';

const quotaSetting = z
  .string()
  .regex(/^[1-9]\d*\/[1-9]\d*$/, 'Expected calls/seconds, such as 120/60')
  .transform((quota) => {
    const [max = 0, seconds = 0] = quota.split('/').map(Number);
    return { max, windowMs: seconds * 1000 };
  });

export function settingName(provider: WearableProvider, name: string): string {
  return `${provider.toUpperCase()}_${name}`;
}

function settingsOf(provider: WearableProvider): Record<string, z.ZodType> {
  const { defaults, pace, webhook } = WEARABLES[provider];
  const key = z.string().optional();
  const fields: Record<string, z.ZodType> = {
    CLIENT_ID: key,
    CLIENT_SECRET: key,
    ...(webhook && { WEBHOOK_SECRET: (webhook.secretSchema ?? z.string()).optional() }),
    ...mapValues(defaults, (address) => (address === null ? key : httpUrlSetting.default(address))),
    QUOTA: listSetting(quotaSetting).prefault(pace.quota),
    MIN_INTERVAL_SECONDS: z.coerce.number().int().nonnegative().default(pace.minIntervalSeconds),
  };
  return mapKeys(fields, (_field, name) => settingName(provider, name));
}

export const wearableSettings = {
  /** Where the browser may be sent after a consent page. The first serves when none is known. */
  WEARABLE_RETURN_URLS: listSetting(z.url()).prefault(`dawnline://${WEARABLE_RETURN_PATH}`),
  /** How many days are read on connecting, where the service reaches that far. */
  WEARABLE_HISTORY_DAYS: countSetting.max(3650).default(365),
  /** How long one call to a service may take. */
  WEARABLE_TIMEOUT_MS: countSetting.default(20_000),
  ...Object.fromEntries(
    WEARABLE_PROVIDERS.flatMap((provider) => Object.entries(settingsOf(provider))),
  ),
};

/** A provider, as the operator has set it up. */
export interface SetUp {
  provider: WearableProvider;
  wearable: Wearable;
  config: Config;
  webhookSecret: string | undefined;
  quota: z.infer<typeof quotaSetting>[];
  minIntervalMs: number;
}

/** Null while a key that the provider needs is missing. */
export function setUpOf(settings: ServerSettings, provider: WearableProvider): SetUp | null {
  const wearable = WEARABLES[provider];
  const setting = <T>(name: string): T => get(settings, settingName(provider, name)) as T;
  const needed = { CLIENT_ID: null, CLIENT_SECRET: null, ...wearable.defaults };
  const config = mapValues(needed, (_default, name) => setting<string>(name));
  const webhookSecret = setting<string | undefined>('WEBHOOK_SECRET');
  if (!Object.values(config).every(Boolean) || (wearable.pushes && !webhookSecret)) return null;
  return {
    provider,
    wearable,
    config,
    webhookSecret,
    quota: setting('QUOTA'),
    minIntervalMs: setting<number>('MIN_INTERVAL_SECONDS') * 1000,
  };
}
