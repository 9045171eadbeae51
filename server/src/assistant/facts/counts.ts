import type { Draft } from '@dawnline/core/records/fields';
import type { Habit } from '@dawnline/core/records/habit';
import { lastDays, type DateRange, type LocalDate } from '@dawnline/core/time/days';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { buildConditionTest } from '../data/conditions';
import { METRICS } from '../data/metrics';
import { readHabit, sourceOf, getWorkoutPoints } from '../data/readings';
import { select } from '../data/select';
import { habitNamed, historyStart, within, type UserData } from '../data/user-data';
import { dayCount, perWeek, resolvePeriod } from '../period';
import {
  followsWorkouts,
  isNightMetric,
  isOccasional,
  isWorkoutCondition,
  isWorkoutMetric,
  planOf,
  type Plan,
} from '../plan';
import { dateText, whenText } from '../wording/dates';
import { counted, figuresFor, listed } from '../wording/figures';
import { describeFilters } from '../wording/filters';
import { activityName, getMealName, inHabitUnit, quoted, subjectName } from '../wording/phrases';
import { answered, chartOf, joined, unavailable, type Finding } from './finding';
import { noData, getScopeNotes } from './missing';

const MAX_DATES_LISTED = 7;

/** The `unavailable` finding if `plan` has no input data, where a count of 0 would be false. */
function reportMissingData(data: UserData, plan: Plan): Finding | null {
  const range = resolvePeriod(plan.period, data.today);
  const conditionWithoutData = plan.conditions.find(
    (condition) =>
      !isWorkoutMetric(condition.metric) &&
      buildConditionTest(data, plan, condition, range).points.length === 0,
  );
  if (conditionWithoutData)
    return noData(data, {
      ...planOf('statistic', {
        period: range,
        habit: conditionWithoutData.metric === 'habitAmount' ? plan.habit : null,
        meal: conditionWithoutData.keeps === 'meal' ? plan.meal : null,
      }),
      metric: conditionWithoutData.metric,
    });
  if (plan.meal && within(data.meals, range).length === 0) {
    return unavailable(`You logged no meal ${whenText(range, data.today)}.`);
  }
  const isOfDays =
    plan.habit ?? plan.meal ?? plan.conditions.some(({ metric }) => !isWorkoutMetric(metric));
  if (historyStart(data) || isOfDays) return null;
  return unavailable('There is no data on workouts yet. Connect a source to bring them in.');
}

/** The values behind the first test of a day's metric, with those that passed marked. */
function testedValues(
  data: UserData,
  plan: Plan,
  { range, dates, noun }: MatchingDays,
): Finding | null {
  const testedCondition = plan.conditions.find(({ metric, keeps }) =>
    isWorkoutMetric(metric) ? keeps === 'dayTotal' : keeps === 'day',
  );
  if (!testedCondition) return null;
  const { points, limit } = buildConditionTest(data, plan, testedCondition, range);
  const figures = figuresFor(testedCondition, data.settings);
  const notes =
    typeof testedCondition.value === 'number' || limit === null
      ? []
      : [`Your ${testedCondition.value} is ${figures.exact(limit)}.`];
  if (points.length < dayCount(range) && !isOccasional(testedCondition.metric)) {
    notes.push(
      `Your ${subjectName(testedCondition)} was recorded on ${points.length} of ${counted(dayCount(range), noun)}.`,
    );
  }
  const chart = chartOf({ points, range }, figures, ({ date }) => dates.includes(date));
  return answered({ notes, chart });
}

interface MatchingDays {
  range: DateRange;
  dates: LocalDate[];
  /** As it reads after "days": " with a recorded run". */
  which: string;
  noun: 'day' | 'night';
}

/** Finds the days that pass a plan's filters, and lets `tell` word the facts about them. */
export function findDays(
  data: UserData,
  plan: Plan,
  tell: (days: MatchingDays) => string[],
): Finding {
  const { range, dates, workouts, sources } = select(data, plan);
  const { activity, conditions, days, habit } = plan;
  const testsDayTotal = conditions.some(({ keeps }) => keeps === 'dayTotal');
  const namesWorkouts =
    (activity !== null && !testsDayTotal) || conditions.some(isWorkoutCondition);
  const needsWorkout =
    !followsWorkouts(days) && (namesWorkouts || !(habit ?? plan.meal ?? conditions[0]));
  const what = needsWorkout ? ` with a recorded ${activityName(activity)}` : '';
  const isOfSleep = conditions.some(
    ({ metric }) => isNightMetric(metric) && ['min', '%'].includes(METRICS[metric].unit),
  );
  const matching: MatchingDays = {
    noun: isOfSleep && !(needsWorkout || habit || days) ? 'night' : 'day',
    range,
    dates: needsWorkout ? [...new Set(workouts.map(({ date }) => date))] : dates,
    which: what + describeFilters(plan, data.settings),
  };
  const told = answered({
    facts: tell(matching),
    notes: getScopeNotes(data, plan),
    sources: needsWorkout ? [sourceOf(data, 'workouts', range), ...sources] : sources,
  });
  return reportMissingData(data, plan) ?? joined([told, testedValues(data, plan, matching)]);
}

function tally({ stat }: Plan, count: number, noun: string, range: DateRange): string {
  if (stat === 'daily') return `${counted(round(count / dayCount(range), 2), noun)} a day`;
  if (stat !== 'weekly') return counted(count, noun);
  return `${counted(round(perWeek(count, range), 2), noun)} a week`;
}

function entryFact(data: UserData, habit: Draft<Habit>, range: DateRange): string {
  const amount = round(sumBy(readHabit(data, habit, range).points, 'value'), 2);
  const what = `${quoted(habit.name)} ${whenText(range, data.today)}`;
  if (!amount) return `You logged no ${what}.`;
  return `You logged ${habit.kind === 'quantity' ? `${inHabitUnit(amount, habit.unit)} of ` : ''}${what}.`;
}

export function countDays(data: UserData, plan: Plan): Finding {
  return findDays(data, plan, ({ range, dates, which, noun }) => {
    const habit = habitNamed(data, plan.habit);
    const isOfHabit = habit && !(plan.days ?? plan.activity ?? plan.meal ?? plan.conditions[0]);
    if (isOfHabit && range.from === range.to) return [entryFact(data, habit, range)];
    const hasAmount = isOfHabit && habit.kind === 'quantity' && dates.length > 0;
    const isSubset = dates.length > 0 && dates.length < dayCount(range);
    const isListed = isSubset && (plan.kind === 'listDays' || dates.length <= MAX_DATES_LISTED);
    return [
      `You had ${tally(plan, dates.length, noun, range)}${which} ${whenText(range, data.today)}.`,
      ...(isListed ? [`That was on ${listed(dates.map(dateText))}.`] : []),
      ...(hasAmount ? [entryFact(data, habit, range)] : []),
    ];
  });
}

export function countWorkouts(data: UserData, plan: Plan): Finding {
  const { range, workouts, sources } = select(data, plan);
  const count = tally(plan, workouts.length, activityName(plan.activity), range);
  const points = getWorkoutPoints(workouts, 'workoutDuration');
  return (
    reportMissingData(data, plan) ??
    answered({
      facts: [
        `You recorded ${count}${describeFilters(plan, data.settings)} ${whenText(range, data.today)}.`,
      ],
      notes: getScopeNotes(data, plan),
      sources: [sourceOf(data, 'workouts', range), ...sources],
      chart: chartOf({ points, range }, figuresFor({ metric: 'workoutDuration' }, data.settings)),
    })
  );
}

export function countMeals(data: UserData, plan: Plan): Finding {
  const meal = plan.meal ?? 'any';
  const { range, meals, sources } = select(data, { ...plan, meal });
  const when = whenText(range, data.today);
  const loggedDayCount = uniqBy(within(data.meals, range), 'date').length;
  const count = tally(plan, meals.length, getMealName(meal), lastDays(loggedDayCount, range.to));
  return (
    reportMissingData(data, { ...plan, meal }) ??
    answered({
      facts: [`You logged ${count}${describeFilters(plan, data.settings)} ${when}.`],
      notes: plan.stat ? [`Based on the ${counted(loggedDayCount, 'day')} with food logged.`] : [],
      sources: [sourceOf(data, 'caloriesEaten', range), ...sources],
    })
  );
}
