import type { LocalDate } from '@dawnline/core/time/days';
import { WEEKDAYS, evesOf, resolvePeriod } from '../period';
import { isNightMetric, type Plan } from '../plan';
import { COMPARISON_CUES, is, isSubjectWord, type Token } from './tokens';

function wasOfWakingHours({ kind, metric, habit, activity, meal, conditions }: Plan): boolean {
  const metrics = [metric, ...conditions.map((condition) => condition.metric)];
  const isDone = kind.endsWith('Workouts') || [...metrics, habit, activity, meal].some(Boolean);
  return isDone && !metrics.some(isNightMetric);
}

function isOfWakingHours(tokens: Token[], previous: Plan | null): boolean {
  const isDone = (token: Token): boolean =>
    ['habit', 'activity', 'meal', 'metric'].includes(token.type) ||
    is(token, 'aspect', 'eat', 'distance', 'peakPulse') ||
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
  // "Was last night better than usual?" names no metric, and is about sleep.
  const isJudgedNight =
    !tokens.some(
      (token) => isSubjectWord(token) || ['habit', 'activity', 'meal'].includes(token.type),
    ) &&
    tokens.some(
      (token) => is(token, 'cue', ...COMPARISON_CUES, 'judged', 'usual') || is(token, 'ask', 'how'),
    );
  return tokens.flatMap((token, index): Token | Token[] => {
    const weekday = WEEKDAYS.findIndex((name) => is(token, 'days', name));
    const nextWeekday = weekday >= 0 && WEEKDAYS[(weekday + 1) % WEEKDAYS.length];
    if (nextWeekday && !isAwake && is(tokens[index + 1], 'cue', 'night'))
      return { type: 'days', value: nextWeekday };
    if (!is(token, 'period') || !('night' in token.value)) return token;
    const { night } = token.value;
    if (isJudgedNight)
      return [
        { type: 'metric', value: 'sleep' },
        { ...token, value: night },
      ];
    return { ...token, value: isAwake ? evesOf(resolvePeriod(night, today)) : night };
  });
}
