import type { Span } from '@dawnline/core/time/spans';
import type { Instant } from '@dawnline/core/time/zones';
import partition from 'lodash/partition.js';
import type { RecordType } from 'react-native-health-connect';
import { batchOf, type Batch } from '../samples';
import type { EnergyTotal, SampleStream, StreamChanges } from '../source';
import { changesSince } from './changes';
import { between, grantedTypes, readAll, type HealthConnect, type RecordOfType } from './library';
import { idOf, readingSample, sleepSample, spanOf, workoutSample } from './map';
import { figuresOf } from './workouts';

export interface StreamQueries {
  recordType: RecordType;
  all(span: Span): Promise<Batch>;
  changes(token: string, since: Instant): Promise<StreamChanges | null>;
}

/** Health Connect has neither SDNN nor heartbeat series. */
export function queriesOf(library: HealthConnect): Partial<Record<SampleStream, StreamQueries>> {
  const stream = <Type extends RecordType>(
    recordType: Type,
    toBatch: (records: RecordOfType<Type>[]) => Batch | Promise<Batch>,
  ): StreamQueries => ({
    recordType,
    all: async (span) => toBatch(await readAll(library, recordType, span)),
    async changes(token, since) {
      const changes = await changesSince(library, recordType, token);
      if (!changes) return null;
      const { records, deletedIds, cursor } = changes;
      const [tooOld, wanted] = partition(records, (record) => spanOf(record).end < since);
      return {
        ...(await toBatch(wanted)),
        deletedIds: [...deletedIds, ...tooOld.map(idOf)],
        cursor,
      };
    },
  });

  return {
    sleep: stream('SleepSession', (records) => batchOf(records, idOf, sleepSample)),
    rmssd: stream('HeartRateVariabilityRmssd', (records) =>
      batchOf(records, idOf, (record) =>
        readingSample(record, 'hrv_rmssd_ms', record.heartRateVariabilityMillis),
      ),
    ),
    restingHr: stream('RestingHeartRate', (records) =>
      batchOf(records, idOf, (record) =>
        readingSample(record, 'resting_hr_bpm', record.beatsPerMinute),
      ),
    ),
    workouts: stream('ExerciseSession', async (sessions) => {
      const granted = await grantedTypes(library);
      const workouts = [];
      for (const session of sessions) {
        workouts.push({ ...session, ...(await figuresOf(library, granted, session)) });
      }
      return batchOf(workouts, idOf, workoutSample);
    }),
  };
}

/** The start of the oldest readable record before `end`, from one single-record page. */
export async function getOldestRecordStart(
  library: HealthConnect,
  recordType: RecordType,
  end: Instant,
): Promise<Instant | null> {
  const { records } = await library.readRecords(recordType, {
    timeRangeFilter: between({ start: 0, end }),
    ascendingOrder: true,
    pageSize: 1,
  });
  const [oldest] = records as RecordOfType<RecordType>[];
  return oldest ? spanOf(oldest).start : null;
}

export async function energyTotals(
  library: HealthConnect,
  span: Span,
  sliceMin: number,
  dataOriginFilter: string[] = [],
): Promise<EnergyTotal[]> {
  const slices = await library.aggregateGroupByDuration({
    recordType: 'ActiveCaloriesBurned',
    timeRangeFilter: between(span),
    timeRangeSlicer: { duration: 'MINUTES', length: sliceMin },
    dataOriginFilter,
  });
  const writers =
    dataOriginFilter.length > 0
      ? dataOriginFilter
      : [...new Set(slices.flatMap(({ result }) => result.dataOrigins))];
  if (writers.length > 1) {
    const apart = writers.map((writer) => energyTotals(library, span, sliceMin, [writer]));
    return (await Promise.all(apart)).flat();
  }
  return writers.flatMap((writer) =>
    slices.map(({ startTime, result }) => ({
      start: Date.parse(startTime),
      writer,
      kcal: result.ACTIVE_CALORIES_TOTAL.inKilocalories,
    })),
  );
}
