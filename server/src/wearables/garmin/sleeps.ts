import type { SleepStage, StageSpan } from '@dawnline/core/records/sleep';
import { isTimed } from '@dawnline/core/sleep/detail';
import { HOUR_MS } from '@dawnline/core/time/days';
import { overlapOf, type Span } from '@dawnline/core/time/spans';
import max from 'lodash/max.js';
import sum from 'lodash/sum.js';
import { z } from 'zod';
import { sleepDraft } from '../provider/drafts';
import { instantFromSeconds, minutesFromSeconds, type ZonedTime } from '../provider/fields';
import type { MapContext } from '../provider/map-context';
import { mapEach, type Reading } from '../provider/reading';
import { periodSchema, secondsInto } from './period';

/** `unmeasurable` is left out, and so stays a gap. */
const DRAWN_STAGES: SleepStage[] = ['deep', 'light', 'rem', 'awake'];

const levelSchema = z
  .object({ startTimeInSeconds: instantFromSeconds, endTimeInSeconds: instantFromSeconds })
  .transform((level) => ({ start: level.startTimeInSeconds, end: level.endTimeInSeconds }));

const sleepSchema = periodSchema.extend({
  validation: z.string().catch(''),
  awakeDurationInSeconds: minutesFromSeconds,
  remSleepInSeconds: minutesFromSeconds,
  lightSleepDurationInSeconds: minutesFromSeconds,
  deepSleepDurationInSeconds: minutesFromSeconds,
  unmeasurableSleepInSeconds: minutesFromSeconds,
  unmeasurableSleepDurationInSeconds: minutesFromSeconds,
  sleepLevelsMap: z.record(z.string(), z.array(levelSchema)).catch({}),
});
type Item = z.infer<typeof sleepSchema>;

function stagesOf({ sleepLevelsMap }: Item): StageSpan[] {
  return DRAWN_STAGES.flatMap(
    (stage) => sleepLevelsMap[stage]?.map((span) => ({ stage, ...span })) ?? [],
  );
}

/** The duration is time asleep, except from older watches, which count time awake in it too. */
function asleepMinutes(item: Item): number {
  const accountedMin = sum([
    item.remSleepInSeconds,
    item.lightSleepDurationInSeconds,
    item.deepSleepDurationInSeconds,
    item.unmeasurableSleepInSeconds ?? item.unmeasurableSleepDurationInSeconds,
  ]);
  const inBedSeconds = Math.round((accountedMin + (item.awakeDurationInSeconds ?? 0)) * 60);
  return inBedSeconds === item.durationInSeconds ? accountedMin : item.durationInSeconds / 60;
}

/** The timeline's end, unless the timeline is too short to hold the night's sleep. */
function endOf(item: Item, asleepMin: number): ZonedTime {
  const byTotals = secondsInto(item, (asleepMin + (item.awakeDurationInSeconds ?? 0)) * 60);
  const ends = Object.values(item.sleepLevelsMap).flatMap((spans) => spans.map(({ end }) => end));
  const at = max(ends) ?? 0;
  return at >= secondsInto(item, asleepMin * 60).at ? { ...byTotals, at } : byTotals;
}

/** Garmin can move a night's start, and trim its end a little, once it has seen all of it. */
function isBeginningOf(part: Span, whole: Span): boolean {
  return whole.end - part.end > (part.start === whole.start ? 0 : HOUR_MS);
}

/**
 * A watch that syncs in the night sends a partial one, and each version has a new id. So a night
 * replaces those that it overlaps, unless it is such a partial night, delivered late.
 */
export function mapSleeps(items: unknown[], context: MapContext): Reading {
  let known = context.stored.sleep.filter(isTimed);
  return mapEach(items, sleepSchema, (item) => {
    const asleep = asleepMinutes(item);
    const fields = {
      key: item.startTimeInSeconds,
      start: secondsInto(item, 0),
      end: endOf(item, asleep),
      totals: {
        asleep,
        awake: item.awakeDurationInSeconds,
        rem: item.remSleepInSeconds,
        light: item.lightSleepDurationInSeconds,
        deep: item.deepSleepDurationInSeconds,
      },
      stages: stagesOf(item),
    };
    const sleep = sleepDraft('garmin', fields, context);
    if (!sleep) return {};
    const overlapped = known.filter((other) => overlapOf(other, sleep) > 0);
    const isTentative = item.validation.endsWith('TENTATIVE');
    if (isTentative && overlapped.some((other) => isBeginningOf(sleep, other))) return {};
    known = [...known.filter((other) => !overlapped.includes(other)), sleep];
    return { sleep: [sleep], removed: overlapped.map(({ id }) => id) };
  });
}
