import type { HealthDrafts } from '@dawnline/core/records/collections';
import { VITAL_METRICS } from '@dawnline/core/records/vital';
import type { SourceMetric } from '@dawnline/core/sources/providers';
import { isInRange, type DateRange, type LocalDate } from '@dawnline/core/time/days';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import type { Reading } from '../provider/reading';

const MAX_EMPTIED_DAYS = 2;

interface Dated {
  id: string;
  date: LocalDate;
}

function listed({ sleep, vitals, workouts }: HealthDrafts): (Dated & { metric: SourceMetric })[] {
  return [
    ...sleep.map(({ id, date }) => ({ id, date, metric: 'sleep' as const })),
    ...vitals.map(({ id, date, type }) => ({ id, date, metric: VITAL_METRICS[type] })),
    ...workouts.map(({ id, date }) => ({ id, date, metric: 'workouts' as const })),
  ];
}

export function metricsIn(drafts: HealthDrafts): SourceMetric[] {
  return uniq(listed(drafts).map(({ metric }) => metric));
}

export function keepOnly(
  { sleep, vitals, workouts }: HealthDrafts,
  keeps: (record: Dated) => boolean,
): HealthDrafts {
  return {
    sleep: sleep.filter(keeps),
    vitals: vitals.filter(keeps),
    workouts: workouts.filter(keeps),
  };
}

/**
 * Makes a feed's complete reading of a window the truth for those dates. Beyond them the read may
 * hold only part of a day, so it counts there only for a record that moved out of the window.
 */
export function reconcile(
  reading: Reading,
  metrics: SourceMetric[],
  window: DateRange,
  stored: HealthDrafts,
): Reading {
  const held = listed(stored).filter(
    ({ date, metric }) => isInRange(date, window) && metrics.includes(metric),
  );
  const heldIds = new Set(held.map(({ id }) => id));
  const present = new Set([...listed(reading).map(({ id }) => id), ...reading.spared]);
  // An item that could not be understood may be any of the records that seem to be gone, and a
  // list that has lost all of many days at once is more likely broken than emptied.
  const isDoubtful =
    reading.malformed > 0 || (present.size === 0 && uniqBy(held, 'date').length > MAX_EMPTIED_DAYS);
  return {
    ...reading,
    ...keepOnly(reading, ({ id, date }) => isInRange(date, window) || heldIds.has(id)),
    removed: isDoubtful ? [] : [...heldIds].filter((id) => !present.has(id)),
  };
}
