import minBy from 'lodash/minBy.js';
import uniq from 'lodash/uniq.js';
import { resolveEnergyMetric } from '../data/energy-fallback';
import { habitNamed, historyStart, type UserData } from '../data/user-data';
import { isAnswerable, resolvePeriod } from '../period';
import { hasHabitCondition, isOccasional, type MetricPlan, type Plan } from '../plan';
import { isCoherent } from '../plan-coherence';
import { during } from '../wording/dates';
import { withoutRepeatedDates } from '../wording/marks';
import { quoted } from '../wording/phrases';
import { findAgainstBaseline, findUsual } from './baseline';
import { findComparison, findConditionEffect } from './compare';
import { explainMetric } from './context';
import { countDays, countMeals, countWorkouts } from './counts';
import { findCoverage } from './coverage';
import { findDefinition } from './definitions';
import { joined, unavailable, type Finding } from './finding';
import { findHabitEffect } from './habit-effect';
import { findLargestChange } from './largest-change';
import { findOverview } from './overview';
import { findBreakdown, findPair } from './parts';
import { findRatio, findShareOfTotal } from './ratios';
import { explainRecovery } from './recovery';
import { findRelation } from './relation';
import { FITNESS_NOT_TRACKED, NOT_TRACKED, NOT_UNDERSTOOD, outOfReach, referral } from './replies';
import { shareOfDays, shareOfWorkouts } from './shares';
import { findLastDay, findStreak } from './streaks';
import { findTrend } from './trend';
import { listValues } from './value-list';
import { listWorkouts } from './workout-list';

type Finder<P = Plan> = (data: UserData, plan: P) => Finding;

function needingMetric(finder: Finder<MetricPlan>): Finder {
  return (data, { metric, ...plan }) =>
    metric ? finder(data, { ...plan, metric }) : NOT_UNDERSTOOD;
}

const FINDERS: Record<Plan['kind'], Finder> = {
  statistic: needingMetric(findPair),
  breakdown: needingMetric(findBreakdown),
  countDays,
  countWorkouts,
  countMeals,
  countRecorded: needingMetric(findCoverage),
  countMissing: needingMetric(findCoverage),
  shareOfDays,
  shareOfWorkouts,
  shareOfTotal: needingMetric(findShareOfTotal),
  listWorkouts,
  listDays: countDays,
  listValues,
  largestChange: needingMetric(findLargestChange),
  ratio: needingMetric(findRatio),
  streak: findStreak,
  lastDay: findLastDay,
  trend: needingMetric(findTrend),
  compare: needingMetric(findComparison),
  baseline: needingMetric(findAgainstBaseline),
  usual: needingMetric(findUsual),
  habitEffect: findHabitEffect,
  conditionEffect: needingMetric(findConditionEffect),
  relation: needingMetric((data, plan) =>
    plan.otherMetric ? findRelation(data, plan, plan.otherMetric) : NOT_UNDERSTOOD,
  ),
  explainRecovery: (data, { period }) =>
    explainRecovery(data, resolvePeriod(period, data.today).to),
  explainMetric: needingMetric(explainMetric),
  define: needingMetric(findDefinition),
  overview: findOverview,
  notTracked: () => NOT_TRACKED,
  fitnessNotTracked: () => FITNESS_NOT_TRACKED,
  medical: () => referral('medical'),
  unclear: () => NOT_UNDERSTOOD,
};

/** Days before the first record are not rest days, nor part of a weekly average or a share. */
function fromFirstRecord(data: UserData, plan: Plan, finder: Finder): Finding {
  const isShareOfAll =
    plan.kind === 'shareOfDays' && plan.conditions.every(({ metric }) => isOccasional(metric));
  const isRate = plan.stat === 'daily' || plan.stat === 'weekly';
  const countsEmptyDays = !plan.meal && (isShareOfAll || isRate || plan.days === 'restDays');
  if (!countsEmptyDays || plan.kind === 'compare' || plan.kind === 'trend')
    return finder(data, plan);
  const habit = habitNamed(data, plan.habit);
  const entries = data.habitEntries.filter(({ habitId }) => habitId === habit?.id);
  const from = habit ? minBy(entries, 'date')?.date : historyStart(data);
  const range = resolvePeriod(plan.period, data.today);
  if (!from || from <= range.from) return finder(data, plan);
  return from > range.to
    ? unavailable(`There is no data ${during(range)}.`)
    : finder(data, { ...plan, period: { ...range, from } });
}

/** A yes/no habit has no amounts, only days. A comparison counts those of each side. */
function countTicks(data: UserData, plan: Plan): Finding {
  const { kind, period, days, otherPeriod, otherDays } = plan;
  const countHabitDays = (side: Partial<Plan> = {}): Finding =>
    fromFirstRecord(
      data,
      {
        ...plan,
        ...side,
        kind: 'countDays',
        metric: null,
        stat: plan.stat === 'weekly' ? 'weekly' : null,
      },
      countDays,
    );
  if (kind === 'statistic') return countHabitDays();
  if (!(otherPeriod ?? otherDays)) return NOT_UNDERSTOOD;
  return joined([
    countHabitDays(),
    countHabitDays({ period: otherPeriod ?? period, days: otherDays ?? days }),
  ]);
}

/** Carries out a plan. Every figure that a user ever sees is computed under this function. */
export function find(data: UserData, plan: Plan): Finding {
  if (plan.kind === 'medical' || plan.kind === 'unclear') return FINDERS[plan.kind](data, plan);
  if (!isCoherent(plan)) return NOT_UNDERSTOOD;
  const ranges = [plan.period, plan.otherPeriod].map((period) => resolvePeriod(period, data.today));
  if (!ranges.every((range) => isAnswerable(range, data.today))) return outOfReach(data.today);
  const habit = habitNamed(data, plan.habit);
  if (plan.habit && !habit) {
    const facts = [`There is no data on ${quoted(plan.habit)}.`, 'Add it as a habit in Log.'];
    return { ...unavailable(...facts), advice: NOT_TRACKED.advice };
  }
  if (habit?.kind === 'boolean' && hasHabitCondition(plan)) {
    return unavailable(
      `${quoted(habit.name)} is a yes or no habit, so there is no data on how much.`,
    );
  }
  if (plan.metric === 'habitAmount' && habit?.kind !== 'quantity') {
    return habit ? countTicks(data, plan) : NOT_UNDERSTOOD;
  }
  const resolvedPlan = resolveEnergyMetric(data, plan);
  const found = fromFirstRecord(data, resolvedPlan, FINDERS[resolvedPlan.kind]);
  return { ...found, facts: withoutRepeatedDates(found.facts) };
}

/** Answers every part of a compound question, or none if one has the outcome `unclear`. */
export function findAll(data: UserData, plans: readonly Plan[]): Finding {
  const findings = plans.map((plan) => find(data, plan));
  if (findings.some(({ outcome }) => outcome === 'unclear')) return NOT_UNDERSTOOD;
  const combinedFinding = joined(findings);
  // A sentence that several parts share, such as the date range, is kept at its last occurrence.
  return {
    ...combinedFinding,
    facts: uniq(combinedFinding.facts.toReversed()).toReversed(),
    advice: uniq(combinedFinding.advice),
  };
}
