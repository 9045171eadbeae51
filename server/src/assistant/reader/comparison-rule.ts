import type { LocalDate } from '@dawnline/core/time/days';
import isEqual from 'lodash/isEqual.js';
import { METRICS } from '../data/metrics';
import { onlyDay } from '../data/user-data';
import {
  WEEKDAYS,
  dayCount,
  isAnswerable,
  rangeBefore,
  recent,
  resolvePeriod,
  type Period,
} from '../period';
import {
  followsWorkouts,
  isDayAfter,
  isOccasional,
  isWorkoutMetric,
  planOf,
  type Metric,
  type MetricPlan,
  type Plan,
} from '../plan';
import { OPPOSITE_DAYS } from './day-kinds';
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
  const implied: (Metric | null)[] = [
    activity && 'workoutDuration',
    meal && 'caloriesEaten',
    habit ? 'habitAmount' : null,
  ];
  const metric = subject?.metric ?? implied.find(Boolean);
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

/** A change is stated from the earlier period to the later one, so the later comes first. */
function orderPeriods(
  periods: (Period | null)[],
  isChange: boolean,
  today: LocalDate,
): Partial<Plan> | null {
  const [first, second] = periods.map((period) => resolvePeriod(period, today));
  if (!first || !second || isEqual(first, second)) return null;
  const [period, otherPeriod] = isChange && first.to < second.to ? periods.toReversed() : periods;
  return { period, otherPeriod };
}

/** "This week against last week", "weekends or weekdays", "How did my HRV change?" */
export const comparison: Rule = (reading) => {
  const { unread, today } = reading;
  const namesWorkout = unread.has('activity');
  const namesMeasure = unread.has('aspect') || unread.has('unit');
  const plan = takeComparedMeasure(reading);
  if (!plan) return null;
  const namesReference = unread.has('cue', 'versus') || unread.has('op');
  const isChange = unread.took('cue', ...CHANGE_CUES);
  const isVersus = [unread.took('cue', ...COMPARISON_CUES), unread.took('op', '>', '<')].includes(
    true,
  );
  const isOpen = unread.took('ask', 'how', 'overview');
  const asksForValue = unread.has('ask', 'amount', 'count') || unread.has('joint', 'pause');
  if (isChange || isVersus) unread.take('ask', 'amount', 'count');
  const [first, second] = [unread.takeOne('period'), unread.takeOne('period')];
  const otherSubject = isVersus && !second ? takeOtherSubject(unread, plan) : null;
  if (second ?? otherSubject ?? unread.has('days')) unread.take('joint', 'or');

  if (otherSubject) {
    const period = periodOf(first);
    const stat = plan.stat ?? (plan.meal && isOneDay(period, today) ? 'sum' : null);
    return isChange ? null : { ...plan, ...otherSubject, period, stat };
  }
  const isOfTraining =
    namesWorkout &&
    !isWorkoutMetric(plan.metric) &&
    (unread.has('joint', 'onDays') || unread.has('cue', 'day'));
  if ((isVersus || isChange) && (unread.has('days') || isOfTraining) && !second) {
    const days = unread.takeOne('days') ?? 'workoutDays';
    if (followsWorkouts(days)) unread.take('joint', 'onDays');
    unread.take('cue', 'complement');
    // A single weekday has no opposite, so every weekday is listed.
    if (isVersus && !unread.has('days') && WEEKDAYS.some((weekday) => weekday === days)) {
      return { ...plan, kind: 'listValues', groupBy: 'weekday', period: periodOf(first) };
    }
    const namedDays = unread.takeOne('days');
    // In "after workouts vs rest days", "after" applies to both.
    const otherDays =
      isDayAfter(days) && followsWorkouts(namedDays)
        ? OPPOSITE_DAYS.get(days)
        : (namedDays ?? OPPOSITE_DAYS.get(days));
    const isContrast = isVersus || namedDays !== null || isDayAfter(days);
    // The two kinds of day differ in number, so their totals are not comparable.
    const isRate = isOccasional(plan.metric) && METRICS[plan.metric].adds && !namesMeasure;
    const stat = plan.stat ?? (isRate ? 'daily' : 'mean');
    return otherDays && isContrast
      ? { ...plan, stat, days, otherDays, period: periodOf(first) }
      : null;
  }
  if (second) {
    const periods = orderPeriods(
      [periodOf(first, true), periodOf(second, true)],
      isChange || plan.unit === 'percent',
      today,
    );
    return periods && (isVersus || isChange) ? { ...plan, ...periods } : null;
  }
  if ((isVersus || isChange) && unread.has('before')) {
    const period = periodOf(first) ?? recent(unread.has('before', 'day') ? 1 : 7);
    const days = dayCount(resolvePeriod(period, today));
    unread.take(
      'before',
      'same',
      ...(days === 1 ? (['day'] as const) : []),
      ...(days === 7 ? (['week'] as const) : []),
    );
    return { ...plan, period };
  }
  if (first && 'ends' in first && (isVersus || isChange)) {
    const periods = orderPeriods([onlyDay(first.ends.from), onlyDay(first.ends.to)], true, today);
    return periods && { ...plan, ...periods };
  }
  const period = periodOf(first, namesReference);
  // "Higher than yesterday" sets the present against it.
  if (namesReference && period && resolvePeriod(period, today).to < today) {
    return { ...plan, period: recent(dayCount(resolvePeriod(period, today))), otherPeriod: period };
  }
  // "The biggest drop" is not a trend of the highest values.
  if (plan.stat === 'min' || plan.stat === 'max') return null;
  // A comparative with no second side, in a request for a value, was misread: "all up, how many…".
  if (isVersus && !isChange && asksForValue) return null;
  if (isVersus || isChange) return { ...plan, kind: 'trend', period };
  if (!isOpen || plan.habit || plan.unit === 'percent') return null;
  const isComparable = isAnswerable(rangeBefore(resolvePeriod(period, today)), today);
  return { ...plan, kind: isComparable ? 'trend' : 'statistic', period };
};
