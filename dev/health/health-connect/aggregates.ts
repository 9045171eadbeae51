import { lengthOf, overlapOf, type Span } from '@dawnline/core/time/spans';
import max from 'lodash/max.js';
import mean from 'lodash/mean.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import type { Entry } from '../sample-log';
import type { RecordJson } from './file';

export function energyOf(kcal: number): { inKilocalories: number; inCalories: number } {
  return { inKilocalories: kcal, inCalories: kcal * 1000 };
}

function heartRateIn(entries: Entry<RecordJson>[], span: Span): object {
  const rates = entries
    .flatMap(({ item }) => item.samples ?? [])
    .filter(({ time }) => Date.parse(time) >= span.start && Date.parse(time) < span.end)
    .map(({ beatsPerMinute }) => beatsPerMinute)
    .filter((rate) => rate > 0);
  return {
    BPM_AVG: Math.round(mean(rates)) || 0,
    BPM_MAX: max(rates) ?? 0,
    MEASUREMENTS_COUNT: rates.length,
  };
}

/** A missing figure is 0, and a record that only partly overlaps the span counts in proportion. */
export function aggregateOf(
  type: string,
  entries: Entry<RecordJson>[],
  span: Span,
): { dataOrigins: string[] } {
  const inSpan = entries.filter((entry) => entry.end > span.start || lengthOf(entry) === 0);
  const total = sumBy(inSpan, (entry) => {
    const amount = entry.item.distance?.inKilometers ?? entry.item.energy?.inKilocalories ?? 0;
    return lengthOf(entry) > 0 ? (amount * overlapOf(entry, span)) / lengthOf(entry) : amount;
  });
  const figures: Record<string, object> = {
    HeartRate: heartRateIn(inSpan, span),
    Distance: { DISTANCE: { inKilometers: total, inMeters: total * 1000 } },
    ActiveCaloriesBurned: { ACTIVE_CALORIES_TOTAL: energyOf(total) },
    TotalCaloriesBurned: { ENERGY_TOTAL: energyOf(total) },
  };
  return {
    ...figures[type],
    dataOrigins: uniq(inSpan.flatMap(({ item }) => item.metadata?.dataOrigin ?? [])),
  };
}
