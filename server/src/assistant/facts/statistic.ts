import { max, mean, median, min, sampleStandardDeviation, sum } from 'simple-statistics';
import { METRICS } from '../data/metrics';
import { valuesOf } from '../data/readings';
import { measure, type Measured } from '../data/select';
import { habitNamed, historyStart, onlyDay, within, type UserData } from '../data/user-data';
import { resolvePeriod } from '../period';
import { isWorkoutMetric, type MetricPlan, type Stat } from '../plan';
import { dateText, during } from '../wording/dates';
import { figuresFor } from '../wording/figures';
import { STAT_NAMES, filterPhrase, quoted, subjectName } from '../wording/phrases';
import { answered, chartOf, unavailable, type Finding } from './finding';
import { coverageNotes, noData, twinNotes } from './missing';

const STATS: Record<Stat, (values: number[]) => number | undefined> = {
  mean,
  median,
  min,
  max,
  sum,
  sd: (values) => (values.length > 1 ? sampleStandardDeviation(values) : undefined),
  latest: (values) => values.at(-1),
};

/** Null without data. No workouts add up to 0, unless nothing at all has been recorded. */
export function statOf(data: UserData, plan: MetricPlan, measured: Measured): number | null {
  const stat = statFor(plan);
  if (measured.points.length > 0) return STATS[stat](valuesOf(measured.points)) ?? null;
  const didNone = isWorkoutMetric(plan.metric) && measured.workouts.length === 0;
  return stat === 'sum' && didNone && historyStart(data) ? 0 : null;
}

/** Training is added up and the rest averaged, unless the question says otherwise. */
export function statFor({ stat, metric }: MetricPlan): Stat {
  const isTraining = isWorkoutMetric(metric) || metric === 'load';
  return stat ?? (isTraining && METRICS[metric].adds ? 'sum' : 'mean');
}

export function statName(plan: MetricPlan): string {
  const stat = statFor(plan);
  const clockNames: Partial<typeof STAT_NAMES> = { min: 'earliest', max: 'latest' };
  return (METRICS[plan.metric].unit === 'clock' && clockNames[stat]) || STAT_NAMES[stat];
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
  const unit = plan.metric === 'habitAmount' && habitNamed(data, plan.habit)?.unit;
  return unit ? `${text} ${quoted(unit)}` : text;
}

/** One value, a statistic, or the best or worst day. */
export function findStatistic(data: UserData, plan: MetricPlan): Finding {
  const stat = statFor(plan);
  const subject = subjectName(plan);
  const measured = measureFor(data, plan);
  const { points, dates, sources } = measured;
  if (stat === 'sum' && !METRICS[plan.metric].adds && points.length !== 1) {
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
  const isPlainValue = date && points.length === 1 && stat !== 'latest';
  const name = isPlainValue ? subject : `${statName(plan)} ${subject}`;
  const when = picked && range.from < range.to ? `, on ${dateText(picked.date)}` : '';
  const filters = filterPhrase(plan, data.settings);
  return answered({
    facts: [`Your ${name} was ${figureText(data, plan, value)}${filters} ${during(range)}${when}.`],
    notes: [...(stat === 'latest' ? [] : coverageNotes(plan, measured)), ...twinNotes(data, plan)],
    sources: sources.map((source) => (range === measured.range ? source : { ...source, ...range })),
    chart: chartOf(measured, figuresFor(plan, data.settings), (point) => point === picked),
  });
}
