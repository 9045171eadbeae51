import { METRICS, TARGETS } from '../data/metrics';
import { WEEKDAYS, dayCount, resolvePeriod } from '../period';
import { isNightMetric, type Metric, type MetricPlan } from '../plan';
import type { Reading } from './scope';
import type { Unread } from './tokens';

/** "Weekly average sleep" is a mean per night, while a weekly average distance is a mean per week. */
export function isMeanWithinWeek(unread: Unread, metric: Metric): boolean {
  const hasDailyValues = isNightMetric(metric) || metric in TARGETS;
  return hasDailyValues && unread.has('stat', 'weekly') && unread.has('stat', 'mean');
}

/** The interval, if "daily" or "weekly" requests one value per interval. Null if it names a rate. */
export function getSeriesInterval(
  { unread, requestsList, today }: Reading,
  { metric, period }: MetricPlan,
): 'day' | 'week' | null {
  const periodDays = dayCount(resolvePeriod(period, today));
  const spansWeeks = periodDays > WEEKDAYS.length;
  if (isMeanWithinWeek(unread, metric)) return period && spansWeeks ? 'week' : null;

  const hasOtherStatistic = unread.countTokens('stat') > 1;
  const mayBeRate = METRICS[metric].adds && !requestsList;
  if (hasOtherStatistic || mayBeRate || unread.has('ask', 'amount', 'count')) return null;
  if (unread.has('stat', 'daily') && periodDays > 1) return 'day';
  return unread.has('stat', 'weekly') && spansWeeks ? 'week' : null;
}
