import { isFound } from '@dawnline/core/patterns/clearest';
import type { DateRange } from '@dawnline/core/time/days';
import { datesWith, habitSource, readDays } from '../data/readings';
import { within, type UserData } from '../data/user-data';
import { evesOf, recent, resolvePeriod } from '../period';
import { isNightMetric, planOf, type Metric, type MetricPlan } from '../plan';
import { whenText } from '../wording/dates';
import { listed } from '../wording/figures';
import { quoted, subjectName } from '../wording/phrases';
import { findAgainstBaseline } from './baseline';
import { answered, joined, type Finding } from './finding';
import { patternsOf } from './habit-effect';
import { findStatistic } from './statistic';
import { listWorkouts } from './workout-list';

const MAX_HABITS_NAMED = 5;
const FOLLOWS_SLEEP: Metric[] = ['hrv', 'rhr', 'recovery'];

function habitsBefore(data: UserData, plan: MetricPlan, eves: DateRange): Finding | null {
  const logged = data.habits.filter((habit) => datesWith(data, habit, eves).length > 0);
  if (logged.length === 0) return null;
  const telling = patternsOf(data)
    .filter(isFound)
    .find(({ habit, metric }) => metric === plan.metric && logged.includes(habit));
  const named = telling ? [telling.habit] : logged.slice(0, MAX_HABITS_NAMED);
  const pattern = telling
    ? `, and your ${subjectName(plan)} tends to be ${telling.verdict} after it`
    : '';
  const names = listed(named.map(({ name }) => quoted(name)));
  return answered({
    facts: [`You logged ${names} ${whenText(eves, data.today)}${pattern}.`],
    sources: [
      ...named.map((habit) => habitSource(habit, eves)),
      ...(telling ? [readDays(data, telling.metric, telling.range).source] : []),
    ],
  });
}

/** Data cannot say why, so this gives where the value stands and what led into those nights. */
export function explainMetric(data: UserData, plan: MetricPlan): Finding {
  const standing = findAgainstBaseline(data, plan);
  if (standing.outcome !== 'answered' || !isNightMetric(plan.metric)) return standing;
  const nights = resolvePeriod(plan.period ?? recent(1), data.today);
  const eves = evesOf(nights);
  const hasTrained = within(data.workouts, eves).length > 0;
  return joined([
    standing,
    FOLLOWS_SLEEP.includes(plan.metric)
      ? findStatistic(data, { ...plan, metric: 'sleep', period: nights })
      : null,
    hasTrained
      ? { ...listWorkouts(data, planOf('listWorkouts', { period: eves })), chart: [] }
      : null,
    habitsBefore(data, plan, eves),
    answered({ notes: ['Your data shows what came before, and cannot show the cause.'] }),
  ]);
}
