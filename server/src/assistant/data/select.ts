import type { MergedWorkout } from '@dawnline/core/load/merge-workouts';
import { datesIn, type DateRange, type LocalDate } from '@dawnline/core/time/days';
import round from 'lodash/round.js';
import { WEEKDAYS, resolvePeriod, weekdayIndex } from '../period';
import {
  followsWorkouts,
  isWorkoutCondition,
  isWorkoutMetric,
  type Condition,
  type MetricPlan,
  type Plan,
} from '../plan';
import {
  readDays,
  readHabit,
  sourceOf,
  workoutPoints,
  type Point,
  type Readings,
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

function meets({ op, value: limit }: Condition): (point: Point) => boolean {
  return ({ value }) => {
    const difference = round(value - limit, 6);
    if (difference === 0) return op.includes('=');
    return op.startsWith(difference > 0 ? '>' : '<');
  };
}

export function readCondition(data: UserData, { metric }: Condition, range: DateRange): Readings {
  if (!isWorkoutMetric(metric)) return readDays(data, metric, range);
  const points = workoutPoints(within(data.workouts, range), metric);
  return { points, source: sourceOf(data, 'workouts', range) };
}

function isOfKind(date: LocalDate, kind: Plan['days'], workouts: MergedWorkout[]): boolean {
  switch (kind) {
    case null:
      return true;
    case 'weekdays':
      return weekdayIndex(date) < 5;
    case 'weekends':
      return weekdayIndex(date) >= 5;
    case 'workoutDays':
      return workouts.some((workout) => workout.date === date);
    case 'restDays':
      return workouts.every((workout) => workout.date !== date);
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

export function select(data: UserData, plan: Plan): Selection {
  const range = resolvePeriod(plan.period, data.today);
  const workouts = within(data.workouts, range).filter(
    (workout) =>
      (plan.activity ?? workout.type) === workout.type &&
      plan.conditions
        .filter(isWorkoutCondition)
        .every((condition) => workoutPoints([workout], condition.metric).some(meets(condition))),
  );
  const dayTests = plan.conditions
    .filter((condition) => !isWorkoutCondition(condition))
    .map((condition) => ({ ...readCondition(data, condition, range), passes: meets(condition) }));
  const habit = habitNamed(data, plan.habit);
  if (habit && plan.metric !== 'habitAmount') {
    dayTests.push({ ...readHabit(data, habit, range), passes: ({ value }) => value > 0 });
  }
  const dates = datesIn(range).filter(
    (date) =>
      isOfKind(date, plan.days, workouts) &&
      dayTests.every(({ points, passes }) => points.some((p) => p.date === date && passes(p))),
  );
  const sources = dayTests.map(({ source }) => source);
  if (followsWorkouts(plan.days)) sources.push(sourceOf(data, 'workouts', range));
  const kept = workouts.filter(({ date }) => dates.includes(date));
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
