import { ACUTE_DAYS, CHRONIC_DAYS, loadStatus } from '@dawnline/core/load/training-load';
import type { LoadStatus } from '@dawnline/core/load/training-load';
import { REFERENCE_SLEEP_MIN } from '@dawnline/core/recovery/score';
import { addDays, lastDays, type DateRange, type LocalDate } from '@dawnline/core/time/days';
import { BASELINE_DAYS, MIN_BASELINE_VALUES, baselineOf } from '@dawnline/core/vitals/baseline';
import { mean } from 'simple-statistics';
import { METRICS, TARGETS } from '../data/metrics';
import { readDays, sourceOf, valuesOf, type Readings } from '../data/readings';
import { historyStart, onlyDay, summaryOn, type UserData } from '../data/user-data';
import { resolvePeriod } from '../period';
import { isDayMetric, type MetricPlan } from '../plan';
import { during, whenText } from '../wording/dates';
import { figuresFor } from '../wording/figures';
import { subjectName } from '../wording/phrases';
import { answered, chartOf, joined, unavailable, type Finding } from './finding';
import { findStatistic } from './statistic';
import { findTrend } from './trend';

const LOAD_VERDICTS: Record<LoadStatus, string> = {
  building: 'but your chronic load is still building, so it is too soon to judge',
  resting: 'so you have been resting',
  easing: 'so your training is easing off',
  steady: 'so your training is steady',
  rising: 'so your training is rising',
  spiking: 'so your training is rising sharply',
};

const BASELINE_NOTE = 'Your baseline is your own average, not a recommended amount.';

export function findLoad(data: UserData, date: LocalDate): Finding {
  const summary = summaryOn(data, date);
  if (summary.chronicLoad === 0) {
    const weeks = during(lastDays(CHRONIC_DAYS, date));
    return unavailable(`There is no training load to judge: no workouts were recorded ${weeks}.`);
  }
  const verdict = LOAD_VERDICTS[loadStatus(summary, historyStart(data))];
  return answered({
    facts: [
      `Your acute load ${date === data.today ? 'is' : 'was'} ${Math.round(summary.acuteLoad)} against a chronic load of ${Math.round(summary.chronicLoad)} ${whenText(onlyDay(date), data.today)}, ${verdict}.`,
    ],
    sources: [sourceOf(data, 'load', lastDays(CHRONIC_DAYS, date))],
  });
}

function baselineRange(date: LocalDate): DateRange {
  return lastDays(BASELINE_DAYS, addDays(date, -1));
}

function stillBuilding({ points }: Readings): string {
  return `There is not enough data for a baseline yet (${points.length}/${MIN_BASELINE_VALUES}).`;
}

/** Today's baseline. Food has a target instead. */
export function findUsual(data: UserData, plan: MetricPlan): Finding {
  const { metric } = plan;
  if (!isDayMetric(metric)) {
    return findStatistic(data, { ...plan, stat: 'mean' });
  }
  const figures = figuresFor(plan, data.settings);
  const targetSetting = TARGETS[metric];
  if (targetSetting) {
    const target = figures.exact(data.settings[targetSetting]);
    const facts = [`Your daily ${subjectName(plan)} target is ${target}.`];
    return joined([answered({ facts }), findStatistic(data, plan)]);
  }
  const range = baselineRange(data.today);
  const hasToday = readDays(data, metric, onlyDay(data.today)).points.length > 0;
  const prior = readDays(data, metric, range, hasToday ? onlyDay(data.today) : range);
  const baseline = baselineOf(valuesOf(prior.points));
  if (!baseline) return unavailable(stillBuilding(prior));
  return answered({
    facts: [
      `Your ${subjectName(plan)} baseline is ${figures.exact(baseline.mean)}, the average ${during(range)}.`,
    ],
    sources: [prior.source],
    chart: chartOf({ ...prior, range }, figures),
  });
}

/** A value against its yardstick: the baseline, the chronic load or the daily target. */
export function findAgainstBaseline(data: UserData, plan: MetricPlan): Finding {
  const { metric } = plan;
  if (!isDayMetric(metric)) return findTrend(data, plan);
  const targetSetting = TARGETS[metric];
  // Today's meals are not all eaten yet.
  const byDefault = targetSetting
    ? lastDays(ACUTE_DAYS, addDays(data.today, -1))
    : onlyDay(data.today);
  const range = resolvePeriod(plan.period ?? byDefault, data.today);
  if (['load', 'acuteLoad', 'chronicLoad'].includes(metric)) return findLoad(data, range.to);
  if (metric === 'loadRatio') {
    return joined([
      findStatistic(data, { ...plan, period: onlyDay(range.to) }),
      findLoad(data, range.to),
    ]);
  }

  const current = findStatistic(data, { ...plan, period: range, stat: 'mean' });
  if (current.outcome !== 'answered') return current;
  const value = mean(valuesOf(readDays(data, metric, range).points));
  const figures = figuresFor(plan, data.settings);
  const asShown = METRICS[metric].unit === 'min' ? Math.round : Number;
  const against = (reference: number, name: string): string => {
    const change = figures.change(asShown(value), asShown(reference));
    return `${change ? `${change} than` : 'the same as'} your ${name} of ${figures.plain(reference)}`;
  };
  if (targetSetting) {
    const facts = [`That is ${against(data.settings[targetSetting], 'daily target')}.`];
    return joined([current, answered({ facts })]);
  }

  // A baseline cannot say whether sleep is enough, since it may itself be too short.
  const referenceFacts =
    metric === 'sleep'
      ? [`Your sleep was ${against(REFERENCE_SLEEP_MIN, 'recovery score’s mark')}.`]
      : [];
  const prior = readDays(data, metric, baselineRange(range.from), range);
  const baseline = baselineOf(valuesOf(prior.points));
  if (!baseline)
    return joined([current, answered({ facts: referenceFacts, notes: [stillBuilding(prior)] })]);
  const place = Math.abs(value - baseline.mean) <= baseline.sd ? 'inside' : 'outside';
  const facts = [
    `That is ${against(baseline.mean, 'baseline')}, ${place} your usual range.`,
    ...referenceFacts,
  ];
  const notes = METRICS[metric].unit === 'min' ? [BASELINE_NOTE] : [];
  return joined([current, answered({ facts, notes, sources: [prior.source] })]);
}
