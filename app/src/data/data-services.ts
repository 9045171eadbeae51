import type { Instant } from '@dawnline/core/time/zones';
import type { StoreApi } from 'zustand/vanilla';
import type { Sqlite } from './database/sqlite';

/** A fact about the device that can be read, and that tells when it changes. */
export type Condition = Pick<StoreApi<boolean>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface Secrets {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
}

/** What storing and syncing need of the device. */
export interface DataServices {
  /** With no slash at its end. */
  apiUrl: string;
  sqlite: Sqlite;
  secrets: Secrets;
  online: Condition;
  foreground: Condition;
  now: () => Instant;
  /** The device's IANA zone at this moment. */
  timeZone: () => string;
  /** A random UUID. */
  newId: () => string;
}
