import { followsWorkouts, hasHabitCondition, isWorkoutMetric, planOf, type Plan } from '../plan';
import { isOneDay, takePeriod, takeScope, type Reading, type Rule } from './scope';
import { takeSubject } from './subject';

type Days = ReturnType<typeof takeScope> & Pick<Plan, 'habit'>;

/** Null unless the question filters days by sport, meal, habit, rest or a condition. */
function takeDays(reading: Reading): Days | null {
  const scope = takeScope(reading);
  const habit = reading.unread.takeOne('habit');
  const hasDayFilter =
    scope.isWorkout || scope.meal || habit || followsWorkouts(scope.days) || scope.conditions[0];
  return hasDayFilter ? { ...scope, habit } : null;
}

/** Beside another filter, "work out" names no sport, and would otherwise leave no trace in the plan. */
function planOfDays(
  kind: Plan['kind'],
  { isWorkout, ...fields }: Days,
  stat: Plan['stat'] = null,
): Plan | null {
  const isOtherFilter =
    fields.habit !== null ||
    fields.meal !== null ||
    !fields.conditions.every(({ metric }) => isWorkoutMetric(metric));
  const isUnsaid = isWorkout && !fields.activity && isOtherFilter && !followsWorkouts(fields.days);
  if (isUnsaid && fields.days) return null;
  return planOf(kind, { ...fields, stat, days: isUnsaid ? 'workoutDays' : fields.days });
}

/** "How many nights did I sleep under 7 hours?", "Runs per week", "Did I meditate yesterday?" */
export const readCount: Rule = (reading) => {
  const { unread, today } = reading;
  const days = takeDays(reading);
  const [ask, second] = unread.take('ask', 'days', 'times', 'count', 'when');
  if (!days || second) return null;
  const { isWorkout, ...fields } = days;
  const namesDay = unread.has('cue', 'day', 'night');
  const isListed = ask === 'when' || (namesDay && unread.took('ask', 'list'));
  const stat = (['weekly', 'daily'] as const).find((rate) => unread.took('stat', rate)) ?? null;
  const isAverage = unread.has('stat', 'mean');
  const isTotal = unread.took('stat', stat ? 'mean' : 'sum') || stat !== null;
  // "Did I meditate every day?" is answered by the number of days.
  const isEveryDay = stat === 'daily' && !ask && !isAverage && unread.has('cue', 'day');
  const hasCondition = days.conditions.length > 0;
  const isMultiDay = days.period !== null && !isOneDay(days.period, today);
  // "Nights under 7 hours" and "rest days this week" need no "how many".
  const isImplicitCount = hasCondition
    ? namesDay || (isMultiDay && !isWorkout && !isTotal)
    : days.days !== null && (!isWorkout || namesDay) && (namesDay || days.period !== null);
  const isLogged =
    (days.habit !== null && days.period !== null) || (days.meal !== null && isMultiDay);
  if (!(ask || stat || isListed || isImplicitCount || isLogged)) return null;

  unread.take('cue', 'both');
  if (isEveryDay) return planOfDays('countDays', days);
  const countsDays =
    ask === 'days' ||
    isListed ||
    (namesDay && stat !== 'daily') ||
    followsWorkouts(days.days) ||
    days.days === 'withoutMeal';
  if (isWorkout && !countsDays) {
    if (days.habit) unread.take('joint', 'onDays');
    return planOf('countWorkouts', { ...fields, stat });
  }
  if (days.meal && !countsDays) return planOf('countMeals', { ...fields, stat });
  // "How many coffees" and "total coffee" ask for an amount.
  const asksAmount = ask === 'count' || (!ask && isTotal);
  if (!countsDays && asksAmount && days.habit && !hasHabitCondition(days)) return null;
  return planOfDays(isListed ? 'listDays' : 'countDays', days, stat);
};

/** "How many nights have HRV data?", "How many days did I not log food?" */
export const readCoverage: Rule = ({ unread, mentionsRecords }) => {
  const countsDays =
    unread.took('ask', 'days') || (unread.has('cue', 'day', 'night') && unread.took('ask', 'when'));
  const metric = takeSubject(unread, false)?.metric;
  const kind = unread.took('cue', 'not') ? 'countMissing' : 'countRecorded';
  return mentionsRecords && countsDays && metric
    ? planOf(kind, { metric, period: takePeriod(unread) })
    : null;
};

/** "What's my meditation streak?", "Most nights in a row over 7 hours" */
export const streak: Rule = (reading) => {
  const { unread } = reading;
  const days = unread.took('cue', 'streak') && takeDays(reading);
  unread.take('ask', 'days', 'count', 'how');
  if (unread.took('ask', 'amount')) unread.take('aspect', 'time');
  unread.take('order', 'last');
  const stat = unread.took('stat', 'longest', 'max', 'best') ? 'max' : null;
  return days ? planOfDays('streak', days, stat) : null;
};

/** "When did I last drink?", "How many days since my last rest day?" */
export const readLastDay: Rule = (reading) => {
  const { unread } = reading;
  const isLast = unread.took('order', 'last');
  const asksForLastDay =
    unread.took('ask', 'since') ||
    (isLast && (unread.took('ask', 'when') || unread.has('cue', 'day', 'night')));
  if (!asksForLastDay) return null;
  const days = takeDays(reading);
  if (!days || days.period) return null;
  // "When was my last meal?" asks for a time of day.
  const asksForTime = days.meal === 'any' && !days.days && days.conditions.length === 0;
  return asksForTime ? null : planOfDays('lastDay', days);
};
