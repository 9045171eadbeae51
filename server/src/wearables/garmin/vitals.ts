import { localDateSchema } from '@dawnline/core/records/fields';
import type { z } from 'zod';
import { dailyVitals, located } from '../provider/drafts';
import { measuredSchema } from '../provider/fields';
import type { MapContext } from '../provider/map-context';
import { mapEach, type Reading } from '../provider/reading';
import { periodSchema, secondsInto } from './period';

const datedSchema = periodSchema.extend({ calendarDate: localDateSchema.nullish() });
const hrvSchema = datedSchema.extend({ lastNightAvg: measuredSchema });
const dailySchema = datedSchema.extend({
  restingHeartRateInBeatsPerMinute: measuredSchema,
  activeKilocalories: measuredSchema,
});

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
  return mapGrowing(items, hrvSchema, context, (item) => {
    const time = secondsInto(item, item.durationInSeconds);
    const date = item.calendarDate ?? located(time, context).date;
    return dailyVitals('garmin', { date, time }, { hrv_rmssd_ms: item.lastNightAvg });
  });
}

export function mapDailies(items: unknown[], context: MapContext): Reading {
  return mapGrowing(items, dailySchema, context, (item) => {
    const time = secondsInto(item, item.durationInSeconds / 2);
    const date = item.calendarDate ?? located(time, context).date;
    const values = {
      resting_hr_bpm: item.restingHeartRateInBeatsPerMinute,
      active_energy_kcal: item.activeKilocalories,
    };
    return dailyVitals('garmin', { date, time }, values);
  });
}
