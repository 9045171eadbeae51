import { addDays, lastDays } from '@dawnline/core/time/days';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import { METRICS } from '../data/metrics';
import { habitSource, readHabit } from '../data/readings';
import { measure, type Measured } from '../data/select';
import { onlyDay, type UserData } from '../data/user-data';
import { dayCount, isAnswerable, rangeBefore, resolvePeriod } from '../period';
import { isWorkoutMetric, type MetricPlan } from '../plan';
import { dateText, whenText } from '../wording/dates';
import { counted, figuresFor, listed } from '../wording/figures';
import { activityName, filterPhrase, quoted, subjectName } from '../wording/phrases';
import { answered, chartOf, joined, type Finding } from './finding';
import { coverageNotes, noData, scopeNotes } from './missing';
import { outOfReach } from './replies';
import { findStatistic, statName, statOf } from './statistic';

const MAX_HABITS_NAMED = 3;

/** One period or kind of day against another, on the same series. */
export function findComparison(data: UserData, plan: MetricPlan): Finding {
  const measured = measure(data, plan, resolvePeriod(plan.period, data.today));
  const { range } = measured;
  const value = statOf(data, plan, measured);
  if (value === null) return noData(data, plan);

  const otherPlan = {
    ...plan,
    period: plan.otherPeriod ?? (plan.otherDays ? range : rangeBefore(range)),
    days: plan.otherDays ?? plan.days,
  };
  const other = measure(data, otherPlan, range);
  if (!isAnswerable(other.range, data.today)) return outOfReach(data.today);
  const otherScope = `${filterPhrase(otherPlan, data.settings)} ${whenText(other.range, data.today, plan.metric)}`;
  const reference = statOf(data, otherPlan, other);
  if (reference === null) {
    const alone = findStatistic(data, plan);
    return {
      ...alone,
      notes: [`There is nothing to compare it with${otherScope}.`, ...alone.notes],
    };
  }

  const figures = figuresFor(plan, data.settings);
  const change = figures.change(value, reference);
  const isOneValue = range.from === range.to && measured.points.length === 1;
  const name = isOneValue ? subjectName(plan) : `${statName(plan)} ${subjectName(plan)}`;
  const otherStat = isOneValue && other.points.length > 1 ? `${statName(plan)} of ` : '';
  return answered({
    facts: [
      `Your ${name} was ${figures.exact(value)}${filterPhrase(plan, data.settings)} ${whenText(range, data.today, plan.metric)}.`,
      `That is ${change ? `${change} than` : 'the same as'} the ${otherStat}${figures.exact(reference)}${otherScope}.`,
      ...(isWorkoutMetric(plan.metric)
        ? [
            `You recorded ${counted(measured.workouts.length, activityName(plan.activity))} against ${other.workouts.length}.`,
          ]
        : []),
    ],
    notes: [...coverageNotes(plan, measured), ...scopeNotes(data, plan)],
    sources: [...measured.sources, ...other.sources],
    chart: chartOf(measured, figures),
  });
}

/** The worst night of the period, and what was logged the day before it. */
function findWorstNight(data: UserData, plan: MetricPlan, measured: Measured): Finding | null {
  const { during: part, unit } = METRICS[plan.metric];
  const isHighWorse = ['rhr', 'awake', 'awakeShare'].includes(plan.metric);
  const worst = (isHighWorse ? maxBy : minBy)(measured.points, 'value');
  const isFlat = measured.points.every(({ value }) => value === worst?.value);
  if (!worst || isFlat || part !== 'night' || unit === 'clock') return null;
  const eve = onlyDay(addDays(worst.date, -1));
  const logged = data.habits
    .filter((habit) => habit.kind === 'boolean' && readHabit(data, habit, eve).points[0]?.value)
    .slice(0, MAX_HABITS_NAMED);
  const names = listed(logged.map(({ name }) => quoted(name)));
  const figures = figuresFor(plan, data.settings);
  return answered({
    facts: [
      `The ${isHighWorse ? 'highest' : 'lowest'} was ${figures.brief(worst.value)} on ${dateText(worst.date)}${names && `, the night after you logged ${names}`}.`,
    ],
    sources: logged.map((habit) => habitSource(habit, eve)),
    chart: chartOf(measured, figures, (point) => point === worst),
  });
}

/** The period against the one before, or where that is out of reach, its two halves. */
export function findTrend(data: UserData, plan: MetricPlan): Finding {
  const range = resolvePeriod(plan.period, data.today);
  const period = isAnswerable(rangeBefore(range), data.today)
    ? range
    : lastDays(Math.max(1, Math.floor(dayCount(range) / 2)), range.to);
  const comparison = findComparison(data, { ...plan, period });
  if (comparison.outcome !== 'answered') return comparison;
  const worst = findWorstNight(data, plan, measure(data, plan, period));
  return { ...joined([comparison, worst]), chart: (worst ?? comparison).chart };
}
