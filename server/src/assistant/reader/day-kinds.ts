import isEqual from 'lodash/isEqual.js';
import { OPPOSITE_OPS, type DayKind } from '../plan';
import { selectsDays } from './limits';
import { COMPARISON_CUES, is, isNightSubject, isSubjectWord, type Token } from './tokens';

export const OPPOSITE_DAYS = new Map<DayKind | null, DayKind>([
  ['weekends', 'weekdays'],
  ['weekdays', 'weekends'],
  ['workoutDays', 'restDays'],
  ['restDays', 'workoutDays'],
  ['afterWorkouts', 'afterRest'],
  ['afterRest', 'afterWorkouts'],
]);

const COMPLEMENT: Token = { type: 'cue', value: 'complement' };

function days(value: DayKind): Token {
  return { type: 'days', value };
}

/** Rewrites the "after" of "HRV after a run" as a `days` token. Applies only to night metrics. */
function resolveDayAfter(tokens: Token[]): Token[] {
  const index = tokens.findIndex((token) => is(token, 'cue', 'after'));
  const hasNightSubject = tokens.some(isNightSubject);
  if (index < 0 || !hasNightSubject) return tokens;
  if (is(tokens[index + 1], 'order', 'last') && is(tokens[index + 2], 'activity')) {
    return tokens.toSpliced(index, 2, days('afterLastWorkout'));
  }
  const objectToken = tokens
    .slice(index + 1)
    .find((token) => !is(token, 'cue', 'day') && !is(token, 'joint', 'where'));
  if (is(objectToken, 'activity')) return tokens.with(index, days('afterWorkouts'));
  if (is(tokens[index + 1], 'days', 'workoutDays'))
    return tokens.toSpliced(index, 2, days('afterWorkouts'));
  return is(tokens[index + 1], 'days', 'restDays')
    ? tokens.toSpliced(index, 2, days('afterRest'))
    : tokens;
}

/** The night before a workout has the workout's own date. */
function resolveNightBeforeWorkout(tokens: Token[]): Token[] {
  const index = tokens.findIndex((token) => is(token, 'before', 'same', 'night'));
  const objectToken = tokens.slice(index + 1).find((token) => !is(token, 'order', 'last'));
  const hasNightSubject = tokens.some(isNightSubject);
  return index >= 0 && hasNightSubject && is(objectToken, 'activity')
    ? tokens.with(index, { type: 'cue', value: 'day' })
    : tokens;
}

/** "did not sleep over 7 hours" */
function withOppositeLimit(tokens: Token[], notAt: number): Token[] {
  const at = tokens.findIndex(
    ({ type }, i) => i > notAt && !['metric', 'aspect', 'unit'].includes(type),
  );
  const op = tokens[at];
  const value = is(op, 'op') && !tokens.some((t) => is(t, 'upTo')) && OPPOSITE_OPS[op.value];
  return value ? tokens.with(at, { type: 'op', value }).toSpliced(notAt, 1) : tokens;
}

/** A negation applies to what directly follows it. Where that has no opposite, it stays unread. */
function withoutNegation(tokens: Token[]): Token[] {
  const freeAt = tokens.findIndex(
    (token, i) => is(token, 'cue', 'free') && is(tokens[i - 1], 'habit'),
  );
  if (freeAt >= 0) return tokens.with(freeAt, days('withoutHabit'));
  const at = tokens.findIndex((token) => is(token, 'cue', 'not'));
  if (at < 0) return tokens;
  const next = tokens[at + 1];
  if (is(next, 'habit')) return tokens.with(at, days('withoutHabit'));
  if (is(next, 'meal')) return tokens.with(at, days('withoutMeal'));
  if (is(next, 'activity')) {
    // "Workouts other than runs" is not about days with no run.
    const before = tokens.slice(0, at);
    const isOfDays =
      selectsDays(tokens) ||
      is(before.at(-1), 'joint', 'onDays', 'where') ||
      is(tokens[at + 2], 'cue', 'day');
    const isPlain = isOfDays && !before.some((token) => is(token, 'activity'));
    return isPlain ? tokens.with(at, days('restDays')) : tokens;
  }
  const opposite = is(next, 'days') && OPPOSITE_DAYS.get(next.value);
  return opposite ? tokens.toSpliced(at, 2, days(opposite)) : withOppositeLimit(tokens, at);
}

/** "How many naps" and "when did I last nap" are about the days with any nap time. */
function withNapDays(tokens: Token[]): Token[] {
  const at = tokens.findIndex((token) => is(token, 'metric', 'naps'));
  const isCounted = selectsDays(tokens) || tokens.some((token) => is(token, 'ask', 'count'));
  const isMeasured = tokens.some(
    (token) => is(token, 'unit') || is(token, 'stat', 'min', 'max', 'longest', 'shortest'),
  );
  if (at < 0 || !isCounted || isMeasured) return tokens;
  return [
    ...tokens.toSpliced(at, 1),
    { type: 'cue', value: 'day' },
    { type: 'metric', value: 'naps' },
    { type: 'op', value: '>' },
    { type: 'number', value: 0 },
    { type: 'unit', value: 'min' },
  ];
}

/** In "ate breakfast" and "lunch food", the meal alone carries the meaning. */
function removeEatingVerbs(tokens: Token[]): Token[] {
  const namesMeal = tokens.some((token) => is(token, 'meal'));
  const hasSubclause = tokens.some((token) => is(token, 'joint', 'onDays'));
  return namesMeal && !hasSubclause
    ? tokens.filter((token) => !is(token, 'aspect', 'eat'))
    : tokens;
}

/** A comparison already has the complement as its other side: "… vs not", "… than when I don't". */
function removeTrailingComplement(tokens: Token[]): Token[] {
  const isLinking = (token: Token): boolean =>
    is(token, 'joint', 'where', 'onDays') || is(token, 'cue', 'day', 'night');
  const contrastIndex = tokens.findLastIndex((token) => is(token, 'cue', ...COMPARISON_CUES));
  const tail = tokens.slice(contrastIndex + 1).filter((token) => !isLinking(token));
  const head = tokens.slice(0, contrastIndex + 1);
  const isInHead = (token: Token): boolean => head.some((earlier) => isEqual(earlier, token));
  const [negation, ...negated] = tail.filter(
    (token) => !is(token, 'period') && !(isSubjectWord(token) && isInHead(token)),
  );
  const isRepeated = negated.every(isInHead);
  const isComplement = contrastIndex >= 0 && is(negation, 'cue', 'not') && isRepeated;
  const namesSide = [...head, ...negated].some(({ type }) =>
    ['habit', 'activity', 'days', 'number'].includes(type),
  );
  return isComplement && namesSide
    ? [...head, COMPLEMENT, ...tail.filter((token) => is(token, 'period'))]
    : tokens;
}

/** Rewrites "after", negations and naps as `days` tokens or as limits. */
export function resolveDayKinds(tokens: Token[]): Token[] {
  const passes = [
    removeEatingVerbs,
    removeTrailingComplement,
    resolveNightBeforeWorkout,
    resolveDayAfter,
    withoutNegation,
    withNapDays,
  ];
  return passes.reduce((rewritten, applyPass) => applyPass(rewritten), tokens);
}
