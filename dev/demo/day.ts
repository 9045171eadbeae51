import { sleepFromStages, type StitchedSleep } from '@dawnline/core/sleep/stitch';
import { addDays, dayNumber, type LocalDate } from '@dawnline/core/time/days';
import { instantInZone, offsetInZone } from '@dawnline/core/time/zones';
import { chanceFor } from './chance';
import { demoHabits, weekdayOf } from './habits';
import { demoStages } from './stages';
import { demoWorkout, type DemoWorkout } from './workouts';

export interface DemoDay {
  date: LocalDate;
  /** The night that ends on `date`. */
  sleep: StitchedSleep & { startOffsetMin: number; endOffsetMin: number };
  rmssdMs: number;
  sdnnMs: number;
  restingHrBpm: number;
  activeKcal: number;
  workout: DemoWorkout | null;
}

function demoSleep(date: LocalDate, timeZone: string, isLate: boolean): DemoDay['sleep'] {
  const chance = chanceFor('sleep', date);
  const lieIn = [0, 6].includes(weekdayOf(date)) ? 40 : 0;
  const bedtime = Math.round(chance.normal(-85, 22)) + lieIn / 2 + (isLate ? 38 : 0);
  const start = instantInZone(date, bedtime, timeZone);
  const end = instantInZone(date, Math.round(chance.normal(405, 12)) + lieIn, timeZone);
  const sleep = sleepFromStages(demoStages({ start, end }, chance));
  if (!sleep) throw new Error(`The generated night of ${date} holds no sleep`);
  return {
    ...sleep,
    startOffsetMin: offsetInZone(start, timeZone),
    endOffsetMin: offsetInZone(end, timeZone),
  };
}

/**
 * One day of a generated runner, the same whenever it is asked for. Alcohol lowers the next night's
 * HRV, late screens shorten it, and coffee does nothing.
 */
export function demoDay(date: LocalDate, timeZone: string): DemoDay {
  const chance = chanceFor('vitals', date);
  const { alcohol, lateScreens } = demoHabits(addDays(date, -1));
  const form = Math.sin(dayNumber(date) / 45) + 0.4 * Math.sin(dayNumber(date) / 5);
  const readiness = 0.7 * form + chance.normal(0, 0.8) - (alcohol ? 2.4 : 0);
  const workout = demoWorkout(date, timeZone);
  return {
    date,
    sleep: demoSleep(date, timeZone, lateScreens),
    rmssdMs: Math.round(60 + 4.6 * readiness),
    sdnnMs: Math.round(chance.normal(71 + 5 * readiness, 4)),
    restingHrBpm: Math.round(chance.normal(50.5 - 1.3 * readiness, 0.9)),
    activeKcal: Math.round(chance.normal(360, 60)) + (workout?.kcal ?? 0),
    workout,
  };
}
