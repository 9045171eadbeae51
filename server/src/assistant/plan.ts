import { DAY_METRICS, WORKOUT_METRICS } from '@dawnline/core/records/assistant';
import { HABIT_LIMITS } from '@dawnline/core/records/habit';
import { workoutTypeSchema } from '@dawnline/core/records/workout';
import { z } from 'zod';
import { WEEKDAYS, periodSchema } from './period';

const metricSchema = z.enum([...DAY_METRICS, ...WORKOUT_METRICS, 'habitAmount']);
export type Metric = z.infer<typeof metricSchema>;
export type DayMetric = (typeof DAY_METRICS)[number];
export type WorkoutMetric = (typeof WORKOUT_METRICS)[number];

export function isWorkoutMetric(metric: Metric | null): metric is WorkoutMetric {
  return (WORKOUT_METRICS as readonly unknown[]).includes(metric);
}

const conditionSchema = z.strictObject({
  metric: z.enum([...DAY_METRICS, ...WORKOUT_METRICS]),
  op: z.enum(['>', '>=', '<', '<=', '=']),
  value: z.number().min(0).max(1e6),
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
  ...WEEKDAYS,
]);
export type DayKind = z.infer<typeof dayKindSchema>;

export function followsWorkouts(days: DayKind | null): boolean {
  return days === 'workoutDays' || days === 'restDays' || days === 'lastWorkoutDay';
}

const statSchema = z.enum(['mean', 'median', 'min', 'max', 'sum', 'sd', 'latest']);
export type Stat = z.infer<typeof statSchema>;

/** What a question asks for. Every field is required, which all model servers can enforce. */
export const planSchema = z.strictObject({
  kind: z.enum([
    'statistic',
    'breakdown',
    'countDays',
    'countWorkouts',
    'listWorkouts',
    'trend',
    'compare',
    'baseline',
    'usual',
    'habitEffect',
    'relation',
    'explainRecovery',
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
  countDays: [...FILTERS, 'habit'],
  countWorkouts: [...FILTERS],
  listWorkouts: [...FILTERS, 'take'],
  trend: ['period', 'activity', 'metric', 'stat', 'habit'],
  compare: [...FILTERS, 'metric', 'stat', 'habit', 'otherPeriod', 'otherDays'],
  baseline: ['period', 'metric'],
  usual: ['metric'],
  habitEffect: ['metric', 'habit'],
  relation: ['period', 'activity', 'metric', 'otherMetric'],
  explainRecovery: ['period'],
  overview: ['period'],
};

/** False if part of the plan would be ignored, and so another question answered. */
export function isCoherent(plan: Plan): boolean {
  const { metric, otherMetric, activity, days, conditions } = plan;
  const picksWorkouts = activity !== null || conditions.some(isWorkoutCondition);
  const readsWorkouts = !metric || [metric, otherMetric].some(isWorkoutMetric);
  if (picksWorkouts && !readsWorkouts && !followsWorkouts(days)) return false;
  const used = FIELDS_USED[plan.kind];
  return !used || filledFields(plan).every((field) => ['kind', 'unit', ...used].includes(field));
}

/** An earlier question and how it was read. Its answer is never passed on. */
export interface Turn {
  question: string;
  plan: Plan;
}
