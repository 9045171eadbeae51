import {
  MIN_GROUP_NIGHTS,
  type HabitPattern,
  type PatternMetric,
} from '@dawnline/core/patterns/habit-patterns';
import type { Habit } from '@dawnline/core/records/habit';
import { format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import { NO_BREAK_SPACE } from '@/i18n/number-formats';

const DECIMAL_BELOW = 5;

export function amountOf(metric: PatternMetric, value: number): string {
  if (metric === 'sleepMin') return format.duration(value);
  if (metric === 'recovery')
    return i18n.t('trends.patterns.points', { amount: format.number(value) });
  return format.quantity(value, metric === 'hrv' ? 'ms' : 'bpm', value < DECIMAL_BELOW ? 1 : 0);
}

function countsOf({ nightsWith, nightsWithout, threshold }: HabitPattern, { unit }: Habit): string {
  const counts = { count: nightsWith, without: nightsWithout };
  if (!threshold) return i18n.t('trends.patterns.counts', counts);
  // People type units in the plural, and "1 cups" would read badly.
  const amount = [format.number(threshold, 2), threshold !== 1 && unit]
    .filter(Boolean)
    .join(NO_BREAK_SPACE);
  return i18n.t('trends.patterns.amounts', { ...counts, amount });
}

function findingOf({ metric, verdict, effect }: HabitPattern): string {
  if (!effect || verdict === 'tooFew')
    return i18n.t('trends.patterns.needs', { count: MIN_GROUP_NIGHTS });
  const size = (bound: number): string => amountOf(metric, Math.abs(bound));
  const [low, high] = effect.interval;
  if (verdict === 'unclear') {
    const signed = (bound: number): string => (bound < 0 ? '−' : '+') + size(bound);
    return i18n.t('trends.patterns.chance', { low: signed(low), high: signed(high) });
  }
  const [least, most] = verdict === 'higher' ? [low, high] : [high, low];
  return i18n.t(`trends.patterns.${verdict}`, { least: size(least), most: size(most) });
}

/** Both counts, then the interval or what is still needed. */
export function evidenceOf(pattern: HabitPattern, habit: Habit): string {
  return `${countsOf(pattern, habit)} ${findingOf(pattern)}`;
}

/** How the days of these habits were counted and compared. */
export function methodOf(habits: readonly Habit[]): string {
  const method = i18n.t('trends.patterns.method');
  const hasTicks = habits.some(({ kind }) => kind === 'boolean');
  return hasTicks ? `${method} ${i18n.t('trends.patterns.unticked')}` : method;
}
