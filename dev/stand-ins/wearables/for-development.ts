import { join } from 'node:path';
import { WEARABLE_PROVIDERS } from '@dawnline/core/sources/providers';
import { settingName } from '@dawnline/server/wearables/settings';
import type { StandIn } from '../stand-in';
import { loadAccounts } from './accounts';
import { wearableServices } from './wearables';

/** A service whose client id is in the environment is reached for real instead. */
export function developmentWearables(appPort: number): StandIn {
  return wearableServices({
    appPort,
    accounts: loadAccounts(join(import.meta.dirname, `../../.cache/wearables-${appPort}.json`)),
    providers: WEARABLE_PROVIDERS.filter(
      (provider) => !process.env[settingName(provider, 'CLIENT_ID')],
    ),
  });
}
