import { dayCount, recent, resolvePeriod } from '../period';
import type { Condition, Plan } from '../plan';
import { isCoherent } from '../plan-coherence';
import type { UserData } from './user-data';

function toWorkoutCondition(condition: Condition): Condition {
  if (condition.metric !== 'activeEnergy') return condition;
  const keeps = condition.keeps === 'nextDay' ? 'nextDay' : 'dayTotal';
  return { ...condition, metric: 'workoutCalories', keeps };
}

/** Active energy has one value per date, so each statistic maps to one over daily workout totals. */
function toWorkoutFields(
  { today }: UserData,
  { kind, stat, period, groupBy }: Plan,
): Partial<Plan> {
  const metric = 'workoutCalories';
  if (kind === 'listValues') return { metric, groupBy: groupBy ?? 'day' };
  if (kind === 'relation') return { metric };
  if (stat === 'latest') return { metric, stat: 'sum', period: recent(1) };
  if (stat === 'min' || stat === 'max') {
    return {
      metric,
      kind: 'listValues',
      stat: null,
      groupBy: 'day',
      rank: { order: stat, from: 1, to: 1 },
    };
  }
  if (stat === 'mean')
    return { metric, stat: dayCount(resolvePeriod(period, today)) === 1 ? 'sum' : 'daily' };
  return [null, 'sum', 'weekly'].includes(stat) ? { metric } : {};
}

/** For a user with no active energy at all, "calories burned" can only mean workout calories. */
export function resolveEnergyMetric(data: UserData, plan: Plan): Plan {
  if (data.summaries.some(({ activeEnergy }) => activeEnergy)) return plan;
  if (!data.workouts.some(({ kcal }) => kcal)) return plan;
  const resolvedPlan = {
    ...plan,
    ...(plan.metric === 'activeEnergy' && toWorkoutFields(data, plan)),
    conditions: plan.conditions.map(toWorkoutCondition),
  };
  return isCoherent(resolvedPlan) && (plan.kind === 'relation' || !plan.otherMetric)
    ? resolvedPlan
    : plan;
}
