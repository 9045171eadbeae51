import { MINUTE_MS } from '@dawnline/core/time/days';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ApiError } from '../api/api-error';
import { createSync, type Round } from './sync';

const DONE = { syncedAt: 5, serverTime: 9, serverIsWorking: false };
const DOWN = new ApiError('unavailable', 503, '');

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

test('calls during a round share one more round, a refresh if any asked for it', async () => {
  const round = vi.fn<Round>(() => new Promise((resolve) => setTimeout(resolve, 100, DONE)));
  const sync = createSync(round, null);
  void sync.run();
  await vi.advanceTimersByTimeAsync(10);
  expect(sync.status.getState().isSyncing).toBe(true);
  void Promise.all([sync.run(), sync.refresh(), sync.run()]);
  await vi.runAllTimersAsync();

  expect(round.mock.calls).toEqual([[{ refresh: false }], [{ refresh: true }]]);
  expect(sync.status.getState()).toEqual({
    isSyncing: false,
    lastSyncedAt: 5,
    serverTime: 9,
    failure: null,
  });
});

test('a failure is named and retried ever more slowly, up to five minutes apart', async () => {
  const starts: number[] = [];
  const sync = createSync(async () => {
    starts.push(Date.now());
    throw DOWN;
  }, null);
  await sync.run();
  await vi.advanceTimersByTimeAsync(60 * MINUTE_MS);

  expect(sync.status.getState().failure).toBe('unavailable');
  expect(starts.length).toBeGreaterThan(15);
  starts.slice(1).forEach((start, n) => {
    const longest = Math.min(2000 * 2 ** n, 5 * MINUTE_MS);
    expect(start - starts[n]).toSatisfy((wait) => wait >= longest / 2 && wait <= longest);
  });
});

test('a failed refresh is retried as a refresh', async () => {
  const round = vi.fn<Round>().mockRejectedValueOnce(DOWN).mockResolvedValue(DONE);
  const sync = createSync(round, null);
  await sync.refresh();
  await vi.runAllTimersAsync();

  expect(round.mock.calls).toEqual([[{ refresh: true }], [{ refresh: true }]]);
  expect(sync.status.getState().failure).toBeNull();
});

test('polling lasts as long as the server is working', async () => {
  const round = vi.fn<Round>(async () => ({
    ...DONE,
    serverIsWorking: round.mock.calls.length < 4,
  }));
  await createSync(round, null).run();
  await vi.runAllTimersAsync();
  expect(round).toHaveBeenCalledTimes(4);
});

test('nothing is scheduled while offline, or after a stop', async () => {
  await createSync(async () => 'offline', null).run();
  const failing = createSync(() => Promise.reject(DOWN), null);
  await failing.run();
  failing.stop();
  expect(vi.getTimerCount()).toBe(0);
});
