import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { sourceOf, workoutPoints } from '../data/readings';
import { readCondition, select } from '../data/select';
import { historyStart, onlyDay, type UserData } from '../data/user-data';
import { dayCount } from '../period';
import { followsWorkouts, isWorkoutCondition, isWorkoutMetric, planOf, type Plan } from '../plan';
import { dateText, during } from '../wording/dates';
import { counted, figuresFor, hoursAndMinutes, listed } from '../wording/figures';
import { activityName, filterPhrase, subjectName } from '../wording/phrases';
import { answered, chartOf, unavailable, type Finding } from './finding';
import { noData, twinNotes } from './missing';

const MAX_DATES_LISTED = 7;

/** A count of 0 would be false where there is nothing to count from. */
function nothingToCount(data: UserData, plan: Plan): Finding | null {
  const { range } = select(data, plan);
  const blind = plan.conditions.find(
    (condition) =>
      !isWorkoutMetric(condition.metric) && !readCondition(data, condition, range).points.length,
  );
  if (blind) return noData(data, { ...planOf('statistic'), period: range, metric: blind.metric });
  if (historyStart(data) || plan.habit || plan.conditions.length > 0) return null;
  return unavailable('There is no data on workouts yet. Connect a source to bring them in.');
}

export function countDays(data: UserData, plan: Plan): Finding {
  const nothing = nothingToCount(data, plan);
  if (nothing) return nothing;
  const { range, dates, workouts, sources } = select(data, plan);
  const { activity, conditions, days, habit } = plan;
  const namesWorkouts = activity !== null || conditions.some(isWorkoutCondition);
  const needsWorkout = !followsWorkouts(days) && (namesWorkouts || !(habit ?? conditions[0]));
  const matching = needsWorkout ? [...new Set(workouts.map(({ date }) => date))] : dates;
  const what = needsWorkout ? ` with a recorded ${activityName(activity)}` : '';
  const isListed = matching.length > 0 && matching.length <= MAX_DATES_LISTED;
  const result = answered({
    facts: [
      `You had ${counted(matching.length, 'day')}${what}${filterPhrase(plan, data.settings)} ${during(range)}.`,
      ...(isListed && range.from < range.to
        ? [`That was on ${listed(matching.map(dateText))}.`]
        : []),
    ],
    notes: twinNotes(data, plan),
    sources: needsWorkout ? [sourceOf(data, 'workouts', range), ...sources] : sources,
  });

  const tested = conditions.find(({ metric }) => !isWorkoutMetric(metric));
  if (!tested) return result;
  const { points } = readCondition(data, tested, range);
  if (points.length < dayCount(range)) {
    const known = `${points.length} of ${dayCount(range)} days`;
    result.notes.push(`Your ${subjectName(tested)} was recorded on ${known}.`);
  }
  const figures = figuresFor(tested, data.settings);
  const chart = chartOf({ points, range }, figures, ({ date }) => matching.includes(date));
  return { ...result, chart };
}

export function countWorkouts(data: UserData, plan: Plan): Finding {
  const { range, workouts, sources } = select(data, plan);
  const count = counted(workouts.length, activityName(plan.activity));
  const points = workoutPoints(workouts, 'workoutDuration');
  return (
    nothingToCount(data, plan) ??
    answered({
      facts: [`You recorded ${count}${filterPhrase(plan, data.settings)} ${during(range)}.`],
      notes: twinNotes(data, plan),
      sources: [sourceOf(data, 'workouts', range), ...sources],
      chart: chartOf({ points, range }, figuresFor({ metric: 'workoutDuration' }, data.settings)),
    })
  );
}

export function listWorkouts(data: UserData, plan: Plan): Finding {
  const { range, workouts } = select(data, plan);
  const [first] = workouts;
  if (!first) return countWorkouts(data, { ...plan, take: null });
  const kinds = Object.values(groupBy(workouts, 'type')).map((same) => {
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
    facts: [`You recorded ${listed(kinds)}${filters} ${during(span)}.`],
  };
}
