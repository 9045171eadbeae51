import type { LocalDate } from '@dawnline/core/time/days';
import { chanceFor } from './chance';

export interface DemoHabits {
  alcohol: boolean;
  coffeeCups: number;
  lateScreens: boolean;
}

/** Sunday is 0. */
export function weekdayOf(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function demoHabits(date: LocalDate): DemoHabits {
  const chance = chanceFor('habits', date);
  return {
    alcohol: chance.happens(weekdayOf(date) >= 5 ? 0.42 : 0.07),
    coffeeCups: chance.oneOf([0, 1, 1, 2, 2, 2, 3, 3, 4]),
    lateScreens: chance.happens(0.35),
  };
}
