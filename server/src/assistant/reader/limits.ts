import { recoveryBand, type RecoveryBand } from '@dawnline/core/recovery/score';
import inRange from 'lodash/inRange.js';
import isEqual from 'lodash/isEqual.js';
import range from 'lodash/range.js';
import { ANSWER_DAYS, recent } from '../period';
import type { Condition } from '../plan';
import { is, isSubjectWord, type Token } from './tokens';

const AT_LEAST: Token = { type: 'op', value: '>=' };
const MIN_NIGHT_HOURS = 3;
const MAX_NIGHT_HOURS = 13;
const SCORES = range(101);
const REFERENCE_VALUES = new Map<Token['value'], Condition['value']>([
  ['mean', 'average'],
  ['median', 'median'],
  ['usual', 'baseline'],
]);

/** True if the question selects days for a count, a streak or the last occurrence. */
export function selectsDays(tokens: Token[]): boolean {
  const namesDays = tokens.some((token) => is(token, 'cue', 'day', 'night'));
  const asksForDays = tokens.some(
    (token) => is(token, 'ask', 'days', 'times', 'when', 'since') || is(token, 'cue', 'streak'),
  );
  const hasSelector = tokens.some(
    (token) =>
      is(token, 'ask', 'count', 'list') || is(token, 'order', 'last') || is(token, 'stat', 'daily'),
  );
  return asksForDays || (namesDays && hasSelector) || is(tokens[0], 'cue', 'day', 'night');
}

/** "between 7 and 8 hours" */
function withBounds(tokens: Token[]): Token[] {
  const at = tokens.findIndex(
    (token, i) => is(token, 'joint', 'and') && is(tokens[i + 1], 'number'),
  );
  const [low, joint, high] = tokens.slice(at + 1);
  if (at < 0 || !low || !is(joint, 'joint', 'and') || !is(high, 'number')) return tokens;
  return tokens.toSpliced(at, 4, AT_LEAST, low, { type: 'upTo', value: Number(high.value) });
}

function scoresIn(band: RecoveryBand): Token[] {
  const scores = SCORES.filter((score) => recoveryBand(score) === band);
  const [low, high] = [Math.min(...scores), Math.max(...scores)];
  const bounds: Record<RecoveryBand, Token[]> = {
    red: [
      { type: 'op', value: '<=' },
      { type: 'number', value: high },
    ],
    amber: [AT_LEAST, { type: 'number', value: low }, { type: 'upTo', value: high }],
    green: [AT_LEAST, { type: 'number', value: low }],
  };
  return [{ type: 'metric', value: 'recovery' }, ...bounds[band]];
}

/** "Above average", "my target" and "green" are limits when days are picked, and else a judgement. */
function resolveReferenceValues(tokens: Token[]): Token[] {
  const filterIndex = tokens.findIndex((token, index) => index > 0 && is(token, 'joint', 'onDays'));
  return tokens.flatMap((token, index): Token | Token[] => {
    const isLimit = selectsDays(tokens) || (filterIndex > 0 && index > filterIndex);
    if (is(token, 'band'))
      return isLimit ? scoresIn(token.value) : { type: 'cue', value: 'judged' };
    if (isLimit && is(token, 'cue', 'target')) return { type: 'number', value: 'target' };
    const reference = REFERENCE_VALUES.get(token.value);
    if (!reference || !is(tokens[index - 1], 'op')) return token;
    if (isLimit) return { type: 'number', value: reference };
    return reference === 'median' ? token : { type: 'cue', value: 'usual' };
  });
}

/** To "get 8 hours" or "get 100 g" is to get at least that. */
function withImpliedOp(tokens: Token[]): Token[] {
  const at = tokens.findIndex(
    (token, i) =>
      is(token, 'number') && (token.value === 'target' || is(tokens[i + 1], 'unit', 'hours', 'g')),
  );
  const isOpen = !tokens.some(({ type }) => ['op', 'opAfter', 'activity'].includes(type));
  const isAsked = selectsDays(tokens) || (at === 0 && is(tokens.at(-1), 'period'));
  return at >= 0 && isOpen && isAsked ? tokens.toSpliced(at, 0, AT_LEAST) : tokens;
}

/** The 30-day average is the only one that a limit can name, so its period adds nothing. */
function removeReferencePeriod(tokens: Token[]): Token[] {
  if (!selectsDays(tokens)) return tokens;
  return tokens.filter(
    (token, index) =>
      !(
        isEqual(token.value, recent(ANSWER_DAYS)) &&
        is(tokens[index - 1], 'op') &&
        is(tokens[index + 1], 'stat', 'mean', 'median')
      ),
  );
}

/** Moves the "last" of "when was my HRV last above 60" out of the condition. */
function moveOrderOutOfLimit(tokens: Token[]): Token[] {
  const index = tokens.findIndex((token, i) => is(token, 'order') && is(tokens[i + 1], 'op'));
  return index < 0 ? tokens : [...tokens.slice(index, index + 1), ...tokens.toSpliced(index, 1)];
}

/** In "days with more than 1 workout", the number limits the day's count of workouts. */
function markWorkoutCounts(tokens: Token[]): Token[] {
  if (!selectsDays(tokens)) return tokens;
  return tokens.map((token, index) => {
    const [beforePrevious, previous] = [tokens[index - 2], tokens[index - 1]];
    const isCounted =
      (is(beforePrevious, 'op') && is(previous, 'number')) ||
      (is(beforePrevious, 'number') && is(previous, 'opAfter'));
    const hasOtherSubject = tokens.some(isSubjectWord);
    return isCounted && !hasOtherSubject && is(token, 'activity', 'any')
      ? { type: 'metric', value: 'workoutCount' }
      : token;
  });
}

/** A bare number that limits sleep is in hours: "slept less than 7". */
function addImpliedHours(tokens: Token[]): Token[] {
  const namesOnlySleep = tokens.every(
    (token) =>
      is(token, 'metric', 'sleep') ||
      !(isSubjectWord(token) || ['habit', 'activity', 'meal'].includes(token.type)),
  );
  if (!namesOnlySleep) return tokens;
  return tokens.flatMap((token, index): Token[] => {
    const isNightLength =
      is(token, 'number') && inRange(Number(token.value), MIN_NIGHT_HOURS, MAX_NIGHT_HOURS);
    const limitsSleep = is(tokens[index - 1], 'op') && is(tokens[index - 2], 'metric', 'sleep');
    const isBare = !is(tokens[index + 1], 'cue', 'day', 'night');
    return isNightLength && limitsSleep && isBare
      ? [token, { type: 'unit', value: 'hours' }]
      : [token];
  });
}

/** Rewrites every form of a limit as an `op` token and a `number` token. */
export function normaliseLimits(tokens: Token[]): Token[] {
  const passes = [
    moveOrderOutOfLimit,
    markWorkoutCounts,
    addImpliedHours,
    removeReferencePeriod,
    withBounds,
    resolveReferenceValues,
    withImpliedOp,
  ];
  return passes.reduce((rewritten, applyPass) => applyPass(rewritten), tokens);
}
