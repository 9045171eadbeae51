import type { SourceConnection } from '@dawnline/core/records/connection';
import type { Draft } from '@dawnline/core/records/fields';
import {
  DEVICE_PROVIDERS,
  sourceMetricSchema,
  type SourceMetric,
} from '@dawnline/core/sources/providers';
import type { Instant } from '@dawnline/core/time/zones';
import maxBy from 'lodash/maxBy.js';
import union from 'lodash/union.js';
import type { Sample } from '../samples';
import type { Stream } from '../source';
import { readableStreams, type HealthState } from './state';

export type DeviceProvider = (typeof DEVICE_PROVIDERS)[number];

const STREAM_METRICS: Record<Stream, SourceMetric[]> = {
  sleep: ['sleep', 'sleepStages'],
  rmssd: ['hrv'],
  beats: ['hrv'],
  sdnn: ['hrv'],
  restingHr: ['rhr'],
  workouts: ['workouts'],
  energy: ['energy'],
};

const STATUSES: Record<HealthState['status'], SourceConnection['status']> = {
  checking: 'notConnected',
  connected: 'connected',
  denied: 'denied',
  missing: 'error',
  outdated: 'error',
};

function isStaged(sample: Sample): boolean {
  return (
    sample.kind === 'sleep' &&
    sample.stages.some(({ stage }) => stage !== 'awake' && stage !== 'unstaged')
  );
}

function metricsIn(stream: Stream, samples: Sample[]): SourceMetric[] {
  return STREAM_METRICS[stream].filter((metric) =>
    metric === 'sleepStages' ? samples.some(isStaged) : samples.length > 0,
  );
}

/** Notes what these samples show the store and the watch to give. */
export function noteMetrics(
  state: HealthState,
  stream: Stream,
  samples: Sample[],
  now: Instant,
): void {
  const fromWatch = samples.filter(({ source }) => source === 'watch');
  state.storeMetrics = union(state.storeMetrics, metricsIn(stream, samples));
  state.watchMetrics = union(state.watchMetrics, metricsIn(stream, fromWatch));
  const latest = Math.min(maxBy(fromWatch, ({ end }) => end)?.end ?? 0, now);
  if (latest > 0) state.lastWatchReadingAt = Math.max(latest, state.lastWatchReadingAt ?? 0);
}

/** What the user lets the app read, whether or not anything is recorded. */
export function readableMetrics(state: HealthState): SourceMetric[] {
  return readableStreams(state).flatMap((stream) => STREAM_METRICS[stream]);
}

export function standingOf(
  provider: DeviceProvider,
  state: HealthState | null,
): Pick<SourceConnection, 'status' | 'metrics' | 'lastSyncAt'> {
  if (!state || (provider === 'watch' && state.lastWatchReadingAt === null)) {
    return { status: 'notConnected', metrics: [], lastSyncAt: null };
  }
  const given = provider === 'watch' ? state.watchMetrics : state.storeMetrics;
  const readable = readableMetrics(state);
  return {
    status: STATUSES[state.status],
    metrics: sourceMetricSchema.options.filter(
      (metric) => given.includes(metric) && readable.includes(metric),
    ),
    lastSyncAt: state.lastChangeAt,
  };
}

/** This device's two connections, as the account's other devices and the server see them. */
export function connectionsOf(
  state: HealthState | null,
  deviceId: string,
): Draft<SourceConnection>[] {
  return DEVICE_PROVIDERS.map((provider) => ({
    ...standingOf(provider, state),
    id: `${provider}:${deviceId}`,
    provider,
    deviceId,
    progress: null,
    reason: null,
    accessEndedAt: null,
    errorMessage: null,
  }));
}
