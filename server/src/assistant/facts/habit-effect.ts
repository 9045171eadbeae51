import { isFound } from '@dawnline/core/patterns/clearest';
import { MIN_GROUP_NIGHTS, habitPatterns } from '@dawnline/core/patterns/habit-patterns';
import type { HabitPattern } from '@dawnline/core/patterns/habit-patterns';
import type { Draft } from '@dawnline/core/records/fields';
import type { Habit } from '@dawnline/core/records/habit';
import { lastDays } from '@dawnline/core/time/days';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { METRICS } from '../data/metrics';
import { datesWith, datesWithout, habitSource, readDays, readHabit } from '../data/readings';
import { habitNamed, type UserData } from '../data/user-data';
import { ANSWER_DAYS, evesOf } from '../period';
import { planOf, type DayMetric, type Metric, type Plan } from '../plan';
import { during } from '../wording/dates';
import { counted, figuresFor } from '../wording/figures';
import { inHabitUnit, quoted } from '../wording/phrases';
import { findComparison } from './compare';
import { answered, joined, unavailable, type Finding } from './finding';
import { findStatistic } from './statistic';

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
    ? [
        `after more than ${inHabitUnit(threshold, habit.unit)} of ${quoted(habit.name)}`,
        `after ${threshold} or less`,
      ]
    : [`after ${quoted(habit.name)}`, 'without'];
  if (!effect) {
    return unavailable(
      `There are too few nights to tell how ${quoted(habit.name)} goes with your ${name} ${during(range)}.`,
      `You have ${counted(nightsWith, 'night')} ${withIt} and ${nightsWithout} ${withoutIt}, and it takes ${MIN_GROUP_NIGHTS} of each.`,
    );
  }
  const { exact, brief } = figuresFor({ metric }, data.settings);
  const likely = uniq(sortBy(effect.interval.map(Math.abs)).map(brief)).join(' to ');
  return answered({
    facts: [
      `Your ${name} averaged ${exact(effect.meanWith)} on the ${counted(nightsWith, 'night')} ${withIt} and ${exact(effect.meanWithout)} on the ${counted(nightsWithout, 'night')} ${withoutIt}, ${during(range)}.`,
      isFound(pattern)
        ? `So your ${name} tends to be ${pattern.verdict} after it, likely by ${likely}.`
        : 'A gap of this size could be chance, so there is no clear pattern.',
    ],
    notes: isFound(pattern) ? ['A pattern does not show that the habit is the cause.'] : [],
    sources: [readDays(data, metric, range).source, habitSource(habit, evesOf(range))],
  });
}

/** For the metrics that patterns are not sought in, such as a stage of sleep. */
function plainAverages(data: UserData, { name }: Draft<Habit>, metric: Metric): Finding {
  const plan = planOf('compare', { habit: name, stat: 'mean', otherDays: 'withoutHabit' });
  const found = findComparison(data, { ...plan, metric });
  if (found.outcome !== 'answered') return found;
  return joined([
    found,
    answered({ notes: ['Plain averages cannot tell an effect from chance.'] }),
  ]);
}

/** An amount is split into more and less, which leaves out the days when none was entered. */
function afterNone(
  data: UserData,
  { habit, metric, range, threshold, effect }: Pattern,
): Finding | null {
  const entersZeros = readHabit(data, habit, range).points.some(({ value }) => value === 0);
  if (!threshold || !effect || entersZeros) return null;
  const plan = planOf('statistic', { habit: habit.name, days: 'withoutHabit' });
  const found = findStatistic(data, { ...plan, metric });
  return found.outcome === 'answered' ? { ...found, chart: [] } : null;
}

/** Telling one habit's averages here would read as naming it the answer. */
function noneClear(data: UserData, metric: Metric | null, asked: Pattern[]): Finding {
  const subject = metric ? METRICS[metric].name : 'sleep, HRV, resting heart rate or recovery';
  const when = during(lastDays(ANSWER_DAYS, data.today));
  return answered({
    facts: [`None of your habits shows a clear pattern with your ${subject} ${when}.`],
    advice:
      metric === 'recovery' ? ['Ask “Explain my recovery” to see what made today’s score.'] : [],
    notes: asked.every(({ effect }) => effect) ? [] : ['Some have too few nights to tell.'],
    sources: asked.flatMap((pattern) => describe(data, pattern).sources),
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
    if (named && plan.metric && plan.metric !== 'habitAmount')
      return plainAverages(data, named, plan.metric);
    return unavailable(
      'Habits are compared with HRV, resting heart rate, sleep and recovery only.',
    );
  }
  // With too few entries to split by amount, compare the dates with and without the habit.
  if (named?.kind === 'quantity' && !fullest.effect) {
    const habitRange = evesOf(fullest.range);
    const groups = [datesWith(data, named, habitRange), datesWithout(data, named, habitRange)];
    if (groups.every(({ length }) => length >= MIN_GROUP_NIGHTS))
      return plainAverages(data, named, fullest.metric);
  }
  const clear = asked.filter(isFound).slice(0, MAX_PATTERNS_TOLD);
  const tell = (pattern: Pattern): Finding =>
    joined([describe(data, pattern), afterNone(data, pattern)]);
  if (clear.length > 0) return joined(clear.map(tell));
  if (!named && fullest.effect) return noneClear(data, plan.metric, asked);
  const notes =
    asked.length > 1 && fullest.effect
      ? ['Nothing else you asked about shows a clear pattern.']
      : [];
  const told = tell(fullest);
  return { ...told, notes: [...notes, ...told.notes] };
}
