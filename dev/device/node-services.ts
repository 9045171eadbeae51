import { randomUUID } from 'node:crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DataServices } from '@/data/data-services';
import { sqliteInMemory } from './node-sqlite';

export interface NodeServices extends DataServices {
  online: StoreApi<boolean>;
  foreground: StoreApi<boolean>;
}

/** A device in Node, under the app's real session, store and sync. */
export function nodeServices(apiUrl: string): NodeServices {
  const secrets = new Map<string, string>();
  return {
    apiUrl,
    sqlite: sqliteInMemory(),
    secrets: {
      get: (key) => Promise.resolve(secrets.get(key) ?? null),
      set: (key, value) => Promise.resolve(void secrets.set(key, value)),
    },
    online: createStore(() => true),
    foreground: createStore(() => true),
    now: () => Date.now(),
    timeZone: () => 'UTC',
    newId: randomUUID,
  };
}
