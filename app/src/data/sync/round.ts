import { z } from 'zod';
import type { DataServices } from '../data-services';
import { lastClockReading, onServerClock } from '../store/clock';
import { localValue } from '../store/local-values';
import type { Store } from '../store/store';
import type { Exchange } from './exchange';
import { serverIsWorking } from './pending-work';
import type { Round } from './sync';

export const lastSyncedAt = localValue('lastSyncedAt', z.number());

interface RoundParts extends Pick<DataServices, 'now' | 'online'> {
  store: Store;
  exchange: Exchange;
  /** Starts that step of every feature. */
  startSteps: (step: 'beforeRefresh' | 'afterExchange') => Promise<void>[];
}

/** One sync. A feature's step that fails holds up nothing else, and fails the round at its end. */
export function createRound({ store, exchange, startSteps, now, online }: RoundParts): Round {
  return async ({ refresh }) => {
    const steps = refresh ? await Promise.allSettled(startSteps('beforeRefresh')) : [];
    const isOnline = online.getState();
    if (isOnline) {
      await exchange({ refresh });
      steps.push(...(await Promise.allSettled(startSteps('afterExchange'))));
    }
    const failed = steps.find((step) => step.status === 'rejected');
    if (failed) throw failed.reason;
    if (!isOnline) return 'offline';
    const syncedAt = now();
    await store.transaction((transaction) => lastSyncedAt.write(transaction, syncedAt));
    const serverTime = onServerClock(syncedAt, await store.read(lastClockReading.read));
    return { syncedAt, serverTime, serverIsWorking: await store.read(serverIsWorking) };
  };
}
