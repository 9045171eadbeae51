import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import { max, mean, min, sum } from 'simple-statistics';
import { METRICS, TARGETS } from '../data/metrics';
import { valuesOf, getWorkoutPoints } from '../data/readings';
import type { Measured } from '../data/select';
import type { UserData } from '../data/user-data';
import { isOccasional, isWorkoutMetric, type MetricPlan } from '../plan';
import { dateText } from '../wording/dates';
import { activityName } from '../wording/phrases';
import { formatValue } from '../wording/values';

/** "Longest run" may mean duration or distance, so the extreme by distance is stated too. */
function describeDistanceExtreme(
  data: UserData,
  plan: MetricPlan,
  { workouts }: Measured,
): string[] {
  const { metric, stat, activity } = plan;
  if (metric !== 'workoutDuration' || !activity || (stat !== 'max' && stat !== 'min')) return [];
  const distances = getWorkoutPoints(workouts, 'workoutDistance');
  const point = stat === 'max' ? maxBy(distances, 'value') : minBy(distances, 'value');
  if (!point?.value) return [];
  const distance = formatValue(data, { ...plan, metric: 'workoutDistance' }, point.value);
  return [`By distance, it was ${distance} on ${dateText(point.date)}.`];
}

/** Today's intake is incomplete, so it is often the lowest. */
function describeLowestCompleteDay(
  data: UserData,
  plan: MetricPlan,
  { points }: Measured,
): string[] {
  const lowest = minBy(
    points.filter(({ date }) => date < data.today),
    'value',
  );
  if (!lowest || minBy(points, 'value')?.date !== data.today) return [];
  return [
    `Before today, it was ${formatValue(data, plan, lowest.value)} on ${dateText(lowest.date)}.`,
  ];
}

/** Sentences that follow a statistic, with the figure under the question's other plausible reading. */
export function getSupportingFacts(data: UserData, plan: MetricPlan, measured: Measured): string[] {
  const { metric, stat } = plan;
  const values = valuesOf(measured.points);
  const formatMetricValue = (value: number): string =>
    formatValue(data, { ...plan, stat: null }, value);
  if (stat === 'range')
    return [
      `It ranged from ${formatMetricValue(min(values))} to ${formatMetricValue(max(values))}.`,
    ];
  if (isWorkoutMetric(metric) && measured.workouts.length === 0)
    return [`No matching ${activityName(plan.activity)} was recorded.`];
  if (isWorkoutMetric(metric)) return describeDistanceExtreme(data, plan, measured);
  if (plan.meal || values.length === 0) return [];
  if (stat === 'min' && metric in TARGETS) return describeLowestCompleteDay(data, plan, measured);
  if (!isOccasional(metric)) {
    const isTotal = stat === 'sum' && values.length > 1;
    return isTotal
      ? [`That is an average of ${formatMetricValue(mean(values))} a ${METRICS[metric].during}.`]
      : [];
  }
  if (values.length === measured.dates.length) return [];
  const emptyDaysText = `the days with no ${metric === 'naps' ? 'nap' : 'entry'}`;
  if (stat === 'daily')
    return [`Leaving out ${emptyDaysText}, the average is ${formatMetricValue(mean(values))}.`];
  const perDay = formatMetricValue(sum(values) / measured.dates.length);
  return stat === 'mean' ? [`Counting ${emptyDaysText} too, the average is ${perDay} a day.`] : [];
}
