import type { SignedIn } from '@dawnline/core/api/accounts';
import { onTestFinished } from 'vitest';
import { createApi } from '@/data/api/api-client';
import type { AccountFeature } from '@/data/session/account';
import { createSession } from '@/data/session/session';
import { openStore } from '@/data/store/store';
import { createExchange } from '@/data/sync/exchange';
import type { NodeServices } from '../../dev/device/node-services';
import { connectSqlite } from '../../dev/device/node-sqlite';

/** The app's session on a device in Node, as at a launch. Its syncing stops with the test. */
export async function launch(services: NodeServices, features: AccountFeature[] = []) {
  const session = createSession(services, features);
  onTestFinished(() => session.state.getState().account?.sync.stop());
  await session.restore();
  return session;
}

/** A whole device, once its first sync is over. */
export async function signedInDevice(
  services: NodeServices,
  { token, user }: SignedIn,
  features: AccountFeature[] = [],
) {
  const session = await launch(services, features);
  await session.signIn({ token, user: { ...user } });
  const account = session.state.getState().account!;
  await account.sync.run();
  return { ...account, session, services };
}

/** A real store that syncs only when told to, and rejects when that fails. */
export async function exchangingDevice(
  { url }: { url: string },
  { token }: SignedIn,
  deviceId: string,
  now: () => number,
) {
  const store = await openStore(connectSqlite(), { deviceId, now });
  const api = createApi(url, { token, onRefused: () => undefined });
  const expectUser = () => async () => undefined;
  const exchange = createExchange({ store, api, now, timeZone: () => 'UTC', expectUser });
  return { store, api, sync: ({ refresh = false } = {}) => exchange({ refresh }) };
}
