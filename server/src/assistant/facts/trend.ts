import { addDays } from '@dawnline/core/time/days';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import { METRICS } from '../data/metrics';
import { datesWith, habitSource } from '../data/readings';
import { measure, type Measured } from '../data/select';
import { onlyDay, type UserData } from '../data/user-data';
import { getSecondHalf, isAnswerable, rangeBefore, resolvePeriod } from '../period';
import type { MetricPlan } from '../plan';
import { dateText } from '../wording/dates';
import { figuresFor, listed } from '../wording/figures';
import { quoted } from '../wording/phrases';
import { findComparison } from './compare';
import { answered, chartOf, joined, type Finding } from './finding';

/** The worst night of the period, and what was logged the day before it. */
function findWorstNight(data: UserData, plan: MetricPlan, measured: Measured): Finding | null {
  const { during: part, unit } = METRICS[plan.metric];
  const isHighWorse = ['rhr', 'awake', 'awakeShare'].includes(plan.metric);
  const worst = isHighWorse ? maxBy(measured.points, 'value') : minBy(measured.points, 'value');
  const isFlat = measured.points.every(({ value }) => value === worst?.value);
  if (!worst || isFlat || part !== 'night' || unit === 'clock') return null;
  const previousDay = onlyDay(addDays(worst.date, -1));
  const loggedHabits = data.habits.filter(
    (habit) => datesWith(data, habit, previousDay).length > 0,
  );
  const habitNames = listed(loggedHabits.map(({ name }) => quoted(name)));
  const habitClause = habitNames ? `, the night after you logged ${habitNames}` : '';
  const figures = figuresFor(plan, data.settings);
  return answered({
    facts: [
      `The ${isHighWorse ? 'highest' : 'lowest'} was ${figures.brief(worst.value)} on ${dateText(worst.date)}${habitClause}.`,
    ],
    sources: loggedHabits.map((habit) => habitSource(habit, previousDay)),
    chart: chartOf(measured, figures, (point) => point === worst),
  });
}

/** Compares `plan.period` with the preceding period if that is answerable, else its two halves. */
export function findTrend(data: UserData, plan: MetricPlan): Finding {
  const range = resolvePeriod(plan.period, data.today);
  const period = isAnswerable(rangeBefore(range), data.today) ? range : getSecondHalf(range);
  const comparison = findComparison(data, { ...plan, period });
  if (comparison.outcome !== 'answered') return comparison;
  const worst = findWorstNight(data, plan, measure(data, plan, period));
  return { ...joined([comparison, worst]), chart: (worst ?? comparison).chart };
}
