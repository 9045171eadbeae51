import { rankBy } from '../ranking';
import { PATTERN_METRICS, type HabitPattern } from './habit-patterns';

export function isFound({ verdict }: Pick<HabitPattern, 'verdict'>): boolean {
  return verdict === 'higher' || verdict === 'lower';
}

/** The pattern to lead with: one that was found, in the first metric that has one. */
export function clearestOf(patterns: readonly HabitPattern[]): HabitPattern | undefined {
  return [...patterns].sort(
    rankBy(
      (pattern) => (isFound(pattern) ? 0 : 1),
      ({ effect }) => (effect ? 0 : 1),
      ({ nightsWith, nightsWithout }) => (nightsWith + nightsWithout > 0 ? 0 : 1),
      ({ metric }) => PATTERN_METRICS.indexOf(metric),
      ({ effect }) => effect?.pValue ?? 1,
    ),
  )[0];
}
