import type { Instant } from '@dawnline/core/time/zones';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { failureCode } from '../api/api-error';
import { pollDelayMs, retryDelayMs } from './delays';

export interface SyncStatus {
  isSyncing: boolean;
  /** Null until this device has had everything from the server once. */
  lastSyncedAt: Instant | null;
  /** The server's clock at the last sync since launch, or 0. Its stamps are aged by this. */
  serverTime: Instant;
  /** Why the last sync failed, as `failureCode` names it. */
  failure: string | null;
}

/** Each call resolves when a sync that began after it has ended. A failure is in `status`. */
export interface Sync {
  status: StoreApi<SyncStatus>;
  /** Sends this device's edits and takes the server's. */
  run: () => Promise<void>;
  /** The same, after reading the health store; the server also reads its sources and briefs. */
  refresh: () => Promise<void>;
  stop: () => void;
}

export type RoundResult =
  'offline' | { syncedAt: Instant; serverTime: Instant; serverIsWorking: boolean };
export type Round = (options: { refresh: boolean }) => Promise<RoundResult>;

/** Runs one round at a time, joins the calls that wait, retries failures and polls pending work. */
export function createSync(round: Round, lastSyncedAt: Instant | null): Sync {
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    lastSyncedAt,
    serverTime: 0,
    failure: null,
  }));
  const inTurn = pLimit(1);
  let waiting: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let owesRefresh = false;
  let isStopped = false;
  let failures = 0;
  let polls = 0;

  function runAfter(delayMs: number): void {
    if (!isStopped) timer = setTimeout(() => void enqueue(), delayMs);
  }

  async function runRound(): Promise<void> {
    waiting = null;
    if (isStopped) return;
    clearTimeout(timer);
    const refresh = owesRefresh;
    owesRefresh = false;
    status.setState({ isSyncing: true });
    try {
      const result = await round({ refresh });
      failures = 0;
      if (result === 'offline') return status.setState({ isSyncing: false, failure: null });
      const { syncedAt, serverTime } = result;
      status.setState({ isSyncing: false, failure: null, lastSyncedAt: syncedAt, serverTime });
      if (result.serverIsWorking) runAfter(pollDelayMs(polls++));
    } catch (error) {
      owesRefresh ||= refresh;
      status.setState({ isSyncing: false, failure: failureCode(error) });
      runAfter(retryDelayMs(++failures));
    }
  }

  function enqueue(): Promise<void> {
    return (waiting ??= inTurn(runRound));
  }

  function run(): Promise<void> {
    polls = 0;
    return enqueue();
  }

  return {
    status,
    run,
    refresh() {
      owesRefresh = true;
      return run();
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
