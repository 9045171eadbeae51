import { DAY_METRICS, WORKOUT_METRICS } from '@dawnline/core/records/assistant';
import { HABIT_LIMITS } from '@dawnline/core/records/habit';
import { workoutTypeSchema } from '@dawnline/core/records/workout';
import { z } from 'zod';
import { METRICS, TARGETS } from './data/metrics';
import { WEEKDAYS, periodSchema } from './period';

const metricSchema = z.enum([...DAY_METRICS, ...WORKOUT_METRICS, 'habitAmount']);
export type Metric = z.infer<typeof metricSchema>;
export type DayMetric = (typeof DAY_METRICS)[number];
export type WorkoutMetric = (typeof WORKOUT_METRICS)[number];

export function isWorkoutMetric(metric: Metric | null): metric is WorkoutMetric {
  return (WORKOUT_METRICS as readonly unknown[]).includes(metric);
}

export function isNightMetric(metric: Metric | null): boolean {
  return metric !== null && METRICS[metric].during === 'night';
}

/** A day with none of it adds nothing to a total, while a night with no data is a gap. */
export function isOccasional(metric: Metric): boolean {
  return isWorkoutMetric(metric) || metric === 'habitAmount' || metric === 'naps';
}

const conditionSchema = z.strictObject({
  metric: z.enum([...DAY_METRICS, ...WORKOUT_METRICS]),
  op: z.enum(['>', '>=', '<', '<=', '=']),
  /** A yardstick stays a word, since plans go to the model and its value may be withheld. */
  value: z.union([z.number().min(0).max(1e6), z.enum(['average', 'target'])]),
  /** `day` keeps a whole date when any of its workouts passes. */
  keeps: z.enum(['day', 'workout']),
});
export type Condition = z.infer<typeof conditionSchema>;

export function isWorkoutCondition(
  condition: Condition,
): condition is Condition & { metric: WorkoutMetric; keeps: 'workout' } {
  return condition.keeps === 'workout' && isWorkoutMetric(condition.metric);
}

const dayKindSchema = z.enum([
  'weekdays',
  'weekends',
  'workoutDays',
  'restDays',
  'lastWorkoutDay',
  'afterWorkouts',
  'afterRest',
  'withoutHabit',
  ...WEEKDAYS,
]);
export type DayKind = z.infer<typeof dayKindSchema>;

export function isDayAfter(days: DayKind | null): boolean {
  return days === 'afterWorkouts' || days === 'afterRest';
}

export function followsWorkouts(days: DayKind | null): boolean {
  return (
    days === 'workoutDays' || days === 'restDays' || days === 'lastWorkoutDay' || isDayAfter(days)
  );
}

const statSchema = z.enum(['mean', 'median', 'min', 'max', 'sum', 'sd', 'latest', 'weekly']);
export type Stat = z.infer<typeof statSchema>;

/** What a question asks for. Every field is required, which all model servers can enforce. */
export const planSchema = z.strictObject({
  kind: z.enum([
    'statistic',
    'breakdown',
    'countDays',
    'countWorkouts',
    'shareOfDays',
    'shareOfWorkouts',
    'listWorkouts',
    'streak',
    'lastDay',
    'trend',
    'compare',
    'baseline',
    'usual',
    'habitEffect',
    'relation',
    'explainRecovery',
    'explainMetric',
    'define',
    'overview',
    'notTracked',
    'medical',
    'unclear',
  ]),
  metric: metricSchema.nullable(),
  stat: statSchema.nullable(),
  period: periodSchema.nullable(),
  days: dayKindSchema.nullable(),
  activity: workoutTypeSchema.nullable(),
  habit: z.string().max(HABIT_LIMITS.nameLength).nullable(),
  conditions: z.array(conditionSchema).max(3),
  take: z
    .strictObject({ end: z.enum(['first', 'last']), count: z.int().min(1).max(99) })
    .nullable(),
  otherMetric: metricSchema.nullable(),
  otherPeriod: periodSchema.nullable(),
  otherDays: dayKindSchema.nullable(),
  unit: z.enum(['hours', 'km', 'miles', 'metres']).nullable(),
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
    habit: null,
    conditions: [],
    take: null,
    otherMetric: null,
    otherPeriod: null,
    otherDays: null,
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

const FILTERS = ['period', 'days', 'activity', 'conditions'] as const;
const FIELDS_USED: Partial<Record<Plan['kind'], (keyof Plan)[]>> = {
  statistic: [...FILTERS, 'metric', 'stat', 'habit', 'take', 'otherMetric'],
  breakdown: ['period', 'metric'],
  countDays: [...FILTERS, 'habit', 'stat'],
  countWorkouts: [...FILTERS, 'stat'],
  shareOfDays: [...FILTERS, 'habit'],
  shareOfWorkouts: [...FILTERS],
  streak: [...FILTERS, 'habit', 'stat'],
  lastDay: [...FILTERS, 'habit'],
  listWorkouts: [...FILTERS, 'take'],
  trend: ['period', 'activity', 'metric', 'stat', 'habit'],
  compare: [...FILTERS, 'metric', 'stat', 'habit', 'otherPeriod', 'otherDays'],
  baseline: ['period', 'metric'],
  usual: ['metric'],
  habitEffect: ['metric', 'habit'],
  relation: ['period', 'activity', 'metric', 'otherMetric'],
  explainRecovery: ['period'],
  explainMetric: ['period', 'metric'],
  define: ['metric'],
  overview: ['period'],
};

function hasLimit({ metric, value }: Condition): boolean {
  return value === 'target' ? metric in TARGETS : value !== 'average' || !isWorkoutMetric(metric);
}

/** False if part of the plan would be ignored, and so another question answered. */
export function isCoherent(plan: Plan): boolean {
  const { metric, otherMetric, activity, days, conditions } = plan;
  const picksWorkouts = activity !== null || conditions.some(isWorkoutCondition);
  const readsWorkouts = !metric || [metric, otherMetric].some(isWorkoutMetric);
  if (picksWorkouts && !readsWorkouts && !followsWorkouts(days)) return false;
  if (!conditions.every(hasLimit) || (days === 'withoutHabit' && !plan.habit)) return false;
  if (plan.kind.startsWith('count') && (plan.stat ?? 'weekly') !== 'weekly') return false;
  // Naps have no value on most days, so they have no baseline and no correlation.
  const isTally = ['statistic', 'compare', 'trend'].includes(plan.kind);
  if ([metric, otherMetric].includes('naps') && !isTally) return false;
  const used = FIELDS_USED[plan.kind];
  return !used || filledFields(plan).every((field) => ['kind', 'unit', ...used].includes(field));
}

/** An earlier question and how it was read. Its answer is never passed on. */
export interface Turn {
  question: string;
  plan: Plan;
}
