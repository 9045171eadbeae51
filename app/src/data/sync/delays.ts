import { MINUTE_MS } from '@dawnline/core/time/days';
import random from 'lodash/random.js';

/** Doubles from 2 s to 5 min, less up to half at random so that devices do not return in step. */
export function retryDelayMs(failures: number): number {
  const longest = Math.min(1000 * 2 ** failures, 5 * MINUTE_MS);
  return random(longest / 2, longest);
}

/** Grows from 0.4 s to 30 s: most work ends at once, and a long import should not drain a battery. */
export function pollDelayMs(polls: number): number {
  return Math.min(400 * 1.25 ** polls, 30_000);
}
