import { DAY_MS } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import type { Stream } from '../source';
import type { WindowRead } from '../windows';
import { commit, type StreamRead } from './commit';
import { readAsStored, type ImportContext } from './context';
import { oldestWanted, unfinished, type HealthState, type Place } from './state';

/** With the margin for a night under way, a day short of the 30 that Android always allows. */
const WINDOW_MS = 27 * DAY_MS;

/** Each window costs a commit, so they widen once the recent weeks are in. */
const WIDE_WINDOW_MS = 3 * WINDOW_MS;

/** A refused wide window is tried again narrow, since the store may allow part of it. */
function widthsToTry({ readAt, reached }: Place): number[] {
  return readAt - reached > WINDOW_MS ? [WIDE_WINDOW_MS, WINDOW_MS] : [WINDOW_MS];
}

async function nextWindow(
  context: ImportContext,
  state: HealthState,
  stream: Stream,
  place: Place,
): Promise<{ read: WindowRead; start: Instant } | null> {
  for (const width of widthsToTry(place)) {
    const start = Math.max(
      oldestWanted(state, stream),
      Math.min(place.reached, place.readAt) - width,
    );
    const read = await readAsStored(context, stream, { start, end: place.reached });
    if (read) return { read, start };
  }
  return null;
}

async function nextWindows(context: ImportContext, state: HealthState): Promise<StreamRead[]> {
  const reads: StreamRead[] = [];
  for (const { stream, place } of unfinished(state)) {
    const next = await nextWindow(context, state, stream, place);
    if (next) reads.push([stream, next.read]);
    state.places[stream] = next ? { ...place, reached: next.start } : { ...place, isRefused: true };
  }
  return reads;
}

/** Goes back to the next window that holds anything, and saves it. False when none was left. */
export async function readOlderWindow(
  context: ImportContext,
  state: HealthState,
): Promise<boolean> {
  if (unfinished(state).length === 0) return false;
  const reads: StreamRead[] = [];
  do reads.push(...(await nextWindows(context, state)));
  while (unfinished(state).length > 0 && reads.every(([, { samples }]) => samples.length === 0));
  await commit(context, state, reads, { isHistory: true });
  return true;
}
