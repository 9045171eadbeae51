import { DAY_MS } from '@dawnline/core/time/days';
import { commit, type StreamRead } from './commit';
import { readAsStored, type ImportContext } from './context';
import { oldestWanted, unfinished, type HealthState } from './state';

/** With the margin for a night under way, this fits the 30 days that Android always allows. */
const WINDOW_MS = 28 * DAY_MS;

/** Reads the next older window of every stream that has one. False when none had. */
export async function readOlderWindow(
  context: ImportContext,
  state: HealthState,
): Promise<boolean> {
  const streams = unfinished(state);
  if (streams.length === 0) return false;
  const reads: StreamRead[] = [];
  for (const { stream, place } of streams) {
    const start = Math.max(
      oldestWanted(state, stream),
      Math.min(place.reached, place.readAt) - WINDOW_MS,
    );
    const read = await readAsStored(context, stream, { start, end: place.reached });
    if (read) reads.push([stream, read]);
    state.places[stream] = read ? { ...place, reached: start } : { ...place, isRefused: true };
  }
  await commit(context, state, reads);
  return true;
}
