import { mergeWorkouts, type MergedWorkout } from '@dawnline/core/load/merge-workouts';
import { nameKey } from '@dawnline/core/name-key';
import type { Drafts } from '@dawnline/core/records/collections';
import type { Draft } from '@dawnline/core/records/fields';
import type { Habit, HabitEntry } from '@dawnline/core/records/habit';
import type { Settings } from '@dawnline/core/records/settings';
import type { Provider } from '@dawnline/core/sources/providers';
import { emptySummary, type DailySummary } from '@dawnline/core/summaries/daily-summary';
import {
  datesIn,
  isInRange,
  lastDays,
  type DateRange,
  type LocalDate,
} from '@dawnline/core/time/days';
import { BASELINE_DAYS } from '@dawnline/core/vitals/baseline';
import keyBy from 'lodash/keyBy.js';
import { ANSWER_DAYS } from '../period';
import { summariseMeals, type MealTotals } from './meals';

/** All that the assistant can know of a user. It has no email, user id, meal name, note or photo. */
export interface UserData {
  today: LocalDate;
  settings: Settings;
  /** Every date of `dataRange`, oldest first. */
  summaries: DailySummary[];
  workouts: MergedWorkout[];
  meals: MealTotals[];
  habits: Draft<Habit>[];
  habitEntries: Draft<HabitEntry>[];
  /** Every source the user has connected, now or before. */
  providers: Provider[];
}

/** The dates that questions cover, and those behind their baselines. */
export function dataRange(today: LocalDate): DateRange {
  return lastDays(ANSWER_DAYS + BASELINE_DAYS, today);
}

export function userDataFrom(
  { workouts = [], meals = [], habits = [], habitEntries = [], connections = [] }: Drafts,
  { today, settings, summaries }: Pick<UserData, 'today' | 'settings' | 'summaries'>,
): UserData {
  const stored = keyBy(summaries, 'date');
  const range = dataRange(today);
  return {
    today,
    settings,
    summaries: datesIn(range).map((date) => stored[date] ?? emptySummary(date, 0)),
    workouts: within(mergeWorkouts(workouts, settings.maxHr), range),
    meals: summariseMeals(within(meals, lastDays(ANSWER_DAYS, today))),
    habits: habits.filter(({ archived }) => !archived),
    habitEntries,
    providers: connections.map(({ provider }) => provider),
  };
}

export function within<T extends { date: LocalDate }>(rows: readonly T[], range: DateRange): T[] {
  return rows.filter(({ date }) => isInRange(date, range));
}

export function onlyDay(date: LocalDate): DateRange {
  return { from: date, to: date };
}

export function summaryOn({ summaries }: UserData, date: LocalDate): DailySummary {
  return summaries.find((summary) => summary.date === date) ?? emptySummary(date, 0);
}

export function habitNamed({ habits }: UserData, name: string | null): Draft<Habit> | undefined {
  return habits.find((habit) => name !== null && nameKey(habit.name) === nameKey(name));
}

/** The first date in reach with a sleep, a vital or a workout. */
export function historyStart({ summaries }: UserData): LocalDate | null {
  const first = summaries.find((day) => (day.sleep ?? day.hrv ?? day.rhr ?? day.chronicLoad) !== 0);
  return first?.date ?? null;
}
