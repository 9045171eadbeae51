import difference from 'lodash/difference.js';
import { METRICS } from '../data/metrics';
import { measure } from '../data/select';
import type { UserData } from '../data/user-data';
import type { MetricPlan } from '../plan';
import { dateText, during } from '../wording/dates';
import { counted, figuresFor, listed } from '../wording/figures';
import { subjectName } from '../wording/phrases';
import { answered, chartOf, type Finding } from './finding';

/** Counts the dates that have a value of `plan.metric`, or for `countMissing`, those that lack one. */
export function findCoverage(data: UserData, plan: MetricPlan): Finding {
  const measured = measure(data, plan);
  const { points, dates, range, sources } = measured;
  const missingDates = difference(
    dates,
    points.map(({ date }) => date),
  );
  const isMissing = plan.kind === 'countMissing';
  const count = counted((isMissing ? missingDates : points).length, METRICS[plan.metric].during);
  const hasGaps = missingDates.length > 0 && points.length > 0;
  return answered({
    facts: [
      `You had ${count} with ${isMissing ? 'no ' : ''}${subjectName(plan)} recorded ${during(range)}.`,
      ...(hasGaps ? [`It is missing on ${listed(missingDates.map(dateText))}.`] : []),
    ],
    sources,
    chart: chartOf(measured, figuresFor(plan, data.settings)),
  });
}
