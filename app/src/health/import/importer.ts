import pLimit from 'p-limit';
import type { Transaction } from '@/data/store/store';
import { idPrefix } from '../records';
import type { HealthStore } from '../source';
import { catchUp } from './catch-up';
import { saveState, type ImportContext } from './context';
import { readOlderWindow } from './history';
import { forgetSamples } from './sample-queries';
import { healthState, initialState, type HealthState } from './state';

/** Reads one device's health store into one account. A failed read is noted in the state. */
export interface Importer {
  /** Starts reading, or starts the history again. Records that are right already stay untouched. */
  begin: () => Promise<void>;
  readNew: () => Promise<void>;
  /** Reads what is left of the history, letting other work in between its windows. */
  readHistory: () => Promise<void>;
  disconnect: (data: 'keep' | 'remove') => Promise<void>;
}

async function removeRecords(tx: Transaction, store: HealthStore): Promise<void> {
  for (const collection of ['sleep', 'vitals', 'workouts'] as const) {
    const rows = await tx.all<{ id: string }>(
      'select id from records where collection = ? and id glob ? and deleted = 0',
      collection,
      `${idPrefix(store)}*`,
    );
    await tx.remove(
      collection,
      rows.map(({ id }) => id),
    );
  }
  await forgetSamples(tx);
}

export function createImporter(context: ImportContext): Importer {
  const { source, store, now } = context;
  // Each step starts from the stored state, so none can undo a Disconnect that came before it.
  const inTurn = pLimit(1);

  async function noteFailure(error: unknown): Promise<void> {
    const failure = source.isPassing(error) ? 'passing' : 'unexpected';
    await store.transaction(async (tx) => {
      const state = await healthState.read(tx);
      await saveState(tx, context, state && { ...state, failure });
    });
  }

  function step<T>(work: (state: HealthState) => Promise<T>): Promise<T | void> {
    return inTurn(async () => {
      const state = await store.read(healthState.read);
      if (state) return work(state).catch(noteFailure);
    });
  }

  return {
    begin: () =>
      inTurn(() =>
        store.transaction(async (tx) => {
          const state = (await healthState.read(tx)) ?? initialState(now());
          await saveState(tx, context, { ...state, places: {} });
        }),
      ),
    readNew: () => step((state) => catchUp(context, state)),
    async readHistory() {
      while (await step(async (state) => !state.failure && readOlderWindow(context, state)));
    },
    disconnect: (data) =>
      inTurn(() =>
        store.transaction(async (tx) => {
          if (data === 'remove') await removeRecords(tx, source.store);
          await saveState(tx, context, null);
        }),
      ),
  };
}
