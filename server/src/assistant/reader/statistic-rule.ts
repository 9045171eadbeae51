import { METRICS } from '../data/metrics';
import { isWorkoutMetric, planOf, type Metric, type Plan, type Stat } from '../plan';
import { isOneDay, takeScope, type Reading, type Rule } from './scope';
import { takeSubject } from './subject';
import type { Meanings, Unread } from './tokens';

const BEST: Partial<Record<Metric, 'min' | 'max'>> = {
  hrv: 'max',
  rhr: 'min',
  recovery: 'max',
  sleep: 'max',
  deep: 'max',
  rem: 'max',
  deepShare: 'max',
  remShare: 'max',
  awake: 'min',
  awakeShare: 'min',
  efficiency: 'max',
  workoutDistance: 'max',
};

/** Undefined where the word means nothing for this metric, as with a "best" fat intake. */
function statMeant(word: Meanings['stat'], metric: Metric): Stat | undefined {
  switch (word) {
    case 'best':
      return BEST[metric];
    case 'worst':
      return BEST[metric] && (BEST[metric] === 'max' ? 'min' : 'max');
    case 'longest':
    case 'shortest':
      if (!['min', 'km'].includes(METRICS[metric].unit)) return undefined;
      return word === 'longest' ? 'max' : 'min';
    case 'hardest':
      return metric === 'workoutLoad' ? 'max' : undefined;
    case 'daily':
      return isWorkoutMetric(metric) ? undefined : 'mean';
    default:
      return word;
  }
}

/** Null if none is named, undefined if those named do not agree on one. */
export function takeStat(unread: Unread, metric: Metric): Stat | null | undefined {
  const words = unread.take('stat');
  // In "highest total sleep" and "lowest daily protein", the second word is part of the metric.
  const isPartOfName = (word: Meanings['stat'], index: number): boolean =>
    !isWorkoutMetric(metric) &&
    words.length > 1 &&
    (word === 'daily' || (word === 'sum' && index > 0));
  const stats = words.filter((word, index) => !isPartOfName(word, index));
  const meant = new Set(stats.map((word) => statMeant(word, metric)));
  if (words.length === 0) return null;
  return meant.size === 1 ? [...meant][0] : undefined;
}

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
  const isFiltered = (plan.days ?? plan.take ?? plan.conditions[0]) !== undefined;
  if (isFiltered || isOneDay(plan.period, today)) return 'mean';
  if (!plan.period) return 'latest';
  return adds && (unread.has('ask', 'amount', 'count') || metric === 'load') ? 'sum' : 'mean';
}

/** A day's metric beside a sport is asked of that sport's days: "my HRV on the day I last ran". */
function onWorkoutDays(unread: Unread, isLast: boolean): Plan['days'] {
  if (isLast) return unread.has('cue', 'day', 'night') ? 'lastWorkoutDay' : null;
  return unread.took('joint', 'onDays') ? 'workoutDays' : null;
}

export const statistic: Rule = (reading) => {
  const { unread } = reading;
  const { isWorkout, ...scope } = takeScope(reading);
  const subject = takeSubject(unread, isWorkout);
  const metric = subject?.metric ?? metricOfSuperlative(unread, isWorkout);
  if (!metric || (scope.take && !isWorkoutMetric(metric))) return null;
  const plan = planOf('statistic', { ...scope, ...subject, metric });
  if (metric === 'habitAmount') plan.habit = unread.takeOne('habit');

  const isPair = !isWorkout && unread.has('joint', 'and') && !unread.has('stat', 'best', 'worst');
  if (isPair && METRICS[metric].unit !== '%')
    plan.otherMetric = takeSubject(unread, false)?.metric ?? null;

  let stat = takeStat(unread, metric);
  const order = plan.take ? null : unread.takeOne('order');
  if (
    isWorkout &&
    !isWorkoutMetric(metric) &&
    !plan.conditions.some((c) => isWorkoutMetric(c.metric))
  ) {
    if (plan.days || plan.take || order === 'first') return null;
    plan.days = onWorkoutDays(unread, order === 'last');
    if (!plan.days) return null;
  } else if (order === 'last' && !isWorkoutMetric(metric)) {
    // "Latest bedtime" could be the most recent or the furthest into the night.
    if (stat !== null || METRICS[metric].unit === 'clock') return null;
    stat = 'latest';
  } else if (order) {
    plan.take = { end: order, count: 1 };
  }
  const meant = stat === null ? unspokenStat(reading, plan, metric) : stat;
  if (!meant) return null;
  if (metric === 'load' && meant === 'latest') return { ...plan, kind: 'baseline', stat: null };
  plan.stat = meant;

  if (stat === 'min' || stat === 'max' || METRICS[metric].unit === 'clock')
    unread.take('ask', 'when');
  if (stat === 'sd') unread.take('ask', 'how');
  if (METRICS[metric].unit !== 'clock') unread.take('ask', 'amount', 'count');
  return plan;
};
