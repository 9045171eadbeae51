import type { LocalDate } from '@dawnline/core/time/days';
import isEqual from 'lodash/isEqual.js';
import { onlyDay } from '../data/user-data';
import {
  WEEKDAYS,
  dayCount,
  getSecondHalf,
  isAnswerable,
  rangeBefore,
  recent,
  resolvePeriod,
  type Period,
} from '../period';
import type { Plan } from '../plan';
import { periodOf, type Reading } from './scope';
import type { Meanings } from './tokens';

export interface ComparisonCues {
  /** "changed", "going up" */
  isChange: boolean;
  /** "trend", "over time" */
  isTrend: boolean;
  /** "higher", "versus" */
  isVersus: boolean;
  /** "How was…" */
  isOpenEnded: boolean;
  /** "than", "compared to" */
  namesReference: boolean;
  /** "what", "how much" */
  asksForValue: boolean;
}

type NamedPeriod = Meanings['period'] | null;

/** A change is stated from the earlier period to the later one, so the later comes first. */
function orderPeriods(
  periods: (Period | null)[],
  isChange: boolean,
  today: LocalDate,
): Partial<Plan> | null {
  const [first, second] = periods.map((period) => resolvePeriod(period, today));
  if (!first || !second || isEqual(first, second)) return null;
  const [period, otherPeriod] = isChange && first.to < second.to ? periods.toReversed() : periods;
  return { period, otherPeriod };
}

/** "… than the week before". A span of another length than `period` stays unread. */
function compareWithPreceding(
  { unread, today }: Reading,
  plan: Plan,
  namedPeriod: NamedPeriod,
): Plan {
  const period = periodOf(namedPeriod) ?? recent(unread.has('before', 'day', 'night') ? 1 : 7);
  const periodDayCount = dayCount(resolvePeriod(period, today));
  unread.take('before', 'same');
  if (periodDayCount === 1) unread.take('before', 'day', 'night');
  if (periodDayCount === 7) unread.take('before', 'week');
  return { ...plan, period };
}

function toTrend(plan: Plan, cues: ComparisonCues, today: LocalDate): Plan | null {
  // "The biggest drop" is not a trend of the highest values.
  if (plan.stat === 'min' || plan.stat === 'max') return null;
  const range = resolvePeriod(plan.period, today);
  const isComparable = isAnswerable(rangeBefore(range), today);
  // "Trend" compares the halves of `range`. A day or a week is compared with the preceding one.
  const isDayOrWeek = [1, WEEKDAYS.length].includes(dayCount(range));
  if (cues.isTrend && isComparable && !isDayOrWeek)
    return { ...plan, kind: 'compare', period: getSecondHalf(range) };
  if (cues.isChange) return { ...plan, kind: 'trend' };
  // In a request for a value, a comparative with no second side has some other sense.
  if (cues.isVersus) return cues.asksForValue ? null : { ...plan, kind: 'trend' };
  if (!cues.isOpenEnded || plan.habit || plan.unit === 'percent') return null;
  return { ...plan, kind: isComparable ? 'trend' : 'statistic' };
}

/** Sets the periods of `plan` from the two, one or none that the question names. */
export function comparePeriods(
  reading: Reading,
  plan: Plan,
  cues: ComparisonCues,
  [first, second]: readonly [NamedPeriod, NamedPeriod],
): Plan | null {
  const { unread, today } = reading;
  const isContrast = cues.isVersus || cues.isChange;
  if (second) {
    const isChange = cues.isChange || plan.unit === 'percent';
    const periods = orderPeriods([periodOf(first, true), periodOf(second, true)], isChange, today);
    unread.take('joint', 'or');
    return periods && isContrast ? { ...plan, ...periods } : null;
  }
  if (isContrast && unread.has('before')) return compareWithPreceding(reading, plan, first);
  if (isContrast && first && 'ends' in first) {
    const periods = orderPeriods([onlyDay(first.ends.from), onlyDay(first.ends.to)], true, today);
    return periods && { ...plan, ...periods };
  }
  const period = periodOf(first, cues.namesReference);
  const range = resolvePeriod(period, today);
  // In "higher than yesterday", `period` is the reference for an equal span that ends today.
  if (cues.namesReference && range.to < today)
    return { ...plan, period: recent(dayCount(range)), otherPeriod: period };
  return toTrend({ ...plan, period }, cues, today);
}
