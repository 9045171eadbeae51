import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 45_000;

/** Like `vi.waitFor`, for helpers that the benchmarks use too. */
export async function waitUntil(holds: () => boolean | Promise<boolean>): Promise<void> {
  const signal = AbortSignal.timeout(PATIENCE_MS);
  while (!(await holds())) await sleep(15, undefined, { signal });
}
