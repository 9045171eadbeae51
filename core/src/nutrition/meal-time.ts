import type { Meal } from '../records/meal';
import { MINUTE_MS, addDays, type LocalDate } from '../time/days';
import {
  clockTimeOfMinute,
  instantInZone,
  minuteOfClockTime,
  minuteOfDayAt,
  offsetInZone,
  type ClockTime,
} from '../time/zones';

export type MealTime = Pick<Meal, 'date' | 'eatenAt' | 'offsetMin'>;

/** Where the user is, and when their day turns over. */
export interface LoggingClock {
  timeZone: string;
  dayStartsAt: ClockTime;
}

const MEAL_HOURS = [
  { type: 'breakfast', from: '04:00', until: '10:30' },
  { type: 'lunch', from: '11:30', until: '15:00' },
  { type: 'dinner', from: '17:30', until: '22:00' },
] as const;

export function guessMealType(time: ClockTime): Meal['mealType'] {
  return MEAL_HOURS.find(({ from, until }) => time >= from && time < until)?.type ?? 'snack';
}

/** As the clocks showed it where the meal was eaten. */
export function clockTimeOf({ eatenAt, offsetMin }: Omit<MealTime, 'date'>): ClockTime {
  return clockTimeOfMinute(minuteOfDayAt(eatenAt, offsetMin));
}

/** A time before the day's start lies in the small hours after `date`. */
export function mealTimeOn(date: LocalDate, time: ClockTime, clock: LoggingClock): MealTime {
  const calendarDate = time < clock.dayStartsAt ? addDays(date, 1) : date;
  const eatenAt = instantInZone(calendarDate, minuteOfClockTime(time), clock.timeZone);
  return { date, eatenAt, offsetMin: offsetInZone(eatenAt, clock.timeZone) };
}

/** Neither travel nor a new start of day moves a meal whose date and time were left alone. */
export function editedMealTime(
  { date: oldDate, eatenAt, offsetMin }: MealTime,
  date: LocalDate,
  time: ClockTime,
  clock: LoggingClock,
): MealTime {
  if (date !== oldDate) return mealTimeOn(date, time, clock);
  if (time === clockTimeOf({ eatenAt, offsetMin })) return { date, eatenAt, offsetMin };
  if (offsetMin === offsetInZone(eatenAt, clock.timeZone)) return mealTimeOn(date, time, clock);

  // Eaten in another zone, so the corrected time is by the clocks there.
  const asUtc = mealTimeOn(date, time, { ...clock, timeZone: 'UTC' });
  return { date, eatenAt: asUtc.eatenAt - offsetMin * MINUTE_MS, offsetMin };
}
