import type { MergedWorkout } from '@dawnline/core/load/merge-workouts';
import { addDays, datesIn, type DateRange, type LocalDate } from '@dawnline/core/time/days';
import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';
import { WEEKDAYS, evesOf, resolvePeriod, weekdayIndex } from '../period';
import {
  followsWorkouts,
  hasHabitCondition,
  isDayAfter,
  isDayMetric,
  isLaggedCondition,
  isMealCondition,
  isMealMetric,
  isNightMetric,
  isWorkoutCondition,
  isWorkoutMetric,
  type Condition,
  type MetricPlan,
  type Plan,
} from '../plan';
import { buildConditionTest } from './conditions';
import { filterMeals, type MealTotals } from './meals';
import {
  datesWith,
  datesWithout,
  getMealPoints,
  habitSource,
  readDays,
  readHabit,
  sourceOf,
  getWorkoutPoints,
  type Point,
  type Source,
} from './readings';
import { habitNamed, within, type UserData } from './user-data';

/** What a plan's filters leave of its period. */
interface Selection {
  range: DateRange;
  dates: LocalDate[];
  workouts: MergedWorkout[];
  meals: MealTotals[];
  /** What the filters read. */
  sources: Source[];
}

function isOfKind(date: LocalDate, kind: Plan['days'], workouts: MergedWorkout[]): boolean {
  switch (kind) {
    case null:
    case 'withoutHabit':
    case 'withoutMeal':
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
    case 'afterLastWorkout':
      return isOfKind(addDays(date, -1), 'lastWorkoutDay', workouts);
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
    .map((condition) => ({ ...condition, ...buildConditionTest(data, plan, condition, range) }));
  return within(data.workouts, range).filter(
    (workout) =>
      (plan.activity ?? workout.type) === workout.type &&
      tests.every(({ metric, meetsCondition }) =>
        getWorkoutPoints([workout], metric).some(meetsCondition),
      ),
  );
}

function kindFilter(data: UserData, plan: Plan, range: DateRange): DayFilter {
  const laggedRange = isDayAfter(plan.days) ? evesOf(range) : range;
  // The last workout may be on the period's last date, and then has no night after it yet.
  const workoutRange =
    plan.days === 'afterLastWorkout' ? { ...laggedRange, to: range.to } : laggedRange;
  const workouts = workoutsPicked(data, plan, workoutRange);
  return {
    dates: datesIn(range).filter((date) => isOfKind(date, plan.days, workouts)),
    sources: followsWorkouts(plan.days) ? [sourceOf(data, 'workouts', workoutRange)] : [],
  };
}

function buildConditionFilter(
  data: UserData,
  plan: Plan,
  condition: Condition,
  range: DateRange,
): DayFilter {
  const isLagged = isLaggedCondition(plan, condition);
  const { points, meetsCondition, source, limitSources } = buildConditionTest(
    data,
    plan,
    condition,
    isLagged ? evesOf(range) : range,
  );
  const dates = points.filter(meetsCondition).map(({ date }) => addDays(date, isLagged ? 1 : 0));
  return { dates, sources: [source, ...limitSources] };
}

function selectMeals(data: UserData, plan: Plan, range: DateRange): MealTotals[] {
  const tests = plan.conditions
    .filter(isMealCondition)
    .map((condition) => ({ ...condition, ...buildConditionTest(data, plan, condition, range) }));
  return filterMeals(within(data.meals, range), plan.meal).filter((meal) =>
    tests.every(({ metric, meetsCondition }) => getMealPoints([meal], metric).some(meetsCondition)),
  );
}

/** A meal type counts as skipped only on a completed day that has another meal logged. */
function buildMealFilters(data: UserData, plan: Plan, range: DateRange): DayFilter[] {
  if (!plan.meal || plan.metric || plan.kind === 'countMeals') return [];
  const sources = [sourceOf(data, 'caloriesEaten', range)];
  const withMeal = selectMeals(data, plan, range).map(({ date }) => date);
  if (plan.days !== 'withoutMeal') return [{ dates: withMeal, sources }];
  const candidates = plan.meal === 'any' ? datesIn(range) : data.meals.map(({ date }) => date);
  return [{ dates: difference(candidates, withMeal, [data.today]), sources }];
}

/** A habit acts on the night that ends the next day. */
function habitFilter(data: UserData, plan: Plan, range: DateRange): DayFilter[] {
  const habit = habitNamed(data, plan.habit);
  if (!habit || plan.metric === 'habitAmount' || hasHabitCondition(plan)) return [];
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
      .filter((condition) => !isWorkoutCondition(condition) && !isMealCondition(condition))
      .map((condition) => buildConditionFilter(data, plan, condition, range)),
    ...buildMealFilters(data, plan, range),
    ...habitFilter(data, plan, range),
  ];
  const dates = intersection(ofKind.dates, ...filters.map((filter) => filter.dates));
  const kept = workoutsPicked(data, plan, range).filter(({ date }) => dates.includes(date));
  const sources = [...filters, ofKind].flatMap((filter) => filter.sources);
  const meals = selectMeals(data, plan, range).filter(({ date }) => dates.includes(date));
  return {
    range,
    dates,
    workouts: taken(kept, plan.take),
    meals: taken(meals, plan.take),
    sources,
  };
}

export type Measured = Selection & { points: Point[] };

/** The plan's metric over its selection. The metric's own source comes first. */
export function measure(data: UserData, plan: MetricPlan, seriesRange?: DateRange): Measured {
  const selection = select(data, plan);
  const { range, dates, workouts, sources } = selection;
  if (isWorkoutMetric(plan.metric)) {
    const points = getWorkoutPoints(workouts, plan.metric);
    return { ...selection, points, sources: [sourceOf(data, 'workouts', range), ...sources] };
  }
  if (plan.meal && isMealMetric(plan.metric)) {
    const points = getMealPoints(selection.meals, plan.metric);
    const source = sourceOf(data, isDayMetric(plan.metric) ? plan.metric : 'caloriesEaten', range);
    return { ...selection, points, sources: [source, ...sources] };
  }
  const span = { from: dates[0] ?? range.from, to: dates.at(-1) ?? range.to };
  const habit = habitNamed(data, plan.habit);
  const readings = isDayMetric(plan.metric)
    ? readDays(data, plan.metric, span, seriesRange)
    : habit && readHabit(data, habit, span);
  if (!readings) return { ...selection, points: [] };
  const points = readings.points.filter(({ date }) => dates.includes(date));
  return { ...selection, points: taken(points, plan.take), sources: [readings.source, ...sources] };
}
