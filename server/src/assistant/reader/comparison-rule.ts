import { onlyDay } from '../data/user-data';
import { dayCount, isAnswerable, rangeBefore, recent, resolvePeriod } from '../period';
import { followsWorkouts, isWorkoutMetric, planOf } from '../plan';
import { OPPOSITE_DAYS } from './day-kinds';
import { periodOf, type Rule } from './scope';
import { takeStat } from './stat';
import { takeActivity, takeSubject, typeOf } from './subject';

/** "This week against last week", "weekends or weekdays", "How did my HRV change?" */
export const comparison: Rule = ({ unread, conditions, today }) => {
  const activity = takeActivity(unread);
  const subject = takeSubject(unread, activity !== null && !unread.has('days', 'restDays'));
  const habit = (subject ?? activity) ? null : unread.takeOne('habit');
  const metric = habit ? 'habitAmount' : (subject?.metric ?? (activity && 'workoutDuration'));
  const stat = metric && takeStat(unread, metric);
  if (!metric || stat === undefined) return null;
  const fields = { ...subject, metric, stat, habit, conditions, activity: typeOf(activity) };
  const isChange = unread.took('cue', 'change');
  const isVersus = [unread.took('cue', 'versus'), unread.took('op', '>', '<')].includes(true);
  const isOpen = unread.took('ask', 'how');
  if (isChange || isVersus) unread.take('ask', 'amount');
  const [first, second] = [unread.takeOne('period'), unread.takeOne('period')];
  if (second ?? unread.has('days')) unread.take('joint', 'or');

  const isOfTraining =
    activity !== null && !isWorkoutMetric(metric) && unread.has('joint', 'onDays');
  if (isVersus && (unread.has('days') || isOfTraining) && !second) {
    const days = unread.takeOne('days') ?? 'workoutDays';
    if (followsWorkouts(days)) unread.take('joint', 'onDays');
    const otherDays = unread.takeOne('days') ?? OPPOSITE_DAYS.get(days);
    return otherDays
      ? planOf('compare', { ...fields, days, otherDays, period: periodOf(first) })
      : null;
  }
  if (second) {
    const [period, otherPeriod] = [periodOf(first, true), periodOf(second, true)];
    return isVersus || isChange ? planOf('compare', { ...fields, period, otherPeriod }) : null;
  }
  if (first && isVersus && unread.took('before')) {
    return planOf('compare', { ...fields, period: periodOf(first) });
  }
  if (first && 'ends' in first && (isVersus || isChange)) {
    const { from, to } = first.ends;
    return planOf('compare', { ...fields, period: onlyDay(to), otherPeriod: onlyDay(from) });
  }
  const period = periodOf(first, isVersus);
  // "Higher than yesterday" sets the present against it.
  if (isVersus && period && resolvePeriod(period, today).to < today) {
    const present = recent(dayCount(resolvePeriod(period, today)));
    return planOf('compare', { ...fields, period: present, otherPeriod: period });
  }
  // "The biggest drop" is not a trend of the highest values.
  if (stat === 'min' || stat === 'max') return null;
  if (isVersus || isChange) return planOf('trend', { ...fields, period });
  if (!isOpen || stat || habit) return null;
  const isComparable = isAnswerable(rangeBefore(resolvePeriod(period, today)), today);
  return planOf(isComparable ? 'trend' : 'statistic', { ...fields, period });
};
