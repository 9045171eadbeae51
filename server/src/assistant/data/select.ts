import type { MergedWorkout } from '@dawnline/core/load/merge-workouts';
import { addDays, datesIn, type DateRange, type LocalDate } from '@dawnline/core/time/days';
import intersection from 'lodash/intersection.js';
import { WEEKDAYS, evesOf, resolvePeriod, weekdayIndex } from '../period';
import {
  followsWorkouts,
  isDayAfter,
  isNightMetric,
  isWorkoutCondition,
  isWorkoutMetric,
  type Condition,
  type MetricPlan,
  type Plan,
} from '../plan';
import { testOf } from './conditions';
import {
  datesWith,
  datesWithout,
  habitSource,
  readDays,
  readHabit,
  sourceOf,
  workoutPoints,
  type Point,
  type Source,
} from './readings';
import { habitNamed, within, type UserData } from './user-data';

/** What a plan's filters leave of its period. */
interface Selection {
  range: DateRange;
  dates: LocalDate[];
  workouts: MergedWorkout[];
  /** What the filters read. */
  sources: Source[];
}

function isOfKind(date: LocalDate, kind: Plan['days'], workouts: MergedWorkout[]): boolean {
  switch (kind) {
    case null:
    case 'withoutHabit':
      return true;
    case 'weekdays':
      return weekdayIndex(date) < 5;
    case 'weekends':
      return weekdayIndex(date) >= 5;
    case 'workoutDays':
      return workouts.some((workout) => workout.date === date);
    case 'restDays':
      return workouts.every((workout) => workout.date !== date);
    case 'afterWorkouts':
      return isOfKind(addDays(date, -1), 'workoutDays', workouts);
    case 'afterRest':
      return isOfKind(addDays(date, -1), 'restDays', workouts);
    case 'lastWorkoutDay':
      return workouts.at(-1)?.date === date;
    default:
      return WEEKDAYS[weekdayIndex(date)] === kind;
  }
}

function taken<T>(rows: T[], take: Plan['take']): T[] {
  if (!take) return rows;
  return take.end === 'first' ? rows.slice(0, take.count) : rows.slice(-take.count);
}

interface DayFilter {
  dates: LocalDate[];
  sources: Source[];
}

function workoutsPicked(data: UserData, plan: Plan, range: DateRange): MergedWorkout[] {
  const tests = plan.conditions
    .filter(isWorkoutCondition)
    .map((condition) => ({ ...condition, ...testOf(data, condition, range) }));
  return within(data.workouts, range).filter(
    (workout) =>
      (plan.activity ?? workout.type) === workout.type &&
      tests.every(({ metric, passes }) => workoutPoints([workout], metric).some(passes)),
  );
}

function kindFilter(data: UserData, plan: Plan, range: DateRange): DayFilter {
  const trained = isDayAfter(plan.days) ? evesOf(range) : range;
  const workouts = workoutsPicked(data, plan, trained);
  return {
    dates: datesIn(range).filter((date) => isOfKind(date, plan.days, workouts)),
    sources: followsWorkouts(plan.days) ? [sourceOf(data, 'workouts', trained)] : [],
  };
}

function conditionFilter(data: UserData, condition: Condition, range: DateRange): DayFilter {
  const { points, passes, source, limitSources } = testOf(data, condition, range);
  const dates = points.filter(passes).map(({ date }) => date);
  return { dates, sources: [source, ...limitSources] };
}

/** A habit acts on the night that ends the next day. */
function habitFilter(data: UserData, plan: Plan, range: DateRange): DayFilter[] {
  const habit = habitNamed(data, plan.habit);
  if (!habit || plan.metric === 'habitAmount') return [];
  const [logged, lag] = isNightMetric(plan.metric) ? [evesOf(range), 1] : [range, 0];
  const dates = (plan.days === 'withoutHabit' ? datesWithout : datesWith)(data, habit, logged);
  return [
    { dates: dates.map((date) => addDays(date, lag)), sources: [habitSource(habit, logged)] },
  ];
}

export function select(data: UserData, plan: Plan): Selection {
  const range = resolvePeriod(plan.period, data.today);
  const ofKind = kindFilter(data, plan, range);
  const filters = [
    ...plan.conditions
      .filter((condition) => !isWorkoutCondition(condition))
      .map((condition) => conditionFilter(data, condition, range)),
    ...habitFilter(data, plan, range),
  ];
  const dates = intersection(ofKind.dates, ...filters.map((filter) => filter.dates));
  const kept = workoutsPicked(data, plan, range).filter(({ date }) => dates.includes(date));
  const sources = [...filters, ofKind].flatMap((filter) => filter.sources);
  return { range, dates, workouts: taken(kept, plan.take), sources };
}

export type Measured = Selection & { points: Point[] };

/** The plan's metric over its selection. The metric's own source comes first. */
export function measure(data: UserData, plan: MetricPlan, seriesRange?: DateRange): Measured {
  const selection = select(data, plan);
  const { range, dates, workouts, sources } = selection;
  if (isWorkoutMetric(plan.metric)) {
    const points = workoutPoints(workouts, plan.metric);
    return { ...selection, points, sources: [sourceOf(data, 'workouts', range), ...sources] };
  }
  const span = { from: dates[0] ?? range.from, to: dates.at(-1) ?? range.to };
  const habit = habitNamed(data, plan.habit);
  const read =
    plan.metric === 'habitAmount'
      ? habit && readHabit(data, habit, span)
      : readDays(data, plan.metric, span, seriesRange);
  if (!read) return { ...selection, points: [] };
  const points = read.points.filter(({ date }) => dates.includes(date));
  return { ...selection, points: taken(points, plan.take), sources: [read.source, ...sources] };
}
