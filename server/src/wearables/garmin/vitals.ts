import { localDateSchema } from '@dawnline/core/records/fields';
import type { LocalDate } from '@dawnline/core/time/days';
import type { z } from 'zod';
import { dailyVitals, located } from '../provider/drafts';
import { measuredSchema, type ZonedTime } from '../provider/fields';
import type { MapContext } from '../provider/map-context';
import { mapEach, type Reading } from '../provider/reading';
import { periodSchema, secondsInto } from './period';

const datedSchema = periodSchema.partial().extend({ calendarDate: localDateSchema.nullish() });
const hrvSchema = datedSchema.extend({ lastNightAvg: measuredSchema });
const dailySchema = datedSchema.extend({
  restingHeartRateInBeatsPerMinute: measuredSchema,
  activeKilocalories: measuredSchema,
});

/** A summary names its date, its period, or both. It is timed this share of the way through. */
function dayOf(
  item: z.infer<typeof datedSchema>,
  share: number,
  context: MapContext,
): { date: LocalDate; time?: ZonedTime } {
  const { calendarDate, startTimeInSeconds, durationInSeconds = 0 } = item;
  if (startTimeInSeconds === undefined) return { date: localDateSchema.parse(calendarDate) };
  const time = secondsInto({ ...item, startTimeInSeconds }, durationInSeconds * share);
  return { date: calendarDate ?? located(time, context).date, time };
}

/** A day is sent again as it grows, and a retry can bring an earlier version after a later one. */
function mapGrowing<Item>(
  items: unknown[],
  schema: z.ZodType<Item>,
  { stored }: MapContext,
  map: (item: Item) => Reading['vitals'],
): Reading {
  const reached = new Map(stored.vitals.map(({ id, recordedAt }) => [id, recordedAt]));
  return mapEach(items, schema, (item) => {
    const vitals = map(item).filter(
      ({ id, recordedAt }) => (recordedAt ?? 0) >= (reached.get(id) ?? 0),
    );
    for (const { id, recordedAt } of vitals) reached.set(id, recordedAt);
    return { vitals };
  });
}

export function mapHrv(items: unknown[], context: MapContext): Reading {
  return mapGrowing(items, hrvSchema, context, (item) =>
    dailyVitals('garmin', dayOf(item, 1, context), { hrv_rmssd_ms: item.lastNightAvg }),
  );
}

export function mapDailies(items: unknown[], context: MapContext): Reading {
  return mapGrowing(items, dailySchema, context, (item) => {
    const values = {
      resting_hr_bpm: item.restingHeartRateInBeatsPerMinute,
      active_energy_kcal: item.activeKilocalories,
    };
    return dailyVitals('garmin', dayOf(item, 0.5, context), values);
  });
}
