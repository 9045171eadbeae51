import isEqual from 'lodash/isEqual.js';
import { filledFields, type Plan } from '../plan';
import { COMPARATIVES, COMPARISON_CUES, is, isSubjectWord, type Token } from './tokens';

/** "How many runs" and "how many recovery days" are counts, unlike the amount of "how many km". */
export function markRecordCounts(tokens: Token[]): Token[] {
  return tokens.map((token, index) => {
    if (!is(token, 'ask', 'count')) return token;
    const [next, afterNext] = tokens
      .slice(index + 1)
      .filter((word) => !is(word, 'cue', ...COMPARATIVES) && !is(word, 'stat', 'sum'));
    const precedesDays = is(afterNext, 'cue', 'day', 'night');
    if (is(next, 'metric') && precedesDays) return { type: 'ask', value: 'days' };
    const countsRecords =
      (is(next, 'activity') || is(next, 'meal')) && !isSubjectWord(afterNext) && !precedesDays;
    return countsRecords ? { type: 'ask', value: 'times' } : token;
  });
}

/** "… and when was it?" and "… and how long was it?" add nothing to a statistic's answer. */
function isRedundantRequest(token: Token): boolean {
  return (
    is(token, 'ask', 'when', 'amount') ||
    is(token, 'cue', 'day', 'night') ||
    is(token, 'joint') ||
    is(token, 'aspect', 'time', 'distance')
  );
}

/** True if a statistic took its words from two clauses: "my HRV today and my average". */
export function mergesTwoClauses(tokens: Token[], plan: Plan): boolean {
  if (plan.kind !== 'statistic' || plan.conditions.length > 0) return false;
  const isPair = plan.otherMetric !== null || plan.otherActivity !== null;
  return tokens.some((token, index) => {
    if (!is(token, 'joint', 'and')) return false;
    const [head, tail] = [tokens.slice(0, index), tokens.slice(index + 1)];
    const joinsPair = isPair && (isSubjectWord(tail[0]) || is(tail[0], 'activity'));
    const joinsFilters =
      plan.habit !== null &&
      plan.days !== null &&
      (is(tail[0], 'habit') || is(tail[0], 'activity'));
    const isRedundant = tail.every(
      (word) => isRedundantRequest(word) || head.some((earlier) => isEqual(earlier, word)),
    );
    return !(joinsPair || joinsFilters || isRedundant);
  });
}

/**
 * Rules read repeated tokens as one. True if that merged two sides of "and" or "versus" into a
 * one-sided `plan`, as in "calories vs calories burned" or "runs and all workouts".
 */
export function mergesTwoSides(tokens: Token[], plan: Plan): boolean {
  const hasTwoSides =
    plan.kind.endsWith('Effect') || filledFields(plan).some((field) => field.startsWith('other'));
  const isPeriodContrast =
    tokens.filter((token) => is(token, 'period') || is(token, 'before')).length > 1;
  if (isPeriodContrast || (hasTwoSides && !plan.otherPeriod)) return false;
  return tokens.some((token, index) => {
    if (!is(token, 'joint', 'and') && !is(token, 'cue', ...COMPARISON_CUES)) return false;
    const [left, right] = [tokens.slice(0, index), tokens.slice(index + 1)];
    const isOnBothSides = (type: Token['type']): boolean =>
      [left, right].every((side) => side.some((word) => word.type === type));
    const repeatsSubject = left.some(
      (word) => isSubjectWord(word) && right.some((other) => isEqual(word, other)),
    );
    return repeatsSubject || isOnBothSides('activity') || isOnBothSides('meal');
  });
}
