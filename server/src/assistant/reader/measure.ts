import {
  followsWorkouts,
  hasHabitCondition,
  isNightMetric,
  isWorkoutCondition,
  isWorkoutMetric,
  planOf,
  type Metric,
  type MetricPlan,
  type Plan,
} from '../plan';
import { takeScope, type Reading } from './scope';
import { takeSubject } from './subject';
import { inferRankedMetric } from './superlatives';
import { SUPERLATIVES, type Unread } from './tokens';

/** "What time was my run?", "When do I eat dinner?" */
function takeTimeOfDay(unread: Unread, isWorkout: boolean, meal: Plan['meal']): Metric | null {
  if (unread.has('metric') || unread.has('unit') || unread.has('cue', 'day')) return null;
  const isEarliest = unread.has('stat', 'earliest') && !unread.has('aspect');
  if (unread.has('stat', ...SUPERLATIVES) && !isEarliest) return null;
  const asksWhen = unread.has('ask', 'when');
  if (meal) return unread.took('aspect', 'time') || asksWhen || isEarliest ? 'mealTime' : null;
  return isWorkout && asksWhen && unread.took('aspect', 'time') ? 'workoutStart' : null;
}

function inferMetric(unread: Unread, isWorkout: boolean, meal: Plan['meal']): Metric | null {
  const asksAmount = unread.has('ask', 'amount');
  if (meal) return asksAmount || unread.has('stat') || unread.has('group') ? 'caloriesEaten' : null;
  const rankedMetric = inferRankedMetric(unread, isWorkout);
  if (rankedMetric) return rankedMetric;
  if (isWorkout)
    return asksAmount || unread.has('stat', 'sum', 'weekly') ? 'workoutDuration' : null;
  const asksQuantity =
    asksAmount || unread.has('ask', 'count') || unread.has('stat') || unread.has('group');
  return unread.has('habit') && asksQuantity ? 'habitAmount' : null;
}

/** A habit is the subject, or a filter when the wording ties it to days or nights. */
function takeHabit(unread: Unread, plan: MetricPlan): string | null {
  if (!unread.has('habit')) return null;
  const isAfter = isNightMetric(plan.metric) && unread.took('cue', 'after');
  const namesDays = unread.has('joint', 'onDays', 'where') || unread.has('cue', 'day', 'night');
  const isFilter = isAfter || namesDays || plan.days === 'withoutHabit' || hasHabitCondition(plan);
  return isFilter || plan.metric === 'habitAmount' ? unread.takeOne('habit') : null;
}

/** A sport filters a day metric to its workout days: "my HRV on the day I last ran". */
function takeWorkoutDays(unread: Unread, { days, take, conditions }: Plan): Plan['days'] {
  if (days || take) return null;
  if (unread.has('cue', 'day', 'night') && unread.took('order', 'last')) return 'lastWorkoutDay';
  const namesDays = unread.took('joint', 'onDays') || unread.has('cue', 'day');
  return namesDays || conditions.some(isWorkoutCondition) ? 'workoutDays' : null;
}

/** Takes one metric and every filter on it. `fallback` is the metric of a question that names none. */
export function takeMeasure(reading: Reading, fallback: Metric | null = null): MetricPlan | null {
  const { unread } = reading;
  const { isWorkout, ...scope } = takeScope(reading);
  const testsDayTotal = scope.conditions.some(
    ({ metric, keeps }) => isWorkoutMetric(metric) && (keeps === 'dayTotal' || keeps === 'nextDay'),
  );
  const hasWorkoutSubject = isWorkout && !followsWorkouts(scope.days) && !testsDayTotal;
  const timeOfDay = takeTimeOfDay(unread, hasWorkoutSubject, scope.meal);
  const subject = timeOfDay ? null : takeSubject(unread, hasWorkoutSubject);
  const metric =
    timeOfDay ?? subject?.metric ?? inferMetric(unread, hasWorkoutSubject, scope.meal) ?? fallback;
  if (!metric || (scope.take && !isWorkoutMetric(metric) && !scope.meal)) return null;

  const plan: MetricPlan = { ...planOf('statistic', { ...scope, ...subject }), metric };
  if (metric === 'workoutPace') plan.activity ??= 'run';
  plan.habit = takeHabit(unread, plan);
  if (followsWorkouts(plan.days) || (plan.habit && isWorkout === isWorkoutMetric(metric)))
    unread.take('joint', 'onDays');
  const filtersDays = plan.conditions.some(
    (condition) => isWorkoutMetric(condition.metric) && !isWorkoutCondition(condition),
  );
  if (!hasWorkoutSubject || isWorkoutMetric(metric) || filtersDays) return plan;
  const days = takeWorkoutDays(unread, plan);
  return days && { ...plan, days };
}
