import { sourceMetricSchema } from '@dawnline/core/sources/providers';
import { DAY_MS } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import { z } from 'zod';
import { localValue } from '@/data/store/local-values';
import { STREAMS, type Stream } from '../source';

/** Touched whenever the state changes. */
export const HEALTH_TOPIC = 'health';

const HISTORY_MS = 730 * DAY_MS;

const streamSchema = z.enum(STREAMS);

const placeSchema = z.object({
  /** Null for energy, which has none. */
  cursor: z.string().nullable(),
  /** History is read newest first, and is complete from here on. */
  reached: z.number(),
  /** The store would give nothing older. Each read tries again. */
  isRefused: z.boolean(),
  readAt: z.number(),
});
export type Place = z.infer<typeof placeSchema>;

const stateSchema = z.object({
  status: z.enum(['checking', 'connected', 'denied', 'missing', 'outdated']),
  /** Of the last read. It leaves the status, the data and the cursors as they were. */
  failure: z.enum(['passing', 'unexpected']).nullable(),
  access: z.partialRecord(streamSchema, z.number()),
  places: z.partialRecord(streamSchema, placeSchema),
  historyStart: z.number(),
  /** When a read first found access, after Connect or a denial. 0 if unknown. */
  grantedAt: z.number().default(0),
  /** The store withholds no sample that starts at or after this instant. */
  completeFrom: z.number().default(0),
  lastReadAt: z.number().nullable(),
  /** When a read last found something. Only this syncs, so an idle read sends nothing. */
  lastChangeAt: z.number().nullable(),
  /** What has come through the store at all, and what of it from a watch. */
  storeMetrics: z.array(sourceMetricSchema),
  watchMetrics: z.array(sourceMetricSchema),
  lastWatchReadingAt: z.number().nullable(),
});

/** How far this device has read its health store for this account. There is none until Connect. */
export type HealthState = z.infer<typeof stateSchema>;

export const healthState = localValue('health', stateSchema);

export function initialState(now: Instant): HealthState {
  return {
    status: 'checking',
    failure: null,
    access: {},
    places: {},
    historyStart: now - HISTORY_MS,
    grantedAt: 0,
    completeFrom: 0,
    lastReadAt: null,
    lastChangeAt: null,
    storeMetrics: [],
    watchMetrics: [],
    lastWatchReadingAt: null,
  };
}

export function readableStreams({ access }: HealthState): Stream[] {
  return STREAMS.filter((stream) => stream in access);
}

export function oldestWanted(state: HealthState, stream: Stream): Instant {
  return Math.max(state.historyStart, state.access[stream] ?? 0);
}

/** The streams with history still to read, and how far each has come. */
export function unfinished(state: HealthState): { stream: Stream; place: Place }[] {
  return readableStreams(state).flatMap((stream) => {
    const place = state.places[stream];
    return place && !place.isRefused && place.reached > oldestWanted(state, stream)
      ? { stream, place }
      : [];
  });
}

/** From 0 to 1 while history is being read, else null. */
export function importProgress(state: HealthState): number | null {
  const left = unfinished(state).map(({ stream, place }) => {
    const oldest = oldestWanted(state, stream);
    return Math.min(1, (place.reached - oldest) / Math.max(1, place.readAt - oldest));
  });
  return left.length > 0 ? 1 - Math.max(...left) : null;
}

/** Where the history ends, if the user or the system keeps the older part back. */
export function historyLimit(state: HealthState): Instant | null {
  const limits = readableStreams(state).map((stream) => {
    const place = state.places[stream];
    return place?.isRefused ? place.reached : oldestWanted(state, stream);
  });
  const limit = Math.max(...limits);
  return limit > state.historyStart ? limit : null;
}
