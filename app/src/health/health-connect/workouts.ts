import { MINUTE_MS } from '@dawnline/core/time/days';
import type { Span } from '@dawnline/core/time/spans';
import type { AggregateResult, RecordResult } from 'react-native-health-connect';
import {
  NO_HEART_RATE,
  mayBorrowHeartRate,
  measured,
  measuredWhole,
  type HeartRate,
} from '../workout-figures';
import { between, readAll, type HealthConnect } from './library';
import { spanOf, writerOf, type NativeRecord, type WorkoutFigures } from './map';

/** A workout's own records may begin or end this far from it. */
const SLACK_MS = MINUTE_MS;

type AmountType = 'Distance' | 'ActiveCaloriesBurned' | 'TotalCaloriesBurned';

interface Amount<Type extends AmountType> {
  recordType: Type;
  /** A malformed record may lack its amount, which must not fail the whole read. */
  ofRecord: (record: RecordResult<Type>) => number | undefined;
  ofAggregate: (aggregate: AggregateResult<Type>) => number;
}

const KILOMETRES: Amount<'Distance'> = {
  recordType: 'Distance',
  ofRecord: ({ distance }) => distance?.inKilometers,
  ofAggregate: ({ DISTANCE }) => DISTANCE.inKilometers,
};
const ACTIVE_KCAL: Amount<'ActiveCaloriesBurned'> = {
  recordType: 'ActiveCaloriesBurned',
  ofRecord: ({ energy }) => energy?.inKilocalories,
  ofAggregate: ({ ACTIVE_CALORIES_TOTAL }) => ACTIVE_CALORIES_TOTAL.inKilocalories,
};
const TOTAL_KCAL: Amount<'TotalCaloriesBurned'> = {
  recordType: 'TotalCaloriesBurned',
  ofRecord: ({ energy }) => energy?.inKilocalories,
  ofAggregate: ({ ENERGY_TOTAL }) => ENERGY_TOTAL.inKilocalories,
};

async function heartRateOf(library: HealthConnect, span: Span, writer: string): Promise<HeartRate> {
  for (const dataOriginFilter of [[writer], []]) {
    const { BPM_AVG, BPM_MAX, dataOrigins } = await library.aggregateRecord({
      recordType: 'HeartRate',
      timeRangeFilter: between(span),
      dataOriginFilter,
    });
    if (BPM_AVG > 0 && mayBorrowHeartRate(writer, dataOrigins)) {
      return { avgHr: measuredWhole(BPM_AVG), maxHr: measuredWhole(BPM_MAX) };
    }
  }
  return NO_HEART_RATE;
}

/** Kilometres or kilocalories that the workout's own writer recorded for it. */
async function amountOf<Type extends AmountType>(
  library: HealthConnect,
  { recordType, ofRecord, ofAggregate }: Amount<Type>,
  span: Span,
  writer: string,
): Promise<number | null> {
  const around = { start: span.start - SLACK_MS, end: span.end };
  const inside = (await readAll(library, recordType, around, [writer])).filter(
    (record) => spanOf(record).end <= span.end + SLACK_MS,
  );
  // The store would otherwise answer with a share of some all-day estimate.
  if (inside.length === 0) return null;

  const whole = inside.find((record) => {
    const { start, end } = spanOf(record);
    return start <= span.start + SLACK_MS && end >= span.end - SLACK_MS;
  });
  if (whole) return measured(ofRecord(whole));
  const request = { recordType, timeRangeFilter: between(span), dataOriginFilter: [writer] };
  return measured(ofAggregate(await library.aggregateRecord(request)));
}

/** An exercise session holds no heart rate, distance or energy. They are records of their own. */
export async function figuresOf(
  library: HealthConnect,
  granted: ReadonlySet<string>,
  session: NativeRecord,
): Promise<WorkoutFigures> {
  const span = spanOf(session);
  const writer = writerOf(session);
  // The store rejects a query for a malformed session's times.
  const canRead = (type: string): boolean => granted.has(type) && span.start < span.end;
  const amount = async <Type extends AmountType>(of: Amount<Type>): Promise<number | null> =>
    canRead(of.recordType) ? amountOf(library, of, span, writer) : null;
  return {
    ...(canRead('HeartRate') ? await heartRateOf(library, span, writer) : NO_HEART_RATE),
    distanceKm: await amount(KILOMETRES),
    kcal: measuredWhole((await amount(ACTIVE_KCAL)) ?? (await amount(TOTAL_KCAL))),
  };
}
