import { addDays, daysBetween, mergeRanges, type DateRange } from '@dawnline/core/time/days';
import maxBy from 'lodash/maxBy.js';
import { buildConditionTest } from '../data/conditions';
import { datesWith } from '../data/readings';
import { habitNamed, onlyDay, type UserData } from '../data/user-data';
import { dayCount } from '../period';
import { isNightMetric, type Plan } from '../plan';
import { dateText, during, rangeText } from '../wording/dates';
import { counted } from '../wording/figures';
import { findDays } from './counts';
import type { Finding } from './finding';

/** Today ends a streak only once it can no longer join it. */
function isTodaySettled(data: UserData, plan: Plan): boolean {
  const today = onlyDay(data.today);
  if (plan.days === 'restDays') return true;
  const habit = plan.days === 'withoutHabit' && habitNamed(data, plan.habit);
  if (habit) return datesWith(data, habit, today).length > 0;
  return plan.conditions.some(
    (condition) =>
      isNightMetric(condition.metric) && buildConditionTest(data, plan, condition, today).points[0],
  );
}

/** The current run of days and the longest. With `max`, the longest comes first. */
export function findStreak(data: UserData, plan: Plan): Finding {
  return findDays(data, plan, ({ range, dates, which, noun }) => {
    const streaks = mergeRanges(dates.map(onlyDay));
    const longest = maxBy(streaks.toReversed(), dayCount);
    if (!longest) return [`You had 0 ${noun}s${which} ${during(range)}.`];
    const told = (streak: DateRange | undefined, ofWhat = ''): string =>
      streak
        ? `${counted(dayCount(streak), noun)}${ofWhat} ${during(streak)}`
        : `0 ${noun}s${ofWhat}`;
    const ofLongest = (ofWhat?: string): string =>
      `Your longest streak was ${told(longest, ofWhat)}.`;
    const covers = `I looked at ${rangeText(range)}.`;
    if (range.to < data.today) return [ofLongest(which), covers];

    const mustReach = addDays(data.today, isTodaySettled(data, plan) ? 0 : -1);
    const current = streaks.find(({ to }) => to >= mustReach);
    const isSame = current === longest;
    return plan.stat === 'max'
      ? [
          ofLongest(which),
          isSame ? 'It is still going.' : `Your current streak is ${told(current)}.`,
          covers,
        ]
      : [
          `Your current streak is ${told(current, which)}.`,
          ...(isSame ? [`That is your longest ${during(range)}.`] : [ofLongest(), covers]),
        ];
  });
}

export function findLastDay(data: UserData, plan: Plan): Finding {
  return findDays(data, plan, ({ range, dates, which, noun }) => {
    // Today may yet have a workout.
    const last = dates.findLast((date) => date < data.today || plan.days !== 'restDays');
    if (!last) return [`You had no ${noun}${which} ${during(range)}.`];
    const ago = daysBetween(last, data.today);
    return ago === 0
      ? [`Your last ${noun}${which} is today, ${dateText(last)}.`]
      : [`It has been ${counted(ago, 'day')}.`, `Your last ${noun}${which} was ${dateText(last)}.`];
  });
}
