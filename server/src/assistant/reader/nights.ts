import type { LocalDate } from '@dawnline/core/time/days';
import { evesOf, resolvePeriod } from '../period';
import { isNightMetric, type Plan } from '../plan';
import { is, type Token } from './tokens';

function wasOfWakingHours({ kind, metric, habit, activity, conditions }: Plan): boolean {
  const metrics = [metric, ...conditions.map((condition) => condition.metric)];
  const isDone = kind.endsWith('Workouts') || [...metrics, habit, activity].some(Boolean);
  return isDone && !metrics.some(isNightMetric);
}

function isOfWakingHours(tokens: Token[], previous: Plan | null): boolean {
  const isDone = (token: Token): boolean =>
    ['habit', 'activity', 'metric'].includes(token.type) ||
    is(token, 'aspect', 'eat', 'distance') ||
    is(token, 'unit', 'kcal');
  const isFollowUp = tokens.every(({ type }) => type === 'joint' || type === 'period');
  if (previous && isFollowUp) return wasOfWakingHours(previous);
  return tokens.some(isDone) && !tokens.some((t) => is(t, 'metric') && isNightMetric(t.value));
}

/**
 * Last night's sleep is filed under today, and last night's drink or run under yesterday.
 * Null for "runs at night", since a plan cannot pick workouts by the hour.
 */
export function withNightsDated(
  tokens: Token[],
  today: LocalDate,
  previous: Plan | null,
): Token[] | null {
  const isAwake = isOfWakingHours(tokens, previous);
  const isByHour = tokens.some((t, at) => is(t, 'activity') && is(tokens[at + 1], 'cue', 'night'));
  if (isAwake && isByHour) return null;
  return tokens.map((token) => {
    if (!is(token, 'period') || !('night' in token.value)) return token;
    const { night } = token.value;
    return { ...token, value: isAwake ? evesOf(resolvePeriod(night, today)) : night };
  });
}
