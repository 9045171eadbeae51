import intersectionBy from 'lodash/intersectionBy.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import { METRICS } from '../data/metrics';
import { measure } from '../data/select';
import type { UserData } from '../data/user-data';
import type { Metric, MetricPlan } from '../plan';
import { whenText } from '../wording/dates';
import { listed } from '../wording/figures';
import { subjectName } from '../wording/phrases';
import { formatValue } from '../wording/values';
import { answered, type Finding } from './finding';
import { noData, getScopeNotes } from './missing';
import { NOT_UNDERSTOOD } from './replies';

const KCAL_PER_GRAM: Partial<Record<Metric, number>> = { protein: 4, carbs: 4, fat: 9 };

function describeTotal(data: UserData, plan: MetricPlan, total: number): string {
  return `total ${subjectName(plan)} was ${formatValue(data, plan, total)}`;
}

/** A sport's or a meal type's share of a metric's total. With neither, a macro's share of calories. */
export function findShareOfTotal(data: UserData, plan: MetricPlan): Finding {
  const isFiltered = plan.activity !== null || plan.meal !== null;
  const factor = isFiltered ? 1 : KCAL_PER_GRAM[plan.metric];
  if (!factor || !METRICS[plan.metric].adds) return NOT_UNDERSTOOD;
  const denominatorPlan: MetricPlan = isFiltered
    ? { ...plan, activity: null, meal: null }
    : { ...plan, metric: 'caloriesEaten' };
  const numerator = measure(data, plan);
  const denominator = measure(data, denominatorPlan);
  const numeratorTotal = sumBy(numerator.points, 'value');
  const denominatorTotal = sumBy(denominator.points, 'value');
  if (denominatorTotal === 0) return noData(data, denominatorPlan);
  if (plan.activity && numerator.workouts.length > 0 && numerator.points.length === 0)
    return noData(data, plan);
  return answered({
    facts: [
      `It comes to ${round((100 * factor * numeratorTotal) / denominatorTotal, 2)}% ${whenText(denominator.range, data.today)}.`,
      `Your ${describeTotal(data, plan, numeratorTotal)}, and your ${describeTotal(data, denominatorPlan, denominatorTotal)}.`,
    ],
    notes: [
      ...(isFiltered ? [] : [`A gram counts as ${factor} kcal.`]),
      ...getScopeNotes(data, plan),
    ],
    sources: [...numerator.sources, ...denominator.sources],
  });
}

/** Each of `macros` as a share of the calories that `plan` selects. Empty if no macro was logged. */
export function describeMacroSplit(data: UserData, plan: MetricPlan, macros: Metric[]): string[] {
  const computeTotal = (metric: Metric): number =>
    sumBy(measure(data, { ...plan, metric }).points, 'value');
  const totalKcal = computeTotal('caloriesEaten');
  const parts = macros.map((macro) => ({
    macro,
    kcal: (KCAL_PER_GRAM[macro] ?? 0) * computeTotal(macro),
  }));
  if (totalKcal === 0 || sumBy(parts, 'kcal') === 0) return [];
  const shares = parts.map(({ macro, kcal }) => `${round((100 * kcal) / totalKcal, 2)}% ${macro}`);
  return [`By calories, that is ${listed(shares)}.`];
}

/** The total of `plan.metric` over that of `plan.otherMetric`, on the dates that have both. */
export function findRatio(data: UserData, plan: MetricPlan): Finding {
  if (!plan.otherMetric || !METRICS[plan.metric].adds) return NOT_UNDERSTOOD;
  const otherPlan = { ...plan, metric: plan.otherMetric };
  const [first, second] = [measure(data, plan), measure(data, otherPlan)];
  const numerator = sumBy(intersectionBy(first.points, second.points, 'date'), 'value');
  const denominator = sumBy(intersectionBy(second.points, first.points, 'date'), 'value');
  if (denominator === 0) return noData(data, first.points.length > 0 ? otherPlan : plan);
  return answered({
    facts: [
      `The ratio was ${round(numerator / denominator, 2)} ${whenText(first.range, data.today, plan.metric)}.`,
      `Your ${describeTotal(data, plan, numerator)}, and your ${describeTotal(data, otherPlan, denominator)}.`,
    ],
    sources: [...first.sources, ...second.sources],
  });
}
