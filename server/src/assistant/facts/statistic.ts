import { max, mean, median, min, sampleStandardDeviation, sum } from 'simple-statistics';
import { METRICS, type Unit } from '../data/metrics';
import { valuesOf } from '../data/readings';
import { measure, type Measured } from '../data/select';
import { habitNamed, historyStart, onlyDay, within, type UserData } from '../data/user-data';
import { WEEKDAYS, perWeek, resolvePeriod } from '../period';
import { isOccasional, isWorkoutMetric, type MetricPlan, type Stat } from '../plan';
import { during, rangeText, whenText } from '../wording/dates';
import { figuresFor } from '../wording/figures';
import {
  STAT_NAMES,
  activityName,
  filterPhrase,
  inHabitUnit,
  quoted,
  subjectName,
} from '../wording/phrases';
import { answered, chartOf, unavailable, type Finding } from './finding';
import { coverageNotes, noData, scopeNotes } from './missing';

const STATS: Record<Stat, (values: number[]) => number | undefined> = {
  mean,
  median,
  min,
  max,
  sum,
  sd: (values) => (values.length > 1 ? sampleStandardDeviation(values) : undefined),
  latest: (values) => values.at(-1),
  weekly: (values) => WEEKDAYS.length * mean(values),
};

/** Null without data. No workouts or naps add up to 0, unless nothing at all has been recorded. */
export function statOf(data: UserData, plan: MetricPlan, measured: Measured): number | null {
  const stat = statFor(plan);
  if (stat === 'weekly' && isOccasional(plan.metric)) {
    const total = statOf(data, { ...plan, stat: 'sum' }, measured);
    return total && perWeek(total, measured.range);
  }
  if (measured.points.length > 0) return STATS[stat](valuesOf(measured.points)) ?? null;
  const didNone =
    plan.metric === 'naps'
      ? measure(data, { ...plan, metric: 'sleep' }).points.length > 0
      : isWorkoutMetric(plan.metric) && measured.workouts.length === 0;
  return stat === 'sum' && didNone && historyStart(data) ? 0 : null;
}

/** Training and habits are added up and the rest averaged, unless the question says otherwise. */
function statFor({ stat, metric }: MetricPlan): Stat {
  const isTallied = isOccasional(metric) || metric === 'load';
  return stat ?? (isTallied && METRICS[metric].adds ? 'sum' : 'mean');
}

const EXTREME_NAMES: Partial<Record<Unit, Partial<typeof STAT_NAMES>>> = {
  clock: { min: 'earliest', max: 'latest' },
  min: { min: 'shortest', max: 'longest' },
  km: { min: 'shortest', max: 'longest' },
};

export function statName(plan: MetricPlan): string {
  const stat = statFor(plan);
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

function figureText(data: UserData, plan: MetricPlan, value: number): string {
  const isClockSpread = plan.stat === 'sd' && METRICS[plan.metric].unit === 'clock';
  const text = figuresFor(isClockSpread ? { metric: 'sleep' } : plan, data.settings).exact(value);
  return plan.metric === 'habitAmount'
    ? inHabitUnit(text, habitNamed(data, plan.habit)?.unit)
    : text;
}

function opening(plan: MetricPlan, isPlainValue: boolean): string {
  // "For your last run" will name the sport.
  const subject = plan.take ? METRICS[plan.metric].name : subjectName(plan);
  if (plan.stat === 'sd') return `The ${statName(plan)} your ${subject}`;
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
  const figure = figureText(data, plan, value);
  const filters = filterPhrase(plan, data.settings);
  if (metric === 'sleep' && isPlainValue) return `You slept ${figure}${filters}`;
  if (metric === 'habitAmount' && statFor(plan) === 'sum') {
    return `You logged ${figure} of ${quoted(habit ?? '')}${filters}`;
  }
  const subject = opening(plan, isPlainValue);
  return take?.count === 1 && !habit && plan.conditions.length === 0
    ? `${subject}${filters} was ${figure}`
    : `${subject} was ${figure}${filters}`;
}

function dailyAverage(data: UserData, plan: MetricPlan, { points, dates }: Measured): string[] {
  if (isWorkoutMetric(plan.metric)) return [];
  if (isOccasional(plan.metric) && plan.stat === 'mean' && points.length < dates.length) {
    const spread = figureText(data, plan, sum(valuesOf(points)) / dates.length);
    return [
      `Counting the days with no ${plan.metric === 'naps' ? 'nap' : 'entry'} too, the average is ${spread} a day.`,
    ];
  }
  if (plan.stat !== 'sum' || isOccasional(plan.metric) || points.length < 2) return [];
  const average = figureText(data, plan, mean(valuesOf(points)));
  return [`That is an average of ${average} a ${METRICS[plan.metric].during}.`];
}

/** One value, a statistic, or the best or worst day. */
export function findStatistic(data: UserData, plan: MetricPlan): Finding {
  const stat = statFor(plan);
  const subject = subjectName(plan);
  const measured = measureFor(data, plan);
  const { points, dates, sources } = measured;
  const isTotal = stat === 'weekly' || (stat === 'sum' && points.length !== 1);
  if (isTotal && !METRICS[plan.metric].adds) {
    return unavailable(`Your ${subject} does not add up to a total. Ask for its average instead.`);
  }
  const value = statOf(data, plan, measured);
  if (value === null) {
    return points.length === 0
      ? noData(data, plan)
      : unavailable(
          `There is not enough data for a standard deviation: your ${subject} has a single value ${during(measured.range)}.`,
        );
  }

  const picked = ['min', 'max', 'latest'].includes(stat)
    ? points.findLast((point) => point.value === value)
    : undefined;
  const pinned = stat === 'latest' || plan.take?.count === 1 || dates.length === 1;
  const date = pinned ? (picked ?? points[0])?.date : undefined;
  const range = date && plan.conditions.length === 0 ? onlyDay(date) : measured.range;
  const isPlainValue =
    stat === 'latest' ? date === data.today : date !== undefined && points.length === 1;
  const isExtreme = picked !== undefined && range.from < range.to;
  const when = whenText(isExtreme ? onlyDay(picked.date) : range, data.today, plan.metric);
  return answered({
    facts: [
      `${statement(data, plan, value, isPlainValue)} ${when}.`,
      ...(isExtreme ? [`I looked at ${rangeText(range)}.`] : []),
      ...dailyAverage(data, plan, measured),
    ],
    notes: [...(stat === 'latest' ? [] : coverageNotes(plan, measured)), ...scopeNotes(data, plan)],
    sources: sources.map((source) => (range === measured.range ? source : { ...source, ...range })),
    chart: chartOf(measured, figuresFor(plan, data.settings), (point) => point === picked),
  });
}
