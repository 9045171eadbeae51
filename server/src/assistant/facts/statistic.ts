import { computeStat, resolveStat } from '../data/aggregate';
import { METRICS, type Unit } from '../data/metrics';
import { measure, type Measured } from '../data/select';
import { onlyDay, within, type UserData } from '../data/user-data';
import { resolvePeriod } from '../period';
import { isWorkoutMetric, type MetricPlan } from '../plan';
import { during, rangeText, whenText } from '../wording/dates';
import { figuresFor } from '../wording/figures';
import { describeFilters } from '../wording/filters';
import {
  STAT_NAMES,
  activityName,
  describeRecordType,
  quoted,
  subjectName,
} from '../wording/phrases';
import { formatValue } from '../wording/values';
import { answered, chartOf, unavailable, type Finding } from './finding';
import { coverageNotes, noData, getScopeNotes } from './missing';
import { getSupportingFacts } from './supporting-facts';
import { describeTies } from './ties';

const EXTREME_NAMES: Partial<Record<Unit, Partial<typeof STAT_NAMES>>> = {
  clock: { min: 'earliest', max: 'latest' },
  min: { min: 'shortest', max: 'longest' },
  km: { min: 'shortest', max: 'longest' },
  'min/km': { min: 'fastest', max: 'slowest' },
};

export function statName(plan: MetricPlan): string {
  const stat = resolveStat(plan);
  return EXTREME_NAMES[METRICS[plan.metric].unit]?.[stat] ?? STAT_NAMES[stat];
}

/** The latest HRV is the one on the card, whichever series has more days. */
function measureFor(data: UserData, plan: MetricPlan): Measured {
  const { metric, stat, period } = plan;
  if (stat !== 'latest' || (metric !== 'hrv' && metric !== 'rhr')) return measure(data, plan);
  const days = within(data.summaries, resolvePeriod(period, data.today));
  const latest = days.findLast((day) => day[metric] !== null);
  return measure(data, plan, latest && onlyDay(latest.date));
}

function opening(plan: MetricPlan, isPlainValue: boolean): string {
  // "For your last run" will name the sport.
  const subject = plan.take ? METRICS[plan.metric].name : subjectName(plan);
  if (statName(plan).endsWith(' of')) return `The ${statName(plan)} your ${subject}`;
  const whose = plan.take ? 'The' : 'Your';
  if (isPlainValue) return `${whose} ${subject}`;
  const stat = statName(plan);
  // The unit says whether a "longest run" is by time or by distance.
  const isLength = isWorkoutMetric(plan.metric) && !plan.take && /longest|shortest/.test(stat);
  return `${whose} ${stat} ${isLength ? activityName(plan.activity) : subject}`;
}

/** The answer's first sentence, short of its dates. */
function statement(data: UserData, plan: MetricPlan, value: number, isPlainValue: boolean): string {
  const { metric, habit, take } = plan;
  const figure = formatValue(data, plan, value);
  const filters = describeFilters(plan, data.settings);
  if (metric === 'sleep' && isPlainValue) return `You slept ${figure}${filters}`;
  if (metric === 'habitAmount' && resolveStat(plan) === 'sum') {
    return `You logged ${figure} of ${quoted(habit ?? '')}${filters}`;
  }
  const subject = opening(plan, isPlainValue);
  return take?.count === 1 && !habit && plan.conditions.length === 0
    ? `${subject}${filters} was ${figure}`
    : `${subject} was ${figure}${filters}`;
}

/** One value, a statistic, or the best or worst day. */
export function findStatistic(data: UserData, plan: MetricPlan): Finding {
  const stat = resolveStat(plan);
  const subject = subjectName(plan);
  const measured = measureFor(data, plan);
  const { points, dates, sources } = measured;
  const isTotal = stat === 'weekly' || (stat === 'sum' && points.length !== 1);
  if (isTotal && !METRICS[plan.metric].adds) {
    return unavailable(`Your ${subject} does not add up to a total. Ask for its average instead.`);
  }
  const value = computeStat(data, plan, measured);
  if (value === null) {
    return points.length === 0
      ? noData(data, plan)
      : unavailable(
          `There is not enough data for the ${statName(plan)} your ${subject}: it has a single value ${during(measured.range)}.`,
        );
  }

  const picked = ['min', 'max', 'latest'].includes(stat)
    ? points.findLast((point) => point.value === value)
    : undefined;
  const isOneMatch =
    points.length === 1 &&
    plan.conditions.some(({ value }) => value === 'highest' || value === 'lowest');
  const isSingleDate =
    stat === 'latest' || plan.take?.count === 1 || dates.length === 1 || isOneMatch;
  const date = isSingleDate ? (picked ?? points[0])?.date : undefined;
  const range = date && plan.conditions.length === 0 ? onlyDay(date) : measured.range;
  const isPlainValue =
    stat === 'latest' ? date === data.today : date !== undefined && points.length === 1;
  const isExtreme = picked !== undefined && range.from < range.to;
  const point = isOneMatch || plan.take?.count === 1 ? points[0] : picked;
  const when = whenText(point ? onlyDay(point.date) : range, data.today, plan.metric);
  const recordType = point ? describeRecordType(plan, point) : '';
  const tiedPoints = points.filter((other) => other.value === value);
  return answered({
    facts: [
      `${statement(data, plan, value, isPlainValue)}${recordType} ${when}.`,
      ...(isExtreme && stat !== 'latest' ? describeTies(tiedPoints, [picked]) : []),
      ...(isExtreme ? [`I looked at ${rangeText(range)}.`] : []),
      ...getSupportingFacts(data, plan, measured),
    ],
    notes: [
      ...(stat === 'latest' ? [] : coverageNotes(plan, measured)),
      ...getScopeNotes(data, plan),
    ],
    sources: sources.map((source) => (range === measured.range ? source : { ...source, ...range })),
    chart: chartOf(measured, figuresFor(plan, data.settings), (point) => point === picked),
  });
}
