import type { SleepStage } from '@dawnline/core/records/sleep';
import type { Sleep } from '@dawnline/core/sleep/detail';
import { isInRange, type DateRange } from '@dawnline/core/time/days';
import { overlapOf, type Span } from '@dawnline/core/time/spans';
import compact from 'lodash/compact.js';
import isMatch from 'lodash/isMatch.js';
import mean from 'lodash/mean.js';
import partition from 'lodash/partition.js';
import { z } from 'zod';
import { located, recordId, sleepDraft, totalsOf } from '../provider/drafts';
import {
  externalIdSchema,
  instantFromSeconds,
  measuredSchema,
  minutesFromSeconds,
  timeInZone,
  timeZoneSchema,
} from '../provider/fields';
import type { MapContext } from '../provider/map-context';
import { mapNights } from '../provider/nights';
import { wellFormed, type Reading } from '../provider/reading';

/** 4 is sleep entered by hand and 5 is unspecified. 15, out of bed, stays a gap. */
const STAGES: SleepStage[] = ['awake', 'light', 'deep', 'rem', 'unstaged', 'unstaged'];

const dataSchema = z.object({
  total_sleep_time: minutesFromSeconds,
  asleepduration: minutesFromSeconds,
  wakeupduration: minutesFromSeconds,
  remsleepduration: minutesFromSeconds,
  lightsleepduration: minutesFromSeconds,
  deepsleepduration: minutesFromSeconds,
  sleep_efficiency: z.number().min(0).max(1).nullable().catch(null),
  hr_min: measuredSchema,
  rmssd_start_avg: measuredSchema,
  rmssd_end_avg: measuredSchema,
});

/** Withings sends only the fields that are asked for. */
export const SUMMARY_FIELDS = Object.keys(dataSchema.shape).join(',');

const TRACKER_MODEL = 16;

const summarySchema = z
  .object({
    id: externalIdSchema,
    model: z.number().nullish(),
    timezone: timeZoneSchema,
    startdate: instantFromSeconds,
    enddate: instantFromSeconds,
    data: dataSchema,
  })
  .transform(({ id, model, timezone, startdate, enddate, data }) => ({
    id,
    timezone,
    data,
    span: { start: startdate, end: enddate },
    totals: {
      asleep: data.total_sleep_time || data.asleepduration,
      awake: data.wakeupduration,
      // Some wrist trackers cannot tell REM.
      rem: model === TRACKER_MODEL ? data.remsleepduration || null : data.remsleepduration,
      light: data.lightsleepduration,
      deep: data.deepsleepduration,
    },
  }));
type Summary = z.infer<typeof summarySchema>;

const stageRowSchema = z
  .object({
    startdate: instantFromSeconds,
    enddate: instantFromSeconds,
    state: z.number(),
    rmssd: z.record(z.string(), measuredSchema).catch({}),
  })
  .transform(({ startdate, enddate, state, rmssd }) => ({
    start: startdate,
    end: enddate,
    stage: STAGES[state],
    rmssd: compact(Object.values(rmssd)),
  }));

/** Time out of bed does not count against the night. */
function efficiencyInBed({ data, totals }: Summary): number | null {
  const { asleepMin, awakeMin } = totalsOf(totals);
  return data.sleep_efficiency || (awakeMin === null ? null : asleepMin / (asleepMin + awakeMin));
}

/** The stored night, if its summary has not changed since its timeline was read. */
function alreadyRead({ id, span, totals }: Summary, { stored }: MapContext): Sleep | undefined {
  const sleep = stored.sleep.find((each) => each.id === recordId('withings', 'sleep', id));
  return sleep?.stages && isMatch(sleep, { ...span, ...totalsOf(totals) }) ? sleep : undefined;
}

/** A timeline costs a call for each night, so only new and changed nights get one. */
export function nightsNeedingTimeline(
  summaries: unknown[],
  range: DateRange,
  context: MapContext,
): Span[] {
  const dateOf = ({ span, timezone }: Summary): string =>
    located(timeInZone(span.end, timezone), context).date;
  return wellFormed(summaries, summarySchema)
    .filter((summary) => isInRange(dateOf(summary), range) && !alreadyRead(summary, context))
    .map(({ span }) => span);
}

/** Takes the rows of `getsummary` and of `get` together. */
export function mapSleep(items: unknown[], context: MapContext): Reading {
  const [rows, summaries] = partition(items, (item) => stageRowSchema.safeParse(item).success);
  const stageRows = wellFormed(rows, stageRowSchema);

  return mapNights('withings', summaries, summarySchema, (summary) => {
    const { id, span, totals, timezone, data } = summary;
    const ownRows = stageRows.filter((row) => overlapOf(row, span) > 0);
    const known = ownRows.length === 0 ? alreadyRead(summary, context) : undefined;
    const stages =
      known?.stages ??
      ownRows.flatMap(({ stage, start, end }) => (stage ? [{ stage, start, end }] : []));
    const hrvReadings = known
      ? context.stored.vitals
          .filter(({ type, recordedAt }) => type === 'hrv_rmssd_ms' && recordedAt === span.end)
          .map(({ value }) => value)
      : ownRows.flatMap(({ rmssd }) => rmssd);
    const times = { start: timeInZone(span.start, timezone), end: timeInZone(span.end, timezone) };
    return {
      sleep: sleepDraft(
        'withings',
        { key: id, ...times, totals, stages, efficiency: efficiencyInBed(summary) },
        context,
      ),
      vitals: {
        hrv_rmssd_ms:
          mean(hrvReadings) || mean(compact([data.rmssd_start_avg, data.rmssd_end_avg])) || null,
        resting_hr_bpm: data.hr_min,
      },
    };
  });
}
