import { MINUTE_MS } from '@dawnline/core/time/days';
import { lengthOf } from '@dawnline/core/time/spans';
import type { WorkoutProxyTyped } from '@kingstinct/react-native-healthkit';
import difference from 'lodash/difference.js';
import { IDENTIFIERS, type HealthKit } from '@/health/healthkit/library';
import type { Contents } from '../contents';
import { HISTORY_PERMISSION, askOwner, natively, type Phone } from '../phone';
import type { Entry } from '../sample-log';
import { revived, type SampleJson } from './file';
import { earliestAuthorized, queriesOn, type Query } from './queries';
import { statisticsBySlice, statisticsOf } from './statistics';

const [SHOULD_ASK, ALREADY_ASKED] = [1, 2];

/** Stands in for `@kingstinct/react-native-healthkit`. */
export function healthKitLibrary(phone: Phone, contents: Contents<SampleJson>): HealthKit {
  const { list, page } = queriesOn(phone, contents);
  const state = phone.state.getState;

  const isObjectTypeAvailable = (type: string): boolean =>
    type !== IDENTIFIERS.rmssd || !state().isOlderSystem;

  function unasked(types: readonly string[]): string[] {
    if (types.includes(IDENTIFIERS.beats) && !types.includes(IDENTIFIERS.sdnn)) {
      throw new Error('Heartbeat series can be requested only together with SDNN');
    }
    return difference(types.filter(isObjectTypeAvailable), state().asked);
  }

  // The library's types follow from the identifier, which JSON cannot promise: hence `never`.
  const samples = (type: string, query: Query): Promise<never[]> =>
    natively(() => list(type, query).map((entry) => revived(entry, query.unit) as never));

  const anchored = (type: string, query: Query) =>
    natively(() => {
      const { entries, ...rest } = page(type, query);
      return { ...rest, samples: entries.map((entry) => revived(entry, query.unit) as never) };
    });

  /** Like a native object, it cannot be used once disposed of. */
  function workoutProxy(entry: Entry<SampleJson>): WorkoutProxyTyped {
    const workout = {
      duration: { unit: 's', quantity: lengthOf(entry) / 1000 },
      ...revived(entry),
    };
    const writerOf = ({ item }: Entry<SampleJson>): unknown =>
      item.sourceRevision?.source.bundleIdentifier;
    const { proxy, revoke } = Proxy.revocable<object>(
      {
        ...workout,
        toJSON: () => workout,
        dispose: () => revoke(),
        getStatistic: (type: string, unit?: string) =>
          natively(() => {
            const own = list(type, { filter: { date: workout } }).filter(
              (other) => writerOf(other) === writerOf(entry),
            );
            return own.length > 0 ? statisticsOf(own, unit) : undefined;
          }),
      },
      {},
    );
    return proxy as WorkoutProxyTyped;
  }

  return {
    isObjectTypeAvailable,
    isHealthDataAvailableAsync: () => natively(() => state().availability === 'ready'),

    /** True whether the user allows or denies. Each type is on a sheet only once. */
    async requestAuthorization({ toRead = [] }) {
      const types = unasked(toRead);
      const history = state().isOlderSystem ? [] : unasked([HISTORY_PERMISSION]);
      if (types.length > 0) await askOwner(phone, [...types, ...history]);
      return true;
    },
    getRequestStatusForAuthorization: ({ toRead = [] }) =>
      natively(() => (unasked(toRead).length > 0 ? SHOULD_ASK : ALREADY_ASKED)),
    getEarliestAuthorizedSampleDates: (types) =>
      natively(() => {
        const earliest = earliestAuthorized(phone);
        return earliest === null
          ? {}
          : Object.fromEntries(types.map((type) => [type, new Date(earliest)]));
      }),

    queryCategorySamples: samples,
    queryCategorySamplesWithAnchor: anchored,
    queryQuantitySamples: samples,
    queryQuantitySamplesWithAnchor: anchored,
    queryHeartbeatSeriesSamples: (query) => samples(IDENTIFIERS.beats, query),
    queryHeartbeatSeriesSamplesWithAnchor: (query) => anchored(IDENTIFIERS.beats, query),
    queryWorkoutSamples: (query) =>
      natively(() => list(IDENTIFIERS.workouts, query).map(workoutProxy)),
    queryWorkoutSamplesWithAnchor: (query) =>
      natively(() => {
        const { entries, ...rest } = page(IDENTIFIERS.workouts, query);
        return { ...rest, workouts: entries.map(workoutProxy) };
      }),

    queryStatisticsForQuantity: (type, _kinds, query = {}) =>
      natively(() => statisticsOf(list(type, query), query.unit)),
    queryStatisticsCollectionForQuantitySeparateBySource: (
      type,
      _kinds,
      anchor,
      { minute = 0 },
      query = {},
    ) =>
      natively(() => statisticsBySlice(list(type, query), anchor, minute * MINUTE_MS, query.unit)),

    configureBackgroundTypes: () => Promise.resolve(true),
    clearBackgroundTypes: () => Promise.resolve(true),
    subscribeToChanges: (typeIdentifier, callback) => ({
      remove: contents.subscribe((type) => type === typeIdentifier && callback({ typeIdentifier })),
    }),
  };
}
