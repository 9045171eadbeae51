import type { Settings } from '@dawnline/core/records/settings';
import type { WorkoutType } from '@dawnline/core/records/workout';
import upperFirst from 'lodash/upperFirst.js';
import { METRICS } from '../data/metrics';
import { followsWorkouts, isNightMetric, isWorkoutCondition, isWorkoutMetric } from '../plan';
import type { Condition, MetricPlan, Plan, Stat } from '../plan';
import { counted, figuresFor } from './figures';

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

/** "HRV", "run distance" */
export function subjectName({
  metric,
  activity = null,
  habit = null,
}: Pick<MetricPlan, 'metric'> & Partial<Pick<Plan, 'activity' | 'habit'>>): string {
  const { name } = METRICS[metric];
  if (metric === 'habitAmount') return `${name} of ${quoted(habit ?? '')}`;
  return isWorkoutMetric(metric) ? `${activityName(activity)} ${name}` : name;
}

export const STAT_NAMES: Record<Stat, string> = {
  mean: 'average',
  median: 'median',
  min: 'lowest',
  max: 'highest',
  sum: 'total',
  sd: 'standard deviation of',
  latest: 'most recent',
  weekly: 'average weekly',
};

const OP_NAMES: Record<Condition['op'], string> = {
  '>': 'above',
  '>=': 'of at least',
  '<': 'below',
  '<=': 'of at most',
  '=': 'of exactly',
};

function takePhrase({ take, metric, activity }: Plan): string[] {
  if (!take) return [];
  const noun = isWorkoutMetric(metric) ? activityName(activity) : 'day';
  return [`for your ${take.end} ${take.count === 1 ? noun : counted(take.count, noun)}`];
}

/** A count of days has already said "days". */
function daysWith({ kind }: Plan): string {
  return ['countDays', 'shareOfDays', 'streak', 'lastDay'].includes(kind) ? 'with' : 'on days with';
}

function daysPhrase(plan: Plan): string[] {
  const { days } = plan;
  const workout = activityName(plan.activity);
  switch (days) {
    case null:
    case 'withoutHabit':
      return [];
    case 'weekdays':
    case 'weekends':
      return [`on ${days}`];
    case 'workoutDays':
      return [`${daysWith(plan)} a recorded ${workout}`];
    case 'restDays':
      return [`${daysWith(plan)} no ${workout}`];
    case 'afterWorkouts':
      return [`after days with a recorded ${workout}`];
    case 'afterRest':
      return [`after days with no ${workout}`];
    case 'lastWorkoutDay':
      return [`on the day of your last ${workout}`];
    default:
      return [`on ${upperFirst(days)}s`];
  }
}

function habitPhrase(plan: Plan): string[] {
  const { habit, metric, days } = plan;
  if (!habit || metric === 'habitAmount') return [];
  const when = isNightMetric(metric) ? 'after days with' : daysWith(plan);
  return [`${when} ${days === 'withoutHabit' ? 'no ' : ''}${quoted(habit)} logged`];
}

/** The second limit of a range does not name its metric again. */
function conditionPhrase(plan: Plan, condition: Condition, settings: Settings): string {
  const { metric, op, value, keeps } = condition;
  if (metric === 'naps' && op === '>' && value === 0) return `${daysWith(plan)} a nap`;
  const { plain } = figuresFor({ metric }, settings);
  const limit = `${OP_NAMES[op]} ${typeof value === 'number' ? plain(value) : `your ${value}`}`;
  const previous = plan.conditions[plan.conditions.indexOf(condition) - 1];
  if (previous?.metric === metric && previous.keeps === keeps) return limit.replace(/^of /, '');
  if (isWorkoutCondition(condition)) return `with a ${METRICS[metric].name} ${limit}`;
  const article = metric === 'recovery' || metric === 'rhr' ? 'a ' : '';
  return `${daysWith(plan)} ${article}${subjectName({ metric })} ${limit}`;
}

/** Every filter of the plan in words, each after a space, so that an answer says what it counted. */
export function filterPhrase(plan: Plan, settings: Settings): string {
  const limits = plan.conditions.map((condition) => conditionPhrase(plan, condition, settings));
  const tests = [...limits, ...habitPhrase(plan)].join(' and ');
  const days = [...daysPhrase(plan), tests]
    .filter(Boolean)
    .join(followsWorkouts(plan.days) ? ' and ' : ' ');
  return [...takePhrase(plan), days].map((phrase) => phrase && ` ${phrase}`).join('');
}
