import type { Drafts } from '@dawnline/core/records/collections';
import type { Draft } from '@dawnline/core/records/fields';
import { habitEntryId, type HabitEntry } from '@dawnline/core/records/habit';
import type { VitalSample } from '@dawnline/core/records/vital';
import type { Origin } from '@dawnline/core/sources/providers';
import { DAY_MS, datesIn, lastDays, type LocalDate } from '@dawnline/core/time/days';
import { dateInZone, type Instant } from '@dawnline/core/time/zones';
import { chanceFor } from './chance';
import { demoDay, type DemoDay } from './day';
import { demoHabits } from './habits';
import { demoMeals } from './meals';

const WATCH: Origin = { source: 'watch', writer: 'com.apple.health.generated' };

const HABITS = [
  { id: 'alcohol', name: 'Alcohol', kind: 'boolean', unit: null },
  { id: 'caffeine', name: 'Caffeine', kind: 'quantity', unit: 'cups' },
  { id: 'late-screens', name: 'Late screens', kind: 'boolean', unit: null },
] as const;

function vitalsOf(day: DemoDay): Draft<VitalSample>[] {
  const values = [
    ['hrv_rmssd_ms', day.rmssdMs],
    ['resting_hr_bpm', day.restingHrBpm],
    ['active_energy_kcal', day.activeKcal],
  ] as const;
  return values.map(([type, value]) => ({
    ...WATCH,
    id: `${type}:${day.date}`,
    type,
    method: 'daily',
    value,
    date: day.date,
    recordedAt: day.sleep.end,
    offsetMin: day.sleep.endOffsetMin,
  }));
}

function entriesOf(date: LocalDate): Draft<HabitEntry>[] {
  const { alcohol, coffeeCups, lateScreens } = demoHabits(date);
  return [
    { habitId: 'alcohol', done: alcohol, amount: null },
    { habitId: 'caffeine', done: null, amount: coffeeCups },
    { habitId: 'late-screens', done: lateScreens, amount: null },
  ]
    .filter(({ done }) => done !== false)
    .map((entry) => ({ ...entry, id: habitEntryId(entry.habitId, date), date }));
}

/** Everything a generated user recorded over `days` dates ending today, with a few days missed. */
export function demoHistory(days: number, timeZone: string, now: Instant): Drafts {
  const today = dateInZone(now, timeZone);
  const datesWith = (what: string, missedShare: number): LocalDate[] =>
    datesIn(lastDays(days, today)).filter(
      (date) => date === today || !chanceFor('missed', what, date).happens(missedShare),
    );
  const worn = datesWith('watch', 0.03).map((date) => demoDay(date, timeZone));
  const logged = datesWith('log', 0.06);
  const createdAt = now - days * DAY_MS;
  return {
    sleep: worn.map(({ date, sleep }) => ({ ...WATCH, ...sleep, id: `sleep:${date}`, date })),
    vitals: worn.flatMap(vitalsOf),
    workouts: worn.flatMap(({ date, workout }) =>
      workout && workout.end <= now
        ? [
            {
              ...WATCH,
              ...workout,
              id: `workout:${date}`,
              externalId: date,
              date,
              deviceModel: null,
            },
          ]
        : [],
    ),
    meals: logged
      .flatMap((date) => demoMeals(date, timeZone))
      .filter((meal) => meal.eatenAt <= now),
    habits: HABITS.map((habit) => ({ ...habit, archived: false, createdAt, mergedInto: null })),
    habitEntries: logged.filter((date) => date < today).flatMap(entriesOf),
  };
}
