import { METRICS } from '../data/metrics';
import { WEEKDAYS } from '../period';
import {
  followsWorkouts,
  isDayAfter,
  isOccasional,
  isWorkoutMetric,
  planOf,
  type Metric,
  type MetricPlan,
  type Plan,
  type Stat,
} from '../plan';
import { OPPOSITE_DAYS } from './day-kinds';
import { comparePeriods, type ComparisonCues } from './period-comparison';
import { isOneDay, periodOf, type Reading, type Rule } from './scope';
import { takeStat } from './stat';
import { takeActivity, takeMeal, takeSubject, typeOf } from './subject';
import { COMPARISON_CUES, CHANGE_CUES, type Unread } from './tokens';

function takeComparedMeasure({ unread, conditions }: Reading): MetricPlan | null {
  const activity = takeActivity(unread);
  if (activity === 'any' && unread.took('ask', 'times')) {
    return { ...planOf('compare', { stat: 'sum', conditions }), metric: 'workoutCount' };
  }
  const meal = takeMeal(unread);
  const subject = takeSubject(unread, activity !== null && !unread.has('days', 'restDays'));
  const habit = (subject ?? activity ?? meal) ? null : unread.takeOne('habit');
  const impliedMetrics: (Metric | null)[] = [
    activity && 'workoutDuration',
    meal && 'caloriesEaten',
    habit ? 'habitAmount' : null,
  ];
  const metric = subject?.metric ?? impliedMetrics.find(Boolean);
  const stat = metric && takeStat(unread, metric);
  if (!metric || stat === undefined) return null;
  const sport = typeOf(activity) ?? (metric === 'workoutPace' ? 'run' : null);
  const unit =
    unread.took('cue', 'relative') || unread.took('unit', '%')
      ? 'percent'
      : (subject?.unit ?? null);
  return { ...planOf('compare', { stat, habit, meal, unit, conditions, activity: sport }), metric };
}

/** "running vs cycling", "lunch or dinner", "deep sleep vs REM". Null if there is no second subject. */
function takeOtherSubject(
  unread: Unread,
  { metric, activity, meal }: MetricPlan,
): Partial<Plan> | null {
  if (activity && unread.has('activity')) return { otherActivity: typeOf(takeActivity(unread)) };
  if (meal && unread.has('meal')) return { otherMeal: takeMeal(unread) };
  const isComparable =
    METRICS[metric].adds && !isWorkoutMetric(metric) && !unread.has('joint', 'where');
  return isComparable && unread.has('metric') ? { otherMetric: unread.takeOne('metric') } : null;
}

function takeCues(unread: Unread): ComparisonCues {
  const namesReference = unread.has('cue', 'versus') || unread.has('op');
  const asksForValue = unread.has('ask', 'amount', 'count') || unread.has('joint', 'pause');
  const isTrend = unread.has('cue', 'trend');
  const isChange = unread.took('cue', ...CHANGE_CUES);
  const hasOp = unread.took('op', '>', '<');
  const isVersus = unread.took('cue', ...COMPARISON_CUES) || hasOp;
  if (isChange || isVersus) unread.take('ask', 'amount', 'count');
  const isOpenEnded = unread.took('ask', 'how', 'overview');
  return { isChange, isTrend, isVersus, isOpenEnded, namesReference, asksForValue };
}

/** Sets `days` and `otherDays` of `plan`: "weekends or weekdays", "after workouts". */
function compareDayKinds(
  unread: Unread,
  plan: MetricPlan,
  { isVersus }: ComparisonCues,
  defaultStat: Stat,
): Plan | null {
  const days = unread.takeOne('days') ?? 'workoutDays';
  const namedDays = unread.takeOne('days');
  if (followsWorkouts(days)) unread.take('joint', 'onDays');
  unread.take('cue', 'complement');
  unread.take('joint', 'or');
  if (!(isVersus || namedDays || isDayAfter(days))) return null;
  // A single weekday has no opposite, so every weekday is listed.
  if (!namedDays && WEEKDAYS.some((weekday) => weekday === days)) {
    return { ...plan, kind: 'listValues', groupBy: 'weekday' };
  }
  // In "after workouts vs rest days", "after" applies to both.
  const isOpposite = !namedDays || (isDayAfter(days) && followsWorkouts(namedDays));
  const otherDays = isOpposite ? OPPOSITE_DAYS.get(days) : namedDays;
  return otherDays ? { ...plan, stat: plan.stat ?? defaultStat, days, otherDays } : null;
}

/** "This week against last week", "weekends or weekdays", "How did my HRV change?" */
export const readComparison: Rule = (reading) => {
  const { unread, today } = reading;
  const namesWorkoutDays =
    unread.has('activity') && (unread.has('joint', 'onDays') || unread.has('cue', 'day'));
  const namesMeasure = unread.has('aspect') || unread.has('unit');
  const measure = takeComparedMeasure(reading);
  if (!measure) return null;
  const cues = takeCues(unread);
  const periods = [unread.takeOne('period'), unread.takeOne('period')] as const;
  if (periods[1] || !(cues.isVersus || cues.isChange))
    return comparePeriods(reading, measure, cues, periods);

  const plan = { ...measure, period: periodOf(periods[0]) };
  const otherSubject = cues.isChange ? null : takeOtherSubject(unread, plan);
  if (otherSubject) {
    unread.take('joint', 'or');
    const stat = plan.stat ?? (plan.meal && isOneDay(plan.period, today) ? 'sum' : null);
    return { ...plan, ...otherSubject, stat };
  }
  if (unread.has('days') || (namesWorkoutDays && !isWorkoutMetric(plan.metric))) {
    // The two kinds of day differ in number, so their totals are not comparable.
    const isRate = isOccasional(plan.metric) && METRICS[plan.metric].adds && !namesMeasure;
    return compareDayKinds(unread, plan, cues, isRate ? 'daily' : 'mean');
  }
  return comparePeriods(reading, measure, cues, periods);
};
