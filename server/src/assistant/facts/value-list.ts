import type { LocalDate } from '@dawnline/core/time/days';
import intersection from 'lodash/intersection.js';
import orderBy from 'lodash/orderBy.js';
import { computeStat, resolveStat } from '../data/aggregate';
import { METRICS } from '../data/metrics';
import { datesWithout, type Point } from '../data/readings';
import { measure, type Measured } from '../data/select';
import { habitNamed, historyStart, type UserData } from '../data/user-data';
import { isWorkoutMetric, type MetricPlan, type Plan } from '../plan';
import { dateText, rangeText } from '../wording/dates';
import { counted, figuresFor, listed } from '../wording/figures';
import { describeFilters } from '../wording/filters';
import { STAT_NAMES, activityName, describeRecordType, subjectName } from '../wording/phrases';
import { ORDINALS } from '../wording/ordinals';
import { formatValue } from '../wording/values';
import { answered, chartOf, unavailable, type Finding } from './finding';
import { splitIntoGroups } from './groups';
import { coverageNotes, noData, getScopeNotes } from './missing';
import { statName } from './statistic';
import { describeTies } from './ties';

interface Entry {
  value: number;
  /** The figure and its label: "57 ms on 3 Jan". */
  text: string;
  points: Point[];
}

/** Without a metric the plan counts workouts, each of which has exactly one duration. */
function toMetricPlan(plan: Plan): MetricPlan {
  const metric = plan.metric ?? 'workoutDuration';
  const isDayTotal = plan.groupBy === 'day' && METRICS[metric].adds;
  return { ...plan, metric, stat: plan.stat ?? (isDayTotal ? 'sum' : null) };
}

/** The dates that add 0 to a total, so that a week or weekday with none still ranks as the lowest. */
function listZeroDates(data: UserData, plan: MetricPlan, { range, dates }: Measured): LocalDate[] {
  const isCalendarGroup = plan.groupBy === 'week' || plan.groupBy === 'weekday';
  if (!isCalendarGroup || plan.take || resolveStat(plan) !== 'sum') return [];
  const habit = habitNamed(data, plan.habit);
  if (habit && plan.metric === 'habitAmount')
    return intersection(dates, datesWithout(data, habit, range));
  const firstDate = historyStart(data);
  return firstDate && isWorkoutMetric(plan.metric) ? dates.filter((date) => date >= firstDate) : [];
}

function computeGroupValue(data: UserData, plan: Plan, group: Measured): number | null {
  if (!plan.metric) return group.points.length;
  if (plan.metric === 'habitAmount' && group.points.length === 0) return 0;
  return computeStat(data, toMetricPlan(plan), group);
}

function buildEntries(data: UserData, plan: Plan, measured: Measured): Entry[] {
  const metricPlan = toMetricPlan(plan);
  if (!plan.groupBy) {
    return measured.points.map((point) => ({
      value: point.value,
      text: `${formatValue(data, metricPlan, point.value)}${describeRecordType(plan, point)} on ${dateText(point.date)}`,
      points: [point],
    }));
  }
  const zeroDates = listZeroDates(data, metricPlan, measured);
  return splitIntoGroups(measured, plan.groupBy, zeroDates).flatMap(
    ({ label, measured: group }) => {
      const value = computeGroupValue(data, plan, group);
      if (value === null) return [];
      const figure = plan.metric ? formatValue(data, metricPlan, value) : value;
      return { value, text: `${figure} ${label}`, points: group.points };
    },
  );
}

function describeSubject(plan: Plan): string {
  if (!plan.metric) return `${activityName(plan.activity)} count`;
  const metricPlan = toMetricPlan(plan);
  const hasOneValuePerDay = !isWorkoutMetric(plan.metric) && !plan.meal;
  const isAggregated = plan.groupBy !== null && !(plan.groupBy === 'day' && hasOneValuePerDay);
  const subject = subjectName(metricPlan);
  return isAggregated ? `${STAT_NAMES[resolveStat(metricPlan)]} ${subject}` : subject;
}

function describeRanking(
  data: UserData,
  plan: Plan,
  { order, from }: NonNullable<Plan['rank']>,
  [first, ...others]: string[],
): string[] {
  const position = from > 1 ? `${ORDINALS[from - 1]} ` : '';
  const isTotal = plan.groupBy !== null && resolveStat(toMetricPlan(plan)) === 'sum';
  const extreme =
    plan.metric && !isTotal ? statName({ ...toMetricPlan(plan), stat: order }) : STAT_NAMES[order];
  const filters = describeFilters(plan, data.settings);
  return [
    `Your ${position}${extreme} ${describeSubject(plan)} was ${first}${filters && `,${filters}`}.`,
    ...(others.length > 0 ? [`Next came ${listed(others)}.`] : []),
  ];
}

/** Lists each value, or each group's aggregate. With `plan.rank`, only those positions, in order. */
export function listValues(data: UserData, plan: Plan): Finding {
  const { rank } = plan;
  const metricPlan = toMetricPlan(plan);
  const measured = measure(data, metricPlan);
  const entries = buildEntries(data, plan, measured);
  if (entries.length === 0) return noData(data, metricPlan);
  const shownEntries = rank
    ? orderBy(entries, 'value', rank.order === 'max' ? 'desc' : 'asc').slice(rank.from - 1, rank.to)
    : entries;
  const scope = `I looked at ${rangeText(measured.range)}.`;
  if (shownEntries.length === 0) {
    return unavailable(
      `There is not enough data: your ${describeSubject(plan)} has only ${counted(entries.length, 'value')}.`,
      scope,
    );
  }
  const texts = shownEntries.map(({ text }) => text);
  const filters = describeFilters(plan, data.settings);
  const facts = rank
    ? describeRanking(data, plan, rank, texts)
    : [`Your ${describeSubject(plan)} was ${listed(texts)}${filters && `,${filters}`}.`];
  const ranksDates = rank !== null && (plan.groupBy === null || plan.groupBy === 'day');
  const tiedPoints = entries
    .filter(({ value }) => value === shownEntries.at(-1)?.value)
    .flatMap(({ points }) => points);
  const shownPoints = shownEntries.flatMap(({ points }) => points);
  const highlightedPoints = shownEntries.length < entries.length ? shownPoints : [];
  return answered({
    facts: [...facts, ...(ranksDates ? describeTies(tiedPoints, shownPoints) : []), scope],
    notes: [...coverageNotes(metricPlan, measured), ...getScopeNotes(data, plan)],
    sources: measured.sources,
    chart: chartOf(measured, figuresFor(metricPlan, data.settings), (point) =>
      highlightedPoints.includes(point),
    ),
  });
}
