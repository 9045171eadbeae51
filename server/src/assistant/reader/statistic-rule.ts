import { METRICS } from '../data/metrics';
import { recent } from '../period';
import { isWorkoutMetric, type Metric, type MetricPlan, type Plan, type Stat } from '../plan';
import { takeMeasure } from './measure';
import { isOneDay, type Reading, type Rule } from './scope';
import { getSeriesInterval, isMeanWithinWeek } from './series';
import { takeStat } from './stat';
import { DISTANCE_SPORTS, isStageShare, takeActivity, takeSubject, typeOf } from './subject';
import type { Unread } from './tokens';

function inferStat({ unread, today }: Reading, plan: Plan, metric: Metric): Stat | undefined {
  const { adds } = METRICS[metric];
  if (metric === 'workoutMaxHr') return 'max';
  // "How far do I run?" could be each time, each week or in all.
  if (unread.has('cue', 'habitual')) return isWorkoutMetric(metric) && adds ? undefined : 'mean';
  if (isWorkoutMetric(metric) || metric === 'habitAmount') return adds ? 'sum' : 'mean';
  if (plan.meal && adds && isOneDay(plan.period, today)) return 'sum';
  const isFiltered = (plan.days ?? plan.habit ?? plan.take ?? plan.conditions[0]) !== undefined;
  if (isFiltered || isOneDay(plan.period, today)) return 'mean';
  if (!plan.period) return isStageShare(metric) ? 'mean' : 'latest';
  return adds && (unread.has('ask', 'amount', 'count') || metric === 'load' || metric === 'naps')
    ? 'sum'
    : 'mean';
}

/** One workout has a total, an average and a peak heart rate, but no low, median or spread. */
export function fitsOneWorkout(stat: Stat, metric: Metric): boolean {
  return stat === 'sum' || stat === 'mean' || (stat === 'max' && metric === 'workoutMaxHr');
}

/** "HRV and resting heart rate", "running and walking" */
function takeSecondSubject(unread: Unread, { metric, activity, take }: MetricPlan): Partial<Plan> {
  if (!unread.has('joint', 'and') || unread.has('stat', 'best', 'worst')) return {};
  if (isWorkoutMetric(metric))
    return activity && !take ? { otherActivity: typeOf(takeActivity(unread)) } : {};
  return METRICS[metric].unit === '%'
    ? {}
    : { otherMetric: takeSubject(unread, false)?.metric ?? null };
}

export const readStatistic: Rule = (reading) => {
  const { unread } = reading;
  const namesMeasure =
    unread.has('aspect') || unread.has('unit') || unread.has('stat', 'longest', 'shortest');
  const measure = takeMeasure(reading);
  if (!measure || getSeriesInterval(reading, measure)) return null;
  const plan: MetricPlan = {
    ...measure,
    ...takeSecondSubject(unread, measure),
    metric: measure.metric,
  };
  const { metric } = plan;
  const isClock = METRICS[metric].unit === 'clock';
  // In "average sleep and total protein", each metric has its own statistic.
  if (
    plan.otherMetric &&
    unread.has('stat', 'sum') &&
    unread.has('stat', 'mean', 'median', 'min', 'max')
  )
    return null;

  if (isMeanWithinWeek(unread, metric) && unread.took('stat', 'weekly')) plan.period ??= recent(7);
  const isPerDay = plan.meal !== null && METRICS[metric].adds && unread.has('stat', 'daily');
  let stat = takeStat(unread, metric);
  if (isPerDay) stat = stat === 'mean' ? 'daily' : undefined;
  const order = plan.take ? null : unread.takeOne('order');
  if (order === 'last' && !isWorkoutMetric(metric)) {
    // "Went to bed latest" could be the most recent or the furthest into the night.
    const isCurrentAverage = stat === 'mean' && plan.period !== null;
    if ((isClock && !plan.meal) || (stat !== null && !isCurrentAverage)) return null;
    stat ??= 'latest';
  } else if (order) {
    plan.take = { end: order, count: 1 };
  }
  const resolvedStat = stat === null ? inferStat(reading, plan, metric) : stat;
  if (!resolvedStat || (plan.take?.count === 1 && !fitsOneWorkout(resolvedStat, metric)))
    return null;
  if (resolvedStat === 'sum' && plan.otherMetric && !METRICS[plan.otherMetric].adds) return null;
  const isLoad = metric === 'load' || metric === 'loadRatio';
  if (isLoad && resolvedStat === 'latest') return { ...plan, kind: 'baseline', stat: null };
  plan.stat = resolvedStat;

  // "How much did I run?" may mean duration or distance.
  const isEitherMeasure = metric === 'workoutDuration' && !namesMeasure && !plan.otherActivity;
  if (isEitherMeasure && DISTANCE_SPORTS.includes(plan.activity))
    plan.otherMetric = 'workoutDistance';
  if (stat === 'min' || stat === 'max' || isClock || plan.take?.count === 1)
    unread.take('ask', 'when');
  // "How do I sleep after a run?" asks for the value under that filter.
  const isFiltered =
    plan.days !== null ||
    plan.conditions.length > 0 ||
    (plan.habit !== null && metric !== 'habitAmount');
  if (stat === 'sd' || isFiltered) unread.take('ask', 'how');
  if (isClock && stat === 'sd') unread.take('unit', 'min');
  if (!isClock || stat === 'sd') unread.take('ask', 'amount', 'count');
  return plan;
};
