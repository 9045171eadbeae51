import intersection from 'lodash/intersection.js';
import round from 'lodash/round.js';
import upperFirst from 'lodash/upperFirst.js';
import { buildConditionTest } from '../data/conditions';
import { select } from '../data/select';
import type { UserData } from '../data/user-data';
import { followsWorkouts, isOccasional, planOf, type DayKind, type Plan } from '../plan';
import { during } from '../wording/dates';
import { counted } from '../wording/figures';
import { activityName } from '../wording/phrases';
import { countWorkouts, findDays } from './counts';
import { unavailable, type Finding } from './finding';

function shareFact(part: number, whole: number, noun: string): string {
  return `It comes to ${round((100 * part) / whole, 2)}% of ${counted(whole, noun)}.`;
}

function dayName(days: DayKind): string {
  if (days === 'weekends') return 'weekend day';
  return days === 'weekdays' ? 'weekday' : upperFirst(days);
}

/** The whole is the days that could have passed: a day without data is neither a yes nor a no. */
export function shareOfDays(data: UserData, plan: Plan): Finding {
  const { period, days, conditions } = plan;
  const isCalendar = !followsWorkouts(days) && days !== 'withoutHabit' && days !== 'withoutMeal';
  const calendar = planOf('countDays', { period, days: isCalendar ? days : null });
  const { range, dates } = select(data, calendar);
  const known = conditions
    .filter(({ metric, keeps }) => !isOccasional(metric) && keeps === 'day')
    .map((condition) =>
      buildConditionTest(data, plan, condition, range).points.map(({ date }) => date),
    );
  if (days === 'withoutHabit') {
    const sides = [null, days].map((side) => ({ ...calendar, habit: plan.habit, days: side }));
    known.push(sides.flatMap((side) => select(data, side).dates));
  }
  if (plan.meal) {
    const sides = [null, 'withoutMeal' as const].map((side) => ({
      ...calendar,
      meal: plan.meal,
      days: side,
    }));
    known.push(sides.flatMap((side) => select(data, side).dates));
  }
  const whole = intersection(dates, ...known).length;
  if (whole === 0) return unavailable(`There is no data for that ${during(range)}.`);
  return findDays(data, plan, ({ dates: { length }, which, noun }) => [
    shareFact(length, whole, calendar.days ? dayName(calendar.days) : noun),
    `You had ${counted(length, noun)}${which} ${during(range)}.`,
  ]);
}

/** A sport alone is set against all workouts, and a filtered one against all of that sport. */
export function shareOfWorkouts(data: UserData, plan: Plan): Finding {
  const activity = (plan.days ?? plan.conditions[0]) ? plan.activity : null;
  const noun = activityName(activity);
  const { range, workouts } = select(data, planOf(plan.kind, { period: plan.period, activity }));
  if (workouts.length === 0) return unavailable(`You recorded no ${noun}s ${during(range)}.`);
  const count = countWorkouts(data, plan);
  if (count.outcome !== 'answered') return count;
  const share = shareFact(select(data, plan).workouts.length, workouts.length, noun);
  return { ...count, facts: [share, ...count.facts] };
}
