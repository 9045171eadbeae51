import { dayNumber } from '@dawnline/core/time/days';
import intersection from 'lodash/intersection.js';
import sumBy from 'lodash/sumBy.js';
import {
  coefficientOfVariation,
  interquartileRange,
  linearRegression,
  max,
  mean,
  median,
  min,
  quantile,
  sampleStandardDeviation,
  sampleVariance,
  sum,
} from 'simple-statistics';
import { WEEKDAYS, perWeek } from '../period';
import { isOccasional, isWorkoutMetric, type MetricPlan, type Stat } from '../plan';
import { METRICS } from './metrics';
import { valuesOf } from './readings';
import { measure, type Measured } from './select';
import { historyStart, type UserData } from './user-data';

const AGGREGATES: Record<Exclude<Stat, 'slope'>, (values: number[]) => number | undefined> = {
  mean,
  median,
  min,
  max,
  sum,
  latest: (values) => values.at(-1),
  daily: mean,
  weekly: (values) => WEEKDAYS.length * mean(values),
  sd: sampleStandardDeviation,
  variance: sampleVariance,
  cv: (values) => (mean(values) > 0 ? 100 * coefficientOfVariation(values) : undefined),
  range: (values) => max(values) - min(values),
  iqr: interquartileRange,
  p5: (values) => quantile(values, 0.05),
  p10: (values) => quantile(values, 0.1),
  p25: (values) => quantile(values, 0.25),
  p75: (values) => quantile(values, 0.75),
  p90: (values) => quantile(values, 0.9),
  p95: (values) => quantile(values, 0.95),
};

const MULTI_VALUE_STATS: Stat[] = ['sd', 'variance', 'cv', 'range', 'iqr', 'slope'];

/** `plan.stat`, or by default `sum` for additive training and habit metrics, and else `mean`. */
export function resolveStat({ stat, metric }: MetricPlan): Stat {
  const isSummedByDefault = isOccasional(metric) || metric === 'load';
  return stat ?? (isSummedByDefault && METRICS[metric].adds ? 'sum' : 'mean');
}

/** The rate of a metric that is absent on some days. Meals count only days with food logged. */
function computeRate(data: UserData, plan: MetricPlan, measured: Measured): number | null {
  const total = computeStat(data, { ...plan, stat: 'sum' }, measured);
  if (!total) return total;
  const isWeekly = plan.stat === 'weekly';
  if (!plan.meal) return isWeekly ? perWeek(total, measured.range) : total / measured.dates.length;
  const loggedDates = intersection(
    measured.dates,
    data.meals.map(({ date }) => date),
  );
  return (total / loggedDates.length) * (isWeekly ? WEEKDAYS.length : 1);
}

/** Null without data. A sum over no workouts or naps is 0, unless the user has no records. */
export function computeStat(data: UserData, plan: MetricPlan, measured: Measured): number | null {
  const stat = resolveStat(plan);
  const { points, workouts } = measured;
  const isRate = stat === 'daily' || stat === 'weekly';
  if (isRate && (isOccasional(plan.metric) || plan.meal)) return computeRate(data, plan, measured);
  if (points.length === 0) {
    const hasNoEvents =
      plan.metric === 'naps'
        ? measure(data, { ...plan, metric: 'sleep' }).points.length > 0
        : isWorkoutMetric(plan.metric) && workouts.length === 0;
    return stat === 'sum' && hasNoEvents && historyStart(data) ? 0 : null;
  }
  if (points.length === 1 && MULTI_VALUE_STATS.includes(stat)) return null;
  if (stat === 'slope') {
    const { m: slope } = linearRegression(
      points.map(({ date, value }) => [dayNumber(date), value]),
    );
    return Number.isFinite(slope) ? slope : null;
  }
  if (stat === 'mean' && plan.metric === 'workoutPace') {
    const withDistance = workouts.filter(({ distanceKm }) => distanceKm);
    return sumBy(withDistance, 'durationMin') / sumBy(withDistance, 'distanceKm');
  }
  return AGGREGATES[stat](valuesOf(points)) ?? null;
}
