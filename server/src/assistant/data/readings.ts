import type { MergedWorkout } from '@dawnline/core/load/merge-workouts';
import { exposureOf } from '@dawnline/core/patterns/exposure';
import type { Chip } from '@dawnline/core/records/assistant';
import type { Draft } from '@dawnline/core/records/fields';
import type { Habit } from '@dawnline/core/records/habit';
import type { WorkoutType } from '@dawnline/core/records/workout';
import type { Origin } from '@dawnline/core/sources/providers';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import { leadingSeries, readingOf } from '@dawnline/core/summaries/one-series';
import type { DateRange, LocalDate } from '@dawnline/core/time/days';
import { minuteOfDayAt } from '@dawnline/core/time/zones';
import type { Series } from '@dawnline/core/vitals/series';
import sortBy from 'lodash/sortBy.js';
import type { DayMetric, MealMetric, WorkoutMetric } from '../plan';
import { DAY_MIN, DAY_VALUES, clockOrigin } from './day-values';
import type { MealTotals } from './meals';
import { METRICS } from './metrics';
import { originsOf } from './origins';
import { historyStart, within, type UserData } from './user-data';

export interface Point {
  date: LocalDate;
  value: number;
  /** Set when the point is one workout. */
  activity?: WorkoutType;
  /** Set when the point is one meal. */
  meal?: MealTotals['mealType'];
}

/** Rows that were read, and who made them. */
export interface Source extends Chip {
  origins: Origin[];
  /** For HRV and resting heart rate, the one series used. */
  series?: Series;
}

export interface Readings {
  /** Oldest first. A missing value has no point. */
  points: Point[];
  source: Source;
}

export function valuesOf(points: readonly Point[]): number[] {
  return points.map(({ value }) => value);
}

function pointsOf<Row extends { date: LocalDate }>(
  rows: readonly Row[],
  read: (row: Row) => number | null | undefined,
): Point[] {
  return rows
    .map((row) => ({ date: row.date, value: read(row) ?? NaN }))
    .filter(({ value }) => Number.isFinite(value));
}

/** A derived metric has no screen of its own, so its chip opens the metric it is derived from. */
function getChipMetric(metric: DayMetric | 'workouts'): Chip['metric'] {
  if (metric === 'workoutCount') return 'workouts';
  if (metric === 'timeInBed') return 'sleep';
  return metric === 'loadRatio' ? 'load' : metric;
}

export function sourceOf(data: UserData, metric: DayMetric | 'workouts', range: DateRange): Source {
  return {
    metric: getChipMetric(metric),
    habit: null,
    ...range,
    origins: originsOf(data, metric, range),
  };
}

export function habitSource({ id, name }: Draft<Habit>, range: DateRange): Source {
  return { metric: 'habit', habit: { id, name }, ...range, origins: [] };
}

/** A load of 0 before the user's first record is no measurement. */
function measuredDays(data: UserData, metric: DayMetric): DailySummary[] {
  if (!['load', 'acuteLoad', 'chronicLoad', 'workoutCount'].includes(metric)) return data.summaries;
  const from = historyStart(data);
  return from ? within(data.summaries, { from, to: data.today }) : [];
}

/** `seriesRange` picks the series, so that two periods being compared use the same one. */
export function readDays(
  data: UserData,
  metric: DayMetric,
  range: DateRange,
  seriesRange = range,
): Readings {
  const source = sourceOf(data, metric, range);
  if (metric === 'hrv' || metric === 'rhr') {
    const series = leadingSeries(within(data.summaries, seriesRange), metric);
    if (!series) return { points: [], source };
    const points = pointsOf(within(data.summaries, range), (day) => readingOf(day, series)?.value);
    return { points, source: { ...source, origins: [series], series } };
  }
  const all = pointsOf(measuredDays(data, metric), DAY_VALUES[metric]);
  const origin = METRICS[metric].unit === 'clock' ? clockOrigin(valuesOf(all)) : 0;
  const points = within(all, range).map(({ date, value }) => ({
    date,
    value: value < origin ? value + DAY_MIN : value,
  }));
  return { points, source };
}

const WORKOUT_VALUES: Record<WorkoutMetric, (workout: MergedWorkout) => number | null> = {
  workoutDuration: ({ durationMin }) => durationMin,
  workoutDistance: ({ distanceKm }) => distanceKm,
  workoutCalories: ({ kcal }) => kcal,
  workoutAvgHr: ({ avgHr }) => avgHr,
  workoutMaxHr: ({ maxHr }) => maxHr,
  workoutLoad: ({ load }) => load,
  workoutPace: ({ durationMin, distanceKm }) => (distanceKm ? durationMin / distanceKm : null),
  workoutStart: ({ start, offsetMin }) => minuteOfDayAt(start, offsetMin),
};

export function getWorkoutPoints(
  workouts: readonly MergedWorkout[],
  metric: WorkoutMetric,
): Point[] {
  return workouts.flatMap((workout) => {
    const points = pointsOf([workout], WORKOUT_VALUES[metric]);
    return points.map((point) => ({ ...point, activity: workout.type }));
  });
}

export function getMealPoints(meals: readonly MealTotals[], metric: MealMetric): Point[] {
  return meals.map((meal) => ({ date: meal.date, value: meal[metric], meal: meal.mealType }));
}

/** A ticked yes/no habit counts 1. */
export function readHabit(data: UserData, habit: Draft<Habit>, range: DateRange): Readings {
  const entries = within(data.habitEntries, range).filter(({ habitId }) => habitId === habit.id);
  const points = pointsOf(sortBy(entries, 'date'), ({ amount, done }) => amount ?? Number(done));
  return { points, source: habitSource(habit, range) };
}

export function datesWith(data: UserData, habit: Draft<Habit>, range: DateRange): LocalDate[] {
  return readHabit(data, habit, range).points.flatMap(({ date, value }) => (value > 0 ? date : []));
}

/** As for patterns, a day says nothing if it is before the first entry or has nothing logged. */
export function datesWithout(data: UserData, habit: Draft<Habit>, range: DateRange): LocalDate[] {
  const logged = [...data.habitEntries, ...data.summaries.filter(({ kcalIn }) => kcalIn !== null)];
  const { byDate } = exposureOf(
    'boolean',
    data.habitEntries.filter(({ habitId }) => habitId === habit.id),
    within(logged, range).map(({ date }) => date),
  );
  return [...byDate].flatMap(([date, isWith]) => (isWith ? [] : date));
}
