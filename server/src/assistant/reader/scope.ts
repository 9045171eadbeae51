import type { LocalDate } from '@dawnline/core/time/days';
import { dayCount, recent, resolvePeriod, type Period } from '../period';
import type { Plan } from '../plan';
import type { Positions } from './ranks';
import { takeActivity, takeMeal, typeOf } from './subject';
import type { Meanings, Unread } from './tokens';

/** One attempt to read a question. */
export interface Reading extends Pick<Plan, 'conditions' | 'take'> {
  unread: Unread;
  positions: Positions | null;
  /** Whether the question mentions data or logging. Those words produce no token. */
  mentionsRecords: boolean;
  /** Whether the question has a verb such as "show", which produces no token. */
  requestsList: boolean;
  today: LocalDate;
  previous: Plan | null;
}

/** A rule takes the tokens that it understands, and gives null if the question is not its kind. */
export type Rule = (reading: Reading) => Plan | null;

/** "Last week" is the last seven days, unless it is set against this week. */
export function periodOf(named: Meanings['period'] | null, isContrast = false): Period | null {
  if (named && 'ends' in named) return named.ends;
  if (named && 'night' in named) return named.night;
  if (!named || !('previous' in named)) return named;
  return recent(named.previous, isContrast ? named.previous : 0);
}

export function takePeriod(unread: Unread): Period | null {
  return periodOf(unread.takeOne('period'));
}

export function isOneDay(period: Period | null, today: LocalDate): boolean {
  return dayCount(resolvePeriod(period, today)) === 1;
}

type Scope = Pick<Plan, 'period' | 'days' | 'activity' | 'meal' | 'conditions' | 'take'>;

/** Takes the words that say which dates and workouts are meant. */
export function takeScope({ unread, conditions, take }: Reading): Scope & { isWorkout: boolean } {
  const activity = takeActivity(unread);
  return {
    period: takePeriod(unread),
    days: unread.takeOne('days'),
    activity: typeOf(activity),
    meal: takeMeal(unread),
    conditions,
    take,
    isWorkout: activity !== null,
  };
}
