import { addDays, lastDays } from '@dawnline/core/time/days';
import isEqual from 'lodash/isEqual.js';
import { METRICS } from '../data/metrics';
import { rangeBefore, recent, resolvePeriod, type Period } from '../period';
import { isWorkoutMetric, type Plan } from '../plan';
import { periodOf, type Reading, type Rule } from './scope';
import { takeStat } from './stat';
import { takeActivity, takeMeal, takeSubject, typeOf } from './subject';

const OF_TODAY: Plan['kind'][] = ['baseline', 'explainRecovery', 'explainMetric', 'overview'];

function takeNextPeriod({ unread, today }: Reading, previous: Plan): Period | null {
  const named = unread.takeOne('period');
  if (named) return periodOf(named, isEqual(previous.period, periodOf(named)));
  const wasOfToday = previous.stat === 'latest' || OF_TODAY.includes(previous.kind);
  const range = resolvePeriod(previous.period ?? (wasOfToday ? recent(1) : null), today);
  const span = unread.takeOne('before');
  if (!span) return null;
  if (span === 'same') return rangeBefore(range);
  return lastDays(span === 'week' ? 7 : 1, addDays(range.from, -1));
}

/** "And the week before?", "What about my resting heart rate?" */
export const followUp: Rule = (reading) => {
  const { unread, previous } = reading;
  if (!previous || previous.kind === 'unclear') return null;
  const period = takeNextPeriod(reading, previous);
  const plan = period ? { ...previous, period, otherPeriod: null } : { ...previous };
  if (period && plan.stat === 'latest') plan.stat = 'mean';
  if (unread.has('joint', 'about')) {
    const activity = takeActivity(unread);
    if (activity) plan.activity = typeOf(activity);
    Object.assign(plan, takeSubject(unread, isWorkoutMetric(previous.metric)));
    plan.habit = previous.habit && (unread.takeOne('habit') ?? previous.habit);
    plan.meal = takeMeal(unread) ?? plan.meal;
    plan.days = unread.takeOne('days') ?? plan.days;
    const stat = plan.metric && takeStat(unread, plan.metric);
    if (stat === undefined || (stat && plan.kind === 'largestChange')) return null;
    const cannotAdd = plan.stat === 'sum' && plan.metric && !METRICS[plan.metric].adds;
    plan.stat = stat ?? (cannotAdd ? 'mean' : plan.stat);
  }
  return isEqual(plan, previous) ? null : plan;
};
