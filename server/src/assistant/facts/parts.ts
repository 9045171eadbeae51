import sumBy from 'lodash/sumBy.js';
import { measure } from '../data/select';
import type { UserData } from '../data/user-data';
import type { Metric, MetricPlan, Plan } from '../plan';
import { figuresFor } from '../wording/figures';
import { joined, type Finding } from './finding';
import { findStatistic } from './statistic';

const PARTS: Partial<Record<Metric, Metric[]>> = {
  sleep: ['deep', 'rem', 'light', 'awake'],
  caloriesEaten: ['protein', 'carbs', 'fat'],
};

export function findEach(data: UserData, plan: Plan, metrics: (Metric | null)[]): Finding {
  return joined(metrics.map((metric) => metric && findStatistic(data, { ...plan, metric })));
}

/** One metric or two. A total of two parts of one whole is also added up. */
export function findPair(data: UserData, plan: MetricPlan): Finding {
  const metrics = [plan.metric, plan.otherMetric].filter((metric) => metric !== null);
  const each = findEach(data, plan, metrics);
  const areParts = Object.values(PARTS).some(
    (parts) => parts.filter((part) => metrics.includes(part)).length === 2,
  );
  if (plan.stat !== 'sum' || !areParts) return each;
  const points = metrics.map((metric) => measure(data, { ...plan, metric }).points);
  if (points.some(({ length }) => length === 0)) return each;
  const total = figuresFor(plan, data.settings).exact(sumBy(points.flat(), 'value'));
  return { ...each, facts: [`Together they come to ${total}.`, ...each.facts] };
}

export function findBreakdown(data: UserData, plan: MetricPlan): Finding {
  const each = findEach(data, plan, [plan.metric, ...(PARTS[plan.metric] ?? [])]);
  const hasMeals = plan.metric === 'caloriesEaten' && each.outcome === 'answered';
  return hasMeals
    ? { ...each, notes: [...each.notes, 'I see only the totals. The meals are listed in Log.'] }
    : each;
}
