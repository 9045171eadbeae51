import type { SignedIn } from '@dawnline/core/api/accounts';
import { createApi } from '@/data/api/api-client';
import type { DataServices } from '@/data/data-services';
import { openAccount } from '@/data/session/account';
import { nodeServices } from '../../dev/device/node-services';

/** The app's real store and sync engine, without the triggers that start a sync unasked. */
export async function openManualDevice(
  apiUrl: string,
  { token, user }: SignedIn,
  replaced: Partial<DataServices> = {},
) {
  const services = { ...nodeServices(apiUrl), ...replaced };
  const account = await openAccount(services, [], {
    userId: user.id,
    deviceId: services.newId(),
    api: createApi(apiUrl, { token, onRefused: () => {} }),
    expectUser: () => async () => {},
  });
  return {
    ...account,
    /** Syncs once, and gives the failure that the user would be shown. */
    async syncOnce(): Promise<string | null> {
      await account.sync.run();
      return account.sync.status.getState().failure;
    },
    close(): Promise<void> {
      account.sync.stop();
      return account.store.close();
    },
  };
}
