import { DAY_MS } from '@dawnline/core/time/days';
import { commit, type StreamRead } from './commit';
import { readAsStored, type ImportContext } from './context';
import { oldestWanted, unfinished, type HealthState } from './state';

/** With the margin for a night under way, a day short of the 30 that Android always allows. */
const WINDOW_MS = 27 * DAY_MS;

async function nextWindows(context: ImportContext, state: HealthState): Promise<StreamRead[]> {
  const reads: StreamRead[] = [];
  for (const { stream, place } of unfinished(state)) {
    const start = Math.max(
      oldestWanted(state, stream),
      Math.min(place.reached, place.readAt) - WINDOW_MS,
    );
    const read = await readAsStored(context, stream, { start, end: place.reached });
    if (read) reads.push([stream, read]);
    state.places[stream] = read ? { ...place, reached: start } : { ...place, isRefused: true };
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
