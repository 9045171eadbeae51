import type { Origin } from '@dawnline/core/sources/providers';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import type { Baseline } from '@dawnline/core/vitals/baseline';
import { seriesName } from '@/i18n/series-name';
import { creditOf } from '../origins/origin-labels';
import type { NightMetric } from './today-state';

/** In whole numbers, so that the value, baseline and delta on screen add up. */
export interface ShownReading {
  value: number;
  baseline: number | null;
  origin: Origin;
  source: string;
}

function whole(value: number, baseline: Baseline | null): Pick<ShownReading, 'value' | 'baseline'> {
  return { value: Math.round(value), baseline: baseline && Math.round(baseline.mean) };
}

export function shownReading(summary: DailySummary, metric: NightMetric): ShownReading | null {
  if (metric === 'sleep') {
    if (!summary.sleep) return null;
    const { asleepMin, baseline, main } = summary.sleep;
    return { ...whole(asleepMin, baseline), origin: main, source: creditOf(main) };
  }
  const [reading] = summary[`${metric}Readings`];
  if (!reading) return null;
  const { value, baseline, series } = reading;
  return { ...whole(value, baseline), origin: series, source: seriesName(series) };
}
