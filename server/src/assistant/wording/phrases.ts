import type { WorkoutType } from '@dawnline/core/records/workout';
import { METRICS } from '../data/metrics';
import type { Point } from '../data/readings';
import { isWorkoutMetric, type MealFilter, type MetricPlan, type Plan, type Stat } from '../plan';

const ACTIVITY_NAMES: Partial<Record<WorkoutType, string>> = {
  run: 'run',
  walk: 'walk',
  hike: 'hike',
  ride: 'ride',
  swim: 'swim',
  indoorRide: 'indoor ride',
  row: 'rowing workout',
  paddle: 'paddling workout',
  hiit: 'interval workout',
  climb: 'climbing workout',
  racket: 'racket sport workout',
  team: 'team sport workout',
};

export function activityName(type: WorkoutType | null): string {
  return type ? (ACTIVITY_NAMES[type] ?? `${type} workout`) : 'workout';
}

/** The user's own words stand in quotes, where the checker treats them as one opaque name. */
export function quoted(name: string): string {
  return `“${name.replace(/[“”\s]+/g, ' ').trim()}”`;
}

/** "2 drinks". A unit that is more than one plain word is the user's own text, so it is quoted. */
export function inHabitUnit(figure: string | number, unit: string | null = null): string {
  if (!unit) return String(figure);
  if (!/^\p{L}+$/u.test(unit)) return `${figure} ${quoted(unit)}`;
  return `${figure} ${Number(figure) === 1 ? unit.replace(/(?<=ss)es$|(?<=\w\w[^s])s$/, '') : unit}`;
}

export function getMealName(meal: MealFilter): string {
  return meal === 'any' ? 'meal' : meal;
}

/** "HRV", "run distance", "lunch protein intake" */
export function subjectName({
  metric,
  activity = null,
  meal = null,
  habit = null,
}: Pick<MetricPlan, 'metric'> & Partial<Pick<Plan, 'activity' | 'meal' | 'habit'>>): string {
  const { name } = METRICS[metric];
  if (metric === 'habitAmount') return `${name} of ${quoted(habit ?? '')}`;
  if (meal) return `${getMealName(meal)} ${name}`;
  return isWorkoutMetric(metric) ? `${activityName(activity)} ${name}` : name;
}

/** " (ride)" or " (dinner)" for a single record whose type the plan leaves open, else empty. */
export function describeRecordType(plan: Plan, { activity, meal }: Point): string {
  if (activity && !plan.activity) return ` (${activityName(activity)})`;
  return meal && plan.meal === 'any' ? ` (${meal})` : '';
}

export const STAT_NAMES: Record<Stat, string> = {
  mean: 'average',
  median: 'median',
  min: 'lowest',
  max: 'highest',
  sum: 'total',
  latest: 'most recent',
  daily: 'average daily',
  weekly: 'average weekly',
  sd: 'standard deviation of',
  variance: 'variance of',
  cv: 'coefficient of variation of',
  range: 'range of',
  iqr: 'interquartile range of',
  slope: 'daily slope of',
  p5: 'fifth percentile of',
  p10: 'tenth percentile of',
  p25: 'lower quartile of',
  p75: 'upper quartile of',
  p90: 'ninetieth percentile of',
  p95: 'ninety-fifth percentile of',
};
