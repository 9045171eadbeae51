import {
  MINUTE_MS,
  addDays,
  datesIn,
  lastDays,
  type DateRange,
  type LocalDate,
} from '@dawnline/core/time/days';
import { clockTimeOfMinute, dateInZone, type Instant } from '@dawnline/core/time/zones';
import memoize from 'lodash/memoize.js';
import { demoDay, type DemoDay } from '../../demo/day';
import type { DemoWorkout } from '../../demo/workouts';
import type { Account } from './accounts';

const MALFORMED_ITEM = { id: {}, date: 'the other day', startTimeInSeconds: 'soon' };

const dayIn = memoize(demoDay, (date, timeZone) => `${date} ${timeZone}`);

export function newestDateOf({ timeZone, lagDays }: Account, now: Instant): LocalDate {
  return addDays(dateInZone(now, timeZone), -lagDays);
}

/** An account's uploaded history, oldest first, in a service's own shapes. */
export interface History {
  days: (itemOf: (day: DemoDay) => object | object[], within?: Partial<DateRange>) => object[];
  workouts: (
    itemOf: (workout: DemoWorkout, date: LocalDate) => object,
    within?: Partial<DateRange>,
  ) => object[];
}

export function historyOf(account: Account, now: Instant): History {
  const first = lastDays(account.days, dateInZone(now, account.timeZone)).from;
  const last = newestDateOf(account, now);
  const days: History['days'] = (itemOf, { from = first, to = last } = {}) =>
    datesIn({ from: from > first ? from : first, to: to < last ? to : last })
      .filter((date) => !account.deletedDates.includes(date))
      .flatMap((date) =>
        account.malformedDates.includes(date)
          ? MALFORMED_ITEM
          : itemOf(dayIn(date, account.timeZone)),
      );
  return {
    days,
    workouts: (itemOf, within) =>
      days(
        ({ workout, date }) => (workout && workout.end <= now ? itemOf(workout, date) : []),
        within,
      ),
  };
}

export function seconds(minutes: number | null): number {
  return Math.round((minutes ?? 0) * 60);
}

export function metres(km: number | null): number | null {
  return km && Math.round(km * 1000);
}

/** `2027-01-07T06:45:00` */
export function wallClock(instant: Instant, offsetMin: number): string {
  return new Date(instant + offsetMin * MINUTE_MS).toISOString().slice(0, 19);
}

/** `2027-01-07T06:45:00+01:00` */
export function zonedTime(instant: Instant, offsetMin: number): string {
  const sign = offsetMin < 0 ? '-' : '+';
  return wallClock(instant, offsetMin) + sign + clockTimeOfMinute(Math.abs(offsetMin));
}
