import type { MergedWorkout } from '@dawnline/core/load/merge-workouts';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { select } from '../data/select';
import type { UserData } from '../data/user-data';
import type { Plan } from '../plan';
import { dateText, whenText } from '../wording/dates';
import { counted, figuresFor, hoursAndMinutes, listed } from '../wording/figures';
import { describeFilters } from '../wording/filters';
import { activityName } from '../wording/phrases';
import { countWorkouts } from './counts';
import type { Finding } from './finding';

const MAX_WORKOUTS_ITEMISED = 10;
const ITEM_LIMIT_NOTE = 'To see each workout, ask about fewer days.';

function formatTotals(data: UserData, workouts: MergedWorkout[]): string[] {
  const km = sumBy(workouts, ({ distanceKm }) => distanceKm ?? 0);
  const distance = figuresFor({ metric: 'workoutDistance' }, data.settings).brief(km);
  const time = hoursAndMinutes(sumBy(workouts, 'durationMin'));
  return km > 0 ? [time, distance] : [time];
}

/** Totals by sport, most frequent first. Up to `MAX_WORKOUTS_ITEMISED` are also itemised. */
export function listWorkouts(data: UserData, plan: Plan): Finding {
  const { range, workouts } = select(data, plan);
  const [first] = workouts;
  if (!first) return countWorkouts(data, { ...plan, take: null });
  const sports = sortBy(groupBy(workouts, 'type'), (group) => -group.length).map((group) => {
    const count = counted(group.length, activityName(group[0]?.type ?? null));
    return `${count} (${formatTotals(data, group).join(', ')})`;
  });
  const filters = describeFilters({ ...plan, take: null }, data.settings);
  const span = plan.take ? { from: first.date, to: workouts.at(-1)?.date ?? range.to } : range;
  const items = workouts.map((workout) => {
    const sport = sports.length > 1 ? ` (${activityName(workout.type)})` : '';
    return `${formatTotals(data, [workout]).join(' for ')}${sport} on ${dateText(workout.date)}`;
  });
  const exceedsLimit = items.length > MAX_WORKOUTS_ITEMISED;
  const isItemised = items.length > 1 && !exceedsLimit;
  const countFinding = countWorkouts(data, plan);
  return {
    ...countFinding,
    notes: [...(exceedsLimit ? [ITEM_LIMIT_NOTE] : []), ...countFinding.notes],
    facts: [
      `You recorded ${listed(sports)}${filters} ${whenText(span, data.today)}.`,
      ...(isItemised ? [`They were ${listed(items)}.`] : []),
    ],
  };
}
