import { METRICS, TARGETS } from './data/metrics';
import {
  filledFields,
  followsWorkouts,
  hasHabitCondition,
  isDayMetric,
  isMealCondition,
  isMealMetric,
  isWorkoutCondition,
  isWorkoutMetric,
  type Condition,
  type Plan,
} from './plan';

const FILTERS = ['period', 'days', 'activity', 'conditions', 'habit'] as const;
const DAY_FILTERS = [...FILTERS, 'meal'] as const;
const FIELDS_USED: Partial<Record<Plan['kind'], (keyof Plan)[]>> = {
  statistic: [...DAY_FILTERS, 'metric', 'stat', 'take', 'otherMetric', 'otherActivity'],
  breakdown: ['period', 'metric', 'meal'],
  countDays: [...DAY_FILTERS, 'stat'],
  countWorkouts: [...FILTERS, 'stat'],
  countMeals: ['period', 'days', 'conditions', 'meal', 'stat'],
  countRecorded: ['period', 'metric'],
  countMissing: ['period', 'metric'],
  shareOfDays: [...DAY_FILTERS],
  shareOfWorkouts: ['period', 'days', 'activity', 'conditions'],
  shareOfTotal: ['period', 'metric', 'activity', 'meal'],
  streak: [...DAY_FILTERS, 'stat'],
  lastDay: [...DAY_FILTERS],
  listDays: [...DAY_FILTERS],
  listWorkouts: [...FILTERS, 'take'],
  listValues: [...DAY_FILTERS, 'metric', 'stat', 'take', 'groupBy', 'rank'],
  largestChange: ['period', 'metric', 'stat'],
  ratio: ['period', 'metric', 'otherMetric'],
  trend: ['period', 'activity', 'meal', 'metric', 'stat', 'habit'],
  compare: [
    ...DAY_FILTERS,
    'metric',
    'stat',
    'otherMetric',
    'otherPeriod',
    'otherDays',
    'otherActivity',
    'otherMeal',
  ],
  baseline: ['period', 'metric'],
  usual: ['metric'],
  habitEffect: ['metric', 'habit'],
  conditionEffect: ['period', 'metric', 'stat', 'activity', 'habit', 'conditions'],
  relation: ['period', 'activity', 'habit', 'metric', 'otherMetric'],
  explainRecovery: ['period'],
  explainMetric: ['period', 'metric'],
  define: ['metric'],
  overview: ['period', 'metric'],
};

function isValidCondition(condition: Condition): boolean {
  const { metric, value, keeps } = condition;
  if ((keeps === 'meal' || metric === 'mealTime') && !isMealCondition(condition)) return false;
  const isSummed = isWorkoutMetric(metric) && (keeps === 'dayTotal' || keeps === 'nextDay');
  if (isSummed && !METRICS[metric].adds) return false;
  if (typeof value === 'number' || value === 'highest' || value === 'lowest') return true;
  return keeps !== 'meal' && (value === 'target' ? metric in TARGETS : isDayMetric(metric));
}

function usesWorkoutFilters(plan: Plan): boolean {
  const { metric, otherMetric, activity, otherActivity, days, conditions } = plan;
  if (otherActivity) {
    return (
      activity !== null && activity !== otherActivity && isWorkoutMetric(metric) && !otherMetric
    );
  }
  const isOfWorkouts = isWorkoutMetric(metric) || plan.kind.endsWith('Workouts');
  if (isOfWorkouts && days === 'restDays') return false;
  const picksWorkouts = activity !== null || conditions.some(isWorkoutCondition);
  const readsWorkouts = metric ? [metric, otherMetric].some(isWorkoutMetric) : !plan.meal;
  return !picksWorkouts || readsWorkouts || followsWorkouts(days);
}

function usesMealFilters(plan: Plan): boolean {
  const { meal, otherMeal, groupBy, conditions } = plan;
  const metrics = [plan.metric, plan.otherMetric].filter((metric) => metric !== null);
  const isSkipped = [plan.days, plan.otherDays].includes('withoutMeal');
  if (meal && isSkipped) return metrics.length === 0 && plan.kind !== 'countMeals';
  if (meal) return metrics.every(isMealMetric);
  const needsMeal = metrics.includes('mealTime') || conditions.some(isMealCondition);
  return !(needsMeal || isSkipped || groupBy === 'meal' || otherMeal);
}

function usesHabitFilters(plan: Plan): boolean {
  const isWithout = plan.days === 'withoutHabit';
  if (hasHabitCondition(plan)) return plan.habit !== null && !isWithout;
  return !isWithout || plan.habit !== null;
}

function isValidList({ metric, stat, meal, groupBy, rank }: Plan): boolean {
  if (rank && rank.from > rank.to) return false;
  if (!metric) return groupBy !== null && !stat && !meal;
  if (!groupBy) return !stat;
  if (groupBy === 'sport' && !isWorkoutMetric(metric)) return false;
  return stat === 'sum' ? METRICS[metric].adds : [null, 'mean', 'median'].includes(stat);
}

function isValidForKind(plan: Plan): boolean {
  const { kind, metric, otherMetric, stat } = plan;
  if (plan.unit === 'percent' && kind !== 'compare' && kind !== 'trend') return false;
  // Naps have no value on most days, so they have no baseline and no correlation.
  const isTally = ['statistic', 'compare', 'trend', 'listValues'].includes(kind);
  if ([metric, otherMetric].includes('naps') && !isTally) return false;
  switch (kind) {
    case 'countDays':
      return [null, 'weekly'].includes(stat);
    case 'countWorkouts':
    case 'countMeals':
      return [null, 'daily', 'weekly'].includes(stat);
    case 'listValues':
      return isValidList(plan);
    case 'countRecorded':
    case 'countMissing':
      return isDayMetric(metric);
    case 'largestChange':
      return isDayMetric(metric) && [null, 'min', 'max'].includes(stat);
    case 'compare':
    case 'ratio':
      return !metric || !otherMetric || METRICS[metric].unit === METRICS[otherMetric].unit;
    default:
      return true;
  }
}

function usesAllFields(plan: Plan): boolean {
  const used = FIELDS_USED[plan.kind];
  return !used || filledFields(plan).every((field) => ['kind', 'unit', ...used].includes(field));
}

/** False if executing `plan` would ignore one of its fields, and so answer another question. */
export function isCoherent(plan: Plan): boolean {
  const checks = [
    usesAllFields,
    usesWorkoutFilters,
    usesMealFilters,
    usesHabitFilters,
    isValidForKind,
  ];
  return plan.conditions.every(isValidCondition) && checks.every((check) => check(plan));
}
