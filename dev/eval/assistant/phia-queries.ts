import { recent, type Period } from '@dawnline/server/assistant/period';
import { planOf } from '@dawnline/server/assistant/plan';
import type { Condition, Plan, Stat } from '@dawnline/server/assistant/plan';
import { phiaType } from './phia-users';

const METRICS = {
  resting_heart_rate: 'rhr',
  heart_rate_variability: 'hrv',
  sleep_minutes: 'sleep',
  deep_sleep_minutes: 'deep',
  rem_sleep_minutes: 'rem',
  light_sleep_minutes: 'light',
  awake_minutes: 'awake',
  deep_sleep_percent: 'deepShare',
  rem_sleep_percent: 'remShare',
  light_sleep_percent: 'lightShare',
  awake_percent: 'awakeShare',
  duration: 'workoutDuration',
  distance: 'workoutDistance',
  calories: 'workoutCalories',
  averageHeartRate: 'workoutAvgHr',
} as const satisfies Record<string, Condition['metric']>;

interface Test {
  field: keyof typeof METRICS;
  op: Condition['op'] | '==';
  value: number;
}

/** The formula behind one of PHIA's answers. */
export interface Query {
  table: 'days' | 'workouts';
  stat: Exclude<Stat, 'sd'> | 'std' | 'count' | 'countDays' | 'distinct';
  field: keyof typeof METRICS;
  activity?: string;
  where?: Test;
  onDaysWhere?: Test;
  onDayOfLast?: string;
  window?: string;
  firstN?: number;
  lastN?: number;
}

function periodOf(window: string | undefined): Period | null {
  if (!window) return null;
  return recent(Number(/\d+/.exec(window)?.[0] ?? 1), window === 'yesterday' ? 1 : 0);
}

function conditionOf(test: Test | undefined, keeps: Condition['keeps']): Condition[] {
  if (!test) return [];
  const value = test.field === 'distance' ? test.value / 1000 : test.value;
  return [{ metric: METRICS[test.field], op: test.op === '==' ? '=' : test.op, value, keeps }];
}

/** The plan that a perfect reader would make. */
export function rightPlan(query: Query): Plan {
  const name = query.activity ?? query.onDayOfLast;
  const count = query.firstN ?? query.lastN;
  const fields: Partial<Plan> = {
    period: periodOf(query.window),
    activity: name ? phiaType(name) : null,
    days: query.onDayOfLast ? 'lastWorkoutDay' : null,
    conditions: [...conditionOf(query.where, 'workout'), ...conditionOf(query.onDaysWhere, 'day')],
    take: count ? { end: query.firstN ? 'first' : 'last', count } : null,
  };
  switch (query.stat) {
    case 'count':
      return planOf('countWorkouts', fields);
    case 'countDays':
      return planOf('countDays', fields);
    case 'distinct':
      return planOf('listWorkouts', fields);
    default: {
      const stat = query.stat === 'std' ? 'sd' : query.stat;
      return planOf('statistic', { ...fields, stat, metric: METRICS[query.field], unit: 'metres' });
    }
  }
}
