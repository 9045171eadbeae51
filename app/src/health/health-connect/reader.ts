import min from 'lodash/min.js';
import type { RecordType } from 'react-native-health-connect';
import {
  STREAMS,
  type Availability,
  type HealthSource,
  type SampleStream,
  type SystemLinks,
} from '../source';
import { errorCodeOf, grantedTypes, type HealthConnect } from './library';
import { energyTotals, getOldestRecordStart, queriesOf, type StreamQueries } from './queries';

/** Each needs its line under `android.permissions` in app.json. */
const PERMISSIONS = [
  'SleepSession',
  'HeartRateVariabilityRmssd',
  'RestingHeartRate',
  'ExerciseSession',
  'HeartRate',
  'Distance',
  'ActiveCaloriesBurned',
  'TotalCaloriesBurned',
  'ReadHealthDataHistory',
  'BackgroundAccessPermission',
] as const;

const ENERGY_TYPE: RecordType = 'ActiveCaloriesBurned';
const SDK_STATUSES: Record<number, Availability> = { 2: 'outdated', 3: 'ready' };
/** A spent quota, a store that is being updated, or a background read that was not allowed. */
const PASSING_CODES: unknown[] = [
  'UNDERLYING_ERROR',
  'SERVICE_UNAVAILABLE',
  'IO_EXCEPTION',
  'PERMISSION_ERROR',
];
const PLAY_PAGE =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

/** Treats a rejected range as a history limit. Android 14 truncates the range without an error. */
function nullIfRefused(error: unknown): null {
  if (errorCodeOf(error) === 'PERMISSION_ERROR') return null;
  throw error;
}

export function healthConnectSource(library: HealthConnect, links: SystemLinks): HealthSource {
  const queries = queriesOf(library);

  function queriesFor(stream: SampleStream): StreamQueries {
    const found = queries[stream];
    if (!found) throw new RangeError(`Health Connect has no ${stream} records`);
    return found;
  }

  async function availability(): Promise<Availability> {
    return SDK_STATUSES[await library.getSdkStatus()] ?? 'missing';
  }

  async function getChangesToken(stream: SampleStream): Promise<string> {
    const recordTypes = [queriesFor(stream).recordType];
    return (await library.getChanges({ recordTypes })).nextChangesToken;
  }

  return {
    store: 'healthConnect',

    availability,

    async requestAccess() {
      await library.initialize();
      await library.requestPermission(
        PERMISSIONS.map((recordType) => ({ accessType: 'read', recordType })),
      );
    },

    async access() {
      // Every read starts here, in a background process too.
      await library.initialize();
      const granted = await grantedTypes(library);
      const readable = STREAMS.filter((stream) =>
        granted.has(stream === 'energy' ? ENERGY_TYPE : (queries[stream]?.recordType ?? '')),
      );
      return Object.fromEntries(readable.map((stream) => [stream, 0]));
    },

    async getOldestSampleStart(streams, now) {
      const starts = streams.map((stream) => {
        const recordType = stream === 'energy' ? ENERGY_TYPE : queriesFor(stream).recordType;
        return getOldestRecordStart(library, recordType, now).catch(nullIfRefused);
      });
      return min(await Promise.all(starts)) ?? null;
    },

    async read(stream, span) {
      const batch = await queriesFor(stream).all(span).catch(nullIfRefused);
      // For a background app without background access, readRecords returns an empty page and
      // getChanges rejects. The rejection keeps `span` from being marked as imported.
      await getChangesToken(stream);
      return batch;
    },

    readEnergy: (span, sliceMin) => energyTotals(library, span, sliceMin).catch(nullIfRefused),

    currentCursor: getChangesToken,

    readChanges: (stream, cursor, since) => queriesFor(stream).changes(cursor, since),

    isPassing: (error) => PASSING_CODES.includes(errorCodeOf(error)),

    // Health Connect announces no changes. The background task polls it.
    observe: () => Promise.resolve(),

    async openSettings() {
      if ((await availability()) === 'ready') library.openHealthConnectSettings();
      else await links.openURL(PLAY_PAGE);
    },
  };
}
