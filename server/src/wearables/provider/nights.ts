import type { TimedSleep } from '@dawnline/core/sleep/detail';
import type { WearableProvider } from '@dawnline/core/sources/providers';
import type { Vital } from '@dawnline/core/vitals/daily-values';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import type { z } from 'zod';
import { dailyVitals, type VitalValues } from './drafts';
import { mapEach, type Reading } from './reading';

/**
 * Maps sleep items that carry their own HRV and heart rate. Of two items with one id the longer
 * stands, and a date takes the vitals of its longest sleep.
 */
export function mapNights<Item>(
  source: WearableProvider,
  items: readonly unknown[],
  schema: z.ZodType<Item>,
  map: (item: Item) => { sleep: TimedSleep | null; vitals: VitalValues },
): Reading {
  const nights: { sleep: TimedSleep; vitals: Vital[] }[] = [];
  const reading = mapEach(items, schema, (item) => {
    const { sleep, vitals } = map(item);
    if (!sleep) return {};
    const time = { at: sleep.end, offsetMin: sleep.endOffsetMin };
    nights.push({ sleep, vitals: dailyVitals(source, { date: sleep.date, time }, vitals) });
    return {};
  });
  const longestFirst = orderBy(nights.reverse(), ({ sleep }) => sleep.asleepMin, 'desc');
  const distinct = uniqBy(longestFirst, ({ sleep }) => sleep.id);
  return {
    ...reading,
    sleep: distinct.map(({ sleep }) => sleep),
    vitals: uniqBy(distinct, ({ sleep }) => sleep.date).flatMap(({ vitals }) => vitals),
  };
}
