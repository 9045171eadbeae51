import type { User } from '@dawnline/core/records/user';
import type { Api } from '../api/api-client';
import type { DataServices } from '../data-services';
import type { Sql } from '../database/database';
import { countUnsentEdits } from '../store/outbox';
import { openStore, type Store } from '../store/store';
import { createExchange } from '../sync/exchange';
import { createRound, lastSyncedAt } from '../sync/round';
import { createSync, type Sync } from '../sync/sync';
import { startSyncTriggers } from '../sync/triggers';

/** The signed-in account on this device. */
export interface Account {
  userId: string;
  /** The same for as long as the app is installed. */
  deviceId: string;
  store: Store;
  api: Api;
  sync: Sync;
  /** What signing out now would lose. */
  countUnsent: () => Promise<number>;
}

/** How a part of the app joins an account's life. */
export interface AccountFeature {
  /** Runs as the account opens. What it returns is called as the account closes, for any reason. */
  start?: (account: Account) => () => void;
  /** Gathers records before a refresh sends them. Runs offline too. */
  beforeRefresh?: (account: Account) => Promise<void>;
  /** Runs in every sync, once the records are exchanged. A failure is retried with backoff. */
  afterExchange?: (account: Account) => Promise<void>;
  /** Queues again what the feature has sent, since the server has gone back to a backup. */
  onServerRestored?: (sql: Sql) => Promise<void>;
  countUnsent?: (sql: Sql) => Promise<number>;
  /** Removes what the feature keeps outside the account's database. */
  erase?: (userId: string) => Promise<void>;
}

interface AccountParts extends Pick<Account, 'userId' | 'deviceId' | 'api'> {
  expectUser: () => (user: User) => Promise<void>;
}

function databaseName(userId: string): string {
  return `${userId}.db`;
}

export async function openAccount(
  services: DataServices,
  features: readonly AccountFeature[],
  { userId, deviceId, api, expectUser }: AccountParts,
): Promise<Account> {
  const connection = await services.sqlite.openDatabaseAsync(databaseName(userId));
  const store = await openStore(connection, { deviceId, now: services.now });
  const onServerRestored = async (sql: Sql): Promise<void> => {
    for (const feature of features) await feature.onServerRestored?.(sql);
  };
  const round = createRound({
    ...services,
    store,
    exchange: createExchange({ ...services, store, api, expectUser, onServerRestored }),
    startSteps: (step) => features.map(async (feature) => feature[step]?.(account)),
  });
  const account: Account = {
    userId,
    deviceId,
    store,
    api,
    sync: createSync(round, await store.read(lastSyncedAt.read)),
    countUnsent: () =>
      store.read(async (sql) => {
        let count = await countUnsentEdits(sql);
        for (const feature of features) count += (await feature.countUnsent?.(sql)) ?? 0;
        return count;
      }),
  };
  return account;
}

/** Starts the account's features and its syncing. Returns what stops each of them. */
export function startAccount(
  services: DataServices,
  features: readonly AccountFeature[],
  account: Account,
): (() => void)[] {
  return [
    account.sync.stop,
    ...features.flatMap((feature) => feature.start?.(account) ?? []),
    ...startSyncTriggers(account.sync, account.store, services),
  ];
}

/** The account must be closed. Safe to repeat after an interruption. */
export async function eraseAccount(
  { sqlite }: DataServices,
  features: readonly AccountFeature[],
  userId: string,
): Promise<void> {
  for (const feature of features) await feature.erase?.(userId);
  // expo-sqlite refuses to delete a database that is not there, and opening one creates it.
  await (await sqlite.openDatabaseAsync(databaseName(userId))).closeAsync();
  await sqlite.deleteDatabaseAsync(databaseName(userId));
}
