import { addDays } from '@dawnline/core/time/days';
import maxBy from 'lodash/maxBy.js';
import { measure } from '../data/select';
import type { UserData } from '../data/user-data';
import type { MetricPlan, Stat } from '../plan';
import { dateText, during, rangeText } from '../wording/dates';
import { figuresFor } from '../wording/figures';
import { subjectName } from '../wording/phrases';
import { formatValue } from '../wording/values';
import { answered, chartOf, unavailable, type Finding } from './finding';

function getDirection(stat: Stat | null): { name: string; getSize: (delta: number) => number } {
  if (stat === 'max') return { name: 'rise', getSize: (delta) => delta };
  if (stat === 'min') return { name: 'drop', getSize: (delta) => -delta };
  return { name: 'change', getSize: Math.abs };
}

/** The largest difference between consecutive dates: a rise for `max`, a drop for `min`, else either. */
export function findLargestChange(data: UserData, plan: MetricPlan): Finding {
  const measured = measure(data, plan);
  const { points, range, sources } = measured;
  const { name, getSize } = getDirection(plan.stat);
  const changes = points.flatMap((after, index) => {
    const before = points[index - 1];
    if (before?.date !== addDays(after.date, -1)) return [];
    return { before, after, size: getSize(after.value - before.value) };
  });
  const largest = maxBy(changes, 'size');
  const subject = `day-to-day ${name} in your ${subjectName(plan)}`;
  if (!largest || largest.size <= 0)
    return unavailable(`No ${subject} was recorded ${during(range)}.`);
  const { before, after, size } = largest;
  const figures = figuresFor(plan, data.settings);
  return answered({
    facts: [
      `The largest ${subject} was ${formatValue(data, { ...plan, stat: 'range' }, size)}, from ${figures.exact(before.value)} on ${dateText(before.date)} to ${figures.exact(after.value)} on ${dateText(after.date)}.`,
      `I looked at ${rangeText(range)}.`,
    ],
    sources,
    chart: chartOf(measured, figures, (point) => point === after),
  });
}
