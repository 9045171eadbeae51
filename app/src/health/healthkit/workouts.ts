import type {
  QueryStatisticsResponse,
  WorkoutProxyTyped,
  WorkoutSample,
} from '@kingstinct/react-native-healthkit';
import {
  NO_HEART_RATE,
  mayBorrowHeartRate,
  measuredWhole,
  type HeartRate,
} from '../workout-figures';
import { IDENTIFIERS, type HealthKit } from './library';

function heartRateIn({ averageQuantity, maximumQuantity }: QueryStatisticsResponse): HeartRate {
  return {
    avgHr: measuredWhole(averageQuantity?.quantity),
    maxHr: measuredWhole(maximumQuantity?.quantity),
  };
}

async function heartRateOf(library: HealthKit, workout: WorkoutProxyTyped): Promise<HeartRate> {
  const attached = await workout.getStatistic(IDENTIFIERS.heartRate, 'count/min');
  if (attached?.averageQuantity) return heartRateIn(attached);

  const { startDate, endDate } = workout;
  const meanwhile = await library.queryStatisticsForQuantity(
    IDENTIFIERS.heartRate,
    ['discreteAverage', 'discreteMax'],
    { filter: { date: { startDate, endDate } }, unit: 'count/min' },
  );
  if (!meanwhile.averageQuantity) return NO_HEART_RATE;
  const measuredBy = meanwhile.sources.map((source) => source.bundleIdentifier);
  return mayBorrowHeartRate(workout.sourceRevision.source.bundleIdentifier, measuredBy)
    ? heartRateIn(meanwhile)
    : NO_HEART_RATE;
}

/** Copies native workouts out with their heart rate, and frees them. */
export async function copyWorkouts(
  library: HealthKit,
  proxies: readonly WorkoutProxyTyped[],
): Promise<(WorkoutSample & HeartRate)[]> {
  try {
    const copies = [];
    for (const proxy of proxies) {
      copies.push({ ...proxy.toJSON(), ...(await heartRateOf(library, proxy)) });
    }
    return copies;
  } finally {
    for (const proxy of proxies) proxy.dispose();
  }
}
