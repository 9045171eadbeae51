import { followsWorkouts, isWorkoutCondition, planOf, type Plan } from '../plan';
import { takeScope, type Reading, type Rule } from './scope';

type Days = ReturnType<typeof takeScope> & Pick<Plan, 'habit'>;

/** Null unless something tells one day from another: a sport, a habit, rest or a limit. */
function takeDays(reading: Reading): Days | null {
  const scope = takeScope(reading);
  const habit = reading.unread.takeOne('habit');
  const isPicked = scope.isWorkout || habit || followsWorkouts(scope.days) || scope.conditions[0];
  return isPicked ? { ...scope, habit } : null;
}

/** Beside another filter, "work out" names no sport, and would otherwise leave no trace in the plan. */
function planOfDays(
  kind: Plan['kind'],
  { isWorkout, ...fields }: Days,
  stat: Plan['stat'] = null,
): Plan | null {
  const isOtherFilter = fields.habit !== null || !fields.conditions.every(isWorkoutCondition);
  const isUnsaid = isWorkout && !fields.activity && isOtherFilter && !followsWorkouts(fields.days);
  if (isUnsaid && fields.days) return null;
  return planOf(kind, { ...fields, stat, days: isUnsaid ? 'workoutDays' : fields.days });
}

/** "How many nights did I sleep under 7 hours?", "Runs per week", "Did I meditate yesterday?" */
export const count: Rule = (reading) => {
  const { unread } = reading;
  const days = takeDays(reading);
  const stat = unread.took('stat', 'weekly') ? 'weekly' : null;
  const [ask, second] = unread.take('ask', 'days', 'times', 'count', 'when');
  if (!days || second) return null;
  // "Nights under 7 hours" needs no "how many".
  const isBare = unread.has('cue', 'day', 'night') && days.conditions.length > 0;
  if (!isBare && !(ask ?? stat ?? (days.habit && days.period))) return null;
  const isTotal = unread.took('stat', stat ? 'mean' : 'sum') || stat !== null;
  const { isWorkout, ...fields } = days;
  const namesDays =
    ask === 'days' ||
    ask === 'when' ||
    unread.has('cue', 'day', 'night') ||
    followsWorkouts(days.days);
  if (isWorkout && !namesDays) return planOf('countWorkouts', { ...fields, stat });
  // "How many coffees" and "total coffee" ask for an amount.
  const isAmount = !namesDays && (ask === 'count' || (!ask && isTotal));
  return isAmount ? null : planOfDays('countDays', days, stat);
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
export const lastDay: Rule = (reading) => {
  const { unread } = reading;
  const isLast = unread.took('order', 'last');
  const days =
    (unread.took('ask', 'since') || (isLast && unread.took('ask', 'when'))) && takeDays(reading);
  return days && !days.period ? planOfDays('lastDay', days) : null;
};
