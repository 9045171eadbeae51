import isEqual from 'lodash/isEqual.js';
import noop from 'lodash/noop.js';
import over from 'lodash/over.js';
import pLimit from 'p-limit';
import type { DataServices } from '@/data/data-services';
import type { Account, AccountFeature } from '@/data/session/account';
import { createImporter, type Importer } from './import/importer';
import { HEALTH_TOPIC, healthState, readableStreams } from './import/state';
import type { HealthSource, Stream } from './source';

interface HealthServices extends Pick<DataServices, 'now' | 'timeZone' | 'foreground'> {
  health: HealthSource;
}

const importers = new WeakMap<Account, Importer>();

/** An account has one, so that screens and syncs take turns at the store. */
export function importerOf(account: Account, { health, now, timeZone }: HealthServices): Importer {
  const importer =
    importers.get(account) ?? createImporter({ ...account, source: health, now, timeZone });
  importers.set(account, importer);
  return importer;
}

async function read(importer: Importer): Promise<void> {
  await importer.readNew();
  // Nobody waits for the history. If the account closes meanwhile, it resumes at the next sign-in.
  importer.readHistory().catch(noop);
}

/** Shows the permission sheet and resolves once the status is known. The history follows. */
export async function connectHealthStore(
  account: Account,
  services: HealthServices,
): Promise<void> {
  const importer = importerOf(account, services);
  await services.health.requestAccess();
  // After a reinstall the account's records come first, so they keep their zones and are not resent.
  if (account.sync.status.getState().lastSyncedAt === null) await account.sync.run();
  await importer.begin();
  await read(importer);
}

/** Keeps the store's wake-ups in step with what may be read. */
function observeStore({ store, sync }: Account, health: HealthSource): () => void {
  const inTurn = pLimit(1);
  let observed: Stream[] = [];
  const observe = async (streams: Stream[]): Promise<void> => {
    if (!isEqual(streams, observed)) await health.observe(streams, () => void sync.refresh());
    observed = streams;
  };
  const followState = (): void =>
    void inTurn(async () => {
      const state = await store.read(healthState.read);
      await observe(state ? readableStreams(state) : []);
    }).catch(noop);

  followState();
  const unsubscribe = store.subscribe((topics) => topics.has(HEALTH_TOPIC) && followState());
  return () => {
    unsubscribe();
    inTurn(observe, []).catch(noop);
  };
}

/** A return to the app starts a refresh, but that would wait behind a sync with a slow server. */
function readOnReturn(account: Account, services: HealthServices): () => void {
  return services.foreground.subscribe((isBack) => {
    if (isBack && account.sync.status.getState().isSyncing)
      read(importerOf(account, services)).catch(noop);
  });
}

export function healthFeature(services: HealthServices): AccountFeature {
  return {
    start: (account) =>
      over(observeStore(account, services.health), readOnReturn(account, services)),
    beforeRefresh: (account) => read(importerOf(account, services)),
  };
}
