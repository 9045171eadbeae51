import type { Draft } from '@dawnline/core/records/fields';
import type { Habit } from '@dawnline/core/records/habit';
import type { DateRange, LocalDate } from '@dawnline/core/time/days';
import groupBy from 'lodash/groupBy.js';
import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { testOf } from '../data/conditions';
import { METRICS } from '../data/metrics';
import { readHabit, sourceOf, workoutPoints } from '../data/readings';
import { select } from '../data/select';
import { habitNamed, historyStart, onlyDay, type UserData } from '../data/user-data';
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
import { counted, figuresFor, hoursAndMinutes, listed } from '../wording/figures';
import { activityName, filterPhrase, inHabitUnit, quoted, subjectName } from '../wording/phrases';
import { answered, chartOf, joined, unavailable, type Finding } from './finding';
import { noData, scopeNotes } from './missing';

const MAX_DATES_LISTED = 7;

/** A count of 0 would be false where there is nothing to count from. */
function nothingToCount(data: UserData, plan: Plan): Finding | null {
  const range = resolvePeriod(plan.period, data.today);
  const blind = plan.conditions.find(
    (condition) =>
      !isWorkoutMetric(condition.metric) && !testOf(data, condition, range).points.length,
  );
  if (blind) return noData(data, { ...planOf('statistic'), period: range, metric: blind.metric });
  const isOfDays = plan.habit ?? plan.conditions.some(({ metric }) => !isWorkoutMetric(metric));
  if (historyStart(data) || isOfDays) return null;
  return unavailable('There is no data on workouts yet. Connect a source to bring them in.');
}

/** The values behind the first test of a day's metric, with those that passed marked. */
function testedValues(
  data: UserData,
  plan: Plan,
  { range, dates, noun }: MatchingDays,
): Finding | null {
  const tested = plan.conditions.find(({ metric }) => !isWorkoutMetric(metric));
  if (!tested) return null;
  const { points, limit } = testOf(data, tested, range);
  const figures = figuresFor(tested, data.settings);
  const notes =
    typeof tested.value === 'number' ? [] : [`Your ${tested.value} is ${figures.exact(limit)}.`];
  if (points.length < dayCount(range) && !isOccasional(tested.metric)) {
    notes.push(
      `Your ${subjectName(tested)} was recorded on ${points.length} of ${counted(dayCount(range), noun)}.`,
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
  const namesWorkouts = activity !== null || conditions.some(isWorkoutCondition);
  const needsWorkout = !followsWorkouts(days) && (namesWorkouts || !(habit ?? conditions[0]));
  const what = needsWorkout ? ` with a recorded ${activityName(activity)}` : '';
  const isOfSleep = conditions.some(
    ({ metric }) => isNightMetric(metric) && ['min', '%'].includes(METRICS[metric].unit),
  );
  const matching: MatchingDays = {
    noun: isOfSleep && !(needsWorkout || habit || days) ? 'night' : 'day',
    range,
    dates: needsWorkout ? [...new Set(workouts.map(({ date }) => date))] : dates,
    which: what + filterPhrase(plan, data.settings),
  };
  const told = answered({
    facts: tell(matching),
    notes: scopeNotes(data, plan),
    sources: needsWorkout ? [sourceOf(data, 'workouts', range), ...sources] : sources,
  });
  return nothingToCount(data, plan) ?? joined([told, testedValues(data, plan, matching)]);
}

function tally({ stat }: Plan, count: number, noun: string, range: DateRange): string {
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
    const isOfHabit = habit && !(plan.days ?? plan.activity ?? plan.conditions[0]);
    if (isOfHabit && range.from === range.to) return [entryFact(data, habit, range)];
    const hasAmount = isOfHabit && habit.kind === 'quantity' && dates.length > 0;
    const isListed =
      dates.length > 0 && dates.length <= Math.min(MAX_DATES_LISTED, dayCount(range) - 1);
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
  const points = workoutPoints(workouts, 'workoutDuration');
  return (
    nothingToCount(data, plan) ??
    answered({
      facts: [
        `You recorded ${count}${filterPhrase(plan, data.settings)} ${whenText(range, data.today)}.`,
      ],
      notes: scopeNotes(data, plan),
      sources: [sourceOf(data, 'workouts', range), ...sources],
      chart: chartOf({ points, range }, figuresFor({ metric: 'workoutDuration' }, data.settings)),
    })
  );
}

export function listWorkouts(data: UserData, plan: Plan): Finding {
  const { range, workouts } = select(data, plan);
  const [first] = workouts;
  if (!first) return countWorkouts(data, { ...plan, take: null });
  const kinds = sortBy(groupBy(workouts, 'type'), (same) => -same.length).map((same) => {
    const km = sumBy(same, ({ distanceKm }) => distanceKm ?? 0);
    const distance = figuresFor({ metric: 'workoutDistance' }, data.settings).brief(km);
    const time = hoursAndMinutes(sumBy(same, 'durationMin'));
    const count = counted(same.length, activityName(same[0]?.type ?? null));
    return `${count} (${km > 0 ? `${time}, ${distance}` : time})`;
  });
  const filters = filterPhrase({ ...plan, take: null }, data.settings);
  const span = plan.take
    ? { ...onlyDay(workouts.at(-1)?.date ?? range.to), from: first.date }
    : range;
  return {
    ...countWorkouts(data, plan),
    facts: [`You recorded ${listed(kinds)}${filters} ${whenText(span, data.today)}.`],
  };
}
