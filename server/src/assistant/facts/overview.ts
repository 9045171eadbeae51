import type { UserData } from '../data/user-data';
import { dayCount, resolvePeriod } from '../period';
import type { MetricPlan, Plan } from '../plan';
import { findAgainstBaseline } from './baseline';
import { countWorkouts } from './counts';
import { joined, type Finding } from './finding';
import { findMorning } from './morning';
import { findEach } from './parts';
import { findStatistic } from './statistic';

function summariseMetric(data: UserData, plan: MetricPlan): Finding {
  if (dayCount(resolvePeriod(plan.period, data.today)) === 1)
    return findAgainstBaseline(data, plan);
  const average = findStatistic(data, { ...plan, stat: 'mean' });
  if (average.outcome !== 'answered') return average;
  const extremes = (['min', 'max'] as const).flatMap((stat) =>
    findStatistic(data, { ...plan, stat }).facts.slice(0, 1),
  );
  return { ...average, facts: [...average.facts, ...extremes] };
}

/** A summary of one metric, of today, or of the main metrics over a period. */
export function findOverview(data: UserData, plan: Plan): Finding {
  const { metric, period } = plan;
  if (metric) return summariseMetric(data, { ...plan, metric });
  if (!period || resolvePeriod(period, data.today).from === data.today) return findMorning(data);
  return joined([findEach(data, plan, ['recovery', 'sleep', 'hrv']), countWorkouts(data, plan)]);
}
