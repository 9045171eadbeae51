import type * as Library from '@kingstinct/react-native-healthkit';
import type { Span } from '@dawnline/core/time/spans';
import type { Stream } from '../source';

/** What the reader uses of `@kingstinct/react-native-healthkit`. */
export type HealthKit = Pick<
  typeof Library,
  | 'clearBackgroundTypes'
  | 'configureBackgroundTypes'
  | 'getEarliestAuthorizedSampleDates'
  | 'getRequestStatusForAuthorization'
  | 'isHealthDataAvailableAsync'
  | 'isObjectTypeAvailable'
  | 'queryCategorySamples'
  | 'queryCategorySamplesWithAnchor'
  | 'queryHeartbeatSeriesSamples'
  | 'queryHeartbeatSeriesSamplesWithAnchor'
  | 'queryQuantitySamples'
  | 'queryQuantitySamplesWithAnchor'
  | 'queryStatisticsCollectionForQuantitySeparateBySource'
  | 'queryStatisticsForQuantity'
  | 'queryWorkoutSamples'
  | 'queryWorkoutSamplesWithAnchor'
  | 'requestAuthorization'
  | 'subscribeToChanges'
>;

export const IDENTIFIERS = {
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
  rmssd: 'HKQuantityTypeIdentifierHeartRateVariabilityRMSSD',
  beats: 'HKDataTypeIdentifierHeartbeatSeries',
  sdnn: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
  restingHr: 'HKQuantityTypeIdentifierRestingHeartRate',
  workouts: 'HKWorkoutTypeIdentifier',
  energy: 'HKQuantityTypeIdentifierActiveEnergyBurned',
  heartRate: 'HKQuantityTypeIdentifierHeartRate',
} as const satisfies Record<Stream | 'heartRate', Library.SampleTypeIdentifier>;

export type SampleFilter = Pick<Library.FilterForSamples, 'date'>;

export function startingIn({ start, end }: Span): SampleFilter {
  return { date: { startDate: new Date(start), endDate: new Date(end), strictStartDate: true } };
}
