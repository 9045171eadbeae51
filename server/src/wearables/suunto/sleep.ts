import { MINUTE_MS } from '@dawnline/core/time/days';
import { z } from 'zod';
import { sleepDraft, type StatedTotals } from '../provider/drafts';
import {
  externalIdSchema,
  measuredSchema,
  minutesFromSeconds,
  zonedTimeSchema,
} from '../provider/fields';
import type { MapContext } from '../provider/map-context';
import { mapNights } from '../provider/nights';
import type { Reading } from '../provider/reading';

const entrySchema = z.object({
  SleepId: externalIdSchema.nullish(),
  IsNap: z.boolean().nullish(),
  BedtimeStart: zonedTimeSchema.nullish(),
  BedtimeEnd: zonedTimeSchema.nullish(),
  Duration: minutesFromSeconds,
  DeepSleepDuration: minutesFromSeconds,
  LightSleepDuration: minutesFromSeconds,
  REMSleepDuration: minutesFromSeconds,
  WakeAfterSleepOnsetDuration: minutesFromSeconds,
  WakeBeforeOffBedDuration: minutesFromSeconds,
  AvgHRV: measuredSchema,
  HRMin: measuredSchema,
});
type Entry = z.infer<typeof entrySchema>;

const sampleSchema = z.object({ timestamp: z.string().nullish(), entryData: entrySchema });

function awakeMinutes(entry: Entry): number | null {
  const { WakeAfterSleepOnsetDuration: during, WakeBeforeOffBedDuration: after } = entry;
  if (during !== null || after !== null) return (during ?? 0) + (after ?? 0);
  const {
    Duration,
    REMSleepDuration: rem,
    LightSleepDuration: light,
    DeepSleepDuration: deep,
  } = entry;
  if (Duration === null || rem === null || light === null || deep === null) return null;
  return rem + light + deep > 0 ? Math.max(0, Duration - rem - light - deep) : null;
}

function totalsIn(entry: Entry): StatedTotals {
  const { REMSleepDuration: rem, LightSleepDuration: light, DeepSleepDuration: deep } = entry;
  const awake = awakeMinutes(entry);
  // `Duration` includes time awake, so it serves only where there are no stages.
  const asleep = rem || light || deep ? null : (entry.Duration ?? 0) - (awake ?? 0);
  return { asleep, awake, rem, light, deep };
}

export function mapSleep(items: unknown[], context: MapContext): Reading {
  return mapNights('suunto', items, sampleSchema, ({ timestamp, entryData: entry }) => {
    const start = entry.BedtimeStart ?? zonedTimeSchema.parse(timestamp);
    const end = entry.BedtimeEnd ?? {
      ...start,
      at: start.at + Math.round((entry.Duration ?? 0) * MINUTE_MS),
    };
    const key = entry.SleepId ?? start.at;
    return {
      sleep: sleepDraft('suunto', { key, start, end, totals: totalsIn(entry) }, context),
      vitals: entry.IsNap ? {} : { hrv_rmssd_ms: entry.AvgHRV, resting_hr_bpm: entry.HRMin },
    };
  });
}
