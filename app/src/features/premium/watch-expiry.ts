import { MINUTE_MS } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import type { DataServices } from '@/data/data-services';

/** A longer timer would miss a change of the clock, and one past 24 days overflows. */
const LONGEST_WAIT_MS = MINUTE_MS;

/** Calls `check` whenever `expiresAt` may have passed. */
export function watchExpiry(
  { now, foreground }: Pick<DataServices, 'now' | 'foreground'>,
  expiresAt: Instant | null,
  check: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function checkAndWait(): void {
    clearTimeout(timer);
    const remainingMs = expiresAt === null ? 0 : expiresAt - now();
    if (remainingMs > 0) timer = setTimeout(checkAndWait, Math.min(remainingMs, LONGEST_WAIT_MS));
    check();
  }
  checkAndWait();
  const unsubscribe = foreground.subscribe(checkAndWait);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
