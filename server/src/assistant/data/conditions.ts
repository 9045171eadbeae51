import { addDays, datesIn, lastDays, type DateRange } from '@dawnline/core/time/days';
import { BASELINE_DAYS, baselineOf } from '@dawnline/core/vitals/baseline';
import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import unionBy from 'lodash/unionBy.js';
import { mean, median } from 'simple-statistics';
import { resolvePeriod } from '../period';
import { isDayMetric, isMealCondition, isWorkoutMetric } from '../plan';
import type { Condition, DayMetric, Metric, Plan, WorkoutMetric } from '../plan';
import { DAY_MIN } from './day-values';
import { filterMeals } from './meals';
import { METRICS, TARGETS } from './metrics';
import {
  datesWithout,
  getMealPoints,
  readDays,
  readHabit,
  sourceOf,
  valuesOf,
  getWorkoutPoints,
} from './readings';
import type { Point, Readings, Source } from './readings';
import { habitNamed, historyStart, onlyDay, within, type UserData } from './user-data';

interface Limit {
  /** Null when the limit differs by date. */
  limit: number | null;
  getLimit: (point: Point) => number;
  /** The sources of a limit that is computed from the user's data. */
  limitSources: Source[];
}

interface ConditionTest extends Readings, Omit<Limit, 'getLimit'> {
  meetsCondition: (point: Point) => boolean;
}

function readWorkoutValues(
  data: UserData,
  { activity }: Plan,
  { metric, keeps }: { metric: WorkoutMetric; keeps: Condition['keeps'] },
  range: DateRange,
): Point[] {
  const workouts = within(data.workouts, range).filter(
    ({ type }) => keeps === 'day' || (activity ?? type) === type,
  );
  if (keeps === 'day' || keeps === 'workout') return getWorkoutPoints(workouts, metric);
  const firstDate = historyStart(data);
  return datesIn(range).flatMap((date) => {
    const dateWorkouts = within(workouts, onlyDay(date));
    const points = getWorkoutPoints(dateWorkouts, metric);
    const isRestDay = dateWorkouts.length === 0 && firstDate !== null && date >= firstDate;
    return points.length > 0 || isRestDay ? { date, value: sumBy(points, 'value') } : [];
  });
}

function readTestedValues(
  data: UserData,
  plan: Plan,
  condition: Condition,
  range: DateRange,
): Readings {
  const { metric, keeps } = condition;
  if (isMealCondition(condition)) {
    const meals = filterMeals(within(data.meals, range), plan.meal);
    return {
      points: getMealPoints(meals, condition.metric),
      source: sourceOf(data, 'caloriesEaten', range),
    };
  }
  if (isWorkoutMetric(metric)) {
    const points = readWorkoutValues(data, plan, { metric, keeps }, range);
    return { points, source: sourceOf(data, 'workouts', range) };
  }
  if (isDayMetric(metric)) return readDays(data, metric, range);
  const habit = habitNamed(data, plan.habit);
  if (!habit)
    throw new Error(`condition.metric "${metric}" requires plan.habit to be in data.habits`);
  const { points, source } = readHabit(data, habit, range);
  const zeroPoints = datesWithout(data, habit, range).map((date) => ({ date, value: 0 }));
  return { points: sortBy(unionBy(points, zeroPoints, 'date'), 'date'), source };
}

/** Each date is tested against its own baseline. A date without one passes no test. */
function getBaselineLimit(data: UserData, metric: DayMetric, range: DateRange): Limit {
  const historyRange = { from: addDays(range.from, -BASELINE_DAYS), to: range.to };
  const { points, source } = readDays(data, metric, historyRange, range);
  const getLimit = ({ date }: Point): number =>
    baselineOf(valuesOf(within(points, lastDays(BASELINE_DAYS, addDays(date, -1)))))?.mean ?? NaN;
  return { limit: null, getLimit, limitSources: [source] };
}

function createFixedLimit(limit: number, limitSources: Source[] = []): Limit {
  return { limit, getLimit: () => limit, limitSources };
}

function resolveLimit(
  data: UserData,
  { metric, value }: Condition,
  range: DateRange,
  testedPoints: Point[],
): Limit {
  if (typeof value === 'number') return createFixedLimit(value);
  if (value === 'highest') return createFixedLimit(Math.max(...valuesOf(testedPoints)));
  if (value === 'lowest') return createFixedLimit(Math.min(...valuesOf(testedPoints)));
  const target = TARGETS[metric];
  if (value === 'target' && target) return createFixedLimit(data.settings[target]);
  if (value === 'target' || !isDayMetric(metric))
    throw new Error(`condition.value "${value}" is invalid for condition.metric "${metric}"`);
  if (value === 'baseline') return getBaselineLimit(data, metric, range);
  const { points, source } = readDays(data, metric, resolvePeriod(null, data.today), range);
  const computeCentre = value === 'median' ? median : mean;
  return createFixedLimit(points.length > 0 ? computeCentre(valuesOf(points)) : NaN, [source]);
}

/** Bedtimes are ordered from noon to noon, so that 00:30 is later than 23:00. */
function toComparable(metric: Metric, value: number): number {
  if (METRICS[metric].unit !== 'clock') return value;
  return (value + (metric === 'bedtime' ? DAY_MIN / 2 : 0)) % DAY_MIN;
}

/** The values that `condition` tests within `range`, and a predicate for those that pass. */
export function buildConditionTest(
  data: UserData,
  plan: Plan,
  condition: Condition,
  range: DateRange,
): ConditionTest {
  const { metric, op } = condition;
  const readings = readTestedValues(data, plan, condition, range);
  const { getLimit, ...limit } = resolveLimit(data, condition, range, readings.points);
  const meetsCondition = (point: Point): boolean => {
    const difference = round(
      toComparable(metric, point.value) - toComparable(metric, getLimit(point)),
      6,
    );
    if (Number.isNaN(difference)) return false;
    return difference === 0 ? op.includes('=') : op.startsWith(difference > 0 ? '>' : '<');
  };
  return { ...readings, ...limit, meetsCondition };
}
