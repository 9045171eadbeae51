import type { Settings } from '@dawnline/core/records/settings';
import upperFirst from 'lodash/upperFirst.js';
import { METRICS } from '../data/metrics';
import {
  followsWorkouts,
  hasHabitCondition,
  isLaggedCondition,
  isNightMetric,
  isWorkoutCondition,
  isWorkoutMetric,
  type Condition,
  type Plan,
} from '../plan';
import { counted, figuresFor } from './figures';
import { activityName, getMealName, quoted, subjectName } from './phrases';

const OP_NAMES: Record<Condition['op'], string> = {
  '>': 'above',
  '>=': 'of at least',
  '<': 'below',
  '<=': 'of at most',
  '=': 'of exactly',
};

const CLOCK_OP_NAMES: Record<Condition['op'], string> = {
  '>': 'later than',
  '>=': 'no earlier than',
  '<': 'earlier than',
  '<=': 'no later than',
  '=': 'of exactly',
};

function describeTake({ take, metric, activity, meal }: Plan): string[] {
  if (!take) return [];
  const recordName = meal ? getMealName(meal) : 'day';
  const noun = isWorkoutMetric(metric) ? activityName(activity) : recordName;
  return [`for your ${take.end} ${take.count === 1 ? noun : counted(take.count, noun)}`];
}

/** Omits "on days" for a `kind` whose sentence already contains "days". */
function getDayFilterPrefix({ kind }: Plan): string {
  return ['countDays', 'listDays', 'shareOfDays', 'streak', 'lastDay'].includes(kind)
    ? 'with'
    : 'on days with';
}

function describeDayFilter(plan: Plan): string[] {
  const { days } = plan;
  const workout = activityName(plan.activity);
  switch (days) {
    case null:
    case 'withoutHabit':
    case 'withoutMeal':
      return [];
    case 'weekdays':
    case 'weekends':
      return [`on ${days}`];
    case 'workoutDays':
      return [`${getDayFilterPrefix(plan)} a recorded ${workout}`];
    case 'restDays':
      return [`${getDayFilterPrefix(plan)} no ${workout}`];
    case 'afterWorkouts':
      return [`after days with a recorded ${workout}`];
    case 'afterRest':
      return [`after days with no ${workout}`];
    case 'afterLastWorkout':
      return [`after your last ${workout}`];
    case 'lastWorkoutDay':
      return [`on the day of your last ${workout}`];
    default:
      return [`on ${upperFirst(days)}s`];
  }
}

function describeHabitFilter(plan: Plan): string[] {
  const { habit, metric, days } = plan;
  if (!habit || metric === 'habitAmount' || hasHabitCondition(plan)) return [];
  const prefix = isNightMetric(metric) ? 'after days with' : getDayFilterPrefix(plan);
  return [`${prefix} ${days === 'withoutHabit' ? 'no ' : ''}${quoted(habit)} logged`];
}

function describeLimit(plan: Plan, { metric, op, value }: Condition, settings: Settings): string {
  const opName = (METRICS[metric].unit === 'clock' ? CLOCK_OP_NAMES : OP_NAMES)[op];
  const { plain } = figuresFor({ metric, unit: plan.unit }, settings);
  return `${opName} ${typeof value === 'number' ? plain(value) : `your ${value}`}`;
}

/** The second limit of a range does not name its metric again. */
function describeCondition(plan: Plan, condition: Condition, settings: Settings): string {
  const { metric, op, value, keeps } = condition;
  if (metric === 'naps' && op === '>' && value === 0) return `${getDayFilterPrefix(plan)} a nap`;
  const isPerRecord = isWorkoutCondition(condition) || keeps === 'meal';
  const isTotal = isWorkoutMetric(metric) && (keeps === 'dayTotal' || keeps === 'nextDay');
  const daySubject = isTotal
    ? `total ${subjectName({ metric, activity: plan.activity })}`
    : subjectName({ metric, habit: plan.habit });
  const dayPrefix = isLaggedCondition(plan, condition)
    ? 'after days with'
    : getDayFilterPrefix(plan);
  const prefix = isPerRecord ? 'with' : dayPrefix;
  const subject = isPerRecord ? METRICS[metric].name : daySubject;
  if (value === 'highest' || value === 'lowest') {
    const recordPrefix = isWorkoutMetric(plan.metric)
      ? `for the ${activityName(plan.activity)} with`
      : prefix;
    return `${isPerRecord ? recordPrefix : prefix.replace('days', 'the day')} the ${value} ${subject},`;
  }

  const limit = describeLimit(plan, condition, settings);
  const previous = plan.conditions[plan.conditions.indexOf(condition) - 1];
  if (previous?.metric === metric && previous.keeps === keeps) return limit.replace(/^of /, '');
  if (metric === 'habitAmount') return `${prefix} an ${subject} ${limit}`;
  const needsArticle =
    isPerRecord ||
    isTotal ||
    ['recovery', 'rhr', 'bedtime', 'wakeTime', 'workoutCount'].includes(metric);
  return `${prefix} ${needsArticle ? 'a ' : ''}${subject} ${limit}`;
}

function describeMealFilter({ kind, metric, meal, days }: Plan): string[] {
  if (!meal || metric || kind === 'countMeals') return [];
  return [`with ${days === 'withoutMeal' ? 'no' : 'a'} logged ${getMealName(meal)}`];
}

/** Describes every filter of `plan`, each with a leading space. Empty if it has none. */
export function describeFilters(plan: Plan, settings: Settings): string {
  const limits = plan.conditions.map((condition) => describeCondition(plan, condition, settings));
  const conditionsText = [...limits, ...describeHabitFilter(plan)].join(' and ');
  const describesWorkout = plan.conditions.slice(0, 1).some(isWorkoutCondition);
  const days = [...describeDayFilter(plan), ...describeMealFilter(plan), conditionsText]
    .filter(Boolean)
    .join(followsWorkouts(plan.days) && !describesWorkout ? ' and ' : ' ');
  return [...describeTake(plan), days]
    .filter(Boolean)
    .map((phrase) => ` ${phrase}`)
    .join('');
}
