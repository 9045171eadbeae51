import mean from 'lodash/mean.js';
import { originKey, type Origin } from '../sources/providers';
import type { DailySummary } from '../summaries/daily-summary';
import { leadingSeries, readingOf } from '../summaries/one-series';
import { originsOn } from '../summaries/origins';
import {
  addDays,
  dayNumber,
  daysBetween,
  isInRange,
  lastDays,
  type DateRange,
  type LocalDate,
} from '../time/days';
import { BASELINE_DAYS, baselineOf, priorValues, type Baseline } from '../vitals/baseline';
import { seriesKey, type Series } from '../vitals/series';

export const TREND_METRICS = ['hrv', 'rhr', 'sleep', 'recovery', 'load', 'calories'] as const;
export type TrendMetric = (typeof TREND_METRICS)[number];

export interface TrendPoint {
  summary: DailySummary;
  /** The value that Today showed on that date. */
  value: number | null;
  /** Of the 30 days before, in the value's own series. */
  baseline: Baseline | null;
  /** Of a night's figure, the main one first. */
  origins: (Origin | Series)[];
  /** The previous value came from another source or measure, so the two do not compare. */
  sourceChanged: boolean;
}

export interface Trend {
  metric: TrendMetric;
  points: TrendPoint[];
  /** The one series behind the averages of HRV and resting HR. */
  series: Series | null;
  average: number | null;
  daysAveraged: number;
  /** Over as many days just before the range. */
  previousAverage: number | null;
}

export interface TrendInput {
  /** Oldest first, and at least those of `trendInputRange(range)`. */
  summaries: readonly DailySummary[];
  range: DateRange;
  /** Load before this date is unknown, not 0. */
  loadStart: LocalDate | null;
}

function previousPeriod({ from, to }: DateRange): DateRange {
  return lastDays(daysBetween(from, to) + 1, addDays(from, -1));
}

export function trendInputRange({ from, to }: DateRange): DateRange {
  return { from: addDays(from, -Math.max(BASELINE_DAYS, daysBetween(from, to) + 1)), to };
}

const VALUES: Record<TrendMetric, (summary: DailySummary) => number | null> = {
  hrv: ({ hrv }) => hrv,
  rhr: ({ rhr }) => rhr,
  sleep: ({ sleep }) => sleep?.asleepMin ?? null,
  recovery: ({ recovery }) => recovery,
  load: ({ acuteLoad }) => acuteLoad,
  calories: ({ kcalIn }) => kcalIn,
};

function keyOf(origin: Origin | Series): string {
  return 'measure' in origin ? seriesKey(origin) : originKey(origin);
}

function meanOf(values: number[]): number | null {
  return values.length > 0 ? mean(values) : null;
}

/** One metric over a range. A day without a value is a gap, in the line and in the averages. */
export function trendOf(metric: TrendMetric, { summaries, range, loadStart }: TrendInput): Trend {
  const vital = metric === 'hrv' || metric === 'rhr' ? metric : null;
  const within = (period: DateRange): DailySummary[] =>
    summaries.filter(({ date }) => isInRange(date, period));
  const valueOn = (summary: DailySummary): number | null =>
    metric === 'load' && (loadStart === null || summary.date < loadStart)
      ? null
      : VALUES[metric](summary);
  const valuesByDay = new Map<number, number>();
  for (const summary of summaries) {
    const value = valueOn(summary);
    if (value !== null) valuesByDay.set(dayNumber(summary.date), value);
  }
  const baselineOn = (summary: DailySummary): Baseline | null => {
    if (vital) return summary[`${vital}Readings`][0]?.baseline ?? null;
    if (metric === 'sleep') return summary.sleep?.baseline ?? null;
    return baselineOf(priorValues(valuesByDay, dayNumber(summary.date)));
  };

  let lastKey: string | undefined;
  const points = within(range).map((summary): TrendPoint => {
    const value = valueOn(summary);
    if (value === null)
      return { summary, value, baseline: null, origins: [], sourceChanged: false };
    const baseline = baselineOn(summary);
    const origins = metric === 'load' || metric === 'calories' ? [] : originsOn(summary, metric);
    const key = origins[0] && keyOf(origins[0]);
    const sourceChanged = lastKey !== undefined && key !== lastKey;
    lastKey = key;
    return { summary, value, baseline, origins, sourceChanged };
  });

  const series = vital && leadingSeries(within(range), vital);
  const valuesIn = (period: DateRange): number[] =>
    within(period).flatMap(
      (summary) => (vital ? series && readingOf(summary, series)?.value : valueOn(summary)) ?? [],
    );
  const values = valuesIn(range);
  return {
    metric,
    points,
    series,
    average: meanOf(values),
    daysAveraged: values.length,
    previousAverage: meanOf(valuesIn(previousPeriod(range))),
  };
}
