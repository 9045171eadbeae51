import sum from 'lodash/sum.js';
import { computeStat } from '../data/aggregate';
import { METRICS } from '../data/metrics';
import { measure } from '../data/select';
import type { UserData } from '../data/user-data';
import { dayCount, resolvePeriod } from '../period';
import type { Metric, MetricPlan, Plan } from '../plan';
import { figuresFor } from '../wording/figures';
import { joined, type Finding } from './finding';
import { noData } from './missing';
import { describeMacroSplit } from './ratios';
import { findStatistic } from './statistic';

const PARTS: Partial<Record<Metric, Metric[]>> = {
  sleep: ['deep', 'rem', 'light', 'awake'],
  caloriesEaten: ['protein', 'carbs', 'fat'],
};

export function findEach(data: UserData, plan: Plan, metrics: (Metric | null)[]): Finding {
  return joined(metrics.map((metric) => metric && findStatistic(data, { ...plan, metric })));
}

/** One metric or sport, or two. The totals of two sleep stages or two sports are also added up. */
export function findPair(data: UserData, plan: MetricPlan): Finding {
  const { metric, otherMetric, otherActivity } = plan;
  const sides = [plan];
  if (otherMetric) sides.push({ ...plan, metric: otherMetric });
  if (otherActivity) sides.push({ ...plan, activity: otherActivity });
  const finding = joined(sides.map((side) => findStatistic(data, side)));
  const areStages = [metric, otherMetric].every((side) => side && PARTS.sleep?.includes(side));
  if (plan.stat !== 'sum' || !METRICS[metric].adds || !(areStages || otherActivity)) return finding;
  const totals = sides.map((side) => computeStat(data, side, measure(data, side)));
  if (totals.includes(null)) return finding;
  const total = figuresFor(plan, data.settings).exact(sum(totals));
  return { ...finding, facts: [`Together they come to ${total}.`, ...finding.facts] };
}

export function findBreakdown(data: UserData, plan: MetricPlan): Finding {
  const isOneDay = dayCount(resolvePeriod(plan.period, data.today)) === 1;
  const stat = plan.meal && isOneDay ? 'sum' : null;
  const parts = PARTS[plan.metric] ?? [];
  const finding = findEach(data, { ...plan, stat }, [plan.metric, ...parts]);
  if (plan.meal && finding.outcome !== 'answered') return noData(data, plan);
  const hasMeals = plan.metric === 'caloriesEaten' && finding.outcome === 'answered';
  return hasMeals
    ? {
        ...finding,
        facts: [...finding.facts, ...describeMacroSplit(data, plan, parts)],
        notes: [...finding.notes, 'I see only the totals. The meals are listed in Log.'],
      }
    : finding;
}
