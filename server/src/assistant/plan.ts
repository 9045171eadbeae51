import { DAY_METRICS, WORKOUT_METRICS } from '@dawnline/core/records/assistant';
import { HABIT_LIMITS } from '@dawnline/core/records/habit';
import { mealSchema } from '@dawnline/core/records/meal';
import { workoutTypeSchema } from '@dawnline/core/records/workout';
import { z } from 'zod';
import { METRICS } from './data/metrics';
import { WEEKDAYS, periodSchema } from './period';

const dayMetricSchema = z.enum([...DAY_METRICS, 'timeInBed', 'loadRatio', 'workoutCount']);
const workoutMetricSchema = z.enum([...WORKOUT_METRICS, 'workoutPace', 'workoutStart']);
const mealMetricSchema = z.enum(['caloriesEaten', 'protein', 'carbs', 'fat', 'mealTime']);
export const metricSchema = z.enum([
  ...dayMetricSchema.options,
  ...workoutMetricSchema.options,
  'mealTime',
  'habitAmount',
]);
export type Metric = z.infer<typeof metricSchema>;
export type DayMetric = z.infer<typeof dayMetricSchema>;
export type WorkoutMetric = z.infer<typeof workoutMetricSchema>;
export type MealMetric = z.infer<typeof mealMetricSchema>;

export function isDayMetric(metric: Metric | null): metric is DayMetric {
  return metric !== null && metric in dayMetricSchema.enum;
}

export function isWorkoutMetric(metric: Metric | null): metric is WorkoutMetric {
  return metric !== null && metric in workoutMetricSchema.enum;
}

/** A nutrient is also a day metric. It is read per meal only when `Plan.meal` is set. */
export function isMealMetric(metric: Metric | null): metric is MealMetric {
  return metric !== null && metric in mealMetricSchema.enum;
}

export function isNightMetric(metric: Metric | null): boolean {
  return metric !== null && METRICS[metric].during === 'night';
}

/** A day with none of it adds nothing to a total, while a night with no data is a gap. */
export function isOccasional(metric: Metric): boolean {
  return isWorkoutMetric(metric) || metric === 'habitAmount' || metric === 'naps';
}

const conditionSchema = z.strictObject({
  metric: metricSchema,
  op: z.enum(['>', '>=', '<', '<=', '=']),
  /** A reference value stays a word, since plans go to the model and its value may be withheld. */
  value: z.union([
    z.number().min(0).max(1e6),
    z.enum(['average', 'median', 'baseline', 'target', 'highest', 'lowest']),
  ]),
  /**
   * `day` keeps a date when its value, or any one of its workouts, passes. `dayTotal` tests the sum
   * of the date's workouts, and `nextDay` keeps the date after one whose total passes.
   */
  keeps: z.enum(['day', 'dayTotal', 'nextDay', 'workout', 'meal']),
});
export type Condition = z.infer<typeof conditionSchema>;

export const OPPOSITE_OPS: Partial<Record<Condition['op'], Condition['op']>> = {
  '>': '<=',
  '>=': '<',
  '<': '>=',
  '<=': '>',
};

export function isWorkoutCondition(
  condition: Condition,
): condition is Condition & { metric: WorkoutMetric; keeps: 'workout' } {
  return condition.keeps === 'workout' && isWorkoutMetric(condition.metric);
}

export function isMealCondition(
  condition: Condition,
): condition is Condition & { metric: MealMetric; keeps: 'meal' } {
  return condition.keeps === 'meal' && isMealMetric(condition.metric);
}

export function hasHabitCondition({ conditions }: Pick<Plan, 'conditions'>): boolean {
  return conditions.some(({ metric }) => metric === 'habitAmount');
}

/** True if `condition` selects the date after each one that passes. A habit precedes its night. */
export function isLaggedCondition(plan: Plan, { metric, keeps }: Condition): boolean {
  return keeps === 'nextDay' || (metric === 'habitAmount' && isNightMetric(plan.metric));
}

const dayKindSchema = z.enum([
  'weekdays',
  'weekends',
  'workoutDays',
  'restDays',
  'lastWorkoutDay',
  'afterWorkouts',
  'afterLastWorkout',
  'afterRest',
  'withoutHabit',
  'withoutMeal',
  ...WEEKDAYS,
]);
export type DayKind = z.infer<typeof dayKindSchema>;

export function isDayAfter(days: DayKind | null): boolean {
  return days === 'afterWorkouts' || days === 'afterLastWorkout' || days === 'afterRest';
}

export function followsWorkouts(days: DayKind | null): boolean {
  return (
    days === 'workoutDays' || days === 'restDays' || days === 'lastWorkoutDay' || isDayAfter(days)
  );
}

export const statSchema = z.enum([
  'mean',
  'median',
  'min',
  'max',
  'sum',
  'latest',
  'daily',
  'weekly',
  'sd',
  'variance',
  'cv',
  'range',
  'iqr',
  'slope',
  'p5',
  'p10',
  'p25',
  'p75',
  'p90',
  'p95',
]);
export type Stat = z.infer<typeof statSchema>;

const mealFilterSchema = z.enum(['any', ...mealSchema.shape.mealType.options]);
export type MealFilter = z.infer<typeof mealFilterSchema>;

const groupBySchema = z.enum(['day', 'weekday', 'week', 'sport', 'meal']);
export type GroupBy = z.infer<typeof groupBySchema>;

export const MAX_RANK = 10;
const rankPositionSchema = z.int().min(1).max(MAX_RANK);

/** What a question asks for. Every field is required, which all model servers can enforce. */
export const planSchema = z.strictObject({
  kind: z.enum([
    'statistic',
    'breakdown',
    'countDays',
    'countWorkouts',
    'countMeals',
    'countRecorded',
    'countMissing',
    'shareOfDays',
    'shareOfWorkouts',
    'shareOfTotal',
    'listWorkouts',
    'listDays',
    'listValues',
    'largestChange',
    'ratio',
    'streak',
    'lastDay',
    'trend',
    'compare',
    'baseline',
    'usual',
    'habitEffect',
    'conditionEffect',
    'relation',
    'explainRecovery',
    'explainMetric',
    'define',
    'overview',
    'notTracked',
    'fitnessNotTracked',
    'medical',
    'unclear',
  ]),
  metric: metricSchema.nullable(),
  stat: statSchema.nullable(),
  period: periodSchema.nullable(),
  days: dayKindSchema.nullable(),
  activity: workoutTypeSchema.nullable(),
  meal: mealFilterSchema.nullable(),
  habit: z.string().max(HABIT_LIMITS.nameLength).nullable(),
  conditions: z.array(conditionSchema).max(3),
  take: z
    .strictObject({ end: z.enum(['first', 'last']), count: z.int().min(1).max(99) })
    .nullable(),
  groupBy: groupBySchema.nullable(),
  /** Inclusive, one-based positions: the top three are 1 to 3, and the second is 2 to 2. */
  rank: z
    .strictObject({
      order: z.enum(['max', 'min']),
      from: rankPositionSchema,
      to: rankPositionSchema,
    })
    .nullable(),
  otherMetric: metricSchema.nullable(),
  otherPeriod: periodSchema.nullable(),
  otherDays: dayKindSchema.nullable(),
  otherActivity: workoutTypeSchema.nullable(),
  otherMeal: mealFilterSchema.nullable(),
  /** `percent` requests the relative difference of a comparison or trend. */
  unit: z.enum(['hours', 'km', 'miles', 'metres', 'percent']).nullable(),
});

export type Plan = z.infer<typeof planSchema>;
export type MetricPlan = Plan & { metric: Metric };

export function planOf(kind: Plan['kind'], fields: Partial<Plan> = {}): Plan {
  return {
    metric: null,
    stat: null,
    period: null,
    days: null,
    activity: null,
    meal: null,
    habit: null,
    conditions: [],
    take: null,
    groupBy: null,
    rank: null,
    otherMetric: null,
    otherPeriod: null,
    otherDays: null,
    otherActivity: null,
    otherMeal: null,
    unit: null,
    ...fields,
    kind,
  };
}

/** The fields that say something. */
export function filledFields(plan: Plan): (keyof Plan)[] {
  return planSchema
    .keyof()
    .options.filter((key) => (key === 'conditions' ? plan[key].length > 0 : plan[key] !== null));
}

/** An earlier question and how it was read. Its answer is never passed on. */
export interface Turn {
  question: string;
  plan: Plan;
}
