import { DAY_MS } from '@dawnline/core/time/days';
import type { Stream } from '../source';
import { samplesFrom } from '../windows';
import { commit, type StreamRead } from './commit';
import { readAsStored, type ImportContext } from './context';
import { updateHistoryCutoff } from './history-cutoff';
import { readableStreams, type HealthState, type Place } from './state';

/** A watch whose clock runs ahead writes into the future. */
const AHEAD_MS = DAY_MS;

/** Totals grow, and a workout's heart rate can follow it into the store, with no change reported. */
const SETTLING_STREAMS: Stream[] = ['workouts', 'energy'];
const SETTLING_MS = 7 * DAY_MS;

/** The cursor comes before the history, so that nothing written meanwhile falls between them. */
async function firstPlace({ source, now }: ImportContext, stream: Stream): Promise<Place> {
  const cursor = stream === 'energy' ? null : await source.currentCursor(stream, now());
  return { cursor, reached: now() + AHEAD_MS, isRefused: false, readAt: now() };
}

async function follow(
  context: ImportContext,
  state: HealthState,
  stream: Stream,
): Promise<{ place: Place; reads: StreamRead[] }> {
  const known = state.places[stream];
  if (!known) return { place: await firstPlace(context, stream), reads: [] };
  const place = { ...known, isRefused: false, readAt: context.now() };
  const reads: StreamRead[] = [];

  if (stream !== 'energy' && known.cursor !== null) {
    const changes = await context.source.readChanges(stream, known.cursor, state.historyStart);
    if (!changes) return { place: await firstPlace(context, stream), reads };
    // Older samples wait for the history to reach them, when their nights come whole.
    reads.push([
      stream,
      { ...changes, samples: samplesFrom(known.reached, stream, changes.samples) },
    ]);
    place.cursor = changes.cursor;
  }
  if (SETTLING_STREAMS.includes(stream)) {
    const start = Math.min(known.readAt, place.readAt) - SETTLING_MS;
    const recent = await readAsStored(context, stream, { start, end: place.readAt + AHEAD_MS });
    if (!recent) return { place: await firstPlace(context, stream), reads };
    reads.push([stream, recent]);
  }
  return { place, reads };
}

/** Checks access, and takes in what has changed since the last read. */
export async function catchUp(context: ImportContext, state: HealthState): Promise<void> {
  const availability = await context.source.availability();
  if (availability !== 'ready') {
    return commit(context, { ...state, status: availability, access: {}, failure: null }, []);
  }
  state.access = await context.source.access();
  const streams = readableStreams(state);
  if (streams.length > 0) await updateHistoryCutoff(context, state);
  const allReads: StreamRead[] = [];
  for (const stream of streams) {
    const { place, reads } = await follow(context, state, stream);
    state.places[stream] = place;
    allReads.push(...reads);
  }
  const status = streams.length > 0 ? 'connected' : 'denied';
  const lastReadAt = streams.length > 0 ? context.now() : state.lastReadAt;
  await commit(context, { ...state, status, failure: null, lastReadAt }, allReads);
}
