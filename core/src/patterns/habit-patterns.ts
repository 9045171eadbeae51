import groupBy from 'lodash/groupBy.js';
import meanBy from 'lodash/meanBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import type { Habit } from '../records/habit';
import type { DailySummary } from '../summaries/daily-summary';
import { leadingSeries, readingOf } from '../summaries/one-series';
import { addDays, dayNumber, isInRange, type DateRange, type LocalDate } from '../time/days';
import type { Series } from '../vitals/series';
import { estimateEffect, type Effect } from './effect';
import { exposureOf, type Entry, type Exposure } from './exposure';

export const PATTERN_METRICS = ['hrv', 'rhr', 'sleepMin', 'recovery'] as const;
export type PatternMetric = (typeof PATTERN_METRICS)[number];

export const MIN_PATTERN_DAYS = 30;
export const MIN_GROUP_NIGHTS = 5;

/** The chance of any false pattern, over all of a user's habits and metrics together. */
const FALSE_PATTERN_RATE = 0.04;

export interface HabitPattern {
  habitId: string;
  metric: PatternMetric;
  verdict: 'higher' | 'lower' | 'unclear' | 'tooFew';
  /** The nights looked at. */
  range: DateRange;
  /** The one series compared (for recovery, the HRV behind it). Null for sleep. */
  series: Series | null;
  /** For a quantity, "with" is more than this amount and "without" is at most this. */
  threshold: number | null;
  nightsWith: number;
  nightsWithout: number;
  /** Null with too few nights. */
  effect: (Effect & { meanWith: number; meanWithout: number }) | null;
}

export interface PatternInput {
  /** All active habits, since each verdict allows for how many were tested. */
  habits: readonly Pick<Habit, 'id' | 'kind'>[];
  /** Those of `patternInputRange(range)`, and each habit's first entry even if it is older. */
  entries: readonly Entry[];
  /** Those of `patternInputRange(range)`. */
  summaries: readonly DailySummary[];
  range: DateRange;
}

/** A night pairs with the habits of the day before, so the input starts a day early. */
export function patternInputRange({ from, to }: DateRange): DateRange {
  return { from: addDays(from, -1), to };
}

interface MetricNights {
  metric: PatternMetric;
  series: Series | null;
  nights: { day: number; habitDate: LocalDate; value: number }[];
}

function valueOn(
  summary: DailySummary,
  metric: PatternMetric,
  series: Series | null,
): number | null {
  if (metric === 'sleepMin') return summary.sleepMin;
  const reading = series && readingOf(summary, series);
  if (metric !== 'recovery') return reading?.value ?? null;
  return reading === summary.hrvReadings[0] ? summary.recovery : null;
}

function nightsOf(metric: PatternMetric, summaries: DailySummary[]): MetricNights {
  const series =
    metric === 'sleepMin' ? null : leadingSeries(summaries, metric === 'rhr' ? 'rhr' : 'hrv');
  const nights = summaries.flatMap((summary) => {
    const value = valueOn(summary, metric, series);
    if (value === null) return [];
    return [{ day: dayNumber(summary.date), habitDate: addDays(summary.date, -1), value }];
  });
  return { metric, series, nights };
}

function compare(
  { nights }: MetricNights,
  { byDate }: Exposure,
): Pick<HabitPattern, 'nightsWith' | 'nightsWithout' | 'effect'> {
  const observations = nights.flatMap(({ day, habitDate, value }) => {
    const exposed = byDate.get(habitDate);
    return exposed === undefined ? [] : [{ day, exposed, value }];
  });
  const [withIt, withoutIt] = partition(observations, 'exposed');
  const effect =
    Math.min(withIt.length, withoutIt.length) < MIN_GROUP_NIGHTS
      ? null
      : {
          ...estimateEffect(observations),
          meanWith: meanBy(withIt, 'value'),
          meanWithout: meanBy(withoutIt, 'value'),
        };
  return { nightsWith: withIt.length, nightsWithout: withoutIt.length, effect };
}

/** Holm's method: the smallest p-value that fails, and with it all larger ones. */
function firstFailingPValue(pValues: number[]): number {
  const fails = (p: number, rank: number): boolean =>
    p > FALSE_PATTERN_RATE / (pValues.length - rank);
  return sortBy(pValues).find(fails) ?? Infinity;
}

function verdictOf(effect: HabitPattern['effect'], failingPValue: number): HabitPattern['verdict'] {
  if (!effect) return 'tooFew';
  // A pattern that the two plain averages contradict would not be one the user can check.
  const averagesAgree = effect.difference * (effect.meanWith - effect.meanWithout) > 0;
  if (!(effect.pValue < failingPValue && averagesAgree)) return 'unclear';
  return effect.difference > 0 ? 'higher' : 'lower';
}

/** For each habit and metric, the following nights with the habit against those without. */
export function habitPatterns({ habits, entries, summaries, range }: PatternInput): HabitPattern[] {
  const habitDays = { from: addDays(range.from, -1), to: addDays(range.to, -1) };
  const logged = [...entries, ...summaries.filter(({ kcalIn }) => kcalIn !== null)];
  const loggedDates = [...new Set(logged.map(({ date }) => date))].filter((date) =>
    isInRange(date, habitDays),
  );
  const inRange = sortBy(summaries, 'date').filter(({ date }) => isInRange(date, range));
  const metrics = PATTERN_METRICS.map((metric) => nightsOf(metric, inRange));
  const entriesByHabit = groupBy(entries, 'habitId');

  const compared = habits.flatMap(({ id, kind }) => {
    const exposure = exposureOf(kind, entriesByHabit[id] ?? [], loggedDates);
    return metrics.map((ofMetric) => ({
      habitId: id,
      metric: ofMetric.metric,
      range,
      series: ofMetric.series,
      threshold: exposure.threshold,
      ...compare(ofMetric, exposure),
    }));
  });
  const failing = firstFailingPValue(compared.flatMap(({ effect }) => effect?.pValue ?? []));
  return compared.map((pattern) => ({ ...pattern, verdict: verdictOf(pattern.effect, failing) }));
}
