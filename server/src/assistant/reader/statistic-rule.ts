import { METRICS, TARGETS } from '../data/metrics';
import { recent } from '../period';
import {
  followsWorkouts,
  isNightMetric,
  isWorkoutMetric,
  planOf,
  type Metric,
  type Plan,
  type Stat,
} from '../plan';
import { isOneDay, takeScope, type Reading, type Rule } from './scope';
import { takeStat } from './stat';
import { takeSubject } from './subject';
import type { Unread } from './tokens';

/** "My longest run", "my best night" */
function metricOfSuperlative(unread: Unread, isWorkout: boolean): Metric | null {
  if (isWorkout && unread.has('stat', 'hardest')) return 'workoutLoad';
  if (isWorkout) {
    const isLength = unread.has('stat', 'longest', 'shortest') || unread.has('ask', 'amount');
    return isLength ? 'workoutDuration' : null;
  }
  if (unread.has('cue', 'night') && unread.has('stat', 'best', 'worst', 'longest', 'shortest')) {
    return 'sleep';
  }
  return unread.has('habit') && (unread.has('ask', 'amount', 'count') || unread.has('stat'))
    ? 'habitAmount'
    : null;
}

function unspokenStat({ unread, today }: Reading, plan: Plan, metric: Metric): Stat | undefined {
  const { adds } = METRICS[metric];
  if (metric === 'workoutMaxHr') return 'max';
  // "How far do I run?" could be each time, each week or in all.
  if (unread.has('cue', 'habitual')) return isWorkoutMetric(metric) && adds ? undefined : 'mean';
  if (isWorkoutMetric(metric) || metric === 'habitAmount') return adds ? 'sum' : 'mean';
  const isFiltered = (plan.days ?? plan.habit ?? plan.take ?? plan.conditions[0]) !== undefined;
  if (isFiltered || isOneDay(plan.period, today)) return 'mean';
  if (!plan.period) return 'latest';
  return adds && (unread.has('ask', 'amount', 'count') || metric === 'load' || metric === 'naps')
    ? 'sum'
    : 'mean';
}

/** A day's metric beside a sport is asked of that sport's days: "my HRV on the day I last ran". */
function onWorkoutDays(unread: Unread, isLast: boolean): Plan['days'] {
  if (isLast) return unread.has('cue', 'day', 'night') ? 'lastWorkoutDay' : null;
  return unread.took('joint', 'onDays') ? 'workoutDays' : null;
}

/** "Weekly average sleep" is a night's, while a weekly average distance is a whole week's. */
function isWeeksAverage(unread: Unread, metric: Metric): boolean {
  const isDaily = isNightMetric(metric) || metric in TARGETS;
  return isDaily && unread.has('stat', 'mean');
}

/** One workout has a total, an average and a peak heart rate, but no low, median or spread. */
function fitsOneWorkout(stat: Stat, metric: Metric): boolean {
  return stat === 'sum' || stat === 'mean' || (stat === 'max' && metric === 'workoutMaxHr');
}

export const statistic: Rule = (reading) => {
  const { unread } = reading;
  const { isWorkout, ...scope } = takeScope(reading);
  const subject = takeSubject(unread, isWorkout && !followsWorkouts(scope.days));
  const metric = subject?.metric ?? metricOfSuperlative(unread, isWorkout);
  if (!metric || (scope.take && !isWorkoutMetric(metric))) return null;
  const plan = planOf('statistic', { ...scope, ...subject, metric });
  const isOnDays = unread.has('joint', 'onDays', 'where') || plan.days === 'withoutHabit';
  if (metric === 'habitAmount' || isOnDays) plan.habit = unread.takeOne('habit');
  if (followsWorkouts(plan.days) || (plan.habit && !isWorkout)) unread.take('joint', 'onDays');

  const isPair = !isWorkout && unread.has('joint', 'and') && !unread.has('stat', 'best', 'worst');
  if (isPair && METRICS[metric].unit !== '%')
    plan.otherMetric = takeSubject(unread, false)?.metric ?? null;

  if (isWeeksAverage(unread, metric) && unread.took('stat', 'weekly')) plan.period ??= recent(7);
  let stat = takeStat(unread, metric);
  const order = plan.take ? null : unread.takeOne('order');
  if (
    isWorkout &&
    !isWorkoutMetric(metric) &&
    !followsWorkouts(plan.days) &&
    !plan.conditions.some((c) => isWorkoutMetric(c.metric))
  ) {
    if (plan.days || plan.take || order === 'first') return null;
    plan.days = onWorkoutDays(unread, order === 'last');
    if (!plan.days) return null;
  } else if (order === 'last' && !isWorkoutMetric(metric)) {
    // "Went to bed latest" could be the most recent or the furthest into the night.
    if (stat !== null || METRICS[metric].unit === 'clock') return null;
    stat = 'latest';
  } else if (order) {
    plan.take = { end: order, count: 1 };
  }
  const meant = stat === null ? unspokenStat(reading, plan, metric) : stat;
  if (!meant || (plan.take?.count === 1 && !fitsOneWorkout(meant, metric))) return null;
  if (metric === 'load' && meant === 'latest') return { ...plan, kind: 'baseline', stat: null };
  plan.stat = meant;

  if (stat === 'min' || stat === 'max' || METRICS[metric].unit === 'clock')
    unread.take('ask', 'when');
  if (stat === 'sd') unread.take('ask', 'how');
  if (METRICS[metric].unit !== 'clock') unread.take('ask', 'amount', 'count');
  return plan;
};
