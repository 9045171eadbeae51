import type { DateRange } from '@dawnline/core/time/days';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import { computeStat, resolveStat } from '../data/aggregate';
import { METRICS } from '../data/metrics';
import { measure, type Measured } from '../data/select';
import type { UserData } from '../data/user-data';
import { isAnswerable, rangeBefore, resolvePeriod } from '../period';
import { OPPOSITE_OPS, isWorkoutMetric, type MetricPlan } from '../plan';
import { whenText } from '../wording/dates';
import { counted, figuresFor } from '../wording/figures';
import { describeFilters } from '../wording/filters';
import { activityName, subjectName } from '../wording/phrases';
import { formatValue } from '../wording/values';
import { answered, chartOf, joined, type Finding } from './finding';
import { coverageNotes, noData, getScopeNotes } from './missing';
import { NOT_UNDERSTOOD, outOfReach } from './replies';
import { findStatistic, statName } from './statistic';

/** The second side of a comparison. It is the preceding period unless the plan names another side. */
function getOtherSide(plan: MetricPlan, range: DateRange): MetricPlan {
  const { otherMetric, otherDays, otherActivity, otherMeal } = plan;
  const isSamePeriod = [otherMetric, otherDays, otherActivity, otherMeal].some(Boolean);
  return {
    ...plan,
    period: plan.otherPeriod ?? (isSamePeriod ? range : rangeBefore(range)),
    metric: otherMetric ?? plan.metric,
    days: otherDays ?? plan.days,
    activity: otherActivity ?? plan.activity,
    meal: otherMeal ?? plan.meal,
  };
}

function describeRelativeChange(
  { unit, metric }: MetricPlan,
  value: number,
  reference: number,
): string[] {
  if (unit !== 'percent' || reference === 0 || METRICS[metric].unit === 'clock') return [];
  return [`The difference is ${round((100 * (value - reference)) / reference, 2)}%.`];
}

function describeWorkoutTotals(
  data: UserData,
  plan: MetricPlan,
  otherPlan: MetricPlan,
  [first, second]: [Measured, Measured],
): string[] {
  if (!isWorkoutMetric(plan.metric) || plan.otherMetric) return [];
  const count = counted(first.workouts.length, activityName(plan.activity));
  const otherCount = plan.otherActivity
    ? counted(second.workouts.length, activityName(otherPlan.activity))
    : second.workouts.length;
  const facts = [`You recorded ${count} against ${otherCount}.`];
  // "Did I run more?" may mean duration or distance.
  const workouts = [...first.workouts, ...second.workouts];
  const isTotalTime = plan.metric === 'workoutDuration' && resolveStat(plan) === 'sum';
  if (
    isTotalTime &&
    plan.activity &&
    workouts.length > 0 &&
    workouts.every(({ distanceKm }) => distanceKm)
  ) {
    const [distance, otherDistance] = [first, second].map((side) =>
      formatValue(data, { ...plan, metric: 'workoutDistance' }, sumBy(side.workouts, 'distanceKm')),
    );
    facts.push(`You covered ${distance} against ${otherDistance}.`);
  }
  return facts;
}

/** One period, kind of day, sport, meal type or metric against another, on the same series. */
export function findComparison(data: UserData, plan: MetricPlan): Finding {
  return compareSides(data, plan, getOtherSide(plan, resolvePeriod(plan.period, data.today)));
}

/** Days that pass the plan's only condition, against days that fail it. */
export function findConditionEffect(data: UserData, plan: MetricPlan): Finding {
  const [condition] = plan.conditions;
  if (!condition || plan.conditions.length > 1) return NOT_UNDERSTOOD;
  const oppositeOp = OPPOSITE_OPS[condition.op];
  if (!oppositeOp) return NOT_UNDERSTOOD;
  return compareSides(data, plan, { ...plan, conditions: [{ ...condition, op: oppositeOp }] });
}

function compareSides(data: UserData, plan: MetricPlan, otherPlan: MetricPlan): Finding {
  const measured = measure(data, plan, resolvePeriod(plan.period, data.today));
  const { range } = measured;
  const value = computeStat(data, plan, measured);
  if (value === null) return noData(data, plan);

  const other = measure(data, otherPlan, range);
  if (!isAnswerable(other.range, data.today)) return outOfReach(data.today);
  const otherScope = `${describeFilters(otherPlan, data.settings)} ${whenText(other.range, data.today, plan.metric)}`;
  const reference = computeStat(data, otherPlan, other);
  const isSameSubject = subjectName(plan) === subjectName(otherPlan);
  if (reference === null) {
    const singleStatistic = findStatistic(data, plan);
    if (!isSameSubject) return joined([singleStatistic, noData(data, otherPlan)]);
    return {
      ...singleStatistic,
      notes: [`There is nothing to compare it with${otherScope}.`, ...singleStatistic.notes],
    };
  }

  const figures = figuresFor(plan, data.settings);
  const change = figures.change(value, reference);
  const isOneValue = range.from === range.to && measured.points.length === 1;
  const name = isOneValue ? subjectName(plan) : `${statName(plan)} ${subjectName(plan)}`;
  const otherStat = isOneValue && other.points.length > 1 ? `${statName(plan)} of ` : '';
  const otherName = isSameSubject ? `the ${otherStat}` : `your ${subjectName(otherPlan)} of `;
  return answered({
    facts: [
      ...describeRelativeChange(plan, value, reference),
      `Your ${name} was ${formatValue(data, plan, value)}${describeFilters(plan, data.settings)} ${whenText(range, data.today, plan.metric)}.`,
      `That is ${change ? `${change} than` : 'the same as'} ${otherName}${formatValue(data, otherPlan, reference)}${otherScope}.`,
      ...describeWorkoutTotals(data, plan, otherPlan, [measured, other]),
    ],
    notes: [...coverageNotes(plan, measured), ...getScopeNotes(data, plan)],
    sources: [...measured.sources, ...other.sources],
    chart: chartOf(measured, figures),
  });
}
