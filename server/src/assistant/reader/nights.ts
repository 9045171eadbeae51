import type { LocalDate } from '@dawnline/core/time/days';
import { WEEKDAYS, evesOf, resolvePeriod } from '../period';
import { isNightMetric, type Plan } from '../plan';
import {
  COMPARISON_CUES,
  is,
  isDaytimeSubject,
  isNightSubject,
  isSubjectWord,
  type Token,
} from './tokens';

function isDaytimePlan({ kind, metric, habit, activity, meal, conditions }: Plan): boolean {
  const metrics = [metric, ...conditions.map((condition) => condition.metric)];
  const hasSubject = kind.endsWith('Workouts') || [...metrics, habit, activity, meal].some(Boolean);
  return hasSubject && !metrics.some(isNightMetric);
}

function isDaytimeQuestion(tokens: Token[], previous: Plan | null): boolean {
  const isFollowUp = tokens.every(({ type }) => ['joint', 'period', 'dayPart'].includes(type));
  if (previous && isFollowUp) return isDaytimePlan(previous);
  return tokens.some(isDaytimeSubject) && !tokens.some(isNightSubject);
}

/** "Bedtime on Saturdays" could be of the nights that begin, or that end, on a Saturday. */
function hasAmbiguousBedtime(tokens: Token[]): boolean {
  const namesWeekday = tokens.some(
    (token, index) => is(token, 'days', ...WEEKDAYS) && !is(tokens[index + 1], 'cue', 'night'),
  );
  return namesWeekday && tokens.some((token) => is(token, 'metric', 'bedtime'));
}

/**
 * Last night's sleep is filed under today, and last night's drink or run under yesterday.
 * Null for "night runs", which names no hour.
 */
export function resolveNightDates(
  tokens: Token[],
  today: LocalDate,
  previous: Plan | null,
): Token[] | null {
  const isDaytime = isDaytimeQuestion(tokens, previous);
  // A habit entry has no time of day, so its night is its whole date.
  const hasTimes = isDaytime && !tokens.some((token) => is(token, 'habit'));
  if (hasTimes && tokens.some((token) => is(token, 'cue', 'night'))) return null;
  if (hasAmbiguousBedtime(tokens)) return null;
  // "And this morning?" has no subject to which a time limit could bind.
  const isFollowUp = isDaytime && !tokens.some(isDaytimeSubject);
  if (isFollowUp && tokens.some((token) => is(token, 'dayPart'))) return null;
  // "Was last night better than usual?" names no metric, and is about sleep.
  const isJudgedNight =
    !tokens.some(
      (token) => isSubjectWord(token) || ['habit', 'activity', 'meal'].includes(token.type),
    ) &&
    tokens.some(
      (token) => is(token, 'cue', ...COMPARISON_CUES, 'judged', 'usual') || is(token, 'ask', 'how'),
    );
  return tokens.flatMap((token, index): Token | Token[] => {
    const weekdayIndex = WEEKDAYS.findIndex((name) => is(token, 'days', name));
    const nextWeekday = weekdayIndex < 0 ? null : WEEKDAYS[(weekdayIndex + 1) % WEEKDAYS.length];
    if (nextWeekday && !isDaytime && is(tokens[index + 1], 'cue', 'night'))
      return { type: 'days', value: nextWeekday };
    if (!is(token, 'period') || !('night' in token.value)) return token;
    const { night } = token.value;
    if (isJudgedNight)
      return [
        { type: 'metric', value: 'sleep' },
        { ...token, value: night },
      ];
    if (!isDaytime) return { ...token, value: night };
    const date: Token = { ...token, value: evesOf(resolvePeriod(night, today)) };
    return hasTimes ? [date, { type: 'dayPart', value: 'evening' }] : date;
  });
}
