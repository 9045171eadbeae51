import { isFound } from '@dawnline/core/patterns/clearest';
import { MIN_GROUP_NIGHTS, habitPatterns } from '@dawnline/core/patterns/habit-patterns';
import type { HabitPattern } from '@dawnline/core/patterns/habit-patterns';
import type { Draft } from '@dawnline/core/records/fields';
import type { Habit } from '@dawnline/core/records/habit';
import { addDays, lastDays } from '@dawnline/core/time/days';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { METRICS } from '../data/metrics';
import { habitSource, readDays } from '../data/readings';
import { habitNamed, type UserData } from '../data/user-data';
import { ANSWER_DAYS } from '../period';
import type { DayMetric, Plan } from '../plan';
import { during } from '../wording/dates';
import { counted, figuresFor } from '../wording/figures';
import { quoted } from '../wording/phrases';
import { answered, joined, unavailable, type Finding } from './finding';

const MAX_PATTERNS_TOLD = 3;

type Pattern = Omit<HabitPattern, 'metric'> & { metric: DayMetric; habit: Draft<Habit> };

/** The same verdicts that Trends gives for 30 days. */
export function patternsOf({ habits, habitEntries, summaries, today }: UserData): Pattern[] {
  const range = lastDays(ANSWER_DAYS, today);
  return habitPatterns({ habits, entries: habitEntries, summaries, range }).flatMap((pattern) => {
    const habit = habits.find(({ id }) => id === pattern.habitId);
    const metric = pattern.metric === 'sleepMin' ? 'sleep' : pattern.metric;
    return habit ? [{ ...pattern, habit, metric }] : [];
  });
}

function describe(data: UserData, pattern: Pattern): Finding {
  const { habit, metric, range, effect, threshold, nightsWith, nightsWithout } = pattern;
  const { name } = METRICS[metric];
  const [withIt, withoutIt] = threshold
    ? [`after more than ${threshold} of ${quoted(habit.name)}`, `after ${threshold} or less`]
    : [`after ${quoted(habit.name)}`, 'without'];
  if (!effect) {
    return unavailable(
      `There are too few nights to tell how ${quoted(habit.name)} goes with your ${name} ${during(range)}.`,
      `You have ${nightsWith} ${withIt} and ${nightsWithout} ${withoutIt}, and it takes ${MIN_GROUP_NIGHTS} of each.`,
    );
  }
  const { exact, brief } = figuresFor({ metric }, data.settings);
  const likely = uniq(sortBy(effect.interval.map(Math.abs)).map(brief)).join(' to ');
  const eves = lastDays(ANSWER_DAYS, addDays(range.to, -1));
  return answered({
    facts: [
      `Your ${name} averaged ${exact(effect.meanWith)} on the ${counted(nightsWith, 'night')} ${withIt} and ${exact(effect.meanWithout)} on the ${counted(nightsWithout, 'night')} ${withoutIt}, ${during(range)}.`,
      isFound(pattern)
        ? `So your ${name} tends to be ${pattern.verdict} after it, likely by ${likely}.`
        : 'That is no clear pattern, since a gap of this size could be chance.',
    ],
    notes: isFound(pattern) ? ['A pattern does not show that the habit is the cause.'] : [],
    sources: [readDays(data, metric, range).source, habitSource(habit, eves)],
  });
}

/** With no habit or no metric named, the clear patterns among all of them. */
export function findHabitEffect(data: UserData, plan: Plan): Finding {
  if (data.habits.length === 0) {
    return unavailable('You have no habits yet. Add one in Log and tick it for a few weeks.');
  }
  const named = habitNamed(data, plan.habit);
  const asked = patternsOf(data).filter(
    ({ habit, metric }) => (named ?? habit) === habit && (plan.metric ?? metric) === metric,
  );
  const fullest = asked.find(({ effect }) => effect) ?? asked[0];
  if (!fullest) {
    return unavailable(
      'Habits are compared with HRV, resting heart rate, sleep and recovery only.',
    );
  }
  const clear = asked.filter(isFound).slice(0, MAX_PATTERNS_TOLD);
  if (clear.length > 0) return joined(clear.map((pattern) => describe(data, pattern)));
  const notes =
    asked.length > 1 && fullest.effect
      ? ['Nothing else you asked about shows a clear pattern.']
      : [];
  return { ...describe(data, fullest), notes };
}
